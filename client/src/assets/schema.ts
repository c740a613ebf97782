import type { AssetKind, AssetVariant, UploadState } from "@sheaf/core/assets";
import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The assets that each document's content names. It is also the queue of uploads and downloads. */
export const assets = sqliteTable(
  "assets",
  {
    documentId: text().notNull(),
    assetId: text().notNull(),
    kind: text().$type<AssetKind>().notNull(),
    uploadState: text().$type<UploadState>().notNull(),
    uploadError: text(),
    /** When to try the upload or, after it, the download. Null if neither is due. */
    dueAt: integer(),
    failureCount: integer().notNull().default(0),
    /** When the user added the file on this device. */
    addedAt: integer().notNull().default(0),
    /** This device uploaded or shared the file, and does so again in a new epoch. */
    wasSent: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.assetId] }),
    index("assets_id").on(table.assetId),
    index("assets_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index("assets_unsent")
      .on(table.documentId)
      .where(sql`upload_state <> 'uploaded'`),
  ],
);

/** What the blob store holds. Copies of an asset in several documents share these. */
export const assetFiles = sqliteTable(
  "asset_files",
  { assetId: text().notNull(), variant: text().$type<AssetVariant>().notNull() },
  (table) => [primaryKey({ columns: [table.assetId, table.variant] })],
);

export type AssetRow = typeof assets.$inferSelect;
