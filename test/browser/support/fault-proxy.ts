import { once } from "node:events";
import http from "node:http";
import net, { type AddressInfo } from "node:net";
import { pipeline, type Duplex } from "node:stream";

/** "websockets" refuses only WebSockets; "server" refuses every connection. */
export type Fault = "none" | "websockets" | "server";

export interface FaultProxy {
  url: string;
  /** Also drops the open connections, unless `fault` is "none". */
  setFault(fault: Fault): void;
  close(): Promise<void>;
}

/**
 * Starts an HTTP proxy on loopback for one browser context. It reaches `serverUrl` and no other
 * host. Playwright's own routing does not see a worker's WebSockets.
 */
export async function startFaultProxy(serverUrl: string): Promise<FaultProxy> {
  const target = new URL(serverUrl);
  const sockets = new Set<Duplex>();
  let fault: Fault = "none";

  const proxy = http.createServer((request, response) => {
    const { url = "", method, headers } = request;
    if (fault === "server" || !url.startsWith(`${target.origin}/`)) return response.destroy();
    const upstream = http.request(url, { method, headers, agent: false }, (answer) => {
      // On Node 24, `pipeline` throws if the browser has already dropped the request.
      if (response.destroyed) return void answer.destroy();
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      pipeline(answer, response, () => {});
    });
    request.pipe(upstream).on("error", () => response.destroy());
  });

  // A browser opens each WebSocket through a CONNECT tunnel.
  proxy.on("connect", (request, socket) => {
    if (fault !== "none" || request.url !== target.host) return socket.destroy();
    socket.write("HTTP/1.1 200 OK\r\n\r\n");
    const upstream = net.connect({
      port: Number(target.port),
      host: target.hostname,
      noDelay: true,
    });
    pipeline(socket, upstream, socket, () => {});
  });

  proxy.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });

  function setFault(nextFault: Fault): void {
    fault = nextFault;
    if (fault !== "none") for (const socket of sockets) socket.destroy();
  }

  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setFault,
    async close() {
      setFault("server");
      await once(proxy.close(), "close");
    },
  };
}
