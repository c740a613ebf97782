import { on, once } from "node:events";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";

export async function openSocket(serverUrl, path, options = {}) {
  const webSocket = new WebSocket(serverUrl + path, options);
  onTestFinished(() => webSocket.terminate());
  const messages = on(webSocket, "message", { close: ["close"] });
  const closeCode = new Promise((resolve) => webSocket.on("close", resolve));
  await once(webSocket, "open");
  return {
    webSocket,
    send: (message) => webSocket.send(JSON.stringify(message)),
    /** The next message, or `{ closeCode }` when the socket closes first. */
    async receive() {
      const { done, value } = await messages.next();
      return done ? { closeCode: await closeCode } : JSON.parse(value[0]);
    },
  };
}
