import { createId } from "@sheaf/core/ids";
import { describe, expect, test } from "vitest";
import { createUpdate } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

describe.each(DIALECTS)("the feed on %s", (dialect) => {
  test("paging delivers each entry once, even within one commit", async () => {
    const { ada, pageId } = await startWithPage(dialect, { limits: { feedPageSize: 3 } });
    const changes = Array.from({ length: 20 }, () => ada.createPageChange());
    await ada.pushAll(changes);
    const ids = [];
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await ada.readFeed(page.cursor);
      ids.push(...[...page.documents, ...page.records].map(({ record }) => record.id));
    }
    expect(ids.sort()).toEqual([ada.spaceId, pageId, ...changes.map(({ id }) => id)].sort());
  });

  test("a cursor yields only later changes", async () => {
    const { ada } = await startWithPage(dialect);
    const { cursor } = await ada.readFeed();
    expect(await ada.readFeed(cursor)).toMatchObject({
      cursor,
      hasMore: false,
      documents: [],
      records: [],
    });
    const id = await ada.createPage();
    expect((await ada.readFeed(cursor)).documents).toMatchObject([
      { record: { id }, revision: 0, summary: null },
    ]);
  });

  test("another epoch's cursor starts from nothing", async () => {
    const { server, ada } = await startWithPage(dialect);
    const { cursor, documents } = await ada.readFeed();
    await server.database.queries.updateTable("serverState").set({ epoch: createId() }).execute();
    expect((await ada.readFeed(cursor)).documents).toEqual(documents);
  });

  test("a restarted server announces the edits that the last one had not", async () => {
    const { server, ada, pageId } = await startWithPage(dialect);
    const { cursor } = await ada.readFeed();
    await ada.writeContent(pageId);
    await server.close();
    const restarted = await startServer(dialect, {
      storage: server.storage,
      timings: { feedDelayMs: 0 },
    });
    await expect
      .poll(() => ada.connectTo(restarted).readFeed(cursor))
      .toMatchObject({ documents: [{ revision: 1 }] });
  });

  test("a pull answers a prefix that is bounded in bytes", async () => {
    const { ada, pageId } = await startWithPage(dialect, { limits: { pullBytes: 150 } });
    const ids = [pageId, await ada.createPage(), await ada.createPage()];
    for (const id of ids) await ada.writeContent(id, createUpdate("x".repeat(100)));
    const unknownId = createId();
    const documents = [unknownId, ...ids, createId()].map((id) => ({ id, afterRevision: 0 }));
    expect(await ada.requestOk("POST", "/sync/pull", { documents })).toMatchObject({
      documents: [{ id: ids[0] }, { id: ids[1] }],
      unavailableIds: [unknownId],
    });
  });
});
