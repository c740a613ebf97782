import type { ErrorResponse } from "@sheaf/core/protocol";
import { Hono, type MiddlewareHandler } from "hono";
import { compress } from "hono/compress";
import { routePath } from "hono/route";
import { secureHeaders } from "hono/secure-headers";
import type { Logger } from "pino";
import { createAccountRoutes, createAuthRoutes } from "../accounts/routes";
import { createAssetRoutes } from "../assets/routes";
import { createAssistantRoutes } from "../assistant/routes";
import { createRestoreRoutes } from "../backup/routes";
import { createBillingRoutes } from "../billing/routes";
import { createDocumentRoutes } from "../documents/routes";
import { createHistoryRoutes } from "../history/routes";
import { createPublicLinkRoutes, createPublicPageRoutes } from "../public-links/routes";
import type { Services } from "../services";
import { createSharingRoutes } from "../sharing/routes";
import type { SocketRegistry } from "../sockets/registry";
import { createSocketRoutes } from "../sockets/routes";
import { createSupportRoutes } from "../support/routes";
import { createSyncRoutes } from "../sync/routes";
import { createErrorHandler } from "./errors";
import { createMetricsRoutes } from "./metrics";

export function createApp(services: Services, sockets: SocketRegistry): Hono {
  const app = new Hono();
  app.onError(createErrorHandler(services.logger));
  app.notFound((context) =>
    context.json({ code: "not_found", message: "No such route" } satisfies ErrorResponse, 404),
  );

  // Before the middleware: an upgrade has no response whose headers could be changed.
  app.route("/ws", createSocketRoutes(services, sockets));
  app.use(logRequests(services.logger));
  const { metricsToken } = services.settings;
  if (metricsToken) app.route("/", createMetricsRoutes(services, sockets, metricsToken));
  app.use("/p/*", compress());
  // Before the app's security headers, which would replace the stricter ones of public pages.
  app.route("/", createPublicPageRoutes(services));
  app.use(secureHeaders({ strictTransportSecurity: "max-age=15552000" }));

  app.get("/healthz", async (context) => {
    await services.store.checkConnection();
    return context.json({ status: "ok" });
  });
  app.route("/auth", createAuthRoutes(services));
  app.route("/account", createAccountRoutes(services));
  app.route("/sync", createSyncRoutes(services));
  app.route("/ai", createAssistantRoutes(services));
  app.route("/billing", createBillingRoutes(services));
  app.route("/", createSupportRoutes(services));
  app.route("/", createDocumentRoutes(services));
  app.route("/", createAssetRoutes(services));
  app.route("/", createHistoryRoutes(services));
  app.route("/", createSharingRoutes(services));
  app.route("/", createRestoreRoutes(services));
  app.route("/", createPublicLinkRoutes(services));
  return app;
}

// The route's pattern is logged in place of the URL, which may hold a secret.
function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.debug(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs,
      },
      "Request",
    );
  };
}
