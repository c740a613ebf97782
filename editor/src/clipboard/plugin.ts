import type { ClipboardContent } from "@sheaf/core/editor-messages";
import { Plugin, Selection } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import { deleteSelectedContent } from "../commands/delete-selection";
import type { EditorContext } from "../context";
import { serializeSelection } from "./copy";
import { pasteContent } from "./paste";

function readDataTransfer(data: DataTransfer): ClipboardContent {
  // The HTML from VS Code is only its text with syntax colours.
  const html = data.types.includes("vscode-editor-data") ? "" : data.getData("text/html");
  return { html, text: data.getData("text/plain") || data.getData("text/uri-list") };
}

function copySelection(
  { state }: EditorView,
  event: ClipboardEvent,
  context: EditorContext,
): boolean {
  if (state.selection.empty || !event.clipboardData) return false;
  const { html, text } = serializeSelection(state.selection, context);
  event.clipboardData.setData("text/html", html);
  event.clipboardData.setData("text/plain", text);
  event.preventDefault();
  return true;
}

/** Replaces ProseMirror's clipboard handling, so that foreign HTML never becomes DOM. */
export function createClipboardPlugin(context: EditorContext): Plugin {
  let isPlainText = false;
  return new Plugin({
    props: {
      handleDOMEvents: {
        keydown(_view, event) {
          isPlainText = event.shiftKey && (event.ctrlKey || event.metaKey) && event.code === "KeyV";
        },
        copy: (view, event) => copySelection(view, event, context),
        cut(view, event) {
          if (!copySelection(view, event, context)) return false;
          view.dispatch(
            deleteSelectedContent(view.state.tr).scrollIntoView().setMeta("uiEvent", "cut"),
          );
          return true;
        },
        paste(view, event) {
          if (!event.clipboardData) return false;
          event.preventDefault();
          const options = { origin: context.config.origin, isPlainText };
          isPlainText = false;
          view.dispatch(
            pasteContent(view.state.tr, readDataTransfer(event.clipboardData), options),
          );
          return true;
        },
        drop(view, event) {
          const target = view.posAtCoords({ left: event.clientX, top: event.clientY });
          if (view.dragging || !event.dataTransfer || !target) return false;
          event.preventDefault();
          const tr = view.state.tr.setSelection(Selection.near(view.state.doc.resolve(target.pos)));
          view.dispatch(pasteContent(tr, readDataTransfer(event.dataTransfer), context.config));
          view.focus();
          return true;
        },
      },
    },
  });
}
