import {
  createServer,
  openDatabase,
  openFileStore,
  scaleRateLimits,
  type ListeningAddress,
} from "@sheaf/server";
import type { Hono } from "hono";
import { createDevRoutes } from "./dev-routes";
import type { Mailbox } from "./mailbox";

/** Browser tests sign in hundreds of times from one IP address. */
const RATE_LIMIT_FACTOR = 1000;

export interface DevServerOptions {
  host: string;
  port: number;
  publicUrl: string;
  dataDirectory: string;
  databaseUrl?: string;
  mailbox: Mailbox;
  /** Serves the web app: a build, or Metro. */
  webRoutes: Hono;
}

export interface DevServer extends ListeningAddress {
  close(): Promise<void>;
}

/** Starts the real server with the stand-ins, and the /dev routes in front of it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port, publicUrl, dataDirectory, databaseUrl, mailbox, webRoutes } = options;
  const database = openDatabase({ databaseUrl, dataDirectory });
  const server = await createServer({
    database,
    fileStore: openFileStore({ dataDirectory }),
    mail: mailbox,
    settings: { publicUrl },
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
