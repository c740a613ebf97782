// Puts Metro behind the server's address, so that the app and its API share one origin.
import { mkdirSync } from "node:fs";
import type { IncomingMessage, Server } from "node:http";
import net from "node:net";
import { pipeline, type Duplex } from "node:stream";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { proxy } from "hono/proxy";
import { DEV_ASSET_DIRECTORY } from "./paths";

const METRO_SOCKET_PATH = /^\/(hot|message)(\?|$)/;

/** Replaces the service worker of a build that ran on this port, which would hide Metro's app. */
const UNREGISTERING_SERVICE_WORKER = `
  skipWaiting();
  onactivate = async () => {
    await registration.unregister();
    for (const client of await clients.matchAll()) client.navigate(client.url);
  };
`;

/** Requests wait for `metroStarted`, so the address works as soon as it is printed. */
export function createMetroRoutes(metroUrl: URL, metroStarted: Promise<unknown>): Hono {
  mkdirSync(DEV_ASSET_DIRECTORY, { recursive: true });
  return new Hono()
    .get("/sw.js", (context) =>
      context.body(UNREGISTERING_SERVICE_WORKER, 200, { "Content-Type": "text/javascript" }),
    )
    .use("/workers/*", (context, next) => {
      context.header("Cache-Control", "no-cache");
      return next();
    })
    .use(serveStatic({ root: DEV_ASSET_DIRECTORY }))
    .all("*", async (context) => {
      await metroStarted;
      const { pathname, search } = new URL(context.req.url);
      return proxy(metroUrl.origin + pathname + search, { raw: context.req.raw });
    });
}

function pipeSocket(metroUrl: URL, request: IncomingMessage, socket: Duplex): void {
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
  const upstream = net.connect(Number(metroUrl.port), metroUrl.hostname);
  upstream.write([`GET ${request.url} HTTP/1.1`, ...headerLines, "", ""].join("\r\n"));
  // The page reconnects by itself after an error.
  pipeline(socket, upstream, socket, () => {});
}

/** Forwards the live reload WebSockets to Metro. */
export function forwardMetroSockets(server: Server, metroUrl: URL): void {
  // hono leaves a refused upgrade hanging if there is a second listener, so this wraps the first.
  const listeners = server.listeners("upgrade");
  server.removeAllListeners("upgrade");
  server.on("upgrade", (request, socket, head) => {
    if (METRO_SOCKET_PATH.test(request.url ?? "")) pipeSocket(metroUrl, request, socket);
    else for (const listener of listeners) listener.call(server, request, socket, head);
  });
}
