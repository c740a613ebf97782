import type { Block, Run } from "@sheaf/core/blocks";
import { createTableBlocks } from "../../content/blocks";
import { appendText } from "../../content/runs";
import { normalizeSource } from "../../content/source";

// Unlike CSV, a spreadsheet's clipboard quotes a cell only if it holds a tab or line break, and
// leaves any other quote as typed.
const CELL_PATTERN = /(?:"((?:[^"\t\n]|"")*[\t\n](?:[^"]|"")*)"|([^\t\n]*))([\t\n])/g;

function splitRows(text: string): Run[][][] {
  const rows: Run[][][] = [];
  let row: Run[][] = [];
  for (const [, quoted, plain = "", separator] of text.matchAll(CELL_PATTERN)) {
    const cell: Run[] = [];
    appendText(cell, quoted?.replaceAll('""', '"') ?? plain);
    row.push(cell);
    if (separator === "\n") {
      rows.push(row);
      row = [];
    }
  }
  return rows;
}

/** Table blocks, or null unless `text` is a tab-separated grid of at least 2 × 2 cells. */
export function parseDelimitedText(text: string): Block[] | null {
  if (!text.includes("\t")) return null;
  const source = normalizeSource(text);
  const rows = splitRows(source.endsWith("\n") ? source : `${source}\n`);
  const columnCount = rows[0]?.length ?? 0;
  const isGrid =
    rows.length > 1 && columnCount > 1 && rows.every((row) => row.length === columnCount);
  const isIndentedText = rows.every(([firstCell]) => firstCell?.length === 0);
  return isGrid && !isIndentedText ? createTableBlocks({ rows, hasHeader: false }, 0) : null;
}
