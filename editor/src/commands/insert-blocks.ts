import { getBlockText, readIndent, type Block, type Run } from "@sheaf/core/blocks";
import { Fragment, Slice, type Node } from "prosemirror-model";
import { Selection, type Transaction } from "prosemirror-state";
import { BLOCK_DEPTH, getIndent } from "../document/block-queries";
import { groupIntoChunks } from "../document/chunks";
import { createBlockNode, createTextblock } from "../document/conversion";
import { convertInlineContent } from "./block-type";
import { deleteSelectedContent } from "./delete-selection";

const LINE_BREAK: Run = { insert: { inline: "hard_break", attrs: {} } };

function insertAsInline(tr: Transaction, blocks: readonly Block[]): void {
  const { parent, pos } = tr.selection.$from;
  const runs = blocks.flatMap((block) => [
    LINE_BREAK,
    ...(block.runs ?? [{ insert: getBlockText(block) }]),
  ]);
  const { content } = createTextblock(parent.type, null, runs.slice(1));
  convertInlineContent(tr.insert(pos, content), pos, pos + content.size, parent.type);
}

function insertAsBlocks(tr: Transaction, nodes: Node[]): void {
  const { $from } = tr.selection;
  let from = Math.max($from.pos, 1);
  let to = from;
  let mergesFirst = false;
  let mergesLast = false;
  let dividesBlock = false;
  if ($from.depth === BLOCK_DEPTH) {
    const hasTextBefore = $from.nodeBefore !== null;
    const hasTextAfter = $from.nodeAfter !== null;
    mergesFirst = nodes[0]!.type.name === "paragraph" && (hasTextBefore || !hasTextAfter);
    dividesBlock = hasTextBefore && hasTextAfter;
    mergesLast = nodes.at(-1)!.type.name === "paragraph" && dividesBlock;
    if (!hasTextBefore && !mergesFirst) from = to = $from.before();
    if (!hasTextAfter) to = $from.after();
  }
  // The remainder of a divided block gets an opening token, which the caret stays before.
  const distanceToEnd = tr.doc.content.size - to + (dividesBlock && !mergesLast ? 1 : 0);
  // Already in chunks, because dividing one very large chunk takes quadratic time.
  const chunks = Fragment.from(groupIntoChunks(tr.doc.type.schema, nodes));
  tr.replace(
    from,
    to,
    new Slice(chunks, mergesFirst ? BLOCK_DEPTH : 1, mergesLast ? BLOCK_DEPTH : 1),
  );
  tr.setSelection(Selection.near(tr.doc.resolve(tr.doc.content.size - distanceToEnd), -1));
}

/**
 * Replaces the selection with copies of `blocks`, indented relative to the current block. A first
 * or last paragraph merges with the adjacent text. A table cell takes the blocks as lines.
 */
export function replaceSelectionWithBlocks(tr: Transaction, blocks: readonly Block[]): Transaction {
  const last = blocks.at(-1);
  if (!last) return tr;
  const { $from } = deleteSelectedContent(tr).selection;
  const isInline = $from.depth > BLOCK_DEPTH || (blocks.length === 1 && last.type === "paragraph");
  if (isInline && $from.parent.isTextblock) {
    insertAsInline(tr, blocks);
  } else {
    const baseIndent = $from.depth === BLOCK_DEPTH ? getIndent($from.parent) : 0;
    // Without a paragraph after it, a last block without text would be selected and typed over.
    const trailing: Block[] =
      last.runs || last.table ? [] : [{ type: "paragraph", props: {}, runs: [] }];
    const nodes = [...blocks, ...trailing].map((block) => {
      const props = { ...block.props, indent: baseIndent + readIndent(block) };
      return createBlockNode(tr.doc.type.schema, { ...block, id: undefined, props });
    });
    insertAsBlocks(tr, nodes);
  }
  return tr.scrollIntoView();
}
