import { BLOCK_TYPES } from "@sheaf/core/blocks";
import { chainCommands, selectAll } from "prosemirror-commands";
import { keydownHandler, keymap } from "prosemirror-keymap";
import { Plugin, Selection, type Command } from "prosemirror-state";
import { createActionKeymap } from "../actions/keymap";
import type { HistoryDirection } from "../binding/history";
import { BLOCK_DEFINITIONS } from "../blocks";
import { deleteSelection } from "../commands/delete-selection";
import {
  clearBlockFormat,
  findBlockWithCaretAt,
  joinBackward,
  joinForward,
} from "../commands/join";
import { insertLineBreak, leaveEmptyBlock, splitBlock } from "../commands/split";
import type { EditorContext } from "../context";
import { BLOCK_DEPTH, countBlocks, getBlockEnd } from "../document/block-queries";
import { createBlockSelectionKeysPlugin } from "../selection/keys";

/** The title and the body share one history, so both use this plugin. */
export function createHistoryPlugin(context: Pick<EditorContext, "applyHistoryStep">): Plugin {
  const applyStep = (direction: HistoryDirection) => {
    context.applyHistoryStep(direction);
    return true;
  };
  return new Plugin({
    props: {
      handleKeyDown: keydownHandler({
        "Mod-z": () => applyStep("undo"),
        "Mod-Shift-z": () => applyStep("redo"),
        "Mod-y": () => applyStep("redo"),
      }),
      handleDOMEvents: {
        // The Edit menu and the undo gestures of iOS.
        beforeinput(_view, event) {
          if (!event.inputType.startsWith("history")) return false;
          event.preventDefault();
          return applyStep(event.inputType === "historyUndo" ? "undo" : "redo");
        },
      },
    },
  });
}

const KEY_HANDLERS_BY_TYPE = new Map<string, ReturnType<typeof keydownHandler>>(
  BLOCK_TYPES.map((type) => [type, keydownHandler(BLOCK_DEFINITIONS[type].keys ?? {})]),
);

function createBlockKeysPlugin(): Plugin {
  return new Plugin({
    props: {
      handleKeyDown(view, event) {
        const { $from } = view.state.selection;
        if ($from.depth < BLOCK_DEPTH) return false;
        return KEY_HANDLERS_BY_TYPE.get($from.node(BLOCK_DEPTH).type.name)?.(view, event);
      },
    },
  });
}

export function createKeyPlugins(context: EditorContext): Plugin[] {
  const moveToTitle =
    (direction: "up" | "left"): Command =>
    ({ doc, selection }, _dispatch, view) => {
      const { $from } = Selection.atStart(doc);
      const isAtStart = selection.$from.parent.isTextblock
        ? selection.$from.sameParent($from) && view?.endOfTextblock(direction)
        : selection.from <= $from.pos;
      if (!selection.empty || !isAtStart) return false;
      context.focusTitle();
      return true;
    };

  /** Follows `joinBackward`, so it applies only to the first block. */
  const deleteToTitle: Command = (state, dispatch) => {
    const block = findBlockWithCaretAt(state, "start");
    if (!block) return false;
    if (!block.node.content.size && countBlocks(state.doc) > 1) {
      dispatch?.(state.tr.delete(block.pos, getBlockEnd(block)));
    }
    context.focusTitle();
    return true;
  };

  const deleteBackward = chainCommands(
    deleteSelection,
    clearBlockFormat,
    joinBackward,
    deleteToTitle,
  );
  const deleteForward = chainCommands(deleteSelection, joinForward);
  const generalKeys = keymap({
    Enter: chainCommands(leaveEmptyBlock, splitBlock),
    "Shift-Enter": insertLineBreak,
    Backspace: deleteBackward,
    "Shift-Backspace": deleteBackward,
    "Mod-Backspace": deleteBackward,
    "Alt-Backspace": deleteBackward,
    Delete: deleteForward,
    "Mod-Delete": deleteForward,
    "Alt-Delete": deleteForward,
    ArrowUp: moveToTitle("up"),
    ArrowLeft: moveToTitle("left"),
    "Mod-a": selectAll,
  });
  return [
    createHistoryPlugin(context),
    createBlockSelectionKeysPlugin(),
    createBlockKeysPlugin(),
    generalKeys,
    createActionKeymap(context),
  ];
}
