import type { Cursor, ColoredPresence } from "../protocol";
import type { CommentAnchor } from "../records";

/** The editor action that sends "commentRequested", for the selection or else the caret's block. */
export const COMMENT_ACTION = { id: "comment", shortcut: "Mod+Shift+M" };

export interface ThreadAnchor extends CommentAnchor {
  id: string;
}

export type CollaborationCommand =
  /** Replaces the threads that are highlighted. */
  | { name: "setThreads"; threads: ThreadAnchor[] }
  /** Emphasises a thread's highlight, and scrolls to it if it is out of view. */
  | { name: "activateThread"; threadId: string | null }
  | { name: "setPresence"; people: ColoredPresence[] }
  | { name: "revealPerson"; connectionId: string };

export type CollaborationMessage =
  | { type: "cursorMoved"; sessionId: string; cursor: Cursor }
  | { type: "commentRequested"; sessionId: string; anchor: CommentAnchor }
  | { type: "threadPressed"; sessionId: string; threadId: string }
  /** `attachedIds` are in document order. The text of `detachedIds` is gone. */
  | { type: "threadsPlaced"; sessionId: string; attachedIds: string[]; detachedIds: string[] };
