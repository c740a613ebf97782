import { CLOSE_CODES, NO_CURSOR } from "@sheaf/core/protocol";
import { describe, expect, test } from "vitest";
import { MAX_PRESENCE_COUNT } from "../src/presence/presence-room";
import { DAY_MS } from "../src/settings/tuning";
import { POSTGRES_URL } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

const SETUPS = ["one server", ...(POSTGRES_URL ? ["two servers on PostgreSQL"] : [])];

async function enterRoom(account, pageId, socketOptions?) {
  const socket = await account.joinSocket(`/ws/doc/${pageId}`, socketOptions);
  socket.send({ type: "presence", ...NO_CURSOR });
  return socket;
}

/** Ada and Bob are in one room, and each has received the other's presence. */
async function startRoom(setup, { presenceIntervalMs = DAY_MS, bobOptions } = {}) {
  const options = { timings: { presenceIntervalMs } };
  const dialect = setup === "one server" ? "SQLite" : "PostgreSQL";
  const { server, ada, bob, pageId } = await startWithPage(dialect, options);
  const bobServer =
    dialect === "SQLite"
      ? server
      : await startServer(dialect, { ...options, storage: server.storage });
  const memberId = await ada.share(pageId, bob);
  const adaSocket = await enterRoom(ada, pageId);
  const bobSocket = await enterRoom(bob.connectTo(bobServer), pageId, bobOptions);
  const arrivals = await Promise.all([adaSocket.receive(), bobSocket.receive()]);
  return { ada, bob, pageId, memberId, adaSocket, bobSocket, arrivals };
}

describe.each(SETUPS)("presence on %s", (setup) => {
  test("people in a room learn of each other", async () => {
    const { arrivals } = await startRoom(setup);
    expect(arrivals).toMatchObject([
      { type: "presence", name: "bob" },
      { type: "presence", name: "ada" },
    ]);
  });

  test("the name and user come from the session, not the message", async () => {
    const { ada, bob, adaSocket, bobSocket } = await startRoom(setup);
    bobSocket.send({
      type: "presence",
      cursorBlockId: "block",
      selection: null,
      name: "Forged",
      userId: ada.user.id,
    });
    expect(await adaSocket.receive()).toMatchObject({
      cursorBlockId: "block",
      name: "bob",
      userId: bob.user.id,
    });
  });

  test("someone who closes the page disappears", async () => {
    const { adaSocket, bobSocket } = await startRoom(setup);
    bobSocket.webSocket.close();
    expect(await adaSocket.receive()).toMatchObject({ type: "presence_left" });
  });

  test("someone whose connection goes silent disappears", async () => {
    const { adaSocket } = await startRoom(setup, {
      presenceIntervalMs: 200,
      bobOptions: { autoPong: false },
    });
    expect(await adaSocket.receive()).toMatchObject({ type: "presence_left" });
  });

  test("a removed member disappears", async () => {
    const { ada, memberId, adaSocket } = await startRoom(setup);
    await ada.requestOk("DELETE", `/members/${memberId}`);
    let message = await adaSocket.receive();
    while (message.type === "revision_changed") message = await adaSocket.receive();
    expect(message).toMatchObject({ type: "presence_left" });
  });

  test("a new comment is announced to the room", async () => {
    const { ada, pageId, bobSocket } = await startRoom(setup);
    await ada.addComment(pageId);
    expect(await bobSocket.receive()).toMatchObject({ type: "comment_added" });
  });
});

test("an oversized selection closes the socket", async () => {
  const { bobSocket } = await startRoom("one server");
  bobSocket.send({ type: "presence", cursorBlockId: null, selection: "x".repeat(1001) });
  expect(await bobSocket.receive()).toEqual({ closeCode: CLOSE_CODES.invalidMessage });
});

test("a room shows a bounded number of sockets", async () => {
  const { ada, pageId } = await startWithPage("SQLite");
  let shownCount;
  for (let index = 0; index < MAX_PRESENCE_COUNT + 5; index++) {
    const socket = await enterRoom(ada, pageId);
    socket.send({ type: "ping" });
    shownCount = 0;
    while ((await socket.receive()).type === "presence") shownCount += 1;
  }
  expect(shownCount).toBe(MAX_PRESENCE_COUNT);
});
