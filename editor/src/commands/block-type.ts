import { isTextBlockType, readProps, type BlockType, type JsonObject } from "@sheaf/core/blocks";
import type { Node, NodeType } from "prosemirror-model";
import type { Command } from "prosemirror-state";
import { getBlockId, getIndent, listSelectedBlocks } from "../document/block-queries";
import { replaceBlocks } from "../document/patch";

/** The inline content of `node` as `type` holds it: code has no marks, and "\n" for line breaks. */
export function convertInlineContent(node: Node, type: NodeType): readonly Node[] {
  const { schema } = type;
  if (type.spec.code) {
    return node.children.map((child) =>
      child.type.name === "hard_break" ? schema.text("\n") : child.mark([]),
    );
  }
  return node.children.flatMap((child) => {
    if (!child.text?.includes("\n")) return child;
    const parts = child.text.split(/(\n)/).filter(Boolean);
    return parts.map((part) =>
      part === "\n" ? schema.node("hard_break") : schema.text(part, child.marks),
    );
  });
}

/** Turns the selected text blocks into the text block type `typeName`. */
export function setBlockType(typeName: BlockType, props: JsonObject = {}): Command {
  return (state, dispatch) => {
    const type = state.schema.nodes[typeName]!;
    const blocks = listSelectedBlocks(state.selection).filter(({ node }) => node.isTextblock);
    if (!isTextBlockType(typeName) || !blocks.length) return false;
    const replacements = blocks.map(({ node, pos }) => {
      const keptProps = node.type === type ? node.attrs : { indent: getIndent(node) };
      const attrs = { ...readProps(typeName, { ...keptProps, ...props }), id: getBlockId(node) };
      return { node: type.create(attrs, convertInlineContent(node, type)), pos };
    });
    const { tr } = state;
    replaceBlocks(tr, replacements);
    dispatch?.(tr.scrollIntoView());
    return true;
  };
}
