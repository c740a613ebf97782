import { createId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import { describe, expect, test } from "vitest";
import { createRecordChange } from "./support/account";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

const deleteSpace = (account, id) => account.push(createRecordChange("space", id, 1, {}, "delete"));

/** Returns the ids, from the top level down. */
async function createChain(account, length) {
  const ids = Array.from({ length }, () => createId());
  await account.pushAll(
    ids.map((id, index) => account.createPageChange({ parentId: ids[index - 1] ?? null }, id)),
  );
  return ids;
}

describe.each(DIALECTS)("the tree on %s", (dialect) => {
  test("a move under the page itself or its descendant is refused", async () => {
    const { ada } = await startWithPage(dialect);
    const ids = await createChain(ada, 3);
    for (const parentId of ids) {
      expect(await ada.updatePage(ids[0], { parentId })).toMatchObject({
        status: "refused",
        code: "cycle",
      });
    }
  });

  test("neither a create nor a move passes the depth limit", async () => {
    const { ada } = await startWithPage(dialect);
    const ids = await createChain(ada, LIMITS.pageDepth);
    const [rootId, leafId] = await createChain(ada, 2);
    expect(await ada.updatePage(rootId, { parentId: ids.at(-2) })).toMatchObject({
      code: "too_deep",
    });
    expect(await ada.updatePage(rootId, { parentId: ids.at(-3) })).toMatchObject({
      status: "done",
    });
    expect(await ada.push(ada.createPageChange({ parentId: leafId }))).toMatchObject({
      code: "too_deep",
    });
  });

  test("a move to another space takes the subtree, and keeps the descendants' versions", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const childId = await ada.createPage({ parentId: pageId });
    const spaceId = await ada.createSpace();
    const { cursor } = await ada.readFeed();
    await ada.updatePage(pageId, { spaceId });
    const records = (await ada.readFeed(cursor)).documents.map(({ record }) => record);
    expect(records.find(({ id }) => id === childId)).toMatchObject({
      spaceId,
      version: 1,
      parentId: pageId,
    });
  });

  test("deleting a space moves its pages to the personal space's Trash", async () => {
    const { server, ada } = await startWithPage(dialect);
    const spaceId = await ada.createSpace();
    const rootId = await ada.createPage({ spaceId });
    const childId = await ada.createPage({ parentId: rootId });
    expect(await deleteSpace(ada, spaceId)).toMatchObject({ status: "done", record: null });
    expect((await ada.findDocument(rootId)).record).toMatchObject({
      spaceId: ada.spaceId,
      deletedAt: server.clock.time,
    });
    expect((await ada.findDocument(childId)).record).toMatchObject({
      spaceId: ada.spaceId,
      deletedAt: null,
    });
    expect((await ada.readFeed()).records).toContainEqual({
      entity: "space",
      id: spaceId,
      record: null,
    });
  });

  test("a deleted space stays deleted", async () => {
    const { ada } = await startWithPage(dialect);
    const spaceId = await ada.createSpace();
    await deleteSpace(ada, spaceId);
    expect(
      await ada.push(createRecordChange("space", spaceId, 0, { name: "Again" })),
    ).toMatchObject({ code: "gone" });
    expect(await deleteSpace(ada, spaceId)).toMatchObject({ status: "done", record: null });
  });

  test("a create or move into a deleted space lands in the personal space", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const spaceId = await ada.createSpace();
    await deleteSpace(ada, spaceId);
    const expected = { status: "done", record: { spaceId: ada.spaceId, parentId: null } };
    expect(await ada.push(ada.createPageChange({ spaceId }))).toMatchObject(expected);
    expect(await ada.updatePage(pageId, { spaceId })).toMatchObject(expected);
  });

  test("the personal space cannot be deleted", async () => {
    const { ada } = await startWithPage(dialect);
    expect(await deleteSpace(ada, ada.spaceId)).toMatchObject({ status: "refused" });
  });
});
