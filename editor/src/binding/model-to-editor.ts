// Brings the editor's document up to date with the model.
import type { DocumentModel, LayoutChanges } from "@sheaf/core/model";
import { findLongestIncreasing, findRanges } from "@sheaf/core/sequences";
import type { Node, Schema } from "prosemirror-model";
import type { Transform } from "prosemirror-transform";
import { findBlockById, getBlockEnd, getBlockId, listBlocks } from "../document/block-queries";
import { groupDocument, memoizeByNode } from "../document/chunks";
import { createBlockNode } from "../document/conversion";
import { patchNode } from "../document/patch";

type BlockOrder = readonly { id: string | null }[];

/** An empty document shows one paragraph without an id. The first edit stores it. */
function getBlockOrder(model: DocumentModel): BlockOrder {
  return model.getBlockCount() ? model.store.layout.getVisibleBlocks() : [{ id: null }];
}

function renderBlock(model: DocumentModel, schema: Schema, id: string | null): Node {
  if (!id) return schema.node("paragraph");
  const node = createBlockNode(schema, model.readBlock(id));
  if (node.type.name !== "whiteboard") return node;
  // Drawing doesn't render the block again, so its node reads the elements from the model.
  return node.type.create({ ...node.attrs, listElements: model.getWhiteboard(id).listElements });
}

export function renderDocument(model: DocumentModel, schema: Schema, chunkSize: number): Node {
  const blocks = getBlockOrder(model).map(({ id }) => renderBlock(model, schema, id));
  return schema.topNodeType.create(null, groupDocument(schema, blocks, chunkSize));
}

export function applyModelChanges(
  tr: Transform,
  model: DocumentModel,
  { contentIds, hasOrderChanged }: LayoutChanges,
): void {
  const { schema } = tr.doc.type;
  // Deleting the paragraph of an empty document changes nothing in the model.
  if (hasOrderChanged || !model.getBlockCount()) {
    patchOrder(tr, getBlockOrder(model), (id) => {
      if (id) contentIds.delete(id);
      return renderBlock(model, schema, id);
    });
  }
  for (const id of contentIds) {
    const block = model.hasBlock(id) && findBlockById(tr.doc, id);
    if (block) patchNode(tr, block.pos, block.node, renderBlock(model, schema, id));
  }
}

const getChunkIds = memoizeByNode((chunk) => chunk.children.map(getBlockId));

/** Skips the chunks at both ends whose blocks are already in order. One chunk always remains. */
function findReorderedRange(doc: Node, order: BlockOrder) {
  const isInOrder = (chunk: Node, start: number) =>
    getChunkIds(chunk).every((id, index) => id === order[start + index]?.id);
  let fromChunk = 0;
  let toChunk = doc.childCount;
  let from = 0;
  let to = order.length;
  let startPos = 1;
  while (fromChunk < toChunk - 1 && isInOrder(doc.child(fromChunk), from)) {
    from += doc.child(fromChunk).childCount;
    startPos += doc.child(fromChunk++).nodeSize;
  }
  for (; toChunk - 1 > fromChunk; toChunk--) {
    const start = to - doc.child(toChunk - 1).childCount;
    if (start < from || !isInOrder(doc.child(toChunk - 1), start)) break;
    to = start;
  }
  const ids = order.slice(from, to).map(({ id }) => id);
  return { blocks: listBlocks(doc, fromChunk, toChunk), ids, startPos };
}

function patchOrder(tr: Transform, order: BlockOrder, render: (id: string | null) => Node): void {
  const { blocks, ids, startPos } = findReorderedRange(tr.doc, order);
  const blocksById = new Map(blocks.map((block) => [getBlockId(block.node), block]));
  const existing = ids.map((id) => blocksById.get(id));
  const unmovedIndexes = findLongestIncreasing(existing.map((block) => block?.pos));
  const unmovedBlocks = new Set([...unmovedIndexes].map((index) => existing[index]));

  const edits: { from: number; to: number; nodes: Node[] }[] = [];
  for (const block of blocks) {
    if (unmovedBlocks.has(block)) continue;
    const previous = edits.at(-1);
    if (previous?.to === block.pos) previous.to = getBlockEnd(block);
    else edits.push({ from: block.pos, to: getBlockEnd(block), nodes: [] });
  }
  for (const [from, to] of findRanges(ids.length, (index) => !unmovedIndexes.has(index))) {
    const preceding = existing[from - 1];
    const pos = preceding ? getBlockEnd(preceding) : startPos;
    edits.push({ from: pos, to: pos, nodes: ids.slice(from, to).map(render) });
  }
  // Descending order keeps the remaining positions valid.
  edits.sort((left, right) => right.from - left.from || right.to - left.to);
  for (const { from, to, nodes } of edits) tr.replaceWith(from, to, nodes);
}
