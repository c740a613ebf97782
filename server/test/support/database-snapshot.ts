import { openDatabase, openSqliteDatabase } from "../../src";
import { copyTables, listTables } from "../../src/backup/copy-tables";
import { migrateDatabase } from "../../src/database/migrations";

/** Returns an in-memory copy of `database`. */
export async function captureDatabase(database) {
  const snapshot = openSqliteDatabase(":memory:");
  await migrateDatabase(snapshot);
  const tables = await listTables(snapshot.queries);
  await database.readSnapshot((source) => copyTables(source, snapshot.queries, tables));
  return snapshot;
}

/** Replaces every row in `storage` with those of `snapshot`. Unlike a backup, it keeps sessions. */
export async function restoreDatabase(snapshot, storage) {
  const tables = await listTables(snapshot.queries);
  const database = openDatabase(storage);
  try {
    await migrateDatabase(database);
    await database.queries.transaction().execute(async (target) => {
      // In reverse order, no foreign key names a deleted row.
      for (const table of tables.toReversed()) await target.deleteFrom(table).execute();
      await copyTables(snapshot.queries, target, tables);
    });
  } finally {
    await database.close();
  }
}
