import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { getBlockText } from "@sheaf/core/blocks";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";
import { captureUpdate, openDocumentModel, readContent } from "@sheaf/core/model";
import { expect, onTestFinished, test } from "vitest";
import WebSocket from "ws";
import { DIALECTS } from "../support/postgres";
import { startServerProcess, useServerBuild } from "../support/server-process";
import { createStorage } from "../support/storage";
import { chooseSize, reportFigures } from "./scale";
import { postAsUser, seedSharedPage } from "./shared-page";

const PERSON_COUNT = chooseSize({ quick: 8, full: 200 });
const KEYS_PER_PERSON = chooseSize({ quick: 2, full: 30 });
const KEY_INTERVAL_MS = 333;
const IDLE_SOCKET_COUNT = chooseSize({ quick: 100, full: 5000 });
const SOCKETS_PER_USER = 100;
const buildDirectory = useServerBuild();

async function startWithPeople(dialect, personCount) {
  const storage = await createStorage(dialect);
  const sharedPage = await seedSharedPage(storage, personCount);
  return { ...sharedPage, server: await startServerProcess(buildDirectory, storage) };
}

async function exchangeMessage(socket, message) {
  socket.send(JSON.stringify(message));
  return JSON.parse(await once(socket, "message").then(([data]) => data)).type;
}

async function joinSocket(server, { token }, path) {
  const socket = new WebSocket(server.url + path);
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  expect(await exchangeMessage(socket, { type: "authenticate", token })).toBe("ready");
  return socket;
}

async function readMemoryMegabytes(server) {
  return Math.round((await server.readMetric("process_resident_memory_bytes")) / 2 ** 20);
}

/** Encoded in advance, so that the generator's own work does not count as latency. */
function createKeyUpdates(initialUpdates, personIndex) {
  const model = openDocumentModel(initialUpdates.map(decodeBase64));
  const character = String.fromCodePoint("一".codePointAt(0) + personIndex);
  return Array.from({ length: KEYS_PER_PERSON }, (_, offset) =>
    encodeBase64(
      captureUpdate(model, () => model.insertText(model.getBlockIds()[0], offset, character)),
    ),
  );
}

function readText(updates) {
  return getBlockText(readContent(openDocumentModel([...updates].map(decodeBase64))).blocks[0]);
}

function summarizeLatencies(latenciesMs) {
  const sorted = Float64Array.from(latenciesMs).sort();
  const [p50, p95, p99, max] = [0.5, 0.95, 0.99, 1].map((fraction) =>
    Math.round(sorted[Math.ceil(fraction * sorted.length) - 1]),
  );
  return { deliveryCount: sorted.length, p50, p95, p99, max };
}

test.each(DIALECTS)("everyone who types in one paragraph converges on %s", async (dialect) => {
  const { server, sessions, pageId } = await startWithPeople(dialect, PERSON_COUNT);
  const pullRequest = { documents: [{ id: pageId, afterRevision: 0 }] };
  const [initial] = (await postAsUser(server, sessions[0], "/sync/pull", pullRequest)).documents;
  const sendTimes = new Map();
  const latenciesMs = [];
  const people = [];
  for (const [index, session] of sessions.entries()) {
    const socket = await joinSocket(server, session, `/ws/doc/${pageId}`);
    const keyUpdates = createKeyUpdates(initial.updates, index);
    const knownUpdates = new Set([...initial.updates, ...keyUpdates]);
    socket.on("message", (data) => {
      for (const update of JSON.parse(data).updates ?? []) {
        if (!knownUpdates.has(update)) latenciesMs.push(performance.now() - sendTimes.get(update));
        knownUpdates.add(update);
      }
    });
    people.push({ socket, keyUpdates, knownUpdates });
  }

  async function typeKeys({ socket, keyUpdates }, personIndex) {
    await sleep((personIndex / PERSON_COUNT) * KEY_INTERVAL_MS);
    for (const update of keyUpdates) {
      sendTimes.set(update, performance.now());
      socket.send(JSON.stringify({ type: "block_changed", changeId: "key", update }));
      await sleep(KEY_INTERVAL_MS);
    }
  }
  await Promise.all(people.map(typeKeys));

  const keyCount = PERSON_COUNT * KEYS_PER_PERSON;
  await expect.poll(() => latenciesMs.length).toBe(keyCount * (PERSON_COUNT - 1));
  const memoryMegabytes = await readMemoryMegabytes(server);
  const texts = new Set(people.map(({ knownUpdates }) => readText(knownUpdates)));
  expect([...texts].map((text) => text.length)).toEqual(["Start".length + keyCount]);
  reportFigures({ dialect, keyCount, ...summarizeLatencies(latenciesMs), memoryMegabytes });
});

test("idle sockets are held, and each answers a ping", async () => {
  const userCount = IDLE_SOCKET_COUNT / SOCKETS_PER_USER;
  const { server, sessions } = await startWithPeople("SQLite", userCount);
  const initialMegabytes = await readMemoryMegabytes(server);
  const sockets = [];
  for (const session of sessions) {
    const joinFeed = () => joinSocket(server, session, "/ws/sync");
    sockets.push(...(await Promise.all(Array.from({ length: SOCKETS_PER_USER }, joinFeed))));
  }
  // The second heartbeat ends any socket whose answer to the first the server missed.
  for (let count = 0; count < chooseSize({ quick: 0, full: 2 }); count++) {
    await once(sockets.at(-1), "ping");
  }

  const answers = await Promise.all(sockets.map((each) => exchangeMessage(each, { type: "ping" })));

  expect(answers).toEqual(Array(IDLE_SOCKET_COUNT).fill("pong"));
  const memoryMegabytes = await readMemoryMegabytes(server);
  reportFigures({ socketCount: sockets.length, initialMegabytes, memoryMegabytes });
});
