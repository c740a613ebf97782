// The entry point of `npm run dev` and `npm run preview`.
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { createWebAppRoutes, parseProviderSettings } from "@sheaf/server";
import type { Hono } from "hono";
import { buildFirstBundle, startBundlers, waitForMetro } from "./bundlers";
import { DEMO_MEMBER_EMAIL, DEMO_OWNER_EMAIL, seedDemoAccount } from "./demo/seed";
import { startDevServer, type DevServer } from "./dev-server";
import { Mailbox } from "./mailbox";
import { createMetroRoutes, forwardMetroSockets } from "./metro-proxy";
import { WEB_BUILD_DIRECTORY } from "./paths";

const DEFAULT_PORT = 3000;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function readPort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const isValid = Number.isInteger(port) && port >= 1 && port <= 65_535;
  return isValid ? port : exitWithError("PORT must be an integer from 1 to 65535.");
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return lanInterface?.address ?? exitWithError("--lan needs a network with an IPv4 address.");
}

const { values: flags } = parseArgs({
  options: { lan: { type: "boolean" }, preview: { type: "boolean" } },
});
const port = readPort();
const localUrl = `http://localhost:${port}`;
const lanUrl = flags.lan ? `http://${findLanAddress()}:${port}` : null;
const publicUrl = lanUrl ?? localUrl;
const dataDirectory = path.resolve(process.env.DATA_DIR || "data");
const databaseUrl = process.env.DATABASE_URL || undefined;

async function startServer(webRoutes: Hono): Promise<DevServer> {
  const server = await startDevServer({
    host: lanUrl ? "0.0.0.0" : "127.0.0.1",
    port,
    publicUrl,
    dataDirectory,
    databaseUrl,
    mailbox: new Mailbox(console.log),
    providers: parseProviderSettings(process.env),
    webRoutes,
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    return exitWithError(`Port ${port} is in use. Set PORT to a free one.`);
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => void server.close().finally(() => process.exit()));
  }

  console.log(`Sheaf:          ${localUrl}`);
  console.log(`Sign-in codes:  printed here, and listed at ${localUrl}/dev/mail`);
  if (lanUrl) console.log(`Phone app:      ${lanUrl}`);
  return server;
}

async function startPreview(): Promise<void> {
  const webDirectory = process.env.WEB_DIR || WEB_BUILD_DIRECTORY;
  if (!existsSync(path.join(webDirectory, "index.html"))) {
    exitWithError('There is no build to preview. Run "npm run build" first.');
  }
  await startServer(createWebAppRoutes(webDirectory));
}

async function startDevelopment(): Promise<void> {
  const metroUrl = await startBundlers(lanUrl);
  const metroHtml = waitForMetro(metroUrl);
  await seedDemoAccount({ publicUrl, dataDirectory, databaseUrl });
  const server = await startServer(createMetroRoutes(metroUrl, metroHtml));
  forwardMetroSockets(server.httpServer, metroUrl);

  console.log(`Demo account:   ${DEMO_OWNER_EMAIL}, who shares a trip with ${DEMO_MEMBER_EMAIL}`);
  console.log("Building the first bundle, which can take a minute...");
  const isBuilt = await buildFirstBundle(metroUrl, await metroHtml);
  console.log(
    isBuilt
      ? `\nSheaf is ready at ${localUrl}\n`
      : "\nThe first bundle failed. Fix the error above, then reload the page.\n",
  );
}

await (flags.preview ? startPreview() : startDevelopment());
