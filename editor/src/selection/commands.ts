import { Selection, type Command } from "prosemirror-state";
import {
  findBlockAfter,
  findBlockBefore,
  getBlockEnd,
  getBlockId,
  type BlockEntry,
} from "../document/block-queries";
import { isBlockHidden } from "../folding/fold-state";
import { BlockSelection } from "./block-selection";

export function isBlockSelected({ from, to }: Selection, block: BlockEntry): boolean {
  return from < getBlockEnd(block) && to > block.pos;
}

export function getFirstBlockId({ $from }: Selection): string | null {
  const block = findBlockAfter($from.doc, $from.pos);
  return block && getBlockId(block.node);
}

export const selectWholeBlocks: Command = (state, dispatch) => {
  const selection = BlockSelection.cover(state.selection);
  if (selection) dispatch?.(state.tr.setSelection(selection));
  return selection !== null;
};

/** Selects `block` or, if it is already one of them, all the selected blocks. */
export function selectBlock(block: BlockEntry): Command {
  return (state, dispatch) => {
    if (isBlockSelected(state.selection, block)) return selectWholeBlocks(state, dispatch);
    dispatch?.(state.tr.setSelection(new BlockSelection(state.doc, block)));
    return true;
  };
}

export function extendSelectionTo(block: BlockEntry): Command {
  return ({ doc, selection, tr }, dispatch) => {
    const anchorBlock = BlockSelection.cover(selection)?.anchorBlock ?? block;
    const extended = new BlockSelection(doc, anchorBlock, block);
    if (!extended.eq(selection)) dispatch?.(tr.setSelection(extended));
    return true;
  };
}

/** Replaces a block selection with a caret at the end of its head block. */
export const collapseBlockSelection: Command = ({ doc, selection, tr }, dispatch) => {
  if (!(selection instanceof BlockSelection)) return false;
  dispatch?.(tr.setSelection(Selection.near(doc.resolve(getBlockEnd(selection.headBlock)), -1)));
  return true;
};

/** Moves a block selection, or only its head, to the next visible block. */
export function stepBlockSelection(direction: "up" | "down", mode: "move" | "extend"): Command {
  return (state, dispatch, view) => {
    const { doc, selection, tr } = state;
    if (!(selection instanceof BlockSelection)) return false;
    const { anchorBlock, headBlock } = selection;
    const findNext = (block: BlockEntry) =>
      direction === "up"
        ? findBlockBefore(doc, block.pos)
        : findBlockAfter(doc, getBlockEnd(block));
    const growsDown = mode === "extend" && direction === "down" && headBlock.pos >= anchorBlock.pos;
    let block = growsDown ? findBlockAfter(doc, selection.to) : findNext(headBlock);
    while (block && isBlockHidden(state, block.pos)) block = findNext(block);
    if (!block) return true;
    dispatch?.(
      tr.setSelection(new BlockSelection(doc, mode === "move" ? block : anchorBlock, block)),
    );
    const dom = view?.nodeDOM(block.pos);
    if (dom && dom instanceof Element) dom.scrollIntoView({ block: "nearest" });
    return true;
  };
}
