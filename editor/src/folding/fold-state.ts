// Which toggles are folded on this device, and which blocks that hides.
import { findPartitionIndex } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import { Plugin, PluginKey, type EditorState, type Transaction } from "prosemirror-state";
import { getBlockId, getIndent } from "../document/block-queries";
import { memoizeByNode } from "../document/chunks";

/** The descendants of a folded toggle that is itself visible. `from` is the toggle's end. */
interface HiddenRange {
  toggleId: string;
  from: number;
  to: number;
}

interface FoldState {
  foldedIds: ReadonlySet<string>;
  /** In document order. */
  hiddenRanges: readonly HiddenRange[];
}

const foldKey = new PluginKey<FoldState>("folds");
const NO_FOLDS: FoldState = { foldedIds: new Set(), hiddenRanges: [] };

function getToggleId(node: Node): string | null {
  return node.type.name === "toggle" ? getBlockId(node) : null;
}

const summarizeChunk = memoizeByNode(({ children }) => ({
  toggleIds: children.flatMap((node) => getToggleId(node) ?? []),
  minIndent: children.reduce((least, node) => Math.min(least, getIndent(node)), Infinity),
}));

/** Visits the blocks of only those chunks in which a range starts or ends. */
function computeHiddenRanges(doc: Node, foldedIds: ReadonlySet<string>): HiddenRange[] {
  if (!foldedIds.size) return [];
  const ranges: HiddenRange[] = [];
  let foldIndent = Infinity;
  doc.forEach((chunk, chunkPos) => {
    const { toggleIds, minIndent } = summarizeChunk(chunk);
    if (minIndent > foldIndent) {
      ranges.at(-1)!.to = chunkPos + chunk.nodeSize - 1;
      return;
    }
    if (foldIndent === Infinity && !toggleIds.some((id) => foldedIds.has(id))) return;
    chunk.forEach((node, offset) => {
      const end = chunkPos + 1 + offset + node.nodeSize;
      const toggleId = getToggleId(node);
      if (getIndent(node) > foldIndent) {
        ranges.at(-1)!.to = end;
      } else if (toggleId && foldedIds.has(toggleId)) {
        ranges.push({ toggleId, from: end, to: end });
        foldIndent = getIndent(node);
      } else {
        foldIndent = Infinity;
      }
    });
  });
  return ranges.filter(({ from, to }) => from < to);
}

function findRangeAt(ranges: readonly HiddenRange[], pos: number): HiddenRange | null {
  const range = ranges[findPartitionIndex(ranges, ({ to }) => to > pos)];
  return range && range.from <= pos ? range : null;
}

/** Unfolds whatever hides the selection, so find, undo and links to blocks need no own logic. */
function computeFoldState({ doc, selection }: EditorState, ids: ReadonlySet<string>): FoldState {
  for (let foldedIds = ids; ;) {
    const hiddenRanges = computeHiddenRanges(doc, foldedIds);
    const range = findRangeAt(hiddenRanges, selection.from);
    if (!range) return { foldedIds, hiddenRanges };
    foldedIds = new Set([...foldedIds].filter((id) => id !== range.toggleId));
  }
}

export function getFoldState(state: EditorState): FoldState {
  return foldKey.getState(state) ?? NO_FOLDS;
}

export function isToggleFolded(state: EditorState, id: string | null): boolean {
  return id !== null && getFoldState(state).foldedIds.has(id);
}

/** `pos` is before or inside a block. */
export function findHiddenRange(state: EditorState, pos: number): HiddenRange | null {
  return findRangeAt(getFoldState(state).hiddenRanges, pos);
}

export function isBlockHidden(state: EditorState, pos: number): boolean {
  return findHiddenRange(state, pos) !== null;
}

export function setFoldedIds(tr: Transaction, foldedIds: ReadonlySet<string>): Transaction {
  return tr.setMeta(foldKey, foldedIds);
}

export function createFoldStatePlugin(initialIds: readonly string[]): Plugin {
  return new Plugin<FoldState>({
    key: foldKey,
    state: {
      init: (_config, state) => computeFoldState(state, new Set(initialIds)),
      apply: (tr, { foldedIds }, _oldState, state) =>
        computeFoldState(state, tr.getMeta(foldKey) ?? foldedIds),
    },
  });
}
