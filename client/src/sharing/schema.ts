import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Only the owner's devices have these. */
export const publicLinks = sqliteTable("public_links", {
  id: text().primaryKey(),
  documentId: text().notNull().unique(),
  token: text(),
  includesSubPages: integer({ mode: "boolean" }).notNull(),
});
