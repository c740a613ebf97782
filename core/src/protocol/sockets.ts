// Messages of /ws/sync and /ws/doc/<id>, as JSON text frames.
import type { ChangeResult } from "./changes";
import type { Cursor, PresenceMessage } from "./presence";

export const CLOSE_CODES = {
  invalidMessage: 4400,
  unauthenticated: 4401,
  /** The document is unknown, or the user cannot read it (any more). */
  forbidden: 4403,
  outdated: 4426,
} as const;

/** The first message on either socket, since a token must never appear in a URL. */
export interface AuthenticateMessage {
  type: "authenticate";
  token: string;
  protocolVersion?: number;
}

/** Browsers cannot send ping frames, and need to notice a dead connection. */
export interface PingMessage {
  type: "ping";
}

export interface PongMessage {
  type: "pong";
}

export type FeedClientMessage = AuthenticateMessage | PingMessage;
export type FeedServerMessage = { type: "ready" } | { type: "feed_changed" } | PongMessage;

export type RoomClientMessage =
  | AuthenticateMessage
  | PingMessage
  | { type: "block_changed"; changeId: string; update: string }
  | ({ type: "presence" } & Cursor);

/** Revisions are announced in order, after their commit, and before the sender's `result`. */
export type RoomServerMessage =
  | { type: "ready"; revision: number }
  /**
   * Consecutive revisions, one per update, that end at `revision`.
   * A socket that sent all of them gets only its results.
   */
  | { type: "block_changed"; revision: number; updates: string[] }
  /** A revision that has to be pulled: a record, or an update too large for the socket. */
  | { type: "revision_changed"; revision: number }
  /** Like "revision_changed", for a revision that is a new comment. */
  | { type: "comment_added"; revision: number }
  | PresenceMessage
  | { type: "result"; result: ChangeResult }
  | PongMessage;
