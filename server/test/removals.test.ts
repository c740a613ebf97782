import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { openFileStore } from "../src";
import { createTemporaryDirectory, DIALECTS } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

const SETUPS = DIALECTS.map((dialect) => ({
  dialect,
  s3Url: dialect === "SQLite" ? undefined : process.env.TEST_S3_URL,
}));

/** Ada has shared her page with Bob, and a backup holds that state. */
async function startWithBackup({ dialect = "SQLite", s3Url } = {}) {
  const dataDirectory = createTemporaryDirectory();
  const fileStore = openFileStore({ dataDirectory, s3Url });
  const { server, ada, bob, pageId } = await startWithPage(dialect, { fileStore });
  const memberId = await ada.share(pageId, bob);
  const backupDirectory = join(createTemporaryDirectory(), "backup");
  await server.runAdmin("backup", backupDirectory);

  /** Returns a server with a new database, and by default the same file store. */
  async function restoreBackup(options = { fileStore }) {
    const target = await startServer(dialect, options);
    await target.close();
    await target.runAdmin("restore", backupDirectory);
    return startServer(dialect, { ...options, storage: target.storage });
  }
  return { server, ada, bob, pageId, memberId, dataDirectory, fileStore, restoreBackup };
}

/** Sends the report of a device of Ada's that last synced at the time of the backup. */
async function sendStaleReport(server, memberId) {
  const ada = await server.signIn("ada");
  await ada.requestOk("POST", "/restore-report", {
    previousEpoch: (await server.readTable("serverState"))[0].restoredEpoch,
    members: [{ id: memberId, role: "editor", version: 2 }],
    removedMemberIds: [],
    purgedDocumentIds: [],
  });
}

const listEmails = async (server) => (await server.readTable("users")).map(({ email }) => email);

describe.each(SETUPS)("after a restore on $dialect", (setup) => {
  test("a deleted account and its pages stay deleted", async () => {
    const { ada, restoreBackup } = await startWithBackup(setup);
    await ada.requestOk("DELETE", "/account");

    const restored = await restoreBackup();

    expect(await listEmails(restored)).toEqual(["bob@example.com"]);
    expect(await restored.readTable("documents")).toEqual([]);
  });

  test("a stale device can't confirm a removed member", async () => {
    const { ada, pageId, memberId, restoreBackup } = await startWithBackup(setup);
    await ada.requestOk("DELETE", `/members/${memberId}`);

    const restored = await restoreBackup();
    await sendStaleReport(restored, memberId);

    expect(await (await restored.signIn("bob")).findDocument(pageId)).toBeUndefined();
  });
});

test("a device confirms a member who was not removed", async () => {
  const { pageId, memberId, restoreBackup } = await startWithBackup();
  const restored = await restoreBackup();
  await sendStaleReport(restored, memberId);
  expect(await (await restored.signIn("bob")).findDocument(pageId)).toBeDefined();
});

test("an account that replaced a deleted one keeps its id through a restore", async () => {
  const { server, ada, restoreBackup } = await startWithBackup();
  await ada.requestOk("DELETE", "/account");
  const { user } = await server.signIn("ada");
  expect((await (await restoreBackup()).signIn("ada")).user.id).toBe(user.id);
});

test("a marker doesn't delete a later account with the same id", async () => {
  const { server, restoreBackup } = await startWithBackup();
  const theo = await server.signIn("theo");
  await theo.requestOk("DELETE", "/account");
  const restored = await restoreBackup();
  restored.clock.time += 1;
  expect((await restored.signIn("theo")).user.id).toBe(theo.user.id);

  await restored.runAdmin("new-epoch");

  expect(await listEmails(restored)).toContain("theo@example.com");
});

test("maintenance writes a marker that the file store refused at first", async () => {
  const { server, ada, fileStore, restoreBackup } = await startWithBackup();
  vi.spyOn(fileStore, "put").mockRejectedValueOnce(new Error("The file store is unavailable"));
  await ada.requestOk("DELETE", "/account");

  await server.runMaintenance();

  expect(await listEmails(await restoreBackup())).toEqual(["bob@example.com"]);
});

describe("after a restore without the file store", () => {
  async function restoreWithDeletedAccount() {
    const fixture = await startWithBackup();
    await fixture.ada.requestOk("DELETE", "/account");
    return { ...fixture, restored: await fixture.restoreBackup({}) };
  }

  test("repeat-removals reads the markers of the old DATA_DIR", async () => {
    const { restored, dataDirectory } = await restoreWithDeletedAccount();
    await restored.runAdmin("repeat-removals", dataDirectory);
    expect(await listEmails(restored)).toEqual(["bob@example.com"]);
  });

  test("new-epoch reads the markers of the configured file store", async () => {
    const { restored, fileStore } = await restoreWithDeletedAccount();
    const server = await startServer("SQLite", { storage: restored.storage, fileStore });
    await server.runAdmin("new-epoch");
    expect(await listEmails(server)).toEqual(["bob@example.com"]);
  });
});

test("repeat-removals refuses a directory without files", async () => {
  const server = await startServer("SQLite");
  await expect(server.runAdmin("repeat-removals", createTemporaryDirectory())).rejects.toThrow(
    "does not exist",
  );
});
