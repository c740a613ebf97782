import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { createSeededRandom, encodeContent } from "@sheaf/core/model";
import { describe, expect, test } from "vitest";
import { createContentChange } from "./support/account";
import { createUpdate } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

const STORED_TABLES = [
  "users",
  "spaces",
  "preferences",
  "documents",
  "documentHeads",
  "updates",
  "members",
  "signInCodes",
];

function listMalformedRequests({ spaceId }, pageId) {
  const changeId = "change";
  const putDocument = (fields) => [
    "PUT",
    `/sync/document/${createId()}`,
    { changeId, version: 0, fields },
  ];
  const putContent = (update) => ["PUT", `/sync/content/${pageId}`, { changeId, update }];
  const putSpace = (name) => [
    "PUT",
    `/sync/space/${spaceId}`,
    { changeId, version: 1, fields: { name } },
  ];
  const routesWithBodies = [
    ["POST", "/auth/otp"],
    ["POST", "/auth/verify"],
    ["POST", "/auth/login"],
    ["PATCH", "/account"],
    ["PUT", "/account/password"],
    ["POST", "/sync"],
    ["POST", "/sync/pull"],
    ["POST", "/restore-report"],
    ["PUT", `/sync/content/${pageId}`],
    ["DELETE", `/sync/space/${spaceId}`],
    ["POST", `/documents/${pageId}/members`],
    ["PATCH", `/members/${createId()}`],
  ];
  const bodies = [
    "",
    "{",
    "null",
    "[]",
    "7",
    '"text"',
    "{}",
    '{"constructor":1,"__proto__":{}}',
    "[".repeat(20_000) + "]".repeat(20_000),
  ];
  return [
    ...routesWithBodies.flatMap((route) => bodies.map((body) => [...route, body])),
    ...[
      "nobody",
      {},
      ["a@example.com"],
      "a@example.com\r\nBcc: b@example.com",
      "a".repeat(100_000),
    ].map((email) => ["POST", "/auth/otp", { email }]),
    ...["", "AQ==", "not base64", `${createUpdate()}\n`, createUpdate().slice(0, 12), 7].map(
      putContent,
    ),
    ...[
      {},
      [],
      "text",
      { spaceId },
      { sortKey: "a0" },
      { spaceId, sortKey: "a b" },
      { parentId: "1", sortKey: "a0" },
    ].map(putDocument),
    ...["", " ", "x".repeat(81), "a\0b", null, {}].map(putSpace),
    ["PATCH", "/account", { displayName: "a\0b" }],
    ["PUT", `/sync/member/${pageId}`, { changeId, version: 0, fields: { role: "owner" } }],
    ["PUT", "/sync/document/not-an-id", { changeId, version: 0, fields: {} }],
    ["PUT", `/sync/document/${pageId}`, { changeId, version: -1, fields: {} }],
    ["DELETE", `/sync/document/${pageId}`, { changeId, version: 1 }],
    ["DELETE", `/sync/content/${pageId}`, { changeId, update: createUpdate() }],
    ["DELETE", "/documents/%00"],
    ["POST", "/sync", { changes: Array(501).fill(createContentChange(pageId)) }],
    ["POST", "/sync/pull", { documents: [{ id: pageId, afterRevision: 2 ** 40 }] }],
    ["POST", "/sync/pull", { documents: [null] }],
    ["POST", `/documents/${pageId}/members`, { emails: ["bob@example.com"], role: "owner" }],
    ["POST", `/documents/${pageId}/members`, { emails: ["ada@example.com"], role: "editor" }],
  ];
}

describe.each(DIALECTS)("malformed input on %s", (dialect) => {
  test("it is answered with a 4xx and a reason, and stores nothing", async () => {
    const { server, ada, pageId } = await startWithPage(dialect);
    const readTables = () => Promise.all(STORED_TABLES.map(server.readTable));
    const expectedTables = await readTables();
    for (const request of listMalformedRequests(ada, pageId)) {
      expect
        .soft(await ada.request(...request), JSON.stringify(request).slice(0, 200))
        .toMatchObject({
          status: expect.toBeOneOf([400, 413]),
          body: { message: expect.stringMatching(/\w/) },
        });
    }
    expect(await readTables()).toEqual(expectedTables);
  });
});

test("a document that received corrupted updates still compacts for a new reader", async () => {
  const { ada, bob, pageId } = await startWithPage("SQLite");
  const random = createSeededRandom(1);
  const content = {
    title: "Title",
    page: DEFAULT_PAGE_PROPS,
    blocks: [{ type: "paragraph", props: {}, runs: [{ insert: "Text" }] }],
  };
  const changes = Array.from({ length: 500 }, (_value, clientId) => {
    const bytes = Buffer.from(encodeContent(content, { clientId, random }));
    bytes[Math.floor(random() * bytes.length)] = Math.floor(random() * 256);
    return createContentChange(pageId, bytes.toString("base64"));
  });
  const results = await ada.pushAll(changes);
  expect(new Set(results.map(({ status }) => status))).toEqual(new Set(["done", "refused"]));
  await ada.share(pageId, bob);
  expect((await bob.pull(pageId)).updates).toHaveLength(1);
});
