import { Schema } from "prosemirror-model";
import { BLOCK_DEFINITIONS } from "../blocks";
import { TABLE_PART_SPECS } from "../blocks/table";
import { UNKNOWN_BLOCK_SPEC } from "../blocks/unknown";
import { INLINE_ATOM_SPECS, UNKNOWN_INLINE_SPEC } from "./inline-atoms";
import { MARK_DEFINITIONS } from "./marks";

function collectSpecs<Spec>(definitions: Record<string, { spec: Spec }>): Record<string, Spec> {
  return Object.fromEntries(Object.entries(definitions).map(([name, { spec }]) => [name, spec]));
}

export const schema: Schema = new Schema({
  nodes: {
    doc: { content: "chunk+" },
    // With "block+", ProseMirror would fill an emptied chunk with a paragraph that nobody typed.
    chunk: { content: "block*", selectable: false, toDOM: () => ["div", 0] },
    ...collectSpecs(BLOCK_DEFINITIONS),
    ...TABLE_PART_SPECS,
    unknown_block: UNKNOWN_BLOCK_SPEC,
    text: { group: "inline" },
    ...INLINE_ATOM_SPECS,
    unknown_inline: UNKNOWN_INLINE_SPEC,
  },
  marks: collectSpecs(MARK_DEFINITIONS),
});
