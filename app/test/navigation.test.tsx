import { createPage, readOutline } from "@sheaf/test/support/pages";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { BackHandler } from "react-native";
import { createPhone, launchApp, listNames, pressControl } from "./support/launch-app";

const TITLES = ["Trips", "Recipes", "Reading"];

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
}));

afterEach(() => jest.mocked(getLinkingURL).mockReturnValue(null));

async function openThreeTabs() {
  const { client } = await createPhone();
  for (const title of TITLES) await createPage(client, title);
  await launchApp();
  for (const title of TITLES) {
    if (title !== TITLES[0]) await pressControl("button", "Back");
    await pressControl("treeitem", title);
  }
  return client;
}

test("acceptance 12: a relaunch restores three tabs, with the same one active", async () => {
  await openThreeTabs();
  await pressControl("tab", "Recipes");

  screen.unmount();
  await launchApp();

  expect(await screen.findByRole("tab", { name: "Recipes" })).toBeSelected();
  expect(listNames("tab")).toEqual(TITLES);
});

test("a link that launches the app wins over the restored tab", async () => {
  const client = await openThreeTabs();
  screen.unmount();
  const id = await createPage(client, "Linked");
  jest.mocked(getLinkingURL).mockReturnValue(`sheaf://doc/${id}`);

  await launchApp();

  expect(await screen.findByRole("tab", { name: "Linked" })).toBeSelected();
});

test("the hardware back button returns to the previous document", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openThreeTabs();
  await pressControl("tab", "Trips");

  const [, pressBack] = addListener.mock.lastCall;
  await act(async () => pressBack());

  expect(await screen.findByRole("tab", { name: "Reading" })).toBeSelected();
});

test("a link to a trashed page offers to restore it", async () => {
  const { client } = await createPhone();
  const id = await createPage(client, "Trips");
  await client.documents.trash(id);
  jest.mocked(getLinkingURL).mockReturnValue(`sheaf://doc/${id}`);
  await launchApp();

  await pressControl("button", "Restore");

  await waitFor(async () => expect(await readOutline(client)).toEqual(["Trips"]));
});
