import type { BlockMove, OutlinePatch, OutlineRow } from "@sheaf/core/editor-messages";
import { measureCommonEnds } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import { Plugin, PluginKey, type Command, type Transaction } from "prosemirror-state";
import { moveBlocks } from "../commands/arrange-blocks";
import type { EditorContext } from "../context";
import { findBlockBefore, findBlockById, getBlockId, getIndent } from "../document/block-queries";
import { memoizeByNode } from "../document/chunks";
import { BlockSelection } from "../selection/block-selection";

const MAX_TEXT_LENGTH = 80;
const REPORT_INTERVAL_MS = 100;

const outlineKey = new PluginKey<boolean>("outline");

const describeBlock = memoizeByNode((node): OutlineRow[] => {
  const id = getBlockId(node);
  const type = node.type.name;
  const text =
    type === "file"
      ? node.attrs.name
      : node.textBetween(0, Math.min(node.content.size, MAX_TEXT_LENGTH), " ", " ").trim();
  const level = type === "heading" ? node.attrs.level : 0;
  const linkedDocumentId = type === "page_link" ? node.attrs.documentId : undefined;
  return id ? [{ id, type, level, indent: getIndent(node), text, linkedDocumentId }] : [];
});

const describeChunk = memoizeByNode((chunk) => chunk.children.flatMap(describeBlock));

export function createOutlinePatch(
  oldChunks: readonly Node[],
  chunks: readonly Node[],
): OutlinePatch {
  const { prefix, suffix } = measureCommonEnds(oldChunks, chunks);
  const end = chunks.length - suffix;
  const countRows = (part: Node[]) =>
    part.reduce((sum, chunk) => sum + describeChunk(chunk).length, 0);
  return {
    prefixLength: countRows(chunks.slice(0, prefix)),
    suffixLength: countRows(chunks.slice(end)),
    rows: chunks.slice(prefix, end).flatMap(describeChunk),
  };
}

/** The blocks keep their indent as far as their new neighbours allow. */
export function moveBlocksById({ firstId, lastId, beforeId }: BlockMove): Command {
  return ({ doc, tr }, dispatch) => {
    const [first, last, next] = [firstId, lastId, beforeId].map((id) =>
      findBlockById(doc, id ?? ""),
    );
    if (!first || !last || (beforeId && !next)) return false;
    const pos = next?.pos ?? doc.content.size - 1;
    const previous = findBlockBefore(doc, pos);
    const maxIndent = previous ? getIndent(previous.node) + 1 : 0;
    const indent = Math.max(
      Math.min(getIndent(first.node), maxIndent),
      next ? getIndent(next.node) : 0,
    );
    dispatch?.(moveBlocks(tr, new BlockSelection(doc, first, last), { pos, indent }));
    return true;
  };
}

export function setOutlineWatched(tr: Transaction, isWatched: boolean): Transaction {
  return tr.setMeta(outlineKey, isWatched);
}

/** While the host watches the outline, sends it the rows of the chunks that changed. */
export function createOutlinePlugin(context: EditorContext): Plugin {
  let reportedChunks: readonly Node[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendPatch(): void {
    timer = undefined;
    const chunks = context.binding.state.doc.children;
    context.send({ type: "outline", patch: createOutlinePatch(reportedChunks, chunks) });
    reportedChunks = chunks;
  }

  function stopReporting(): void {
    clearTimeout(timer);
    timer = undefined;
    reportedChunks = [];
  }

  return new Plugin<boolean>({
    key: outlineKey,
    state: { init: () => false, apply: (tr, isWatched) => tr.getMeta(outlineKey) ?? isWatched },
    view: () => ({
      update({ state }) {
        if (!outlineKey.getState(state)) return stopReporting();
        if (state.doc.children === reportedChunks) return;
        timer ??= setTimeout(sendPatch, reportedChunks.length ? REPORT_INTERVAL_MS : 0);
      },
      destroy: stopReporting,
    }),
  });
}
