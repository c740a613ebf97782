import type { Run } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import Papa from "papaparse";
import { type BlockBatches, createBlock, createTableBlocks } from "../../content/blocks";
import { runWithCheckpoints } from "../../progress";
import { UnreadableFileError } from "../errors";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import { readPlainRuns } from "../plain-runs";
import type { Reader, ReaderContext } from "../types";

/** Excel's way of naming the delimiter. */
const DELIMITER_LINE = /^sep=(.)\n/i;

const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 64 * 1024;
const ROWS_PER_BATCH = 1000;

/** The one that gives the most rows of equal width. Papa's own guess fails below a caption. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

function trimRow(row: string[]): string[] {
  const cells = row.map((cell) => cell.trim());
  // A delimiter at the end of every line would give an empty column.
  while (cells.at(-1) === "") cells.pop();
  return cells;
}

/** Lazy, and without empty rows. Throws `UnreadableFileError` at an unmatched quotation mark. */
export function* parseCsv(source: string, expectedDelimiter?: string): Generator<string[]> {
  const text = source.replace(DELIMITER_LINE, "");
  const delimiter =
    DELIMITER_LINE.exec(source)?.[1] ??
    expectedDelimiter ??
    detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  // Papa's fast mode would split all of the remaining text for each batch.
  const config = { delimiter, newline: "\n", preview: ROWS_PER_BATCH, fastMode: false } as const;
  for (let offset = 0, rowCount = 0; offset < text.length; rowCount += ROWS_PER_BATCH) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), config);
    const error = errors.find(({ type }) => type === "Quotes");
    if (error) {
      const rowNumber = rowCount + (error.row ?? 0) + 1;
      throw new UnreadableFileError(`Row ${rowNumber} has an unmatched quotation mark`);
    }
    yield* data.map(trimRow).filter((row) => row.length > 0);
    offset = data.length < ROWS_PER_BATCH ? text.length : offset + meta.cursor;
  }
}

/** As many tables as the row limit requires, each with the header row. */
export function* createHeadedTables(
  header: string[],
  rows: Iterable<string[]>,
  readCell: (text: string, columnIndex: number) => Run[] = (text) => readPlainRuns(text),
): BlockBatches {
  const tableRows = [header.map((text) => readPlainRuns(text))];
  for (const row of rows) {
    if (tableRows.length === LIMITS.tableRows) {
      yield createTableBlocks({ rows: tableRows, hasHeader: true }, 0);
      tableRows.length = 1;
    }
    tableRows.push(row.map(readCell));
  }
  yield createTableBlocks({ rows: tableRows, hasHeader: true }, 0);
}

/** The first row of several cells, if there is one near the start. */
function findHeaderIndex(rows: Iterable<string[]>): number {
  let index = 0;
  for (const row of rows) {
    if (row.length > 1) return index;
    if (++index === SAMPLE_ROW_COUNT) break;
  }
  return 0;
}

/** Rows of one cell above the header are a caption, and become paragraphs. */
function* parseTables(text: string): BlockBatches {
  let captionCount = findHeaderIndex(parseCsv(text));
  const rows = parseCsv(text);
  for (const row of rows) {
    if (captionCount-- > 0) yield [createBlock("paragraph", {}, readPlainRuns(row.join("")))];
    else yield* createHeadedTables(row, rows);
  }
}

export function createCsvReader({ checkpoint }: ReaderContext): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "csv"),
    async readNotes(file) {
      // Throws if a row is malformed.
      await runWithCheckpoints(parseCsv(await readText(file, checkpoint)), checkpoint);
      return [{ ...describeFile(file), source: "CSV", parseBlocks: parseTables }];
    },
  };
}
