// A backup has the layout of a DATA_DIR, whichever database and file store it came from.
import { existsSync } from "node:fs";
import { copyFile, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { openFileStore } from "../adapters/open-file-store";
import type { FileStore } from "../assets/file-store";
import type { Database } from "../database/database";
import { migrateDatabase } from "../database/migrations";
import { openDatabase, SQLITE_FILE_NAME } from "../database/open";
import { copyFiles, type FileCounts } from "./copy-files";
import { copyTables, listTables } from "./copy-tables";
import { beginEpoch } from "./epoch";

interface Storage {
  database: Database;
  fileStore: FileStore;
}

/** A precondition failed, and nothing was changed. */
export class BackupError extends Error {}

async function withBackupDatabase<Result>(
  dataDirectory: string,
  use: (backup: Database) => Promise<Result>,
): Promise<Result> {
  const backup = openDatabase({ dataDirectory });
  try {
    await migrateDatabase(backup);
    return await use(backup);
  } finally {
    await backup.close();
  }
}

async function hasUsers({ queries }: Database): Promise<boolean> {
  return (await queries.selectFrom("users").select("id").limit(1).execute()).length > 0;
}

/** Copies one consistent state, also while servers run. `directory` appears once it is complete. */
export async function createBackup(
  { database, fileStore }: Storage,
  directory: string,
): Promise<FileCounts> {
  if (existsSync(directory)) throw new BackupError(`${directory} already exists`);
  if (!(await hasUsers(database))) {
    throw new BackupError("The database has no accounts. Check DATA_DIR and DATABASE_URL.");
  }
  await mkdir(dirname(directory), { recursive: true });
  const dataDirectory = await mkdtemp(`${directory}.partial-`);
  try {
    const fileCounts = await withBackupDatabase(dataDirectory, async (backup) => {
      const tables = await listTables(backup.queries);
      await database.readSnapshot((source) =>
        backup.queries.transaction().execute((target) => copyTables(source, target, tables)),
      );
      return copyFiles(backup.queries, fileStore, openFileStore({ dataDirectory }));
    });
    await rename(dataDirectory, directory);
    return fileCounts;
  } finally {
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

/** Loads the backup in `directory` into a database without users, and begins a new epoch. */
export async function restoreBackup(
  { database, fileStore }: Storage,
  directory: string,
): Promise<FileCounts> {
  const backupPath = join(directory, SQLITE_FILE_NAME);
  if (!existsSync(backupPath)) throw new BackupError(`${backupPath} does not exist`);
  await migrateDatabase(database);
  if (await hasUsers(database)) {
    throw new BackupError(
      "The database has accounts. Stop the server, and restore into a new DATA_DIR or DATABASE_URL.",
    );
  }

  // A backup from an older server is migrated in a copy, so that it stays unchanged.
  await mkdir(fileStore.spoolDirectory, { recursive: true });
  const copyDirectory = await mkdtemp(join(fileStore.spoolDirectory, "restore-"));
  try {
    await copyFile(backupPath, join(copyDirectory, SQLITE_FILE_NAME));
    return await withBackupDatabase(copyDirectory, async (backup) => {
      const backupFiles = openFileStore({ dataDirectory: directory });
      const fileCounts = await copyFiles(backup.queries, backupFiles, fileStore);
      await database.queries.transaction().execute(async (target) => {
        await copyTables(backup.queries, target, await listTables(backup.queries));
        await beginEpoch(target);
      });
      return fileCounts;
    });
  } finally {
    await rm(copyDirectory, { recursive: true });
  }
}
