import { getBlockText } from "@sheaf/core/blocks";
import { foldName } from "../../content/paths";
import { type MarkdownDialect, parseMarkdown } from "../../markdown";
import { hasFormat } from "../file-kinds";
import { splitFrontMatter } from "../front-matter";
import { readText } from "../input-files";
import { describeFile } from "../names";
import type { InputFile, Note, Reader, SourceName } from "../types";
import { CRAFT_DIALECT, hasCraftLinks } from "./craft";

export interface NoteDialect extends MarkdownDialect {
  source: SourceName;
  /** The file's name is the title, even if the note starts with a heading. */
  isTitledByName?: boolean;
}

const LEADING_HEADING = /^\n*(# .*|[\p{L}\p{N}].*\n=+[ \t]*)(\n|$)/u;

/** A first-level heading at the start of `body`, unless a title would lose its links or images. */
function findLeadingHeading(body: string): { text: string; length: number } | null {
  const source = LEADING_HEADING.exec(body)?.[0];
  if (!source || /[^\\](\[|<a |<img )/.test(source)) return null;
  const [heading] = parseMarkdown(source);
  return heading?.type === "heading"
    ? { text: getBlockText(heading), length: source.length }
    : null;
}

export function readMarkdownNote(file: InputFile, text: string, dialect: NoteDialect): Note {
  const { source, isTitledByName, ...syntax } = dialect;
  const description = describeFile(file);
  const { fields, body, readBlocks: readProperties } = splitFrontMatter(text);
  const heading = findLeadingHeading(body);
  const title = fields.title ?? (heading && !isTitledByName ? heading.text : description.title);
  const repeatsTitle = heading && foldName(heading.text) === foldName(title);
  const content = repeatsTitle ? body.slice(heading.length) : body;
  return {
    ...description,
    ...fields,
    source,
    title,
    readBlocks: (options) => [
      ...readProperties(options),
      ...parseMarkdown(content, { ...options, ...syntax }),
    ],
  };
}

export function createMarkdownReader(): Reader {
  // Only some notes of a Craft export give it away. Blocks are read after all notes have been seen.
  let isCraftExport = false;
  return {
    acceptsFile: ({ path }) => hasFormat(path, "markdown"),
    async readNotes(file) {
      const text = await readText(file);
      if (hasCraftLinks(text)) {
        isCraftExport = true;
        return [readMarkdownNote(file, text, CRAFT_DIALECT)];
      }
      const note = readMarkdownNote(file, text, { source: "Markdown" });
      const readBlocks: Note["readBlocks"] = (options) =>
        note.readBlocks({ ...options, hasIndentedBlocks: isCraftExport });
      return [{ ...note, readBlocks }];
    },
  };
}
