// What a device sends: PUT and DELETE /sync/{entity}/{id} carry one change, POST /sync many.
import type { Records, WritableEntity, WritableFields } from "../records";

/**
 * A Yjs update of the document `id`, in base64. Applying it twice is harmless.
 * A "restore" is content that is sent again in a new epoch, and does not count as an edit.
 */
export interface ContentChange {
  entity: "content";
  op: "upsert" | "restore";
  id: string;
  changeId: string;
  update: string;
}

/**
 * `version` is the record version that the change is based on; 0 creates the record.
 * The `changeId` of the last accepted change is answered "done" again without effect.
 * A "restore" holds all fields and the version that the record had in an earlier epoch. It applies
 * if the server lacks the record or has a lower version.
 */
export type RecordChange<Entity extends WritableEntity = WritableEntity> = {
  [Each in Entity]: {
    entity: Each;
    op: "upsert" | "delete" | "restore";
    id: string;
    changeId: string;
    version: number;
    fields: WritableFields<Each>;
  };
}[Entity];

export type Change = ContentChange | RecordChange;

export const RETRY_CODES = [
  /** `version` is not the current one. The result carries the current record. */
  "conflict",
  /** The server has never seen the record, its parent or its space. */
  "missing",
  /** An earlier change with the same `id` in this request was answered "retry". */
  "blocked",
  /** The write queue is full, or the database could not commit. */
  "unavailable",
  /** The owner of a new document is past twice the blocks of their plan. */
  "block_limit",
] as const;
export type RetryCode = (typeof RETRY_CODES)[number];

/** The only answers that make a device drop a change. */
export const REFUSAL_CODES = [
  "forbidden",
  /** The record was deleted for good. */
  "gone",
  "invalid",
  "cycle",
  "too_deep",
  "too_large",
  /** A move would give a page more collaborators than its owner's plan allows. */
  "collaborator_limit",
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export type ChangeResult = { changeId: string } & (
  | {
      status: "done";
      /** For a record change: the current record, or null once deleted. */
      record?: Records[WritableEntity] | null;
      /** For a content change: the document revision that it became. */
      revision?: number;
      /** The document is in Trash, and its retention period has restarted. */
      isInTrash?: true;
    }
  | { status: "retry"; code: RetryCode; record?: Records[WritableEntity] }
  | { status: "refused"; code: RefusalCode; message: string }
);

/** POST /sync. Changes apply in order, and each succeeds or fails alone. */
export interface PushRequest {
  changes: Change[];
}

export interface PushResponse {
  results: ChangeResult[];
}

/** The body of every 4xx and 5xx response that is not a `ChangeResult`. */
export interface ErrorResponse {
  code: string;
  message: string;
}
