import { createPage } from "@sheaf/test/support/pages";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { BackHandler } from "react-native";
import { createPhone, launchApp, pressControl } from "./support/launch-app";

jest.mock("../src/features/editor/host/editor-surface", () => ({
  EditorSurface: (props) => <MockEditorSurface {...props} />,
}));

let editor;

/** Answers the host as the editor does. */
function MockEditorSurface({ host }) {
  useEffect(() => {
    let sessionId;
    const toggleWhiteboard = (isOpen) =>
      host.receiveMessage({ type: "whiteboardToggled", sessionId, isOpen });
    editor = { host, toggleWhiteboard };
    const detachEditor = host.attachEditor((message) => {
      if (message.command?.name === "closeWhiteboard") toggleWhiteboard(false);
      if (message.type !== "open") return;
      sessionId = message.sessionId;
      host.receiveMessage({ type: "opened", sessionId });
    });
    host.receiveMessage({ type: "ready", actions: [] });
    return detachEditor;
  }, [host]);
  return null;
}

const addBackListener = jest.spyOn(BackHandler, "addEventListener");
const queryTab = () => screen.queryByRole("tab", { name: "Trips" });

beforeEach(async () => {
  const { client } = await createPhone();
  await createPage(client, "Trips");
  await launchApp();
  await pressControl("treeitem", "Trips");
  await waitFor(() => expect(editor.host.state.status).toBe("open"));
  await act(async () => editor.toggleWhiteboard(true));
});

test("an open whiteboard hides the app's bars", () => {
  expect(queryTab()).toBeNull();
  expect(screen.queryByRole("button", { name: /^Back/ })).toBeNull();
});

test("the hardware back button closes the whiteboard and stays in the document", async () => {
  const [, pressBack] = addBackListener.mock.lastCall;

  await act(async () => pressBack());

  expect(queryTab()).toBeSelected();
});

test("the bars return when the WebView restarts", async () => {
  await act(async () => editor.host.receiveMessage({ type: "ready", actions: [] }));

  await waitFor(() => expect(editor.host.state.status).toBe("open"));
  expect(queryTab()).toBeSelected();
});
