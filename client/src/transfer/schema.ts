// An import is staged in these tables, which no screen and no part of sync reads.
import type { ProjectionDelta } from "@sheaf/core/blocks";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { bytes } from "../database/schema";
import type { ImportResult, StagedPage } from "./types";

/** One Yjs update of a page, with the rows that it adds. */
export const stagedUpdates = sqliteTable(
  "staged_updates",
  {
    sequence: integer().primaryKey(),
    importId: text().notNull(),
    documentId: text().notNull(),
    /** Set on a page's first update. */
    page: text({ mode: "json" }).$type<StagedPage>(),
    bytes: bytes().notNull(),
    projection: text({ mode: "json" }).$type<ProjectionDelta>().notNull(),
  },
  (table) => [index("staged_updates_import").on(table.importId)],
);

/** What an import has put in the blob store. A row is written before its file. */
export const stagedFiles = sqliteTable("staged_files", {
  name: text().primaryKey(),
  importId: text().notNull(),
});

/** Imports that are completely staged. After a crash these are published, and others discarded. */
export const committedImports = sqliteTable("committed_imports", {
  id: text().primaryKey(),
  jobId: text().notNull(),
  result: text({ mode: "json" }).$type<ImportResult>().notNull(),
});

export type StagedUpdate = Omit<typeof stagedUpdates.$inferSelect, "sequence" | "importId">;
