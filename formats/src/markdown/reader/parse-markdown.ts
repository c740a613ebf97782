import "./plugin-modules";
import type { Block } from "@sheaf/core/blocks";
import MarkdownIt from "markdown-it";
import markPlugin from "markdown-it-mark";
import type { ReadOptions } from "../../content/options";
import { normalizeSource } from "../../content/source";
import { parseHtml } from "../../html/reader/parse-html";
import { extractTaskFields } from "../task-fields";
import { dialectPlugin, type MarkdownDialect } from "./dialect-plugin";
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
  const html = PARSER.render(normalizeSource(text), { dialect: options });
  return parseHtml(html, options).map(extractTaskFields);
}
