import type { Queries } from "../tables";
import { addWritableRecordColumns, belongsTo, primaryKey, required } from "./columns";

export async function createCommentTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("comments")
    .$call(addWritableRecordColumns)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("parentCommentId", "text")
    // No foreign key: like their edits, people's comments outlive their accounts.
    .addColumn("authorId", "text", required)
    .addColumn("blockId", "text")
    .addColumn("range", "text")
    .addColumn("quote", "text", required)
    .addColumn("body", "text", required)
    .addColumn("mentions", "text", required)
    .addColumn("resolved", "integer", required)
    .addColumn("isEdited", "integer", required)
    .addColumn("isDeleted", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("commentsByThread")
    .on("comments")
    .columns(["documentId", "parentCommentId"])
    .execute();

  await schema
    .createTable("reactions")
    .$call(addWritableRecordColumns)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("commentId", "text", required)
    .addColumn("userId", "text", required)
    .addColumn("emoji", "text", required)
    .addColumn("isActive", "integer", required)
    .execute();
  await schema.createIndex("reactionsByDocument").on("reactions").column("documentId").execute();
}

export async function createInboxTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("notifications")
    .$call(addWritableRecordColumns)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("kind", "text", required)
    .addColumn("blockId", "text")
    .addColumn("threadId", "text")
    .addColumn("commentId", "text")
    .addColumn("actorId", "text")
    .addColumn("actorName", "text", required)
    .addColumn("text", "text", required)
    .addColumn("isRead", "integer", required)
    .addColumn("mailDueAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema.createIndex("notificationsByUser").on("notifications").column("userId").execute();
  await schema
    .createIndex("notificationsByDocument")
    .on("notifications")
    .column("documentId")
    .execute();
  await schema
    .createIndex("unmailedNotifications")
    .on("notifications")
    .column("mailDueAt")
    .where("mailDueAt", "is not", null)
    .execute();
}

export async function createPublicLinkTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("publicLinks")
    .addColumn("id", "text", primaryKey)
    .addColumn("version", "integer", required)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("token", "text", (column) => column.unique())
    .addColumn("includesSubPages", "integer", required)
    .addUniqueConstraint("publicLinksByDocument", ["documentId"])
    .execute();
}
