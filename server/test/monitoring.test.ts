import { expect, test } from "vitest";
import { createUpdate } from "./support/content";
import { startServer, startWithPage } from "./support/server";

const settings = { publicUrl: "https://notes.example.com", metricsToken: "0123456789abcdef" };

test("there are no metrics by default", async () => {
  const server = await startServer("SQLite");
  expect((await server.request("GET", "/metrics")).status).toBe(404);
});

test("a user's token does not open the metrics", async () => {
  const { ada } = await startWithPage("SQLite", { settings });
  expect((await ada.request("GET", "/metrics")).status).toBe(401);
});

test("the metrics count sockets, updates, and requests by route pattern", async () => {
  const { server, ada, pageId } = await startWithPage("SQLite", { settings });
  await ada.joinSocket("/ws/sync");
  await ada.writeContent(pageId, createUpdate("Lisbon"));
  await ada.publish(pageId);

  const headers = { Authorization: `Bearer ${settings.metricsToken}` };
  const { body } = await server.request("GET", "/metrics", undefined, headers);

  expect(body.split("\n")).toEqual(
    expect.arrayContaining([
      "sheaf_sockets 1",
      "sheaf_live_updates_total 1",
      'sheaf_request_duration_seconds_count{method="PUT",route="/documents/:id/public-link",status="200"} 1',
    ]),
  );
});

test("the debug log holds no token, code or note text", async () => {
  const { server, ada, pageId } = await startWithPage("SQLite");
  const update = createUpdate("Lisbon");
  await ada.writeContent(pageId, update);
  const code = await server.requestCode(ada.user.email);

  const log = JSON.stringify(server.logEntries.map(({ time, pid, ...entry }) => entry));

  expect(log).toContain("/auth/otp");
  expect([ada.token, code, update, "Lisbon"].filter((secret) => log.includes(secret))).toEqual([]);
});
