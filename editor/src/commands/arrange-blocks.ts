// Moves, duplicates and deletes whole blocks. A block's descendants go with it.
import { LIMITS } from "@sheaf/core/limits";
import { Fragment, Slice, type Node } from "prosemirror-model";
import { Selection, type Command, type Transaction } from "prosemirror-state";
import {
  findBlockAfter,
  findBlockAt,
  findBlockBefore,
  findBlockById,
  getBlockId,
  getIndent,
  listSelectedBlocks,
} from "../document/block-queries";
import { groupIntoChunks } from "../document/chunks";
import { changeAttrs } from "../document/patch";
import { BlockSelection } from "../selection/block-selection";

/** A position between blocks, and the indent that the outermost moved blocks get there. */
export interface MoveTarget {
  pos: number;
  indent: number;
}

function insertNodes(tr: Transaction, pos: number, nodes: readonly Node[]): Transaction {
  const chunks = Fragment.from(groupIntoChunks(tr.doc.type.schema, nodes));
  return tr.replace(pos, pos, new Slice(chunks, 1, 1));
}

function reindentBlocks(range: BlockSelection, indent: number): Node[] {
  let rootIndent = Infinity;
  return listSelectedBlocks(range).map((block) => {
    const oldIndent = getIndent(block.node);
    rootIndent = Math.min(rootIndent, oldIndent);
    const newIndent = Math.min(indent + oldIndent - rootIndent, LIMITS.indentDepth);
    return newIndent === oldIndent ? block.node : changeAttrs(block, { indent: newIndent }).node;
  });
}

/** To the position mapping a move is a deletion, so the selection follows its blocks by id. */
function restoreSelection(tr: Transaction, selection: Selection): void {
  const json = selection.toJSON();
  if (json.anchor === undefined) return;
  const mapPosition = (pos: number) => {
    const block = findBlockAt(tr.before.resolve(pos));
    const movedBlock = block && findBlockById(tr.doc, getBlockId(block.node) ?? "");
    return movedBlock ? pos - block.pos + movedBlock.pos : tr.mapping.map(pos);
  };
  const [anchor, head] = [json.anchor, json.head ?? json.anchor].map(mapPosition);
  tr.setSelection(Selection.fromJSON(tr.doc, { ...json, anchor, head }));
}

/**
 * The blocks keep their ids, so the binding stores a move and concurrent typing follows them.
 * A target inside `range` changes only the indent.
 */
export function moveBlocks(
  tr: Transaction,
  range: BlockSelection,
  target: MoveTarget,
): Transaction {
  const { selection } = tr;
  tr.delete(range.from, range.to);
  insertNodes(tr, tr.mapping.map(target.pos), reindentBlocks(range, target.indent));
  restoreSelection(tr, selection);
  return tr;
}

/** Before the previous sibling or, for a first child, before the parent. */
function findTargetAbove(doc: Node, range: BlockSelection): MoveTarget | null {
  const indent = getIndent(range.$from.nodeAfter!);
  let block = findBlockBefore(doc, range.from);
  while (block && getIndent(block.node) > indent) block = findBlockBefore(doc, block.pos);
  return block && { pos: block.pos, indent: getIndent(block.node) };
}

/** After the next sibling or, for a last child, after the parent. */
function findTargetBelow(doc: Node, range: BlockSelection): MoveTarget | null {
  const indent = getIndent(range.$from.nodeAfter!);
  const block = findBlockAfter(doc, range.to);
  if (!block) return null;
  if (getIndent(block.node) < indent) return { pos: range.to, indent: indent - 1 };
  return { pos: new BlockSelection(doc, block).to, indent };
}

export function moveSelectedBlocks(direction: "up" | "down"): Command {
  return ({ doc, selection, tr }, dispatch) => {
    const range = BlockSelection.cover(selection);
    const target = range && (direction === "up" ? findTargetAbove : findTargetBelow)(doc, range);
    if (!target) return false;
    dispatch?.(moveBlocks(tr, range, target).scrollIntoView());
    return true;
  };
}

/** Selects the copies. A caret keeps its offset in the first. */
export const duplicateBlocks: Command = ({ selection, tr }, dispatch) => {
  const range = BlockSelection.cover(selection);
  if (!range) return false;
  const copies = listSelectedBlocks(range).map((block) => changeAttrs(block, { id: null }).node);
  const { doc, mapping } = insertNodes(tr, range.to, copies);
  tr.setSelection(
    selection.empty
      ? Selection.near(doc.resolve(range.to + selection.from - range.from))
      : new BlockSelection(
          doc,
          findBlockAfter(doc, range.to)!,
          findBlockBefore(doc, mapping.map(range.to))!,
        ),
  );
  dispatch?.(tr.scrollIntoView());
  return true;
};

export const deleteBlocks: Command = ({ selection, tr }, dispatch) => {
  const range = BlockSelection.cover(selection);
  if (!range) return false;
  tr.delete(range.from, range.to);
  dispatch?.(tr.setSelection(Selection.near(tr.doc.resolve(range.from), -1)).scrollIntoView());
  return true;
};
