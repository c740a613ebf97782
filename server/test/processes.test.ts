import { CLOSE_CODES } from "@sheaf/core/protocol";
import { describe, expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../src";
import { DAY_MS } from "../src/settings/tuning";
import { createUpdate } from "./support/content";
import { createStorage, executeOnPostgres, POSTGRES_URL } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

const WITHOUT_POLL = { pollIntervalMs: DAY_MS };

/** Ada is on the first server. Bob is in her page's room, on the second. */
async function startTwoServers({ timings, losesNotifications = false, expectsErrors }) {
  const { server: first, ada, bob, pageId } = await startWithPage("PostgreSQL", { expectsErrors });
  const memberId = await ada.share(pageId, bob);
  const database = openDatabase(first.storage);
  onTestFinished(() => database.close());
  if (losesNotifications) database.channel.listen = () => async () => {};
  const second = await startServer("PostgreSQL", {
    storage: first.storage,
    database,
    timings,
    expectsErrors,
  });
  const socket = await bob.connectTo(second).joinSocket(`/ws/doc/${pageId}`);
  return { first, second, ada, bob, pageId, memberId, socket };
}

describe.runIf(POSTGRES_URL)("several servers on PostgreSQL", () => {
  test.each([
    ["a notification", { timings: WITHOUT_POLL }],
    ["the poll", { timings: { pollIntervalMs: 10 }, losesNotifications: true }],
  ])("%s carries an edit to the other server", async (_name, options) => {
    const { ada, pageId, socket } = await startTwoServers(options);
    const update = createUpdate();
    await ada.writeContent(pageId, update);
    expect(await socket.receive()).toMatchObject({ type: "block_changed", updates: [update] });
  });

  test("a revocation closes the socket on the other server before the next edit", async () => {
    const { ada, pageId, memberId, socket } = await startTwoServers({});
    await ada.requestOk("DELETE", `/members/${memberId}`);
    await ada.writeContent(pageId);
    expect(await socket.receive()).toEqual({ closeCode: CLOSE_CODES.forbidden });
  });

  test("a sign-out closes the socket on the other server", async () => {
    const { bob, socket } = await startTwoServers({});
    await bob.requestOk("POST", "/auth/logout");
    expect(await socket.receive()).toEqual({ closeCode: CLOSE_CODES.unauthenticated });
  });

  test("another server's earlier revision is announced before the sender's result", async () => {
    const { ada, pageId, socket } = await startTwoServers({
      timings: WITHOUT_POLL,
      losesNotifications: true,
    });
    const { revision } = await ada.writeContent(pageId);
    socket.send({ type: "block_changed", changeId: "change", update: createUpdate() });
    expect(await socket.receive()).toMatchObject({ type: "block_changed", revision });
    expect(await socket.receive()).toMatchObject({ result: { revision: revision + 1 } });
  });

  test("a server that missed pruned events makes its sockets reconnect", async () => {
    const { first, second, ada, pageId, memberId, socket } = await startTwoServers({
      timings: WITHOUT_POLL,
      losesNotifications: true,
    });
    await ada.requestOk("DELETE", `/members/${memberId}`);
    first.clock.time += DAY_MS;
    await first.runMaintenance();
    await ada.connectTo(second).writeContent(pageId);
    expect(await socket.receive()).toEqual({ closeCode: 1012 });
  });

  test("both servers continue after losing their database connections", async () => {
    const { first, ada, pageId, socket } = await startTwoServers({ expectsErrors: true });
    await executeOnPostgres(
      "select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1",
      [first.storage.schema],
    );
    await expect.poll(() => ada.writeContent(pageId)).toMatchObject({ status: "done" });
    expect(await socket.receive()).toMatchObject({ type: "block_changed" });
  });

  test("the feed misses nothing while both servers write", async () => {
    const { second, ada } = await startTwoServers({});
    let { cursor } = await ada.readFeed();
    const writers = [ada, ada.connectTo(second)];
    const creation = Promise.all(
      writers.map(async (writer) => {
        for (let index = 0; index < 20; index++) await writer.createPage();
      }),
    );
    let documentCount = 0;
    async function readMore() {
      const page = await ada.readFeed(cursor);
      cursor = page.cursor;
      return (documentCount += page.documents.length);
    }
    await expect.poll(readMore, { interval: 1 }).toBe(40);
    await creation;
  });

  test("servers that start together migrate once and share their rate limits", async () => {
    const options = {
      storage: await createStorage("PostgreSQL"),
      rateLimits: { codesPerAddress: { points: 1, duration: 60 } },
    };
    const [first, second] = await Promise.all([1, 2].map(() => startServer("PostgreSQL", options)));
    await first.requestCode("ada@example.com");
    expect((await second.request("POST", "/auth/otp", { email: "ada@example.com" })).status).toBe(
      429,
    );
  });
});
