import { type Block, getBlockText } from "@sheaf/core/blocks";
import { decodeHTML } from "entities/decode";
import type { BlockBatches } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { foldName } from "../../content/paths";
import { splitText } from "../../content/slices";
import { parseHtmlChunks } from "../../html/reader/parse-html";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import type { InputFile, Note, Reader, ReaderContext } from "../types";

function readTitle(html: string): string {
  const titleHtml = /<title>([^<]*)<\/title>/i.exec(html.split(/<body/i, 1)[0] ?? "")?.[1] ?? "";
  return decodeHTML(titleHtml).replace(/\s+/g, " ").trim();
}

/** Leaves out the first heading if that repeats the title. */
export function* parseHtmlNote(file: InputFile, html: string, options: ReadOptions): BlockBatches {
  const title = foldName(readTitle(html) || describeFile(file).title);
  let heading: Block | undefined;
  for (const blocks of parseHtmlChunks(splitText(html), options)) {
    heading ??= blocks.find(({ type }) => type === "heading");
    yield blocks.filter((block) => block !== heading || foldName(getBlockText(block)) !== title);
  }
}

export function readHtmlNote(file: InputFile, html: string): Note {
  const description = describeFile(file);
  return {
    ...description,
    source: "HTML",
    title: readTitle(html) || description.title,
    parseBlocks: (text, options) => parseHtmlNote(file, text, options),
  };
}

export function createHtmlReader({ checkpoint }: ReaderContext): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "html"),
    readNotes: async (file) => [readHtmlNote(file, await readText(file, checkpoint))],
  };
}
