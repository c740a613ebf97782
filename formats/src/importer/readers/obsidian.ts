import { getBaseName } from "../../content/paths";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import type { Reader, ReaderContext } from "../types";
import { type NoteDialect, readMarkdownNote } from "./markdown";

const SETTINGS_DIRECTORY = ".obsidian";
const DIALECT: NoteDialect = { source: "Obsidian", preserveLineBreaks: true, isTitledByName: true };

export function createObsidianReader({ hiddenDirectories, checkpoint }: ReaderContext): Reader {
  const vaultPrefixes = hiddenDirectories
    .filter((directory) => getBaseName(directory) === SETTINGS_DIRECTORY)
    .map((directory) => directory.slice(0, -SETTINGS_DIRECTORY.length));
  return {
    acceptsFile: ({ path }) =>
      hasFormat(path, "markdown") && vaultPrefixes.some((prefix) => path.startsWith(prefix)),
    readNotes: async (file) => [readMarkdownNote(file, await readText(file, checkpoint), DIALECT)],
  };
}
