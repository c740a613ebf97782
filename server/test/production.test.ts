// Runs the built server as its own process, with a real SMTP server.
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { Account, sendRequest } from "./support/account";
import { createTitleWriter, createUpdate, readPulledTitle } from "./support/content";
import { createStorage, createTemporaryDirectory, DIALECTS } from "./support/databases";
import { startSmtpServer } from "@sheaf/test/support/smtp";

// Inside the workspace, so that the bundle finds its dependencies.
const OUTPUT_DIRECTORY = join(import.meta.dirname, "dist");
const MAIN_PATH = join(OUTPUT_DIRECTORY, "main.js");

beforeAll(() => {
  execFileSync(process.execPath, [join(import.meta.dirname, "../build.js"), OUTPUT_DIRECTORY]);
  return () => rmSync(OUTPUT_DIRECTORY, { recursive: true });
});

async function startProcess(env) {
  const child = spawn(process.execPath, [MAIN_PATH], { env, stdio: ["ignore", "pipe", "inherit"] });
  const exit = once(child, "exit");
  async function stopProcess(signal) {
    child.kill(signal);
    return (await exit)[0];
  }
  onTestFinished(() => stopProcess("SIGKILL"));
  const [line] = await once(createInterface(child.stdout), "line");
  return { url: JSON.parse(line).url, stopProcess };
}

async function startSignedIn(dialect) {
  const smtp = await startSmtpServer();
  const { dataDirectory, databaseUrl } = await createStorage(dialect);
  const webDirectory = createTemporaryDirectory();
  writeFileSync(join(webDirectory, "index.html"), "index");
  const env = {
    PORT: "0",
    PUBLIC_URL: "https://notes.example.com",
    SMTP_URL: smtp.url,
    MAIL_FROM: "notes@example.com",
    WEB_DIR: webDirectory,
    DATA_DIR: dataDirectory,
    DATABASE_URL: databaseUrl,
  };
  const { url, stopProcess } = await startProcess(env);
  const email = "ada@example.com";
  await sendRequest(url, "POST", "/auth/otp", { email });
  const [, code] = (await smtp.receiveMail()).source.match(/code is (\d{6})/);
  const ada = new Account(
    url,
    (await sendRequest(url, "POST", "/auth/verify", { email, code })).body,
  );
  return { env, smtp, stopProcess, ada, pageId: await ada.createPage() };
}

describe.each(DIALECTS)("the built server on %s", (dialect) => {
  test("it compacts in its worker, and exits cleanly on SIGTERM", async () => {
    const { smtp, stopProcess, ada, pageId } = await startSignedIn(dialect);
    await ada.writeContent(pageId, createUpdate("Lisbon"));
    await ada.invite(pageId, "bob@example.com");
    expect((await smtp.receiveMail()).source).toContain("Lisbon");
    expect(await stopProcess("SIGTERM")).toBe(0);
  });

  test("SIGKILL under load loses no acknowledged edit", async () => {
    const { env, stopProcess, ada, pageId } = await startSignedIn(dialect);
    const socket = await ada.joinSocket(`/ws/doc/${pageId}`);
    const writeTitle = createTitleWriter();
    let title = "";
    const typeCharacter = () =>
      socket.send({
        type: "block_changed",
        changeId: "change",
        update: writeTitle((title += "x")),
      });
    const acknowledgedCount = 200;
    for (let index = 0; index < 30; index++) typeCharacter();
    for (let index = 0; index < acknowledgedCount; index++) {
      typeCharacter();
      expect((await socket.receive()).result.status).toBe("done");
    }
    await stopProcess("SIGKILL");
    const pulled = await ada.connectTo(await startProcess(env)).pull(pageId);
    expect(readPulledTitle(pulled).length).toBeGreaterThanOrEqual(acknowledgedCount);
  });
});

test("without settings, the built server names what is missing and exits", () => {
  expect(spawnSync(process.execPath, [MAIN_PATH], { env: {}, encoding: "utf8" })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("SMTP_URL is not set"),
  });
});
