import { readTitle, type DocumentModel } from "@sheaf/core/model";
import { getElementText } from "@sheaf/core/whiteboard";
import type { Node } from "prosemirror-model";
import { getBlockId } from "../document/block-queries";
import { memoizeByNode } from "../document/chunks";
import { getInlineText } from "../document/inline-text";

export interface TextRange {
  from: number;
  to: number;
}

/** In the body the range holds document positions, and elsewhere offsets in that text. */
export type Match = TextRange &
  (
    | { source: "body" }
    | { source: "title" }
    | { source: "whiteboard"; blockPos: number; boardId: string; elementId: string }
  );

export interface Matcher {
  pattern: RegExp;
  /** The ranges in a chunk's text, at positions within the chunk. They are cached per chunk. */
  listRanges(chunk: Node): TextRange[];
}

/** The ranges in `text`, whose first character is at position `start`. */
export function listTextRanges(text: string, pattern: RegExp, start = 0): TextRange[] {
  return Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
    from: start + index,
    to: start + index + match.length,
  }));
}

export function createMatcher(query: string, isCaseSensitive: boolean): Matcher {
  const source = query.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replaceAll(" ", "[ \\u00a0]");
  const pattern = new RegExp(source, isCaseSensitive ? "gu" : "giu");
  const listRanges = memoizeByNode((chunk) => {
    const ranges: TextRange[] = [];
    chunk.descendants((node, pos) => {
      if (!node.isTextblock) return true;
      for (const range of listTextRanges(getInlineText(node), pattern, pos + 1)) ranges.push(range);
      return false;
    });
    return ranges;
  });
  return { pattern, listRanges };
}

/** A whiteboard changes without its node, so its matches are not cached. */
function listWhiteboardMatches(
  model: DocumentModel,
  pattern: RegExp,
  node: Node,
  blockPos: number,
): Match[] {
  const boardId = getBlockId(node);
  if (!boardId) return [];
  return model
    .getWhiteboard(boardId)
    .listElements()
    .flatMap((element) =>
      listTextRanges(getElementText(element), pattern).map((range): Match => ({
        ...range,
        source: "whiteboard",
        blockPos,
        boardId,
        elementId: element.id,
      })),
    );
}

/** The document position that orders `match`. The title precedes every position. */
export function getMatchPosition(match: Match): number {
  if (match.source === "title") return -1;
  return match.source === "whiteboard" ? match.blockPos : match.from;
}

/** The matches in the chunk at `chunkPos`, in reading order. */
export function listChunkMatches(
  model: DocumentModel,
  matcher: Matcher,
  chunk: Node,
  chunkPos: number,
): Match[] {
  const start = chunkPos + 1;
  let matches = matcher
    .listRanges(chunk)
    .map(({ from, to }): Match => ({ source: "body", from: start + from, to: start + to }));
  chunk.forEach((node, offset) => {
    if (node.type.name !== "whiteboard") return;
    matches = matches
      .concat(listWhiteboardMatches(model, matcher.pattern, node, start + offset))
      .sort((first, second) => getMatchPosition(first) - getMatchPosition(second));
  });
  return matches;
}

/** Every match of the page, in reading order. */
export function listMatches(model: DocumentModel, matcher: Matcher, doc: Node): Match[] {
  const titleRanges = listTextRanges(readTitle(model), matcher.pattern);
  const groups = [titleRanges.map((range): Match => ({ ...range, source: "title" }))];
  doc.forEach((chunk, pos) => groups.push(listChunkMatches(model, matcher, chunk, pos)));
  return groups.flat();
}

export function isSameMatch(first: Match, second: Match): boolean {
  if (first.from !== second.from || first.to !== second.to) return false;
  return first.source === "whiteboard" && second.source === "whiteboard"
    ? first.boardId === second.boardId && first.elementId === second.elementId
    : first.source === second.source;
}
