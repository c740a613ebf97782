// Changes to a table's structure. A line is a row or a column. Each edit replaces the table node;
// the binding matches rows and columns by id, so no cell's text is copied.
import type { Attrs, Node } from "prosemirror-model";
import { Selection, type Command, type Transaction } from "prosemirror-state";
import { BLOCK_DEPTH, findBlockAt, getBlockEnd, type BlockEntry } from "../document/block-queries";

export type Axis = "row" | "column";
type CellIndexes = Record<Axis, number>;

export interface CellLocation extends CellIndexes {
  table: BlockEntry;
}

interface Row {
  attrs: Attrs | null;
  cells: Node[];
}

/** The table cell that contains `pos`. */
export function findCellAt(doc: Node, pos: number): CellLocation | null {
  const $pos = doc.resolve(pos);
  const table = $pos.depth > BLOCK_DEPTH + 1 ? findBlockAt($pos) : null;
  if (table?.node.type.name !== "table") return null;
  return { table, row: $pos.index(BLOCK_DEPTH), column: $pos.index(BLOCK_DEPTH + 1) };
}

/** The cell with the caret, or the first of the selected cells. */
export function findFirstSelectedCell({ $from, ranges }: Selection): CellLocation | null {
  return findCellAt($from.doc, Math.min(...ranges.map((range) => range.$from.pos)));
}

/** The position before the cell. */
export function getCellPos({ table, row, column }: CellLocation): number {
  const precedingNodes = [
    ...table.node.children.slice(0, row),
    ...table.node.child(row).children.slice(0, column),
  ];
  return precedingNodes.reduce((pos, node) => pos + node.nodeSize, table.pos + 2);
}

export function countLines(table: Node, axis: Axis): number {
  return axis === "row" ? table.childCount : table.child(0).childCount;
}

/** Puts the caret at the end of the cell. */
export function selectCell(tr: Transaction, cell: CellLocation): Transaction {
  const pos = getCellPos(cell);
  const $end = tr.doc.resolve(pos + tr.doc.nodeAt(pos)!.nodeSize - 1);
  return tr.setSelection(Selection.near($end, -1));
}

/** `change` mutates `rows`, and returns where the caret goes if it leaves `cell`. */
function changeTable(
  tr: Transaction,
  cell: CellLocation,
  change: (rows: Row[]) => Partial<CellIndexes> | void,
): Transaction {
  const { node: oldNode, pos } = cell.table;
  const rows: Row[] = oldNode.children.map(({ attrs, children }) => ({
    attrs,
    cells: [...children],
  }));
  const indexes = change(rows);
  const rowNodes = rows.map(({ attrs, cells }) => oldNode.child(0).type.create(attrs, cells));
  const node = oldNode.type.create(oldNode.attrs, rowNodes);
  tr.replaceWith(pos, getBlockEnd(cell.table), node);
  return selectCell(tr, { ...cell, ...indexes, table: { node, pos } });
}

function defineCellCommand(edit: (tr: Transaction, cell: CellLocation) => Transaction): Command {
  return ({ selection, tr }, dispatch) => {
    const cell = findFirstSelectedCell(selection);
    if (cell) dispatch?.(edit(tr, cell));
    return cell !== null;
  };
}

function addLine(rows: Row[], axis: Axis, index: number): void {
  const { cells: firstCells } = rows[0]!;
  if (axis === "row") {
    const cells = firstCells.map(({ type, attrs }) => type.createAndFill(attrs)!);
    rows.splice(index, 0, { attrs: null, cells });
  } else {
    const emptyCell = firstCells[0]!.type.createAndFill()!;
    for (const { cells } of rows) cells.splice(index, 0, emptyCell);
  }
}

/** The arrays that have one element for each line of `axis`. */
function getLineArrays(rows: Row[], axis: Axis): unknown[][] {
  return axis === "row" ? [rows] : rows.map(({ cells }) => cells);
}

/** "before" and "after" are relative to the caret's line. */
export function insertLine(axis: Axis, side: "before" | "after" | "end"): Command {
  return defineCellCommand((tr, cell) =>
    changeTable(tr, cell, (rows) => {
      const end = countLines(cell.table.node, axis);
      const index = { before: cell[axis], after: cell[axis] + 1, end }[side];
      addLine(rows, axis, index);
      return { row: 0, column: 0, [axis]: index };
    }).scrollIntoView(),
  );
}

/** Moves the caret's line by `offset` lines, at most to the table's edge. */
export function moveLine(axis: Axis, offset: number): Command {
  return defineCellCommand((tr, cell) =>
    changeTable(tr, cell, (rows) => {
      const lastIndex = countLines(cell.table.node, axis) - 1;
      const index = Math.min(Math.max(cell[axis] + offset, 0), lastIndex);
      for (const lines of getLineArrays(rows, axis)) {
        lines.splice(index, 0, ...lines.splice(cell[axis], 1));
      }
      return { [axis]: index };
    }),
  );
}

function replaceTableWithParagraph(tr: Transaction, { table }: CellLocation): Transaction {
  const paragraph = tr.doc.type.schema.node("paragraph", { indent: table.node.attrs.indent });
  tr.replaceWith(table.pos, getBlockEnd(table), paragraph);
  return tr.setSelection(Selection.near(tr.doc.resolve(table.pos)));
}

export const deleteTable: Command = defineCellCommand(replaceTableWithParagraph);

export function deleteLine(axis: Axis): Command {
  return defineCellCommand((tr, cell) => {
    if (countLines(cell.table.node, axis) === 1) return replaceTableWithParagraph(tr, cell);
    return changeTable(tr, cell, (rows) => {
      for (const lines of getLineArrays(rows, axis)) lines.splice(cell[axis], 1);
      return { [axis]: Math.max(cell[axis] - 1, 0) };
    });
  });
}

/** Sets the attributes that `getAttrs` returns for a column index on all cells of that column. */
export function setColumnAttrs(
  getAttrs: (column: number, caretCell: CellLocation) => Attrs | null,
): Command {
  return defineCellCommand((tr, cell) =>
    changeTable(tr, cell, (rows) => {
      for (const row of rows) {
        row.cells = row.cells.map(({ type, attrs, content }, column) =>
          type.create({ ...attrs, ...getAttrs(column, cell) }, content),
        );
      }
    }),
  );
}

export const toggleHeaderRow: Command = defineCellCommand((tr, { table }) =>
  tr.setNodeAttribute(table.pos, "hasHeader", !table.node.attrs.hasHeader),
);

/** Overwrites the cells from `start` on with those of `source`, adding lines as needed. */
export function fillCells(tr: Transaction, start: CellLocation, source: Node): Transaction {
  const rowCount = start.row + countLines(source, "row");
  const columnCount = start.column + countLines(source, "column");
  return changeTable(tr, start, (rows) => {
    while (rows[0]!.cells.length < columnCount) addLine(rows, "column", columnCount);
    while (rows.length < rowCount) addLine(rows, "row", rowCount);
    source.children.forEach((sourceRow, rowOffset) => {
      const { cells } = rows[start.row + rowOffset]!;
      sourceRow.children.forEach(({ content }, columnOffset) => {
        const column = start.column + columnOffset;
        cells[column] = cells[column]!.copy(content);
      });
    });
    return { row: rowCount - 1, column: columnCount - 1 };
  });
}
