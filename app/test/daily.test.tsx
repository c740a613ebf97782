import { getLocalDate, getLocalInstant, shiftDate } from "@sheaf/core/dates";
// The app imports it lazily. Transpiling it here keeps that time out of the tests' waits.
import "@sheaf/core/typed-dates";
import { createPage, readBlockTexts, readOutline } from "@sheaf/test/support/pages";
import { createTask } from "@sheaf/test/support/tasks";
import { screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { useShareIntent } from "expo-share-intent";
import { createPhone, fillField, launchApp, pressControl } from "./support/launch-app";

const NEXT_WEEK = shiftDate(getLocalDate(Date.now()), 7);

async function createPhoneWithTask() {
  const { client } = await createPhone();
  const blocks = [createTask("Pay", { dueDate: NEXT_WEEK, dueTime: "09:00" })];
  return { client, documentId: await createPage(client, "Trips", { blocks }) };
}

const expectScheduled = (expected) =>
  waitFor(async () =>
    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject(expected),
  );

test("quick capture shows a typed date's meaning, and adds the task", async () => {
  await createPhone();
  await launchApp();
  await pressControl("link", "Daily");
  await pressControl("button", "Add a note or task");
  await pressControl("radio", "Task");
  await fillField("Note or task", "Call Rita @3 March 2099");
  await screen.findByText("Due Tue 3 Mar 2099");
  await pressControl("button", "Add task");
  expect(
    await screen.findByRole("button", { name: "Options for Call Rita, 3 Mar 2099" }),
  ).toBeTruthy();
});

test("quick capture keeps unfinished text across a relaunch", async () => {
  await createPhone();
  await launchApp();
  await pressControl("button", "Quick capture");
  await fillField("Note or task", "Half a thought");

  screen.unmount();
  await launchApp();
  await pressControl("button", "Quick capture");

  expect(await screen.findByDisplayValue("Half a thought")).toBeTruthy();
});

test("a task with a time schedules a notification, which ticking cancels", async () => {
  await createPhoneWithTask();
  await launchApp();
  await expectScheduled([
    { content: { title: "Pay" }, trigger: { date: getLocalInstant(NEXT_WEEK, "09:00").getTime() } },
  ]);
  await pressControl("link", "Daily");
  await pressControl("checkbox", "Pay");
  await expectScheduled([]);
});

test("a tapped notification opens its task's page", async () => {
  const { documentId } = await createPhoneWithTask();
  const response = {
    notification: { request: { content: { data: { documentId, blockId: "task" } } } },
  };
  jest.mocked(Notifications.useLastNotificationResponse).mockReturnValue(response);
  await launchApp();
  expect(await screen.findByRole("tab", { name: "Trips" })).toBeTruthy();
});

test("text from the share sheet opens quick capture", async () => {
  await createPhone();
  const shareIntent = {
    text: "https://example.com",
    webUrl: "https://example.com",
    meta: { title: "Trams" },
  };
  jest.mocked(useShareIntent).mockReturnValue({ shareIntent, resetShareIntent: jest.fn() });
  await launchApp();
  expect(await screen.findByLabelText("Note or task")).toHaveProp(
    "value",
    "Trams\nhttps://example.com",
  );
});

test("a template makes a page", async () => {
  const { client } = await createPhone();
  await launchApp();
  await pressControl("button", "From template");
  await pressControl("button", "Trip plan");
  await pressControl("button", "Use template");
  await waitFor(async () => expect(await readOutline(client)).toEqual(["Trip plan"]));
});

test("a version is restored from the document's menu", async () => {
  const { client, documentId } = await createPhoneWithTask();
  await client.documents.rename({ id: documentId, title: "Journeys" });
  await launchApp();
  await pressControl("treeitem", "Journeys");
  await pressControl("button", "More actions");
  await pressControl("menuitem", "Version history");
  await pressControl("radio", /Before editing/);
  await pressControl("button", "Restore this version");
  await waitFor(async () => expect(await readOutline(client)).toEqual(["Trips"]));
  expect(await readBlockTexts(client, documentId)).toEqual(["Pay"]);
});

test("the first reminder asks for permission, which Android reports as denied until then", async () => {
  const permission = { granted: false, status: "denied", canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);
  await createPhoneWithTask();

  await launchApp();

  await expectScheduled([{}]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
