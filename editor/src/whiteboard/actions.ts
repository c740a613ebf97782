import Maximize2 from "@lucide/icons/icons/maximize-2";
import Shapes from "@lucide/icons/icons/shapes";
import { FLAGS } from "@sheaf/core/flags";
import { wrapCommand, type EditorAction } from "../actions/action";
import { insertBlock } from "../commands/insert-block";
import type { EditorContext } from "../context";
import { getFirstBlockId } from "../selection/commands";
import { findSelectedBoardId, getLauncher, openSelectedWhiteboard } from "./launcher";

function insertWhiteboard(context: EditorContext): void {
  const { binding } = context;
  insertBlock({ type: "whiteboard", props: {}, runs: null })(binding.state, binding.dispatch);
  // The caret is now in the paragraph after the new block, unless a limit refused the edit.
  const { model, state } = binding;
  const caretIndex = model.getBlockIndex(getFirstBlockId(state.selection) ?? "");
  const boardId = model.getBlockIds()[caretIndex - 1];
  if (boardId && model.readBlock(boardId).elements) void getLauncher(context).openCanvas(boardId);
}

export const WHITEBOARD_ACTIONS: EditorAction[] = [
  {
    id: "whiteboard",
    label: "Whiteboard",
    icon: Shapes,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["canvas", "draw", "sketch", "diagram", "sticky"],
    isEnabled: () => FLAGS.whiteboard_enabled,
    run: insertWhiteboard,
  },
  {
    id: "openWhiteboard",
    label: "Open whiteboard",
    icon: Maximize2,
    group: "Whiteboard",
    surfaces: ["context"],
    allowsReadOnly: true,
    isEnabled: (state) => findSelectedBoardId(state) !== null,
    run: wrapCommand(openSelectedWhiteboard),
  },
];
