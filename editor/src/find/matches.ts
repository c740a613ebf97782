import type { Node } from "prosemirror-model";
import { Selection, type Transaction } from "prosemirror-state";
import { Transform } from "prosemirror-transform";
import { memoizeByNode } from "../document/chunks";
import { getInlineText } from "../document/inline-text";

export interface Match {
  from: number;
  to: number;
}

/** Lists the matches in a chunk, at positions within the chunk. Results are cached per chunk. */
export type Matcher = (chunk: Node) => Match[];

export function createPattern(query: string, isCaseSensitive: boolean): RegExp {
  const source = query.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replaceAll(" ", "[ \\u00a0]");
  return new RegExp(source, isCaseSensitive ? "gu" : "giu");
}

/** The matches in `text`, whose first character is at position `start`. */
export function listTextMatches(text: string, pattern: RegExp, start = 0): Match[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    from: start + index,
    to: start + index + match.length,
  }));
}

export function createMatcher(pattern: RegExp): Matcher {
  return memoizeByNode((chunk) => {
    const matches: Match[] = [];
    chunk.descendants((node, pos) => {
      if (!node.isTextblock) return true;
      for (const match of listTextMatches(getInlineText(node), pattern, pos + 1))
        matches.push(match);
      return false;
    });
    return matches;
  });
}

/** The matches in the chunk at `chunkPos`, at document positions. */
export function listChunkMatches(matcher: Matcher, chunk: Node, chunkPos: number): Match[] {
  const start = chunkPos + 1;
  return matcher(chunk).map(({ from, to }) => ({ from: start + from, to: start + to }));
}

export function listMatches(doc: Node, matcher: Matcher): Match[] {
  const matches: Match[][] = [];
  doc.forEach((chunk, pos) => matches.push(listChunkMatches(matcher, chunk, pos)));
  return matches.flat();
}

/** The new text takes the marks of the match's first character. */
export function replaceMatch(tr: Transform, { from, to }: Match, text: string): void {
  const { type, marks } = tr.doc.nodeAt(from)!;
  tr.replaceWith(from, to, text ? type.schema.text(text, marks) : []);
}

/** One step per chunk: a step per match would take quadratic time to map. */
export function replaceAllMatches(tr: Transaction, matcher: Matcher, text: string): Transaction {
  const { from: caretPos } = tr.selection;
  const newCaretPos = listMatches(tr.doc, matcher)
    .filter(({ to }) => to <= caretPos)
    .reduce((pos, { from, to }) => pos + text.length - (to - from), caretPos);
  let chunkEnd = tr.doc.content.size;
  for (const chunk of tr.doc.children.toReversed()) {
    const edit = new Transform(chunk);
    for (const match of matcher(chunk).toReversed()) replaceMatch(edit, match, text);
    const chunkPos = chunkEnd - chunk.nodeSize;
    if (edit.docChanged) tr.replaceWith(chunkPos + 1, chunkEnd - 1, edit.doc.content);
    chunkEnd = chunkPos;
  }
  const $caret = tr.doc.resolve(Math.min(newCaretPos, tr.doc.content.size));
  return tr.setSelection(Selection.near($caret));
}
