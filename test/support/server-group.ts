import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createBackup,
  openFileStore,
  openPostgresDatabase,
  openSqliteDatabase,
  restoreBackup,
} from "@sheaf/server";
import { createSchema } from "./postgres";
import { TestServer } from "./test-server";

/** One server on SQLite, or two on PostgreSQL that share only the database and the files. */
export class ServerGroup {
  servers = [];
  #directory = mkdtempSync(join(tmpdir(), "sheaf-group-"));
  #schema;

  constructor(dialect) {
    this.dialect = dialect;
  }

  async start(options = {}) {
    for (const storage of await this.#createStorages()) {
      this.servers.push(await new TestServer({ ...options, ...storage }).start());
    }
    return this;
  }

  /** Returns the backup's directory. */
  async createBackup() {
    const directory = join(mkdtempSync(join(this.#directory, "backup-")), "backup");
    await createBackup(this.#getStorage(), directory);
    return directory;
  }

  /** Discards the database and the files, and starts the servers on the backup. */
  async restoreBackup(directory) {
    await this.#discardStorage();
    const storages = await this.#createStorages();
    this.servers.forEach((server, index) => Object.assign(server, storages[index]));
    await restoreBackup(this.#getStorage(), directory);
    for (const server of this.servers) await server.start();
  }

  async close() {
    await this.#discardStorage();
    rmSync(this.#directory, { recursive: true, force: true });
  }

  #getStorage() {
    const [server] = this.servers;
    return { database: server.database, fileStore: openFileStore(server) };
  }

  async #createStorages() {
    const dataDirectory = mkdtempSync(join(this.#directory, "data-"));
    if (this.dialect === "SQLite") {
      return [{ dataDirectory, database: openSqliteDatabase(":memory:") }];
    }
    this.#schema = await createSchema();
    return Array.from({ length: 2 }, () => ({
      dataDirectory,
      database: openPostgresDatabase(this.#schema.databaseUrl),
    }));
  }

  async #discardStorage() {
    await Promise.all(this.servers.map((server) => server.stop()));
    for (const server of this.servers) await server.close();
    await this.#schema?.dropSchema();
  }
}
