import "./plugin-modules";
import type { Block } from "@sheaf/core/blocks";
import MarkdownIt from "markdown-it";
import markPlugin from "markdown-it-mark";
import type { BlockBatches } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { normalizeSource } from "../../content/source";
import { parseHtmlChunks } from "../../html/reader/parse-html";
import { extractTaskFields } from "../task-fields";
import { dialectPlugin, type MarkdownDialect } from "./dialect-plugin";
import { renderInChunks } from "./render-in-chunks";
import { renderPlugin } from "./render-plugin";
import { syntaxPlugin } from "./syntax-plugin";

export type MarkdownReadOptions = ReadOptions & MarkdownDialect;

// Building a parser takes longer than reading a typical note.
const PARSER = new MarkdownIt({ html: true, linkify: true })
  .use(markPlugin)
  .use(syntaxPlugin)
  .use(dialectPlugin)
  .use(renderPlugin);

/** Reads GFM by way of HTML, so that Markdown and the HTML inside it follow one set of rules. */
export function parseMarkdown(text: string, options: MarkdownReadOptions = {}): Block[] {
  return [...parseMarkdownInBatches(normalizeSource(text), options)].flat();
}

/** Like `parseMarkdown`, for a normalized `text`. */
export function* parseMarkdownInBatches(text: string, options: MarkdownReadOptions): BlockBatches {
  const chunks = renderInChunks(PARSER, text, { dialect: options });
  for (const blocks of parseHtmlChunks(chunks, options)) yield blocks.map(extractTaskFields);
}
