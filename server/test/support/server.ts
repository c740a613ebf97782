import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { expect, onTestFinished } from "vitest";
import {
  createInlineSnapshotBuilder,
  createLogger,
  createServer,
  openDatabase,
  openFileStore,
  scaleRateLimits,
} from "../../src";
import { runAdminCommand } from "../../src/admin/commands";
import { Store } from "../../src/database/store";
import { DAY_MS } from "../../src/settings/tuning";
import { Account, sendRequest } from "./account";
import { createStorage, createTemporaryDirectory } from "./databases";

const ERROR_LOG_LEVEL = 50;

/** Background jobs wait for the test to run them, and an error in the log fails the test. */
export async function startServer(dialect, { storage, expectsErrors, ...options } = {}) {
  storage ??= await createStorage(dialect);
  const database = openDatabase(storage);
  const fileStore =
    options.fileStore ?? openFileStore({ dataDirectory: createTemporaryDirectory() });
  mkdirSync(fileStore.spoolDirectory, { recursive: true });
  const mails = [];
  const logEntries = [];
  const clock = { time: Date.UTC(2030, 0, 1), now: () => clock.time };
  const server = await createServer({
    database,
    fileStore,
    clock,
    mail: { send: async (mail) => void mails.push(mail) },
    settings: { publicUrl: "https://notes.example.com" },
    logger: createLogger("debug", { write: (line) => logEntries.push(JSON.parse(line)) }),
    snapshotBuilder: createInlineSnapshotBuilder(),
    ...options,
    rateLimits: { ...scaleRateLimits(100), ...options.rateLimits },
    timings: {
      commitWindowMs: 0,
      feedDelayMs: DAY_MS,
      compactionDelayMs: DAY_MS,
      maintenanceIntervalMs: DAY_MS,
      ...options.timings,
    },
  });
  onTestFinished(async () => {
    await server.close();
    await database.close();
    if (!expectsErrors)
      expect(logEntries.filter(({ level }) => level >= ERROR_LOG_LEVEL)).toEqual([]);
  });
  const { url } = await server.listen();
  const request = (...parameters) => sendRequest(url, ...parameters);

  async function requestCode(email) {
    await request("POST", "/auth/otp", { email });
    const mail = mails.findLast(({ subject }) => subject.includes("sign-in code"));
    return mail.text.match(/\d{6}/)[0];
  }

  async function signIn(name) {
    const email = `${name}@example.com`;
    const { body } = await request("POST", "/auth/verify", {
      email,
      code: await requestCode(email),
      deviceName: "Phone",
    });
    return new Account(url, body);
  }

  const adminContext = {
    database,
    fileStore,
    store: new Store(database, clock, createLogger("silent")),
  };
  const readTable = (table) => database.queries.selectFrom(table).selectAll().execute();
  return {
    ...server,
    url,
    storage,
    database,
    filesDirectory: dirname(fileStore.spoolDirectory),
    clock,
    mails,
    logEntries,
    request,
    requestCode,
    signIn,
    readTable,
    runAdmin: (...args) => runAdminCommand(adminContext, args),
  };
}

/** A server with the accounts `ada` and `bob`, and one page of Ada's. */
export async function startWithPage(dialect, options) {
  const server = await startServer(dialect, options);
  const ada = await server.signIn("ada");
  const bob = await server.signIn("bob");
  return { server, ada, bob, pageId: await ada.createPage() };
}
