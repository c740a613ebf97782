import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { bytes } from "../database/schema";

/** What the editor shows for a day that has no note yet. It never leaves the device. */
export const dailyDrafts = sqliteTable("daily_drafts", {
  sequence: integer().primaryKey(),
  /** Derived from `seed`. The note takes it over, so its editor stays open. */
  generation: text().notNull().unique(),
  noteId: text().notNull(),
  date: text().notNull(),
  seed: bytes().notNull(),
});
