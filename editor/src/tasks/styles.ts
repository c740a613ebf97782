// The text stays a box of its own: browsers misplace the caret in inline text beside a button.
export const TASK_STYLES = `
.ProseMirror .block:has(> .task-chips) { display: flex; flex-wrap: wrap; column-gap: 8px; }
.ProseMirror .block:has(> .task-chips) > .block-text { min-width: 44px; }
.ProseMirror .task-chips {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 4px;
  min-height: var(--body-line);
  cursor: text;
  -webkit-user-select: none;
  user-select: none;
}
.page[data-layout="phone"] .ProseMirror .block-text:has(+ .task-chips) { flex-grow: 1000; }
.ProseMirror .task-chips[data-on-last-line] { margin-top: calc(-1 * var(--body-line)); }
.page[data-layout="phone"] .task-chips[data-on-last-line] { justify-content: flex-end; }
.ProseMirror .task-chips > .task-chip { margin: 0; }
.ProseMirror .task-chip:enabled { cursor: pointer; }
.ProseMirror .task-chip:enabled:active { opacity: 0.75; }
.ProseMirror .task-chip::before {
  content: "";
  position: absolute;
  inset: calc((22px - var(--checklist-row)) / 2) -2px;
}`;
