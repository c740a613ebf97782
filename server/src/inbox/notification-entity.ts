import type { NotificationRecord } from "@sheaf/core/records";
import type { Tables } from "../database/tables";
import { createForbiddenError } from "../documents/authorization";
import { announceUserRecord } from "../records/announcements";
import type { RecordLoader, RecordWriter } from "../records/entity";

function presentNotification(row: Tables["notifications"]): NotificationRecord {
  return {
    id: row.id,
    version: row.version,
    kind: row.kind,
    documentId: row.documentId,
    blockId: row.blockId,
    threadId: row.threadId,
    actorId: row.actorId,
    actorName: row.actorName,
    text: row.text,
    isRead: row.isRead === 1,
    createdAt: row.createdAt,
  };
}

export const loadNotifications: RecordLoader<"notification"> = async (queries, ids) => {
  const rows = await queries
    .selectFrom("notifications")
    .selectAll()
    .where("id", "in", ids)
    .execute();
  return rows.map(presentNotification);
};

/** Only the server creates notifications. A device marks them as read or unread. */
export const notificationWriter: RecordWriter<"notification"> = {
  async find(queries, userId, id) {
    const row = await queries
      .selectFrom("notifications")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      record: presentNotification(row),
      lastChangeId: row.lastChangeId,
      isReadable: row.userId === userId,
    };
  },

  create: () => Promise.reject(createForbiddenError()),

  async update(transaction, { userId, id, fields, versionColumns }, current) {
    const { isRead = current.isRead } = fields;
    const row = await transaction.queries
      .updateTable("notifications")
      .set({ ...versionColumns, isRead: isRead ? 1 : 0, mailDueAt: null })
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await announceUserRecord(transaction, userId, "notification", id);
    return { record: presentNotification(row) };
  },
};
