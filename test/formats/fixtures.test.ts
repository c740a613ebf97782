import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { openDocumentModel, readContent } from "@sheaf/core/model";
import { openSqliteDatabase } from "@sheaf/server";
import { describe, expect, onTestFinished, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createOfflineClient } from "../support/offline-client";
import { readBlockTexts } from "../support/pages";
import { createSqliteAdapter } from "../support/sqlite-adapter";
import { createTemporaryDirectory } from "../support/storage";
import { syncDevices } from "../support/test-device";
import { BLOCKS, FIXTURES_DIRECTORY, PAGE_ID, UNSENT_TEXT } from "./fixture-content";

describe.each(readdirSync(FIXTURES_DIRECTORY))("the formats of version %s", (version) => {
  const readFixture = (name) =>
    gunzipSync(readFileSync(join(FIXTURES_DIRECTORY, version, `${name}.gz`)));

  test("a document opens", () => {
    const content = readContent(openDocumentModel([readFixture("document.yjs")]));
    expect(content).toMatchObject({ title: "Lisbon", blocks: BLOCKS });
  });

  test("a server's database gives a member the shared page and its comment", async () => {
    const path = join(createTemporaryDirectory(), "sheaf.sqlite");
    writeFileSync(path, readFixture("server.sqlite"));
    const { addDevice } = await startCluster({ database: openSqliteDatabase(path) });
    const rita = await addDevice("rita");
    await syncDevices(rita);

    expect(await rita.client.content.read(PAGE_ID)).toMatchObject({ blocks: BLOCKS });
    expect(rita.query("select body from comments")).toEqual([{ body: "When?" }]);
  });

  test("a device's database opens with its unsent edit", async () => {
    const database = createSqliteAdapter(readFixture("device.sqlite"));
    const readValue = database.sqlite.prepare("select value from device_values where key = ?");
    const [user, epoch] = ["user", "epoch"].map((key) => JSON.parse(readValue.get(key).value));
    const session = { token: "unused", user, epoch };
    const { client } = await createOfflineClient({ database, session });
    onTestFinished(() => client.close());

    expect(await readBlockTexts(client, PAGE_ID)).toContain(`Pack${UNSENT_TEXT}`);
    expect(await client.sync.getStatus()).toMatchObject({ notSyncedIds: [PAGE_ID] });
  });
});
