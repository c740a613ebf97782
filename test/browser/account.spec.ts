import { createEmail, readSignInCode } from "./support/account";
import { appendToLine, getBody, openDocument, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseRowAction, goTo, submitEmailedCode } from "./support/shell";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getEmailField = (page) => page.getByRole("textbox", { name: "Email", exact: true });

test("a wrong code is refused", async ({ openDevice }) => {
  const { page } = await openDevice(null);
  const email = createEmail();
  await page.goto("/");
  await getEmailField(page).fill(email);
  await page.keyboard.press("Enter");
  const code = await readSignInCode(new URL(page.url()).origin, email);

  await page.getByRole("textbox", { name: "Code" }).fill(code === "000000" ? "000001" : "000000");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("alert")).toHaveText("Code invalid or expired");
});

test("a password set in Settings signs in another device at the link that it opened", async ({
  page,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await page.goto("/settings");
  await page.getByRole("button", { name: "Password" }).click();
  await page.getByLabel("New password").fill("correct horse");
  await getButton(page, "Save").click();
  await expect(page.getByText("Password saved")).toBeVisible();

  const { page: otherPage } = await openDevice(null);
  await otherPage.goto(`/doc/${id}`);
  await getEmailField(otherPage).fill(` ${account.user.email.toUpperCase()}`);
  await getButton(otherPage, "Use a password").click();
  await otherPage.getByLabel("Password").fill("correct horse");
  await getButton(otherPage, "Sign in").click();

  await expect(getBody(otherPage)).toHaveText("Pack");
});

test("after signing out, the next account finds nothing of the last, in any tab", async ({
  page,
  device,
  account,
}) => {
  const id = await account.createDocument("Secret plan", { blocks: ["Secret text"] });
  await account.createDocument("Secret draft");
  const secondTab = await device.openTab(`/doc/${id}`);
  await expect(getBody(secondTab)).toHaveText("Secret text");
  await page.goto("/");
  await chooseRowAction(page, "Secret draft", "Delete");
  // With the deletion unsent, signing out would ask first.
  const hasTrashedPage = async () =>
    (await account.sendRequest("GET", "/sync")).documents.some(({ record }) => record.deletedAt);
  await expect.poll(hasTrashedPage).toBe(true);
  await waitUntilSynced(page);
  await goTo(page, "Settings");
  await getButton(page, "Sign out").click();

  const email = createEmail();
  await getEmailField(page).fill(email);
  expect(await page.content()).not.toContain("Secret");
  await expect(getEmailField(secondTab)).toBeVisible();
  expect(await secondTab.content()).not.toContain("Secret");
  await submitEmailedCode(page, email);

  await expect(page.getByRole("heading", { name: "Start with a blank page" })).toBeVisible();
  for (const tab of [page, secondTab]) {
    await waitUntilSynced(tab);
    await goTo(tab, "Search");
    await tab.getByRole("textbox", { name: "Search documents" }).fill("secret");
    await expect(tab.getByRole("heading", { name: "No matches" })).toBeVisible();
    expect(await tab.content()).not.toContain("Secret");
  }
});

test("a device signed out remotely keeps its edits, and sends them after signing in", async ({
  page,
  device,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await openDocument(page, id);
  await device.setOffline(true);
  await appendToLine(page, "Pack", " light");
  const { page: otherPage } = await openDevice(account);
  await otherPage.goto("/settings");
  // The `account` fixture has a session too.
  const removeButtons = otherPage.getByRole("button", { name: "Remove" });
  for (const remainingCount of [1, 0]) {
    await removeButtons.first().click();
    await getButton(otherPage, "Sign out device").click();
    await expect(removeButtons).toHaveCount(remainingCount);
  }

  await device.setOffline(false);
  await getButton(page, "Sign in again").click();
  await submitEmailedCode(page, account.user.email);

  await openDocument(otherPage, id);
  await expect(getBody(otherPage)).toHaveText("Pack light");
});

test("deleting the account first lists the pages that others will lose", async ({
  page,
  account,
  createAccount,
}) => {
  const id = await account.createDocument("Launch notes");
  await account.createDocument("Diary");
  const rita = await createAccount("Rita");
  const request = { emails: [rita.user.email], role: "editor" };
  const { invitations } = await account.sendRequest("POST", `/documents/${id}/members`, request);
  await rita.sendRequest("POST", `/members/${invitations[0].id}/accept`);
  await page.goto("/settings");

  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText("Launch notes");
  await expect(page.getByRole("dialog")).not.toContainText("Diary");
  await page.getByRole("textbox", { name: "to confirm" }).fill(account.user.email);
  await getButton(page, "Delete my account").click();

  await expect(getEmailField(page)).toBeVisible();
  await expect(account.sendRequest("GET", "/auth/session")).rejects.toThrow("401");
});

test("signing out right after an edit sends the page's versions first", async ({
  page,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await openDocument(page, id);
  await waitUntilSynced(page);
  await appendToLine(page, "Pack", " light");
  await goTo(page, "Settings");
  await getButton(page, "Sign out").click();
  await expect(getEmailField(page)).toBeVisible();

  const { page: otherPage } = await openDevice(account);
  await openDocument(otherPage, id);
  await getButton(otherPage, "Version history").click();
  await expect(otherPage.getByText("Before editing")).toBeVisible();
});
