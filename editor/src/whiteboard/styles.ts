export const WHITEBOARD_PREVIEW_STYLES = `
.ProseMirror .whiteboard { cursor: pointer; contain: content; -webkit-user-select: none; user-select: none; }
.ProseMirror .whiteboard-drawing { pointer-events: none; }
.whiteboard[data-empty] > .whiteboard-drawing, .whiteboard:not([data-empty]) > .whiteboard-placeholder { display: none; }
.whiteboard-placeholder {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 16px;
  color: var(--ink3);
  font: 400 var(--interface-type) var(--font-sans);
  text-align: center;
}
.whiteboard-placeholder svg { color: var(--page-accent); }
.whiteboard-open {
  position: absolute;
  top: calc(18px - var(--checklist-row) / 2);
  right: calc(18px - var(--checklist-row) / 2);
  display: grid;
  place-items: center;
  width: var(--checklist-row);
  height: var(--checklist-row);
  padding: 0;
  border: 0;
  border-radius: var(--radius-row);
  background: none;
  color: var(--ink3);
  cursor: pointer;
}
/* A drawing can reach into this corner. */
.whiteboard-open svg {
  box-sizing: content-box;
  width: 16px;
  height: 16px;
  padding: 4px;
  border-radius: var(--radius-small);
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--line);
}
.whiteboard-open:focus-visible { outline: 2px solid var(--accent); }
.whiteboard:active .whiteboard-open svg { background: var(--fill); }
@media (hover: hover) { .whiteboard:hover .whiteboard-open svg { background: var(--fill); color: var(--ink); } }
@media print { .whiteboard-open, .whiteboard-placeholder { display: none; } }`;
