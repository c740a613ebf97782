import { Plugin } from "prosemirror-state";

/**
 * Handles input from a virtual keyboard or dictation that replaces several blocks. ProseMirror
 * would read the result from the DOM, which lacks the chunks that are not rendered.
 */
export function createRangeInputPlugin(): Plugin {
  return new Plugin({
    props: {
      handleDOMEvents: {
        beforeinput({ state, dispatch }, event) {
          const { $from, $to, empty } = state.selection;
          if (empty || ($from.sameParent($to) && $from.parent.isTextblock)) return false;
          if (!event.cancelable || !/^(insertText$|deleteContent)/.test(event.inputType))
            return false;
          event.preventDefault();
          dispatch(state.tr.insertText(event.data ?? "").scrollIntoView());
          return true;
        },
      },
    },
  });
}
