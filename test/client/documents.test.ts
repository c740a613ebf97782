import { createId } from "@sheaf/core/ids";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { createOfflineClient } from "../support/offline-client";
import { createPage, readBlockTexts, readOutline } from "../support/pages";

let client, database, user;
beforeEach(async () => ({ client, database, user } = await createOfflineClient()));
afterEach(() => client.close());

const getTitles = (items) => items.map(({ title }) => title);
const createLink = (documentId) => ({ type: "page_link", props: { documentId }, runs: null });

describe("the tree", () => {
  test("lists pages in creation order, with sub-pages beneath their parent", async () => {
    const parentId = await createPage(client, "Trips");
    await createPage(client, "Recipes");
    await createPage(client, "Lisbon", { parentId });
    expect(await readOutline(client)).toEqual(["Trips", "  Lisbon", "Recipes"]);
  });

  test("stops at the limit and reports that more rows follow", async () => {
    for (const title of ["A", "B", "C"]) await createPage(client, title);
    const [space] = await client.spaces.list();
    const tree = await client.lists.getTree({ spaceId: space.id, expandedIds: [], limit: 2 });
    expect([getTitles(tree.rows), tree.hasMore]).toEqual([["A", "B"], true]);
  });

  test("survives a restart", async () => {
    await createPage(client, "Trips");
    await client.close();
    ({ client } = await createOfflineClient({ database, userId: user.id }));
    expect(await readOutline(client)).toEqual(["Trips"]);
  });

  test("a repeated create makes one page", async () => {
    const page = { id: createId(), content: { title: "Trips" } };
    await Promise.all([client.documents.create(page), client.documents.create(page)]);
    expect(await readOutline(client)).toEqual(["Trips"]);
  });

  test("a 101st level is refused", async () => {
    let parentId = null;
    for (let level = 1; level <= 100; level++)
      parentId = await createPage(client, "", { parentId });
    await expect(createPage(client, "", { parentId })).rejects.toThrow("at most 100 levels");
  });
});

describe("moving", () => {
  test("is one pending change, whatever the subtree's size", async () => {
    const id = await createPage(client, "A");
    await createPage(client, "A1", { parentId: id });
    const parentId = await createPage(client, "B");
    const before = await client.sync.getStatus();
    await client.documents.move({ id, parentId });
    expect((await client.sync.getStatus()).pendingChangeCount).toBe(before.pendingChangeCount + 1);
    expect(await readOutline(client)).toEqual(["B", "  A", "    A1"]);
  });

  test("reorders siblings", async () => {
    await createPage(client, "A");
    const beforeId = await createPage(client, "B");
    await client.documents.move({ id: await createPage(client, "C"), beforeId });
    expect(await readOutline(client)).toEqual(["A", "C", "B"]);
  });

  test("under the page's own descendant is refused", async () => {
    const id = await createPage(client, "A");
    const parentId = await createPage(client, "A1", { parentId: id });
    await expect(client.documents.move({ id, parentId })).rejects.toMatchObject({ code: "cycle" });
  });

  test("takes a subtree to another space", async () => {
    const spaceId = createId();
    await client.spaces.create({ id: spaceId, name: "Work" });
    const id = await createPage(client, "A");
    await createPage(client, "A1", { parentId: id });
    await client.documents.move({ id, spaceId });
    expect([await readOutline(client), await readOutline(client, spaceId)]).toEqual([
      [],
      ["A", "  A1"],
    ]);
  });
});

describe("renaming", () => {
  test("changes the title in the document itself", async () => {
    const id = await createPage(client, "Trips");
    await client.documents.rename({ id, title: "Travel" });
    expect((await client.content.read(id)).title).toBe("Travel");
  });

  test("to 301 characters is refused", async () => {
    const id = await createPage(client, "Trips");
    await expect(client.documents.rename({ id, title: "x".repeat(301) })).rejects.toThrow("300");
  });
});

describe("duplicating", () => {
  test("copies the subtree to just after the original", async () => {
    const id = await createPage(client, "Trips", { blocks: ["Pack light"] });
    await createPage(client, "Lisbon", { parentId: id });
    await createPage(client, "Recipes");
    const copyId = createId();
    await client.documents.duplicate({ id, copyId });
    expect(await readOutline(client)).toEqual([
      "Trips",
      "  Lisbon",
      "Trips copy",
      "  Lisbon",
      "Recipes",
    ]);
    expect(await readBlockTexts(client, copyId)).toEqual(["Pack light"]);
  });

  test("points links within the subtree at the copies", async () => {
    const [childId, copyId] = [createId(), createId()];
    const id = await createPage(client, "Trips", { blocks: [createLink(childId)] });
    await client.documents.create({ id: childId, parentId: id });
    await client.documents.duplicate({ id, copyId });
    const [childCopy] = await client.lists.getChildren(copyId);
    expect((await client.content.read(copyId)).blocks[0].props.documentId).toBe(childCopy.id);
  });
});

describe("Trash", () => {
  test("takes a subtree and gives it back whole", async () => {
    const id = await createPage(client, "Trips");
    await createPage(client, "Lisbon", { parentId: id });
    await client.documents.trash(id);
    expect(await client.lists.getTrash()).toMatchObject([{ title: "Trips", daysLeft: 30 }]);
    expect(await client.lists.getRecent(10)).toEqual([]);
    await client.documents.restore(id);
    expect(await readOutline(client)).toEqual(["Trips", "  Lisbon"]);
  });

  test("restores a page to the top level if its parent is in Trash", async () => {
    const parentId = await createPage(client, "Trips");
    const id = await createPage(client, "Lisbon", { parentId });
    await client.documents.trash(id);
    await client.documents.trash(parentId);
    await client.documents.restore(id);
    expect(await readOutline(client)).toEqual(["Lisbon"]);
  });

  test("receives a deleted space's pages, which restore into the personal space", async () => {
    const spaceId = createId();
    await client.spaces.create({ id: spaceId, name: "Work" });
    const id = await createPage(client, "Plan", { spaceId });
    await client.spaces.delete(spaceId);
    expect(getTitles(await client.lists.getTrash())).toEqual(["Plan"]);
    await client.documents.restore(id);
    expect(await readOutline(client)).toEqual(["Plan"]);
  });

  test("closes the tabs of a trashed subtree", async () => {
    const parentId = await createPage(client, "Trips");
    const ids = [
      await createPage(client, "Lisbon", { parentId }),
      await createPage(client, "Recipes"),
    ];
    await client.tabs.save(
      ids.map((documentId) => ({ documentId, isActive: false, viewState: null })),
    );
    await client.documents.trash(parentId);
    expect(await client.tabs.list()).toMatchObject([{ documentId: ids[1] }]);
  });
});

test("a favourite can be added and removed", async () => {
  const id = await createPage(client, "Trips");
  await client.preferences.setFavourite(id, true);
  expect(getTitles(await client.lists.getFavourites())).toEqual(["Trips"]);
  await client.preferences.setFavourite(id, false);
  expect(await client.lists.getFavourites()).toEqual([]);
});

test("a page lists the pages that link to it", async () => {
  const targetId = await createPage(client, "Lisbon");
  await createPage(client, "Trips", { blocks: [createLink(targetId), createLink(targetId)] });
  expect(await client.lists.getBacklinks(targetId)).toMatchObject([
    { document: { title: "Trips" } },
  ]);
});

test("a database from a newer version is left untouched", async () => {
  database.sqlite.pragma("user_version = 999");
  await expect(createOfflineClient({ database })).rejects.toThrow("Update the app");
});
