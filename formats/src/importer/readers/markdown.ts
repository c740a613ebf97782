import { getBlockText } from "@sheaf/core/blocks";
import type { BlockBatches } from "../../content/blocks";
import { foldName } from "../../content/paths";
import { type MarkdownDialect, type MarkdownReadOptions, parseMarkdown } from "../../markdown";
import { parseMarkdownInBatches } from "../../markdown/reader/parse-markdown";
import { hasFormat } from "../file-kinds";
import { splitFrontMatter } from "../front-matter";
import { readText } from "../input-files";
import { describeFile } from "../names";
import type { InputFile, Note, Reader, ReaderContext, SourceName } from "../types";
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

/** `titleLength` is that of the heading which became the title, or 0. */
function* parseNote(text: string, titleLength: number, options: MarkdownReadOptions): BlockBatches {
  const frontMatter = splitFrontMatter(text);
  yield frontMatter.readBlocks(options);
  yield* parseMarkdownInBatches(frontMatter.body.slice(titleLength), options);
}

export function readMarkdownNote(file: InputFile, text: string, dialect: NoteDialect): Note {
  const { source, isTitledByName, ...syntax } = dialect;
  const description = describeFile(file);
  const { fields, body } = splitFrontMatter(text);
  const heading = findLeadingHeading(body);
  const title = fields.title ?? (heading && !isTitledByName ? heading.text : description.title);
  const repeatsTitle = heading && foldName(heading.text) === foldName(title);
  const titleLength = repeatsTitle ? heading.length : 0;
  return {
    ...description,
    ...fields,
    source,
    title,
    parseBlocks: (noteText, options) => parseNote(noteText, titleLength, { ...options, ...syntax }),
  };
}

export function createMarkdownReader({ checkpoint }: ReaderContext): Reader {
  // Only some notes of a Craft export give it away. Blocks are read after all notes have been seen.
  let isCraftExport = false;
  return {
    acceptsFile: ({ path }) => hasFormat(path, "markdown"),
    async readNotes(file) {
      const text = await readText(file, checkpoint);
      if (hasCraftLinks(text)) {
        isCraftExport = true;
        return [readMarkdownNote(file, text, CRAFT_DIALECT)];
      }
      const { parseBlocks: parseNoteText, ...note } = readMarkdownNote(file, text, {
        source: "Markdown",
      });
      const parseBlocks: Note["parseBlocks"] = (noteText, options) =>
        parseNoteText(noteText, { ...options, hasIndentedBlocks: isCraftExport });
      return [{ ...note, parseBlocks }];
    },
  };
}
