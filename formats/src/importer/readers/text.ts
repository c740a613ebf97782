import { createBlock } from "../../content/blocks";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import { readPlainRuns } from "../plain-runs";
import type { Note, Reader } from "../types";

/** Each line becomes a paragraph. Nothing is read as markup. */
export function createTextReader(): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "text"),
    async readNotes(file) {
      const lines = (await readText(file)).split("\n").filter((line) => line.trim());
      const readBlocks: Note["readBlocks"] = (options) =>
        lines.map((line) => createBlock("paragraph", {}, readPlainRuns(line.trimEnd(), options)));
      return [{ ...describeFile(file), source: "Text", readBlocks }];
    },
  };
}
