// Splitting, joining, creating, moving and deleting blocks. None of them copies a character.
import { getRunLength, isBlockType, type Block, type JsonObject } from "../blocks";
import { findPartitionIndex } from "../sequences";
import { PROP_PREFIX } from "./records";
import type { RecordStore } from "./store";
import { createStream, locateOffset } from "./streams";
import { clearCells, fillTable } from "./table-edits";
import { getSegmentEnd } from "./trees";
import { Whiteboard } from "./whiteboard";

/** Order keys grow where blocks are inserted again and again, and ids have a length limit. */
const MAX_KEY_ID_LENGTH = 32;

export function splitBlock(store: RecordStore, id: string, offset: number): string {
  storeInferredPlacements(store);
  const { segment, index } = locateOffset(store.getSegments(id), offset);
  const newId = `${segment.ownerId}-${store.keys.createId(8)}`;
  // An unformatted marker would close and reopen the marks around it. The reopened half would
  // outlive a concurrent removal of the mark and spread to the end of the stream.
  let remaining = index - segment.start;
  const precedingRun = segment.runs.find((run) => (remaining -= getRunLength(run)) <= 0);
  const attributes = { ...precedingRun?.attributes };
  store.editStream(segment, index, { insert: { marker: newId }, attributes });
  store.addRecord(newId, { type: "paragraph", at: true });
  return newId;
}

export function joinBlocks(store: RecordStore, targetId: string, id: string): void {
  storeInferredPlacements(store);
  const lastSegment = store.getSegments(targetId).at(-1);
  if (!lastSegment) throw new RangeError(`targetId "${targetId}" is not a text block`);
  const { key } = store.getBlock(id).tree;
  const blocks = store.layout.getVisibleBlocks();
  const nextKey = blocks[findPartitionIndex(blocks, ({ tree }) => tree.key > key)]?.tree.key;
  store.setField(id, "at", {
    after: getSegmentEnd(lastSegment),
    key: store.keys.createKeyBetween(key, nextKey),
  });
}

export function deleteBlock(store: RecordStore, id: string): void {
  const { type, props, runs, elements } = store.readBlock(id);
  if (runs) store.editRange(id, 0, Infinity, (length) => ({ delete: length }));
  else if (elements) new Whiteboard(store, id).replaceElements([]);
  else clearCells(store, id);
  // Props of known text blocks are formatting, which a revived block needs. Others can be content.
  if (!runs || !isBlockType(type)) {
    for (const name of Object.keys(props)) {
      if (name !== "indent") store.setField(id, PROP_PREFIX + name, null);
    }
  }
  store.setField(id, "deleted", true);
}

/** Puts `items` after the block `afterId` (null: first). An id is moved; a `Block` is created. */
export function placeBlocks(
  store: RecordStore,
  items: readonly (string | Block)[],
  afterId: string | null,
  keepsIds = false,
): string[] {
  storeInferredPlacements(store);
  const movedIds = new Set(items.filter((item) => typeof item === "string"));
  detachFollowers(store, [afterId, ...movedIds], movedIds);

  const blocks = store.layout.getVisibleBlocks();
  let nextIndex = getIndexAfter(store, afterId);
  let key = blocks[nextIndex - 1]?.tree.key;
  while (nextIndex < blocks.length && movedIds.has(blocks[nextIndex]!.id)) nextIndex++;
  const upperBound = blocks[nextIndex]?.tree.key;

  return items.map((item) => {
    key = store.keys.createKeyBetween(key, upperBound);
    if (typeof item !== "string")
      return createBlock(store, item, key, keepsIds ? item.id : undefined);
    store.setField(item, "at", key);
    return item;
  });
}

function createBlock(
  store: RecordStore,
  block: Block,
  key: string,
  id: string = key.length <= MAX_KEY_ID_LENGTH ? key : store.keys.createId(12),
): string {
  const { type, props, runs, table, elements } = block;
  const fields: JsonObject = { type };
  if (key !== id) fields.key = key;
  if (!runs) fields.atom = type;
  for (const [name, value] of Object.entries(props)) {
    if (value !== null) fields[PROP_PREFIX + name] = value;
  }
  store.addRecord(id, fields, runs ? createStream(runs) : undefined);
  if (table) fillTable(store, id, table);
  if (type === "whiteboard") new Whiteboard(store, id).replaceElements(elements);
  return id;
}

/**
 * Split-off blocks share the order key of their tree's root. Where a tree is cut after one of
 * `cutIds`, all of its remaining blocks need keys of their own.
 */
function detachFollowers(
  store: RecordStore,
  cutIds: (string | null)[],
  movedIds: Set<string>,
): void {
  const blocks = store.layout.getVisibleBlocks();
  const cutIndexes = cutIds.map((id) => getIndexAfter(store, id)).sort((a, b) => a - b);
  let end = 0;
  for (const start of cutIndexes) {
    const first = blocks[start];
    if (start < end || !first?.indexInTree) continue;
    end = start;
    while (blocks[end]?.tree === first.tree) end++;
    let { key } = first.tree;
    for (const { id } of blocks.slice(start, end)) {
      if (movedIds.has(id)) continue;
      key = store.keys.createKeyBetween(key, blocks[end]?.tree.key);
      store.setField(id, "key", key);
    }
  }
}

/** Without this, a structural edit could change how an earlier conflict is resolved. */
function storeInferredPlacements(store: RecordStore): void {
  for (const [id, at] of store.layout.getInferredPlacements()) store.setField(id, "at", at);
}

function getIndexAfter(store: RecordStore, id: string | null): number {
  if (id === null) return 0;
  store.layout.getVisibleBlocks();
  const block = store.getBlock(id);
  if (!block.isVisible) throw new RangeError(`The block with id "${id}" is deleted`);
  return block.index + 1;
}
