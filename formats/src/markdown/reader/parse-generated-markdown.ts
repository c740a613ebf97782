import type { Block } from "@sheaf/core/blocks";
import MarkdownIt from "markdown-it";
import { normalizeSource } from "../../content/source";
import { parseHtml } from "../../html/reader/parse-html";
import { renderPlugin } from "./render-plugin";
import { syntaxPlugin } from "./syntax-plugin";

const PARSER = new MarkdownIt({ html: false })
  .disable(["image", "link", "autolink", "reference"])
  .use(syntaxPlugin)
  .use(renderPlugin);

/** Reads a language model's answer. HTML, images and links stay text, so none can hide an address. */
export function parseGeneratedMarkdown(text: string): Block[] {
  return parseHtml(PARSER.render(normalizeSource(text)));
}
