// The editor's document is doc > chunk+ > block*. Chunks let windowing and the binding skip most
// blocks. They are local: two devices usually divide the same document differently.
import type { Node, Schema } from "prosemirror-model";
import type { Transform } from "prosemirror-transform";

export const MIN_CHUNK_SIZE = 16;
const MAX_CHUNK_SIZE = 64;

/** A key costs time for each chunk and for each rendered block. A square root balances the two. */
export function chooseChunkSize(blockCount: number): number {
  const size = MIN_CHUNK_SIZE * Math.round(Math.sqrt(blockCount) / 48);
  return Math.min(Math.max(size, MIN_CHUNK_SIZE), MAX_CHUNK_SIZE);
}

export function groupIntoChunks(
  schema: Schema,
  blocks: readonly Node[],
  size = chooseChunkSize(blocks.length),
): Node[] {
  // Equal sizes, because the first edit would merge a small remainder and render it again.
  const chunkCount = Math.ceil(blocks.length / size);
  const getStart = (index: number) => Math.round((index * blocks.length) / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) =>
    schema.nodes.chunk!.create(null, blocks.slice(getStart(index), getStart(index + 1))),
  );
}

/** The chunks at both ends of a document are always rendered, so they start small. */
export function groupDocument(schema: Schema, blocks: readonly Node[], size: number): Node[] {
  if (blocks.length < 2 * size) return groupIntoChunks(schema, blocks, blocks.length);
  const endSize = Math.ceil(size / 3);
  return [
    ...groupIntoChunks(schema, blocks.slice(0, size), endSize),
    ...groupIntoChunks(schema, blocks.slice(size, -endSize), size),
    ...groupIntoChunks(schema, blocks.slice(-endSize), size),
  ];
}

/** Merges chunks below a quarter of `size` and splits those above twice `size`. */
export function rebalanceChunks(tr: Transform, size: number): void {
  const getChunkPos = (index: number) => tr.doc.resolve(0).posAtIndex(index);
  const isSmall = (index: number) => tr.doc.child(index).childCount < size / 4;
  for (let index = tr.doc.childCount - 1; index > 0; index--) {
    if (isSmall(index) || isSmall(index - 1)) tr.join(getChunkPos(index));
  }
  for (let index = tr.doc.childCount - 1; index >= 0; index--) {
    const { childCount } = tr.doc.child(index);
    if (childCount <= 2 * size) continue;
    const $start = tr.doc.resolve(getChunkPos(index) + 1);
    for (let cut = childCount - size; cut >= size / 2; cut -= size)
      tr.split($start.posAtIndex(cut));
  }
}

/** Caches a pure function by its first argument, an immutable object. The others must not vary. */
export function memoizeByIdentity<Key extends object, Rest extends unknown[], Value>(
  compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key, ...rest) => {
    let value = cache.get(key);
    if (value === undefined) cache.set(key, (value = compute(key, ...rest)));
    return value;
  };
}

/** Nodes are immutable, and edits reuse unchanged ones. */
export function memoizeByNode<Value>(compute: (node: Node) => Value): (node: Node) => Value {
  return memoizeByIdentity(compute);
}
