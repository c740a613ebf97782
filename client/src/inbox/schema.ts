import type { NotificationRecord } from "@sheaf/core/records";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const notifications = sqliteTable(
  "notifications",
  {
    id: text().primaryKey(),
    kind: text().$type<NotificationRecord["kind"]>().notNull(),
    documentId: text().notNull(),
    blockId: text(),
    threadId: text(),
    actorId: text(),
    actorName: text().notNull(),
    text: text().notNull(),
    isRead: integer({ mode: "boolean" }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index("notifications_unread").on(table.isRead, table.createdAt)],
);
