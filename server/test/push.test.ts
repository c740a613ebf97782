import { createId, getPreferenceId } from "@sheaf/core/ids";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { createContentChange, createRecordChange } from "./support/account";
import { createUpdate, readPulledTitle } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

describe.each(DIALECTS)("pushing changes on %s", (dialect) => {
  test("one request creates a page and its content", async () => {
    const { ada } = await startWithPage(dialect);
    const create = ada.createPageChange();
    const results = await ada.pushAll([
      create,
      createContentChange(create.id, createUpdate("Trips")),
    ]);
    expect(results).toMatchObject([
      { status: "done", record: { version: 1, ownerId: ada.user.id } },
      { status: "done", revision: 1 },
    ]);
    expect(readPulledTitle(await ada.pull(create.id))).toBe("Trips");
  });

  test("a repeated change is done without effect", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const change = createRecordChange("document", pageId, 1, { sortKey: "a5" });
    const expected = { status: "done", record: { version: 2, sortKey: "a5" } };
    expect(await ada.pushAll([change, change])).toMatchObject([expected, expected]);
  });

  test("a create of an existing page is done with the current record", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const result = await ada.push(ada.createPageChange({ sortKey: "z" }, pageId));
    expect(result).toMatchObject({ status: "done", record: { version: 1, sortKey: "a0" } });
  });

  test("a stale version is a conflict that carries the current record", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    await ada.updatePage(pageId, { sortKey: "a1" });
    const response = await ada.request("PUT", `/sync/document/${pageId}`, {
      changeId: "c",
      version: 1,
      fields: { sortKey: "a2" },
    });
    expect(response).toMatchObject({
      status: 409,
      body: { status: "retry", code: "conflict", record: { version: 2, sortKey: "a1" } },
    });
  });

  test("a retry blocks later changes of the same id only", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const orphan = ada.createPageChange({ parentId: createId() });
    const results = await ada.pushAll([
      orphan,
      createContentChange(orphan.id),
      createContentChange(pageId),
    ]);
    expect(results).toMatchObject([{ code: "missing" }, { code: "blocked" }, { status: "done" }]);
  });

  test("content before its create is missing, and blocks the create", async () => {
    const { ada } = await startWithPage(dialect);
    const create = ada.createPageChange();
    expect(await ada.pushAll([createContentChange(create.id), create])).toMatchObject([
      { code: "missing" },
      { code: "blocked" },
    ]);
  });

  test("a malformed change is refused alone", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const malformed = createContentChange(pageId, "AQ==");
    const results = await ada.pushAll([
      null,
      createContentChange(pageId),
      malformed,
      ada.createPageChange(),
    ]);
    expect(results).toMatchObject([
      { code: "invalid" },
      { status: "done" },
      { changeId: malformed.changeId, code: "invalid" },
      { status: "done" },
    ]);
  });

  test("a change that fails in the database does not fail its group", async () => {
    const { server, ada, pageId } = await startWithPage(dialect, { expectsErrors: true });
    await sql`drop table preferences`.execute(server.database.queries);
    const failing = createRecordChange("preference", createId(), 0, { key: "theme" });
    const results = await ada.pushAll([
      createContentChange(pageId),
      failing,
      ada.createPageChange(),
    ]);
    expect(results).toMatchObject([
      { status: "done" },
      { code: "unavailable" },
      { status: "done" },
    ]);
  });

  test("a second create of a preference conflicts, and is accepted on top", async () => {
    const { ada } = await startWithPage(dialect);
    const setTheme = (version, value) =>
      ada.push(
        createRecordChange("preference", getPreferenceId(ada.user.id, "theme"), version, {
          key: "theme",
          value,
        }),
      );
    await setTheme(0, "dark");
    expect(await setTheme(0, "light")).toMatchObject({
      code: "conflict",
      record: { value: "dark" },
    });
    expect(await setTheme(1, null)).toMatchObject({
      status: "done",
      record: { version: 2, value: null },
    });
  });

  test("a document past the size ceiling refuses the update", async () => {
    const { ada, pageId } = await startWithPage(dialect, { limits: { documentBytes: 100 } });
    expect(await ada.writeContent(pageId, createUpdate("x".repeat(200)))).toMatchObject({
      status: "refused",
      code: "too_large",
    });
  });
});

test("a full disk is answered with a retry, and the retry succeeds once there is room", async () => {
  const { server, ada, pageId } = await startWithPage("SQLite", { expectsErrors: true });
  const change = createContentChange(pageId, createUpdate("x".repeat(100_000)));
  await sql`pragma max_page_count = 1`.execute(server.database.queries);
  expect(await ada.push(change)).toMatchObject({ status: "retry", code: "unavailable" });
  await sql`pragma max_page_count = 100000`.execute(server.database.queries);
  expect(await ada.push(change)).toMatchObject({ status: "done", revision: 1 });
});
