import Copy from "@lucide/icons/icons/copy";
import Link from "@lucide/icons/icons/link";
import Redo2 from "@lucide/icons/icons/redo-2";
import Undo2 from "@lucide/icons/icons/undo-2";
import { formatDocumentPath } from "@sheaf/core/blocks";
import type { EditorState } from "prosemirror-state";
import { serializeSelection } from "../clipboard/copy";
import type { EditorContext } from "../context";
import { getFirstBlockId } from "../selection/commands";
import { BlockSelection } from "../selection/block-selection";
import type { EditorAction } from "./action";

function hasStoredBlock({ selection }: EditorState): boolean {
  return getFirstBlockId(selection) !== null;
}

/** Without selected text, copies the caret's block. */
function copySelection(context: EditorContext): void {
  const { selection } = context.binding.state;
  const range = selection.empty ? BlockSelection.cover(selection) : selection;
  if (!range) return;
  context.send({ type: "copy", ...serializeSelection(range, context), confirmation: "Copied" });
}

function copyBlockLink(context: EditorContext): void {
  const { binding, config, documentId } = context;
  const path = formatDocumentPath({
    documentId,
    blockId: getFirstBlockId(binding.state.selection),
  });
  context.send({ type: "copy", text: config.origin + path, confirmation: "Link copied" });
}

export const EDITING_ACTIONS: EditorAction[] = [
  {
    id: "undo",
    label: "Undo",
    icon: Undo2,
    group: "Edit",
    surfaces: [],
    shortcut: "Mod+Z",
    isEnabled: (_state, { binding }) => binding.history.undoManager.canUndo(),
    run: (context) => context.applyHistoryStep("undo"),
  },
  {
    id: "redo",
    label: "Redo",
    icon: Redo2,
    group: "Edit",
    surfaces: [],
    shortcut: "Mod+Shift+Z",
    isEnabled: (_state, { binding }) => binding.history.undoManager.canRedo(),
    run: (context) => context.applyHistoryStep("redo"),
  },
  {
    id: "copy",
    label: "Copy",
    icon: Copy,
    group: "Edit",
    surfaces: ["context"],
    allowsReadOnly: true,
    isEnabled: hasStoredBlock,
    run: copySelection,
  },
  {
    id: "copyBlockLink",
    label: "Copy link to block",
    icon: Link,
    group: "Edit",
    surfaces: ["context"],
    allowsReadOnly: true,
    isEnabled: hasStoredBlock,
    run: copyBlockLink,
  },
];
