import { TextSelection, type Command, type Transaction } from "prosemirror-state";
import { findBlockWithCaretAt } from "../commands/join";
import {
  findBlockAt,
  findBlockBefore,
  getBlockEnd,
  getBlockId,
  getIndent,
  listDescendants,
} from "../document/block-queries";
import { findHiddenRange, getFoldState, isToggleFolded, setFoldedIds } from "./fold-state";

function setCaret(tr: Transaction, pos: number): Transaction {
  return tr.setSelection(TextSelection.create(tr.doc, pos));
}

/** Folds or unfolds the toggle at `pos`, or without it, the one with the caret. */
export function toggleFold(pos?: number): Command {
  return (state, dispatch) => {
    const { doc, selection, tr } = state;
    const block = findBlockAt(doc.resolve(pos ?? selection.from));
    const id = block && getBlockId(block.node);
    if (!id) return false;
    const foldedIds = new Set(getFoldState(state).foldedIds);
    if (!foldedIds.delete(id)) {
      foldedIds.add(id);
      const end = getBlockEnd(block);
      const subtreeEnd = getBlockEnd(listDescendants(doc, block).at(-1) ?? block);
      if (selection.to >= end && selection.from < subtreeEnd) setCaret(tr, end - 1);
    }
    dispatch?.(setFoldedIds(tr, foldedIds));
    return true;
  };
}

/** Enter at a toggle's end starts its content or, if it is folded, the next toggle. */
export const continueToggle: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  if (!block?.node.content.size) return false;
  const indent = getIndent(block.node);
  const pos = findHiddenRange(state, getBlockEnd(block))?.to ?? getBlockEnd(block);
  const node = isToggleFolded(state, getBlockId(block.node))
    ? block.node.type.create({ indent })
    : state.schema.node("paragraph", { indent: indent + 1 });
  dispatch?.(setCaret(state.tr.insert(pos, node), pos + 1).scrollIntoView());
  return true;
};

/** Backspace in an empty paragraph below a folded toggle leaves the toggle folded. */
export const deleteEmptyParagraphAfterFold: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "start");
  if (block?.node.type.name !== "paragraph") return false;
  if (block.node.content.size || getIndent(block.node)) return false;
  const previous = findBlockBefore(state.doc, block.pos);
  const range = previous && findHiddenRange(state, previous.pos);
  if (!range) return false;
  const tr = state.tr.delete(block.pos, getBlockEnd(block));
  dispatch?.(setCaret(tr, range.from - 1).scrollIntoView());
  return true;
};

/** The browser cannot find the end of a document whose last chunk is hidden. */
export const selectEndBeforeFold: Command = (state, dispatch) => {
  const last = findBlockBefore(state.doc, state.doc.content.size);
  const range = last && findHiddenRange(state, last.pos);
  if (!range) return false;
  dispatch?.(setCaret(state.tr, range.from - 1).scrollIntoView());
  return true;
};
