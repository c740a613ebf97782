import { describe, expect, test } from "vitest";
import { DAY_MS } from "../src/settings/tuning";
import { createContentChange, createRecordChange } from "./support/account";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

async function startWithTrashedTree(dialect) {
  const { server, ada, bob, pageId } = await startWithPage(dialect);
  const childId = await ada.createPage({ parentId: pageId });
  await ada.writeContent(childId);
  await ada.share(pageId, bob);
  await ada.updatePage(pageId, { isTrashed: true });
  async function advanceDays(dayCount) {
    server.clock.time += dayCount * DAY_MS;
    await server.runMaintenance();
  }
  return { server, ada, bob, pageId, childId, advanceDays };
}

describe.each(DIALECTS)("Trash on %s", (dialect) => {
  test("a subtree stays in its readers' feeds for 30 days, and is then purged whole", async () => {
    const { server, bob, advanceDays } = await startWithTrashedTree(dialect);
    await advanceDays(29);
    expect((await bob.readFeed()).documents).toHaveLength(2);
    await advanceDays(1);
    expect(await bob.readFeed()).toMatchObject({
      documents: [],
      removedDocuments: [{ reason: "purged" }, { reason: "purged" }],
    });
    for (const table of ["documents", "updates", "snapshots", "members", "documentRecords"]) {
      expect(await server.readTable(table)).toEqual([]);
    }
  });

  test.each([
    ["edit", (account, id) => account.writeContent(id)],
    ["sub-page", (account, id) => account.push(account.createPageChange({ parentId: id }))],
  ])("a late %s restarts the 30 days", async (_name, sendChange) => {
    const { ada, bob, childId, advanceDays } = await startWithTrashedTree(dialect);
    await advanceDays(29);
    expect(await sendChange(bob, childId)).toMatchObject({ status: "done", isInTrash: true });
    await advanceDays(29);
    expect(await ada.findDocument(childId)).toBeDefined();
  });

  test("an edit before the trashing, in the same request, is not late", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const [result] = await ada.pushAll([
      createContentChange(pageId),
      createRecordChange("document", pageId, 1, { isTrashed: true }),
    ]);
    expect(result).not.toHaveProperty("isInTrash");
  });

  test("restoring the root restores its subtree", async () => {
    const { ada, pageId, childId, advanceDays } = await startWithTrashedTree(dialect);
    await ada.updatePage(pageId, { isTrashed: false });
    await advanceDays(31);
    expect(await ada.writeContent(childId)).toEqual({
      changeId: expect.any(String),
      status: "done",
      revision: 2,
    });
  });

  test("a page restored without its parent goes to the top level", async () => {
    const { ada, childId, advanceDays } = await startWithTrashedTree(dialect);
    await ada.updatePage(childId, { isTrashed: false });
    await advanceDays(31);
    expect((await ada.readFeed()).documents).toMatchObject([
      { record: { id: childId, parentId: null } },
    ]);
  });

  test("a purged id is gone", async () => {
    const { ada, pageId, childId } = await startWithTrashedTree(dialect);
    await ada.purgePage(pageId);
    const results = await ada.pushAll([
      createContentChange(childId),
      ada.createPageChange({}, childId),
    ]);
    expect(results).toMatchObject([{ code: "gone" }, { code: "gone" }]);
  });

  test("a create under a purged parent lands at the top level for its owner only", async () => {
    const { ada, bob, pageId } = await startWithTrashedTree(dialect);
    await ada.purgePage(pageId);
    expect((await ada.push(ada.createPageChange({ parentId: pageId }))).record).toMatchObject({
      parentId: null,
      spaceId: ada.spaceId,
    });
    expect(await bob.push(bob.createPageChange({ parentId: pageId }))).toMatchObject({
      code: "gone",
    });
  });

  test("a page outside Trash cannot be purged", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    expect((await ada.request("DELETE", `/documents/${pageId}`)).status).toBe(409);
  });

  test("a purge withdraws the waiting invitations", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    const id = await ada.invite(pageId, bob.user.email);
    const { cursor } = await bob.readFeed();
    await ada.purgePage(pageId);
    expect((await bob.readFeed(cursor)).records).toEqual([
      { entity: "invitation", id, record: null },
    ]);
  });
});
