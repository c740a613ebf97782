// Turns positions in the list of visible rows into destinations for a move.
import type { Destination, TreeRow } from "@sheaf/client";

type Row = Pick<TreeRow, "id" | "parentId" | "isExpanded">;

/** The share of a row's height, at its top and at its bottom, that reorders instead of nesting. */
const EDGE_FRACTION = 0.28;

export type DropZone = "before" | "inside" | "after";

export interface DropTarget {
  /** The row that shows the target. */
  rowId: string;
  zone: DropZone;
  destination: Destination;
}

/** The sibling `offset` positions after `row`, or before it if negative. */
export function findSibling<Item extends Row>(
  rows: Item[],
  row: Row,
  offset: number,
): Item | undefined {
  const siblings = rows.filter(({ parentId }) => parentId === row.parentId);
  return siblings[siblings.findIndex(({ id }) => id === row.id) + offset];
}

function createTarget(rows: Row[], row: Row, zone: DropZone): DropTarget {
  if (zone === "inside") return { rowId: row.id, zone, destination: { parentId: row.id } };
  const beforeId = zone === "before" ? row.id : (findSibling(rows, row, 1)?.id ?? null);
  return { rowId: row.id, zone, destination: { parentId: row.parentId, beforeId } };
}

function findZone(rows: Row[], position: number): [Row | undefined, DropZone] {
  if (position >= rows.length) {
    return [rows.filter(({ parentId }) => parentId === rows[0]?.parentId).at(-1), "after"];
  }
  const index = Math.max(Math.floor(position), 0);
  const row = rows[index];
  if (position - index < EDGE_FRACTION) return [row, "before"];
  if (position - index < 1 - EDGE_FRACTION) return [row, "inside"];
  // The gap below an expanded page is the one above its first sub-page.
  return row?.isExpanded ? [rows[index + 1], "before"] : [row, "after"];
}

/** `position` is a fractional row index. Null if dropping there would not move the page. */
export function findDropTarget(
  rows: Row[],
  draggedId: string,
  position: number,
): DropTarget | null {
  const [row, zone] = findZone(rows, position);
  const hoveredId = rows[Math.floor(position)]?.id;
  if (!row || position < -1 || row.id === draggedId || hoveredId === draggedId) return null;
  const target = createTarget(rows, row, zone);
  return target.destination.beforeId === draggedId ? null : target;
}
