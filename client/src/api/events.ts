import type { PlanLimitName } from "@sheaf/core/plans";
import type { ColoredPresence } from "@sheaf/core/protocol";
import type { Progress } from "@sheaf/formats/progress";

/** Names what a query depends on. A screen runs its query again when one of its topics changes. */
export const TOPICS = [
  "user",
  "spaces",
  "preferences",
  /** Preferences of this device only. */
  "localPreferences",
  "invitations",
  "members",
  "versions",
  /** An editor changed a checklist item. Task lists follow `TASK_TOPICS`. */
  "tasks",
  "comments",
  "notifications",
  "publicLinks",
  /** Any file's upload or download. */
  "assets",
  /** Content of closed documents has arrived. */
  "pulls",
  /** Any document's record, role or appearance. */
  "documents",
  /** Any document's block rows or preview. It changes with every keystroke. */
  "blocks",
  /** Follows "blocks", at most once a second. */
  "usage",
  /** The queue of support messages. */
  "support",
  /** The outbox or the connection. */
  "sync",
] as const;
export type Topic = (typeof TOPICS)[number];

export const TASK_TOPICS: readonly Topic[] = ["tasks", "documents", "members", "preferences"];
export const USAGE_TOPICS: readonly Topic[] = ["usage", "documents", "user"];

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
  /** A command met a limit of the user's plan. It also rejects. */
  | { type: "limit"; limit: PlanLimitName; message: string }
  /** The assistant's answer so far. */
  | { type: "answer"; requestId: string; text: string }
  /** For the sessions that have the document open, except `sourceSessionId`. */
  | { type: "updates"; documentId: string; updates: Uint8Array[]; sourceSessionId: string | null }
  /** The bytes were discarded or first arrived, or the role changed. Open the document again, in a new session. */
  | { type: "reset"; documentId: string }
  /** The other people who are in an open document now. */
  | { type: "presence"; documentId: string; people: ColoredPresence[] }
  /** How far an import or export has come. */
  | { type: "progress"; jobId: string; progress: Progress }
  /** Browser only: another tab's worker took over. Call `content.open` again for each session. */
  | { type: "reconnected" };
