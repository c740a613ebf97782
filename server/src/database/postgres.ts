import { createId } from "@sheaf/core/ids";
import { Mutex } from "@sheaf/core/mutex";
import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import Cursor from "pg-cursor";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { BroadcastChannel, Database, NotificationChannel } from "./database";
import type { Tables } from "./tables";

const CHANNEL_NAME = "sheaf_commits";
const BROADCAST_CHANNEL_NAME = "sheaf_broadcasts";
const MAX_QUEUED_BROADCASTS = 1000;
const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the commit counter's lock when a process freezes while holding it. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function openPostgresDatabase(url: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool(config);
  // A lost connection fails its query and is replaced. Unhandled, its event would end the process.
  const ignoreError = () => {};
  pool.on("error", ignoreError).on("connect", (client) => client.on("error", ignoreError));

  const queries = new Kysely<Tables>({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
  return {
    queries,
    channel: createChannel(config),
    broadcast: createBroadcastChannel(config, pool),
    readSnapshot: (read) =>
      queries.transaction().setIsolationLevel("repeatable read").execute(read),
    async lockSchema(transaction) {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(transaction);
    },
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: "pool",
        tableName: "rateLimits",
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    close: () => queries.destroy(),
  };
}

function createChannel(config: pg.ClientConfig): NotificationChannel {
  return {
    async notify(transaction, commitNumber) {
      await sql`select pg_notify(${CHANNEL_NAME}, ${String(commitNumber)})`.execute(transaction);
    },
    listen: (onCommit, onError) =>
      listenToChannel(config, CHANNEL_NAME, (payload) => onCommit(Number(payload)), onError),
  };
}

function createBroadcastChannel(config: pg.ClientConfig, pool: pg.Pool): BroadcastChannel {
  // PostgreSQL also notifies the sender, which recognises its own messages by this prefix.
  const senderId = createId();
  // One message at a time keeps their order, and leaves the pool to the writes.
  const mutex = new Mutex();
  let queuedCount = 0;
  return {
    async send(payload) {
      if (queuedCount >= MAX_QUEUED_BROADCASTS) return;
      queuedCount += 1;
      await mutex.run(() => {
        queuedCount -= 1;
        return pool.query("select pg_notify($1, $2)", [BROADCAST_CHANNEL_NAME, senderId + payload]);
      });
    },
    listen: (onMessage, onError) =>
      listenToChannel(
        config,
        BROADCAST_CHANNEL_NAME,
        (payload) => {
          if (!payload.startsWith(senderId)) onMessage(payload.slice(senderId.length));
        },
        onError,
      ),
  };
}

/** Reconnects until the returned function is called. */
function listenToChannel(
  config: pg.ClientConfig,
  channelName: string,
  onMessage: (payload: string) => void,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let isStopped = false;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let currentClient = connectClient();

  function connectClient(): pg.Client {
    const client = new pg.Client(config);
    client.on("notification", ({ payload }) => onMessage(payload ?? ""));
    client.on("error", onError);
    client.once("end", () => {
      if (isStopped) return;
      reconnectTimer = setTimeout(() => (currentClient = connectClient()), RECONNECT_DELAY_MS);
    });
    client
      .connect()
      .then(() => client.query(`listen ${channelName}`))
      .catch((error: unknown) => {
        if (!isStopped) onError(error);
      });
    return client;
  }

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return currentClient.end();
  };
}
