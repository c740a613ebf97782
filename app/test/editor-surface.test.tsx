import { decodeBase64 } from "@sheaf/core/encoding";
import { openDocumentModel, readTitle } from "@sheaf/core/model";
import { createPage } from "@sheaf/test/support/pages";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { AppState, Linking, Platform } from "react-native";
import { createPhone, launchApp, pressControl } from "./support/launch-app";

jest.mock("../src/features/editor/host/editor-page", () => (props) => (
  <MockEditorPage {...props} />
));

/** Every WebView that was mounted, oldest first. */
let webViews;

/** Answers the host as the page inside the WebView does. */
function MockEditorPage({ ref, onMessage, onKeyPress, dom }) {
  const sendMessage = useEffectEvent((message) => onMessage(JSON.stringify(message)));
  const [webView] = useState({ dom, sendMessage, onKeyPress, titles: [], sessionId: null });
  useImperativeHandle(ref, () => ({
    receiveMessage(json) {
      const { type, sessionId, updates } = JSON.parse(json);
      if (type !== "open") return;
      webView.sessionId = sessionId;
      webView.titles.push(readTitle(openDocumentModel(updates.map(decodeBase64))));
      sendMessage({ type: "opened", sessionId });
    },
  }));
  useEffect(() => {
    webViews.push(webView);
    sendMessage({ type: "ready", actions: [] });
  }, [webView]);
  return null;
}

async function openFromHome(title) {
  await pressControl("treeitem", title);
  await waitFor(() => expect(webViews.at(-1).titles.at(-1)).toBe(title));
}

beforeEach(async () => {
  webViews = [];
  AppState.currentState = "active";
  const { client } = await createPhone();
  await createPage(client, "Trips");
  await createPage(client, "Recipes");
  await launchApp();
  await openFromHome("Trips");
});

test("one WebView shows one document after another", async () => {
  await pressControl("button", /^Back/);
  await openFromHome("Recipes");

  expect(webViews.map(({ titles }) => titles)).toEqual([["Trips", "Recipes"]]);
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "after %s a new WebView opens the document",
  async (eventName) => {
    await act(async () => webViews[0].dom[eventName]());

    await waitFor(() =>
      expect(webViews.map(({ titles }) => titles)).toEqual([["Trips"], ["Trips"]]),
    );
  },
);

test("Android uses Expo's WebView, which has the initial props before the page loads", () => {
  expect(webViews[0].dom.useExpoDOMWebView).toBe(Platform.OS === "android");
});

test("the loaded page may not navigate", () => {
  const request = { url: "https://example.com", navigationType: "click" };

  expect(webViews[0].dom.onShouldStartLoadWithRequest(request)).toBe(false);
});

test("only a link with a safe scheme is handed to the system", async () => {
  const [{ sendMessage, sessionId }] = webViews;

  for (const url of ["file:///notes.txt", "https://example.com"]) {
    await act(() => sendMessage({ type: "openUrl", sessionId, url }));
  }

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([["https://example.com"]]);
});

test("a shortcut pressed in the WebView runs the app's action", async () => {
  const isApple = Platform.OS === "ios";
  const modifiers = { metaKey: isApple, ctrlKey: !isApple, altKey: false, shiftKey: false };

  await act(() => webViews[0].onKeyPress({ key: "k", code: "KeyK", ...modifiers }));

  expect(await screen.findByLabelText("Command palette")).toBeOnTheScreen();
});
