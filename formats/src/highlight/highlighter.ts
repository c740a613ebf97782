import type { RootContent } from "hast";
import { findLanguage } from "./languages";

/** The Prism token classes of each kind. The page stylesheet colours `.token-<kind>`. */
const CLASSES_BY_KIND = {
  comment: ["comment", "prolog", "doctype", "cdata", "coord"],
  keyword: ["keyword", "atrule", "tag", "selector", "important", "title"],
  call: ["function", "attr-name", "property", "key", "url"],
  string: ["string", "char", "attr-value", "regex", "inserted"],
  type: ["class-name", "builtin"],
  literal: ["number", "boolean", "constant", "symbol", "variable", "entity"],
  deleted: ["deleted"],
};

export type TokenKind = keyof typeof CLASSES_BY_KIND;

/** Offsets are UTF-16 code units, and `to` is exclusive. */
export interface CodeToken {
  from: number;
  to: number;
  kind: TokenKind;
}

/** Returns tokens in order, without overlaps. */
export type Highlighter = (code: string) => CodeToken[];

const KINDS_BY_CLASS = new Map(
  Object.entries(CLASSES_BY_KIND).flatMap(([kind, classNames]) =>
    classNames.map((className) => [className, kind as TokenKind] as const),
  ),
);

/** Some grammars backtrack, so code past this offset stays plain. */
const MAX_HIGHLIGHTED_LENGTH = 20_000;

function collectTokens(roots: RootContent[]): CodeToken[] {
  const tokens: CodeToken[] = [];
  let offset = 0;
  const visitNode = (node: RootContent, kind: TokenKind | undefined): void => {
    if (node.type === "text") {
      const from = offset;
      offset += node.value.length;
      const last = tokens.at(-1);
      if (last?.to === from && last.kind === kind) last.to = offset;
      else if (kind && offset > from) tokens.push({ from, to: offset, kind });
    } else if (node.type === "element") {
      const classNames = [node.properties.className].flat().map(String);
      const ownKind = classNames.map((name) => KINDS_BY_CLASS.get(name)).find(Boolean);
      const isEmbeddedCode = classNames.includes("interpolation") || classNames.includes("script");
      const childKind = isEmbeddedCode ? undefined : (ownKind ?? kind);
      for (const child of node.children) visitNode(child, childKind);
    }
  };
  for (const root of roots) visitNode(root, undefined);
  return tokens;
}

/** Loads the engine and the grammar on first use. An unknown language gives no tokens. */
export async function loadHighlighter(languageName: string): Promise<Highlighter> {
  const language = findLanguage(languageName);
  if (!language) return () => [];
  const [{ refractor }, { default: grammar }] = await Promise.all([
    import("refractor/core"),
    language.loadGrammar(),
  ]);
  refractor.register(grammar);
  return (code) => {
    const root = refractor.highlight(code.slice(0, MAX_HIGHLIGHTED_LENGTH), grammar.displayName);
    return collectTokens(root.children);
  };
}
