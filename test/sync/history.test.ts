import { getBlockText } from "@sheaf/core/blocks";
import { insertBlocks } from "@sheaf/core/model";
import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, createParagraph, readBlockTexts } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";
import { waitUntilPasses } from "../support/wait";

const TEN_MINUTES_MS = 600_000;

/** A page that is open, with "First" typed into it. */
async function startEditing() {
  const { server, addDevice } = await startCluster();
  const device = await addDevice("maya");
  const documentId = await createPage(device.client, "Trip");
  const editor = await device.openEditor(documentId);
  await editor.edit((model) => insertBlocks(model, [createParagraph("First")], null));
  return { server, addDevice, device, documentId, editor };
}

/** Newest first, as "reason: text". */
async function readHistory({ client }, documentId) {
  const formatVersion = async ({ id, reason }) =>
    `${reason}: ${(await client.history.read(id)).blocks.map(getBlockText).join("|")}`;
  return Promise.all((await client.history.list(documentId)).map(formatVersion));
}

async function restoreOldest({ client }, documentId) {
  const versionId = (await client.history.list(documentId)).at(-1).id;
  await client.history.restore({ documentId, versionId });
}

test("acceptance 8: restoring the older of two edits, 10 minutes apart, keeps the replaced state", async () => {
  const { device, documentId, editor } = await startEditing();
  device.clockOffsetMs += TEN_MINUTES_MS;
  await editor.type(" and second");
  await restoreOldest(device, documentId);
  expect(editor.blockTexts).toEqual(["First"]);
  expect(await readHistory(device, documentId)).toEqual([
    "restore: First and second",
    "edit: First",
  ]);
});

test("an open document gets a version after 10 minutes, and not before", async () => {
  const { device, documentId, editor } = await startEditing();
  device.clockOffsetMs += TEN_MINUTES_MS / 2;
  await editor.type("!");
  expect(await readHistory(device, documentId)).toEqual([]);
  device.clockOffsetMs += TEN_MINUTES_MS / 2;
  await waitUntilPasses(async () =>
    expect(await readHistory(device, documentId)).toEqual(["edit: First!"]),
  );
});

test("closing takes a version, but never the same one twice in a row", async () => {
  const { server, device, documentId, editor } = await startEditing();
  await editor.close();
  const reopened = await device.openEditor(documentId);
  await reopened.type("x");
  await reopened.edit((model) => model.deleteText(model.getBlockIds()[0], 5, 6));
  await reopened.close();
  expect(await readHistory(device, documentId)).toEqual(["edit: First"]);
  await syncDevices(device);
  expect(await server.readTable("versions")).toHaveLength(1);
});

test("a closing version that was missed is taken at the next launch", async () => {
  const { device, documentId } = await startEditing();
  await device.restart();
  expect(await readHistory(device, documentId)).toEqual(["edit: First"]);
});

test("a missed closing version includes the edits that are replayed at launch", async () => {
  const { device, documentId, editor } = await startEditing();
  await device.restart();
  editor.client = device.client;
  await editor.type(" and last");
  expect(await readHistory(device, documentId)).toEqual(["edit: First and last"]);
});

test("what a page first held is kept before its first edit", async () => {
  const { device } = await startEditing();
  const editor = await device.openEditor(
    await createPage(device.client, "Import", { blocks: ["Original"] }),
  );
  await editor.edit((model) => model.deleteBlock(model.getBlockIds()[0]));
  await editor.close();
  expect(await readHistory(device, editor.documentId)).toEqual(["edit: ", "original: Original"]);
});

test("another device has the list offline, and a snapshot once it has opened it", async () => {
  const { addDevice, device, documentId, editor } = await startEditing();
  await editor.close();
  const phone = await addDevice("maya");
  await syncDevices(device, phone);
  await phone.setOnline(false);
  expect(await phone.client.history.list(documentId)).toMatchObject([
    { authorId: device.session.user.id },
  ]);
  await expect(readHistory(phone, documentId)).rejects.toMatchObject({ code: "offline" });

  await phone.setOnline(true);
  await readHistory(phone, documentId);
  await phone.setOnline(false);
  expect(await readHistory(phone, documentId)).toEqual(["edit: First"]);
});

test("a commenter receives no versions until they become an editor", async () => {
  const { addDevice, device, documentId, editor } = await startEditing();
  await editor.close();
  const guest = await addDevice("rita");
  const memberId = await sharePage(device, guest, documentId, "commenter");
  expect(guest.query("select * from versions")).toEqual([]);
  await device.client.sharing.setRole(memberId, "editor");
  await syncDevices(device, guest);
  expect(await readHistory(guest, documentId)).toEqual(["edit: First"]);
});

test("a collaborator's open editor gets a restore, and their concurrent typing survives", async () => {
  const { addDevice, device, documentId, editor } = await startEditing();
  device.clockOffsetMs += TEN_MINUTES_MS;
  await editor.type(" draft");
  const guest = await addDevice("rita");
  await sharePage(device, guest, documentId, "editor");
  const guestEditor = await guest.openEditor(documentId);

  await guest.setOnline(false);
  await guestEditor.type(" by Rita");
  await restoreOldest(device, documentId);
  await guest.setOnline(true);
  await syncDevices(device, guest);
  expect([editor.blockTexts, guestEditor.blockTexts]).toEqual([
    ["First by Rita"],
    ["First by Rita"],
  ]);
});

test("after two devices change one block offline, history holds both sides", async () => {
  const { addDevice, device: laptop, documentId, editor } = await startEditing();
  const phone = await addDevice("maya");
  await syncDevices(laptop, phone);
  const phoneEditor = await phone.openEditor(documentId);
  for (const device of [laptop, phone]) await device.setOnline(false);
  await editor.type(" by train");
  await phoneEditor.type(" by air");

  for (const device of [laptop, phone]) {
    await device.setOnline(true);
    await syncDevices(device);
  }
  await syncDevices(laptop, phone);
  expect(await readBlockTexts(laptop.client, documentId)).toEqual([
    expect.stringMatching(/train.*air|air.*train/),
  ]);
  expect((await readHistory(laptop, documentId)).sort()).toEqual([
    "merge: First by air",
    "merge: First by train",
    "original: First",
  ]);
});
