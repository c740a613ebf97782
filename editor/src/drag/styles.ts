export const DRAG_STYLES = `
.editor-scroller { touch-action: pan-x pan-y; }
.editor-scroller .page {
  --selected-block: color-mix(in srgb, var(--page-accent) 12%, var(--page-paper));
  position: relative;
}
.editor-body .block[data-selected] {
  border-radius: var(--radius-row);
  background: var(--selected-block);
  box-shadow: -8px 0 var(--selected-block), 8px 0 var(--selected-block);
  clip-path: inset(1px -8px round var(--radius-row));
}
[data-dragging] .editor-body .block[data-selected] { opacity: 0.4; }

.block-hover { position: absolute; pointer-events: none; }
.block-hover::before {
  content: "";
  position: absolute;
  inset: 0 -8px;
  border-radius: var(--radius-row);
  background: var(--page-accent);
  opacity: 0.03;
  transition: opacity var(--motion-fade);
}
.block-hover:hover::before { opacity: 0.07; }
.block-handles {
  position: absolute;
  inset-inline-end: 100%;
  display: flex;
  margin-inline-end: 12px;
  translate: 0 -50%;
  pointer-events: auto;
  animation: overlay-fade var(--motion-fade);
}
.block-handles .overlay-button {
  min-width: 22px;
  height: 26px;
  padding: 0;
  border-radius: var(--radius-small);
  color: var(--ink3);
}
.block-handles .overlay-button:last-child { cursor: grab; }

.drag-layer {
  position: absolute;
  z-index: 30;
  inset: 0;
  overflow: hidden;
  overflow-anchor: none;
  cursor: grabbing;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}
.drag-preview, .drop-line { position: absolute; top: 0; left: 0; }
@media (pointer: fine) { .drag-preview { margin: 32px 0 0 16px; } }
.drag-card {
  margin: 0 -8px;
  padding: 0 8px;
  border-radius: var(--radius-row);
  background: var(--page-paper);
  box-shadow: var(--shadow-float);
  opacity: 0.85;
  transform: scale(1.02);
  animation: drag-lift var(--motion-menu) var(--motion-easing);
}
@keyframes drag-lift { from { opacity: 0; transform: none; } }
@media (prefers-reduced-motion: reduce) { .drag-card { transform: none; } }
.drop-line {
  height: 3px;
  margin-top: -1.5px;
  border-radius: var(--radius-full);
  background: var(--page-accent);
}`;
