import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The checklist rows of `blocks` that have text, maintained by triggers. */
export const tasks = sqliteTable(
  "tasks",
  {
    blockRowId: integer().primaryKey(),
    documentId: text().notNull(),
    isDone: integer({ mode: "boolean" }).notNull(),
    dueDate: text(),
    dueTime: text(),
    assigneeId: text(),
    isFromTemplate: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [
    index("tasks_state").on(table.isDone, table.documentId),
    index("tasks_due")
      .on(table.isDone, table.dueDate)
      .where(sql`due_date is not null`),
  ],
);
