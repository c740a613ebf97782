import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from "kysely";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Database } from "./database";
import type { Tables } from "./tables";

const MAX_CACHED_STATEMENTS = 500;
/** Longer statements are bulk writes, whose row count rarely repeats. */
const MAX_CACHED_SQL_LENGTH = 2000;

/** Kysely prepares a statement for every execution, which costs as much as a small query. */
function cacheStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepare(requestedSql) {
      // SQLite rolls back by itself on a full disk. A second rollback's error would hide that cause.
      const sql =
        requestedSql === "rollback" && !connection.inTransaction ? "select 1" : requestedSql;
      const statement = statements.get(sql) ?? connection.prepare(sql);
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      if (sql.length <= MAX_CACHED_SQL_LENGTH) statements.set(sql, statement);
      return statement;
    },
    close: () => connection.close(),
  };
}

/** Opens or creates the database file at `path`, or a temporary database for ":memory:". */
export function openSqliteDatabase(path: string): Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(path);
  connection.pragma("journal_mode = WAL");
  // An acknowledged commit must survive a power cut. macOS flushes only with `fullfsync`.
  connection.pragma("synchronous = FULL");
  connection.pragma("fullfsync = ON");
  connection.pragma("foreign_keys = ON");
  const queries = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: cacheStatements(connection) }),
  });
  return {
    queries,
    channel: null,
    readSnapshot: (read) => queries.transaction().execute(read),
    lockSchema: () => Promise.resolve(),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    close: () => queries.destroy(),
  };
}
