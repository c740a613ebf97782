// The editor's document is doc > chunk+ > block*. Chunks let windowing and the binding skip most
// blocks. They are local: two devices usually divide the same document differently.
import type { Node, Schema } from "prosemirror-model";
import type { Transform } from "prosemirror-transform";

export const CHUNK_SIZE = 32;

export function groupIntoChunks(
  schema: Schema,
  blocks: readonly Node[],
  size = CHUNK_SIZE,
): Node[] {
  const chunks: Node[] = [];
  for (let index = 0; index < blocks.length; index += size) {
    chunks.push(schema.nodes.chunk!.create(null, blocks.slice(index, index + size)));
  }
  return chunks;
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
