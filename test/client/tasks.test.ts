import { createId } from "@sheaf/core/ids";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createOfflineClient } from "../support/offline-client";
import { createPage, readBlockTexts } from "../support/pages";
import { createTask, findFirstTask, listSections, readTaskList, TODAY } from "../support/tasks";

let client, database;
beforeEach(async () => void ({ client, database } = await createOfflineClient({ plan: "pro" })));
afterEach(() => client.close());

const captureTask = (date, text) =>
  client.daily.capture({ id: createId(), date, blocks: [createTask(text)] });

test("open tasks are sorted into sections by date, and done ones are behind the filter", async () => {
  const blocks = [
    createTask("Later", { dueDate: "2027-02-01" }),
    createTask("Soon", { dueDate: "2027-01-08" }),
    createTask("Now", { dueDate: TODAY }),
    createTask("Late", { dueDate: "2027-01-05" }),
    createTask("Some day", { dueDate: "not a date" }),
    createTask("Finished", { checked: true }),
    createTask(" "),
  ];
  await createPage(client, "Trip", { blocks });
  expect(await readTaskList(client)).toEqual({
    overdue: ["Late"],
    today: ["Now"],
    upcoming: ["Soon", "Later"],
    undated: ["Some day"],
  });
  expect(await readTaskList(client, { isDone: true })).toEqual({ done: ["Finished"] });
});

test("a task written in a daily note goes overdue, and one from its template doesn't", async () => {
  await client.daily.setTemplate("daily-planner", TODAY);
  await captureTask(TODAY, "Call Rita");
  expect(await readTaskList(client)).toEqual({
    today: ["Choose tomorrow’s first task", "Call Rita"],
  });
  expect(await readTaskList(client, { today: "2027-01-08" })).toEqual({ overdue: ["Call Rita"] });
});

test("undated tasks fold by page", async () => {
  const id = await createPage(client, "Garden", {
    blocks: [createTask("Seeds"), createTask("Soil")],
  });
  expect(await readTaskList(client)).toEqual({ undated: ["Garden (2)"] });
  expect(await readTaskList(client, { expandedPageIds: [id] })).toEqual({
    undated: ["Garden (2)", "Seeds", "Soil"],
  });
});

test("hidden pages, templates and Trash add no tasks", async () => {
  const blocks = [createTask("Seeds")];
  const hiddenId = await createPage(client, "Hidden", { blocks });
  await client.tasks.setPageHidden(hiddenId, true);
  await client.templates.create({ id: createId(), sourceId: hiddenId });
  const parentId = await createPage(client, "Trashed");
  await createPage(client, "Child", { parentId, blocks });
  await client.documents.trash(parentId);
  expect(await readTaskList(client)).toEqual({});

  await client.tasks.setPageHidden(hiddenId, false);
  expect(await readTaskList(client)).toEqual({ undated: ["Seeds"] });
});

test("all overdue tasks move to today", async () => {
  await captureTask("2027-01-04", "From Monday");
  await createPage(client, "Trip", {
    blocks: [createTask("Late", { dueDate: "2027-01-05", dueTime: "09:00" })],
  });
  await client.tasks.moveOverdueToToday({ today: TODAY, scope: "mine" });
  expect(await readTaskList(client)).toEqual({ today: ["Late", "From Monday"] });
});

test("a task moves to another page and leaves the rest of its own behind", async () => {
  const journalId = await createPage(client, "Journal", {
    blocks: ["Private", createTask("Book")],
  });
  const targetId = await createPage(client, "Trip");
  const { blockId } = await findFirstTask(client);
  await client.tasks.moveToPage({ documentId: journalId, blockId }, targetId, { dueDate: TODAY });
  expect(await readBlockTexts(client, journalId)).toEqual(["Private"]);
  expect(await findFirstTask(client)).toMatchObject({
    page: { id: targetId },
    props: { dueDate: TODAY },
  });
});

test("only the user's own open tasks with a time remind", async () => {
  const time = { dueDate: TODAY, dueTime: "09:00" };
  const blocks = [
    createTask("Mine", time),
    createTask("No time", { dueDate: TODAY }),
    createTask("Done", { ...time, checked: true }),
    createTask("Rita's", { ...time, assignee: { id: createId(), name: "Rita" } }),
  ];
  await createPage(client, "Trip", { blocks });
  expect((await client.tasks.listTimed(TODAY, 10)).map(({ text }) => text)).toEqual(["Mine"]);
});

test("5,000 open tasks are listed without their documents' bytes", async () => {
  for (let pageIndex = 0; pageIndex < 50; pageIndex++) {
    const blocks = Array.from({ length: 100 }, (_value, index) =>
      createTask(`Task ${index}`, index % 2 ? { dueDate: TODAY } : {}),
    );
    await createPage(client, `Page ${pageIndex}`, { blocks });
  }
  database.sqlite.exec("delete from pending_changes; delete from content_updates");
  const sections = await listSections(client);
  expect(
    sections.map(({ name, count, rows, hasMore }) => [name, count, rows.length, hasMore]),
  ).toEqual([
    ["today", 2500, 10, true],
    ["undated", 2500, 10, true],
  ]);
});
