import type { BufferedKey, ClipboardContent } from "@sheaf/core/editor-messages";
import { Selection } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import { pasteContent } from "../clipboard/paste";
import type { EditorContext } from "../context";
import { pasteIntoTitle } from "../session/title-view";
import { insertParagraph } from "./split";

/** Each Backspace removes the key before it, and never text that the user had not seen yet. */
function applyBackspaces(keys: readonly BufferedKey[]): BufferedKey[] {
  const remainingKeys: BufferedKey[] = [];
  for (const key of keys) {
    if (key !== "Backspace") remainingKeys.push(key);
    else if (typeof remainingKeys.at(-1) === "string") remainingKeys.pop();
  }
  return remainingKeys;
}

/** Runs the handlers of a real key press, so that Markdown shorthand and menus work. */
function typeKey(view: EditorView, key: string): void {
  const event = new KeyboardEvent("keydown", { key });
  if (view.someProp("handleKeyDown", (handle) => handle(view, event)) || key === "Enter") return;
  const { from, to } = view.state.selection;
  const createInsertion = () =>
    view.state.tr.insertText(key).setMeta("uiEvent", "input").scrollIntoView();
  if (view.someProp("handleTextInput", (handle) => handle(view, from, to, key, createInsertion)))
    return;
  view.dispatch(createInsertion());
}

function pasteAtCaret({ view, titleView, config }: EditorContext, content: ClipboardContent): void {
  if (titleView.hasFocus()) pasteIntoTitle(titleView, content.text);
  else view.dispatch(pasteContent(view.state.tr, content, config));
}

function focusEmptyLastLine(context: EditorContext): void {
  context.focusBody("end");
  const { selection, doc, tr } = context.view.state;
  if (selection.$from.parent.content.size === 0) return;
  context.view.dispatch(insertParagraph(tr, doc.content.size - 1));
}

/** Types `keys` at the caret or else at the page's end. */
export function typeKeys(context: EditorContext, keys: readonly BufferedKey[]): void {
  const { view, titleView, isEditable } = context;
  const remainingKeys = applyBackspaces(keys);
  const hasText = remainingKeys.some((key) => key !== "Enter" && key !== " ");
  if (!isEditable) return;
  if (!titleView.hasFocus()) {
    // Enter or Space alone is a second press of the button that opened the document.
    if (!hasText) return;
    const { selection, doc } = view.state;
    const isPlaced = view.hasFocus() || !selection.eq(Selection.atStart(doc));
    if (isPlaced && selection.empty) context.focusBody();
    else focusEmptyLastLine(context);
  }
  for (const key of remainingKeys) {
    if (typeof key === "string") typeKey(titleView.hasFocus() ? titleView : view, key);
    else pasteAtCaret(context, key);
  }
}
