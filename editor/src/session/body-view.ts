import type { EditorConfig } from "@sheaf/core/editor-messages";
import { EditorView, type EditorProps } from "prosemirror-view";
import type { EditorContext } from "../context";
import { createBodyPlugins } from "../plugins";

const CARET_MARGIN = 32;

/** Keeps the caret clear of the viewport's edges, and of whatever covers the lower one. */
export function getScrollProps({ bottomInset }: EditorConfig): EditorProps {
  const margins = { top: CARET_MARGIN, bottom: CARET_MARGIN + bottomInset, left: 0, right: 0 };
  return { scrollMargin: margins, scrollThreshold: margins };
}

/** Appends the document body to the paper. */
export function createBodyView(context: EditorContext): EditorView {
  const { binding, frame, isEditable } = context;
  binding.setPlugins(createBodyPlugins(context));
  return new EditorView(frame.paper, {
    ...getScrollProps(context.config),
    state: binding.state,
    dispatchTransaction: binding.dispatch,
    editable: () => isEditable,
    attributes: {
      class: "editor-body",
      role: "textbox",
      "aria-label": "Document body",
      "aria-multiline": "true",
      "aria-readonly": String(!isEditable),
    },
  });
}
