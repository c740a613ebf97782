import { join } from "node:path";
import type { Settings } from "../settings/environment";
import type { Database } from "./database";
import { openPostgresDatabase } from "./postgres";
import { openSqliteDatabase } from "./sqlite";

export const SQLITE_FILE_NAME = "sheaf.sqlite";

/** PostgreSQL when `databaseUrl` is set, and otherwise SQLite in `dataDirectory`. */
export function openDatabase({
  databaseUrl,
  dataDirectory,
}: Pick<Settings, "databaseUrl" | "dataDirectory">): Database {
  return databaseUrl
    ? openPostgresDatabase(databaseUrl)
    : openSqliteDatabase(join(dataDirectory, SQLITE_FILE_NAME));
}
