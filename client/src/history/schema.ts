import type { VersionReason } from "@sheaf/core/records";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { bytes } from "../database/schema";

export const versions = sqliteTable(
  "versions",
  {
    id: text().primaryKey(),
    documentId: text().notNull(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    reason: text().$type<VersionReason>().notNull(),
    contentHash: text().notNull(),
    createdAt: integer().notNull(),
    /** Null until it is fetched. The server's record lacks this field, so sync leaves it alone. */
    snapshot: text(),
  },
  (table) => [index("versions_document").on(table.documentId, table.createdAt)],
);

/** A document's updates at a moment that needs a version, one row each, until they are decoded. */
export const versionCaptures = sqliteTable("version_captures", {
  sequence: integer().primaryKey(),
  versionId: text().notNull(),
  documentId: text().notNull(),
  reason: text().$type<VersionReason>().notNull(),
  createdAt: integer().notNull(),
  bytes: bytes().notNull(),
});
