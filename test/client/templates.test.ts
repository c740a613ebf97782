import { createId } from "@sheaf/core/ids";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createOfflineClient } from "../support/offline-client";
import { createPage, readBlockTexts, readOutline } from "../support/pages";
import { TODAY } from "../support/tasks";

let client;
beforeEach(async () => void ({ client } = await createOfflineClient()));
afterEach(() => client.close());

async function createTemplate(sourceId) {
  const id = createId();
  await client.templates.create({ id, sourceId });
  return id;
}

async function useTemplate(templateId) {
  const id = createId();
  await client.templates.createDocument({ id, templateId, today: TODAY });
  return client.content.read(id);
}

test("at least eight built-in templates make documents with no placeholder left", async () => {
  const templates = await client.templates.listBuiltIn(TODAY);
  expect(templates.length).toBeGreaterThanOrEqual(8);
  for (const { id } of templates) expect(JSON.stringify(await useTemplate(id))).not.toContain("{{");
});

test("date placeholders are filled in on use, and unknown ones stay", async () => {
  const sourceId = await createPage(client, "Week {{week}}", {
    blocks: ["{{ Weekday }}, {{date}} {{name}}"],
  });
  const { title, blocks } = await useTemplate(await createTemplate(sourceId));
  expect([title, blocks[0].runs]).toEqual([
    "Week 1",
    [{ insert: "Thursday, 7 January 2027 {{name}}" }],
  ]);
});

test("a new document shares no block, row or column id with its template", async () => {
  const templateId = await createTemplate("trip-plan");
  const listIds = (content) => JSON.stringify(content).match(/"id":"[^"]+"/g);
  const templateIds = listIds(await client.content.read(templateId));
  expect(listIds(await useTemplate(templateId)).filter((id) => templateIds.includes(id))).toEqual(
    [],
  );
});

test("a template is in the gallery and not in the tree", async () => {
  await createTemplate("journal");
  expect(await client.templates.listOwn()).toMatchObject([{ title: "Journal" }]);
  expect(await readOutline(client)).toEqual([]);
});

test("deleting the daily template clears the choice", async () => {
  const id = await createTemplate("journal");
  await client.daily.setTemplate(id, TODAY);
  await client.documents.trash(id);
  expect(await readBlockTexts(client, await client.daily.createNote(TODAY))).toEqual([]);
});

test("today's blank note takes a newly chosen template", async () => {
  const noteId = await client.daily.createNote(TODAY);
  await client.daily.setTemplate("journal", TODAY);
  expect(await readBlockTexts(client, noteId)).toContain("Grateful for");
});
