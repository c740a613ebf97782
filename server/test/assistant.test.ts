import { describe, expect, test } from "vitest";
import { DAY_MS } from "../src/settings/tuning";
import { createEchoAi, startModelServer } from "./support/ai";
import { DIALECTS } from "./support/databases";
import { startServer } from "./support/server";

const FAILURE = { type: "failed", message: "The assistant is unavailable, try again" };
const REQUEST = { action: "summarise", text: "A private note" };

async function startAssistant(ai, { dialect = "SQLite", ...options } = {}) {
  const server = await startServer(dialect, { ai, ...options });
  const ada = await server.signIn("ada");
  const sendRequest = (fields) => ada.request("POST", "/ai/generate", { ...REQUEST, ...fields });
  return {
    server,
    sendRequest,
    readEvents: async (fields) =>
      (await sendRequest(fields)).body
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line)),
    readCount: async () =>
      (await ada.requestOk("GET", "/billing/entitlement")).usage.aiRequestsPerMonth,
    setCount: (count) =>
      server.database.queries
        .insertInto("aiUsage")
        .values({ userId: ada.user.id, month: "2030-01", count })
        .execute(),
    async openStream() {
      const { body } = await fetch(`${server.url}/ai/generate`, {
        method: "POST",
        headers: { Authorization: `Bearer ${ada.token}` },
        body: JSON.stringify(REQUEST),
      });
      return body.pipeThrough(new TextDecoderStream()).getReader();
    },
  };
}

describe.each([
  ["openai", "/v1/chat/completions", { authorization: "Bearer key" }],
  ["anthropic", "/v1/messages", { "x-api-key": "key", "anthropic-version": "2023-06-01" }],
])("the %s adapter", (provider, url, headers) => {
  test("sends the model, key, prompt and text", async () => {
    const { ai, requests } = await startModelServer(provider, (reply) =>
      reply.sendText("Hi").finish(),
    );
    const { readEvents } = await startAssistant(ai);
    expect(await readEvents()).toEqual([{ type: "text", text: "Hi" }, { type: "done" }]);
    expect(requests).toMatchObject([{ url, headers, body: { model: "test-model", stream: true } }]);
    expect(JSON.stringify(requests[0].body)).toMatch(/Summarise.*A private note/);
  });

  test("passes text on before the answer ends, and stops the model with the reader", async () => {
    const { ai, requests } = await startModelServer(provider, (reply) => reply.sendText("First"));
    const { openStream, readCount } = await startAssistant(ai);
    const reader = await openStream();
    expect((await reader.read()).value).toContain("First");
    await reader.cancel();
    await expect.poll(() => requests[0].isClosed).toBe(true);
    await expect.poll(readCount).toBe(1);
  });

  test.each([
    ["a 429", (reply) => reply.sendStatus(429)],
    ["a 500", (reply) => reply.sendStatus(500)],
    ["no response", () => {}, 100],
    ["a stall", (reply) => reply.sendText("Half"), 100],
    ["an empty reply", (reply) => reply.sendText(" ").finish()],
    ["the token limit", (reply) => reply.sendText("Half").finishAtTokenLimit()],
    ["an error in the stream", (reply) => reply.sendText("Half").finishWithError()],
    ["a stream without its end", (reply) => reply.sendText("Half").endEarly()],
    ["a dropped connection", (reply) => reply.sendText("Half").dropConnection()],
  ])(
    "%s fails, is not counted and logs no note text",
    async (_name, answer, aiTimeoutMs = DAY_MS) => {
      const { ai } = await startModelServer(provider, answer);
      const { server, readEvents, readCount } = await startAssistant(ai, {
        timings: { aiTimeoutMs },
      });
      expect((await readEvents()).at(-1)).toEqual(FAILURE);
      expect(await readCount()).toBe(0);
      expect(await server.readTable("aiReservations")).toEqual([]);
      expect(JSON.stringify(server.logEntries)).not.toContain(REQUEST.text);
    },
  );
});

test("a document of 100,000 characters is summarised by section, for one request", async () => {
  const ai = createEchoAi();
  const { readEvents, readCount } = await startAssistant(ai);
  const text = "A line of the text.\n".repeat(5000);
  expect((await readEvents({ text })).at(-1)).toEqual({ type: "done" });
  expect(ai.texts.map(({ length }) => length)).toEqual([30_000, 30_000, 30_000, 10_000]);
  expect(ai.texts.join("")).toBe(text);
  expect(await readCount()).toBe(1);
});

test.each([
  ["grammar", 30_001],
  ["summarise", 600_001],
])("%s on %i characters asks for a smaller selection", async (action, length) => {
  const ai = createEchoAi();
  const { sendRequest } = await startAssistant(ai);
  expect(await sendRequest({ action, text: "a".repeat(length) })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("Select a smaller part") },
  });
  expect(ai.texts).toEqual([]);
});

test.each(DIALECTS)(
  "twenty parallel requests with one left succeed once on %s",
  async (dialect) => {
    const { sendRequest, readCount, setCount } = await startAssistant(createEchoAi(), { dialect });
    await setCount(9);
    const responses = await Promise.all(Array.from({ length: 20 }, () => sendRequest()));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(402)]);
    expect(await readCount()).toBe(10);
  },
);

test("the count starts again each month", async () => {
  const { server, sendRequest, setCount, readCount } = await startAssistant(createEchoAi());
  await setCount(10);
  server.clock.time = Date.UTC(2030, 1, 1) - 1;
  expect((await sendRequest()).body.code).toBe("ai_limit");
  server.clock.time += 1;
  await sendRequest();
  expect(await readCount()).toBe(1);
});

test("Pro has 500 requests", async () => {
  const { server, sendRequest, setCount } = await startAssistant(createEchoAi());
  await server.runAdmin("set-plan", "ada@example.com", "pro");
  await setCount(499);
  expect((await sendRequest()).status).toBe(200);
  expect((await sendRequest()).status).toBe(402);
});

test("a request that is stopped before any text is not counted", async () => {
  const { ai } = await startModelServer("openai", () => {});
  const { server, openStream, readCount } = await startAssistant(ai);
  await (await openStream()).cancel();
  await expect.poll(() => server.readTable("aiReservations")).toEqual([]);
  expect(await readCount()).toBe(0);
});

test("without a provider, the answer says so", async () => {
  const { sendRequest } = await startAssistant(undefined);
  expect((await sendRequest()).body.message).toContain("no AI provider");
});
