import type { Json } from "@sheaf/core/blocks";
import { Mutex } from "@sheaf/core/mutex";
import { splitIntoChunks } from "@sheaf/core/sequences";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import {
  ClientError,
  type ClientEvent,
  type SqliteAdapter,
  type SqlStatement,
  type SqlValue,
  type Topic,
} from "../api";
import { CASING, StatementCache, type WriteQuery } from "./statement-cache";

const DEFERRED_ROWS_PER_STATEMENT = 5000;

export type Database = SqliteRemoteDatabase;

/** Any successful write clears a failure under this key. */
const DEFAULT_RETRY_KEY = "default";

/** Collects writes and events. Reads through `db` see the state before the transaction. */
export class Transaction {
  readonly db: Database;
  readonly events: ClientEvent[] = [];
  readonly topics = new Set<Topic>();
  readonly #statements: SqlStatement[] = [];
  readonly #deferredRows = new Map<string, Json[]>();
  readonly #cache: StatementCache;

  constructor(db: Database, cache: StatementCache) {
    this.db = db;
    this.#cache = cache;
  }

  add(...queries: WriteQuery[]): void {
    for (const query of queries) this.#statements.push(this.#cache.compile(query));
  }

  /** For a statement that runs once per document in bulk work. See `compileOnce`. */
  addCached<Values extends object>(
    name: string,
    values: Values,
    build: (values: Values) => WriteQuery,
  ): void {
    this.#statements.push(this.#cache.compileOnce(name, values, build));
  }

  /** `sql` runs after all other statements, with the rows of every call as one JSON parameter. */
  addDeferred(sql: string, rows: Json[]): void {
    const allRows = this.#deferredRows.get(sql) ?? [];
    for (const row of rows) allRows.push(row);
    this.#deferredRows.set(sql, allRows);
  }

  listStatements(): SqlStatement[] {
    const deferredStatements = [...this.#deferredRows].flatMap(([sql, rows]) =>
      splitIntoChunks(rows, DEFERRED_ROWS_PER_STATEMENT).map((chunk) => ({
        sql,
        params: [JSON.stringify(chunk)],
      })),
    );
    return this.#statements.concat(deferredStatements);
  }

  markChanged(...topics: Topic[]): void {
    for (const topic of topics) this.topics.add(topic);
  }

  emit(event: ClientEvent): void {
    this.events.push(event);
  }
}

/** The local database and its change events. */
export class Store {
  readonly db: Database;
  readonly #adapter: SqliteAdapter;
  readonly #listeners = new Set<(event: ClientEvent) => void>();
  readonly #statementCache = new StatementCache();
  /** The `retryKey` of each write that could not commit and has not succeeded since. */
  readonly #failedKeys = new Set<string>();
  readonly #writeMutex = new Mutex();
  #isClosed = false;

  constructor(adapter: SqliteAdapter) {
    this.#adapter = adapter;
    const executeQueries = async (queries: (SqlStatement & { method: string })[]) => {
      const results = await this.#executeBatch(queries);
      return results.map((rows, index) => ({
        rows: (queries[index]?.method === "get" ? rows[0] : rows) as unknown[],
      }));
    };
    this.db = drizzle(
      async (sql, params, method) => (await executeQueries([{ sql, params, method }]))[0]!,
      executeQueries,
      CASING,
    );
  }

  get hasFailedCommit(): boolean {
    return this.#failedKeys.size > 0;
  }

  /**
   * Runs `build` while no other write runs, commits what it added, then emits its events.
   * drizzle's own transactions are not isolated on the proxy driver.
   * A small write can succeed on a full disk, so a write that its caller retries has a `retryKey`.
   */
  write<Result>(
    build: (tx: Transaction) => Result | Promise<Result>,
    retryKey = DEFAULT_RETRY_KEY,
  ): Promise<Result> {
    return this.#writeMutex.run(async () => {
      const tx = new Transaction(this.db, this.#statementCache);
      const result = await build(tx);
      await this.#commitTransaction(tx, retryKey);
      for (const event of tx.events) this.emit(event);
      if (tx.topics.size > 0) this.emit({ type: "changed", topics: [...tx.topics] });
      return result;
    });
  }

  subscribe(listener: (event: ClientEvent) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  emit(event: ClientEvent): void {
    // A copy: a listener that subscribes again on this event would receive it without end.
    for (const listener of [...this.#listeners]) listener(event);
  }

  /** Finishes the writes that have been requested. Later reads and writes fail. */
  async close(): Promise<void> {
    await this.write(() => {
      this.#isClosed = true;
      this.#listeners.clear();
    });
  }

  async #commitTransaction(tx: Transaction, retryKey: string): Promise<void> {
    const statements = tx.listStatements();
    if (statements.length === 0) return;
    try {
      await this.#executeBatch(statements);
    } catch (error) {
      const isFirstFailure = !this.hasFailedCommit;
      this.#failedKeys.add(retryKey);
      if (isFirstFailure) this.emit({ type: "changed", topics: ["sync"] });
      throw error;
    }
    if (this.#failedKeys.delete(retryKey)) tx.markChanged("sync");
    if (this.#failedKeys.delete(DEFAULT_RETRY_KEY)) tx.markChanged("sync");
  }

  async #executeBatch(statements: SqlStatement[]): Promise<SqlValue[][][]> {
    if (this.#isClosed) throw new ClientError("closed", "You are no longer signed in");
    return this.#adapter.executeBatch(statements);
  }
}
