import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { createSchema } from "./postgres";

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "sheaf-server-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Settings for `openDatabase` that name an empty database, which lasts as long as the test. */
export async function createStorage(dialect) {
  if (dialect === "SQLite") return { dataDirectory: createTemporaryDirectory() };
  const { dropSchema, ...storage } = await createSchema();
  onTestFinished(dropSchema);
  return storage;
}
