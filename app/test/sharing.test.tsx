import { createId } from "@sheaf/core/ids";
import { INBOX_MAIL_PREFERENCE } from "@sheaf/core/records";
import { createPage } from "@sheaf/test/support/pages";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createPhone, fillField, launchApp, pressControl } from "./support/launch-app";

async function launchOnPage() {
  const { client } = await createPhone();
  const documentId = await createPage(client, "Trips");
  await launchApp();
  await pressControl("treeitem", "Trips");
  return { client, documentId };
}

async function launchOnThread() {
  const { client, documentId } = await launchOnPage();
  await pressControl("button", "Comments");
  await pressControl("button", "Comment on the page");
  await fillField("Comment", "April or May?");
  await pressControl("button", "Send comment");
  await screen.findByLabelText("Reply");
  return (expected) =>
    waitFor(async () =>
      expect(await client.comments.listThreads(documentId)).toMatchObject(expected),
    );
}

test("a thread takes a reaction and a reply while offline", async () => {
  const expectThreads = await launchOnThread();

  await pressControl("button", "Add a reaction");
  await pressControl("button", "🎉");
  await fillField("Reply", "April");
  await pressControl("button", "Send reply");

  await expectThreads([
    { comments: [{ body: "April or May?", reactions: [{ emoji: "🎉" }] }, { body: "April" }] },
  ]);
});

test("one's own comment can be edited", async () => {
  const expectThreads = await launchOnThread();

  await pressControl("button", "Comment actions");
  await pressControl("menuitem", "Edit");
  await fillField("Edit comment", "June?");
  await pressControl("button", "Save comment");

  await expectThreads([{ comments: [{ body: "June?" }] }]);
});

test("an unsent reply is still there after its thread was resolved", async () => {
  await launchOnThread();
  await fillField("Reply", "Half a thought");

  await pressControl("button", "Resolve");
  await screen.findByText("No open comments");
  await pressControl("radio", "Resolved");

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

test.each([
  ["rita@example.com, theo", "“theo” isn’t a valid email address"],
  ["rita@example.com", "Can’t reach the server. Check your connection."],
])("inviting %s while offline says: %s", async (text, expected) => {
  await launchOnPage();

  await pressControl("button", "Share");
  await fillField("Email addresses", text);
  await pressControl("button", "Invite");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("an invitation's link fills in the address", async () => {
  await createPhone({ isSignedIn: false });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(
      `sheaf://doc/${createId()}?invitation=${createId()}&email=rita%2Bx%40example.com`,
    );
  await launchApp();

  expect(await screen.findByDisplayValue("rita+x@example.com")).toBeOnTheScreen();
});

test("Home leads to the Inbox", async () => {
  await createPhone();
  await launchApp();

  await pressControl("button", "Inbox");

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("Settings turns the Inbox's mail off", async () => {
  const { client } = await createPhone();
  await launchApp();

  await pressControl("link", "Settings");
  await pressControl("switch", "Email me what I miss");

  await waitFor(async () =>
    expect(await client.preferences.get(INBOX_MAIL_PREFERENCE)).toBe(false),
  );
});
