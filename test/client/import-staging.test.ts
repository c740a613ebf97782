import { expect, test } from "vitest";
import { PNG_BYTES } from "../support/assets";
import { importFiles, prepareImport, startClient } from "../support/imports";
import { createPage } from "../support/pages";
import { createSqliteAdapter } from "../support/sqlite-adapter";

/** More than two transactions hold. */
const NOTE_COUNT = 250;
const NOTES = {
  ...Object.fromEntries(
    Array.from({ length: NOTE_COUNT }, (_value, index) => [
      `${index}.md`,
      "- [ ] Pack\n\n![](a.png)",
    ]),
  ),
  "a.png": PNG_BYTES,
};
const VISIBLE_TABLES = ["documents", "blocks", "tasks", "pending_changes", "assets", "asset_files"];
const STAGING_TABLES = ["staged_updates", "staged_files", "committed_imports"];
const ALL_TABLES = [...VISIBLE_TABLES, ...STAGING_TABLES];

const countRows = ({ database }, table) =>
  database.sqlite.prepare(`select count(*) from ${table}`).pluck().get();
const listFilledTables = (device, tables) => tables.filter((name) => countRows(device, name) > 0);

/** Runs `action` once, before the import's first database call that finds rows in `table`. */
function runOnceFilled(device, table, action) {
  const { executeBatch } = device.database;
  return new Promise((resolve) => {
    device.database.executeBatch = async (batch) => {
      // Background jobs call the database too, at any time.
      const isImport = batch.some(({ sql }) => STAGING_TABLES.some((name) => sql.includes(name)));
      if (isImport && countRows(device, table) > 0) {
        device.database.executeBatch = executeBatch;
        resolve(action());
      }
      return executeBatch(batch);
    };
  });
}

/** Returns the device as it is at its next launch. */
async function crashOnceFilled(table) {
  const device = await startClient();
  const { sqlite } = device.database;
  const copying = runOnceFilled(device, table, () => ({
    database: createSqliteAdapter(sqlite.serialize()),
    files: new Map(device.files),
  }));
  await importFiles(device.client, NOTES);
  return startClient({ ...(await copying), user: device.user });
}

test("staged pages and files are in no table that screens or sync read", async () => {
  const device = await startClient();
  const listing = runOnceFilled(device, "staged_updates", () =>
    listFilledTables(device, VISIBLE_TABLES),
  );
  await importFiles(device.client, NOTES);
  expect(await listing).toEqual([]);
});

test("a cancelled import leaves nothing", async () => {
  const device = await startClient();
  void runOnceFilled(device, "staged_updates", () => device.client.imports.cancel("import"));
  await expect(importFiles(device.client, NOTES)).rejects.toMatchObject({ code: "cancelled" });
  expect([listFilledTables(device, ALL_TABLES), device.files.size]).toEqual([[], 0]);
});

test("an import that is cancelled at its preview leaves nothing", async () => {
  const device = await startClient();
  await prepareImport(device.client, { "Log.txt": `${"Word ".repeat(500)}\n`.repeat(500) });
  expect(device.files.size).toBe(1);
  await device.client.imports.cancel("import");
  expect([listFilledTables(device, ALL_TABLES), device.files.size]).toEqual([[], 0]);
});

test("an import that fails while it is staged leaves nothing", async () => {
  const device = await startClient();
  void runOnceFilled(device, "staged_updates", () => {
    throw new Error("The disk is full");
  });
  await expect(importFiles(device.client, NOTES)).rejects.toThrow("The disk is full");
  expect([listFilledTables(device, ALL_TABLES), device.files.size]).toEqual([[], 0]);
});

test("after a crash while it is staged, the next launch deletes the import", async () => {
  const device = await crashOnceFilled("staged_updates");
  await expect.poll(() => listFilledTables(device, ALL_TABLES)).toEqual([]);
  expect(device.files.size).toBe(0);
});

test("after a crash while it is published, the next launch finishes the import", async () => {
  const device = await crashOnceFilled("documents");
  // In the browser, the call is sent again to the tab that takes over.
  const { report } = await device.client.imports.commit({ jobId: "import" });
  expect([report.noteCount, countRows(device, "documents")]).toEqual([NOTE_COUNT, NOTE_COUNT]);
  expect([listFilledTables(device, STAGING_TABLES), device.files.size]).toEqual([[], 1]);
});

test("publishing continues after a failed write", async () => {
  const device = await startClient({ onError: () => {} });
  void runOnceFilled(device, "documents", () => {
    device.database.sqlite.pragma("query_only = on");
    const unsubscribe = device.client.subscribe(async () => {
      if ((await device.client.sync.getStatus()).state !== "unsaved") return;
      unsubscribe();
      device.database.sqlite.pragma("query_only = off");
    });
  });
  await importFiles(device.client, NOTES);
  expect(countRows(device, "documents")).toBe(NOTE_COUNT);
});

test("other writes commit while an import is published", async () => {
  const device = await startClient();
  const counting = runOnceFilled(device, "documents", async () => {
    await createPage(device.client, "Mine");
    return countRows(device, "staged_updates");
  });
  await importFiles(device.client, NOTES);
  expect(await counting).toBeGreaterThan(0);
});
