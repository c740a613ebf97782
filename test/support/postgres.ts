import { randomBytes } from "node:crypto";
import pg from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const DIALECTS = POSTGRES_URL ? ["SQLite", "PostgreSQL"] : ["SQLite"];

export async function executeOnPostgres(statement, parameters = []) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, parameters).finally(() => client.end());
}

/** An empty schema, and a URL whose connections use it. */
export async function createSchema() {
  const schema = `test_${randomBytes(8).toString("hex")}`;
  await executeOnPostgres(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  url.searchParams.set("application_name", schema);
  const dropSchema = () => executeOnPostgres(`drop schema ${schema} cascade`);
  return { databaseUrl: url.href, schema, dropSchema };
}
