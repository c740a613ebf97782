import type { AssistantEdit } from "@sheaf/core/assistant";
import type { EditorCommand } from "@sheaf/core/editor-messages";
import { getRowBlockId, setPageProps } from "@sheaf/core/model";
import { Selection } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import { runAction } from "../actions/action";
import { runCollaborationCommand } from "../collaboration/commands";
import { typeKeys } from "../commands/type-keys";
import type { EditorContext } from "../context";
import { findBlockById, listBlocks } from "../document/block-queries";
import { countText } from "../document/word-count";
import { openFind } from "../find/find-state";
import { setPageCaption } from "../page-style/page-caption";
import { openPageStyle } from "../page-style/page-header";
import { moveBlocksById, setOutlineWatched } from "../view/outline";
import { getLauncher } from "../whiteboard/launcher";

function revealBlock({ binding }: EditorContext, view: EditorView, blockId: string): void {
  // A block that was joined onto another is revealed as part of that one.
  const currentId = binding.model.store.layout.findBlock(getRowBlockId(blockId))?.id;
  const { doc, tr } = view.state;
  const block = currentId && findBlockById(doc, currentId);
  if (!block) return;
  view.dispatch(tr.setSelection(Selection.near(doc.resolve(block.pos)))); // This renders its chunk.
  const dom = view.nodeDOM(block.pos);
  if (dom instanceof Element) dom.scrollIntoView({ block: "center" });
}

function selectFirstBlank({ state: { doc, tr }, dispatch }: EditorView): void {
  const blank = listBlocks(doc).find(({ node }) => node.isTextblock && node.content.size === 0);
  const selection = blank ? Selection.near(doc.resolve(blank.pos)) : Selection.atEnd(doc);
  // A typed key would replace a selected block.
  if (selection.empty) dispatch(tr.setSelection(selection));
}

function blurEditor({ frame }: EditorContext): void {
  const element = document.activeElement;
  if (element instanceof HTMLElement && frame.scroller.contains(element)) element.blur();
}

function sendTextCounts(context: EditorContext): void {
  const { doc, selection } = context.binding.state;
  context.send({
    type: "textCounts",
    page: countText(doc.content),
    selection: selection.empty ? null : countText(selection.content().content),
  });
}

function applyAssistantEdit(context: EditorContext, view: EditorView, edit: AssistantEdit): void {
  const insertedIds = context.isEditable ? context.assistant.applyEdit(edit) : null;
  if (!insertedIds) {
    context.send({ type: "notice", message: "This page was reloaded. Ask the assistant again." });
  } else if (insertedIds[0]) {
    revealBlock(context, view, insertedIds[0]);
  }
}

export function runHostCommand(
  context: EditorContext,
  view: EditorView,
  command: EditorCommand,
): void {
  switch (command.name) {
    case "runAction":
      return void runAction(context, command.id);
    case "watchOutline":
      return view.dispatch(setOutlineWatched(view.state.tr, command.isWatched));
    case "moveBlocks":
      return void moveBlocksById(command.move)(view.state, view.dispatch);
    case "setPageProps":
      if (context.isEditable) setPageProps(context.binding.model, command.props);
      return;
    case "focus":
      if (command.target === "blank") selectFirstBlank(view);
      return command.target === "title" ? context.focusTitle() : context.focusBody();
    case "typeKeys":
      return typeKeys(context, command.keys);
    case "closePopup":
      return context.overlays.closePopup();
    case "blur":
      return blurEditor(context);
    case "closeWhiteboard":
      return getLauncher(context).closeCanvas();
    case "openFind":
      return void openFind(view.state, view.dispatch);
    case "openPageStyle":
      return openPageStyle(context);
    case "setCaption":
      return setPageCaption(context.frame, command.caption);
    case "countText":
      return sendTextCounts(context);
    case "revealBlock":
      return revealBlock(context, view, command.blockId);
    case "captureAssistantSource": {
      const source = context.assistant.captureSource(command.scope);
      return context.send({ type: "assistantSource", source });
    }
    case "applyAssistantEdit":
      return applyAssistantEdit(context, view, command.edit);
    case "setAssetStatuses":
      return context.assets.setStatuses(command.statuses);
    case "setThreads":
    case "activateThread":
    case "setPresence":
    case "revealPerson": {
      const blockId = runCollaborationCommand(context, view, command);
      if (blockId) revealBlock(context, view, blockId);
      return;
    }
    default:
      return command satisfies never;
  }
}
