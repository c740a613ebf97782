import { type Block, getBlockText } from "@sheaf/core/blocks";
import { decodeHTML } from "entities/decode";
import { foldName } from "../../content/paths";
import { parseHtml } from "../../html/reader/parse-html";
import { hasFormat } from "../file-kinds";
import { readText } from "../input-files";
import { describeFile } from "../names";
import type { InputFile, Note, Reader } from "../types";

function removeTitleHeading(blocks: Block[], title: string): Block[] {
  const heading = blocks.find(({ type }) => type === "heading");
  const repeatsTitle = heading && foldName(getBlockText(heading)) === foldName(title);
  return repeatsTitle ? blocks.filter((block) => block !== heading) : blocks;
}

export function readHtmlNote(file: InputFile, html: string): Note {
  const description = describeFile(file);
  const titleHtml = /<title>([^<]*)<\/title>/i.exec(html.split(/<body/i, 1)[0] ?? "")?.[1] ?? "";
  const title = decodeHTML(titleHtml).replace(/\s+/g, " ").trim() || description.title;
  return {
    ...description,
    source: "HTML",
    title,
    readBlocks: (options) => removeTitleHeading(parseHtml(html, options), title),
  };
}

export function createHtmlReader(): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "html"),
    readNotes: async (file) => [readHtmlNote(file, await readText(file))],
  };
}
