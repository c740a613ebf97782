import path from "node:path";
import {
  createAiProvider,
  createServer,
  createStripeProvider,
  openDatabase,
  openFileStore,
  scaleRateLimits,
  type ListeningAddress,
  type ProviderSettings,
} from "@sheaf/server";
import type { Hono } from "hono";
import { createDevRoutes } from "./dev-routes";
import { createInstantPayments } from "./instant-payments";
import type { Mailbox } from "./mailbox";
import { createRuleBasedAi } from "./rule-based-ai";

/** Browser tests sign in hundreds of times from one IP address. */
const RATE_LIMIT_FACTOR = 1000;
const SUPPORT_EMAIL = "support@example.com";

export interface DevServerOptions {
  host: string;
  port: number;
  publicUrl: string;
  dataDirectory: string;
  databaseUrl?: string;
  mailbox: Mailbox;
  /** A configured provider replaces its stand-in. */
  providers?: ProviderSettings;
  /** Serves the web app: a build, or Metro. */
  webRoutes: Hono;
}

export interface DevServer extends ListeningAddress {
  close(): Promise<void>;
}

/** Starts the real server with the stand-ins, and the /dev routes in front of it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port, publicUrl, dataDirectory, databaseUrl, mailbox, webRoutes } = options;
  const { ai, stripe, defaultPlan, supportEmail = SUPPORT_EMAIL } = options.providers ?? {};
  const database = openDatabase({ databaseUrl, dataDirectory });
  const server = await createServer({
    database,
    fileStore: openFileStore({ dataDirectory }),
    mail: mailbox,
    ai: ai ? createAiProvider(ai) : createRuleBasedAi(),
    payments: stripe
      ? createStripeProvider(stripe)
      : createInstantPayments({ statePath: path.join(dataDirectory, "payments.json") }),
    settings: { publicUrl, defaultPlan, supportEmail },
    rateLimits: scaleRateLimits(RATE_LIMIT_FACTOR),
  });
  server.app.route("/", webRoutes);
  const frontApp = createDevRoutes(mailbox).all("*", (context) =>
    server.app.fetch(context.req.raw, context.env),
  );
  const address = await server.listen({ host, port, fetch: frontApp.fetch });

  return {
    ...address,
    async close() {
      await server.close();
      await database.close();
    },
  };
}
