import { number, object, string } from "yup";
import { SYNC_LIMITS } from "../limits";
import { idSchema } from "./fields";

export const VERSION_REASONS = [
  /** After some minutes of editing, or on closing. */
  "edit",
  /** What a document held before its first edit. */
  "original",
  /** A device's own side, before it merged others' updates into its offline edits. */
  "merge",
  /** The state that a restore replaced. */
  "restore",
] as const;
export type VersionReason = (typeof VERSION_REASONS)[number];

/** An entry of a document's history. `GET /versions/<id>` returns its snapshot. */
export interface VersionRecord {
  id: string;
  version: number;
  documentId: string;
  authorId: string;
  /** Empty until the server has the record. */
  authorName: string;
  reason: VersionReason;
  contentHash: string;
  /** By the author's clock. Retention counts from when the server received it. */
  createdAt: number;
}

export const versionFieldsSchema = object({
  documentId: idSchema.optional(),
  reason: string().strict().oneOf(VERSION_REASONS),
  contentHash: idSchema.optional(),
  createdAt: number().strict().integer().min(0).max(Date.UTC(9999, 0)),
  snapshot: string().strict().max(SYNC_LIMITS.updateBytes),
});
