import { PNG_BYTES } from "@sheaf/test/support/assets";
import { createPage } from "@sheaf/test/support/pages";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Alert, Linking } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { request } from "react-native-permissions";
import { createBlobStore } from "../src/platform/phone/blob-store";
import { createPhone, launchApp, pressControl, SERVER_URL } from "./support/launch-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../src/features/editor/host/editor-page", () => (props) => (
  <MockEditorPage {...props} />
));

const webView = {};
let phone;

function MockEditorPage({ ref, onMessage }) {
  const sendMessage = useEffectEvent((message) => onMessage(JSON.stringify(message)));
  useImperativeHandle(ref, () => ({
    receiveMessage(json) {
      const { type, sessionId, requestId, outcome } = JSON.parse(json);
      if (type === "response") webView.outcomes[requestId] = outcome;
      if (type !== "open") return;
      Object.assign(webView, { sessionId, sendMessage });
      sendMessage({ type: "opened", sessionId });
    },
  }));
  useEffect(() => void sendMessage({ type: "ready", actions: [] }), []);
  return null;
}

function sendRequest(name, params) {
  const { sessionId, sendMessage } = webView;
  return act(() => sendMessage({ type: "request", sessionId, requestId: name, name, params }));
}

async function readResult(name, params) {
  await sendRequest(name, params);
  await waitFor(() => expect(webView.outcomes[name]).toHaveProperty("result"));
  return webView.outcomes[name].result;
}

function createPickedPhoto(fileName, bytes = PNG_BYTES) {
  const file = new File(Paths.cache, fileName);
  file.write(new Uint8Array(bytes));
  return { uri: file.uri, fileName, type: "image/jpg" };
}

async function pickPhoto() {
  launchImageLibrary.mockResolvedValue({ assets: [createPickedPhoto("tram.jpg")] });
  return (await readResult("pickFiles", { source: "library" }))[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  const image = { width: 4, height: 3, release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  Object.assign(webView, { sessionId: null, outcomes: {} });
  const blobStore = createBlobStore("account", SERVER_URL);
  const { client } = await createPhone({ blobStore });
  phone = { client, blobStore, documentId: await createPage(client, "Trips") };
  await launchApp();
  await pressControl("treeitem", "Trips");
  await waitFor(() => expect(webView.sessionId).not.toBeNull());
});

test("a photo from the library reaches the WebView from its local copy", async () => {
  const { type, props } = await pickPhoto();
  expect({ type, ...props }).toMatchObject({ type: "image", pixelWidth: 4, pixelHeight: 3 });
  expect(await readResult("loadImage", props)).toContain(PNG_BYTES.toString("base64"));
});

test("the camera's permission is requested only for a photo, which is scaled", async () => {
  expect(request).not.toHaveBeenCalled();
  launchCamera.mockResolvedValue({ assets: [createPickedPhoto("photo.jpg")] });
  expect(await readResult("pickFiles", { source: "camera" })).toHaveLength(1);
  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ maxWidth: 2560 }));
});

test("a denied camera is explained, with a button to the settings", async () => {
  request.mockResolvedValueOnce("blocked");
  await sendRequest("pickFiles", { source: "camera" });
  await pressControl("button", "Open Settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(launchCamera).not.toHaveBeenCalled();
});

test("a damaged photo is named, and the others are added", async () => {
  const showAlert = jest.spyOn(Alert, "alert");
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error()),
  });
  const assets = [createPickedPhoto("damaged.jpg"), createPickedPhoto("tram.jpg")];
  launchImageLibrary.mockResolvedValue({ assets });
  expect(await readResult("pickFiles", { source: "library" })).toHaveLength(1);
  expect(showAlert.mock.lastCall[1]).toContain("“damaged.jpg” wasn’t added");
});

test("a photo that arrives after the user has left is appended to its page", async () => {
  let finishPicking;
  launchImageLibrary.mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  await sendRequest("pickFiles", { source: "library" });
  await pressControl("button", /^Back/);
  finishPicking({ assets: [createPickedPhoto("tram.jpg")] });
  await waitFor(async () =>
    expect((await phone.client.content.read(phone.documentId)).blocks).toMatchObject([
      { type: "image" },
    ]),
  );
});

test("the full-screen view shares the original under a safe name", async () => {
  const block = await pickPhoto();
  Object.assign(block.props, { alt: "A tram", name: "../tram.jpg" });
  await sendRequest("openAsset", { block });
  expect(await screen.findByLabelText("A tram")).toBeTruthy();
  await pressControl("button", "Download original");
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/shared-file\/_\._tram\.jpg$/));
});

test("erasing the account's data deletes its files", async () => {
  const { assetId } = (await pickPhoto()).props;
  const { uri } = await phone.client.assets.open({ ...phone, assetId, variant: "original" });
  expect(new File(uri).exists).toBe(true);
  phone.blobStore.erase();
  expect(new File(uri).exists).toBe(false);
});
