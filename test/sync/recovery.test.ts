import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, readBlockTexts, readOutline } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";

async function startSharedPage() {
  const { addDevice } = await startCluster();
  const [owner, member] = [await addDevice("maya"), await addDevice("theo")];
  const pageId = await createPage(owner.client, "Trips", { blocks: ["Pack", "Untouched"] });
  const memberId = await sharePage(owner, member, pageId, "editor");
  return { owner, member, pageId, memberId };
}

/** The member types offline while `changeAccess` runs, then reconnects. */
async function typeOfflineDuring({ owner, member, pageId }, changeAccess) {
  await member.setOnline(false);
  const editor = await member.openEditor(pageId);
  await editor.type(" unsent");
  await editor.close();
  await changeAccess();
  await member.setOnline(true);
  await syncDevices(owner, member);
}

function readRecoveredTexts(device) {
  return readBlockTexts(
    device.client,
    device.notices.find(({ kind }) => kind === "recovered").documentId,
  );
}

const ACCESS_CHANGES = {
  demoted: ({ owner, memberId }) => owner.client.sharing.setRole(memberId, "commenter"),
  removed: ({ owner, memberId }) => owner.client.sharing.removeMember(memberId),
  purged: async ({ owner, pageId }) => {
    await owner.client.documents.trash(pageId);
    await owner.client.documents.purge(pageId);
  },
};

test.each(Object.keys(ACCESS_CHANGES))(
  "%s while offline: the changed blocks are recovered",
  async (name) => {
    const shared = await startSharedPage();
    await typeOfflineDuring(shared, () => ACCESS_CHANGES[name](shared));
    expect(await readOutline(shared.member.client)).toEqual(["Recovered: Trips"]);
    expect(await readRecoveredTexts(shared.member)).toEqual(["Pack unsent"]);
  },
);

test("a demoted editor's refused text leaves their copy of the shared page", async () => {
  const shared = await startSharedPage();
  await typeOfflineDuring(shared, () => ACCESS_CHANGES.demoted(shared));
  expect(await readBlockTexts(shared.member.client, shared.pageId)).toEqual(["Pack", "Untouched"]);
});

test("edits made after a refusal and a new promotion are visible to others", async () => {
  const shared = await startSharedPage();
  const { owner, member, pageId, memberId } = shared;
  await typeOfflineDuring(shared, () => ACCESS_CHANGES.demoted(shared));
  await owner.client.sharing.setRole(memberId, "editor");
  await syncDevices(member);
  await (await member.openEditor(pageId)).type(" light");
  await syncDevices(member, owner);
  expect(await readBlockTexts(owner.client, pageId)).toEqual(["Pack light", "Untouched"]);
});

test("unsent sub-pages are recovered with their nesting", async () => {
  const shared = await startSharedPage();
  const { member, pageId } = shared;
  await member.setOnline(false);
  const parentId = await createPage(member.client, "Lisbon", { parentId: pageId });
  await createPage(member.client, "Food", { parentId });
  await ACCESS_CHANGES.removed(shared);
  await member.setOnline(true);
  await syncDevices(member);
  expect(await readOutline(member.client)).toEqual(["Recovered: Lisbon", "  Recovered: Food"]);
});

test("a keystroke that crosses the removal of its page is recovered", async () => {
  const shared = await startSharedPage();
  const editor = await shared.member.openEditor(shared.pageId);
  await ACCESS_CHANGES.removed(shared);
  await expect.poll(() => editor.wasReset).toBe(true);
  await editor.type("!");
  expect(await readRecoveredTexts(shared.member)).toEqual(["Pack!"]);
});

test("a removed member without unsent work keeps nothing of the page", async () => {
  const shared = await startSharedPage();
  await ACCESS_CHANGES.removed(shared);
  await syncDevices(shared.member);
  for (const table of [
    "documents",
    "content_updates",
    "blocks",
    "block_search",
    "title_search",
    "members",
  ]) {
    expect(shared.member.query(`select * from ${table}`), table).toEqual([]);
  }
});

test("a move out of a shared page is reported as changing access", async () => {
  const { owner, pageId } = await startSharedPage();
  const id = await createPage(owner.client, "Lisbon", { parentId: pageId });
  expect(await owner.client.documents.checkMove({ id, parentId: null })).toEqual({
    changesAccess: true,
  });
});
