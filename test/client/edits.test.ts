import { afterEach, beforeEach, expect, test } from "vitest";
import { createOfflineClient } from "../support/offline-client";
import { createPage } from "../support/pages";
import { TestEditor } from "../support/test-editor";

let client;
let editor;
beforeEach(async () => {
  ({ client } = await createOfflineClient());
  editor = await TestEditor.open(
    client,
    await createPage(client, "Trips", { blocks: ["Take", "Pack"] }),
  );
});
afterEach(() => client.close());

test("edits that are queued together share one commit", async () => {
  const updateCounts = [];
  client.subscribe((event) => event.type === "updates" && updateCounts.push(event.updates.length));

  await Promise.all([..." tram"].map((character) => editor.type(character)));

  expect(updateCounts).toEqual([5]);
});

test("merged edits index the latest text of each block", async () => {
  await Promise.all([editor.type(" tram"), editor.type(" light", 1), editor.type("way")]);

  expect(await client.search.find({ query: "tramway light" })).toHaveLength(1);
});

test("a block that a merged edit deletes is not indexed", async () => {
  await Promise.all([
    editor.type(" tram"),
    editor.edit((model) => model.deleteBlock(model.getBlockIds()[0])),
  ]);

  expect(await client.search.find({ query: "tram" })).toEqual([]);
});
