// A page is "Title <id>.md" or ".html", beside a directory of its sub-pages and files. A database
// is a CSV beside a directory with a page for each row.
import type { Run } from "@sheaf/core/blocks";
import type { BlockBatches } from "../../content/blocks";
import { foldName, getBaseName, getDirectory, getStem, removeExtension } from "../../content/paths";
import { runWithCheckpoints } from "../../progress";
import type { MarkdownReadOptions } from "../../markdown";
import { UnreadableFileError } from "../errors";
import { hasFormat, isNotePath } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile, NOTION_ID_SUFFIX } from "../names";
import { createMention, readPlainRuns } from "../plain-runs";
import type { InputFile, Note, Reader, ReaderContext } from "../types";
import { createHeadedTables, parseCsv } from "./csv";
import { parseHtmlNote, readHtmlNote } from "./html";
import { type NoteDialect, readMarkdownNote } from "./markdown";

const DIALECT: NoteDialect = { source: "Notion", preserveLineBreaks: true };
const CALLOUT_START =
  /^([ \t]*)<aside>[ \t]*\n[ \t]*(\p{Extended_Pictographic}[^\s\p{L}]*)?[ \t]*/gmu;
/** The blank line makes the callout's first line Markdown rather than HTML. */
const CALLOUT_HTML = '$1<aside class="callout" data-icon="$2">\n\n$1';
const PAGE_ICON = /<div class="page-header-icon[^"]*"><span class="icon">([^<]+)<\/span><\/div>/;

function findPageId({ path }: InputFile): string | undefined {
  return isNotePath(path) ? NOTION_ID_SUFFIX.exec(getStem(path))?.[1] : undefined;
}

/** Notion writes commas, but a spreadsheet may have saved the file again. */
function parseDatabaseRows(text: string): Generator<string[]> {
  return parseCsv(text, /^[^,\n]*[;\t]/.test(text) ? undefined : ",");
}

function readHtmlPage(file: InputFile, html: string): Note {
  return {
    ...readHtmlNote(file, html),
    page: { icon: PAGE_ICON.exec(html)?.[1] ?? null },
    parseBlocks: (text, options) => parseHtmlNote(file, text.replace(PAGE_ICON, ""), options),
  };
}

function readMarkdownPage(file: InputFile, markdown: string): Note {
  const { parseBlocks, ...note } = readMarkdownNote(file, markdown, DIALECT);
  return {
    ...note,
    parseBlocks: (text, options) => parseBlocks(text.replace(CALLOUT_START, CALLOUT_HTML), options),
  };
}

export function createNotionReader({ files, findFile, checkpoint }: ReaderContext): Reader {
  const pageDirectories = new Set(files.filter(findPageId).map(({ path }) => getDirectory(path)));
  /** By directory and title. Complete by the time that blocks are read. */
  const rowPagePaths = new Map<string, string[]>();
  const getRowKey = (directory: string, title: string) =>
    `${directory}/${foldName(title || "Untitled")}`;

  /** Newer exports leave the id out of a directory's name, or shorten it to "1a2b-3c4d". */
  function findTreePath(path: string, id: string): string {
    const fullPath = removeExtension(path).replace(/_all$/, "");
    const titlePath = fullPath.replace(NOTION_ID_SUFFIX, "");
    const candidates = [fullPath, `${titlePath} ${id.slice(0, 4)}-${id.slice(-4)}`, titlePath];
    return candidates.find((candidate) => pageDirectories.has(candidate)) ?? fullPath;
  }

  function* parseDatabase(
    text: string,
    treePath: string,
    options: MarkdownReadOptions,
  ): BlockBatches {
    const useCounts = new Map<string, number>();
    function readTitleCell(title: string): Run[] {
      // Rows with equal titles take the pages with that title in turn.
      const key = getRowKey(treePath, title);
      const useCount = useCounts.get(key) ?? 0;
      useCounts.set(key, useCount + 1);
      const path = rowPagePaths.get(key)?.[useCount];
      const target = path && options.resolveLink?.(encodeURIComponent(path), title);
      return target ? [createMention(target)] : readPlainRuns(title);
    }
    const rows = parseDatabaseRows(text);
    const header = rows.next();
    if (header.done) return;
    yield* createHeadedTables(header.value, rows, (cell, columnIndex) =>
      columnIndex === 0 ? readTitleCell(cell) : readPlainRuns(cell),
    );
  }

  async function readNote(file: InputFile, treePath: string): Promise<Note> {
    const source = await readText(file, checkpoint);
    if (hasFormat(file.path, "html")) return readHtmlPage(file, source);
    if (!hasFormat(file.path, "csv")) return readMarkdownPage(file, source);
    // Throws if a row is malformed.
    await runWithCheckpoints(parseDatabaseRows(source), checkpoint);
    return {
      ...describeFile(file),
      source: "Notion",
      parseBlocks: (text, options) => parseDatabase(text, treePath, options),
    };
  }

  /** The index is the entry page of an HTML export. A Markdown export has no use for it. */
  async function readIndex(file: InputFile): Promise<Note> {
    if (!files.some((page) => hasFormat(page.path, "html") && findPageId(page))) {
      throw new UnreadableFileError("It is only Notion’s list of the exported pages");
    }
    return {
      ...readHtmlNote(file, await readText(file, checkpoint)),
      source: "Notion",
      title: "Notion index",
    };
  }

  return {
    acceptsFile: (file) =>
      findPageId(file) !== undefined ||
      (getBaseName(file.path) === "index.html" && pageDirectories.has(getDirectory(file.path))),
    async readNotes(file) {
      const id = findPageId(file);
      if (!id) return [await readIndex(file)];
      const isDatabase = hasFormat(file.path, "csv");
      // The other file has the same rows and more: this one is only the database's current view.
      if (isDatabase && findFile(`${removeExtension(file.path)}_all.csv`)) return [];
      const treePath = findTreePath(file.path, id);
      const note = await readNote(file, treePath);
      const key = getRowKey(getDirectory(file.path), note.title);
      if (!rowPagePaths.has(key)) rowPagePaths.set(key, []);
      rowPagePaths.get(key)?.push(file.path);
      return [{ ...note, source: "Notion", treePath, aliases: [id] }];
    },
  };
}
