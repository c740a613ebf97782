import { getBody, getTitle, openDocument, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";

async function runInPalette(page, query) {
  await page.keyboard.press("ControlOrMeta+k");
  await page.getByRole("combobox").fill(query);
  await page.keyboard.press("Enter");
}

test("a page that the palette opened scrolls by keyboard", async ({ page, account }) => {
  await account.createDocument("Lisbon", { blocks: Array(60).fill("Tram") });
  await page.goto("/");
  await waitUntilSynced(page);
  await runInPalette(page, "Lisbon");
  await expect(getTitle(page)).toBeInViewport();

  await page.keyboard.press("PageDown");

  await expect(getTitle(page)).not.toBeInViewport();
});

test("the palette finds Share by the word publish", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Lisbon"));
  await waitUntilSynced(page);
  await expect(page.getByRole("button", { name: "Share", exact: true })).toBeVisible();

  await runInPalette(page, "publish");

  await expect(page.getByRole("textbox", { name: "Email addresses" })).toBeFocused();
});

test("Enter accepts the assistant's answer", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["teh flat"] }));
  await expect(page.getByRole("button", { name: "AI assistant" })).toBeVisible();
  await getBody(page).click();
  await page.keyboard.press("ControlOrMeta+j");
  await page.getByRole("button", { name: "Fix grammar" }).click();
  await expect(page.getByRole("button", { name: "Replace" })).toBeFocused();

  await page.keyboard.press("Enter");

  await expect(getBody(page)).toHaveText(/the flat/i);
});

test("sending a new comment returns the focus to the page", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["Tram"] }));
  await getBody(page).click();
  await page.keyboard.press("ControlOrMeta+Shift+M");
  await page.getByRole("textbox", { name: "Comment" }).fill("Which line?");

  await page.keyboard.press("Enter");

  await expect(getBody(page)).toBeFocused();
});
