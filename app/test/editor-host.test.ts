import { openDocumentModel, readTitle, setTitle } from "@sheaf/core/model";
import { createOfflineClient } from "@sheaf/test/support/offline-client";
import { createPage } from "@sheaf/test/support/pages";
import { waitFor } from "@testing-library/react-native";
import { EditorHost } from "../src/features/editor/host/editor-host";

let client, host, documentId, messages;

function listMessages(type) {
  return messages.filter((message) => message.type === type);
}

async function waitForMessage(type, index = 0) {
  await waitFor(() => expect(listMessages(type).length).toBeGreaterThan(index), { interval: 5 });
  return listMessages(type)[index];
}

/** The "edit" messages of an editor that gives the opened document each title in turn. */
function createTitleEdits({ sessionId, updates }, titles) {
  const model = openDocumentModel(updates);
  const edits = [];
  model.doc.on("update", (update) => {
    edits.push({
      type: "edit",
      sessionId,
      sequence: edits.length + 1,
      updates: [update],
      projection: null,
    });
  });
  for (const title of titles) setTitle(model, title);
  return edits;
}

beforeEach(async () => {
  ({ client } = await createOfflineClient());
  documentId = await createPage(client, "Trips");
  messages = [];
  host = new EditorHost(client);
  host.attachEditor((message) => messages.push(message));
  host.receiveMessage({ type: "ready", actions: [] });
  host.openDocument(documentId);
});

afterEach(() => client.close());

test("an edit that arrives after its document closed is stored and acknowledged", async () => {
  const [edit] = createTitleEdits(await waitForMessage("open"), ["Trips 2027"]);
  host.openDocument(null);

  host.receiveMessage(edit);

  expect(await waitForMessage("editStored")).toMatchObject({ sequence: 1 });
  expect((await client.content.read(documentId)).title).toBe("Trips 2027");
});

test("a resent edit is acknowledged again but written once", async () => {
  const applyEdit = jest.spyOn(client.content, "applyEdit");
  const [edit] = createTitleEdits(await waitForMessage("open"), ["Trips 2027"]);
  host.receiveMessage(edit);
  await waitForMessage("editStored");

  host.receiveMessage(edit);

  expect(listMessages("editStored")).toHaveLength(2);
  expect(applyEdit).toHaveBeenCalledTimes(1);
});

test("a failed write is reported and retried, and holds back later acknowledgements", async () => {
  jest.spyOn(client.content, "applyEdit").mockRejectedValueOnce(new Error("disk is full"));
  const edits = createTitleEdits(await waitForMessage("open"), ["Trips 20", "Trips 2027"]);

  for (const edit of edits) host.receiveMessage(edit);

  await waitFor(() => expect(host.state.saveError).toEqual(new Error("disk is full")));
  expect(await waitForMessage("editStored")).toMatchObject({ sequence: 2 });
  expect(host.state.saveError).toBeNull();
  expect((await client.content.read(documentId)).title).toBe("Trips 2027");
});

test("a change made outside the editor reaches it", async () => {
  const opened = await waitForMessage("open");

  await client.documents.rename({ id: documentId, title: "Journeys" });

  const { updates } = await waitForMessage("remoteUpdates");
  expect(readTitle(openDocumentModel([...opened.updates, ...updates]))).toBe("Journeys");
});

test("a command waits until the editor has opened the document", async () => {
  host.runCommand({ name: "undo" });
  const { sessionId } = await waitForMessage("open");
  expect(listMessages("command")).toEqual([]);

  host.receiveMessage({ type: "opened", sessionId });

  expect(listMessages("command")).toEqual([
    { type: "command", sessionId, command: { name: "undo" } },
  ]);
});

describe("a preloaded document", () => {
  let sessionId, listener;

  beforeEach(async () => {
    host.openDocument(null);
    listener = jest.fn();
    host.subscribe(listener);
    host.preloadDocument(documentId, () => {});
    ({ sessionId } = await waitForMessage("open"));
    host.receiveMessage({ type: "opened", sessionId });
  });

  test("is not reported before it is opened", () => {
    expect(host.state).toMatchObject({ documentId: null, status: "closed" });
    expect(listener).not.toHaveBeenCalled();
  });

  test("opens at once, in the same session", () => {
    host.openDocument(documentId);

    expect(host.state).toMatchObject({ documentId, status: "open", isEditable: true });
    expect(listener.mock.calls).toEqual([[{ type: "opened", sessionId }]]);
  });

  test("closes when another document opens", async () => {
    host.openDocument(await createPage(client, "Recipes"));

    expect(listMessages("close")).toContainEqual({ type: "close", sessionId });
    expect((await waitForMessage("open", 1)).documentId).not.toBe(documentId);
  });

  test("keeps an edit although the preload is cancelled", async () => {
    host.receiveMessage(createTitleEdits(listMessages("open")[0], ["Trips 2027"])[0]);

    host.cancelPreload();

    await waitForMessage("editStored");
    expect((await client.content.read(documentId)).title).toBe("Trips 2027");
  });
});
