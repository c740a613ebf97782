/** Consecutive content revisions of one document that end at `revision`. */
export interface UpdatesEvent {
  type: "updates";
  documentId: string;
  revision: number;
  /** Base64. */
  updates: string[];
  /** The socket that sent every one of the updates, if there is one. */
  connectionId?: string;
}

/** What a committed transaction tells the sockets and background jobs of every process. */
export type CommitEvent =
  | UpdatesEvent
  | { type: "revision"; documentId: string; revision: number; messageType?: "comment_added" }
  | { type: "feed"; userIds: string[] }
  | { type: "access_revoked"; userId: string; documentIds: string[] }
  | { type: "sessions_revoked"; sessionIds: string[] }
  /** Events of other processes could not be read, so open sockets may have missed some. */
  | { type: "gap" };

export type CommitListener = (event: CommitEvent) => void;
