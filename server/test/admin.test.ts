import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { createUpdate, readPulledTitle } from "./support/content";
import { createTemporaryDirectory, DIALECTS } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

async function startWithBackup(dialect) {
  const { server, ada, pageId } = await startWithPage(dialect);
  await ada.writeContent(pageId, createUpdate("Lisbon"));
  const directory = join(createTemporaryDirectory(), "backup");
  await server.runAdmin("backup", directory);
  return { server, pageId, directory };
}

describe.each(DIALECTS)("on %s", (dialect) => {
  test("a backup restores into the other database", async () => {
    const { pageId, directory } = await startWithBackup(dialect);
    const targetDialect = DIALECTS.find((other) => other !== dialect) ?? dialect;
    const target = await startServer(targetDialect);
    await target.close();

    await target.runAdmin("restore", directory);

    const restored = await startServer(targetDialect, { storage: target.storage });
    const ada = await restored.signIn("ada");
    expect(readPulledTitle(await ada.pull(pageId))).toBe("Lisbon");
  });

  test("list-users prints each account", async () => {
    const { server } = await startWithPage(dialect);
    expect((await server.runAdmin("list-users")).split("\n")).toEqual([
      "EMAIL\tPLAN\tCREATED\tLAST_SEEN",
      "ada@example.com\tfree\t2030-01-01\t2030-01-01",
      "bob@example.com\tfree\t2030-01-01\t2030-01-01",
    ]);
  });
});

test.each([
  ["backup", "already exists"],
  ["restore", "The database has accounts"],
])("%s overwrites nothing", async (command, message) => {
  const { server, directory } = await startWithBackup("SQLite");
  await expect(server.runAdmin(command, directory)).rejects.toThrow(message);
});

test("new-epoch gives the next session another epoch", async () => {
  const server = await startServer("SQLite");
  const readEpoch = async (email = "ada@example.com") => {
    const code = await server.requestCode(email);
    return (await server.request("POST", "/auth/verify", { email, code })).body.epoch;
  };
  const epoch = await readEpoch();
  await server.runAdmin("new-epoch");
  expect(await readEpoch()).not.toBe(epoch);
});
