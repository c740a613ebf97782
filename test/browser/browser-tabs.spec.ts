import {
  appendToLine,
  getBody,
  getTreeItem,
  openDocument,
  waitUntilCached,
  waitUntilSynced,
} from "./support/app";
import { expect, test as base } from "./support/fixtures";

const test = base.extend({
  /** A document that is open in `page`, which therefore owns the database. */
  documentId: async ({ page, account }, use) => {
    const id = await account.createDocument("Trips", { blocks: ["First", "Second"] });
    await openDocument(page, id);
    await use(id);
  },
  secondTab: async ({ context, documentId }, use) => {
    const tab = await context.newPage();
    await openDocument(tab, documentId);
    await use(tab);
  },
});

/** Headless pages always report that they are visible. */
async function hidePage(page) {
  await page.evaluate(() => {
    Object.defineProperty(document, "hidden", { value: true });
    document.dispatchEvent(new Event("visibilitychange"));
  });
}

/** From now on the owner's worker receives nothing from its own tab, as if it were busy. */
async function stallWorker(page) {
  await page.workers()[0].evaluate(() => (self.onmessage = null));
}

test("two tabs edit one document offline, the owner closes, and nothing is lost", async ({
  page,
  secondTab,
  device,
  documentId,
  account,
  openDevice,
}) => {
  await waitUntilCached(secondTab);
  await device.setOffline(true);

  await appendToLine(secondTab, "Second", " before");
  await appendToLine(page, "First", " from the owner");
  await page.close();
  // No click comes first: the caret has to survive the change of owner.
  await secondTab.keyboard.type(" during");
  await expect(getBody(secondTab)).toContainText("First from the owner");
  await secondTab.keyboard.type(" after");
  await device.setOffline(false);

  const second = await openDevice(account);
  await openDocument(second.page, documentId);
  await expect(getBody(second.page)).toHaveText("First from the ownerSecond before during after");
});

test("a tab that took over keeps its caret and receives other devices' edits", async ({
  page,
  secondTab,
  documentId,
  account,
  openDevice,
}) => {
  const second = await openDevice(account);
  await openDocument(second.page, documentId);
  await appendToLine(secondTab, "Second", " before");

  await page.close();
  await appendToLine(second.page, "First", " remote");
  await expect(getBody(secondTab)).toContainText("First remote");
  await secondTab.keyboard.type(" after");

  await expect(getBody(second.page)).toHaveText("First remoteSecond before after");
});

test("edits that the worker never received are stored at the next launch", async ({
  page,
  device,
  documentId,
}) => {
  await stallWorker(page);

  await appendToLine(page, "First", " and last");
  await page.close();

  const relaunched = await device.openTab(`/doc/${documentId}`);
  await expect(getBody(relaunched)).toHaveText("First and lastSecond");
});

test("open tabs that the worker never received are restored at the next launch", async ({
  page,
  device,
  account,
}) => {
  const id = await account.createDocument("Trips");
  await page.goto("/");
  await expect(getTreeItem(page, "Trips")).toBeVisible();
  await stallWorker(page);

  await getTreeItem(page, "Trips").click();
  await expect(page).toHaveURL(`/doc/${id}`);
  await page.close();

  const relaunched = await device.openTab("/");
  await expect(relaunched.getByRole("tab")).toHaveText("Trips");
});

test("edits that the worker never received reach a tab that stays open", async ({
  page,
  secondTab,
}) => {
  await stallWorker(page);

  await appendToLine(page, "First", " and last");
  await page.close();

  await expect(getBody(secondTab)).toHaveText("First and lastSecond");
});

test("the owner closes the socket of a document whose tab has closed", async ({
  page,
  device,
  account,
}) => {
  const id = await account.createDocument("Recipes");
  await page.goto("/");
  await waitUntilSynced(page);
  const [socket, tab] = await Promise.all([
    page.waitForEvent("websocket", (candidate) => candidate.url().endsWith(`/ws/doc/${id}`)),
    device.openTab(`/doc/${id}`),
  ]);
  await expect(getBody(tab)).toBeVisible();

  await tab.close();

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test("a hidden owner hands the database to a visible tab, and stays up to date", async ({
  page,
  secondTab,
}) => {
  await hidePage(page);

  await expect.poll(() => [page.workers().length, secondTab.workers().length]).toEqual([0, 1]);
  await appendToLine(secondTab, "Second", " edited");
  await expect(getBody(page)).toHaveText("FirstSecond edited");
});

test("a tab catches up on the edits made while it was frozen", async ({ page, secondTab }) => {
  await page.evaluate(() => document.dispatchEvent(new Event("freeze")));
  await appendToLine(secondTab, "Second", " edited");
  await secondTab.reload();
  await expect(getBody(secondTab)).toHaveText("FirstSecond edited");

  await page.evaluate(() => document.dispatchEvent(new Event("resume")));

  await expect(getBody(page)).toHaveText("FirstSecond edited");
});

test("signing out in one tab signs out the owner too, and erases the database", async ({
  page,
  secondTab,
}) => {
  await secondTab.getByRole("link", { name: "Settings" }).click();
  await secondTab.getByRole("button", { name: "Sign out", exact: true }).click();

  await expect(secondTab.getByRole("button", { name: "Send code" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  const listStoredNames = () =>
    page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
  await expect.poll(listStoredNames).toEqual([]);
});

test("a frozen tab that missed a sign-out is signed out when it resumes", async ({ page }) => {
  await page.goto("/");
  await waitUntilSynced(page);

  await page.evaluate(() => {
    document.dispatchEvent(new Event("freeze"));
    localStorage.removeItem("sheaf.session");
    document.dispatchEvent(new Event("resume"));
  });

  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("a page without a secure context names plain HTTP as the cause", async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, "isSecureContext", { value: false }),
  );

  await page.goto("/");

  await expect(page.getByRole("alert")).toContainText("plain HTTP");
});
