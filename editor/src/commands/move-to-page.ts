import { findRanges } from "@sheaf/core/sequences";
import { readSelectedBlocks } from "../clipboard/copy";
import type { EditorContext } from "../context";
import { getBlockEnd, getBlockId, listBlocks, listSelectedBlocks } from "../document/block-queries";
import { resolveSelection, saveSelection } from "../binding/positions";
import { BlockSelection } from "../selection/block-selection";

/**
 * Appends the selected blocks to a page that the user picks. They are deleted here only after the
 * host has stored them there, and a block that was edited meanwhile stays.
 */
export async function moveBlocksToPage(context: EditorContext): Promise<void> {
  const { binding, host } = context;
  const initialRange = BlockSelection.cover(binding.state.selection);
  const savedRange = initialRange && saveSelection(binding.model, initialRange);
  const documentId = savedRange && (await host.sendRequest("pickMoveTarget", null));
  const range = documentId && resolveSelection(binding.model, binding.state.doc, savedRange);
  if (!range) return;

  await host.sendRequest("appendBlocks", { documentId, blocks: readSelectedBlocks(range) });

  const sentNodes = new Map(listSelectedBlocks(range).map(({ node }) => [getBlockId(node), node]));
  const { doc, tr } = binding.state;
  const blocks = listBlocks(doc);
  const isUnchanged = blocks.map(({ node }) => sentNodes.get(getBlockId(node))?.eq(node));
  for (const [from, to] of findRanges(blocks.length, (index) => !!isUnchanged[index]).reverse()) {
    tr.delete(blocks[from]!.pos, getBlockEnd(blocks[to - 1]!));
  }
  binding.dispatch(tr);
  if (isUnchanged.includes(false)) {
    context.send({
      type: "notice",
      message: "Blocks that were edited during the move stay here too.",
    });
  }
}
