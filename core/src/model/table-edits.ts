import * as Y from "yjs";
import type { Run, TableContent } from "../blocks";
import { findLongestIncreasing } from "../sequences";
import type { RecordStore } from "./store";
import { createStream } from "./streams";
import { getCellFieldPrefix, readTableGrid, type CellAddress } from "./table-records";

/** The random suffix keeps two concurrent first writers from overwriting each other. */
export function addCellStream(store: RecordStore, cell: CellAddress, runs: readonly Run[]): void {
  const field = getCellFieldPrefix(cell) + store.keys.createId(6);
  store.getMapRecord(cell.tableId).set(field, createStream(runs));
  store.layout.invalidateField(cell.tableId, field);
}

/** Deletes the text in the line `lineId` or, without it, in every cell. */
export function clearCells(store: RecordStore, tableId: string, lineId?: string): void {
  store.getMapRecord(tableId).forEach((value, field) => {
    if (!(value instanceof Y.Text) || (lineId && !field.includes(`/${lineId}/`))) return;
    value.delete(0, value.length);
    store.layout.invalidateField(tableId, field);
  });
}

/** Makes `axis` match `lineIds`. A missing, unknown or repeated id adds a line. */
export function setLines(
  store: RecordStore,
  tableId: string,
  axis: "rows" | "columns",
  lineIds: readonly (string | undefined)[],
): string[] {
  const lines = readTableGrid(store.getMapRecord(tableId))[axis];
  const unusedKeys = new Map(lines.map(({ id, key }) => [id, key]));
  const oldKeys = lineIds.map((id = "") => {
    const key = unusedKeys.get(id);
    unusedKeys.delete(id);
    return key;
  });
  for (const id of unusedKeys.keys()) {
    clearCells(store, tableId, id);
    store.setField(tableId, `on/${id}`, null);
  }
  const unmoved = findLongestIncreasing(oldKeys);
  const findNextKey = (index: number) =>
    oldKeys.find((_, next) => next > index && unmoved.has(next));
  let key: string | undefined;
  return lineIds.map((lineId, index) => {
    const id = lineId && oldKeys[index] ? lineId : store.keys.createId(6);
    key = unmoved.has(index)
      ? oldKeys[index]!
      : store.keys.createKeyBetween(key, findNextKey(index));
    store.setField(tableId, `${axis === "rows" ? "r" : "c"}/${id}`, key);
    store.setField(tableId, `on/${id}`, true);
    return id;
  });
}

export function setColumns(
  store: RecordStore,
  tableId: string,
  columns: TableContent["columns"],
): string[] {
  const ids = setLines(
    store,
    tableId,
    "columns",
    columns.map(({ id }) => id),
  );
  columns.forEach(({ width, align }, index) => {
    store.setField(tableId, `w/${ids[index]}`, width ?? null);
    store.setField(tableId, `a/${ids[index]}`, align ?? null);
  });
  return ids;
}

/** Fills the record of a new table. */
export function fillTable(
  store: RecordStore,
  tableId: string,
  { rows, columns }: TableContent,
): void {
  const columnIds = setColumns(store, tableId, columns);
  const rowIds = setLines(
    store,
    tableId,
    "rows",
    rows.map(() => undefined),
  );
  rowIds.forEach((rowId, rowIndex) => {
    columnIds.forEach((columnId, columnIndex) => {
      const runs = rows[rowIndex]!.cells[columnIndex];
      if (runs?.length) addCellStream(store, { tableId, rowId, columnId }, runs);
    });
  });
}
