import { createId } from "@sheaf/core/ids";
import { LIMIT_MESSAGES } from "@sheaf/core/limits";
import { createPage } from "@sheaf/test/support/pages";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { AccessibilityInfo } from "react-native";
import { createPhone, launchApp, pressControl } from "./support/launch-app";

jest.mock("../src/features/editor/host/editor-page", () => (props) => (
  <MockEditorPage {...props} />
));

let client, tripsId, hostMessages, sendToHost;

/** Records the host's messages, in place of the page inside the WebView. */
function MockEditorPage({ ref, onMessage }) {
  sendToHost = (message) => {
    const sessionId = findLastMessage("open")?.sessionId;
    return onMessage(JSON.stringify({ sessionId, ...message }));
  };
  useImperativeHandle(ref, () => ({
    receiveMessage(json) {
      hostMessages.push(JSON.parse(json));
      if (hostMessages.at(-1).type === "open") sendToHost({ type: "opened" });
    },
  }));
  useEffect(() => void sendToHost({ type: "ready", actions: [] }), []);
  return null;
}

function findLastMessage(type) {
  return hostMessages.findLast((message) => message.type === type);
}

async function sendRequest(name, params) {
  await act(() => sendToHost({ type: "request", requestId: "1", name, params }));
  await waitFor(() => expect(findLastMessage("response")).toBeDefined());
  return findLastMessage("response").outcome;
}

beforeEach(async () => {
  hostMessages = [];
  jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
  ({ client } = await createPhone());
  tripsId = await createPage(client, "Trips");
  await createPage(client, "Triathlon");
  await launchApp();
  await pressControl("treeitem", "Trips");
  await waitFor(() => expect(findLastMessage("pageRelations")).toBeDefined());
});

test("a search for pages leaves out the open one", async () => {
  expect(await sendRequest("searchPages", { query: "tri" })).toMatchObject({
    result: [{ summary: { title: "Triathlon" } }],
  });
});

test("a page that the editor creates is a sub-page", async () => {
  await sendRequest("createPage", { id: createId(), title: "Lisbon" });
  expect(await client.lists.getChildren(tripsId)).toMatchObject([{ title: "Lisbon" }]);
});

test("a refused request is answered with the reason", async () => {
  expect(await sendRequest("createPage", { id: createId(), title: "a".repeat(301) })).toEqual({
    error: LIMIT_MESSAGES.titleLength,
  });
});

test("the document's menu opens find", async () => {
  await pressControl("button", "More actions");
  await pressControl("menuitem", "Find and replace");
  await waitFor(() => expect(findLastMessage("command").command).toEqual({ name: "openFind" }));
});

test("the word count compares the selection with the page", async () => {
  const page = { wordCount: 1200, characterCount: 7000 };
  await act(() =>
    sendToHost({ type: "textCounts", page, selection: { wordCount: 2, characterCount: 9 } }),
  );
  expect(await screen.findByText("2 of 1,200")).toBeOnTheScreen();
});

test("with a screen reader on, every block is rendered", () => {
  expect(findLastMessage("configure").config.rendersAllBlocks).toBe(true);
});
