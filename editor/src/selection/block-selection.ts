import { Slice, type Node } from "prosemirror-model";
import { Selection, TextSelection, type Transaction } from "prosemirror-state";
import type { Mappable } from "prosemirror-transform";
import {
  findBlockAfter,
  findBlockAt,
  getBlockEnd,
  getIndent,
  listSelectedBlocks,
  type BlockEntry,
} from "../document/block-queries";

/** The end of the last descendant of the blocks from `first` to `last`. */
function findSubtreesEnd(doc: Node, first: BlockEntry, last: BlockEntry): number {
  let minIndent = Infinity;
  let end = first.pos;
  for (let block: BlockEntry | null = first; block; block = findBlockAfter(doc, end)) {
    if (block.pos > last.pos && getIndent(block.node) <= minIndent) break;
    minIndent = Math.min(minIndent, getIndent(block.node));
    end = getBlockEnd(block);
  }
  return end;
}

/** Whole blocks from `anchorBlock` to `headBlock`, and their descendants. */
export class BlockSelection extends Selection {
  readonly anchorBlock: BlockEntry;
  readonly headBlock: BlockEntry;
  override visible = false;

  constructor(doc: Node, anchorBlock: BlockEntry, headBlock = anchorBlock) {
    const [first, last] =
      anchorBlock.pos <= headBlock.pos ? [anchorBlock, headBlock] : [headBlock, anchorBlock];
    super(doc.resolve(first.pos), doc.resolve(findSubtreesEnd(doc, first, last)));
    this.anchorBlock = anchorBlock;
    this.headBlock = headBlock;
  }

  /** The blocks that `selection` touches. Null for a gap cursor. */
  static cover(selection: Selection): BlockSelection | null {
    if (selection instanceof BlockSelection) return selection;
    const blocks = listSelectedBlocks(selection);
    return blocks[0] ? new BlockSelection(selection.$from.doc, blocks[0], blocks.at(-1)) : null;
  }

  static override fromJSON(doc: Node, json: { anchor: number; head: number }): Selection {
    const anchorBlock = findBlockAt(doc.resolve(json.anchor));
    const headBlock = findBlockAt(doc.resolve(json.head));
    return anchorBlock && headBlock
      ? new BlockSelection(doc, anchorBlock, headBlock)
      : Selection.near(doc.resolve(json.head));
  }

  override toJSON(): { type: string; anchor: number; head: number } {
    return { type: "blocks", anchor: this.anchorBlock.pos, head: this.headBlock.pos };
  }

  /** A deleted block never passes the selection on to its neighbour. */
  override map(doc: Node, mapping: Mappable): Selection {
    const [anchor, head = anchor] = [this.anchorBlock, this.headBlock]
      .map(({ pos }) => mapping.mapResult(pos))
      .filter(({ deletedAfter }) => !deletedAfter);
    return anchor && head
      ? BlockSelection.fromJSON(doc, { anchor: anchor.pos, head: head.pos })
      : Selection.near(doc.resolve(mapping.map(this.from)));
  }

  override eq(other: Selection): boolean {
    return (
      other instanceof BlockSelection &&
      other.anchorBlock.pos === this.anchorBlock.pos &&
      other.headBlock.pos === this.headBlock.pos &&
      other.to === this.to
    );
  }

  override replace(tr: Transaction, content = Slice.empty): void {
    const caret = this.#replaceWithParagraph(tr);
    if (content.size) caret.replace(tr, content);
  }

  override replaceWith(tr: Transaction, node: Node): void {
    this.#replaceWithParagraph(tr).replaceWith(tr, node);
  }

  #replaceWithParagraph(tr: Transaction): Selection {
    const indent = getIndent(this.$from.nodeAfter!);
    tr.delete(this.from, this.to).insert(
      this.from,
      tr.doc.type.schema.node("paragraph", { indent }),
    );
    return tr.setSelection(TextSelection.create(tr.doc, this.from + 1)).selection;
  }
}

Selection.jsonID("blocks", BlockSelection);

/** The selected blocks, without the descendants that a block selection adds at its end. */
export function listChosenBlocks(selection: Selection): BlockEntry[] {
  const blocks = listSelectedBlocks(selection);
  if (!(selection instanceof BlockSelection)) return blocks;
  const lastPos = Math.max(selection.anchorBlock.pos, selection.headBlock.pos);
  return blocks.filter(({ pos }) => pos <= lastPos);
}
