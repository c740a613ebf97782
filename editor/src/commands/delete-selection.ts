import { Selection, TextSelection, type Command, type Transaction } from "prosemirror-state";
import { BLOCK_DEPTH } from "../document/block-queries";

/** Deletes the text in [from, to), and keeps the blocks and table cells that held it. */
function clearText(tr: Transaction, from: number, to: number): void {
  const ranges: [from: number, to: number][] = [];
  tr.doc.nodesBetween(from, to, (node, pos) => {
    if (node.isTextblock)
      ranges.push([Math.max(from, pos + 1), Math.min(to, pos + node.nodeSize - 1)]);
  });
  for (const range of ranges.reverse()) tr.delete(...range);
}

/** Use this instead of `tr.deleteSelection`, whose result depends on where chunks end. */
export function deleteSelectedContent(tr: Transaction): Transaction {
  const { selection } = tr;
  if (selection.empty) return tr;
  if (!(selection instanceof TextSelection)) return tr.deleteSelection();
  const { $from, $to, from, to } = selection;
  if ($from.depth > BLOCK_DEPTH || $to.depth > BLOCK_DEPTH) {
    const firstBlockEnd = $from.after(BLOCK_DEPTH);
    if (firstBlockEnd < to) {
      clearText(tr, $to.before(BLOCK_DEPTH), to);
      tr.delete(firstBlockEnd, $to.before(BLOCK_DEPTH));
    }
    clearText(tr, from, Math.min(to, firstBlockEnd));
  } else if ($from.parentOffset === 0 && $to.parentOffset === 0) {
    tr.delete($from.before(), $to.before()); // The last block is unselected, so it keeps its type.
  } else {
    tr.delete(from, to);
  }
  return tr.setSelection(Selection.near(tr.doc.resolve(from)));
}

export const deleteSelection: Command = (state, dispatch) => {
  if (state.selection.empty) return false;
  dispatch?.(deleteSelectedContent(state.tr).scrollIntoView());
  return true;
};
