import type { Block, ColumnAlignment, Run } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import { type ChildNode, type Element, isTag } from "domhandler";
import { createTableBlocks, type Grid } from "../../content/blocks";
import { appendText } from "../../content/runs";
import { getParentElement, parseStyle } from "./elements";

const ALIGNMENTS: readonly ColumnAlignment[] = ["left", "center", "right"];

export interface Cell {
  element: Element;
  blocks: Block[];
}

export function parseAlignment(value: unknown): ColumnAlignment | undefined {
  return ALIGNMENTS.find((alignment) => alignment === value);
}

/** The cells of each row, and the nodes outside any cell, such as a caption. */
export function splitTable(table: Element): { rows: Element[][]; otherNodes: ChildNode[] } {
  const rows: Element[][] = [];
  const otherNodes: ChildNode[] = [];
  const rowNodes = table.children.flatMap((node) =>
    isTag(node) && /^t(head|body|foot)$/.test(node.name) ? node.children : [node],
  );
  for (const rowNode of rowNodes) {
    const cells: Element[] = [];
    for (const node of isTag(rowNode) && rowNode.name === "tr" ? rowNode.children : [rowNode]) {
      if (isTag(node) && /^t[dh]$/.test(node.name)) cells.push(node);
      else otherNodes.push(node);
    }
    if (cells.length > 0) rows.push(cells);
  }
  return { rows, otherNodes };
}

/** A table of one cell, or around other tables, only lays out a page, so it gives its content. */
export function* convertTable(
  rows: Cell[][],
  columnWidths: (number | undefined)[],
  indent: number,
): Generator<void, Block[]> {
  const isSingleCell =
    rows.length === 1 && rows[0]?.length === 1 && rows[0][0]?.element.name === "td";
  const hasTable = ({ blocks }: Cell) => blocks.some((block) => block.table);
  const isLayout = isSingleCell || rows.some((cells) => cells.some(hasTable));
  if (isLayout) return rows.flat().flatMap((cell) => cell.blocks);
  return createTableBlocks(yield* buildGrid(rows, columnWidths), indent);
}

/** Pauses after each row. */
function* buildGrid(
  cellRows: Cell[][],
  columnWidths: (number | undefined)[],
): Generator<void, Grid> {
  const rows: Grid["rows"] = cellRows.map(() => []);
  const columns: Grid["columns"] = [];
  for (const [rowIndex, row] of rows.entries()) {
    let columnIndex = 0;
    for (const { element, blocks } of cellRows[rowIndex] ?? []) {
      while (row[columnIndex]) columnIndex++;
      const rowSpan = parseSpan(element.attribs.rowspan, LIMITS.tableRows);
      const columnSpan = parseSpan(element.attribs.colspan, LIMITS.tableColumns);
      for (const spannedRow of rows.slice(rowIndex, rowIndex + rowSpan)) {
        for (let offset = 0; offset < columnSpan; offset++) spannedRow[columnIndex + offset] = [];
      }
      row[columnIndex] = joinBlocks(blocks);
      columns[columnIndex] ??= readColumn(element, columnWidths[columnIndex]);
    }
    yield;
  }
  const firstRow = cellRows[0] ?? [];
  const hasHeader = firstRow.every(isHeaderCell);
  // Markdown requires a header row, so a table without one has a blank one.
  const isBlankHeader = hasHeader && firstRow.every(({ blocks }) => blocks.length === 0);
  if (isBlankHeader && rows.length > 1) return { rows: rows.slice(1), columns, hasHeader: false };
  return { rows, columns, hasHeader };
}

function parseSpan(attribute: string | undefined, limit: number): number {
  return Math.min(Math.max(parseInt(attribute ?? "", 10) || 1, 1), limit);
}

function isHeaderCell({ element }: Cell): boolean {
  return element.name === "th" || getParentElement(element.parent ?? element)?.name === "thead";
}

function readAlignment(element: Element): ColumnAlignment | undefined {
  return parseAlignment(parseStyle(element).get("text-align") ?? element.attribs.align);
}

/** Word and Google Docs align the paragraph in a cell, not the cell. */
function readColumn(cell: Element, width?: number): { align?: ColumnAlignment; width?: number } {
  const align = readAlignment(cell) ?? readAlignment(cell.children.find(isTag) ?? cell);
  return { ...(align && { align }), ...(width && { width }) };
}

function getInlineContent({ type, props, runs }: Block): Run[] {
  if (type !== "page_link") return runs ?? [];
  const attrs = { documentId: props.documentId ?? "", blockId: null };
  return [{ insert: { inline: "page_mention", attrs } }];
}

function joinBlocks(blocks: Block[]): Run[] {
  const runs: Run[] = [];
  blocks.forEach((block, index) => {
    if (index > 0) appendText(runs, "\n");
    for (const run of getInlineContent(block)) {
      if (typeof run.insert === "string") appendText(runs, run.insert, run.attributes);
      else runs.push(run);
    }
  });
  return runs;
}
