import { createOfflineClient } from "@sheaf/test/support/offline-client";
import { createPage, readBlockTexts } from "@sheaf/test/support/pages";
import Database from "better-sqlite3";
import { openDatabase } from "../src/platform/phone/open-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: async () => mockOpenDatabase() }));

/** The part of expo-sqlite's interface that the adapter uses, on better-sqlite3. */
function mockOpenDatabase() {
  const sqlite = new Database(":memory:");
  const openStatements = new Set();
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      openStatements.add(statement);
      return {
        async executeForRawResultAsync(params) {
          if (!openStatements.has(statement)) throw new Error("statement is finalized");
          if (!statement.reader) statement.run(params);
          const rows = statement.reader ? statement.raw().all(params) : [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => openStatements.delete(statement),
      };
    },
    async withTransactionAsync(task) {
      sqlite.exec("BEGIN");
      try {
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
    async closeAsync() {
      if (openStatements.size > 0) throw new Error("unable to close due to unfinalized statements");
      sqlite.close();
    },
  };
}

let database;

function executeSql(...statements) {
  return database.executeBatch(statements.map((sql) => ({ sql, params: [] })));
}

beforeEach(async () => {
  database = await openDatabase("test.db");
});

afterEach(() => database.close());

test("the client stores and reads a document", async () => {
  const { client } = await createOfflineClient({ database });

  const id = await createPage(client, "Trips", { blocks: ["Pack"] });

  expect(await readBlockTexts(client, id)).toEqual(["Pack"]);
  await client.close();
});

test("a failed batch rolls back its own writes and not a concurrent one", async () => {
  await executeSql("CREATE TABLE numbers (value)");

  await Promise.allSettled([
    executeSql("INSERT INTO numbers VALUES (1)", "INSERT INTO missing VALUES (1)"),
    executeSql("INSERT INTO numbers VALUES (2)"),
  ]);

  expect(await executeSql("SELECT value FROM numbers")).toEqual([[[2]]]);
});

test("a batch can hold more distinct statements than the cache", async () => {
  const numbers = Array.from({ length: 600 }, (_, index) => index % 300);

  const results = await executeSql(...numbers.map((number) => `SELECT ${number}`));

  expect(results.flat(2)).toEqual(numbers);
});
