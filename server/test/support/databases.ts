import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onTestFinished } from "vitest";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const DIALECTS = POSTGRES_URL ? ["SQLite", "PostgreSQL"] : ["SQLite"];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "sheaf-server-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function executeOnPostgres(statement, parameters = []) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, parameters).finally(() => client.end());
}

/** Settings for `openDatabase` that name an empty database, which lasts as long as the test. */
export async function createStorage(dialect) {
  if (dialect === "SQLite") return { dataDirectory: createTemporaryDirectory() };
  const schema = `test_${randomBytes(8).toString("hex")}`;
  await executeOnPostgres(`create schema ${schema}`);
  onTestFinished(() => executeOnPostgres(`drop schema ${schema} cascade`));
  const url = new URL(POSTGRES_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  url.searchParams.set("application_name", schema);
  return { databaseUrl: url.href, schema };
}
