import { createId } from "@sheaf/core/ids";
import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, readBlockTexts, readOutline } from "../support/pages";
import { syncDevices } from "../support/test-device";

const HOUR_MS = 3_600_000;

/** Two devices of one user, which both have the page "Trips". */
async function startTwoDevices(overrides?) {
  const { server, addDevice } = await startCluster();
  const [phone, laptop] = [await addDevice("maya", overrides), await addDevice("maya", overrides)];
  const pageId = await createPage(phone.client, "Trips", { blocks: ["Pack"] });
  await syncDevices(phone, laptop);
  return { server, addDevice, phone, laptop, pageId };
}

const getNotSyncedIds = async (device) => (await device.client.sync.getStatus()).notSyncedIds;

test("typing reaches the other device's open editor", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  const [writer, reader] = [await phone.openEditor(pageId), await laptop.openEditor(pageId)];
  for (const character of " light") await writer.type(character);
  await expect.poll(() => reader.blockTexts).toEqual(["Pack light"]);
});

test("with sockets refused, edits arrive by polling", async () => {
  const { phone, laptop, pageId } = await startTwoDevices({ refusesSockets: true });
  await (await phone.openEditor(pageId)).type(" light");
  await expect.poll(() => readBlockTexts(laptop.client, pageId)).toEqual(["Pack light"]);
});

test("offline edits of one paragraph merge, whatever the clocks say", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  phone.clockOffsetMs = HOUR_MS;
  for (const [device, text] of [
    [phone, " socks"],
    [laptop, " maps"],
  ]) {
    await device.setOnline(false);
    await (await device.openEditor(pageId)).type(text);
  }
  for (const device of [phone, laptop]) await device.setOnline(true);
  await syncDevices(phone, laptop);
  const [text] = await readBlockTexts(phone.client, pageId);
  expect(text.split(" ").sort()).toEqual(["Pack", "maps", "socks"]);
  expect(await readBlockTexts(laptop.client, pageId)).toEqual([text]);
});

test("an offline edit is sent after a restart", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  await phone.setOnline(false);
  await (await phone.openEditor(pageId)).type(" light");
  await phone.restart();
  expect(await getNotSyncedIds(phone)).toEqual([pageId]);
  await phone.setOnline(true);
  await expect.poll(() => readBlockTexts(laptop.client, pageId)).toEqual(["Pack light"]);
});

test("A under B on one device and B under A on the other leave one reachable tree", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  const otherId = await createPage(phone.client, "Recipes");
  await syncDevices(phone, laptop);
  for (const device of [phone, laptop]) await device.setOnline(false);
  await phone.client.documents.move({ id: pageId, parentId: otherId });
  await laptop.client.documents.move({ id: otherId, parentId: pageId });
  await phone.setOnline(true);
  await syncDevices(phone);
  await laptop.setOnline(true);
  await syncDevices(phone, laptop);
  expect(await readOutline(phone.client)).toEqual(["Recipes", "  Trips"]);
  expect(await readOutline(laptop.client)).toEqual(["Recipes", "  Trips"]);
  expect(laptop.notices).toMatchObject([{ kind: "refused" }]);
});

test("a move and a concurrent trashing of one page both apply", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  await laptop.setOnline(false);
  await laptop.client.documents.trash(pageId);
  const parentId = await createPage(phone.client, "Archive");
  await phone.client.documents.move({ id: pageId, parentId });
  await syncDevices(phone);
  await laptop.setOnline(true);
  await syncDevices(phone, laptop);
  expect(await phone.client.documents.get(pageId)).toMatchObject({ parentId, isInTrash: true });
});

test("a page added offline under a trashed parent is reported, and comes back with it", async () => {
  const { phone, laptop, pageId } = await startTwoDevices();
  await laptop.setOnline(false);
  await createPage(laptop.client, "Lisbon", { parentId: pageId });
  await phone.client.documents.trash(pageId);
  await syncDevices(phone);
  await laptop.setOnline(true);
  await syncDevices(phone, laptop);
  expect(laptop.notices).toMatchObject([{ kind: "trashed" }]);
  await phone.client.documents.restore(pageId);
  expect(await readOutline(phone.client)).toEqual(["Trips", "  Lisbon"]);
});

test('"Not synced" shows after five failures, and clears when the server is back', async () => {
  const { server, phone, pageId } = await startTwoDevices();
  await server.stop();
  await (await phone.openEditor(pageId)).type(" light");
  expect(await getNotSyncedIds(phone)).toEqual([]);
  await expect.poll(() => getNotSyncedIds(phone)).toEqual([pageId]);
  await server.start();
  await expect.poll(() => getNotSyncedIds(phone)).toEqual([]);
});

test("a document that a proxy rejects does not hold up the others", async () => {
  const wrapTransport = (transport) => ({
    ...transport,
    request: async (request) =>
      request.body?.length > 50_000
        ? { status: 413, body: "<h1>Too large</h1>" }
        : transport.request(request),
  });
  const { phone, laptop } = await startTwoDevices({ wrapTransport });
  await phone.setOnline(false);
  const largeId = await createPage(phone.client, "Large", { blocks: ["x".repeat(60_000)] });
  const smallId = await createPage(phone.client, "Small", { blocks: ["fits"] });
  await phone.setOnline(true);
  await expect.poll(() => readBlockTexts(laptop.client, smallId)).toEqual(["fits"]);
  await expect.poll(() => getNotSyncedIds(phone)).toEqual([largeId]);
});

test("a new device can search documents that it never opened, offline", async () => {
  const { addDevice, pageId } = await startTwoDevices();
  const tablet = await addDevice("maya");
  await syncDevices(tablet);
  await tablet.setOnline(false);
  await expect
    .poll(() => tablet.client.search.find({ query: "pack" }))
    .toMatchObject([{ document: { id: pageId } }]);
});

test("two first devices of an account share one personal space", async () => {
  const { phone, laptop } = await startTwoDevices();
  const spaces = await phone.client.spaces.list();
  expect(spaces).toMatchObject([{ isPersonal: true }]);
  expect(await laptop.client.spaces.list()).toEqual(spaces);
});

test("a page created offline in a deleted space lands in the personal space", async () => {
  const { phone, laptop } = await startTwoDevices();
  const spaceId = createId();
  await phone.client.spaces.create({ id: spaceId, name: "Work" });
  await syncDevices(phone, laptop);
  await laptop.setOnline(false);
  await createPage(laptop.client, "Plan", { spaceId });
  await phone.client.spaces.delete(spaceId);
  await syncDevices(phone);
  await laptop.setOnline(true);
  await syncDevices(phone, laptop);
  expect(await readOutline(laptop.client)).toContain("Plan");
});

test("a display name set offline reaches the other device", async () => {
  const { phone, laptop } = await startTwoDevices();
  await phone.setOnline(false);
  await phone.client.account.setDisplayName("Maya Lin");
  await phone.setOnline(true);
  await expect
    .poll(() => laptop.client.account.getUser())
    .toMatchObject({ displayName: "Maya Lin" });
});

test("an expired session keeps its edits, and sends them after signing in again", async () => {
  const { server, phone, laptop, pageId } = await startTwoDevices();
  const sessions = await laptop.client.account.listSessions();
  await laptop.client.account.revokeSession(sessions.find((session) => !session.isCurrent).id);
  await (await phone.openEditor(pageId)).type(" light");
  await expect.poll(() => phone.client.sync.getStatus()).toMatchObject({ state: "expired" });
  phone.session = await server.signIn("maya");
  await phone.restart();
  await expect.poll(() => readBlockTexts(laptop.client, pageId)).toEqual(["Pack light"]);
});

test("a long page opens from its compact copy, and edits to it sync", async () => {
  const { phone, laptop } = await startTwoDevices();
  const text = "word ".repeat(4000);
  const pageId = await createPage(phone.client, "Long", { blocks: [text] });
  await syncDevices(phone, laptop);
  const countCopies = () =>
    laptop.query("select 1 from content_updates where compact_bytes not null").length;
  await expect.poll(countCopies).toBe(1);
  await (await laptop.openEditor(pageId)).type("end");
  await expect.poll(() => readBlockTexts(phone.client, pageId)).toEqual([`${text}end`]);
});

test("typing in a page's body does not rerun the queries of the tree", async () => {
  const { phone, pageId } = await startTwoDevices();
  const countStale = () => phone.query("select 1 from documents where is_projection_stale").length;
  await expect.poll(countStale).toBe(0);
  const editor = await phone.openEditor(pageId);
  const topics = [];
  phone.client.subscribe((event) => topics.push(...(event.topics ?? [])));
  await editor.type(" light");
  await syncDevices(phone);
  expect(topics).toContain("blocks");
  expect(topics).not.toContain("documents");
});
