export const TABLE_CONTROL_STYLES = `
.table-controls {
  --hit-margin: -5px;
  position: absolute;
  z-index: 3;
  pointer-events: none;
}
.page[data-layout="phone"] .table-controls { --hit-margin: -15px; }
.table-controls button {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  border-radius: var(--radius-small);
  color: var(--ink3);
  pointer-events: auto;
  touch-action: none;
  animation: overlay-fade var(--motion-fade);
}
.table-controls button::before { content: ""; position: absolute; inset: var(--hit-margin); }
.table-controls svg { flex: none; width: 14px; height: 14px; }
.table-handle {
  z-index: 1;
  background: var(--raised);
  box-shadow: 0 0 0 1px var(--line), var(--shadow-rest);
  cursor: grab;
}
.table-row-handle { inset-inline-start: -7px; top: calc(var(--cell-y) - 12px); width: 14px; height: 24px; }
.table-column-handle { top: -7px; left: calc(var(--cell-x) - 14px); width: 28px; height: 14px; }
.table-add { background: var(--page-tint); cursor: pointer; }
.table-add-row { top: calc(100% + 2px); left: calc(50% - 22px); width: 44px; height: 14px; }
.table-add-column { inset-inline-start: calc(100% + 4px); top: calc(50% - 22px); width: 14px; height: 44px; }
.table-resize {
  top: calc(var(--cell-y) - 10px);
  left: calc(var(--cell-end) - 2px);
  width: 5px;
  height: 20px;
  background: var(--raised);
  box-shadow: inset 0 0 0 1px var(--control);
  cursor: col-resize;
}
.page[data-layout="phone"] .table-resize { --hit-margin: -12px -20px; }
.table-controls button:active { background: var(--page-accent); color: var(--on-accent); }
@media (hover: hover) {
  .table-controls button:hover { background: var(--page-accent); color: var(--on-accent); }
}
.table-guide { position: absolute; background: var(--page-accent); }
[data-guide="row"] > .table-guide { inset: calc(var(--guide) - 1px) 0 auto; height: 2px; }
[data-guide="column"] > .table-guide { inset: 0 auto 0 calc(var(--guide) - 1px); width: 2px; }`;
