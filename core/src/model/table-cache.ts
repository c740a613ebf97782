import type { TableContent } from "../blocks";
import { concatenateRuns } from "./streams";
import {
  readCellSegments,
  readTableContent,
  type CellAddress,
  type TableRecord,
} from "./table-records";

interface CachedTable {
  content: TableContent;
  /** The only cell whose text changed since `content` was read. */
  staleCell?: CellAddress;
}

function replaceCell(
  { columns, rows }: TableContent,
  record: TableRecord,
  cell: CellAddress,
): TableContent {
  // A deleted line is visible only while it has text.
  if (!record.has(`on/${cell.rowId}`) || !record.has(`on/${cell.columnId}`)) {
    return readTableContent(cell.tableId, record);
  }
  const runs = concatenateRuns(readCellSegments(record, cell));
  const replaceInRow = ({ id, cells }: TableContent["rows"][number]) => ({
    id,
    cells: cells.map((oldRuns, index) => (columns[index]?.id === cell.columnId ? runs : oldRuns)),
  });
  return { columns, rows: rows.map((row) => (row.id === cell.rowId ? replaceInRow(row) : row)) };
}

/** A key in a cell rereads that cell alone, and the other rows keep their identity. */
export class TableCache {
  readonly #tables = new Map<string, CachedTable>();

  invalidateField(tableId: string, field: string): void {
    const table = this.#tables.get(tableId);
    if (!table) return;
    const [kind, rowId = "", columnId = ""] = field.split("/");
    const staleCell = (table.staleCell ??= { tableId, rowId, columnId });
    const isStaleCell =
      kind === "t" && staleCell.rowId === rowId && staleCell.columnId === columnId;
    if (!isStaleCell) this.#tables.delete(tableId);
  }

  /** Callers must not mutate the result. */
  getContent(tableId: string, record: TableRecord): TableContent {
    const table = this.#tables.get(tableId);
    let content = table?.content ?? readTableContent(tableId, record);
    if (table?.staleCell) content = replaceCell(content, record, table.staleCell);
    this.#tables.set(tableId, { content });
    return content;
  }
}
