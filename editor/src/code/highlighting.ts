import { loadHighlighter, type Highlighter } from "@sheaf/formats/highlight";
import type { Node } from "prosemirror-model";
import { Plugin, type EditorState, type Transaction } from "prosemirror-state";
import { Decoration, DecorationSet, type EditorView } from "prosemirror-view";
import type { BlockEntry } from "../document/block-queries";
import { getInlineText } from "../document/inline-text";
import { listRenderedBlocks } from "../plugins/rendered-blocks";
import { flushDomSelection } from "../session/dom-selection";

interface HighlightState {
  /** The blocks that `decorations` covers, by position. */
  blocks: Map<number, Node>;
  decorations: DecorationSet;
}

const EMPTY_STATE: HighlightState = { blocks: new Map(), decorations: DecorationSet.empty };

/** By language. They outlive a document, so that the next one opens already highlighted. */
const highlighters = new Map<string, Highlighter>();

function listCodeBlocks(state: EditorState): BlockEntry[] {
  return listRenderedBlocks(state).filter(({ node }) => node.type.spec.code && node.attrs.language);
}

function createTokenDecorations({ node, pos }: BlockEntry, highlight: Highlighter): Decoration[] {
  return highlight(getInlineText(node)).map(({ from, to, kind }) =>
    Decoration.inline(pos + 1 + from, pos + 1 + to, { class: `token-${kind}` }),
  );
}

/** Highlights the rendered code blocks. A block is tokenized again only when it changed. */
export function createHighlightingPlugin(): Plugin {
  const requestedLanguages = new Set(highlighters.keys());

  function updateState(tr: Transaction, old: HighlightState, state: EditorState): HighlightState {
    const entries = listCodeBlocks(state).filter(({ node }) =>
      highlighters.has(node.attrs.language),
    );
    const blocks = new Map(entries.map(({ node, pos }) => [pos, node]));
    const unchangedPositions = new Set<number>();
    let decorations = old.decorations.map(tr.mapping, tr.doc);
    for (const [oldPos, node] of old.blocks) {
      const { pos, deletedAfter } = tr.mapping.mapResult(oldPos);
      const end = tr.mapping.map(oldPos + node.nodeSize, -1);
      if (!deletedAfter && blocks.get(pos) === node) unchangedPositions.add(pos);
      else decorations = decorations.remove(decorations.find(pos, end));
    }
    const added = entries
      .filter(({ pos }) => !unchangedPositions.has(pos))
      .flatMap((block) =>
        createTokenDecorations(block, highlighters.get(block.node.attrs.language)!),
      );
    return { blocks, decorations: decorations.add(tr.doc, added) };
  }

  async function loadLanguage(view: EditorView, language: string): Promise<void> {
    requestedLanguages.add(language);
    // If the grammar cannot be downloaded, the code stays readable without colours.
    const highlighter = await loadHighlighter(language).catch(() => null);
    if (!highlighter || view.isDestroyed) return;
    highlighters.set(language, highlighter);
    flushDomSelection();
    view.dispatch(view.state.tr);
  }

  function loadMissingLanguages(view: EditorView): void {
    for (const { node } of listCodeBlocks(view.state)) {
      if (!requestedLanguages.has(node.attrs.language))
        void loadLanguage(view, node.attrs.language);
    }
  }

  return new Plugin<HighlightState>({
    state: {
      init: (_config, state) => updateState(state.tr, EMPTY_STATE, state),
      apply: (tr, old, _oldState, state) => updateState(tr, old, state),
    },
    props: {
      decorations(state) {
        return this.getState(state)?.decorations;
      },
    },
    view(view) {
      loadMissingLanguages(view);
      return { update: loadMissingLanguages };
    },
  });
}
