import { Hono } from "hono";
import { routePath } from "hono/route";
import { timingSafeEqual } from "hono/utils/buffer";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";
import { countQueuedMails } from "../mail/mail-queue";
import type { Services } from "../services";
import type { SocketRegistry } from "../sockets/registry";
import { RequestError } from "./errors";

function createRegistry({ database, store, changeQueue }: Services, sockets: SocketRegistry) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers,
      collect: async () => gauge.set(await readValue()),
    });
  }
  addGauge("sheaf_sockets", "Open WebSockets", () => sockets.connectionCount);
  addGauge("sheaf_queued_changes", "Changes that await their commit", () => changeQueue.length);
  // The other metrics matter most while the database is down.
  addGauge("sheaf_queued_mails", "Unsent mails of all processes", () =>
    countQueuedMails(database.queries).catch(() => NaN),
  );

  const updates = new Counter({
    name: "sheaf_live_updates_total",
    help: "Content updates that any process committed and broadcast",
    registers,
  });
  store.subscribe((event) => {
    if (event.type === "updates") updates.inc(event.updates.length);
  });
  return registry;
}

/** Times the routes that are added later, and serves GET /metrics to the Bearer of `token`. */
export function createMetricsRoutes(
  services: Services,
  sockets: SocketRegistry,
  token: string,
): Hono {
  const registry = createRegistry(services, sockets);
  const durations = new Histogram({
    name: "sheaf_request_duration_seconds",
    help: "Time until an HTTP response starts",
    labelNames: ["method", "route", "status"],
    registers: [registry],
  });

  const routes = new Hono();
  routes.get("/metrics", async (context) => {
    if (!(await timingSafeEqual(context.req.header("Authorization") ?? "", `Bearer ${token}`))) {
      throw new RequestError("unauthenticated", "Send METRICS_TOKEN as a Bearer token");
    }
    const headers = { "Content-Type": registry.contentType, "Cache-Control": "no-store" };
    return context.body(await registry.metrics(), 200, headers);
  });
  routes.use(async (context, next) => {
    const stopTimer = durations.startTimer();
    await next();
    stopTimer({
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
    });
  });
  return routes;
}
