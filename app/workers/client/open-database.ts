import {
  ClientError,
  type SqliteAdapter,
  type SqlStatement,
  type SqlValue,
} from "@sheaf/client/api";
import initSqlite, { type Database, type PreparedStatement } from "@sqlite.org/sqlite-wasm";
import QuickLRU from "quick-lru";
import { openAccountDirectory, retryWhileLocked } from "../../src/platform/browser/opfs";
import { createLoadError, createStorageError } from "../../src/platform/browser/storage-error";

const STATEMENT_CACHE_SIZE = 200;
const POOL_DIRECTORY = "sqlite";

// The VFS has no shared memory, so WAL needs the exclusive locking mode. A commit is then one
// append and one flush. cache_size is negative to count KiB.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 8388608;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

interface BrowserDatabase extends SqliteAdapter {
  close(): void;
}

async function waitUntilUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry.kind === "directory") await waitUntilUnlocked(entry);
    else (await retryWhileLocked(() => entry.createSyncAccessHandle())).close();
  }
}

function describeOpenFailure(error: unknown): string {
  switch (error instanceof DOMException ? error.name : null) {
    case "QuotaExceededError":
      return "This device is out of storage space. Free some space, then reload.";
    case "NoModificationAllowedError":
    case "InvalidStateError":
      return "Another Sheaf tab is holding your documents. Close the other tabs, then reload.";
    case "SecurityError":
    case "UnknownError":
      return "This browser doesn’t let Sheaf store files, which is usual in a private window. Open Sheaf in a normal window.";
    default:
      return `This browser couldn’t open its storage (${String(error)}).`;
  }
}

function createAdapter(database: Database): SqliteAdapter {
  const statements = new QuickLRU<string, PreparedStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => statement.finalize(),
  });

  function executeStatement({ sql, params }: SqlStatement): SqlValue[][] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (!statements.has(sql)) statements.set(sql, statement);
    try {
      if (params.length > 0) statement.bind(params);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get([]) as SqlValue[]);
      // Clearing the bindings frees their blobs.
      statement.reset(true);
      return rows;
    } catch (error) {
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    executeBatch: async (batch) => database.transaction(() => batch.map(executeStatement)),
  };
}

function loadSqlite(): ReturnType<typeof initSqlite> {
  return initSqlite().catch(() => Promise.reject(createLoadError()));
}

export async function openDatabase(databaseName: string): Promise<BrowserDatabase> {
  try {
    const accountDirectory = await openAccountDirectory(databaseName);
    const poolDirectory = await accountDirectory.getDirectoryHandle(POOL_DIRECTORY, {
      create: true,
    });
    // installOpfsSAHPoolVfs deletes its directory when it fails to lock a file, so it must not
    // run, or be retried, while the previous owner's worker is still shutting down.
    const [sqlite] = await Promise.all([loadSqlite(), waitUntilUnlocked(poolDirectory)]);
    const pool = await sqlite.installOpfsSAHPoolVfs({
      directory: `${databaseName}/${POOL_DIRECTORY}`,
    });
    // The database, its WAL and a journal. A first start that was interrupted leaves fewer files.
    await pool.reserveMinimumCapacity(3);
    const database = new pool.OpfsSAHPoolDb("/sheaf.db");
    database.exec(PRAGMAS);
    return {
      ...createAdapter(database),
      close() {
        database.close();
        pool.pauseVfs();
      },
    };
  } catch (error) {
    throw error instanceof ClientError ? error : createStorageError(describeOpenFailure(error));
  }
}
