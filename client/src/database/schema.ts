// The device's tables. After a change, run `npm run generate -w client`.
import type { DocumentSummary, Json, JsonObject, PageStyle } from "@sheaf/core/blocks";
import type { Role } from "@sheaf/core/permissions";
import type { Change } from "@sheaf/core/protocol";
import type { DocumentKind, RecordEntity, Records } from "@sheaf/core/records";
import { desc, sql } from "drizzle-orm";
import {
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  unique,
} from "drizzle-orm/sqlite-core";

// drizzle's own blob column needs Buffer.
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "blob" });
const flag = () => integer({ mode: "boolean" }).notNull().default(false);
const counter = () => integer().notNull().default(0);

/** Values that never leave this device: the feed cursor, the cached user and view settings. */
export const deviceValues = sqliteTable("device_values", {
  key: text().primaryKey(),
  value: text({ mode: "json" }),
});

/** Each record as the server last sent it. Version 0 is a draft that the server hasn't confirmed. */
export const baseRecords = sqliteTable(
  "base_records",
  {
    id: text().notNull(),
    entity: text().$type<RecordEntity>().notNull(),
    queueId: text().notNull(),
    record: text({ mode: "json" }).$type<Records[RecordEntity]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.entity] }),
    index("base_records_queue").on(table.queueId),
  ],
);

/** The outbox. Changes with one `queueId`, usually a document's id, are sent in order. */
export const pendingChanges = sqliteTable(
  "pending_changes",
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    queueId: text().notNull(),
    entity: text().$type<Change["entity"]>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Change["op"]>().notNull(),
    /** Creates the record, or holds a new document's initial content. */
    isCreate: flag(),
    /** For a "restore": the record's version in the earlier epoch. */
    restoredVersion: integer(),
    fields: text({ mode: "json" }).$type<JsonObject>(),
    bytes: bytes(),
    createdAt: integer().notNull(),
    attempts: counter(),
  },
  (table) => [
    index("pending_changes_queue").on(table.queueId),
    index("pending_changes_record").on(table.entityId, table.entity),
    index("pending_changes_retried")
      .on(table.queueId)
      .where(sql`attempts > 0`),
  ],
);

export const spaces = sqliteTable("spaces", {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const documents = sqliteTable(
  "documents",
  {
    /** The row id in `title_search`. */
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    version: counter(),
    /** Current for top-level documents only: a sub-page's follows after a sync. */
    spaceId: text().notNull(),
    ownerId: text().notNull(),
    parentId: text(),
    kind: text().$type<DocumentKind>().notNull(),
    dailyDate: text(),
    sortKey: text().notNull(),
    deletedAt: integer(),
    createdAt: integer().notNull(),

    role: text().$type<Role>().notNull().default("commenter"),
    updatedAt: counter(),
    openedAt: counter(),
    serverRevision: counter(),
    /** `content_updates` holds every revision up to this one. */
    localRevision: counter(),
    /** The last revision at which content arrived from another device. */
    receivedRevision: counter(),
    isDownloaded: flag(),
    /** Changes when the local bytes are discarded, which invalidates edits and pulls in flight. */
    generation: text()
      .notNull()
      .default(sql`(hex(randomblob(8)))`),
    wasRefused: flag(),
    /** `content_updates` is from an earlier epoch. It is sent again once the role allows that. */
    needsResend: flag(),
    /** The time of this device's first edit that no version holds yet. */
    editedSince: integer(),
    /** A version is due before the next updates from the server are merged. */
    hasOfflineEdits: flag(),
    /** This device has added updates since the last snapshot. */
    needsCompaction: flag(),

    isProjectionStale: flag(),
    title: text().notNull().default(""),
    icon: text(),
    cover: text(),
    style: text().$type<PageStyle>().notNull().default("linen"),
    blockCount: counter(),
    isUntouched: flag(),
    preview: text({ mode: "json" }).$type<DocumentSummary["preview"]>().notNull().default([]),
  },
  (table) => [
    index("documents_children").on(table.parentId, table.sortKey, table.id),
    index("documents_created").on(desc(table.createdAt), table.id),
    index("documents_updated").on(table.updatedAt),
    index("documents_opened").on(table.openedAt),
    index("documents_daily")
      .on(table.dailyDate)
      .where(sql`daily_date is not null`),
    index("documents_edited")
      .on(table.editedSince)
      .where(sql`edited_since is not null`),
    index("documents_trashed")
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index("documents_shared")
      .on(table.id)
      .where(sql`role <> 'owner'`),
    index("documents_refused")
      .on(table.id)
      .where(sql`was_refused`),
    index("documents_stale")
      .on(table.updatedAt)
      .where(sql`is_projection_stale`),
    index("documents_uncompacted")
      .on(table.updatedAt)
      .where(sql`needs_compaction`),
    index("documents_behind")
      .on(table.updatedAt)
      .where(sql`local_revision < server_revision`),
  ],
);

/** Yjs updates that the server has. Unsent ones are in `pending_changes`. */
export const contentUpdates = sqliteTable(
  "content_updates",
  {
    sequence: integer().primaryKey(),
    documentId: text().notNull(),
    bytes: bytes().notNull(),
    /** For a large snapshot, the same content from `encodeCompactState`. Only editors read it. */
    compactBytes: bytes(),
  },
  (table) => [index("content_updates_document").on(table.documentId)],
);

export const blocks = sqliteTable(
  "blocks",
  {
    /** The row id in `block_search`. */
    rowId: integer().primaryKey(),
    documentId: text().notNull(),
    id: text().notNull(),
    type: text().notNull(),
    sortKey: text().notNull(),
    text: text().notNull(),
    props: text({ mode: "json" }).$type<JsonObject>().notNull(),
    linkedDocumentIds: text({ mode: "json" }).$type<string[]>().notNull(),
  },
  (table) => [unique("blocks_id").on(table.documentId, table.id)],
);

/** The reverse index of `blocks.linked_document_ids`, maintained by triggers. */
export const links = sqliteTable(
  "links",
  { blockRowId: integer().notNull(), targetId: text().notNull() },
  (table) => [index("links_block").on(table.blockRowId), index("links_target").on(table.targetId)],
);

export const preferences = sqliteTable("preferences", {
  id: text().primaryKey(),
  key: text().notNull().unique(),
  value: text({ mode: "json" }).$type<Json>(),
});

export const members = sqliteTable(
  "members",
  {
    id: text().primaryKey(),
    documentId: text().notNull(),
    userId: text(),
    email: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<"invited" | "active" | "paused">().notNull(),
  },
  (table) => [index("members_document").on(table.documentId)],
);

export const invitations = sqliteTable("invitations", {
  id: text().primaryKey(),
  documentId: text().notNull(),
  documentTitle: text().notNull(),
  inviterName: text().notNull(),
  role: text().$type<Role>().notNull(),
  createdAt: integer().notNull(),
});

export const openTabs = sqliteTable("open_tabs", {
  documentId: text().primaryKey(),
  position: integer().notNull(),
  isActive: flag(),
  viewState: text({ mode: "json" }).$type<Json>(),
});

export type DocumentRow = typeof documents.$inferSelect;
export type PendingChange = typeof pendingChanges.$inferSelect;
