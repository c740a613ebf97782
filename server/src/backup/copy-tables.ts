import { sql } from "kysely";
import type { Queries, Tables } from "../database/tables";

/** Few, because a row can hold a whole document. */
const ROWS_PER_BATCH = 50;

type TableName = keyof Tables;

/** The tables of a migrated SQLite database, each after those that its foreign keys name. */
export async function listTables(sqlite: Queries): Promise<TableName[]> {
  const { rows } = await sql<{ name: TableName }>`select name from sqlite_schema
    where type = 'table' and name <> 'migrations' and name not like 'sqlite%'
    order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name);
}

/** `target` is a transaction of a migrated database without users. Its rows are replaced. */
export async function copyTables(
  source: Queries,
  target: Queries,
  tables: TableName[],
): Promise<void> {
  for (const table of tables) {
    await target.deleteFrom(table).execute();
    const rows: object[] = [];
    const insertRows = () => target.insertInto(table).values(rows.splice(0)).execute();
    for await (const row of source.selectFrom(table).selectAll().stream(ROWS_PER_BATCH)) {
      rows.push(row);
      if (rows.length === ROWS_PER_BATCH) await insertRows();
    }
    if (rows.length > 0) await insertRows();
  }
}
