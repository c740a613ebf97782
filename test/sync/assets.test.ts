import {
  formatAssetCover,
  LOST_SOURCE_MESSAGE,
  UNREADABLE_IMAGE_MESSAGE,
} from "@sheaf/core/assets";
import { createId } from "@sheaf/core/ids";
import { insertBlocks, setPageProps } from "@sheaf/core/model";
import { describe, expect, test } from "vitest";
import { insertAsset, PNG_BYTES } from "../support/assets";
import { startCluster } from "../support/cluster";
import { createPage, readBlockTexts } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";

async function startWithPage() {
  const { server, addDevice } = await startCluster();
  const [phone, laptop] = [await addDevice("maya"), await addDevice("maya")];
  const documentId = await createPage(phone.client, "Lisbon", { blocks: ["Trams"] });
  await syncDevices(phone, laptop);
  const editor = await phone.openEditor(documentId);
  return { server, addDevice, phone, laptop, documentId, editor };
}

async function readOriginal({ client }, { documentId, assetId }) {
  return Buffer.from(await client.assets.readBytes({ documentId, assetId, variant: "original" }));
}

const readStatus = async ({ client }, documentId) =>
  (await client.assets.listStatuses(documentId))[0];

test("a photo added offline survives a restart, and another device keeps it without opening it", async () => {
  const { phone, laptop } = await startWithPage();
  await phone.setOnline(false);
  const editor = await phone.openEditor(await createPage(phone.client, ""));
  const asset = await insertAsset(editor);
  await phone.restart();
  await phone.setOnline(true);
  await expect.poll(() => readStatus(laptop, asset.documentId)).toMatchObject({ isOnDevice: true });

  await laptop.setOnline(false);
  const bytes = await laptop.client.assets.readBytes({ ...asset, variant: "display" });
  expect(Buffer.from(bytes).toString("latin1", 8, 12)).toBe("WEBP");
});

test("a cover downloads in the background, and an attachment only on demand", async () => {
  const { phone, laptop, documentId, editor } = await startWithPage();
  const attachment = await insertAsset(editor, { kind: "file", source: Buffer.from("Ticket") });
  const assetId = createId();
  await phone.client.assets.add({
    documentId,
    assetId,
    kind: "image",
    source: PNG_BYTES,
    byteCount: 70,
  });
  await editor.edit((model) => setPageProps(model, { cover: formatAssetCover(assetId) }));
  await syncDevices(phone, laptop);

  await expect.poll(() => [...laptop.files.keys()]).toEqual([`${assetId}.display`]);
  expect(String(await readOriginal(laptop, attachment))).toBe("Ticket");
});

test("a file over the plan's limit is refused before it is stored", async () => {
  const { phone, editor } = await startWithPage();
  const source = new Uint8Array(5 * 1024 * 1024 + 1);
  await expect(insertAsset(editor, { source })).rejects.toThrow("at most 5 MB on the free plan");
  expect(phone.files.size).toBe(0);
});

test("an interrupted upload is reported, doesn't hold up text, and finishes later", async () => {
  const { phone, laptop, documentId, editor } = await startWithPage();
  phone.interruptsFiles = () => true;
  const asset = await insertAsset(editor);
  await editor.type(" and hills");
  await expect
    .poll(() => readStatus(phone, documentId))
    .toMatchObject({ uploadState: "failed", uploadError: "The upload was interrupted" });
  await expect.poll(() => readBlockTexts(laptop.client, documentId)).toContain("Trams and hills");
  expect((await phone.client.sync.getStatus()).state).not.toBe("synced");

  phone.interruptsFiles = () => false;
  await syncDevices(phone, laptop);
  expect(await readOriginal(laptop, asset)).toEqual(PNG_BYTES);
});

test("a finished upload ends the backoff of a device that already has the block", async () => {
  const { phone, laptop, documentId, editor } = await startWithPage();
  await laptop.openEditor(documentId);
  phone.interruptsFiles = () => true;
  await insertAsset(editor);
  const postponeDownload = () =>
    laptop.query(
      "update assets set due_at = ? where failure_count > 0 returning asset_id",
      Date.now() + 5 * 60_000,
    );
  await expect.poll(postponeDownload).toHaveLength(1);

  phone.interruptsFiles = () => false;

  await expect.poll(() => readStatus(laptop, documentId)).toMatchObject({ isOnDevice: true });
});

test("a corrupt image marks its page as not synced until its block is deleted", async () => {
  const { phone, documentId, editor } = await startWithPage();
  await insertAsset(editor, { source: Buffer.from("Not an image") });
  await expect
    .poll(() => readStatus(phone, documentId))
    .toMatchObject({ uploadState: "failed", uploadError: UNREADABLE_IMAGE_MESSAGE });
  expect((await phone.client.sync.getStatus()).notSyncedIds).toEqual([documentId]);

  await editor.edit((model) => model.deleteBlock(model.getBlockIds().at(-1)));
  expect((await phone.client.sync.getStatus()).notSyncedIds).toEqual([]);
});

test("an image pasted into another page outlives the access to its source", async () => {
  const { addDevice, phone, documentId, editor } = await startWithPage();
  const friend = await addDevice("jonas");
  const { assetId, block } = await insertAsset(editor);
  const memberId = await sharePage(phone, friend, documentId, "commenter");
  const friendEditor = await friend.openEditor(await createPage(friend.client, "Mine"));
  await friendEditor.edit((model) => insertBlocks(model, [block], null));
  await syncDevices(friend);

  await phone.client.sharing.removeMember(memberId);
  await syncDevices(phone, friend);
  const copy = { documentId: friendEditor.documentId, assetId };
  expect(await readOriginal(friend, copy)).toEqual(PNG_BYTES);
});

describe("an attachment that was copied offline and never downloaded", () => {
  async function startWithOfflineCopy() {
    const fixture = await startWithPage();
    const friend = await fixture.addDevice("jonas");
    const { assetId, block } = await insertAsset(fixture.editor, { kind: "file" });
    const memberId = await sharePage(fixture.phone, friend, fixture.documentId, "commenter");
    await friend.setOnline(false);
    const documentId = await createPage(friend.client, "Mine", { blocks: [block] });
    return { ...fixture, friend, memberId, copy: { documentId, assetId } };
  }

  test("outlives the access to its source", async () => {
    const { phone, friend, memberId, copy } = await startWithOfflineCopy();
    await phone.client.sharing.removeMember(memberId);

    await friend.setOnline(true);
    await syncDevices(friend);
    expect(await readOriginal(friend, copy)).toEqual(PNG_BYTES);
  });

  test("outlives the purge of its source", async () => {
    const { server, phone, friend, documentId, copy } = await startWithOfflineCopy();
    await phone.client.documents.trash(documentId);
    await syncDevices(phone);
    await phone.client.documents.purge(documentId);
    await server.instance.runMaintenance();

    await friend.setOnline(true);
    await syncDevices(friend);
    expect(await readOriginal(friend, copy)).toEqual(PNG_BYTES);
  });

  test("is reported as lost when the device returns more than 30 days later", async () => {
    const { server, phone, friend, memberId, copy } = await startWithOfflineCopy();
    await phone.client.sharing.removeMember(memberId);
    server.clockOffsetMs = 31 * 24 * 60 * 60_000;

    await friend.setOnline(true);
    await expect.poll(() => friend.notices).toMatchObject([{ documentId: copy.documentId }]);
    expect(await readStatus(friend, copy.documentId)).toMatchObject({
      uploadState: "failed",
      uploadError: LOST_SOURCE_MESSAGE,
    });
  });
});

test("a page that is created from another's content shares its stored files", async () => {
  const { server, phone, laptop, editor } = await startWithPage();
  const { assetId, block } = await insertAsset(editor, { kind: "file" });
  await syncDevices(phone, laptop);
  const documentId = await createPage(laptop.client, "Copy", { blocks: [block] });
  await syncDevices(phone, laptop);

  expect(await readOriginal(laptop, { documentId, assetId })).toEqual(PNG_BYTES);
  expect(await server.readTable("files")).toHaveLength(1);
});

test("naming a private file in a shared page doesn't make its owner's device share it", async () => {
  const { addDevice, phone, editor } = await startWithPage();
  const friend = await addDevice("jonas");
  const { assetId, block } = await insertAsset(editor);
  const documentId = await createPage(phone.client, "Shared", { blocks: ["Plan"] });
  await sharePage(phone, friend, documentId, "editor");
  const sharedEditor = await phone.openEditor(documentId);
  await (await friend.openEditor(documentId)).edit((model) => insertBlocks(model, [block], null));
  await syncDevices(phone, friend);
  await sharedEditor.type("A caption");
  await syncDevices(phone, friend);

  await expect(readOriginal(friend, { documentId, assetId })).rejects.toThrow(
    "hasn’t been uploaded",
  );
});

test("an unsent file moves to a Recovered page when access is lost", async () => {
  const { addDevice, phone, documentId } = await startWithPage();
  const [friend, friendLaptop] = [await addDevice("jonas"), await addDevice("jonas")];
  const memberId = await sharePage(phone, friend, documentId, "editor");
  friend.interruptsFiles = () => true;
  const { assetId } = await insertAsset(await friend.openEditor(documentId));
  await expect.poll(() => readBlockTexts(phone.client, documentId)).toHaveLength(2);

  await phone.client.sharing.removeMember(memberId);
  friend.interruptsFiles = () => false;
  await syncDevices(friend, friendLaptop);
  const recoveredId = friend.notices.find(({ kind }) => kind === "recovered").documentId;
  expect(await readOriginal(friendLaptop, { documentId: recoveredId, assetId })).toEqual(PNG_BYTES);
});

test("a device deletes a page's files when it loses access", async () => {
  const { addDevice, phone, documentId, editor } = await startWithPage();
  const friend = await addDevice("jonas");
  await insertAsset(editor);
  const memberId = await sharePage(phone, friend, documentId, "commenter");
  await expect.poll(() => friend.files.size).toBe(1);

  await phone.client.sharing.removeMember(memberId);
  await expect.poll(() => friend.files.size).toBe(0);
});

test("an upload resumes after one dropped request, although the socket stayed open", async () => {
  const { addDevice } = await startCluster();
  let dropCount = 0;
  const wrapTransport = (transport) => ({
    ...transport,
    request: (request) =>
      request.method === "PUT" && dropCount++ === 0
        ? Promise.reject(new TypeError("The request was dropped"))
        : transport.request(request),
  });
  const device = await addDevice("maya", { wrapTransport });
  const documentId = await createPage(device.client, "Trips");
  await syncDevices(device);

  const file = { kind: "file", source: PNG_BYTES, byteCount: PNG_BYTES.length };
  await device.client.assets.add({ documentId, assetId: createId(), ...file });

  await expect
    .poll(() => device.query("select upload_state from assets"))
    .toEqual([{ upload_state: "uploaded" }]);
});

test("an unsent file is recovered if the deletion of its block was not sent either", async () => {
  const { addDevice, phone, documentId } = await startWithPage();
  const friend = await addDevice("jonas");
  const memberId = await sharePage(phone, friend, documentId, "editor");
  friend.interruptsFiles = () => true;
  const editor = await friend.openEditor(documentId);
  const { assetId } = await insertAsset(editor);
  await expect.poll(() => friend.query("select id from pending_changes")).toEqual([]);

  await friend.setOnline(false);
  const blockId = editor.model.getBlockIds().find((id) => editor.model.readBlock(id).props.assetId);
  await editor.edit((model) => model.deleteBlock(blockId));
  await phone.client.sharing.removeMember(memberId);
  friend.interruptsFiles = () => false;
  await friend.setOnline(true);
  await syncDevices(friend);
  const recoveredId = friend.notices.find(({ kind }) => kind === "recovered").documentId;
  expect(await readOriginal(friend, { documentId: recoveredId, assetId })).toEqual(PNG_BYTES);
});
