// Runs the page that the phone's WebView loads, from `npm run build:native -w app`.
// The test plays the native side of Expo's bridge.
import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { DEFAULT_PAGE_PROPS, getBlockText } from "@sheaf/core/blocks";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";
import { createId } from "@sheaf/core/ids";
import { encodeContent, openDocumentModel, readContent } from "@sheaf/core/model";
import { createParagraph } from "../support/pages";
import { appendToLine, getBody } from "./support/app";
import { expect, test as base } from "./support/fixtures";

const PAGE_DIRECTORY = path.join(import.meta.dirname, "../../app/dist/native/www.bundle");

function installBridge() {
  window.editorMessages = [];
  window.forwardedKeys = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({
        EXPO_DOM_HOST_OS: "android",
        initialProps: { names: ["onMessage", "onKeyPress"], props: {} },
      }),
    postMessage(json) {
      const { type, data } = JSON.parse(json);
      if (type !== "$$native_action") return;
      if (data.actionId === "onKeyPress") window.forwardedKeys.push(data.args[0].key);
      else window.editorMessages.push(JSON.parse(data.args[0]));
      const detail = { type: "$$native_action_result", data };
      window.dispatchEvent(new CustomEvent("$$dom_event", { detail }));
    },
  };
}

function sendToEditor(page, message) {
  return page.evaluate((json) => window._domRefProxy.receiveMessage(json), JSON.stringify(message));
}

async function listEditorMessages(page, type) {
  const messages = await page.evaluate(() => window.editorMessages);
  return messages.filter((message) => message.type === type);
}

const STORED_UPDATE = encodeBase64(
  encodeContent({ title: "Trips", page: DEFAULT_PAGE_PROPS, blocks: [createParagraph("Pack")] }),
);

/** The text that the host would have after storing the editor's edits. */
async function readStoredTexts(page) {
  const edits = await listEditorMessages(page, "edit");
  const updates = [STORED_UPDATE, ...edits.flatMap((edit) => edit.updates)];
  return readContent(openDocumentModel(updates.map(decodeBase64))).blocks.map(getBlockText);
}

const test = base.extend({
  page: async ({ openDevice }, use) => {
    const { page } = await openDevice(null);
    const fileName = readdirSync(PAGE_DIRECTORY).find((name) => name.endsWith(".html"));
    await page.addInitScript(installBridge);
    await page.goto(pathToFileURL(path.join(PAGE_DIRECTORY, fileName)).href);
    await expect.poll(() => listEditorMessages(page, "ready")).toHaveLength(1);

    const config = {
      theme: "light",
      layout: "phone",
      zoom: 1,
      rendersAllBlocks: false,
      origin: "https://sheaf.example",
      bottomInset: 0,
    };
    await sendToEditor(page, { type: "configure", config });
    await sendToEditor(page, {
      type: "open",
      sessionId: "session",
      documentId: createId(),
      updates: [STORED_UPDATE],
      isEditable: true,
    });
    await expect(getBody(page)).toHaveText("Pack");
    await use(page);
  },
});

test("the exported editor page edits a document through its bridge @phone-only", async ({
  page,
}) => {
  await appendToLine(page, "Pack", " light\nBook flights");

  await expect.poll(() => readStoredTexts(page)).toEqual(["Pack light", "Book flights"]);
});

test("the exported editor page forwards only the shortcuts that it doesn't handle @phone-only", async ({
  page,
}) => {
  await appendToLine(page, "Pack", " light");
  await page.keyboard.press("Control+b");
  await page.keyboard.press("Control+j");

  await expect.poll(() => page.evaluate(() => window.forwardedKeys)).toEqual(["j"]);
});

test("the exported editor page carries its fonts @phone-only", async ({ page }) => {
  const loadedFamilies = await page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.fonts]
      .filter((font) => font.status === "loaded")
      .map((font) => font.family);
  });

  expect(new Set(loadedFamilies)).toEqual(new Set(["Inter", "Newsreader"]));
});

test("the exported editor page cancels a navigation @phone-only", async ({ page }) => {
  const isCancelled = await page.evaluate(
    () =>
      new Promise((resolve) => {
        window.navigation.addEventListener("navigate", (event) => resolve(event.defaultPrevented));
        window.location.href = "other.html";
      }),
  );

  expect(isCancelled).toBe(true);
});
