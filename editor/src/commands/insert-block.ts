import type { Block } from "@sheaf/core/blocks";
import { Selection, type Command } from "prosemirror-state";
import { findBlockAt, getBlockEnd, getIndent } from "../document/block-queries";
import { createBlockNode } from "../document/conversion";

/**
 * Inserts `block` below the caret's block, or above it if that is an empty paragraph. The caret
 * moves into the new block or, if it has no text, into an empty paragraph after it.
 */
export function insertBlock(block: Block): Command {
  return ({ selection, schema, tr }, dispatch) => {
    const current = findBlockAt(selection.$from);
    const indent = current ? getIndent(current.node) : 0;
    const node = createBlockNode(schema, { ...block, props: { ...block.props, indent } });
    const isEmptyParagraph = current?.node.type.name === "paragraph" && !current.node.content.size;
    const end = current ? getBlockEnd(current) : Math.min(selection.to, tr.doc.content.size - 1);
    const pos = isEmptyParagraph ? current.pos : end;
    const skipsCaret = node.isLeaf || node.type.spec.hasCaption;
    const needsParagraph = skipsCaret && !isEmptyParagraph;
    tr.insert(pos, needsParagraph ? [node, schema.node("paragraph", { indent })] : node);
    const caret = Selection.findFrom(
      tr.doc.resolve(skipsCaret ? pos + node.nodeSize : pos),
      1,
      true,
    );
    dispatch?.(tr.setSelection(caret ?? tr.selection).scrollIntoView());
    return true;
  };
}
