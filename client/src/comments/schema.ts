import type { Mention } from "@sheaf/core/records";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const comments = sqliteTable(
  "comments",
  {
    id: text().primaryKey(),
    /** 0 until the server has the comment. */
    version: integer().notNull(),
    documentId: text().notNull(),
    parentCommentId: text(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    blockId: text(),
    range: text(),
    quote: text().notNull(),
    body: text().notNull(),
    mentions: text({ mode: "json" }).$type<Mention[]>().notNull(),
    resolved: integer({ mode: "boolean" }).notNull(),
    isEdited: integer({ mode: "boolean" }).notNull(),
    isDeleted: integer({ mode: "boolean" }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index("comments_document").on(table.documentId)],
);

export const reactions = sqliteTable(
  "reactions",
  {
    id: text().primaryKey(),
    documentId: text().notNull(),
    commentId: text().notNull(),
    userId: text().notNull(),
    emoji: text().notNull(),
    isActive: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [index("reactions_document").on(table.documentId)],
);
