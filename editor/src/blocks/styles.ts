/** The controls inside blocks, which only the editor shows. */
export const BLOCK_CONTROL_STYLES = `
.page .editor-body [hidden] { display: none; }
.paper-button {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: var(--radius-row);
  background: none;
  color: var(--ink3);
  font: 500 var(--caption-type) var(--font-sans);
  white-space: nowrap;
  -webkit-user-select: none;
  user-select: none;
}
.page[data-layout="phone"] .paper-button { height: var(--checklist-row); }
.paper-button svg { width: 14px; height: 14px; }
.paper-button:enabled, .callout-icon:enabled { cursor: pointer; }
.code-header:has(.paper-button) { padding-inline: 8px 4px; }
button.callout-icon {
  box-sizing: content-box;
  margin: -8px;
  padding: 8px;
  border-radius: var(--radius-row);
}
@media (hover: hover) {
  :is(.paper-button, .block-toggle, .callout-icon):enabled:hover { background: color-mix(in srgb, var(--ink) 7%, transparent); }
}
:is(.paper-button, .block-toggle, .callout-icon):enabled:active { background: color-mix(in srgb, var(--ink) 12%, transparent); }
.page-paper button:focus-visible { outline: 2px solid var(--accent); }
.search-field { flex: none; margin: 6px 6px 0; }
.overlay-sheet .picker > .search-field { margin-inline: 12px; }
.overlay-popover.picker { width: 220px; max-height: min(var(--available-height, 100vh), 340px); }
.overlay-sheet-body.picker { height: 60vh; }`;
