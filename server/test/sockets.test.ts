import { CLOSE_CODES } from "@sheaf/core/protocol";
import { describe, expect, test } from "vitest";
import { createUpdate } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";
import { openSocket } from "./support/socket";

const createEdit = (changeId = "change") => ({
  type: "block_changed",
  changeId,
  update: createUpdate(),
});

async function startRoom(dialect, options) {
  const { server, ada, bob, pageId } = await startWithPage(dialect, options);
  const memberId = await ada.share(pageId, bob);
  const adaSocket = await ada.joinSocket(`/ws/doc/${pageId}`);
  const bobSocket = await bob.openSocket(`/ws/doc/${pageId}`);
  const { revision } = await bobSocket.receive();
  return { server, ada, bob, pageId, memberId, adaSocket, bobSocket, revision };
}

describe.each(DIALECTS)("sockets on %s", (dialect) => {
  test("an update is broadcast to the others, and its sender gets only the result", async () => {
    const { adaSocket, bobSocket, revision } = await startRoom(dialect);
    const edit = createEdit();
    adaSocket.send(edit);
    expect(await bobSocket.receive()).toEqual({
      type: "block_changed",
      revision: revision + 1,
      updates: [edit.update],
    });
    expect(await adaSocket.receive()).toEqual({
      type: "result",
      result: { changeId: "change", status: "done", revision: revision + 1 },
    });
  });

  test("concurrent senders each see every revision in order", async () => {
    const room = await startRoom(dialect, { limits: { socketPendingChanges: 8 } });
    const sockets = [room.adaSocket, room.bobSocket];
    for (let index = 0; index < 200; index++) sockets[index % 2].send(createEdit(String(index)));
    for (const socket of sockets) {
      let { revision } = room;
      while (revision < room.revision + 200) {
        const message = await socket.receive();
        if (message.type === "block_changed")
          expect(message.revision - message.updates.length).toBe(revision);
        else expect(message.result.revision).toBeLessThanOrEqual(revision + 1);
        revision = Math.max(revision, message.revision ?? message.result.revision);
      }
    }
  });

  test("an update sent by HTTP is broadcast", async () => {
    const { ada, pageId, bobSocket } = await startRoom(dialect);
    const update = createUpdate();
    await ada.writeContent(pageId, update);
    expect(await bobSocket.receive()).toMatchObject({ type: "block_changed", updates: [update] });
  });

  test("an update too large for the socket is announced by its revision", async () => {
    const { ada, pageId, bobSocket, revision } = await startRoom(dialect);
    await ada.writeContent(pageId, createUpdate("x".repeat(300_000)));
    expect(await bobSocket.receive()).toEqual({ type: "revision_changed", revision: revision + 1 });
  });

  test("a demoted editor's next update is refused", async () => {
    const { ada, memberId, bobSocket } = await startRoom(dialect);
    await ada.requestOk("PATCH", `/members/${memberId}`, { role: "commenter" });
    bobSocket.send(createEdit());
    expect(await bobSocket.receive()).toMatchObject({ type: "revision_changed" });
    expect(await bobSocket.receive()).toMatchObject({ result: { code: "forbidden" } });
  });

  test("a removed member receives nothing more", async () => {
    const { ada, pageId, memberId, bobSocket } = await startRoom(dialect);
    await ada.requestOk("DELETE", `/members/${memberId}`);
    await ada.writeContent(pageId);
    expect(await bobSocket.receive()).toEqual({ closeCode: CLOSE_CODES.forbidden });
  });

  test("signing out closes the session's sockets", async () => {
    const { bob, bobSocket } = await startRoom(dialect);
    const feedSocket = await bob.joinSocket("/ws/sync");
    await bob.requestOk("POST", "/auth/logout");
    expect(await bobSocket.receive()).toEqual({ closeCode: CLOSE_CODES.unauthenticated });
    expect(await feedSocket.receive()).toEqual({ closeCode: CLOSE_CODES.unauthenticated });
  });

  test("an edit reaches a reader's feed and feed socket", async () => {
    const { ada, pageId } = await startWithPage(dialect, { timings: { feedDelayMs: 1 } });
    const { cursor } = await ada.readFeed();
    const socket = await ada.joinSocket("/ws/sync");
    await ada.writeContent(pageId);
    expect(await socket.receive()).toEqual({ type: "feed_changed" });
    expect((await ada.readFeed(cursor)).documents).toMatchObject([{ revision: 1 }]);
  });

  test("closing the server commits and answers the queued updates", async () => {
    const { server, adaSocket } = await startRoom(dialect, { timings: { commitWindowMs: 400 } });
    adaSocket.send(createEdit());
    adaSocket.send({ type: "ping" });
    const firstMessage = await adaSocket.receive();
    await server.close();
    const messages = [firstMessage, await adaSocket.receive()];
    expect(messages.find(({ type }) => type === "result").result.status).toBe("done");
    expect(await adaSocket.receive()).toEqual({ closeCode: 1012 });
    expect(await server.readTable("updates")).toHaveLength(1);
  });
});

describe("socket bounds", () => {
  test.each([
    "{",
    "null",
    "[]",
    '{"type":"toString"}',
    '{"type":"block_changed"}',
    Buffer.from("{}"),
  ])("the malformed message %s closes the socket", async (data) => {
    const { adaSocket } = await startRoom("SQLite");
    adaSocket.webSocket.send(data);
    expect(await adaSocket.receive()).toEqual({ closeCode: CLOSE_CODES.invalidMessage });
  });

  test("an invalid update is refused", async () => {
    const { adaSocket } = await startRoom("SQLite");
    adaSocket.send({ ...createEdit(), update: "AQ==" });
    expect(await adaSocket.receive()).toMatchObject({
      result: { status: "refused", code: "invalid" },
    });
  });

  test("an oversized message closes the socket", async () => {
    const { adaSocket } = await startRoom("SQLite");
    adaSocket.send({ ...createEdit(), update: "A".repeat(600_000) });
    expect(await adaSocket.receive()).toEqual({ closeCode: 1009 });
  });

  test("a socket that never authenticates is closed", async () => {
    const { server } = await startWithPage("SQLite", { timings: { authenticationTimeoutMs: 1 } });
    const socket = await openSocket(server.url, "/ws/sync");
    expect(await socket.receive()).toEqual({ closeCode: 1012 });
  });

  test("a socket that does not answer pings is terminated", async () => {
    const { server } = await startWithPage("SQLite", { timings: { heartbeatIntervalMs: 10 } });
    const socket = await openSocket(server.url, "/ws/sync", { autoPong: false });
    expect(await socket.receive()).toEqual({ closeCode: 1006 });
  });

  test("sockets past the limit are refused", async () => {
    const { server } = await startRoom("SQLite", { limits: { sockets: 2 } });
    await expect(openSocket(server.url, "/ws/sync")).rejects.toThrow("503");
  });

  test("a reader that stops reading is terminated, and the writer continues", async () => {
    const { adaSocket, bobSocket } = await startRoom("SQLite", {
      limits: { socketBufferedBytes: 1000 },
    });
    bobSocket.webSocket.pause();
    const edit = { ...createEdit(), update: createUpdate("x".repeat(250_000)) };
    const editCount = 80;
    for (let index = 0; index < editCount; index++) {
      adaSocket.send(edit);
      expect((await adaSocket.receive()).result.status).toBe("done");
    }
    bobSocket.webSocket.resume();
    let lastMessage;
    for (let index = 0; index < editCount; index++) lastMessage = await bobSocket.receive();
    expect(lastMessage.closeCode).toBe(1006);
  });
});
