import type { JsonObject } from "@sheaf/core/blocks";
import type { RecordEntity, Records } from "@sheaf/core/records";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Topic } from "../api";
import { comments, reactions } from "../comments/schema";
import { documents, invitations, members, preferences, spaces } from "../database/schema";
import { versions } from "../history/schema";
import { notifications } from "../inbox/schema";
import { publicLinks } from "../sharing/schema";

interface EntityDefinition<Record> {
  /** The table that screens read. It takes the record's fields that it has columns for. */
  table: SQLiteTable & { id: SQLiteColumn };
  topic: Topic;
  /** It leaves the device with its document. */
  belongsToDocument?: true;
  /** Translates a pending change's fields to the record's, where they differ. */
  toRecordFields?(fields: JsonObject, changedAt: number): Partial<Record>;
}

export const ENTITIES: { [Entity in RecordEntity]: EntityDefinition<Records[Entity]> } = {
  space: { table: spaces, topic: "spaces" },
  document: {
    table: documents,
    topic: "documents",
    belongsToDocument: true,
    toRecordFields: ({ isTrashed, editedAt, ...fields }, changedAt) =>
      isTrashed === undefined ? fields : { ...fields, deletedAt: isTrashed ? changedAt : null },
  },
  preference: { table: preferences, topic: "preferences" },
  member: { table: members, topic: "members", belongsToDocument: true },
  version: { table: versions, topic: "versions", belongsToDocument: true },
  invitation: { table: invitations, topic: "invitations" },
  comment: { table: comments, topic: "comments", belongsToDocument: true },
  reaction: { table: reactions, topic: "comments", belongsToDocument: true },
  notification: { table: notifications, topic: "notifications", belongsToDocument: true },
  publicLink: { table: publicLinks, topic: "publicLinks", belongsToDocument: true },
};
