// Converts between editor positions and model anchors.
import { createAnchor, formatCellId, parseCellId, resolveAnchor } from "@sheaf/core/model";
import type { Anchor, DocumentModel } from "@sheaf/core/model";
import type { Node, ResolvedPos } from "prosemirror-model";
import { NodeSelection, TextSelection, type Selection } from "prosemirror-state";
import {
  BLOCK_DEPTH,
  findBlockById,
  findBlockByIndex,
  getBlockId,
  type BlockEntry,
} from "../document/block-queries";
import { BlockSelection } from "../selection/block-selection";

const ROW_DEPTH = BLOCK_DEPTH + 1;
const CELL_DEPTH = BLOCK_DEPTH + 2;

export type SavedSelection =
  | { blockId: string }
  | { anchorBlockId: string; headBlockId: string }
  | { anchor: Anchor; head: Anchor };

/** Null outside text, and in a block that is not stored yet. */
export function createAnchorAt(
  model: DocumentModel,
  $pos: ResolvedPos,
  side: "before" | "after",
): Anchor | null {
  let id = $pos.parent.isTextblock ? getBlockId($pos.node(BLOCK_DEPTH)) : null;
  if (!id) return null;
  if ($pos.depth > BLOCK_DEPTH) {
    const rowId = $pos.node(ROW_DEPTH).attrs.id;
    id = formatCellId({ tableId: id, rowId, columnId: $pos.node(CELL_DEPTH).attrs.columnId });
  }
  return createAnchor(model, { id, offset: $pos.parentOffset }, side);
}

/** The model's index is the quick way, and it is right unless `doc` is behind the model. */
function findModelBlock(model: DocumentModel, doc: Node, id: string): BlockEntry | null {
  const block = findBlockByIndex(doc, model.getBlockIndex(id));
  return block && getBlockId(block.node) === id ? block : findBlockById(doc, id);
}

/** Null if the anchor's block or cell is not in `doc`. `followsUndo` is as in `resolveAnchor`. */
export function findAnchorPos(
  model: DocumentModel,
  doc: Node,
  anchor: Anchor,
  followsUndo = false,
): number | null {
  const position = resolveAnchor(model, anchor, followsUndo);
  if (!position) return null;
  const cell = parseCellId(position.id);
  const block = findModelBlock(model, doc, cell?.tableId ?? position.id);
  if (!block) return null;
  if (!cell) return block.node.isTextblock ? block.pos + 1 + position.offset : null;
  let pos: number | null = null;
  block.node.descendants((node, offset) => {
    // Three opening tokens precede the text: those of the table, the cell and its textblock.
    if (node.attrs.columnId === cell.columnId) pos = block.pos + offset + 3 + position.offset;
    return node.attrs.id === cell.rowId;
  });
  return pos;
}

/** Null for a selection that only ProseMirror's position mapping can follow. */
export function saveSelection(model: DocumentModel, selection: Selection): SavedSelection | null {
  if (selection instanceof NodeSelection) {
    const blockId = getBlockId(selection.node);
    return blockId ? { blockId } : null;
  }
  if (selection instanceof BlockSelection) {
    const anchorBlockId = getBlockId(selection.anchorBlock.node);
    const headBlockId = getBlockId(selection.headBlock.node);
    return anchorBlockId && headBlockId ? { anchorBlockId, headBlockId } : null;
  }
  if (!(selection instanceof TextSelection)) return null;
  const savePosition = ($pos: ResolvedPos) =>
    createAnchorAt(model, $pos, $pos.pos < selection.to ? "after" : "before");
  const head = savePosition(selection.$head);
  const anchor = selection.empty ? head : savePosition(selection.$anchor);
  return anchor && head ? { anchor, head } : null;
}

export function resolveSelection(
  model: DocumentModel,
  doc: Node,
  saved: SavedSelection,
): Selection | null {
  if ("blockId" in saved) {
    const block = findBlockById(doc, saved.blockId);
    return block && NodeSelection.create(doc, block.pos);
  }
  if ("anchorBlockId" in saved) {
    const anchorBlock = findBlockById(doc, saved.anchorBlockId);
    const headBlock = findBlockById(doc, saved.headBlockId);
    return anchorBlock && headBlock && new BlockSelection(doc, anchorBlock, headBlock);
  }
  const head = findAnchorPos(model, doc, saved.head, true);
  const anchor = saved.anchor === saved.head ? head : findAnchorPos(model, doc, saved.anchor, true);
  return anchor === null || head === null ? null : TextSelection.create(doc, anchor, head);
}
