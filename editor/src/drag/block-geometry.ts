// Finds blocks by viewport coordinates, which already include the zoom.
import { findPartitionIndex } from "@sheaf/core/sequences";
import type { EditorView } from "prosemirror-view";
import type { BlockEntry } from "../document/block-queries";
import { isBlockHidden } from "../folding/fold-state";
import { listRenderedBlocks } from "../plugins/rendered-blocks";

export interface Point {
  x: number;
  y: number;
}

/** The rendered blocks that no folded toggle hides. */
export function listVisibleBlocks({ state }: EditorView): BlockEntry[] {
  return listRenderedBlocks(state).filter(({ pos }) => !isBlockHidden(state, pos));
}

/** The body's element stands in for a block that is not rendered. */
export function getBlockElement(view: EditorView, { pos }: BlockEntry): HTMLElement {
  const dom = view.nodeDOM(pos);
  return dom instanceof HTMLElement ? dom : view.dom;
}

export function getBlockRect(view: EditorView, block: BlockEntry): DOMRect {
  return getBlockElement(view, block).getBoundingClientRect();
}

/** The block at `y`, or the nearest one. `x` chooses between two cards that share a row. */
export function findBlockAtY(view: EditorView, y: number, x = -Infinity): BlockEntry | null {
  const blocks = listVisibleBlocks(view);
  const index = findPartitionIndex(blocks, (block) => getBlockRect(view, block).bottom > y);
  const next = blocks[index + 1];
  const nextRect = next && getBlockRect(view, next);
  if (nextRect && nextRect.top <= y && nextRect.left <= x) return next;
  return blocks[index] ?? blocks.at(-1) ?? null;
}
