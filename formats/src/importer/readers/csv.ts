import type { Block, Run } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import Papa from "papaparse";
import { createBlock, createTableBlocks } from "../../content/blocks";
import { UnreadableFileError } from "../errors";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import { readPlainRuns } from "../plain-runs";
import type { Reader } from "../types";

/** Excel's way of naming the delimiter. */
const DELIMITER_LINE = /^sep=(.)\n/i;

const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_ROW_COUNT = 50;

/** The one that gives the most rows of equal width. Papa's own guess fails below a caption. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

export function parseCsv(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: "greedy" });
  const error = errors.find(({ type }) => type === "Quotes");
  if (error) {
    throw new UnreadableFileError(`Row ${(error.row ?? 0) + 1} has an unmatched quotation mark`);
  }
  return data.map((row) => {
    const cells = row.map((cell) => cell.trim());
    // A delimiter at the end of every line would give an empty column.
    while (cells.at(-1) === "") cells.pop();
    return cells;
  });
}

/** As many tables as the row limit requires, each with the header row. */
export function createHeadedTables([header, ...rows]: Run[][][]): Block[] {
  if (!header) return [];
  const rowsPerTable = LIMITS.tableRows - 1;
  const tableCount = Math.max(Math.ceil(rows.length / rowsPerTable), 1);
  return Array.from({ length: tableCount }).flatMap((_value, index) => {
    const tableRows = rows.slice(index * rowsPerTable, (index + 1) * rowsPerTable);
    return createTableBlocks({ rows: [header, ...tableRows], hasHeader: true }, 0);
  });
}

/** Rows of one cell above the header are a caption, and become paragraphs. */
function convertRows(rows: string[][]): Block[] {
  const isHeader = (row: string[]) => row.slice(1).some(Boolean);
  const headerIndex = Math.max(rows.findIndex(isHeader), 0);
  const cells = rows.map((row) => row.map((cell) => readPlainRuns(cell)));
  return [
    ...cells.slice(0, headerIndex).map(([runs = []]) => createBlock("paragraph", {}, runs)),
    ...createHeadedTables(cells.slice(headerIndex)),
  ];
}

export function createCsvReader(): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "csv"),
    async readNotes(file) {
      const text = await readText(file);
      const delimiter = DELIMITER_LINE.exec(text)?.[1] ?? detectDelimiter(text);
      const rows = parseCsv(text.replace(DELIMITER_LINE, ""), delimiter);
      return [{ ...describeFile(file), source: "CSV", readBlocks: () => convertRows(rows) }];
    },
  };
}
