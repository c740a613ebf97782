import type { EditorState } from "prosemirror-state";
import type { BlockEntry } from "../document/block-queries";
import { getRenderedChunks } from "./windowing";

/** The blocks that are in the DOM, in document order. */
export function listRenderedBlocks(state: EditorState): BlockEntry[] {
  const blocks: BlockEntry[] = [];
  for (const chunk of getRenderedChunks(state)) {
    chunk.node.forEach((node, offset) => blocks.push({ node, pos: chunk.pos + 1 + offset }));
  }
  return blocks;
}
