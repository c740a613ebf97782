// Yjs deletes and encodes recursively, so deep nesting overflows the stack and leaves a Y.Doc
// broken. No editor writes such content, but an update from another device can hold anything.
import * as Y from "yjs";
import { applyUpdateOrState } from "./compact-state";

const MAX_DEPTH = 64;

function exceedsDepth(value: unknown, depth = 0): boolean {
  if (typeof value !== "object" || value === null || value instanceof Uint8Array) return false;
  return depth >= MAX_DEPTH || Object.values(value).some((child) => exceedsDepth(child, depth + 1));
}

export function hasDeepValue({ content }: Y.Item): boolean {
  if (content instanceof Y.ContentFormat) return exceedsDepth(content.value);
  if (content instanceof Y.ContentEmbed) return exceedsDepth(content.embed);
  if (content instanceof Y.ContentDoc) return exceedsDepth(content.opts);
  const isList = content instanceof Y.ContentAny || content instanceof Y.ContentJSON;
  return isList && exceedsDepth(content.arr);
}

/** The number of shared types from the root down to `item`. `depths` caches the results. */
function measureDepth(item: Y.Item, depths: Map<Y.Item, number>): number {
  const unmeasured: Y.Item[] = [];
  let ancestor: Y.Item | null = item;
  while (ancestor && !depths.has(ancestor)) {
    unmeasured.push(ancestor);
    ancestor = (ancestor.parent as Y.AbstractType<unknown>)._item;
  }
  let depth = ancestor ? depths.get(ancestor)! : 0;
  for (const each of unmeasured.reverse()) depths.set(each, ++depth);
  return depth;
}

function isTooDeep(item: Y.Item): boolean {
  let ancestor: Y.Item | null = item;
  for (let depth = 0; ancestor && depth < MAX_DEPTH; depth++) {
    ancestor = (ancestor.parent as Y.AbstractType<unknown>)._item;
  }
  return ancestor !== null;
}

function listDeepItems({ doc, beforeState }: Y.Transaction): Y.Item[] {
  const items: Y.Item[] = [];
  for (const [client, structs] of doc.store.clients) {
    const firstNewClock = beforeState.get(client) ?? 0;
    for (let index = structs.length - 1; index >= 0; index--) {
      const struct = structs[index]!;
      if (struct.id.clock < firstNewClock) break;
      const isType = struct instanceof Y.Item && struct.content instanceof Y.ContentType;
      if (isType && isTooDeep(struct)) items.push(struct);
    }
  }
  return items;
}

/**
 * Applies `updates` in one transaction, then deletes the shared types that nest too deeply. Every
 * reader does the same, so they agree. If it throws, `doc` is in an undefined state.
 */
export function applyAndPrune(doc: Y.Doc, updates: readonly Uint8Array[], origin?: unknown): void {
  const deepItems = Y.transact(
    doc,
    (transaction) => {
      for (const update of updates) applyUpdateOrState(doc, update);
      return listDeepItems(transaction);
    },
    origin,
    false,
  );
  const depths = new Map<Y.Item, number>();
  deepItems.sort((first, second) => measureDepth(first, depths) - measureDepth(second, depths));
  // From the bottom up, with few enough levels in a transaction for its garbage collection.
  while (deepItems.length > 0) {
    const deepest = deepItems.splice(-MAX_DEPTH);
    doc.transact((transaction) => deepest.forEach((item) => item.delete(transaction)), origin);
  }
}
