const DESKTOP = '.canvas-dialog[data-layout="desktop"]';
const PHONE = '.canvas-dialog[data-layout="phone"]';

export const CANVAS_STYLES = `
dialog.page.canvas-dialog {
  --canvas-margin: 16px;
  position: fixed;
  inset: 0;
  display: block;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  border: 0;
  background: var(--surface);
  color: var(--ink);
  overflow: clip;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  animation: overlay-fade var(--motion-menu) var(--motion-easing);
}
dialog.page${PHONE} { --canvas-margin: 8px; }
.canvas-dialog::backdrop { background: none; }

.canvas-surface, .canvas-overlay { position: absolute; inset: 0; width: 100%; height: 100%; }
.canvas-grid {
  position: absolute;
  inset: calc(-1 * var(--grid-spacing));
  background: radial-gradient(circle at 2px 2px, var(--line) 1.1px, transparent 1.6px) 0 0 / var(--grid-spacing) var(--grid-spacing);
  will-change: transform;
}
.canvas-dialog > .overlay-layer > *, .canvas-pointer-target { touch-action: none; }
.canvas-pointer-target { position: absolute; inset: 0; outline: none; cursor: crosshair; }
.canvas-pointer-target[data-tool="select"] { cursor: default; }
.canvas-pointer-target[data-tool="hand"] { cursor: grab; }
.canvas-pointer-target[data-tool="text"] { cursor: text; }
/* Both values give the element a layer. Only "transform" reuses its pixels at another scale. */
.canvas-layer { position: absolute; top: 0; left: 0; transform-origin: 0 0; pointer-events: none; will-change: opacity; }
[data-moving] > .canvas-layer { will-change: transform; }
.canvas-moved { will-change: transform; }
.canvas-layer .whiteboard-drawing { display: block; width: 1px; height: 1px; overflow: visible; }
.canvas-layer [data-erased] { opacity: 0.25; }
.canvas-layer [data-hides-text] text { visibility: hidden; }

.canvas-overlay { fill: none; stroke: var(--accent); stroke-width: 1.5; pointer-events: none; will-change: opacity; }
.canvas-outline { stroke-width: 1; stroke-opacity: 0.4; }
.canvas-marquee { fill: var(--accent); fill-opacity: 0.08; stroke-width: 1; }
.canvas-handle { fill: var(--raised); }
.canvas-text-field {
  position: absolute;
  top: 0;
  left: 0;
  margin: 0;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  color: var(--element-line, var(--ink));
  caret-color: var(--accent);
  font-family: var(--font-sans);
  font-kerning: none;
  text-rendering: geometricPrecision;
  overflow: hidden;
  resize: none;
  transform-origin: 0 0;
  -webkit-user-select: text;
  user-select: text;
}

.canvas-top-bar, .canvas-bottom-bar { position: absolute; display: flex; gap: 8px; pointer-events: none; }
.canvas-top-bar { inset: var(--canvas-margin) var(--canvas-margin) auto; }
.canvas-top-bar > :first-child { flex: none; margin-inline-end: auto; }
.canvas-bottom-bar {
  inset: auto var(--canvas-margin) calc(var(--canvas-margin) + 4px + var(--overlay-inset));
  flex-direction: column;
  align-items: center;
}
.canvas-toolbar {
  display: flex;
  align-items: center;
  min-width: 0;
  max-width: 100%;
  padding: 3px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--raised);
  box-shadow: var(--shadow-paper);
  pointer-events: auto;
  animation: overlay-rise var(--motion-menu) var(--motion-easing);
}
.canvas-toolbar hr { flex: none; width: 1px; height: 20px; margin: 0 4px; border: 0; background: var(--line); }
.canvas-toolbar .overlay-icon { pointer-events: none; }
.canvas-toolbar .overlay-button:disabled { opacity: 0.35; }
${PHONE} .canvas-toolbar { border-radius: var(--radius-page); }
${PHONE} .canvas-toolbar .overlay-button { border-radius: var(--radius-card); }
/* On the narrowest phones, icon buttons give up some width instead of overflowing. */
${PHONE} .canvas-toolbar .overlay-button[title] { flex: 0 1 auto; width: var(--overlay-target); min-width: 0; padding: 0; }
${DESKTOP} .canvas-bottom-bar > :last-child { gap: 2px; padding: 5px; border-radius: var(--radius-page); }

.canvas-toolbar .canvas-tool[aria-pressed="true"] { background: var(--accent); color: var(--on-accent); }
${DESKTOP} .canvas-tool { --overlay-icon: 20px; --overlay-target: 44px; position: relative; border-radius: var(--radius-card); }
${DESKTOP} .canvas-tool::after {
  content: attr(aria-keyshortcuts);
  position: absolute;
  right: 5px;
  bottom: 3px;
  color: var(--ink3);
  font: 500 9px/12px var(--font-sans);
}
${DESKTOP} .canvas-tool[aria-pressed="true"]::after { color: inherit; }
.canvas-toolbar .canvas-done { padding-inline: 12px; color: var(--accent); font-weight: 600; }
${DESKTOP} .canvas-done { padding-inline-start: 6px; }
.canvas-toolbar .canvas-zoom-level { width: 52px; font: 500 var(--caption-type) var(--font-sans); font-variant-numeric: tabular-nums; }
.canvas-note { display: flex; align-items: center; gap: 6px; padding-inline: 6px 10px; color: var(--ink3); }

.canvas-swatch {
  flex: none;
  width: var(--checkbox-size);
  height: var(--checkbox-size);
  border: 2px solid var(--element-line, var(--control));
  border-radius: var(--radius-full);
  background: var(--element-fill, none);
}
.canvas-toolbar [aria-pressed="true"]:has(> .canvas-swatch) { background: var(--fill); }
[aria-pressed="true"] > .canvas-swatch { background: var(--element-line); box-shadow: inset 0 0 0 3px var(--element-fill); }

.canvas-cursor { --overlay-icon: 20px; position: absolute; top: -3px; left: -3px; pointer-events: none; transition: transform var(--motion-fade) linear; }
.canvas-cursor .overlay-icon { display: block; }
.canvas-cursor svg { fill: currentColor; }
.canvas-cursor-name {
  display: block;
  max-width: 140px;
  margin: -2px 0 0 16px;
  padding: 1px 6px;
  border-radius: var(--radius-small);
  color: var(--on-accent);
  font: 600 11px/16px var(--font-sans);
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.canvas-empty { position: absolute; inset: 0; display: grid; place-content: center; gap: 6px; padding: 44px; text-align: center; pointer-events: none; }
.canvas-empty h2 { margin: 0; color: var(--ink2); font: 500 var(--heading1-type) var(--font-serif); }
.canvas-empty p { margin: 0; text-wrap: balance; color: var(--ink3); }
.canvas-announcer { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
@media (prefers-reduced-motion: reduce) {
  .canvas-toolbar { animation: overlay-fade var(--motion-fade); }
  .canvas-cursor { transition: none; }
}`;
