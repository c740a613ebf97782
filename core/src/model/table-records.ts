// A table is stored in one record. A line is a row or a column.
import * as Y from "yjs";
import type { TableContent } from "../blocks";
import { compareOrder, isOrderKey, type Ordered } from "./keys";
import { concatenateRuns, readRuns, type Segment } from "./streams";

export type TableRecord = Y.Map<unknown>;

export interface CellAddress {
  tableId: string;
  rowId: string;
  columnId: string;
}

/** Text operations accept a cell id wherever they accept a block id. */
export function formatCellId({ tableId, rowId, columnId }: CellAddress): string {
  return `${tableId}/${rowId}/${columnId}`;
}

/** Null for a block id. */
export function parseCellId(id: string): CellAddress | null {
  if (!id.includes("/")) return null;
  const [tableId = "", rowId = "", columnId = ""] = id.split("/");
  return { tableId, rowId, columnId };
}

interface TableGrid {
  rows: Ordered[];
  columns: Ordered[];
  hasText: boolean;
}

/** The visible lines in order. A deleted line stays visible while it has text. */
export function readTableGrid(record: TableRecord): TableGrid {
  const rows: Ordered[] = [];
  const columns: Ordered[] = [];
  const idsWithText = new Set<string>();
  record.forEach((value, field) => {
    const [kind, id, columnId] = field.split("/");
    if (!id) return;
    if (columnId !== undefined) {
      if (kind === "t" && value instanceof Y.Text && value.length)
        idsWithText.add(id).add(columnId);
    } else if ((kind === "r" || kind === "c") && isOrderKey(value)) {
      (kind === "r" ? rows : columns).push({ id, key: value });
    }
  });
  const isVisible = ({ id }: Ordered) => idsWithText.has(id) || record.has(`on/${id}`);
  return {
    rows: rows.filter(isVisible).sort(compareOrder),
    columns: columns.filter(isVisible).sort(compareOrder),
    hasText: idsWithText.size > 0,
  };
}

/** A cell has several streams when several replicas wrote to it first. */
function readSegmentsByCell(tableId: string, record: TableRecord, prefix: string) {
  const segmentsByCell = new Map<string, Segment[]>();
  for (const field of [...record.keys()].filter((name) => name.startsWith(prefix)).sort()) {
    const stream = record.get(field);
    const [, rowId, columnId, suffix] = field.split("/");
    if (!(stream instanceof Y.Text) || !rowId || !columnId || !suffix) continue;
    const id = formatCellId({ tableId, rowId, columnId });
    const segments = segmentsByCell.get(id) ?? [];
    const runs = readRuns(stream);
    segments.push({
      id,
      ownerId: tableId,
      stream,
      start: 0,
      length: stream.length,
      runs,
      nextId: null,
    });
    segmentsByCell.set(id, segments);
  }
  return segmentsByCell;
}

export function getCellFieldPrefix({ rowId, columnId }: CellAddress): string {
  return `t/${rowId}/${columnId}/`;
}

export function readCellSegments(record: TableRecord, cell: CellAddress): Segment[] {
  const segmentsByCell = readSegmentsByCell(cell.tableId, record, getCellFieldPrefix(cell));
  return segmentsByCell.get(formatCellId(cell)) ?? [];
}

function readColumn(record: TableRecord, id: string): TableContent["columns"][number] {
  const width = record.get(`w/${id}`);
  const align = record.get(`a/${id}`);
  return {
    id,
    ...(typeof width === "number" && Number.isFinite(width) && width > 0 && { width }),
    ...((align === "left" || align === "center" || align === "right") && { align }),
  };
}

export function readTableContent(tableId: string, record: TableRecord): TableContent {
  const { rows, columns } = readTableGrid(record);
  const segmentsByCell = readSegmentsByCell(tableId, record, "t/");
  const readCell = (rowId: string, columnId: string) =>
    concatenateRuns(segmentsByCell.get(formatCellId({ tableId, rowId, columnId })) ?? []);
  return {
    columns: columns.map(({ id }) => readColumn(record, id)),
    rows: rows.map(({ id }) => ({ id, cells: columns.map((column) => readCell(id, column.id)) })),
  };
}
