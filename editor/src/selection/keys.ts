import { keydownHandler } from "prosemirror-keymap";
import { Plugin, type Command } from "prosemirror-state";
import { deleteBlocks } from "../commands/arrange-blocks";
import { BlockSelection } from "./block-selection";
import { collapseBlockSelection, stepBlockSelection } from "./commands";

/** Tab indents, so keyboard users need another way out of the editor. */
const leaveEditor: Command = (state, dispatch, view) => {
  collapseBlockSelection(state, dispatch);
  view?.dom.blur();
  return true;
};

const handleKeyDown = keydownHandler({
  ArrowUp: stepBlockSelection("up", "move"),
  ArrowDown: stepBlockSelection("down", "move"),
  "Shift-ArrowUp": stepBlockSelection("up", "extend"),
  "Shift-ArrowDown": stepBlockSelection("down", "extend"),
  ArrowLeft: collapseBlockSelection,
  ArrowRight: collapseBlockSelection,
  Enter: collapseBlockSelection,
  "Shift-Enter": collapseBlockSelection,
  Backspace: deleteBlocks,
  Delete: deleteBlocks,
  Escape: leaveEditor,
});

/** The keys that apply while whole blocks are selected. */
export function createBlockSelectionKeysPlugin(): Plugin {
  return new Plugin({
    props: {
      handleKeyDown: (view, event) =>
        view.state.selection instanceof BlockSelection && handleKeyDown(view, event),
    },
    // Replacing blocks leaves a paragraph for the new content, which a cut does not have.
    appendTransaction(transactions, oldState, state) {
      const isCut = transactions.some((tr) => tr.getMeta("uiEvent") === "cut");
      if (!isCut || !(oldState.selection instanceof BlockSelection)) return null;
      const { $from } = state.selection;
      return state.tr.delete($from.before(), $from.after());
    },
  });
}
