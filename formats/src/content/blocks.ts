import {
  type Block,
  type BlockType,
  type JsonObject,
  readProps,
  type Run,
  type TableContent,
} from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";

/** Parses as it is iterated. Each batch takes a short time to produce, and may be empty. */
export type BlockBatches = Iterable<Block[]>;

/** A block with valid props and no default values. An indent past the limit is flattened. */
export function createBlock(type: BlockType, props: JsonObject, runs: Run[] | null): Block {
  const defaults: JsonObject = readProps(type);
  const validProps: JsonObject = readProps(type, props);
  const entries = Object.entries(validProps).filter(([name, value]) => value !== defaults[name]);
  return { type, props: Object.fromEntries(entries), runs };
}

export function createCodeBlock(props: JsonObject, code: string): Block {
  return createBlock("code_block", props, code === "" ? [] : [{ insert: code }]);
}

export interface Grid {
  /** Rows may differ in length and have holes. */
  rows: (Run[] | undefined)[][];
  columns?: (TableContent["columns"][number] | undefined)[];
  hasHeader: boolean;
}

/** One table, or several where the grid passes the row or column limit. */
export function createTableBlocks({ rows, columns, hasHeader }: Grid, indent: number): Block[] {
  const blocks: Block[] = [];
  for (let firstRow = 0; firstRow < rows.length; firstRow += LIMITS.tableRows) {
    const tableRows = rows.slice(firstRow, firstRow + LIMITS.tableRows);
    const columnCount = Math.max(...tableRows.map((row) => row.length));
    for (let firstColumn = 0; firstColumn < columnCount; firstColumn += LIMITS.tableColumns) {
      const length = Math.min(LIMITS.tableColumns, columnCount - firstColumn);
      const indexes = Array.from({ length }, (_value, offset) => firstColumn + offset);
      blocks.push({
        ...createBlock("table", { indent, hasHeader: hasHeader && firstRow === 0 }, null),
        table: {
          columns: indexes.map((index) => ({ ...columns?.[index] })),
          rows: tableRows.map((row) => ({ cells: indexes.map((index) => row[index] ?? []) })),
        },
      });
    }
  }
  return blocks;
}
