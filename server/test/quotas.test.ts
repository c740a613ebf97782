import { request } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { MEGABYTE } from "../src/settings/tuning";
import { startWithPage } from "./support/server";

/** Sends the headers of a request whose body never arrives. Resolves with the response's status. */
function sendStalledRequest({ serverUrl, token }, byteCount) {
  const headers = { Authorization: `Bearer ${token}`, "Content-Length": byteCount };
  const stalledRequest = request(`${serverUrl}/sync`, { method: "POST", headers });
  onTestFinished(() => void stalledRequest.destroy());
  stalledRequest.flushHeaders();
  return new Promise((resolve) => {
    stalledRequest.on("response", ({ statusCode }) => resolve(statusCode)).on("error", resolve);
  });
}

test.each([
  ["requests", { concurrentRequestsPerUser: 1 }],
  ["large bodies", { bodyBytesPerUser: 3 * MEGABYTE }],
])("a user with too many %s in progress is refused, and others are not", async (_name, limits) => {
  const { ada, bob } = await startWithPage("SQLite", { limits });
  const statuses = [sendStalledRequest(ada, 2 * MEGABYTE), sendStalledRequest(ada, 2 * MEGABYTE)];
  expect(await Promise.race(statuses)).toBe(429);
  const body = { changes: [], padding: "x".repeat(2 * MEGABYTE) };
  expect((await bob.request("POST", "/sync", body)).status).toBe(200);
});

test("a user's socket past the limit is closed, until another one ends", async () => {
  const { ada } = await startWithPage("SQLite", { limits: { socketsPerUser: 1 } });
  const receiveFirstMessage = async () => (await ada.openSocket("/ws/sync")).receive();
  const { webSocket } = await ada.joinSocket("/ws/sync");
  expect(await receiveFirstMessage()).toEqual({ closeCode: 1012 });
  webSocket.close();
  await expect.poll(receiveFirstMessage).toEqual({ type: "ready" });
});
