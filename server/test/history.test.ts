import { createId, getDailyNoteId } from "@sheaf/core/ids";
import { describe, expect, test } from "vitest";
import { DAY_MS } from "../src/settings/tuning";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";
import { addVersion } from "./support/versions";

describe.each(DIALECTS)("version retention on %s", (dialect) => {
  async function startWithVersion() {
    const { server, ada, bob, pageId } = await startWithPage(dialect);
    await ada.share(pageId, bob);
    const versionId = await addVersion(bob, pageId);
    const setPlan = ({ user }, plan) =>
      server.database.queries
        .updateTable("users")
        .set({ plan })
        .where("id", "=", user.id)
        .execute();
    async function countVersionsAfter(dayCount) {
      server.clock.time += dayCount * DAY_MS;
      await server.runMaintenance();
      return (await server.readTable("versions")).length;
    }
    return { ada, bob, pageId, versionId, setPlan, countVersionsAfter };
  }

  test("a free owner's versions are kept for 7 days from their arrival, whatever their author's plan", async () => {
    const { bob, setPlan, countVersionsAfter } = await startWithVersion();
    await setPlan(bob, "pro");
    expect([await countVersionsAfter(6), await countVersionsAfter(1)]).toEqual([1, 0]);
  });

  test("a Pro owner's versions are kept, and for 30 days after Pro ends", async () => {
    const { ada, setPlan, countVersionsAfter } = await startWithVersion();
    await setPlan(ada, "pro");
    expect(await countVersionsAfter(100)).toBe(1);
    await setPlan(ada, "free");
    expect([await countVersionsAfter(30), await countVersionsAfter(1)]).toEqual([1, 0]);
  });

  test("devices learn that a version expired", async () => {
    const { ada, pageId, versionId, countVersionsAfter } = await startWithVersion();
    await countVersionsAfter(7);
    expect((await ada.pull(pageId)).records).toContainEqual({
      entity: "version",
      id: versionId,
      record: null,
    });
  });
});

describe.each(DIALECTS)("daily notes on %s", (dialect) => {
  const fields = { kind: "daily", dailyDate: "2027-01-07" };

  test("the id must derive from the sender and the date", async () => {
    const { ada } = await startWithPage(dialect);
    expect(await ada.push(ada.createPageChange(fields, createId()))).toMatchObject({
      code: "forbidden",
    });
  });

  test("another user cannot take the id for a page", async () => {
    const { ada, bob } = await startWithPage(dialect);
    const id = getDailyNoteId(ada.user.id, fields.dailyDate);
    expect(await bob.push(bob.createPageChange({}, id))).toMatchObject({ code: "invalid" });
  });

  test("a note can be neither moved nor trashed", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const id = getDailyNoteId(ada.user.id, fields.dailyDate);
    await ada.push(ada.createPageChange(fields, id));
    expect(await ada.updatePage(id, { parentId: pageId })).toMatchObject({ code: "forbidden" });
    expect(await ada.updatePage(id, { isTrashed: true })).toMatchObject({ code: "forbidden" });
  });
});
