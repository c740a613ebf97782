import { encodeBase64 } from "@sheaf/core/encoding";
import { createId } from "@sheaf/core/ids";
import { captureUpdate, insertBlocks, openDocumentModel } from "@sheaf/core/model";
import { expect, test } from "vitest";
import * as Y from "yjs";
import { Random } from "../simulation/random";
import { startCluster } from "../support/cluster";
import { createNestedUpdates } from "../support/nested-updates";
import { createPage, createParagraph, readBlockTexts } from "../support/pages";
import { createTask } from "../support/tasks";
import { syncDevices } from "../support/test-device";
import { createBox, createWhiteboard } from "../support/whiteboards";
import { chooseSize, reportFigures } from "./scale";
import { postAsUser } from "./shared-page";

const UPDATE_COUNT = chooseSize({ quick: 1000, full: 30_000 });
const UPDATES_PER_PAGE = 250;

const TABLE = { columns: [{}], rows: [{ cells: [[{ insert: "Cell" }]] }] };
const EDITS = [
  (model, id) => model.insertText(id, 2, "typed", { bold: true }),
  (model, id) => model.insertText(id, 2, { inline: "hard_break", attrs: {} }),
  (model, id) => model.deleteText(id, 1, 3),
  (model, id) => model.splitBlock(id, 2),
  (model, id) => insertBlocks(model, [createTask("Task", { dueDate: "2027-01-07" })], id),
  (model, id) => insertBlocks(model, [{ type: "table", props: {}, runs: null, table: TABLE }], id),
  (model, id) => insertBlocks(model, [createWhiteboard([createBox("box", 0, 0)])], id),
];
const CORRUPTIONS = [
  (bytes, index, random) => bytes.with(index, bytes[index] ^ (1 << random.getInteger(8))),
  (bytes, index, random) => bytes.with(index, random.getInteger(256)),
  (bytes, index, random) => bytes.toSpliced(index, 0, random.getInteger(256)),
  (bytes, index) => bytes.toSpliced(index, 1),
  (bytes, index) => bytes.slice(0, index),
];

function createCorruptedUpdate(state, random) {
  const options = { clientId: random.getInteger(2 ** 32), random: random.getFraction };
  const model = openDocumentModel([state], options);
  const update = captureUpdate(model, () => random.pickItem(EDITS)(model, model.getBlockIds()[0]));
  const corruptBytes = random.pickItem(CORRUPTIONS);
  return Uint8Array.from(corruptBytes([...update], random.getInteger(update.length), random));
}

async function startWithDevices() {
  const { server, addDevice } = await startCluster({
    settings: { publicUrl: "https://notes.example.com", defaultPlan: "pro" },
    timings: { compactionDelayMs: 100 },
  });
  const [device, otherDevice] = [await addDevice("maya"), await addDevice("maya")];
  return {
    async openNewPage() {
      const pageId = await createPage(device.client, "Trips", { blocks: ["Pack"] });
      await syncDevices(device);
      return device.openEditor(pageId);
    },

    /** Returns how many the server accepted, once both devices have them and they are compacted. */
    async pushUpdates({ documentId: id }, updates) {
      const changes = updates.map((update) => ({
        entity: "content",
        op: "upsert",
        id,
        changeId: createId(),
        update: encodeBase64(update),
      }));
      const { results } = await postAsUser(server, device.session, "/sync", { changes });
      await syncDevices(device, otherDevice);
      await expect.poll(async () => (await server.readTable("updates")).length).toBe(0);
      return results.filter(({ status }) => status === "done").length;
    },

    /** Opens the page again and edits it. Returns its text on the other device. */
    async editAgain(editor) {
      await editor.close();
      const reopened = await device.openEditor(editor.documentId);
      await reopened.edit((model) => model.page.set("icon", "🧳"));
      await reopened.edit((model) => insertBlocks(model, [createParagraph("Later")], null));
      await reopened.close();
      await syncDevices(device, otherDevice);
      return readBlockTexts(otherDevice.client, editor.documentId);
    },
  };
}

test("a page still opens and syncs after corrupted updates", async () => {
  const { openNewPage, pushUpdates, editAgain } = await startWithDevices();
  const random = new Random(1);
  let acceptedCount = 0;
  for (let sentCount = 0; sentCount < UPDATE_COUNT; sentCount += UPDATES_PER_PAGE) {
    const editor = await openNewPage();
    const state = Y.encodeStateAsUpdate(editor.model.doc);
    const createUpdate = () => createCorruptedUpdate(state, random);
    const updates = Array.from({ length: UPDATES_PER_PAGE }, createUpdate);
    acceptedCount += await pushUpdates(editor, updates);
    expect(await editAgain(editor)).toContain("Later");
  }
  reportFigures({ updateCount: UPDATE_COUNT, acceptedCount });
});

test.each([
  ["are overwritten by the user", ["nesting"]],
  ["are deleted by a second update", ["nesting", "deletion"]],
  ["are deleted by the same update", ["overflow"]],
])("a page survives deeply nested maps that %s", async (_description, names) => {
  const { openNewPage, pushUpdates, editAgain } = await startWithDevices();
  const editor = await openNewPage();
  const nestedUpdates = createNestedUpdates();
  const updates = names.map((name) => nestedUpdates[name]);
  expect(await pushUpdates(editor, updates)).toBe(updates.length);
  expect(await editAgain(editor)).toEqual(["Later", "Pack"]);
});

test("the server refuses a deeply nested value", async () => {
  const { openNewPage, pushUpdates } = await startWithDevices();
  const document = new Y.Doc();
  document.getText("title").insertEmbed(0, JSON.parse("[".repeat(1000) + "]".repeat(1000)));
  expect(await pushUpdates(await openNewPage(), [Y.encodeStateAsUpdate(document)])).toBe(0);
});
