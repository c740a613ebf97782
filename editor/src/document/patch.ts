// Changes nodes with the smallest steps, so that the rest keeps its DOM and decorations.
import { isSameJson } from "@sheaf/core/model";
import type { Node } from "prosemirror-model";
import { Selection, type Transaction } from "prosemirror-state";
import type { Transform } from "prosemirror-transform";
import { getBlockEnd, type BlockEntry } from "./block-queries";
import { MIN_CHUNK_SIZE } from "./chunks";
import { getInlineText, isInsideCodePoint } from "./inline-text";

/** Makes the inline content of `current`, which starts at `start`, equal that of `target`. */
export function patchText(tr: Transform, start: number, current: Node, target: Node): void {
  let from = current.content.findDiffStart(target.content);
  const ends = current.content.findDiffEnd(target.content);
  if (from === null || !ends) return;
  const text = getInlineText(current);
  if (isInsideCodePoint(text, from)) from--;
  // The common prefix and suffix overlap when a character is repeated.
  let overlap = Math.max(from - Math.min(ends.a, ends.b), 0);
  if (isInsideCodePoint(text, ends.a + overlap)) overlap++;
  tr.replace(start + from, start + ends.a + overlap, target.slice(from, ends.b + overlap));
}

export function patchNode(tr: Transform, pos: number, current: Node, target: Node): void {
  if (current.eq(target)) return;
  const hasSameShape =
    current.type === target.type &&
    (current.isTextblock || current.childCount === target.childCount);
  if (!hasSameShape) {
    const changesOnlyType =
      current.isTextblock && target.isTextblock && current.content.eq(target.content);
    if (changesOnlyType) tr.setNodeMarkup(pos, target.type, target.attrs);
    else tr.replaceWith(pos, pos + current.nodeSize, target);
    return;
  }
  for (const [name, value] of Object.entries(target.attrs)) {
    if (!isSameJson(current.attrs[name], value)) tr.setNodeAttribute(pos, name, value);
  }
  if (current.isTextblock) return patchText(tr, pos + 1, current, target);
  // Earlier children are already patched, so the offsets of `target` apply.
  target.forEach((child, offset, index) =>
    patchNode(tr, pos + 1 + offset, current.child(index), child),
  );
}

/** Replaces the block at each `pos` (ascending) with a `node` of equal size. Keeps the selection. */
export function replaceBlocks(tr: Transaction, replacements: readonly BlockEntry[]): void {
  const { selection } = tr;
  if (replacements.length <= MIN_CHUNK_SIZE) {
    for (const { node, pos } of replacements) patchNode(tr, pos, tr.doc.nodeAt(pos)!, node);
  } else {
    // Each step copies the list of chunks, so adjacent blocks share one.
    let nodes: Node[] = [];
    let from = 0;
    replacements.forEach((block, index) => {
      if (!nodes.length) from = block.pos;
      nodes.push(block.node);
      if (replacements[index + 1]?.pos === getBlockEnd(block)) return;
      tr.replaceWith(from, getBlockEnd(block), nodes);
      nodes = [];
    });
  }
  if (!tr.selection.eq(selection)) tr.setSelection(Selection.fromJSON(tr.doc, selection.toJSON()));
}

/** A copy of `block` with some attributes changed. */
export function changeAttrs({ node, pos }: BlockEntry, attrs: Node["attrs"]): BlockEntry {
  return { node: node.type.create({ ...node.attrs, ...attrs }, node.content), pos };
}
