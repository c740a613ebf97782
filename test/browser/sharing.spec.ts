import type { Page } from "@playwright/test";
import { createEmail, readMail, readSignInCode } from "./support/account";
import { appendToLine, getBody, getTitle, openDocument } from "./support/app";
import { test as base, expect } from "./support/fixtures";

interface SharedPage {
  documentId: string;
  memberId: string;
  memberPage: Page;
}

/** Maya, on `page`, and a member both have the document open. */
const test = base.extend<{
  openShared(options?: {
    role?: string;
    name?: string;
    title?: string;
    blocks?: string[];
  }): Promise<SharedPage>;
}>({
  openShared: ({ page, account, createAccount, openDevice }, use) =>
    use(
      async ({
        role = "editor",
        name = "Rita",
        title = "Lisbon",
        blocks = ["Book the flat"],
      } = {}) => {
        const member = await createAccount(name);
        const documentId = await account.createDocument(title, { blocks });
        const { invitations } = await account.sendRequest(
          "POST",
          `/documents/${documentId}/members`,
          { emails: [member.user.email], role },
        );
        const memberId = invitations[0].id;
        await member.sendRequest("POST", `/members/${memberId}/accept`);
        const memberPage = (await openDevice(member)).page;
        await Promise.all([openDocument(page, documentId), openDocument(memberPage, documentId)]);
        return { documentId, memberId, memberPage };
      },
    ),
});

function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

async function commentOnLine(page: Page, lineText: string, body: string) {
  const line = getBody(page).getByText(lineText);
  await line.click();
  await line.selectText();
  await getButton(page, "Comment").click();
  await page.getByRole("textbox", { name: "Comment" }).fill(body);
  await getButton(page, "Send comment").click();
}

test("acceptance 6: an invited newcomer follows the mail's link, and the owner sees them type @phone", async ({
  page,
  account,
  openDevice,
}) => {
  const email = createEmail();
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["Book the flat"] }));
  await getButton(page, "Share").click();
  await page.getByRole("textbox", { name: "Email addresses" }).fill(email);
  await getButton(page, "Invite").click();
  await expect(page.getByRole("list", { name: "People" })).toContainText(email);
  await getButton(page, "Close").click();

  const mail = await readMail(account.serverUrl, email, "invited you");
  const guest = (await openDevice(null)).page;
  await guest.goto(mail.text.match(/\/doc\/\S+/)[0]);
  await expect(guest.getByRole("textbox", { name: "Email" })).toHaveValue(email);
  await getButton(guest, "Send code").click();
  await expect(guest.getByRole("textbox", { name: "Code" })).toBeVisible();
  await guest
    .getByRole("textbox", { name: "Code" })
    .fill(await readSignInCode(account.serverUrl, email));
  await getButton(guest, "Sign in").click();
  await guest.getByRole("textbox", { name: "Your name" }).fill("Rita");
  await getButton(guest, "Accept invitation").click();
  await appendToLine(guest, "Book the flat", " today");

  await expect(getBody(page)).toHaveText("Book the flat today");
  // Only a socket carries presence, so this also rules out delivery by polling.
  await expect(getButton(page, "Go to Rita")).toBeVisible();
  await expect(page.locator(".presence-caret")).toHaveText("Rita");
});

test("acceptance 7: a commenter cannot edit, but comments and reacts @phone", async ({
  page,
  openShared,
}) => {
  const { memberPage } = await openShared({ role: "commenter" });
  await appendToLine(memberPage, "Book the flat", "!");
  await expect(getBody(memberPage)).toHaveText("Book the flat");

  await commentOnLine(memberPage, "Book the flat", "Which one?");
  await getButton(memberPage, "Add a reaction").click();
  await getButton(memberPage, "👍").click();

  await getBody(page).locator(".commented").click();
  const thread = page.getByRole("article", { name: "Thread: Book the flat" });
  await expect(thread).toContainText("Which one?");
  await expect(thread.getByRole("checkbox", { name: "👍 Rita" })).toBeVisible();
});

test("acceptance 10: a public link that was turned off is no longer active @phone", async ({
  page,
  account,
  openDevice,
}) => {
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["Book the flat"] }));
  await getButton(page, "Share").click();
  const linkSwitch = page.getByRole("switch", { name: "Public link" });
  await linkSwitch.click();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await getButton(page, "Copy link").click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const viewer = (await openDevice(null, { javaScriptEnabled: false })).page;
  await viewer.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(viewer.getByText("Book the flat")).toBeVisible();

  await linkSwitch.click();
  await expect(linkSwitch).not.toBeChecked();
  await viewer.reload();
  await expect(viewer.getByRole("heading")).toHaveText("Link no longer active");
});

test("an avatar leads to that person's caret", async ({ page, openShared }) => {
  const { memberPage } = await openShared({
    blocks: Array.from({ length: 300 }, (_, index) => `Line ${index}.`),
  });
  await getBody(memberPage).getByText("Line 0.").click();
  await memberPage.keyboard.press("ControlOrMeta+End");
  await memberPage.keyboard.press("Shift+Home");
  await expect(page.locator(".presence-selection")).toHaveText("Line 299.");
  await getButton(page, "Go to Rita").click();
  await expect(page.locator(".presence-caret")).toBeInViewport();
});

test("a removed member's open page leaves their tabs, tree, recents and search", async ({
  page,
  openShared,
}) => {
  const { memberPage } = await openShared();
  await getButton(page, "Share").click();
  await getButton(page, "Rita: Editor").click();
  await page.getByRole("menuitem", { name: "Remove" }).click();
  await getButton(page, "Remove").click();

  await expect(memberPage.getByText("Start with a blank page")).toBeVisible();
  await expect(memberPage.getByText("Lisbon")).toHaveCount(0);
  await memberPage.getByRole("link", { name: "Shared with me" }).click();
  await expect(memberPage.getByText("Nothing shared yet")).toBeVisible();
  await memberPage.getByRole("link", { name: "Search" }).click();
  await memberPage.getByLabel("Search documents").fill("flat");
  await expect(memberPage.getByRole("heading", { name: /^No/ })).toBeVisible();
});

test("a mention leads from the Inbox to its thread, and markup stays text", async ({
  page,
  openShared,
}) => {
  const markup = "<img src=x onerror=alert(1)>";
  const { memberPage } = await openShared({ name: markup, title: markup });
  await getBody(memberPage).getByText("Book the flat").click();
  await expect(page.locator(".presence-caret")).toHaveText(markup);
  await page.getByRole("link", { name: "Inbox" }).click();
  await commentOnLine(memberPage, "Book the flat", `@Maya ${markup}`);

  const badge = page.getByRole("status", { name: "1 unread" });
  await expect(badge).toBeVisible();
  await page.getByRole("link", { name: `${markup} mentioned you` }).click();
  await expect(page.getByRole("article", { name: "Thread: Book the flat" })).toContainText(
    `@Maya ${markup}`,
  );
  await expect(getTitle(page)).toHaveText(markup);
  await expect(badge).toBeHidden();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});
