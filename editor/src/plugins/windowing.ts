// The browser's cost per key grows with the editable DOM. So only the chunks near the viewport or
// the selection are rendered, and the others are empty boxes of the same height.
import { areSequencesEqual } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import { Plugin, PluginKey, type EditorState, type Transaction } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import { flushDomSelection } from "../session/dom-selection";
import { preserveScrollPosition } from "../session/scroll-anchor";
import { ChunkViews, RENDERED_SPEC } from "./chunk-views";

/** Within this many blocks of a chunk's edge, the arrow keys need the adjacent chunk. */
const EDGE_BLOCK_COUNT = 3;

interface RenderedChunk {
  node: Node;
  pos: number;
  index: number;
}

interface WindowState {
  /** Positions instead of ranges, so that a large paste is not rendered all at once. */
  viewportPositions: number[];
  chunks: RenderedChunk[];
  decorations: DecorationSet;
}

const windowingKey = new PluginKey<WindowState>("windowing");

/** The chunks that are in the DOM, in document order. Plugins decorate only these. */
export function getRenderedChunks(state: EditorState): readonly RenderedChunk[] {
  return windowingKey.getState(state)?.chunks ?? [];
}

/** Renders the chunk at `pos` as if it were in the viewport, so that it can be scrolled to. */
export function renderChunkAt(tr: Transaction, pos: number): Transaction {
  return tr.setMeta(windowingKey, [pos]);
}

function findRequiredIndexes({ doc, selection }: EditorState, viewportPositions: number[]) {
  // The browser handles Ctrl+Home and Ctrl+End, so both ends need real text.
  const indexes = new Set([0, doc.childCount - 1]);
  for (const pos of viewportPositions) indexes.add(doc.childAfter(pos).index);
  for (const $pos of [selection.$anchor, selection.$head]) {
    const index = $pos.index(0);
    indexes.add(index);
    if (!$pos.depth) continue;
    if ($pos.index(1) < EDGE_BLOCK_COUNT) indexes.add(index - 1);
    if ($pos.index(1) >= $pos.node(1).childCount - EDGE_BLOCK_COUNT) indexes.add(index + 1);
  }
  return indexes;
}

export function createWindowingPlugin(context: EditorContext): Plugin {
  const { binding, frame } = context;

  const chunkViews = new ChunkViews(frame, () => {
    flushDomSelection();
    const positions = chunkViews.getViewportPositions();
    if (areSequencesEqual(windowingKey.getState(binding.state)?.viewportPositions, positions))
      return;
    preserveScrollPosition(frame.scroller, () =>
      binding.dispatch(binding.state.tr.setMeta(windowingKey, positions)),
    );
  });

  function computeWindow(state: EditorState, viewportPositions: number[]): WindowState {
    const indexes = findRequiredIndexes(state, viewportPositions);
    const { rendersAllBlocks } = context.config;
    const chunks: RenderedChunk[] = [];
    state.doc.forEach((node, pos, index) => {
      if (rendersAllBlocks || indexes.has(index)) chunks.push({ node, pos, index });
    });
    const decorations = chunks.map(({ node, pos }) =>
      Decoration.node(pos, pos + node.nodeSize, {}, RENDERED_SPEC),
    );
    return { viewportPositions, chunks, decorations: DecorationSet.create(state.doc, decorations) };
  }

  return new Plugin<WindowState>({
    key: windowingKey,
    state: {
      init: (_config, state) => computeWindow(state, chunkViews.getInitialPositions(state.doc)),
      apply: (tr, { viewportPositions }, _oldState, state) =>
        computeWindow(
          state,
          tr.getMeta(windowingKey) ?? viewportPositions.map((pos) => tr.mapping.map(pos)),
        ),
    },
    props: {
      decorations: (state) => windowingKey.getState(state)?.decorations,
      nodeViews: {
        chunk: (node, _view, getPos, decorations) =>
          chunkViews.createView(node, getPos, decorations),
      },
    },
  });
}
