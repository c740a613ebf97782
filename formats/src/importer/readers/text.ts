import { type BlockBatches, createBlock } from "../../content/blocks";
import type { MarkdownReadOptions } from "../../markdown";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import { readPlainRuns } from "../plain-runs";
import type { Reader, ReaderContext } from "../types";

/** Each line becomes a paragraph. Nothing is read as markup. */
function* parseLines(text: string, options: MarkdownReadOptions): BlockBatches {
  for (const [line] of text.matchAll(/[^\n]+/g)) {
    if (line.trim()) yield [createBlock("paragraph", {}, readPlainRuns(line.trimEnd(), options))];
  }
}

export function createTextReader({ checkpoint }: ReaderContext): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "text"),
    async readNotes(file) {
      // Throws if it can't be decoded.
      await readText(file, checkpoint);
      return [{ ...describeFile(file), source: "Text", parseBlocks: parseLines }];
    },
  };
}
