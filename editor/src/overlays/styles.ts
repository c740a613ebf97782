import { SIZES, WIDTHS } from "@sheaf/core/tokens";

const PHONE = '.page[data-layout="phone"]';

export const OVERLAY_STYLES = `
.overlay-layer {
  --overlay-icon: ${SIZES.desktop.icon}px;
  --overlay-target: ${SIZES.desktop.iconTarget}px;
  --overlay-row: ${SIZES.desktop.button}px;
  display: contents;
  font: 400 var(--interface-type) var(--font-sans);
  -webkit-user-select: none;
  user-select: none;
}
${PHONE} .overlay-layer {
  --overlay-icon: ${SIZES.phone.icon}px;
  --overlay-target: ${SIZES.phone.iconTarget}px;
  --overlay-row: ${SIZES.phone.listRow}px;
}
@media print { .overlay-layer { display: none; } }

.overlay-popover {
  z-index: 20;
  display: flex;
  flex-direction: column;
  width: max-content;
  max-width: calc(100% - 16px);
  max-height: var(--available-height);
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--raised);
  box-shadow: var(--shadow-float);
  overflow: auto;
  animation: overlay-rise var(--motion-menu) var(--motion-easing);
}
.overlay-sheet {
  inset: auto 0 0;
  flex-direction: column;
  width: 100%;
  max-width: ${WIDTHS.palette}px;
  max-height: 80%;
  margin: 0 auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--raised);
  box-shadow: var(--shadow-float);
  color: inherit;
  outline: none;
  -webkit-user-select: none;
  user-select: none;
  animation: overlay-slide var(--motion-sheet) var(--motion-easing);
}
.overlay-sheet[open] { display: flex; }
.overlay-sheet::backdrop { background: var(--scrim); animation: overlay-fade var(--motion-sheet); }
.overlay-sheet > header {
  display: flex;
  align-items: center;
  padding: 18px 12px 4px 20px;
  touch-action: none;
}
.overlay-sheet > header::before {
  content: "";
  position: absolute;
  inset: 8px calc(50% - 18px) auto;
  height: 4px;
  border-radius: var(--radius-full);
  background: var(--line);
}
.overlay-sheet > header h2 { flex: 1; margin: 0; font: 600 var(--heading2-type) var(--font-serif); }
.overlay-sheet > header .overlay-button {
  --overlay-icon: ${SIZES.phone.smallIcon}px;
  padding: 6px;
  border-radius: var(--radius-full);
  background: var(--fill) content-box;
}
.overlay-sheet-body {
  display: flex;
  flex-direction: column;
  padding: 0 2px calc(6px + var(--overlay-inset));
  overflow: auto;
}
@keyframes overlay-fade { from { opacity: 0; } }
@keyframes overlay-rise { from { opacity: 0; transform: translateY(6px); } }
@keyframes overlay-slide { from { transform: translateY(100%); } }
@media (prefers-reduced-motion: reduce) {
  .overlay-popover, .overlay-sheet { animation: overlay-fade var(--motion-fade); }
}

.overlay-icon { flex: none; width: var(--overlay-icon); height: var(--overlay-icon); }
.overlay-icon svg { display: block; width: 100%; height: 100%; }
.overlay-button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: var(--overlay-target);
  height: var(--overlay-target);
  padding: 0 8px;
  border: 0;
  border-radius: var(--radius-row);
  background: none;
  color: var(--ink2);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
@media (hover: hover) { .overlay-button:hover { background: var(--fill); } }
.overlay-button:active { background: var(--line); }
.overlay-button:disabled { opacity: 0.5; pointer-events: none; }
.overlay-button[aria-pressed="true"] { background: var(--accent-soft); color: var(--accent); }
.overlay-button:focus-visible, .overlay-input:focus { outline: 2px solid var(--accent); outline-offset: -2px; }
.overlay-input {
  min-width: 0;
  height: var(--overlay-target);
  padding: 0 10px;
  border: 0;
  border-radius: var(--radius-row);
  background: var(--fill);
  color: var(--ink);
  font: inherit;
  -webkit-user-select: text;
  user-select: text;
}
.overlay-input::placeholder { color: var(--ink3); }
.overlay-keys { display: flex; gap: 2px; }
.overlay-keys kbd {
  min-width: 20px;
  padding: 1px 4px;
  border: 1px solid var(--line);
  border-radius: var(--radius-small);
  background: var(--surface);
  color: var(--ink3);
  font: 500 11px/16px var(--font-sans);
  text-align: center;
}
${PHONE} .overlay-keys { display: none; }

.overlay-list {
  position: relative;
  padding: 6px;
  outline: none;
  overflow: hidden auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}
.overlay-menu { min-width: ${WIDTHS.menu}px; }
.overlay-menu hr { margin: 4px 10px; border: 0; border-top: 1px solid var(--line); }
.overlay-row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--overlay-row);
  padding: 0 10px;
  border-radius: var(--radius-row);
  cursor: pointer;
}
.overlay-row > .overlay-icon { color: var(--ink2); }
.overlay-row[aria-checked="true"] > .overlay-icon:last-child { color: var(--accent); }
.overlay-row[data-destructive], .overlay-row[data-destructive] > .overlay-icon { color: var(--danger); }
@media (hover: hover) { .overlay-row[data-active] { background: var(--fill); } }
:focus-visible > .overlay-row[data-active], .overlay-row:active { background: var(--fill); }
.overlay-sheet .overlay-row { gap: 12px; padding: 0 12px; }
.overlay-label { flex: 1; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

.suggestions { width: 300px; max-height: min(var(--available-height), 400px); }
.suggestions[data-columns] { width: ${WIDTHS.dialog}px; }
.suggestions .overlay-list { display: grid; grid-template-columns: minmax(0, 1fr); gap: 0 12px; padding: 6px 8px; }
.suggestions[data-columns] .overlay-list { grid-template-columns: repeat(2, minmax(0, 1fr)); }
.suggestions .overlay-row { min-height: calc(var(--overlay-target) + 2px); padding: 0 8px 0 4px; }
.suggestion-heading { padding: 6px 4px; color: var(--ink3); font: 600 var(--caption-type) var(--font-sans); }
.suggestion-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: calc(var(--overlay-icon) + 10px);
  height: calc(var(--overlay-icon) + 10px);
  border-radius: var(--radius-small);
  background: var(--fill);
  color: var(--ink2);
}
.suggestion-tile svg { width: var(--overlay-icon); height: var(--overlay-icon); }
.suggestion-detail, .suggestion-shorthand { color: var(--ink3); font: 400 var(--caption-type) var(--font-sans); white-space: pre; }
.suggestion-detail { max-width: 45%; overflow: hidden; text-overflow: ellipsis; }
.suggestion-shorthand { font-family: var(--font-mono); word-spacing: -0.3em; }
.suggestions [aria-selected="true"] { background: var(--accent-soft); color: var(--accent); font-weight: 600; }
.suggestions [aria-selected="true"] .suggestion-tile { background: var(--accent); color: var(--on-accent); }
.suggestions [aria-selected="true"] .suggestion-shorthand { color: inherit; }
.suggestions-empty { padding: 12px; color: var(--ink3); }
.suggestions footer {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px 12px;
  border-top: 1px solid var(--line);
  color: var(--ink3);
  font: 400 var(--caption-type) var(--font-sans);
}
.suggestions footer > :nth-child(2) { margin-inline-start: 10px; }
.suggestions footer > :last-child { margin-inline-start: auto; }
${PHONE} .suggestions footer, ${PHONE} .suggestion-shorthand { display: none; }
.suggestion-placeholder::after {
  content: attr(data-text);
  position: absolute;
  margin-inline-start: 4px;
  color: var(--ink3);
  white-space: nowrap;
  pointer-events: none;
}`;
