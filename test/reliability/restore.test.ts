import { createId } from "@sheaf/core/ids";
import { describe, expect, onTestFinished, test } from "vitest";
import { downloadOriginal, insertAsset, PNG_BYTES } from "../support/assets";
import { createPage, readBlockTexts, readOutline } from "../support/pages";
import { DIALECTS } from "../support/postgres";
import { ServerGroup } from "../support/server-group";
import { sharePage } from "../support/sharing";
import { syncDevices, TestDevice } from "../support/test-device";

/** Maya has shared "Trips" with Rita, and `backup` holds that state. */
async function startWithBackup(dialect = "SQLite") {
  const group = await new ServerGroup(dialect).start();
  const [server] = group.servers;
  const devices = [];
  onTestFinished(async () => {
    for (const device of devices) await device.client.close();
    await group.close();
    expect([...server.loggedErrors, ...devices.flatMap((device) => device.errors)]).toEqual([]);
  });
  async function addDevice(name) {
    const device = await new TestDevice(server, await server.signIn(name)).start();
    devices.push(device);
    await syncDevices(device);
    return device;
  }
  const [maya, rita] = [await addDevice("maya"), await addDevice("rita")];
  const pageId = await createPage(maya.client, "Trips", { blocks: ["Pack"] });
  const memberId = await sharePage(maya, rita, pageId, "editor");
  await syncDevices(maya, rita);
  const backup = await group.createBackup();
  return { group, server, maya, rita, pageId, memberId, backup, addDevice };
}

async function signInAndSync(...devices) {
  for (const device of devices) {
    await device.signInAgain();
    await syncDevices(device);
  }
  await syncDevices(...devices);
}

/** Resolves once the server has repeatedly told the member's device to retry. */
async function signInUntilNotSynced(device, pageId) {
  await device.signInAgain();
  await expect
    .poll(async () => (await device.client.sync.getStatus()).notSyncedIds)
    .toContain(pageId);
}

async function purgePage(device, pageId) {
  await device.client.documents.trash(pageId);
  await syncDevices(device);
  await device.client.documents.purge(pageId);
}

const listRoles = (device) => device.query("select role from documents").map(({ role }) => role);

async function typeAndSync(device, pageId, text) {
  const editor = await device.openEditor(pageId);
  await editor.type(text);
  await editor.close();
  await syncDevices(device);
}

async function addThread({ maya, rita, pageId: documentId }) {
  const threadId = createId();
  await rita.client.comments.add({ id: threadId, documentId, body: "When?" });
  await syncDevices(maya, rita);
  await maya.client.comments.add({ id: createId(), documentId, threadId, body: "May" });
  await syncDevices(maya, rita);
  await rita.client.comments.add({ id: createId(), documentId, threadId, body: "Good" });
  await syncDevices(maya, rita);
}

async function readCommentBodies({ client }, pageId) {
  const threads = await client.comments.listThreads(pageId);
  return threads.map(({ comments }) => comments.map(({ body }) => body));
}

describe.each(DIALECTS)("after a restore on %s", (dialect) => {
  test("newer text, pages and moves are back on the server", async () => {
    const { group, maya, rita, pageId, backup, addDevice } = await startWithBackup(dialect);
    await typeAndSync(rita, pageId, " light");
    const parentId = await createPage(maya.client, "2027", { blocks: ["Plans"] });
    await maya.client.documents.move({ id: pageId, parentId });
    await syncDevices(maya);

    await group.restoreBackup(backup);
    await signInUntilNotSynced(rita, pageId);
    await signInAndSync(maya);
    await syncDevices(rita);

    const { client } = await addDevice("maya");
    expect(await readOutline(client)).toEqual(["2027", "  Trips"]);
    expect(await readBlockTexts(client, parentId)).toEqual(["Plans"]);
    expect(await readBlockTexts(client, pageId)).toEqual(["Pack light"]);
  });

  test("a removed member has no access, before or after the owner signs in", async () => {
    const { group, server, maya, memberId, backup, addDevice } = await startWithBackup(dialect);
    await maya.client.sharing.removeMember(memberId);

    await group.restoreBackup(backup);

    expect(listRoles(await addDevice("rita"))).toEqual([]);
    await signInAndSync(maya);
    expect(listRoles(await addDevice("rita"))).toEqual([]);
    expect(await server.readTable("members")).toEqual([]);
  });

  test("a purged page is purged again, without the sub-page that had left it", async () => {
    const { group, maya, pageId, addDevice } = await startWithBackup(dialect);
    const childId = await createPage(maya.client, "Lisbon", { parentId: pageId });
    await syncDevices(maya);
    const backup = await group.createBackup();
    await maya.client.documents.move({ id: childId, parentId: null });
    await purgePage(maya, pageId);

    await group.restoreBackup(backup);
    await signInAndSync(maya);

    expect(await readOutline((await addDevice("maya")).client)).toEqual(["Lisbon"]);
  });

  test("a file in the backup is served without any device's help", async () => {
    const { group, maya, pageId, addDevice } = await startWithBackup(dialect);
    const asset = await insertAsset(await maya.openEditor(pageId));
    await syncDevices(maya);

    await group.restoreBackup(await group.createBackup());

    expect(await downloadOriginal(await addDevice("maya"), asset)).toEqual(PNG_BYTES);
  });
});

describe("after a restore", () => {
  test("sessions have ended", async () => {
    const { group, maya, backup } = await startWithBackup();
    await group.restoreBackup(backup);
    await expect.poll(() => maya.client.sync.getStatus()).toMatchObject({ state: "expired" });
  });

  test("passwords are cleared", async () => {
    const { group, server } = await startWithBackup();
    await server.database.queries.updateTable("users").set({ passwordHash: "old" }).execute();

    await group.restoreBackup(await group.createBackup());

    expect((await server.signIn("maya")).user.hasPassword).toBe(false);
  });

  test("a demoted member stays demoted", async () => {
    const { group, maya, memberId, backup, addDevice } = await startWithBackup();
    await maya.client.sharing.setRole(memberId, "commenter");
    await syncDevices(maya);

    await group.restoreBackup(backup);
    await signInAndSync(maya);

    expect(listRoles(await addDevice("rita"))).toEqual(["commenter"]);
  });

  test("a device that saw a removal overrules one that missed it", async () => {
    const { group, maya, rita, memberId, backup, addDevice } = await startWithBackup();
    const staleDevice = await addDevice("maya");
    await staleDevice.client.close();
    await rita.client.sharing.removeMember(memberId);
    await syncDevices(maya);

    await group.restoreBackup(backup);
    await signInAndSync(staleDevice, maya);

    expect(listRoles(await addDevice("rita"))).toEqual([]);
  });

  test("an owner without an earlier device confirms a paused member", async () => {
    const { group, pageId, memberId, backup, addDevice } = await startWithBackup();
    await group.restoreBackup(backup);
    const { sharing } = (await addDevice("maya")).client;
    expect((await sharing.getMembers([pageId]))[pageId][1].status).toBe("paused");

    await sharing.setRole(memberId, "editor");

    expect(listRoles(await addDevice("rita"))).toEqual(["editor"]);
  });

  test("a purged page stays if its owner has typed in it since", async () => {
    const { group, maya, pageId, backup, addDevice } = await startWithBackup();
    await purgePage(maya, pageId);

    await group.restoreBackup(backup);
    await typeAndSync(await addDevice("maya"), pageId, " light");
    await signInAndSync(maya);

    expect(await readBlockTexts(maya.client, pageId)).toEqual(["Pack light"]);
  });

  test("a purged page stays if it has gained a sub-page since", async () => {
    const { group, maya, pageId, backup, addDevice } = await startWithBackup();
    await purgePage(maya, pageId);

    await group.restoreBackup(backup);
    const newDevice = await addDevice("maya");
    await createPage(newDevice.client, "Lisbon", { parentId: pageId });
    await syncDevices(newDevice);
    await signInAndSync(maya);

    expect(await readOutline(maya.client)).toEqual(["Trips", "  Lisbon"]);
  });

  test("public links are off", async () => {
    const { group, server, maya, pageId } = await startWithBackup();
    await maya.client.sharing.setPublicLink(pageId, { includesSubPages: false });
    const [{ token }] = await server.readTable("publicLinks");

    await group.restoreBackup(await group.createBackup());

    const response = await fetch(`${server.url}/p/${token}`);
    expect(await response.text()).toContain("Link no longer active");
  });

  test("a newer file is uploaded again", async () => {
    const { group, maya, pageId, backup } = await startWithBackup();
    const asset = await insertAsset(await maya.openEditor(pageId));
    await syncDevices(maya);

    await group.restoreBackup(backup);
    await signInAndSync(maya);

    expect(await downloadOriginal(maya, asset)).toEqual(PNG_BYTES);
  });

  test("an account that is newer than the backup gets its pages back", async () => {
    const { group, backup, addDevice } = await startWithBackup();
    const theo = await addDevice("theo");
    await createPage(theo.client, "Ideas");
    await syncDevices(theo);

    await group.restoreBackup(backup);
    await signInAndSync(theo);

    expect(await readOutline((await addDevice("theo")).client)).toEqual(["Ideas"]);
  });

  test("a device that was offline does not undo a newer change", async () => {
    const { group, maya, pageId, backup, addDevice } = await startWithBackup();
    await maya.client.documents.trash(pageId);
    await syncDevices(maya);
    const staleDevice = await addDevice("maya");
    await staleDevice.client.close();
    await maya.client.documents.restore(pageId);
    await syncDevices(maya);

    await group.restoreBackup(backup);
    await signInAndSync(maya, staleDevice);

    expect(await readOutline(staleDevice.client)).toEqual(["Trips"]);
  });

  test("a thread returns in its order, whichever author signs in first", async () => {
    const setup = await startWithBackup();
    const { group, maya, rita, pageId, backup, addDevice } = setup;
    await addThread(setup);

    await group.restoreBackup(backup);
    await signInAndSync(maya, rita);

    const bodies = await readCommentBodies(await addDevice("maya"), pageId);
    expect(bodies).toEqual([["When?", "May", "Good"]]);
  });

  test("a member keeps a page that the server doesn't know", async () => {
    const { group, maya, rita, backup } = await startWithBackup();
    const pageId = await createPage(maya.client, "Budget", { blocks: ["Rent"] });
    await sharePage(maya, rita, pageId, "editor");
    await syncDevices(maya, rita);

    await group.restoreBackup(backup);
    await signInUntilNotSynced(rita, pageId);

    expect(await readBlockTexts(rita.client, pageId)).toEqual(["Rent"]);
  });

  test("a member whom the backup lacks gets a Recovered page, and no access", async () => {
    const { group, maya, pageId, backup, addDevice } = await startWithBackup();
    const theo = await addDevice("theo");
    await sharePage(maya, theo, pageId, "editor");
    await syncDevices(maya, theo);
    await typeAndSync(theo, pageId, " light");

    await group.restoreBackup(backup);
    await signInAndSync(maya, theo);

    const documents = theo.query("select id, title from documents");
    expect(documents).toMatchObject([{ title: "Recovered: Trips" }]);
    expect(await readBlockTexts(theo.client, documents[0].id)).toEqual(["Pack light"]);
  });
});
