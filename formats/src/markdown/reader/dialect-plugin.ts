// Syntax that other notes apps add to Markdown. Each rule is off unless the options turn it on.
import type { MarkdownIt, StateBlock, StateInline } from "markdown-it";

export interface MarkdownDialect {
  /** Reads a newline inside a paragraph as a line break, as Obsidian and Bear do, not a space. */
  preserveLineBreaks?: boolean;
  /** Four spaces indent a block, as in Craft, and don't start code. */
  hasIndentedBlocks?: boolean;
  /** `~text~` is underlined, as in Bear. */
  hasTildeUnderline?: boolean;
  /** The URL that `[[name]]` stands for. Null leaves it as text. */
  resolveWikiLink?: (name: string) => string | null;
}

const INDENT_WIDTH = 4;
/** Bounds the search for a closing delimiter, which keeps parsing linear. */
const MAX_SPAN_LENGTH = 500;
const WIKI_LINK = /^(!?)\[\[([^[\]|\n]+)(?:\|([^[\]\n]*))?\]\](?!\()/;
const IMAGE_NAME = /\.(avif|gif|jpe?g|png|webp)$/i;
const UNDERLINE = /^~([^\s~](?:[^~\n]*[^\s~])?)~(?!~)/;

function getDialect(env: unknown): MarkdownDialect {
  return (env as { dialect: MarkdownDialect }).dialect;
}

function matchAtPosition({ src, pos, posMax }: StateInline, pattern: RegExp): string[] {
  return pattern.exec(src.slice(pos, Math.min(posMax, pos + MAX_SPAN_LENGTH))) ?? [];
}

/** The label of an embedded image is its width, "width x height" or its alt text. */
function pushEmbeddedImage(state: StateInline, src: string, label: string): void {
  const width = /^(\d+)(x\d+)?$/.exec(label)?.[1];
  const image = state.push("embedded_image", "img", 0);
  image.attrSet("src", src);
  image.attrSet(width ? "width" : "alt", width ?? label);
}

function readWikiLink(state: StateInline, isSilent: boolean): boolean {
  // A silent call scans the label of an ordinary link, which can't hold another link.
  const { resolveWikiLink } = getDialect(state.env);
  if (isSilent || !resolveWikiLink) return false;
  const [source, embedSign, target = "", label = ""] = matchAtPosition(state, WIKI_LINK);
  const name = target.trim();
  const href = source && resolveWikiLink(name);
  if (!href) return false;
  if (embedSign && IMAGE_NAME.test(name)) {
    pushEmbeddedImage(state, href, label);
  } else {
    state.push("link_open", "a", 1).attrSet("href", href);
    state.push("text", "", 0).content = label || name;
    state.push("link_close", "a", -1);
  }
  state.pos += source.length;
  return true;
}

function readUnderline(state: StateInline, isSilent: boolean): boolean {
  if (isSilent || !getDialect(state.env).hasTildeUnderline) return false;
  const [source] = matchAtPosition(state, UNDERLINE);
  if (!source) return false;
  const { pos, posMax } = state;
  state.push("underline_open", "u", 1);
  state.pos = pos + 1;
  state.posMax = pos + source.length - 1;
  state.md.inline.tokenize(state);
  state.push("underline_close", "u", -1);
  state.pos = pos + source.length;
  state.posMax = posMax;
  return true;
}

function readIndentedBlocks(state: StateBlock, line: number, endLine: number): boolean {
  const isIndented = (state.sCount[line] ?? 0) - state.blkIndent >= INDENT_WIDTH;
  if (!isIndented || !getDialect(state.env).hasIndentedBlocks) return false;
  const opening = state.push("indent_open", "div", 1);
  opening.attrSet("class", "indent");
  state.blkIndent += INDENT_WIDTH;
  state.md.block.tokenize(state, line, endLine);
  state.blkIndent -= INDENT_WIDTH;
  opening.map = [line, state.line];
  state.push("indent_close", "div", -1);
  return true;
}

export function dialectPlugin(parser: MarkdownIt): void {
  parser.block.ruler.before("code", "indented_blocks", readIndentedBlocks);
  parser.inline.ruler.before("link", "wiki_link", readWikiLink);
  parser.inline.ruler.after("strikethrough", "underline", readUnderline);
  parser.renderer.rules.softbreak = (_tokens, _index, _options, env) =>
    getDialect(env).preserveLineBreaks ? "<br>" : " ";
}
