import type { SqliteAdapter, SqlStatement, SqlValue } from "@sheaf/client/api";
import { Mutex } from "@sheaf/core/mutex";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import QuickLRU from "quick-lru";

const STATEMENT_CACHE_SIZE = 100;

interface PhoneDatabase extends SqliteAdapter {
  /** Closes the file after the batches that are already queued. */
  close(): Promise<void>;
}

export async function openDatabase(fileName: string): Promise<PhoneDatabase> {
  const database = await openDatabaseAsync(fileName, {
    useNewConnection: true,
    // The default would also finalize FTS5's internal statements, which SQLite then frees again.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");

  const mutex = new Mutex();
  const statements = new QuickLRU<string, SQLiteStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => finalizeStatement(statement),
  });

  function finalizeStatement(statement: SQLiteStatement): void {
    // A rejection only repeats the error of the statement's last run.
    mutex.run(() => statement.finalizeAsync()).catch(() => {});
  }

  async function executeStatement({ sql, params }: SqlStatement): Promise<SqlValue[][]> {
    let statement = statements.get(sql);
    if (!statement) {
      statement = await database.prepareAsync(sql);
      statements.set(sql, statement);
    }
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return result.getAllAsync();
  }

  async function executeTransaction(batch: SqlStatement[]): Promise<SqlValue[][][]> {
    const results: SqlValue[][][] = [];
    async function executeAll(): Promise<void> {
      for (const statement of batch) results.push(await executeStatement(statement));
    }
    // A single statement is atomic already, which saves two calls into native code.
    await (batch.length === 1 ? executeAll() : database.withTransactionAsync(executeAll));
    return results;
  }

  return {
    executeBatch: (batch) => mutex.run(() => executeTransaction(batch)),
    async close() {
      await mutex.waitUntilIdle();
      for (const statement of statements.values()) finalizeStatement(statement);
      await mutex.run(() => database.closeAsync());
    },
  };
}
