import type { ColumnBuilderCallback, CreateTableBuilder } from "kysely";

export const required: ColumnBuilderCallback = (column) => column.notNull();
export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();
export const zeroByDefault: ColumnBuilderCallback = (column) => column.notNull().defaultTo(0);

/** The row is deleted with the row of `table` that it names. Index the column. */
export function belongsTo(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete("cascade");
}

/** The columns of every record that a device can write. */
export function addWritableRecordColumns(
  table: CreateTableBuilder<string>,
): CreateTableBuilder<string, "id" | "version" | "lastChangeId"> {
  return table
    .addColumn("id", "text", primaryKey)
    .addColumn("version", "integer", required)
    .addColumn("lastChangeId", "text");
}
