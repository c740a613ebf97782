// Locators and steps that many tests share.
import { expect, type Page } from "@playwright/test";

export function getTitle(page: Page) {
  return page.getByRole("textbox", { name: "Title", exact: true });
}

export function getBody(page: Page) {
  return page.getByRole("textbox", { name: "Document body" });
}

export function getTreeItem(page: Page, title: string) {
  return page.getByRole("tree", { name: "All documents" }).getByRole("treeitem", { name: title });
}

export function getNotSyncedBadge(page: Page) {
  return page.getByRole("toolbar", { name: "Document", exact: true }).getByText("Not synced");
}

/** Loads the app at a document, and waits for its editor. */
export async function openDocument(page: Page, documentId: string) {
  await page.goto(`/doc/${documentId}`);
  await expect(getBody(page)).toBeVisible();
}

/** Types at the end of the line that holds `lineText`. */
export async function appendToLine(page: Page, lineText: string, text: string) {
  await getBody(page).getByText(lineText).click();
  await page.keyboard.press("End");
  await page.keyboard.type(text);
}

/** Pastes at the caret. `contents` maps MIME types to text. */
export async function pasteContents(page: Page, contents: Record<string, string>) {
  await page.evaluate((entries) => {
    const clipboardData = new DataTransfer();
    for (const [type, text] of entries) clipboardData.setData(type, text);
    const event = new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true });
    document.activeElement.dispatchEvent(event);
  }, Object.entries(contents));
}

export async function waitUntilSynced(page: Page) {
  await expect(page.getByRole("button", { name: /^Sync status: Synced/ })).toBeVisible();
}

/** Lets the service worker cache the app and waits for it, so that it can load offline. */
export async function waitUntilCached(page: Page) {
  await page.evaluate(() => dispatchEvent(new Event("test.cacheApp")));
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}
