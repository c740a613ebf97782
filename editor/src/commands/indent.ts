import { LIMITS } from "@sheaf/core/limits";
import type { Command, EditorState, Transaction } from "prosemirror-state";
import {
  findBlockBefore,
  getIndent,
  listDescendants,
  listSelectedBlocks,
  type BlockEntry,
} from "../document/block-queries";
import { changeAttrs, replaceBlocks } from "../document/patch";

type Subtree = [root: BlockEntry, ...descendants: BlockEntry[]];

/** The outermost selected blocks, each with its descendants, selected or not. */
function listSelectedSubtrees({ doc, selection }: EditorState): Subtree[] {
  const subtrees: Subtree[] = [];
  for (const block of listSelectedBlocks(selection)) {
    const lastPos = subtrees.at(-1)?.at(-1)?.pos ?? -1;
    if (block.pos > lastPos) subtrees.push([block, ...listDescendants(doc, block)]);
  }
  return subtrees;
}

function shiftIndents(tr: Transaction, blocks: BlockEntry[], delta: number): Transaction {
  replaceBlocks(
    tr,
    blocks.map((block) => changeAttrs(block, { indent: getIndent(block.node) + delta })),
  );
  return tr.scrollIntoView();
}

/** Applies only if the previous block can become the parent. */
export const indentBlocks: Command = (state, dispatch) => {
  const blocks = listSelectedSubtrees(state).flat();
  const [first] = blocks;
  const previous = first && findBlockBefore(state.doc, first.pos);
  if (!previous || getIndent(first.node) > getIndent(previous.node)) return false;
  if (blocks.some(({ node }) => getIndent(node) >= LIMITS.indentDepth)) return false;
  dispatch?.(shiftIndents(state.tr, blocks, 1));
  return true;
};

export const outdentBlocks: Command = (state, dispatch) => {
  const blocks = listSelectedSubtrees(state)
    .filter(([root]) => getIndent(root.node) > 0)
    .flat();
  if (!blocks.length) return false;
  dispatch?.(shiftIndents(state.tr, blocks, -1));
  return true;
};
