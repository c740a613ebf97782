import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { openDatabase } from "@sheaf/server";
import { expect, onTestFinished, test } from "vitest";
import { listDemoPages } from "../src/demo/pages";
import { seedDemoAccount } from "../src/demo/seed";

test("seeding twice creates the demo documents and comments once", async () => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "sheaf-demo-"));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  const options = { dataDirectory, publicUrl: "http://localhost" };

  await seedDemoAccount(options);
  await seedDemoAccount(options);

  const database = openDatabase(options);
  onTestFinished(() => database.close());
  const listRows = (table) => database.queries.selectFrom(table).select("id").execute();
  expect(await listRows("documents")).toHaveLength(listDemoPages("2027-01-07").length);
  expect(await listRows("comments")).toHaveLength(3);
});
