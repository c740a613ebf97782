import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createInlineSnapshotBuilder,
  createLogger,
  createServer,
  openFileStore,
  openSqliteDatabase,
  scaleRateLimits,
} from "@sheaf/server";
import { waitUntilPasses } from "./wait";

/** The real server on a loopback port. A restart keeps the database and takes a new port. */
export class TestServer {
  mails = [];
  loggedErrors = [];
  clockOffsetMs = 0;

  constructor({
    database = openSqliteDatabase(":memory:"),
    dataDirectory = mkdtempSync(join(tmpdir(), "sheaf-files-")),
    ...options
  } = {}) {
    this.dataDirectory = dataDirectory;
    this.database = database;
    this.options = options;
  }

  async start() {
    this.instance = await createServer({
      database: this.database,
      fileStore: openFileStore(this),
      mail: { send: async (mail) => void this.mails.push(mail) },
      settings: { publicUrl: "https://notes.example.com" },
      clock: { now: () => Date.now() + this.clockOffsetMs },
      logger: createLogger("error", { write: (line) => this.loggedErrors.push(line) }),
      snapshotBuilder: createInlineSnapshotBuilder(),
      rateLimits: scaleRateLimits(1000),
      ...this.options,
      timings: { commitWindowMs: 1, feedDelayMs: 5, drainTimeoutMs: 5, ...this.options.timings },
    });
    ({ url: this.url } = await this.instance.listen());
    return this;
  }

  async stop() {
    // Without a URL, devices cannot reach whatever takes the port next.
    this.url = null;
    await this.instance.close();
  }

  async close() {
    await this.stop();
    await this.database.close();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  /** Returns a new session, `{token, user, epoch}`, of <name>@example.com. */
  async signIn(name) {
    const email = `${name}@example.com`;
    const mailCount = this.mails.length;
    await this.#postJson("/auth/otp", { email });
    const [code] = await waitUntilPasses(() =>
      this.mails
        .slice(mailCount)
        .find(({ to, subject }) => to === email && subject.includes("sign-in code"))
        .text.match(/\d{6}/),
    );
    return this.#postJson("/auth/verify", { email, code });
  }

  readTable(table) {
    return this.database.queries.selectFrom(table).selectAll().execute();
  }

  async #postJson(path, body) {
    const headers = { "Content-Type": "application/json" };
    const response = await fetch(this.url + path, {
      method: "POST",
      headers,
      body: JSON.stringify(body),
    });
    return response.json();
  }
}
