/** Names what a query depends on. A screen runs its query again when one of its topics changes. */
export type Topic =
  | "user"
  | "spaces"
  | "preferences"
  | "invitations"
  | "members"
  /** Any document's record, role or summary. */
  | "documents"
  /** Any document's block rows. */
  | "blocks"
  /** The outbox or the connection. */
  | "sync";

/** Something that sync did and that the user has to be told. */
export interface Notice {
  kind: "recovered" | "refused" | "trashed" | "storage";
  message: string;
  /** The page to offer opening. */
  documentId?: string;
}

/** Events are emitted only after the change is committed, and survive structured cloning. */
export type ClientEvent =
  | { type: "changed"; topics: Topic[] }
  | { type: "notice"; notice: Notice }
  /** For the sessions that have the document open, except `sourceSessionId`. */
  | { type: "updates"; documentId: string; updates: Uint8Array[]; sourceSessionId: string | null }
  /** The local bytes were discarded or first arrived. Open the document again, in a new session. */
  | { type: "reset"; documentId: string };
