import type { CollaborationCommand } from "@sheaf/core/editor-messages";
import type { EditorView } from "prosemirror-view";
import type { EditorContext } from "../context";
import { findCurrentBlock } from "./comment-anchors";
import { commentsKey } from "./comments-plugin";
import { presenceKey } from "./presence-plugin";

function isBlockInView(
  { binding, frame }: EditorContext,
  view: EditorView,
  blockId: string,
): boolean {
  const block = findCurrentBlock(binding.model, view.state.doc, blockId);
  const dom = block && view.nodeDOM(block.pos);
  if (!(dom instanceof Element)) return false;
  const { top, bottom } = dom.getBoundingClientRect();
  const viewport = frame.scroller.getBoundingClientRect();
  return bottom > viewport.top && top < viewport.bottom;
}

/** Returns the id of a block to scroll to, if there is one. */
export function runCollaborationCommand(
  context: EditorContext,
  view: EditorView,
  command: CollaborationCommand,
): string | null {
  const comments = commentsKey.getState(view.state);
  const presence = presenceKey.getState(view.state);
  if (!comments || !presence) throw new Error("The view lacks the comments or presence plugin");

  switch (command.name) {
    case "setThreads":
      if (comments.index.isEmpty && command.threads.length === 0) return null;
      comments.setThreads(command.threads);
      view.dispatch(view.state.tr);
      return null;
    case "activateThread": {
      if (comments.activeThreadId === null && command.threadId === null) return null;
      comments.activeThreadId = command.threadId;
      view.dispatch(view.state.tr);
      const blockId = command.threadId && comments.index.findBlockId(command.threadId);
      return blockId && !isBlockInView(context, view, blockId) ? blockId : null;
    }
    case "setPresence":
      if (presence.people.length === 0 && command.people.length === 0) return null;
      presence.people = command.people;
      view.dispatch(view.state.tr);
      return null;
    case "revealPerson":
      return (
        presence.people.find((person) => person.connectionId === command.connectionId)
          ?.cursorBlockId ?? null
      );
  }
}
