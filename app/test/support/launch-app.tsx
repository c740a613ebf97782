import { createOfflineClient } from "@sheaf/test/support/offline-client";
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { connectClient } from "../../src/platform/connect-client";
import { saveSession } from "../../src/platform/session-store";
import { App } from "../../src/shell/app";
// The app imports these lazily. Transpiling them here keeps that time out of the tests' waits.
import "../../src/features/editor/document-screen";
import "../../src/shell/signed-in-app";

export const SERVER_URL = "https://notes.example.com";

const openClients = [];
afterEach(async () => {
  cleanup();
  await Promise.all(openClients.splice(0).map((client) => client.close()));
});

/** A phone with a real client that has never reached a server. Add its pages, then `launchApp`. */
export async function createPhone({ isSignedIn = true, ...clientOptions } = {}) {
  const { client, user } = await createOfflineClient(clientOptions);
  openClients.push(client);
  const connection = { client, close: jest.fn(), erase: jest.fn() };
  jest.mocked(connectClient).mockResolvedValue(connection);
  if (isSignedIn)
    await saveSession({ serverUrl: SERVER_URL, token: "token", user, epoch: "epoch" });
  return { client, user, connection };
}

export async function launchApp() {
  render(<App />);
  await act(async () => {});
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  const currentTarget = { getBoundingClientRect: () => ({ x: 0, y: 0, width: 0, height: 0 }) };
  // The handler's promise is not awaited, since it may wait for a dialog.
  await act(async () => void fireEvent.press(control, { currentTarget }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function listNames(role) {
  return screen.queryAllByRole(role).map(({ props }) => props.accessibilityLabel);
}
