import { isTextBlockType, readProps, type BlockType, type JsonObject } from "@sheaf/core/blocks";
import type { NodeType } from "prosemirror-model";
import type { Command } from "prosemirror-state";
import type { Transform } from "prosemirror-transform";
import { getBlockId, getIndent, isPlainTextblock } from "../document/block-queries";
import { replaceBlocks } from "../document/patch";
import { listChosenBlocks } from "../selection/block-selection";

/**
 * Prepares the inline content in [from, to) for a block of `type`: code has no marks, and "\n" for
 * its line breaks. No position changes, and the other characters keep their identity.
 */
export function convertInlineContent(
  tr: Transform,
  from: number,
  to: number,
  type: NodeType,
): void {
  const { schema, spec } = type;
  if (spec.code) tr.removeMark(from, to);
  tr.doc.slice(from, to).content.forEach((child, offset) => {
    const pos = from + offset;
    if (spec.code) {
      if (child.type.name === "hard_break") tr.replaceWith(pos, pos + 1, schema.text("\n"));
      return;
    }
    for (const { index } of child.text?.matchAll(/\n/g) ?? []) {
      tr.replaceWith(pos + index, pos + index + 1, schema.node("hard_break"));
    }
  });
}

/** Turns the selected text blocks into the text block type `typeName`. */
export function setBlockType(typeName: BlockType, props: JsonObject = {}): Command {
  return (state, dispatch) => {
    const type = state.schema.nodes[typeName]!;
    const blocks = listChosenBlocks(state.selection).filter(({ node }) => isPlainTextblock(node));
    if (!isTextBlockType(typeName) || !blocks.length) return false;
    const { tr } = state;
    const replacements = blocks.map(({ node, pos }) => {
      convertInlineContent(tr, pos + 1, pos + node.nodeSize - 1, type);
      const keptProps = node.type === type ? node.attrs : { indent: getIndent(node) };
      const attrs = { ...readProps(typeName, { ...keptProps, ...props }), id: getBlockId(node) };
      return { node: type.create(attrs, tr.doc.nodeAt(pos)!.content), pos };
    });

    replaceBlocks(tr, replacements);
    dispatch?.(tr.scrollIntoView());
    return true;
  };
}
