import { foldText } from "./fold";

const MAX_QUERY_LENGTH = 500;
const MAX_TERMS = 12;

/** The characters of a token. It matches the `categories` of the FTS5 tables. */
export const TOKEN_CHARACTERS = "\\p{L}\\p{N}\\p{M}";
const TOKEN = new RegExp(`[${TOKEN_CHARACTERS}]+`, "gu");

/** Adjacent folded tokens. They hold no character that FTS5 or a RegExp treats as syntax. */
export interface SearchTerm {
  tokens: string[];
  /** The last token may be the start of a word. */
  isPrefix: boolean;
}

/** Each word is a prefix, and a quoted phrase is exact once its quote is closed. */
export function parseQuery(query: string): SearchTerm[] {
  const parts = query
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/[“”„«»]/g, '"')
    .match(/"[^"]*"?|[^\s"]+/g);
  return (parts ?? [])
    .map((part) => ({ tokens: foldText(part).match(TOKEN) ?? [], isPrefix: !part.endsWith('"') }))
    .filter(({ tokens }) => tokens.length > 0)
    .slice(0, MAX_TERMS);
}

/** An FTS5 expression that requires every term. */
export function formatMatchExpression(terms: SearchTerm[]): string {
  return terms
    .map(({ tokens, isPrefix }) => `"${tokens.join(" ")}"${isPrefix ? "*" : ""}`)
    .join(" ");
}
