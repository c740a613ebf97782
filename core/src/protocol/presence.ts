/** Where a person is in a document. Both fields are null while they only look at it. */
export interface Cursor {
  cursorBlockId: string | null;
  /** Yjs relative positions, as the editor encodes them. */
  selection: string | null;
}

export const NO_CURSOR: Cursor = { cursorBlockId: null, selection: null };

/** One socket in a room. The server takes `userId` and `name` from its session. */
export interface Presence extends Cursor {
  connectionId: string;
  userId: string;
  name: string;
}

/** As one device shows it. */
export interface ColoredPresence extends Presence {
  colorIndex: number;
}

/** Sent only to sockets that have sent their own presence. */
export type PresenceMessage =
  ({ type: "presence" } & Presence) | { type: "presence_left"; connectionId: string };
