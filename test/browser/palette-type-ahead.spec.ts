import { getBody, getTitle, openDocument, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { runWithDatabasePaused } from "./support/paused-database";

/** `keys` is a query, Enter and what follows it, with no pause between them. */
async function typeInPalette(page, keys) {
  await page.keyboard.press("ControlOrMeta+k");
  await expect(page.getByRole("combobox")).toBeFocused();
  await page.keyboard.type(keys);
}

async function openSearch(page) {
  await typeInPalette(page, "Search\n");
  const field = page.getByRole("textbox", { name: "Search documents" });
  await expect(field).toBeFocused();
  return field;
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
  await openSearch(page);

  await page.keyboard.type("Lisbon\nGo by train");

  await expect(getBody(page)).toHaveText("Go by train");
});

test("keys typed after creating a page by its name go to its body", async ({ page }) => {
  await typeInPalette(page, "Groceries\nmilk");

  await expect(getBody(page)).toHaveText("milk");
  await expect(getTitle(page)).toHaveText("Groceries");
});

test("a paste right after Enter reaches the page that the palette opens", async ({ page }) => {
  await typeInPalette(page, "Lisbon");
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.press("ControlOrMeta+c");

  await runWithDatabasePaused(page, async () => {
    await page.keyboard.type("\nGo to ");
    await page.keyboard.press("ControlOrMeta+v");
  });

  await expect(getTitle(page)).toHaveText("Lisbon");
  await expect(getBody(page)).toHaveText("Go to Lisbon");
});

test("closing the palette before its results arrive drops the keys after Enter", async ({
  page,
}) => {
  await runWithDatabasePaused(page, async () => {
    await typeInPalette(page, "Lisbon\nGo by train");
    await page.keyboard.press("Escape");
    await expect(getBody(page)).toBeFocused();
  });
  await page.keyboard.type("Pack");

  await expect(getBody(page)).toHaveText("Pack");
});

test("leaving Search before its results arrive drops the keys after Enter", async ({ page }) => {
  await openSearch(page);

  await runWithDatabasePaused(page, async () => {
    await page.keyboard.type("Lisbon\nGo by train");
    await page.getByRole("treeitem", { name: "Trips" }).click();
    await page.keyboard.type("Pack");
  });

  await expect(getBody(page)).toHaveText("Pack");
  await expect(getTitle(page)).toHaveText("Trips");
});

test("a query without results can be corrected after Enter", async ({ page }) => {
  const field = await openSearch(page);

  await page.keyboard.type("lisbn\n");
  await page.keyboard.press("Backspace");
  await page.keyboard.type("on");

  await expect(field).toHaveValue("lisbon");
});
