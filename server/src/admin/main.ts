// The entry point of `npm run admin`. It works beside a running server.
import { openFileStore } from "../adapters/open-file-store";
import { BackupError } from "../backup/backup";
import { migrateDatabase } from "../database/migrations";
import { openDatabase } from "../database/open";
import { Store } from "../database/store";
import { createLogger } from "../logger";
import { parseStorageSettings, SettingsError } from "../settings/environment";
import { UsageError } from "./command";
import { runAdminCommand } from "./commands";

async function runAdmin(args: string[]): Promise<string> {
  const settings = parseStorageSettings(process.env);
  const database = openDatabase(settings);
  try {
    await migrateDatabase(database);
    const store = new Store(database, Date, createLogger("warn"));
    return await runAdminCommand({ database, store, fileStore: openFileStore(settings) }, args);
  } finally {
    await database.close();
  }
}

try {
  console.log(await runAdmin(process.argv.slice(2)));
} catch (error) {
  const isExpected =
    error instanceof UsageError || error instanceof SettingsError || error instanceof BackupError;
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
