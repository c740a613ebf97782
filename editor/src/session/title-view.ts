import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { readTitle, REMOTE_ORIGIN, setTitle } from "@sheaf/core/model";
import { keymap } from "prosemirror-keymap";
import { Schema, type Node } from "prosemirror-model";
import { EditorState, Plugin, TextSelection, type Command } from "prosemirror-state";
import { EditorView } from "prosemirror-view";
import { insertParagraph } from "../commands/split";
import type { EditorContext } from "../context";
import { findBlockAfter } from "../document/block-queries";
import { patchText } from "../document/patch";
import { createHistoryPlugin } from "../plugins/keys";

const titleSchema = new Schema({ nodes: { doc: { content: "text*" }, text: {} } });

function createTitleDoc(title: string): Node {
  return titleSchema.node("doc", null, title ? titleSchema.text(title) : []);
}

function countCodePoints(doc: Node): number {
  return [...doc.textContent].length;
}

function createLengthLimitPlugin(context: EditorContext): Plugin {
  return new Plugin({
    filterTransaction(tr, { doc }) {
      // Concurrent edits can merge to a longer title, which must remain editable.
      if (countCodePoints(tr.doc) <= Math.max(LIMITS.titleLength, countCodePoints(doc)))
        return true;
      context.send({ type: "notice", message: LIMIT_MESSAGES.titleLength });
      return false;
    },
  });
}

function createKeysPlugin(context: EditorContext): Plugin {
  const startBody: Command = () => {
    const { state, dispatch } = context.binding;
    const first = findBlockAfter(state.doc, 0)?.node;
    if (!first?.isTextblock || first.content.size) dispatch(insertParagraph(state.tr, 1));
    context.focusBody("start");
    return true;
  };
  const moveToBody =
    (direction: "down" | "right"): Command =>
    ({ selection, doc }, _dispatch, view) => {
      if (!view || !selection.empty) return false;
      const end = doc.content.size;
      const isOnLastLine = () =>
        view.coordsAtPos(selection.head).top >= view.coordsAtPos(end).top - 1;
      if (selection.head < end && !(direction === "down" && isOnLastLine())) return false;
      context.focusBody("start");
      return true;
    };
  return keymap({
    Enter: startBody,
    "Shift-Enter": startBody,
    ArrowDown: moveToBody("down"),
    ArrowRight: moveToBody("right"),
  });
}

export function pasteIntoTitle({ state, dispatch }: EditorView, text: string): void {
  const lines = text.split(/[\r\n]+/).filter(Boolean);
  dispatch(state.tr.insertText(lines.join(" ")));
}

/** Appends the title to the paper: a plain-text editor that is bound to the model's title. */
export function createTitleView(context: EditorContext): EditorView {
  const { model } = context.binding;
  const view: EditorView = new EditorView(context.frame.paper, {
    state: EditorState.create({
      doc: createTitleDoc(readTitle(model)),
      plugins: [
        createLengthLimitPlugin(context),
        createHistoryPlugin(context),
        createKeysPlugin(context),
      ],
    }),
    editable: () => context.isEditable,
    attributes: ({ doc }) => ({
      class: "page-title",
      dir: "auto",
      role: "textbox",
      enterkeyhint: "next",
      "aria-label": "Title",
      "aria-placeholder": "Untitled",
      "aria-readonly": String(!context.isEditable),
      ...(!doc.content.size && { "data-placeholder": "Untitled" }),
    }),
    handlePaste(_view, { clipboardData }) {
      pasteIntoTitle(view, clipboardData?.getData("text/plain") ?? "");
      return true;
    },
    dispatchTransaction(tr) {
      view.updateState(view.state.apply(tr));
      if (tr.docChanged) setTitle(model, view.state.doc.textContent);
    },
  });

  model.title.observe((_event, { origin }) => {
    const { tr, doc } = view.state;
    patchText(tr, 0, doc, createTitleDoc(readTitle(model)));
    if (!tr.docChanged) return;
    if (origin !== REMOTE_ORIGIN) {
      // After an undo, the caret goes to the end of the change.
      tr.mapping.maps[0]?.forEach((_from, _to, _newFrom, newTo) => {
        tr.setSelection(TextSelection.create(tr.doc, newTo)).scrollIntoView();
      });
    }
    view.updateState(view.state.apply(tr));
  });
  return view;
}
