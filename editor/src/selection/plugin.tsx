import { Plugin, type EditorState } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import { findBlockAtY } from "../drag/block-geometry";
import { trackMouseDrag } from "../drag/pointer-drag";
import { listRenderedBlocks } from "../plugins/rendered-blocks";
import { createListenerPlugin } from "../plugins/listeners";
import { BlockSelection } from "./block-selection";
import { collapseBlockSelection, extendSelectionTo, isBlockSelected } from "./commands";
import { SelectionBar } from "./selection-bar";

function decorateSelectedBlocks(state: EditorState): DecorationSet | null {
  const { doc, selection } = state;
  if (!(selection instanceof BlockSelection)) return null;
  const decorations = listRenderedBlocks(state)
    .filter((block) => isBlockSelected(selection, block))
    .map(({ node, pos }) => Decoration.node(pos, pos + node.nodeSize, { "data-selected": "true" }));
  return DecorationSet.create(doc, decorations);
}

/** A drag that starts beside the text selects the blocks that it passes. */
function selectFromMargin(context: EditorContext, event: MouseEvent): void {
  const { binding, frame, view } = context;
  if (event.button !== 0 || (event.target !== frame.paper && event.target !== frame.page)) return;
  collapseBlockSelection(binding.state, binding.dispatch);
  if (!context.isEditable || event.clientY < view.dom.getBoundingClientRect().top) return;
  event.preventDefault();
  trackMouseDrag(frame.scroller, event, () => {
    const anchorBlock = findBlockAtY(view, event.clientY);
    if (!anchorBlock) return null;
    context.focusBody();
    binding.dispatch(
      binding.state.tr.setSelection(new BlockSelection(binding.state.doc, anchorBlock)),
    );
    return {
      update({ y }) {
        const block = findBlockAtY(view, y);
        if (block) extendSelectionTo(block)(binding.state, binding.dispatch);
      },
    };
  });
}

export function createBlockSelectionPlugins(context: EditorContext): Plugin[] {
  const appearance = new Plugin({
    props: { decorations: decorateSelectedBlocks },
    view: () => ({
      update({ state: { selection } }) {
        const hasBar = selection instanceof BlockSelection && context.config.layout === "phone";
        context.overlays.setOverlay(
          "selection-bar",
          hasBar && <SelectionBar selection={selection} />,
        );
      },
    }),
  });
  const marginSelection = createListenerPlugin((signal) => {
    const listener = (event: MouseEvent) => selectFromMargin(context, event);
    context.frame.page.addEventListener("mousedown", listener, { signal });
  });
  return [appearance, marginSelection];
}
