// From a selection to a comment's anchor, and from an anchor to the text that it covers now.
import type { DocumentModel } from "@sheaf/core/model";
import { MAX_QUOTE_LENGTH, type CommentAnchor } from "@sheaf/core/records";
import type { Node } from "prosemirror-model";
import { TextSelection, type Selection } from "prosemirror-state";
import {
  findBlockAt,
  findBlockById,
  getBlockEnd,
  getBlockId,
  listSelectedBlocks,
  type BlockEntry,
} from "../document/block-queries";
import { memoizeByNode } from "../document/chunks";
import { ATOM_CHARACTER, getInlineText, isInsideCodePoint } from "../document/inline-text";
import { decodeRange, encodeRange, type Range } from "./ranges";

/** A shorter quote would match unrelated words in other blocks. */
const MIN_DISTINCTIVE_LENGTH = 12;

function getQuotableText(textblock: Node): string {
  return getInlineText(textblock).replaceAll(ATOM_CHARACTER, " ");
}

/** The parts of `range` that are text, one for each textblock. */
function listTextRanges(doc: Node, range: Range): Range[] {
  const ranges: Range[] = [];
  doc.nodesBetween(range.from, range.to, (node, pos) => {
    if (!node.isTextblock) return true;
    const from = Math.max(range.from, pos + 1);
    const to = Math.min(range.to, pos + node.nodeSize - 1);
    if (from < to) ranges.push({ from, to });
    return false;
  });
  return ranges;
}

/** For the selected text or, without any, the caret's block. */
export function createCommentAnchor(model: DocumentModel, selection: Selection): CommentAnchor {
  const { $from, empty, ranges } = selection;
  const { doc } = $from;
  const parts = listTextRanges(
    doc,
    empty && $from.parent.isTextblock
      ? { from: $from.start(), to: $from.end() }
      : {
          from: Math.min(...ranges.map((range) => range.$from.pos)),
          to: Math.max(...ranges.map((range) => range.$to.pos)),
        },
  );
  const [first, last] = [parts[0], parts.at(-1)];
  const block = findBlockAt(first ? doc.resolve(first.from) : $from);
  const blockId = block && getBlockId(block.node);
  if (!first || !last) return { blockId, range: null, quote: "" };

  const text = doc.textBetween(first.from, last.to, "\n", " ");
  const quoteLength = MAX_QUOTE_LENGTH - Number(isInsideCodePoint(text, MAX_QUOTE_LENGTH));
  return {
    blockId,
    range: encodeRange(model, doc, { from: first.from, to: last.to }),
    quote: text.slice(0, quoteLength),
  };
}

/** The block `blockId`, or the one that it was joined onto. */
export function findCurrentBlock(
  model: DocumentModel,
  doc: Node,
  blockId: string | null,
): BlockEntry | null {
  const currentId = blockId && model.store.layout.findBlock(blockId)?.id;
  return currentId ? findBlockById(doc, currentId) : null;
}

/** The text between a range's anchors. Empty once it has all been deleted. */
export function findAnchoredText(
  model: DocumentModel,
  doc: Node,
  range: string,
  quote: string,
): Range[] {
  const { from, to } = decodeRange(model, doc, range);
  const $from = from === null ? null : doc.resolve(from);
  const $to = to === null ? null : doc.resolve(to);
  if (
    $from &&
    $to &&
    ($from.sameParent($to) || isContiguous(model, new TextSelection($from, $to), quote))
  ) {
    return listTextRanges(doc, { from: $from.pos, to: $to.pos });
  }
  // The block of one end was deleted or moved away.
  return [
    $from && { from: $from.pos, to: $from.end() },
    $to && { from: $to.start(), to: $to.pos },
  ].flatMap((part) => (part ? listTextRanges(doc, part) : []));
}

/** Text that began in one block is contiguous only while nothing foreign lies between its splits. */
function isContiguous(model: DocumentModel, selection: Selection, quote: string): boolean {
  if (selection.head < selection.anchor) return false;
  if (quote.includes("\n") || quote.length >= MAX_QUOTE_LENGTH - 1) return true;
  const streamIds = listSelectedBlocks(selection).map(
    ({ node }) => model.store.getSegments(getBlockId(node) ?? "")[0]?.ownerId,
  );
  return streamIds.slice(1).every((id) => id === streamIds.at(-1));
}

/** The occurrences of `text` in the textblocks of `scope`. */
function listOccurrences(doc: Node, scope: Range, text: string): Range[] {
  return listTextRanges(doc, scope).flatMap(({ from: start }) => {
    const content = getQuotableText(doc.resolve(start).parent);
    const occurrences: Range[] = [];
    for (
      let index = content.indexOf(text);
      index >= 0;
      index = content.indexOf(text, index + text.length)
    ) {
      occurrences.push({ from: start + index, to: start + index + text.length });
    }
    return occurrences;
  });
}

function getFirstLine(quote: string): string | undefined {
  return quote.split("\n").find((line) => line.trim() !== "");
}

/** The occurrence of a quote in `block` that is nearest to `pos`. */
export function findQuoteInBlock(
  doc: Node,
  block: BlockEntry,
  quote: string,
  pos: number,
): Range | undefined {
  const line = getFirstLine(quote);
  const occurrences = line
    ? listOccurrences(doc, { from: block.pos, to: getBlockEnd(block) }, line)
    : [];
  return occurrences.sort(
    (left, right) => Math.abs(left.from - pos) - Math.abs(right.from - pos),
  )[0];
}

const getChunkText = memoizeByNode((chunk) => chunk.textBetween(0, chunk.content.size, "\n", " "));

/** A quote's only occurrence, if it is long enough to be the same text or fills its block. */
export function findQuoteInDocument(doc: Node, quote: string): Range | undefined {
  const line = getFirstLine(quote);
  if (!line) return undefined;
  const scopes: Range[] = [];
  doc.forEach((chunk, pos) => {
    if (getChunkText(chunk).includes(line)) scopes.push({ from: pos, to: pos + chunk.nodeSize });
  });
  const occurrences = scopes
    .flatMap((scope) => listOccurrences(doc, scope, line))
    .filter(
      ({ from }) =>
        line.length >= MIN_DISTINCTIVE_LENGTH ||
        doc.resolve(from).parent.content.size === line.length,
    );
  return occurrences.length === 1 ? occurrences[0] : undefined;
}
