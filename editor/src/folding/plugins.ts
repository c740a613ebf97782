import { keymap } from "prosemirror-keymap";
import { Plugin, type EditorState } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import { findBlockById, getBlockId } from "../document/block-queries";
import { listRenderedBlocks } from "../plugins/rendered-blocks";
import { deleteEmptyParagraphAfterFold, selectEndBeforeFold } from "./fold-commands";
import {
  createFoldStatePlugin,
  findHiddenRange,
  getFoldState,
  isBlockHidden,
  isToggleFolded,
} from "./fold-state";

/** The spec of a folded toggle's node decoration. */
export const FOLDED_SPEC = { isFolded: true };

function createDecorations(state: EditorState): DecorationSet | null {
  if (!getFoldState(state).foldedIds.size) return null;
  const decorations: Decoration[] = [];
  // A hidden chunk is never near the viewport, so windowing does not render its blocks.
  state.doc.forEach((chunk, pos) => {
    const end = pos + chunk.nodeSize;
    const range = findHiddenRange(state, pos + 1);
    if (range && range.to >= end - 1) decorations.push(Decoration.node(pos, end, { hidden: "" }));
  });
  for (const { node, pos } of listRenderedBlocks(state)) {
    const end = pos + node.nodeSize;
    if (isBlockHidden(state, pos)) {
      decorations.push(Decoration.node(pos, end, { hidden: "" }));
    } else if (isToggleFolded(state, getBlockId(node))) {
      decorations.push(Decoration.node(pos, end, {}, FOLDED_SPEC));
    }
  }
  return DecorationSet.create(state.doc, decorations);
}

export function createFoldingPlugins(context: EditorContext): Plugin[] {
  return [
    createFoldStatePlugin(context.initialFoldedIds),
    new Plugin({
      props: { decorations: createDecorations },
      view: () => ({
        update({ state }, oldState) {
          const { foldedIds } = getFoldState(state);
          if (foldedIds === getFoldState(oldState).foldedIds) return;
          const blockIds = [...foldedIds].filter((id) => findBlockById(state.doc, id));
          context.send({ type: "foldsChanged", blockIds });
        },
      }),
    }),
    keymap({
      Backspace: deleteEmptyParagraphAfterFold,
      "Ctrl-End": selectEndBeforeFold,
      "Meta-ArrowDown": selectEndBeforeFold,
    }),
  ];
}
