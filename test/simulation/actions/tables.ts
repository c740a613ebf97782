import { formatCellId, insertBlocks } from "@sheaf/core/model";
import { defineEdit } from "./text";

const EMPTY_TABLE = {
  type: "table",
  props: {},
  runs: null,
  table: { columns: [{}, {}], rows: [{ cells: [] }, { cells: [] }] },
};

/** An action on a random cell. It first adds a table if there is none. */
function defineCellEdit(name, weight, write) {
  return defineEdit(name, weight, (edit) => {
    const { model, blockId, random } = edit;
    const hasCells = ({ table }) => table?.rows.length && table.columns.length;
    const tableId =
      model.getBlockIds().find((id) => hasCells(model.readBlock(id))) ??
      insertBlocks(model, [EMPTY_TABLE], blockId)[0];
    const { rows, columns } = model.readBlock(tableId).table;
    const rowIds = rows.map(({ id }) => id);
    const columnIndex = random.getInteger(columns.length);
    write({ ...edit, tableId, rows, rowIds, columns, row: random.pickItem(rows), columnIndex });
  });
}

export const TABLE_ACTIONS = [
  defineCellEdit("type in cell", 5, ({ model, tableId, row, columns, columnIndex, createWord }) => {
    const cellId = formatCellId({ tableId, rowId: row.id, columnId: columns[columnIndex].id });
    model.insertText(cellId, 0, createWord());
  }),
  defineCellEdit("add and reorder rows", 1, ({ model, tableId, rowIds }) =>
    model.setTableRows(tableId, [...rowIds.toReversed(), undefined]),
  ),
  defineCellEdit("add column", 1, ({ model, tableId, columns, columnIndex }) =>
    model.setTableColumns(tableId, columns.toSpliced(columnIndex, 0, {})),
  ),
  defineCellEdit("delete row", 1, ({ model, tableId, rowIds, row, ledger }) => {
    ledger.markDeleted(JSON.stringify(row.cells));
    model.setTableRows(
      tableId,
      rowIds.filter((id) => id !== row.id),
    );
  }),
  defineCellEdit("delete column", 1, ({ model, tableId, rows, columns, columnIndex, ledger }) => {
    ledger.markDeleted(JSON.stringify(rows.map(({ cells }) => cells[columnIndex])));
    model.setTableColumns(tableId, columns.toSpliced(columnIndex, 1));
  }),
];
