import { getBody, getTitle, getTreeItem, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";
import { runWithDatabasePaused } from "./support/paused-database";

test("keys typed right after New document reach its title and body @phone", async ({
  page,
  account,
  hasTouch,
}) => {
  await account.createDocument("Trips");
  await page.goto("/");
  await expect(getTreeItem(page, "Trips")).toBeVisible();
  const button = page.getByRole("button", { name: "New document", exact: true });

  await runWithDatabasePaused(page, async () => {
    await (hasTouch ? button.tap() : button.click());
    await page.keyboard.type("Lisbon trip\n- [ ] buy tickets");
  });

  await expect(getTitle(page)).toHaveText("Lisbon trip");
  await expect(getBody(page).getByRole("checkbox", { name: "buy tickets" })).toBeVisible();
});

test("keys typed right after /page name the sub-page", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Trips"));
  await getBody(page).click();
  await page.keyboard.type("/page");
  await expect(page.getByRole("option", { name: "Page", exact: true })).toBeVisible();

  await runWithDatabasePaused(page, () => page.keyboard.type("\nLisbon"));

  await expect(getTitle(page)).toHaveText("Lisbon");
});

test("keys typed while a page without a caret opens start a new last line", async ({
  page,
  account,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await openDocument(page, id);
  await page.keyboard.press("ControlOrMeta+Alt+G");
  await expect(getTreeItem(page, "Trips")).toBeVisible();

  await runWithDatabasePaused(page, async () => {
    await getTreeItem(page, "Trips").click();
    await page.keyboard.type("Go by train");
  });

  await expect(getBody(page).getByRole("paragraph")).toHaveText(["Pack", "Go by train"]);
});

test("keys typed while another day opens go to that day", async ({ page }) => {
  await page.goto("/daily");
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.type("This week");

  await runWithDatabasePaused(page, async () => {
    await page.getByRole("button", { name: "Next week" }).click();
    await page.keyboard.type("Call the dentist");
  });

  await expect(getBody(page)).toHaveText("Call the dentist");
});
