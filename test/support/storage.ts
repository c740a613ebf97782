import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeAll, onTestFinished } from "vitest";
import { createSchema } from "./postgres";

const DIRECTORY_PREFIX = join(tmpdir(), "sheaf-server-");

const removeDirectory = (directory) => rmSync(directory, { recursive: true, force: true });

export function createTemporaryDirectory() {
  const directory = mkdtempSync(DIRECTORY_PREFIX);
  onTestFinished(() => removeDirectory(directory));
  return directory;
}

async function allocateStorage(dialect) {
  if (dialect === "SQLite") {
    const dataDirectory = mkdtempSync(DIRECTORY_PREFIX);
    return { storage: { dataDirectory }, removeStorage: () => removeDirectory(dataDirectory) };
  }
  const { dropSchema, ...storage } = await createSchema();
  return { storage, removeStorage: dropSchema };
}

/** Settings for `openDatabase` that name an empty database, which lasts as long as the test. */
export async function createStorage(dialect) {
  const { storage, removeStorage } = await allocateStorage(dialect);
  onTestFinished(removeStorage);
  return storage;
}

/** Like `createStorage`, for all tests of a suite. The result is filled in before the first. */
export function useSuiteStorage(dialect) {
  const suiteStorage = {};
  beforeAll(async () => {
    const { storage, removeStorage } = await allocateStorage(dialect);
    Object.assign(suiteStorage, storage);
    return removeStorage;
  });
  return suiteStorage;
}
