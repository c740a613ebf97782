import { createPage } from "@sheaf/test/support/pages";
import { act, screen } from "@testing-library/react-native";
import { EditorHost } from "../../src/features/editor/host/editor-host";
import { createPhone, launchApp, pressControl } from "./launch-app";

const BOLD_ACTION = {
  id: "bold",
  label: "Bold",
  group: "Format",
  surfaces: ["bubble"],
  iconSvg: "<svg></svg>",
};

/** Opens a page, and plays the part of the editor in its WebView. */
export async function openEditor(phoneOptions?) {
  const { client } = await createPhone(phoneOptions);
  await createPage(client, "Trips");
  const attachEditor = jest.spyOn(EditorHost.prototype, "attachEditor");
  await launchApp();
  await pressControl("treeitem", "Trips");
  await screen.findByRole("button", { name: "More actions" });

  const host = attachEditor.mock.contexts.at(-1);
  const commands = [];
  let sessionId;
  await act(
    () =>
      new Promise((resolve) => {
        host.attachEditor((message) => {
          if (message.type === "command") commands.push(message.command);
          if (message.type === "open") resolve((sessionId = message.sessionId));
        });
        host.receiveMessage({ type: "ready", actions: [BOLD_ACTION] });
      }),
  );
  const sendMessage = (message) => act(async () => host.receiveMessage({ ...message, sessionId }));
  await sendMessage({ type: "opened" });
  return { client, commands, sendMessage };
}
