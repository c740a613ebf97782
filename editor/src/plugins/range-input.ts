import { Plugin } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import { deleteSelectedContent } from "../commands/delete-selection";

function replaceBlockRange({ state, dispatch }: EditorView, text: string): boolean {
  const { $from, $to, empty } = state.selection;
  if (empty || ($from.sameParent($to) && $from.parent.isTextblock)) return false;
  const tr = $from.parent.isTextblock || !text ? deleteSelectedContent(state.tr) : state.tr;
  if (text) tr.insertText(text);
  dispatch(tr.scrollIntoView());
  return true;
}

/**
 * Handles input that replaces several blocks. For a virtual keyboard or dictation, ProseMirror
 * would read the result from the DOM, which lacks the chunks that are not rendered.
 */
export function createRangeInputPlugin(): Plugin {
  return new Plugin({
    props: {
      handleTextInput: (view, _from, _to, text) => replaceBlockRange(view, text),
      handleDOMEvents: {
        compositionstart: (view) => void replaceBlockRange(view, ""),
        beforeinput(view, event) {
          const isTextInput =
            event.cancelable && /^(insertText$|deleteContent)/.test(event.inputType);
          if (isTextInput && replaceBlockRange(view, event.data ?? "")) event.preventDefault();
          return event.defaultPrevented;
        },
      },
    },
  });
}
