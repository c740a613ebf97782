import type { MarkdownIt, RendererRule, StateCore } from "markdown-it";
import { BLOCK_TAGS, INLINE_TAGS } from "../../html/reader/tags";

/** A whole comment, a whole tag, or any other "<". */
const MARKUP_PATTERN =
  /<!--(?:(?!<!--)[^])*?-->|<\/?([a-z][a-z\d]*)(?:\s(?:[^<>"']|"[^"]*"|'[^']*')*)?\/?>|</gi;

/** What only looks like HTML, such as `List<String>` or an unclosed <script>, stays text. */
function escapeUnknownTags(html: string): string {
  return html.replace(MARKUP_PATTERN, (markup, tagName: string = "") => {
    const name = tagName.toLowerCase();
    const isKnown = markup.startsWith("<!--") || BLOCK_TAGS.has(name) || INLINE_TAGS.has(name);
    return isKnown ? markup : markup.replaceAll("<", "&lt;");
  });
}

/** Markdown has already decided which spaces count, so the HTML reader must not collapse them. */
function preserveWhitespace({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    // A tight list hides the tags of its paragraphs.
    if (token.tag === "p") token.hidden = false;
    if (tokens[index + 1]?.type === "inline") token.attrJoin("style", ";white-space:pre-wrap");
  });
}

const renderHtmlBlock: RendererRule = (tokens, index) =>
  escapeUnknownTags(tokens[index]?.content ?? "");

const renderInlineHtml: RendererRule = (tokens, index) => {
  const html = tokens[index]?.content ?? "";
  // In GFM, unlike CommonMark, an inline comment that contains "--" is text.
  const isText = html.startsWith("<!--") && html.slice(4, -2).includes("--");
  return isText ? html.replaceAll("<", "&lt;") : escapeUnknownTags(html);
};

/** Makes the rendered HTML read back exactly through `parseHtml`. */
export function renderPlugin(parser: MarkdownIt): void {
  parser.core.ruler.push("preserve_whitespace", preserveWhitespace);
  const { rules } = parser.renderer;
  rules.html_block = renderHtmlBlock;
  rules.html_inline = renderInlineHtml;
  rules.hardbreak = () => "<br>";
  // The HTML reader checks each target, and keeps the text of an unsafe link.
  parser.validateLink = () => true;
  parser.normalizeLink = (href) => href;
  parser.normalizeLinkText = (text) => text;
}
