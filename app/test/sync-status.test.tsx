import { screen } from "@testing-library/react-native";
import { createPhone, launchApp, pressControl } from "./support/launch-app";

test("an app that is too old for the server asks for an update", async () => {
  const body = JSON.stringify({ code: "outdated", message: "Update Sheaf to keep syncing" });
  const transport = {
    request: async () => ({ status: 426, body }),
    connect: () => ({ send() {}, close() {} }),
  };
  await createPhone({ transport, isOnline: true });
  await launchApp();

  await pressControl("button", "Details");

  expect(await screen.findByText(/too old for the server/)).toBeOnTheScreen();
});
