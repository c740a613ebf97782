import { ClientError } from "@sheaf/client/api";
import { createPage } from "@sheaf/test/support/pages";
import { screen } from "@testing-library/react-native";
import { connectClient } from "../src/platform/connect-client";
import { loadSession } from "../src/platform/session-store";
import { createPhone, fillField, launchApp, pressControl, SERVER_URL } from "./support/launch-app";

const createResponse = (body) => ({ ok: true, json: async () => body });

beforeEach(() => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
});

async function requestCode() {
  await launchApp();
  await fillField("Server", " Notes.Example.com/ ");
  await fillField("Email", "maya@example.com");
  await pressControl("button", "Send code");
}

test("a self-hoster signs in at their own server, and the token goes to secure storage", async () => {
  const { user } = await createPhone({ isSignedIn: false });
  jest
    .mocked(fetch)
    .mockResolvedValueOnce(createResponse({}))
    .mockResolvedValueOnce(createResponse({ token: "new-token", user, epoch: "epoch" }));
  await requestCode();

  await fillField("Code", "123 456");
  await pressControl("button", "Sign in");

  await screen.findByRole("button", { name: "New document" });
  expect(fetch).toHaveBeenLastCalledWith(`${SERVER_URL}/auth/verify`, expect.anything());
  expect(await loadSession()).toEqual({
    serverUrl: SERVER_URL,
    token: "new-token",
    user,
    epoch: "epoch",
  });
});

test("an unreachable server is reported beside the form", async () => {
  await requestCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(/Can’t reach the server/);
});

test("signing out with unsynced changes asks before erasing them", async () => {
  const { client, connection } = await createPhone();
  await createPage(client, "Trips");
  await launchApp();
  await pressControl("link", "Settings");

  await pressControl("button", "Sign out");
  await screen.findByText("Sign out with unsynced changes?");
  expect(connection.erase).not.toHaveBeenCalled();
  await pressControl("button", "Sign out and lose changes");

  await screen.findByLabelText("Email");
  expect(connection.erase).toHaveBeenCalled();
  expect(await loadSession()).toBeNull();
});

test("a display name set offline shows in the greeting", async () => {
  await createPhone();
  await launchApp();
  await pressControl("link", "Settings");

  await pressControl("button", /Display name/);
  await fillField("Display name", "Rita Sousa");
  await pressControl("button", "Save");

  await pressControl("link", "Home");
  expect(await screen.findByText(/^Good \w+, Rita$/)).toBeOnTheScreen();
});

test("a storage failure names its cause and can be retried", async () => {
  await createPhone();
  jest
    .mocked(connectClient)
    .mockRejectedValueOnce(new ClientError("storage_unavailable", "The disk is full"));
  await launchApp();
  await screen.findByText("The disk is full");

  await pressControl("button", "Try again");

  expect(await screen.findByRole("button", { name: "New document" })).toBeOnTheScreen();
});
