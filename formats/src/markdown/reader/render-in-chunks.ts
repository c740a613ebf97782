// markdown-it parses a source in one call. This gives it a long source one window at a time.
import type { MarkdownIt, StateCore, Token } from "markdown-it";
import { normalizeSource } from "../../content/source";

type Environment = StateCore["env"];

const WINDOW_LENGTH = 16 * 1024;
/** A longer paragraph, such as a log without blank lines, is read as several. */
const MAX_PARAGRAPH_LENGTH = 4 * WINDOW_LENGTH;
const TOKENS_PER_BATCH = 1000;

/** An item of a top-level list, or a body row of a top-level table. */
function isItemStart({ type, level }: Token, index: number, tokens: Token[]): boolean {
  if (type === "list_item_open") return level === 1;
  return type === "tr_open" && level === 2 && tokens[index - 1]?.type !== "thead_open";
}

/** The last token from whose line the source can be parsed again, or -1. */
function findRestartIndex(tokens: Token[]): number {
  return tokens
    .map((token, index) => (token.level === 0 && !!token.map) || isItemStart(token, index, tokens))
    .lastIndexOf(true);
}

function getLineOffset(source: string, line: number): number {
  let offset = 0;
  for (let count = 0; count < line; count++) offset = source.indexOf("\n", offset) + 1;
  return offset;
}

/** The header and delimiter lines of the last table, without which its rows are paragraphs. */
function readTableHeader(source: string, tokens: Token[]): string {
  const line = tokens.filter(({ type }) => type === "table_open").at(-1)?.map?.[0] ?? 0;
  return source.slice(getLineOffset(source, line), getLineOffset(source, line + 2));
}

/** Block tokens. A window's last block or item may be incomplete, so the next one starts with it. */
function* parseWindows(parser: MarkdownIt, text: string, env: Environment): Generator<Token[]> {
  let start = 0;
  let length = WINDOW_LENGTH;
  let tableHeader = "";
  let startsWithItem = false;
  for (;;) {
    const end = text.indexOf("\n", start + length) + 1 || text.length;
    const source = tableHeader + text.slice(start, end);
    const tokens: Token[] = [];
    parser.block.parse(source, parser, env, tokens);
    // An earlier window has opened the item's list or table.
    const firstIndex = startsWithItem ? Math.max(tokens.findIndex(isItemStart), 0) : 0;
    if (end === text.length) return yield tokens.slice(firstIndex);

    const restartIndex = findRestartIndex(tokens);
    const restartToken = tokens[restartIndex];
    if (restartToken?.map && restartIndex > firstIndex) {
      start += getLineOffset(source, restartToken.map[0]) - tableHeader.length;
      length = WINDOW_LENGTH;
      tableHeader = restartToken.type === "tr_open" ? readTableHeader(source, tokens) : "";
      startsWithItem = restartToken.level > 0;
      yield tokens.slice(firstIndex, restartIndex);
    } else if (restartToken?.type === "paragraph_open" && length >= MAX_PARAGRAPH_LENGTH) {
      start = end;
      yield tokens;
    } else {
      length *= 2;
      yield [];
    }
  }
}

/** Consecutive chunks of the HTML that `parser.render` gives for the normalized `text`. */
export function* renderInChunks(
  parser: MarkdownIt,
  text: string,
  env: Environment,
): Generator<string> {
  function renderTokens(tokens: Token[]): string {
    // With an empty source, the core rules only complete the block tokens that they are given.
    const state = new parser.core.State("", parser, env);
    state.tokens = tokens;
    parser.core.process(state);
    return normalizeSource(parser.renderer.render(state.tokens, parser.options, env));
  }

  // A link may be defined in a later window, so a first pass collects definitions in `env`.
  if (text.length > WINDOW_LENGTH && text.includes("]:")) {
    const windows = parseWindows(parser, text, env);
    while (!windows.next().done) yield "";
  }
  for (const tokens of parseWindows(parser, text, env)) {
    const batch: Token[] = [];
    for (const token of tokens) {
      batch.push(token);
      // Rules look at the tokens after an opening one.
      if (batch.length >= TOKENS_PER_BATCH && token.nesting < 0)
        yield renderTokens(batch.splice(0));
    }
    yield renderTokens(batch);
  }
}
