import { getBody, getTitle, openDocument, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";

/** `keys` is a query, Enter and what follows it, with no pause between them. */
async function typeInPalette(page, keys) {
  await page.keyboard.press("ControlOrMeta+k");
  await expect(page.getByRole("combobox")).toBeFocused();
  await page.keyboard.type(keys);
}

test.beforeEach(async ({ page, account }) => {
  await account.createDocument("Lisbon");
  await openDocument(page, await account.createDocument("Trips"));
  await waitUntilSynced(page);
  await getBody(page).click();
});

test("keys typed right after Enter reach the page that the palette opens", async ({ page }) => {
  await typeInPalette(page, "Lisbon\nGo by train");

  await expect(getTitle(page)).toHaveText("Lisbon");
  await expect(getBody(page)).toHaveText("Go by train");
});

test("keys typed right after Enter follow the palette's editing action", async ({ page }) => {
  await typeInPalette(page, "Bold\nGo by train");

  await expect(getBody(page).locator("strong")).toHaveText("Go by train");
});

test("keys typed right after Enter reach the field that the palette opens", async ({ page }) => {
  await typeInPalette(page, "Rename\nSummer trips");

  await expect(page.getByRole("dialog").getByRole("textbox")).toHaveValue("Summer trips");
});

test("keys typed right after Enter reach the page that Search opens", async ({ page }) => {
  await typeInPalette(page, "Search\n");
  await expect(page.getByRole("textbox", { name: "Search documents" })).toBeFocused();

  await page.keyboard.type("Lisbon\nGo by train");

  await expect(getBody(page)).toHaveText("Go by train");
});
