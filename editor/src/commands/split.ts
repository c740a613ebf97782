// What Enter does.
import {
  NodeSelection,
  Selection,
  TextSelection,
  type Command,
  type Transaction,
} from "prosemirror-state";
import {
  BLOCK_DEPTH,
  findBlockAfter,
  findBlockAt,
  findBlockBefore,
  getBlockEnd,
  getIndent,
  isPlainTextblock,
} from "../document/block-queries";
import { isBlockHidden } from "../folding/fold-state";
import { setBlockType } from "./block-type";
import { deleteSelectedContent } from "./delete-selection";
import { outdentBlocks } from "./indent";

/** Inserts an empty paragraph at the block boundary `pos` and puts the caret in it. */
export function insertParagraph(tr: Transaction, pos: number, indent = 0): Transaction {
  tr.insert(pos, tr.doc.type.schema.node("paragraph", { indent }));
  return tr.setSelection(TextSelection.create(tr.doc, pos + 1)).scrollIntoView();
}

export const insertParagraphBelow: Command = (state, dispatch) => {
  const block = findBlockAt(state.selection.$from);
  if (!block) return false;
  dispatch?.(insertParagraph(state.tr, getBlockEnd(block), getIndent(block.node)));
  return true;
};

/** Puts the caret at the end, in a new paragraph if the last block is not visible prose. */
export const selectDocumentEnd: Command = (state, dispatch) => {
  const { doc, tr } = state;
  const last = findBlockBefore(doc, doc.content.size);
  if (
    last &&
    isPlainTextblock(last.node) &&
    !last.node.type.spec.code &&
    !isBlockHidden(state, last.pos)
  )
    dispatch?.(tr.setSelection(Selection.atEnd(doc)).scrollIntoView());
  else dispatch?.(insertParagraph(tr, doc.content.size - 1));
  return true;
};

/** In an empty block, outdents it or, at the margin, turns it into a paragraph. */
export const leaveEmptyBlock: Command = (state, dispatch) => {
  const { $from, empty } = state.selection;
  if (!empty || $from.depth !== BLOCK_DEPTH || $from.parent.content.size) return false;
  if (outdentBlocks(state, dispatch)) return true;
  return $from.parent.type.name !== "paragraph" && setBlockType("paragraph")(state, dispatch);
};

export const splitBlock: Command = (state, dispatch) => {
  const { selection, schema } = state;
  if (selection instanceof NodeSelection && selection.node.isBlock) {
    return insertParagraphBelow(state, dispatch);
  }
  const tr = deleteSelectedContent(state.tr);
  const { $from } = tr.selection;
  const block = $from.parent;
  if ($from.depth < BLOCK_DEPTH) {
    insertParagraph(tr, Math.max($from.pos, 1));
  } else if ($from.depth === BLOCK_DEPTH && block.isTextblock) {
    const type = block.type.spec.isListItem ? block.type : schema.nodes.paragraph!;
    const indent = getIndent(block);
    if ($from.parentOffset === 0 && block.content.size) {
      // The block keeps its type, props and children, and moves down.
      tr.insert($from.before(), type.create({ indent }));
    } else {
      // A sibling would take over the block's children, so the new block becomes the first child.
      const next = findBlockAfter(tr.doc, $from.after());
      const hasChildren = next !== null && getIndent(next.node) > indent;
      tr.split($from.pos, 1, [{ type, attrs: { indent: hasChildren ? indent + 1 : indent } }]);
    }
  }
  dispatch?.(tr.scrollIntoView());
  return true;
};

export const insertLineBreak: Command = (state, dispatch) => {
  if (!state.selection.$from.parent.isTextblock) return false;
  dispatch?.(state.tr.replaceSelectionWith(state.schema.node("hard_break")).scrollIntoView());
  return true;
};
