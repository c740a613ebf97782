// Runs the built server as its own process, with a real SMTP server.
import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { startServerProcess, useServerBuild } from "@sheaf/test/support/server-process";
import { describe, expect, test } from "vitest";
import { Account, sendRequest } from "./support/account";
import { createUpdate } from "./support/content";
import { createStorage, createTemporaryDirectory, DIALECTS } from "./support/databases";

const buildDirectory = useServerBuild();
const MAIN_PATH = join(buildDirectory, "main.js");

async function startSignedIn(dialect) {
  const server = await startServerProcess(buildDirectory, await createStorage(dialect));
  const { url, smtp } = server;
  const email = "ada@example.com";
  await sendRequest(url, "POST", "/auth/otp", { email });
  const [, code] = (await smtp.receiveMail()).source.match(/code is (\d{6})/);
  const { body } = await sendRequest(url, "POST", "/auth/verify", { email, code });
  const ada = new Account(url, body);
  return { server, ada, pageId: await ada.createPage() };
}

function runAdmin(env, ...args) {
  const adminPath = join(buildDirectory, "admin.js");
  return spawnSync(process.execPath, [adminPath, ...args], { env, encoding: "utf8" }).stdout;
}

describe.each(DIALECTS)("the built server on %s", (dialect) => {
  test("it compacts in its worker, and exits cleanly on SIGTERM", async () => {
    const { server, ada, pageId } = await startSignedIn(dialect);
    await ada.writeContent(pageId, createUpdate("Lisbon"));
    await ada.invite(pageId, "bob@example.com");
    expect((await server.smtp.receiveMail()).source).toContain("Lisbon");
    expect(await server.stop("SIGTERM")).toBe(0);
  });
});

test("without settings, the built server names what is missing and exits", () => {
  expect(spawnSync(process.execPath, [MAIN_PATH], { env: {}, encoding: "utf8" })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("SMTP_URL is not set"),
  });
});

test("the built admin command backs up a running server and restores it", async () => {
  const { server } = await startSignedIn("SQLite");
  const backupDirectory = join(createTemporaryDirectory(), "backup");
  const restoredEnv = { DATA_DIR: createTemporaryDirectory() };
  runAdmin(server.env, "backup", backupDirectory);
  runAdmin(restoredEnv, "restore", backupDirectory);
  expect(runAdmin(restoredEnv, "list-users")).toContain("ada@example.com");
});
