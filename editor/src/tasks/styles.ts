// The text stays a box of its own: browsers misplace the caret in inline text beside a button.
export const TASK_STYLES = `
.editor-scroller [data-type="checklist"]:has(> .task-chips) { display: flex; flex-wrap: wrap; column-gap: 8px; }
.editor-scroller [data-type="checklist"]:has(> .task-chips) > .block-text { min-width: 44px; }
.editor-scroller .task-chips {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 4px;
  min-height: var(--body-line);
  cursor: text;
  -webkit-user-select: none;
  user-select: none;
}
.page[data-layout="phone"] .block-text:has(+ .task-chips) { flex-grow: 1000; }
.editor-scroller .task-chips[data-on-last-line] { margin-top: calc(-1 * var(--body-line)); }
.page[data-layout="phone"] .task-chips[data-on-last-line] { justify-content: flex-end; }
.editor-scroller .task-chips > .task-chip { margin: 0; }
.editor-scroller .task-chip:enabled { cursor: pointer; }
.editor-scroller .task-chip:enabled:active { opacity: 0.75; }
.editor-scroller .task-chip::before {
  content: "";
  position: absolute;
  inset: calc((22px - var(--checklist-row)) / 2) -2px;
}`;
