import { findPartitionIndex } from "@sheaf/core/sequences";
import type { EditorView } from "prosemirror-view";
import type { MoveTarget } from "../commands/arrange-blocks";
import { getBlockId, getIndent } from "../document/block-queries";
import { isToggleFolded } from "../folding/fold-state";
import { isBlockSelected } from "../selection/commands";
import { getBlockRect, listVisibleBlocks } from "./block-geometry";

export interface DropTarget extends MoveTarget {
  /** The drop line's viewport coordinate. */
  y: number;
  /** The blocks would stay between the same neighbours. */
  isSameGap: boolean;
}

/**
 * The gap nearest to `y` for the selected blocks. They can become children of the block above,
 * but never take over the blocks below as their own.
 */
export function findDropTarget(view: EditorView, y: number, preferredIndent: number): DropTarget {
  const { state } = view;
  const blocks = listVisibleBlocks(view);
  const index = findPartitionIndex(blocks, (block) => {
    const { top, height } = getBlockRect(view, block);
    return top + height / 2 > y;
  });
  const previous = blocks
    .slice(0, index)
    .findLast((each) => !isBlockSelected(state.selection, each));
  const next = blocks.slice(index).find((each) => !isBlockSelected(state.selection, each));

  const acceptsChildren = previous && !isToggleFolded(state, getBlockId(previous.node));
  const maxIndent = previous ? getIndent(previous.node) + (acceptsChildren ? 1 : 0) : 0;
  const minIndent = next ? getIndent(next.node) : 0;
  const pos = next?.pos ?? state.doc.content.size - 1;
  const blockBelow = blocks[index];
  return {
    pos,
    indent: Math.max(Math.min(preferredIndent, maxIndent), minIndent),
    y: blockBelow ? getBlockRect(view, blockBelow).top : view.dom.getBoundingClientRect().bottom,
    isSameGap: (previous?.pos ?? 0) < state.selection.from && pos >= state.selection.to,
  };
}
