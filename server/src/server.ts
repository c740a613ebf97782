import type { Hono } from "hono";
import type { Logger } from "pino";
import { loadSigningKey } from "./accounts/signing-key";
import type { FileStore } from "./assets/file-store";
import type { AiProvider } from "./assistant/ai-provider";
import type { PaymentProvider } from "./billing/payment-provider";
import { Compactor } from "./compaction/compactor";
import type { SnapshotBuilder } from "./compaction/snapshot";
import { WorkerSnapshotBuilder } from "./compaction/worker-snapshot-builder";
import type { Database } from "./database/database";
import { migrateDatabase } from "./database/migrations";
import { Store } from "./database/store";
import { createApp } from "./http/app";
import { Listener, type ListeningAddress, type ListenOptions } from "./http/listener";
import { Quota } from "./http/quota";
import { RateLimiter } from "./http/rate-limiter";
import { flushFeeds, runMaintenance, startBackgroundJobs } from "./jobs/background-jobs";
import { createLogger } from "./logger";
import { MailQueue, type MailSender } from "./mail/mail-queue";
import { setDefaultPlan } from "./plans/plans";
import { PresenceRegistry } from "./presence/presence-registry";
import type { Services } from "./services";
import type { ServerSettings } from "./settings/environment";
import {
  DEFAULT_LIMITS,
  DEFAULT_RATE_LIMITS,
  DEFAULT_TIMINGS,
  type Clock,
  type Limits,
  type RateLimits,
  type Timings,
} from "./settings/tuning";
import { SocketRegistry } from "./sockets/registry";
import { ChangeQueue } from "./sync/change-queue";

interface ServerOptions {
  /** The caller closes it, after closing the server. */
  database: Database;
  fileStore: FileStore;
  mail: MailSender;
  /** Without it, the assistant says that it is not set up. */
  ai?: AiProvider;
  /** Without it, nobody can subscribe. */
  payments?: PaymentProvider;
  settings: ServerSettings;
  clock?: Clock;
  logger?: Logger;
  timings?: Partial<Timings>;
  limits?: Partial<Limits>;
  rateLimits?: Partial<RateLimits>;
  /** Default: a worker thread. */
  snapshotBuilder?: SnapshotBuilder;
}

interface Server {
  /** Add further routes, such as the web app, before the first request. */
  app: Hono;
  listen(options?: ListenOptions): Promise<ListeningAddress>;
  /** Puts every committed edit in its readers' feeds, without waiting for `feedDelayMs`. */
  flushFeeds(): Promise<void>;
  /** Deletes what has expired, without waiting for `maintenanceIntervalMs`. */
  runMaintenance(): Promise<void>;
  /** Commits and answers what was received, then closes the sockets and stops the jobs. */
  close(): Promise<void>;
}

async function createServices(options: ServerOptions): Promise<Services> {
  const { database, settings, clock = Date, logger = createLogger("warn") } = options;
  const timings = { ...DEFAULT_TIMINGS, ...options.timings };
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const base = {
    database,
    store: new Store(database, clock, logger),
    settings,
    clock,
    logger,
    timings,
    limits,
  };
  return {
    ...base,
    fileStore: options.fileStore,
    ai: options.ai,
    payments: options.payments,
    signingKey: await loadSigningKey(database.queries),
    rateLimiter: new RateLimiter(database, { ...DEFAULT_RATE_LIMITS, ...options.rateLimits }),
    mailQueue: new MailQueue(options.mail, base),
    requestQuota: new Quota(limits.concurrentRequestsPerUser),
    socketQuota: new Quota(limits.socketsPerUser),
    presence: new PresenceRegistry(base),
    changeQueue: new ChangeQueue(base),
    compactor: new Compactor(options.snapshotBuilder ?? new WorkerSnapshotBuilder(), base),
  };
}

/** Migrates the database and starts the background jobs. */
export async function createServer(options: ServerOptions): Promise<Server> {
  await migrateDatabase(options.database);
  const services = await createServices(options);
  const { store, timings, limits } = services;
  await store.start(timings.pollIntervalMs);
  await setDefaultPlan(services, options.settings.defaultPlan ?? "free");
  const sockets = new SocketRegistry(timings.heartbeatIntervalMs, limits.sockets);
  store.subscribe((event) => sockets.deliverEvent(event));
  const stopBackgroundJobs = startBackgroundJobs(services);
  const app = createApp(services, sockets);
  const listener = new Listener(app.fetch);

  async function drainServer(): Promise<void> {
    await Promise.all([
      listener.close(timings.drainTimeoutMs),
      services.changeQueue.close().then(() => sockets.close()),
      stopBackgroundJobs(),
    ]);
    await Promise.all([
      services.compactor.close(),
      services.mailQueue.close(),
      services.presence.close(),
    ]);
    await store.close();
  }

  let closing: Promise<void> | undefined;
  return {
    app,
    listen: (listenOptions) => listener.listen(listenOptions),
    flushFeeds: () => flushFeeds(store),
    runMaintenance: () => runMaintenance(services),
    close: () => (closing ??= drainServer()),
  };
}
