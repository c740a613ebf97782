import { getBody, getTitle, getTreeItem, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";

let tripsId;

/** Leaves Home on screen with a warm editor, and stops the timers and animation frames. */
test.beforeEach(async ({ page, account }) => {
  tripsId = await account.createDocument("Trips", { blocks: ["Pack"] });
  await page.clock.install();
  await openDocument(page, await account.createDocument("Recipes", { blocks: ["Soup"] }));
  await page.keyboard.press("ControlOrMeta+Alt+G");
  await expect(page.getByLabel("Recent").getByText("Pack")).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
});

test("a document is drawn before the screen changes", async ({ page }) => {
  await getTreeItem(page, "Trips").click();

  await expect(page.getByLabel("Document body").getByText("Pack")).toBeVisible();
  await expect(page).toHaveURL("/");
  await page.clock.resume();
  await expect(page).toHaveURL(`/doc/${tripsId}`);
});

test("keys typed before the screen changes reach the document", async ({ page }) => {
  await getTreeItem(page, "Trips").click();
  await expect(page.getByLabel("Document body")).toBeVisible();

  await page.keyboard.type("Go by train");

  await expect(getBody(page).getByRole("paragraph")).toHaveText(["Pack", "Go by train"]);
});

test("of two documents that open at once, the second is shown", async ({ page }) => {
  for (const title of ["Trips", "Recipes"]) await getTreeItem(page, title).dispatchEvent("click");

  await page.clock.resume();

  await expect(getTitle(page)).toHaveText("Recipes");
  await expect(page.getByRole("tab")).toHaveText(["Recipes"]);
});
