import { createId } from "@sheaf/core/ids";
import { BUILT_IN_TEMPLATES } from "@sheaf/core/templates";
import { createInstantPayments } from "@sheaf/dev/instant-payments";
import { createRuleBasedAi } from "@sheaf/dev/rule-based-ai";
import { describe, expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, createParagraph, readOutline } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";
import { waitUntilPasses } from "../support/wait";

const TODAY = "2030-01-07";
const TEMPLATE_ID = BUILT_IN_TEMPLATES[0].id;
const REWRITE = { action: "rewrite", tone: "formal", text: "[1] Hi, we're here to buy café" };

async function startDevice(serverOptions = {}) {
  const cluster = await startCluster({
    payments: createInstantPayments(),
    ai: createRuleBasedAi(),
    ...serverOptions,
  });
  const device = await cluster.addDevice("ada");
  return { ...cluster, device, client: device.client };
}

const createFullPage = (client, title = "Full") =>
  createPage(client, title, { blocks: Array(1000).fill("Line") });

test("at the limit, every command that adds blocks is refused and names it", async () => {
  const { client } = await startDevice();
  const id = await createFullPage(client);
  const limits = [];
  client.subscribe((event) => event.type === "limit" && limits.push(event.limit));
  const source = new TextEncoder().encode("Text");
  await client.imports.prepare({ jobId: "job", files: [{ path: "a.md", byteCount: 4, source }] });
  const results = await Promise.allSettled([
    createPage(client, "New", { blocks: ["Text"] }),
    client.documents.duplicate({ id, copyId: createId() }),
    client.templates.create({ id: createId(), sourceId: TEMPLATE_ID }),
    client.templates.createDocument({ id: createId(), templateId: TEMPLATE_ID, today: TODAY }),
    client.daily.capture({ id: createId(), date: TODAY, blocks: [createParagraph("Text")] }),
    client.imports.commit({ jobId: "job" }),
    client.plans.requireRoom(id, 1),
  ]);
  expect(results.map(({ reason }) => reason?.code)).toEqual(Array(7).fill("block_limit"));
  expect(limits).toEqual(Array(7).fill("blocks"));
  expect(await readOutline(client)).toEqual(["Full"]);
});

test("a large file and a fourth collaborator each name their limit", async () => {
  const { client } = await startDevice();
  const documentId = await createPage(client, "Trip");
  const limits = [];
  client.subscribe((event) => event.type === "limit" && limits.push(event.limit));
  const file = { assetId: createId(), kind: "file", source: new Uint8Array(), byteCount: 6e6 };
  await expect(client.assets.add({ documentId, ...file })).rejects.toThrow("5 MB");
  const emails = [..."bcde"].map((name) => `${name}@example.com`);
  await expect(client.sharing.invite({ documentId, emails, role: "editor" })).rejects.toThrow(
    "3 collaborators",
  );
  expect(limits).toEqual(["uploadBytes", "collaboratorsPerDocument"]);
});

test("Daily opens at the limit, and an untouched note doesn't count", async () => {
  const { client } = await startDevice();
  await createFullPage(client);
  await client.daily.setTemplate(TEMPLATE_ID, TODAY);
  const note = await client.documents.get(await client.daily.createNote(TODAY));
  expect(note.blockCount).toBeGreaterThan(0);
  expect(await client.plans.countBlocks()).toBe(1000);
});

test("Trash doesn't count, and restoring from it is never stopped", async () => {
  const { client } = await startDevice();
  const id = await createFullPage(client);
  await client.documents.trash(id);
  await createPage(client, "New", { blocks: ["Text"] });
  await client.documents.restore(id);
  expect(await client.plans.countBlocks()).toBe(1001);
});

test("subscribing lifts the limit on another device, and it stays lifted offline", async () => {
  const { client, addDevice } = await startDevice();
  const laptop = await addDevice("ada");
  await client.plans.subscribe("monthly");
  await waitUntilPasses(async () =>
    expect(await laptop.client.plans.countAvailableBlocks()).toBe(Infinity),
  );
  await laptop.setOnline(false);
  await laptop.restart();
  expect(await laptop.client.plans.countAvailableBlocks()).toBe(Infinity);
});

describe("a collaborator", () => {
  /** The owner has 997 private blocks, and 2 in the shared page. */
  async function startNearLimit() {
    const { device, client, addDevice } = await startDevice({ timings: { compactionDelayMs: 10 } });
    const editor = await addDevice("bob");
    const sharedId = await createPage(client, "Shared", { blocks: ["One", "Two"] });
    await sharePage(device, editor, sharedId, "editor");
    const privateId = await createPage(client, "Private", { blocks: Array(997).fill("Line") });
    const getMaxBlockCount = () => editor.client.plans.getMaxBlockCount(sharedId);
    await expect.poll(getMaxBlockCount).toBe(3);
    return { owner: client, editor, sharedId, privateId, getMaxBlockCount };
  }

  test("stops at the owner's limit, also offline and on Pro", async () => {
    const { editor, sharedId } = await startNearLimit();
    await editor.client.plans.subscribe("monthly");
    await editor.setOnline(false);
    await expect(
      createPage(editor.client, "Sub-page", { parentId: sharedId, blocks: ["Three", "Four"] }),
    ).rejects.toMatchObject({ code: "owner_block_limit" });
  });

  test("gets the room that the owner frees in a private page", async () => {
    const { owner, privateId, getMaxBlockCount } = await startNearLimit();
    await owner.documents.trash(privateId);
    await expect.poll(getMaxBlockCount).toBe(1000);
  });

  test("has no limit once the owner subscribes", async () => {
    const { owner, getMaxBlockCount } = await startNearLimit();
    await owner.plans.subscribe("monthly");
    await expect.poll(getMaxBlockCount).toBeNull();
  });
});

test("a page that the server has no room for waits on the device, and syncs after subscribing", async () => {
  const { server, device, client, addDevice } = await startDevice();
  const pageId = await createPage(client, "Large");
  await syncDevices(device);
  const blockCount = { documentId: pageId, ownerId: device.session.user.id, blockCount: 2001 };
  await server.database.queries.insertInto("blockCounts").values(blockCount).execute();
  await createPage(client, "Waiting");
  await waitUntilPasses(() => expect(device.notices[0].message).toContain("stay on this device"));

  await client.plans.subscribe("yearly");
  const laptop = await addDevice("ada");
  await syncDevices(device, laptop);
  expect(await readOutline(laptop.client)).toContain("Waiting");
});

test("the assistant's answer streams, and counts once", async () => {
  const { client } = await startDevice();
  const texts = [];
  client.subscribe((event) => event.type === "answer" && texts.push(event.text));
  const answer = await client.assistant.generate("request", REWRITE);
  expect(answer).toBe("[1] Hello, we are here to purchase café");
  expect((await client.plans.refreshEntitlement()).usage.aiRequestsPerMonth).toBe(1);
  expect(answer.startsWith(texts[0])).toBe(true);
});

test("stopping an answer doesn't mark the server as unreachable", async () => {
  const { client } = await startDevice();
  const answer = client.assistant.generate("request", REWRITE);
  await client.assistant.stop("request");
  await expect(answer).rejects.toThrow();
  expect((await client.sync.getStatus()).state).not.toBe("unreachable");
});

test("offline, the assistant says so", async () => {
  const { device, client } = await startDevice();
  await device.setOnline(false);
  await expect(client.assistant.generate("request", REWRITE)).rejects.toThrow("You’re offline");
});

test("a support message written offline survives a restart and is sent on reconnecting", async () => {
  const { server, device } = await startDevice();
  await device.setOnline(false);
  await device.client.support.submit({ id: createId(), message: "Help", appVersion: "1.0.0" });
  await device.restart();
  await device.setOnline(true);
  await waitUntilPasses(async () => expect(await device.client.support.listQueued()).toEqual([]));
  expect(await server.readTable("supportMessages")).toMatchObject([{ message: "Help" }]);
});
