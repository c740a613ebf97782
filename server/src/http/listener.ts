import { once } from "node:events";
import type { Server as HttpServer } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { createAdaptorServer } from "@hono/node-server";
import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { Hono } from "hono";
import { WebSocketServer } from "ws";

/** Room for the largest socket update in base64, and for its envelope. */
const MAX_SOCKET_MESSAGE_BYTES = 2 * SYNC_LIMITS.socketUpdateBytes;
/** Longer than reverse proxies keep an idle connection, so that they close it first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Node's default of five minutes would cut off a 100 MB upload on a slow link. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 10;

export interface ListenOptions {
  /** Default: a free port. */
  port?: number;
  /** Default: loopback. */
  host?: string;
  /** A handler that wraps the server's app. Default: `app.fetch`. */
  fetch?: Hono["fetch"];
}

export interface ListeningAddress {
  httpServer: HttpServer;
  port: number;
  url: string;
}

/** The Node server behind a hono app. */
export class Listener {
  private readonly httpServer: HttpServer;
  private readonly sockets = new Set<Socket>();
  private readonly pendingResponses = new Set<Response | Promise<Response>>();

  constructor(private fetch: Hono["fetch"]) {
    const server = new WebSocketServer({
      noServer: true,
      clientTracking: false,
      maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    });
    this.httpServer = createAdaptorServer({
      fetch: (request, env) => this.handleRequest(request, env),
      websocket: { server },
    }) as HttpServer;
    this.httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    this.httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
    this.httpServer.on("connection", (socket) => {
      this.sockets.add(socket);
      socket.on("close", () => this.sockets.delete(socket));
    });
  }

  async listen({
    port = 0,
    host = "127.0.0.1",
    fetch = this.fetch,
  }: ListenOptions = {}): Promise<ListeningAddress> {
    const { httpServer } = this;
    this.fetch = fetch;
    await once(httpServer.listen(port, host), "listening");
    const address = httpServer.address() as AddressInfo;
    const hostname = host.includes(":") ? `[${host}]` : host;
    return { httpServer, port: address.port, url: `http://${hostname}:${address.port}` };
  }

  /** Accepts no more connections, and gives the open ones `timeoutMs` to finish. */
  async close(timeoutMs: number): Promise<void> {
    const idleTimer = setInterval(() => this.closeIdleSockets(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(
      () => this.sockets.forEach((socket) => socket.destroy()),
      timeoutMs,
    );
    await new Promise((resolve) => this.httpServer.close(resolve));
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
    // A handler outlives its connection, and must not outlive the database.
    await Promise.allSettled(this.pendingResponses);
  }

  private async handleRequest(request: Request, env: object): Promise<Response> {
    const response = this.fetch(request, env);
    this.pendingResponses.add(response);
    try {
      return await response;
    } finally {
      this.pendingResponses.delete(response);
    }
  }

  private closeIdleSockets(): void {
    this.httpServer.closeIdleConnections();
    // Node does not count a connection that has sent no request yet as idle.
    for (const socket of this.sockets) {
      if (socket.bytesRead === 0) socket.destroy();
    }
  }
}
