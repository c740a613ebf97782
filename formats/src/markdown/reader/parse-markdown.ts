import "./plugin-modules";
import type { Block } from "@sheaf/core/blocks";
import MarkdownIt from "markdown-it";
import markPlugin from "markdown-it-mark";
import type { ReadOptions } from "../../content/options";
import { normalizeSource } from "../../content/source";
import { parseHtml } from "../../html/reader/parse-html";
import { extractTaskFields } from "../task-fields";
import { renderPlugin } from "./render-plugin";
import { syntaxPlugin } from "./syntax-plugin";

export interface MarkdownReadOptions extends ReadOptions {
  /** Reads a newline inside a paragraph as a line break, as Obsidian and Bear do, not a space. */
  preserveLineBreaks?: boolean;
}

/** Reads GFM by way of HTML, so that Markdown and the HTML inside it follow one set of rules. */
export function parseMarkdown(text: string, options: MarkdownReadOptions = {}): Block[] {
  const breaks = options.preserveLineBreaks ?? false;
  const parser = new MarkdownIt({ html: true, linkify: true, breaks })
    .use(markPlugin)
    .use(syntaxPlugin)
    .use(renderPlugin);
  return parseHtml(parser.render(normalizeSource(text)), options).map(extractTaskFields);
}
