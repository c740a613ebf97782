import type { ResolvedPos } from "prosemirror-model";
import { Plugin, TextSelection, type EditorState, type Selection } from "prosemirror-state";
import { Decoration, DecorationSet, type EditorView } from "prosemirror-view";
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

/** Stands in for the browser's highlight, which a focused field in a popup takes away. */
function decorateSelectedText({ doc, selection }: EditorState): DecorationSet | null {
  if (!(selection instanceof TextSelection) || selection.empty) return null;
  return DecorationSet.create(doc, [
    Decoration.inline(selection.from, selection.to, { class: "popup-target" }),
  ]);
}

/** ProseMirror would read the DOM range of a block selection back as selected text. */
function keepBlockSelection(
  { state: { selection } }: EditorView,
  $anchor: ResolvedPos,
  $head: ResolvedPos,
): Selection | null {
  if (!(selection instanceof BlockSelection)) return null;
  const coveredText = TextSelection.between(selection.$from, selection.$to);
  return coveredText.eq(TextSelection.between($anchor, $head)) ? selection : null;
}

/** A click ends a block selection or, with Shift, extends it. */
function handleBodyPress(view: EditorView, event: MouseEvent): boolean {
  const { state, dispatch } = view;
  if (event.button !== 0 || !(state.selection instanceof BlockSelection)) return false;
  const block = event.shiftKey && findBlockAtY(view, event.clientY, event.clientX);
  (block ? extendSelectionTo(block) : collapseBlockSelection)(state, dispatch);
  if (block) event.preventDefault();
  return event.defaultPrevented;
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
  const bodySelection = new Plugin({
    props: {
      decorations: (state) =>
        decorateSelectedBlocks(state) ??
        (context.overlays.hasPopup ? decorateSelectedText(state) : null),
      createSelectionBetween: keepBlockSelection,
      handleDOMEvents: { mousedown: handleBodyPress },
    },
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
  return [bodySelection, marginSelection];
}
