// Queries that treat the document as a flat list of blocks, wherever its chunks end.
import type { Node, ResolvedPos } from "prosemirror-model";
import type { Selection } from "prosemirror-state";
import { memoizeByNode } from "./chunks";

export const BLOCK_DEPTH = 2;

export interface BlockEntry {
  node: Node;
  /** The position before the block. */
  pos: number;
}

/** Null until the block is stored in the model. */
export function getBlockId(node: Node): string | null {
  return node.attrs.id;
}

export function getIndent(node: Node): number {
  return node.attrs.indent;
}

/** False for a caption, since joining it or changing its type would drop the image. */
export function isPlainTextblock(node: Node): boolean {
  return node.isTextblock && !node.type.spec.hasCaption;
}

export function getBlockEnd({ node, pos }: BlockEntry): number {
  return pos + node.nodeSize;
}

export function countBlocks(doc: Node): number {
  return doc.children.reduce((count, chunk) => count + chunk.childCount, 0);
}

/** The blocks of the chunks with indexes in [fromChunk, toChunk). */
export function listBlocks(doc: Node, fromChunk = 0, toChunk = doc.childCount): BlockEntry[] {
  const blocks: BlockEntry[] = [];
  doc.forEach((chunk, chunkPos, index) => {
    if (index < fromChunk || index >= toChunk) return;
    chunk.forEach((node, offset) => blocks.push({ node, pos: chunkPos + 1 + offset }));
  });
  return blocks;
}

const getOffsetsById = memoizeByNode((chunk) => {
  const offsets = new Map<string | null, number>();
  chunk.forEach((node, offset) => offsets.set(getBlockId(node), offset));
  return offsets;
});

export function findBlockById(doc: Node, id: string): BlockEntry | null {
  let chunkPos = 0;
  for (const chunk of doc.children) {
    const offset = getOffsetsById(chunk).get(id);
    if (offset !== undefined) return { node: chunk.nodeAt(offset)!, pos: chunkPos + 1 + offset };
    chunkPos += chunk.nodeSize;
  }
  return null;
}

/** Unlike `findBlockById`, it looks inside one chunk only. */
export function findBlockByIndex(doc: Node, index: number): BlockEntry | null {
  let chunkPos = 0;
  let indexInChunk = index;
  for (const chunk of doc.children) {
    const node = chunk.maybeChild(indexInChunk);
    if (node) return { node, pos: doc.resolve(chunkPos + 1).posAtIndex(indexInChunk) };
    indexInChunk -= chunk.childCount;
    chunkPos += chunk.nodeSize;
  }
  return null;
}

/** The block that contains `$pos`, or that directly follows it in the same chunk. */
export function findBlockAt($pos: ResolvedPos): BlockEntry | null {
  if ($pos.depth >= BLOCK_DEPTH)
    return { node: $pos.node(BLOCK_DEPTH), pos: $pos.before(BLOCK_DEPTH) };
  return $pos.depth && $pos.nodeAfter ? { node: $pos.nodeAfter, pos: $pos.pos } : null;
}

/** The nearest block that ends at or before `pos`, which must not be inside a block. */
export function findBlockBefore(doc: Node, pos: number): BlockEntry | null {
  for (let end = pos; end > 0; end--) {
    const { depth, nodeBefore } = doc.resolve(end);
    if (depth && nodeBefore) return { node: nodeBefore, pos: end - nodeBefore.nodeSize };
  }
  return null;
}

/** The nearest block that starts at or after `pos`, which must not be inside a block. */
export function findBlockAfter(doc: Node, pos: number): BlockEntry | null {
  for (let start = pos; start < doc.content.size; start++) {
    const block = findBlockAt(doc.resolve(start));
    if (block) return block;
  }
  return null;
}

/** The blocks that follow `parent` with a greater indent. */
export function listDescendants(doc: Node, parent: BlockEntry): BlockEntry[] {
  const descendants: BlockEntry[] = [];
  let block = findBlockAfter(doc, getBlockEnd(parent));
  while (block && getIndent(block.node) > getIndent(parent.node)) {
    descendants.push(block);
    block = findBlockAfter(doc, getBlockEnd(block));
  }
  return descendants;
}

export function listSelectedBlocks({ $from, from, to }: Selection): BlockEntry[] {
  const blocks: BlockEntry[] = [];
  $from.doc.nodesBetween(from, to, (node, pos, parent) => {
    if (parent !== $from.doc) blocks.push({ node, pos });
    return parent === $from.doc;
  });
  return blocks;
}
