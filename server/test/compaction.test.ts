import { createNestedUpdates } from "@sheaf/test/support/nested-updates";
import { describe, expect, test } from "vitest";
import { createContentChange } from "./support/account";
import { createTitleWriter, createUpdate, readPulledTitle, readRawText } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

const COMPACTION_OPTIONS = { timings: { compactionDelayMs: 20 } };

async function waitForCompaction(server) {
  server.clock.time += COMPACTION_OPTIONS.timings.compactionDelayMs;
  await expect.poll(async () => (await server.readTable("updates")).length).toBe(0);
}

describe.each(DIALECTS)("compaction on %s", (dialect) => {
  test("a quiet document's log becomes one snapshot with a summary", async () => {
    const { server, ada, pageId } = await startWithPage(dialect, COMPACTION_OPTIONS);
    const writeTitle = createTitleWriter();
    await ada.writeContent(pageId, writeTitle("Lis"));
    await ada.writeContent(pageId, writeTitle("Lisbon"));
    await waitForCompaction(server);
    const pulled = await ada.pull(pageId, 1);
    expect(pulled.updates).toHaveLength(1);
    expect(readPulledTitle(pulled)).toBe("Lisbon");
    expect((await ada.findDocument(pageId)).summary.title).toBe("Lisbon");
  });

  test("a device at the snapshot's revision gets only the log after it", async () => {
    const { server, ada, pageId } = await startWithPage(dialect, COMPACTION_OPTIONS);
    await ada.writeContent(pageId);
    await waitForCompaction(server);
    const update = createUpdate("Later");
    await ada.writeContent(pageId, update);
    expect(await ada.pull(pageId, 1)).toMatchObject({ revision: 2, updates: [update] });
  });

  test.each([0, 2, 3, 1000])(
    "a new reader who pulls after revision %i gets no deleted text",
    async (afterRevision) => {
      const { ada, bob, pageId } = await startWithPage(dialect);
      const memberId = await ada.invite(pageId, bob.user.email);
      const writeTitle = createTitleWriter();
      for (const title of ["Plan", "Plan SECRET", "Plan"])
        await ada.writeContent(pageId, writeTitle(title));
      await bob.requestOk("POST", `/members/${memberId}/accept`);
      const pulled = await bob.pull(pageId, afterRevision);
      expect(readPulledTitle(pulled)).toBe("Plan");
      expect(readRawText(pulled)).not.toContain("SECRET");
    },
  );

  test("a page moved under a shared one shows its new reader no deleted text", async () => {
    const { server, ada, bob, pageId } = await startWithPage(dialect, COMPACTION_OPTIONS);
    await ada.share(pageId, bob);
    const draftId = await ada.createPage();
    const writeTitle = createTitleWriter();
    await ada.writeContent(draftId, writeTitle("Plan SECRET"));
    await waitForCompaction(server);
    await ada.writeContent(draftId, writeTitle("Plan"));
    await ada.updatePage(draftId, { parentId: pageId });
    expect((await bob.findDocument(draftId)).summary).toBeNull();
    expect(readRawText(await bob.pull(draftId))).not.toContain("SECRET");
  });

  test("the worker thread quarantines an update that does not apply, and keeps the rest", async () => {
    const { server, ada, pageId } = await startWithPage(dialect, {
      ...COMPACTION_OPTIONS,
      snapshotBuilder: undefined,
    });
    const writeTitle = createTitleWriter();
    const updates = [
      writeTitle("Before"),
      Buffer.from(createNestedUpdates().overflow).toString("base64"),
      writeTitle("Before and after"),
    ];
    await ada.pushAll(updates.map((update) => createContentChange(pageId, update)));
    await waitForCompaction(server);
    expect(readPulledTitle(await ada.pull(pageId))).toBe("Before and after");
    expect(await server.readTable("quarantinedUpdates")).toMatchObject([{ revision: 2 }]);
  });
});
