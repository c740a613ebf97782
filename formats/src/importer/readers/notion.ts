// A page is "Title <id>.md" or ".html", beside a directory of its sub-pages and files. A database
// is a CSV beside a directory with a page for each row.
import type { Run } from "@sheaf/core/blocks";
import { foldName, getBaseName, getDirectory, getStem, removeExtension } from "../../content/paths";
import type { MarkdownReadOptions } from "../../markdown";
import { UnreadableFileError } from "../errors";
import { hasFormat, isNotePath } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile, NOTION_ID_SUFFIX } from "../names";
import { createMention, readPlainRuns } from "../plain-runs";
import type { InputFile, Note, Reader, ReaderContext } from "../types";
import { createHeadedTables, parseCsv } from "./csv";
import { readHtmlNote } from "./html";
import { readMarkdownNote } from "./markdown";

const CALLOUT_START = /^([ \t]*)<aside>\n[ \t]*(\p{Extended_Pictographic}[^\s\p{L}]*)?[ \t]*/gmu;
const PAGE_ICON = /<div class="page-header-icon[^"]*"><span class="icon">([^<]+)<\/span><\/div>/;

function findPageId({ path }: InputFile): string | undefined {
  return isNotePath(path) ? NOTION_ID_SUFFIX.exec(getStem(path))?.[1] : undefined;
}

function readPage(file: InputFile, text: string): Note {
  if (hasFormat(file.path, "html")) {
    const icon = PAGE_ICON.exec(text)?.[1] ?? null;
    return { ...readHtmlNote(file, text.replace(PAGE_ICON, "")), page: { icon } };
  }
  // The blank line makes the callout's first line Markdown rather than HTML.
  const markdown = text.replace(CALLOUT_START, '$1<aside class="callout" data-icon="$2">\n\n$1');
  return readMarkdownNote(file, markdown, { source: "Notion", preserveLineBreaks: true });
}

export function createNotionReader({ files, findFile }: ReaderContext): Reader {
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

  function convertRows(
    rows: string[][],
    treePath: string,
    options: MarkdownReadOptions,
  ): Run[][][] {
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
    return rows.map((row, rowIndex) =>
      row.map((cell, index) =>
        rowIndex > 0 && index === 0 ? readTitleCell(cell) : readPlainRuns(cell),
      ),
    );
  }

  function readDatabase(file: InputFile, text: string, treePath: string): Note {
    const rows = parseCsv(text, ",");
    return {
      ...describeFile(file),
      source: "Notion",
      readBlocks: (options) => createHeadedTables(convertRows(rows, treePath, options)),
    };
  }

  /** The index is the entry page of an HTML export. A Markdown export has no use for it. */
  async function readIndex(file: InputFile): Promise<Note> {
    if (!files.some((page) => hasFormat(page.path, "html") && findPageId(page))) {
      throw new UnreadableFileError("It is only Notion’s list of the exported pages");
    }
    return { ...readHtmlNote(file, await readText(file)), source: "Notion", title: "Notion index" };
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
      const text = await readText(file);
      const treePath = findTreePath(file.path, id);
      const note = isDatabase ? readDatabase(file, text, treePath) : readPage(file, text);
      const key = getRowKey(getDirectory(file.path), note.title);
      if (!rowPagePaths.has(key)) rowPagePaths.set(key, []);
      rowPagePaths.get(key)?.push(file.path);
      return [{ ...note, source: "Notion", treePath, aliases: [id] }];
    },
  };
}
