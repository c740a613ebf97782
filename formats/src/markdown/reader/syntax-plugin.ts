import type { MarkdownIt, StateBlock, StateCore, Token } from "markdown-it";
import { findCalloutIcon } from "../callouts";

/** Below markdown-it's `maxNesting` of 100, past which it drops content. */
const MAX_CONTAINER_LEVEL = 90;

const FOOTNOTE_DEFINITION = /^\[\^[^\]]+\]:/;
const TASK_MARKER = /^\[([ xX])\](?:[ \t\n]+|$)/;
/** An emoji that is alone in the title's place is the callout's icon. */
const CALLOUT_MARKER =
  /^\[!([\w-]+)\][+-]?[ \t]*(?:((?:.\uFE0F|\p{So})[^\s\p{L}]*)(?=\n|$))?\n?[ \t]*/u;

/**
 * Reads as a paragraph a line that markdown-it would drop: one that is nested too deeply, or a
 * footnote, which it takes for a link definition.
 */
function readLiteralLine(state: StateBlock, line: number): boolean {
  const offset = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  const isFootnote = FOOTNOTE_DEFINITION.test(state.src.slice(offset, state.eMarks[line]));
  const isIndentedCode = (state.sCount[line] ?? 0) - state.blkIndent >= 4;
  if (state.level < MAX_CONTAINER_LEVEL && (!isFootnote || isIndentedCode)) return false;
  state.push("paragraph_open", "p", 1).map = [line, line + 1];
  const inline = state.push("inline", "", 0);
  inline.content = state.getLines(line, line + 1, state.blkIndent, false).trim();
  inline.children = [];
  state.push("paragraph_close", "p", -1);
  state.line = line + 1;
  return true;
}

function readTaskMarker(item: Token, inline: Token): void {
  const match = TASK_MARKER.exec(inline.content);
  if (!match) return;
  item.attrSet("aria-checked", String(match[1] !== " "));
  inline.content = inline.content.slice(match[0].length);
}

function readCalloutMarker(quote: Token, inline: Token): void {
  const [marker, name = "", emoji] = CALLOUT_MARKER.exec(inline.content) ?? [];
  if (!marker) return;
  quote.attrSet("class", "callout");
  quote.attrSet("data-icon", emoji ?? findCalloutIcon(name) ?? "");
  // A title ends its line, where another newline in a paragraph is a space.
  const text = inline.content.slice(marker.length);
  inline.content = marker.includes("\n") ? text : text.replace("\n", "  \n");
}

/** Moves a marker at the start of a container's text to its attributes, before inline parsing. */
function readMarkers({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    const inline = tokens[index + 2];
    if (tokens[index + 1]?.type !== "paragraph_open" || !inline) return;
    if (token.type === "list_item_open") readTaskMarker(token, inline);
    if (token.type === "blockquote_open") readCalloutMarker(token, inline);
  });
}

/** Adds task items, callouts and unbounded nesting. */
export function syntaxPlugin(parser: MarkdownIt): void {
  parser.block.ruler.before("table", "literal_line", readLiteralLine);
  parser.core.ruler.after("block", "markers", readMarkers);
}
