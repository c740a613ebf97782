// What Backspace and Delete do at the edge of a block.
import { NodeSelection, TextSelection } from "prosemirror-state";
import type { Command, EditorState, Transaction } from "prosemirror-state";
import {
  BLOCK_DEPTH,
  findBlockAfter,
  findBlockAt,
  findBlockBefore,
  getBlockEnd,
  type BlockEntry,
  isPlainTextblock,
} from "../document/block-queries";
import { convertInlineContent, setBlockType } from "./block-type";
import { outdentBlocks } from "./indent";

/** The text block that has the caret at its `edge`. */
export function findBlockWithCaretAt(
  { selection }: EditorState,
  edge: "start" | "end",
): BlockEntry | null {
  const { $from, empty } = selection;
  const offset = edge === "start" ? 0 : $from.parent.content.size;
  return empty && $from.depth === BLOCK_DEPTH && $from.parentOffset === offset
    ? findBlockAt($from)
    : null;
}

function isEmptyParagraph({ node }: BlockEntry): boolean {
  return node.type.name === "paragraph" && !node.content.size;
}

function joinTextblocks(tr: Transaction, first: BlockEntry, second: BlockEntry): void {
  if (isEmptyParagraph(first) && !isEmptyParagraph(second)) {
    tr.delete(first.pos, getBlockEnd(first));
    tr.setSelection(TextSelection.create(tr.doc, tr.mapping.map(second.pos + 1)));
    return;
  }
  convertInlineContent(tr, second.pos + 1, getBlockEnd(second) - 1, first.node.type);
  const joinPos = getBlockEnd(first) - 1;
  tr.delete(joinPos, second.pos + 1);
  tr.setSelection(TextSelection.create(tr.doc, joinPos));
}

/** Joins two text blocks. Any other block is selected, so that the next key deletes it. */
function joinNeighbour(tr: Transaction, block: BlockEntry, neighbour: BlockEntry): Transaction {
  if (!isPlainTextblock(block.node)) {
    tr.setSelection(NodeSelection.create(tr.doc, block.pos));
  } else if (!isPlainTextblock(neighbour.node)) {
    if (isEmptyParagraph(block)) tr.delete(block.pos, getBlockEnd(block));
    tr.setSelection(NodeSelection.create(tr.doc, tr.mapping.map(neighbour.pos)));
  } else if (neighbour.pos < block.pos) {
    joinTextblocks(tr, neighbour, block);
  } else {
    joinTextblocks(tr, block, neighbour);
  }
  return tr.scrollIntoView();
}

/** At the start of a block, turns it into a paragraph. A paragraph is outdented. */
export const clearBlockFormat: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "start");
  if (!block) return false;
  const command = block.node.type.name === "paragraph" ? outdentBlocks : setBlockType("paragraph");
  return command(state, dispatch);
};

export const joinBackward: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "start");
  const previous = block && findBlockBefore(state.doc, block.pos);
  if (!previous) return false;
  dispatch?.(joinNeighbour(state.tr, block, previous));
  return true;
};

export const joinForward: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  const next = block && findBlockAfter(state.doc, getBlockEnd(block));
  if (!next) return false;
  dispatch?.(joinNeighbour(state.tr, block, next));
  return true;
};
