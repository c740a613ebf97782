import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";

/** Serves `handleRequest(request, body, response)` on loopback during one test. Returns the port. */
export async function startHttpServer(handleRequest) {
  const server = createServer(async (request, response) =>
    handleRequest(request, await text(request), response),
  );
  onTestFinished(() => server.close().closeAllConnections());
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

export function sendJson(response, status, body) {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}
