import { once } from "node:events";
import { createServer } from "node:http";
import { createId } from "@sheaf/core/ids";
import { expect, onTestFinished, test } from "vitest";
import { PNG_BYTES } from "../support/assets";
import { startCluster } from "../support/cluster";
import { importFiles, prepareImport, startClient } from "../support/imports";
import { createPage, createParagraph, readBlockTexts, readOutline } from "../support/pages";
import { syncDevices } from "../support/test-device";

const EXPORT_REQUEST = { jobId: "export", serverUrl: "https://notes.example.com" };
const NOTES = {
  "Trips.md": "---\ncreated: 2020-05-01T08:00:00Z\nupdated: 2021-05-01T08:00:00Z\n---\n[[Lisbon]]",
  "Trips/Lisbon.md": "- [ ] Pack 📅 2027-02-01\n\n![](tram.png)",
  "Trips/tram.png": PNG_BYTES,
};

test("an import reaches another device with its tree, dates and images", async () => {
  const { addDevice } = await startCluster();
  const [phone, laptop] = [await addDevice("maya"), await addDevice("maya")];
  const [trips, lisbon] = (await importFiles(phone.client, NOTES)).pages;
  await syncDevices(phone, laptop);

  expect(await readOutline(laptop.client)).toEqual(["Trips", "  Lisbon"]);
  expect(await laptop.client.documents.get(trips.id)).toMatchObject({
    createdAt: Date.parse("2020-05-01T08:00:00Z"),
    updatedAt: Date.parse("2021-05-01T08:00:00Z"),
  });
  await expect
    .poll(() => laptop.client.assets.listStatuses(lisbon.id))
    .toMatchObject([{ isOnDevice: true }]);
});

test("a note that is staged in several updates reaches another device in order", async () => {
  const { addDevice } = await startCluster();
  const [phone, laptop] = [await addDevice("maya"), await addDevice("maya")];
  const lines = Array.from({ length: 900 }, (_value, index) => `Line ${index}`);
  const [{ id }] = (await importFiles(phone.client, { "Log.txt": lines.join("\n") })).pages;
  await syncDevices(phone, laptop);
  expect(await readBlockTexts(laptop.client, id)).toEqual(lines);
  const query = "select id, type, sort_key, text, props from blocks order by sort_key";
  expect(phone.query(query)).toEqual(laptop.query(query));
});

async function importIntoDailyNote() {
  const { client } = await startClient();
  const date = "2027-01-07";
  await client.daily.capture({ id: createId(), date, blocks: [createParagraph("Mine")] });
  const { receipt } = await importFiles(
    client,
    { ...NOTES, [`Daily/${date}.md`]: "Imported" },
    { createsDailyNotes: true },
  );
  return { client, receipt, noteId: await client.daily.createNote(date) };
}

test("a note named by a date is added to that day's note", async () => {
  const { client, noteId } = await importIntoDailyNote();
  expect(await readBlockTexts(client, noteId)).toEqual(["Mine", "Imported"]);
  expect(await readOutline(client)).toEqual(["Trips", "  Lisbon"]);
});

test("a link leads to the daily note that a dated note became", async () => {
  const { client } = await startClient();
  const { receipt } = await importFiles(
    client,
    { "A.md": "[[2020-05-01]]", "2020-05-01.md": "Run" },
    { createsDailyNotes: true },
  );
  const [link] = (await client.content.read(receipt.rootIds[0])).blocks;
  expect(await readBlockTexts(client, link.props.documentId)).toEqual(["Run"]);
});

test("undo removes what the import added, and nothing else", async () => {
  const { client, receipt, noteId } = await importIntoDailyNote();
  await client.imports.undo(receipt);
  expect(await readBlockTexts(client, noteId)).toEqual(["Mine"]);
  expect(await readOutline(client)).toEqual([]);
});

test("the preview counts each page's blocks, and only selected pages are imported", async () => {
  const { client } = await startClient();
  const { pages } = await prepareImport(client, { "A.md": "1\n\n2", "B.md": "[[A]]" });
  expect(pages.map(({ blockCount }) => blockCount)).toEqual([2, 1]);
  await client.imports.commit({ jobId: "import", pageIds: [pages[1].id] });
  expect(await readOutline(client)).toEqual(["B"]);
  expect(await readBlockTexts(client, pages[1].id)).toEqual(["[[A]]"]);
});

test("a file above the plan's size is named and left out", async () => {
  const { client } = await startClient();
  const { report } = await importFiles(client, {
    "A.md": "[Film](a.mov)",
    "a.mov": Buffer.alloc(6e6),
  });
  expect(report.issues).toMatchObject([
    { path: "a.mov", message: expect.stringContaining("5 MB") },
  ]);
});

test.each([
  [true, ["image", "paragraph"]],
  [false, ["paragraph", "paragraph"]],
])("with downloadsImages %s, remote images become %j", async (downloadsImages, types) => {
  const host = createServer(({ url }, response) =>
    response.end(url === "/a.png" ? PNG_BYTES : "Not an image"),
  );
  await once(host.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void host.close());
  const origin = `http://127.0.0.1:${host.address().port}`;
  const { client } = await startClient();
  const { pages } = await importFiles(
    client,
    { "A.md": `![](${origin}/a.png)\n\n![](${origin}/b.png)` },
    { downloadsImages },
  );
  expect((await client.content.read(pages[0].id)).blocks.map(({ type }) => type)).toEqual(types);
});

test("an export of everything imports back with its tree, links, images and tasks", async () => {
  const [source, target] = [await startClient(), await startClient()];
  await importFiles(source.client, NOTES);
  await source.client.documents.trash(await createPage(source.client, "Deleted"));
  const { output } = await source.client.exports.createArchive({ ...EXPORT_REQUEST, name: "All" });

  const [trips, lisbon] = (
    await importFiles(target.client, { [output.name]: Buffer.concat(output.chunks) })
  ).pages;
  expect(await readOutline(target.client)).toEqual(["Trips", "  Lisbon"]);
  expect((await target.client.content.read(trips.id)).blocks).toMatchObject([
    { props: { documentId: lisbon.id } },
  ]);
  expect((await target.client.content.read(lisbon.id)).blocks).toMatchObject([
    { type: "checklist", props: { dueDate: "2027-02-01" } },
    { type: "image" },
  ]);
  expect([...target.files.values()].map((bytes) => Buffer.from(bytes))).toEqual([
    Buffer.from(PNG_BYTES),
  ]);
});

test.each([
  [false, "Trips.md"],
  [true, "Trips.zip"],
])("with includesSubPages %s, a page exports as %s", async (includesSubPages, name) => {
  const { client } = await startClient();
  const [{ id: documentId }] = (await importFiles(client, NOTES)).pages;
  const { output } = await client.exports.createMarkdown({
    ...EXPORT_REQUEST,
    documentId,
    includesSubPages,
  });
  expect(output.name).toBe(name);
});

test("an export counts the files that aren't on the device", async () => {
  const { client } = await startClient();
  const blocks = [{ type: "file", props: { assetId: createId(), name: "a.pdf" }, runs: null }];
  const documentId = await createPage(client, "A", { blocks });
  expect(await client.exports.createMarkdown({ ...EXPORT_REQUEST, documentId })).toMatchObject({
    missingAssetCount: 1,
  });
});
