import type { Page } from "@playwright/test";
import { createTask } from "../support/tasks";
import { expectAccessible } from "./support/accessibility";
import {
  appendToLine,
  getBody,
  getTitle,
  openDocument,
  waitUntilCached,
  waitUntilSynced,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseMenuItem, goBack, goTo } from "./support/shell";

const THURSDAY_MORNING = new Date("2027-01-07T08:00");

const getSection = (page: Page, name: string) => page.getByRole("list", { name, exact: true });
const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const getDay = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });

test("acceptance 2: a checklist item typed as Markdown is listed in Daily @phone", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Trips"));
  await getBody(page).click();
  await page.keyboard.type("- [ ] buy tickets");
  await expect(getBody(page).getByRole("checkbox", { name: "buy tickets" })).toBeVisible();

  await goBack(page);
  await goTo(page, "Daily");
  await expect(getSection(page, "No date").getByRole("link")).toHaveText("buy ticketsTrips");
  await expectAccessible(page);
});

test("a typed date shows its result first, reminds at its time, and can be moved from the list", async ({
  page,
  account,
}) => {
  await page.clock.install({ time: THURSDAY_MORNING });
  await page.addInitScript(() => {
    window.shownTitles = [];
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title) {
        super();
        window.shownTitles.push(title);
      }
    };
  });
  await openDocument(page, await account.createDocument("Trips", { blocks: [createTask("Pay")] }));
  await appendToLine(page, "Pay", " @fri 9am");
  await expect(page.getByRole("option", { selected: true })).toHaveText("Fri 8 Jan 2027, 09:00");
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Due: Tomorrow, 09:00")).toBeVisible();
  // The caret crosses the next checkbox and the chip.
  for (const key of ["Enter", "ArrowLeft", "2"]) await page.keyboard.press(key);

  await goTo(page, "Daily");
  await expect(getSection(page, "Upcoming")).toContainText("Pay");
  await page.clock.fastForward("25:00:00");
  await expect.poll(() => page.evaluate(() => window.shownTitles)).toEqual(["Pay 2"]);

  await getSection(page, "Today").getByRole("button", { name: "Options for Pay" }).click();
  await chooseMenuItem(page, "Due date…");
  await page.getByRole("textbox", { name: "Type a date" }).fill("3 March");
  await getButton(page, "Save").click();
  await expect(getSection(page, "Upcoming")).toContainText("3 Mar, 09:00");
});

test("a note written at 06:00 in Tokyo is under the same date at 23:30 in Los Angeles", async ({
  account,
  openDevice,
}) => {
  async function openDaily(timezoneId: string, instant: string) {
    const { page } = await openDevice(account, { timezoneId });
    await page.clock.install({ time: new Date(instant) });
    await page.goto("/daily");
    await expect(getTitle(page)).toHaveText("Thursday, 7 January");
    return page;
  }
  const tokyo = await openDaily("Asia/Tokyo", "2027-01-07T06:00+09:00");
  await expect(getBody(tokyo)).toBeFocused();
  await tokyo.keyboard.type("Sunrise");
  await waitUntilSynced(tokyo);
  await expect(
    getBody(await openDaily("America/Los_Angeles", "2027-01-07T23:30-08:00")),
  ).toHaveText("Sunrise");
});

test("at midnight Today moves on, and typing stays in the note where it began", async ({
  page,
}) => {
  await page.clock.install({ time: new Date("2027-01-07T23:58") });
  await page.goto("/daily");
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.type("Before");
  await page.clock.fastForward("03:00");
  await expect(getDay(page, "Friday, 8 January 2027, today")).toBeVisible();
  await page.keyboard.type(" and after");
  await expect(getTitle(page)).toHaveText("Thursday, 7 January");
  await expect(getBody(page)).toHaveText("Before and after");
});

test("another day gets a note only once one writes in it", async ({ page }) => {
  await page.clock.install({ time: THURSDAY_MORNING });
  await page.goto("/daily");
  await getDay(page, "Sunday, 10 January 2027").click();
  await expect(getTitle(page)).toHaveText("Sunday, 10 January");
  await getDay(page, "Monday, 11 January 2027").click();
  await expect(getTitle(page)).toHaveText("Monday, 11 January");
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.type("[] Dentist");
  await expect(getSection(page, "Upcoming")).toContainText("Dentist");
  await expect(getDay(page, "Monday, 11 January 2027, has a note")).toBeVisible();
  await expect(getDay(page, "Sunday, 10 January 2027")).toBeVisible();
});

test("assigning in a private note offers to move the task to a shared page", async ({
  page,
  account,
  createAccount,
}) => {
  const rita = await createAccount("Rita");
  const launchId = await account.createDocument("Launch");
  const { invitations } = await account.sendRequest("POST", `/documents/${launchId}/members`, {
    emails: [rita.user.email],
    role: "editor",
  });
  await rita.sendRequest("POST", `/members/${invitations[0].id}/accept`);
  await page.goto("/daily");
  await expect(getBody(page)).toBeFocused();
  await waitUntilSynced(page);

  await page.keyboard.type("[] Book @Ri");
  await page.getByRole("option", { name: "Rita" }).click();
  await expect(getButton(page, "Invite Rita to this page")).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Launch" }).click();
  await expect(getBody(page)).toHaveText("");
  await getSection(page, "No date").getByRole("link", { name: "Book" }).click();
  await expect(getTitle(page)).toHaveText("Launch");
  await expect(getButton(page, "Assigned to: Rita")).toBeVisible();
});

test("text shared to the installed app is added to today, offline", async ({ page, device }) => {
  await page.goto("/");
  await waitUntilCached(page);
  const { share_target: target } = await page.evaluate(async () =>
    (await fetch("/manifest.webmanifest")).json(),
  );
  await device.setOffline(true);
  const query = new URLSearchParams({
    [target.params.title]: "Trams & tiles",
    [target.params.url]: "https://example.com/28",
  });
  await page.goto(`${target.action}?${query}`);
  await getButton(page, "Add note").click();
  await expect(page).toHaveURL("/");
  await goTo(page, "Daily");
  await expect(getBody(page)).toHaveText("Trams & tileshttps://example.com/28");
});

test("Home makes a page from a previewed template", async ({ page }) => {
  await page.clock.install({ time: THURSDAY_MORNING });
  await page.goto("/");
  await getButton(page, "From template").click();
  await getButton(page, "Meeting notes").click();
  await expect(page.getByRole("document", { name: "Preview" })).toContainText("Agenda");
  await expectAccessible(page);
  await getButton(page, "Use template").click();
  await expect(getTitle(page)).toHaveText("Meeting, 7 January 2027");
});

test("the note card opens today’s note ready for typing @phone-only", async ({ page }) => {
  await page.goto("/daily");
  await page.getByRole("button", { name: /^Write in/ }).tap();
  await expect(getBody(page)).toBeFocused();
});

test("history highlights the added words", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Take the tram"] }));
  await appendToLine(page, "Take the tram", " home");
  await page.reload();
  await getButton(page, "Version history").click();
  await page.getByRole("switch", { name: "Highlight changes" }).click();
  await expect(page.getByRole("document", { name: "Preview" }).locator("mark")).toHaveText("home");
  await expectAccessible(page);
});
