import { Plugin, type EditorState, type Transaction } from "prosemirror-state";
import { ReplaceStep } from "prosemirror-transform";
import { isFromModel } from "../binding/binding";
import { isTransfer } from "../binding/history";
import type { EditorContext } from "../context";
import { countBlocks } from "../document/block-queries";

/** The closing token of the first half, and the opening token of the second. */
const SPLIT_SIZE = 2;

/** True if `tr` splits a block that has text on both sides of the selection. */
function isSplit(tr: Transaction, { selection: { $from, $to } }: EditorState): boolean {
  const step = tr.steps.at(-1);
  if (!(step instanceof ReplaceStep) || step.slice.size !== SPLIT_SIZE) return false;
  const hasTextOnBothSides = $from.parentOffset > 0 && $to.parentOffset < $to.parent.content.size;
  return step.slice.openStart === 1 && hasTextOnBothSides;
}

/** Refuses an edit that adds blocks past `config.maxBlockCount`. Undo and remote edits pass. */
export function createPlanGuardPlugin(
  context: Pick<EditorContext, "binding" | "config" | "send">,
): Plugin {
  let peakBlockCount = 0;
  return new Plugin({
    filterTransaction(tr, state) {
      const { maxBlockCount } = context.config;
      if (maxBlockCount === undefined || !tr.docChanged || isFromModel(tr)) return true;
      // Unlike the editor, the model has no block for the blank line of an empty document.
      const blockCount = context.binding.model.getBlockCount();
      peakBlockCount = Math.max(peakBlockCount, blockCount);
      // What was cut can always be pasted back.
      const allowedCount = Math.max(maxBlockCount, isTransfer(tr) ? peakBlockCount : blockCount);
      if (countBlocks(tr.doc) <= allowedCount || isSplit(tr, state)) return true;
      context.send({ type: "blockLimitReached" });
      return false;
    },
  });
}
