import { createPage } from "@sheaf/test/support/pages";
import { act, screen } from "@testing-library/react-native";
import { EditorHost } from "../src/features/editor/host/editor-host";
import { createPhone, launchApp, pressControl } from "./support/launch-app";

afterEach(() => jest.useRealTimers());

/** Opens a page whose content has not downloaded, while sync is in `syncState`. */
async function openUndownloadedPage(syncState) {
  const { client } = await createPhone();
  await createPage(client, "Trips");
  const status = { ...(await client.sync.getStatus()), state: syncState };
  jest.spyOn(client.sync, "getStatus").mockResolvedValue(status);
  jest.spyOn(client.content, "open").mockResolvedValue({ status: "downloading" });
  const attachEditor = jest.spyOn(EditorHost.prototype, "attachEditor");
  await launchApp();
  await pressControl("treeitem", "Trips");
  await screen.findByRole("button", { name: "More actions" });
  const host = attachEditor.mock.contexts.at(-1);
  await act(async () => {
    host.attachEditor(() => {});
    host.receiveMessage({ type: "ready", actions: [] });
  });
}

test("a page that can't download names the cause", async () => {
  await openUndownloadedPage("unreachable");

  expect(await screen.findByText(/^The server isn’t answering/)).toBeTruthy();
});

test("a slow download replaces its spinner with a message", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await openUndownloadedPage("syncing");
  await screen.findByLabelText("Downloading the document");

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText("Still downloading")).toBeTruthy();
});
