import { ClientError, type SqliteAdapter } from "../api";
import migrations from "./migrations.json";

const SCHEMA_VERSION = migrations.length;

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(adapter: SqliteAdapter): Promise<void> {
  const [rows] = await adapter.executeBatch([{ sql: "pragma user_version", params: [] }]);
  const version = Number(rows?.[0]?.[0]);
  if (version > SCHEMA_VERSION) {
    throw new ClientError(
      "storage_unavailable",
      "A newer version of Sheaf saved the notes on this device. Update the app to open them.",
    );
  }
  if (version === SCHEMA_VERSION) return;
  const statements = [
    ...migrations.slice(version).flat(),
    `pragma user_version = ${SCHEMA_VERSION}`,
  ];
  await adapter.executeBatch(statements.map((sql) => ({ sql, params: [] })));
}
