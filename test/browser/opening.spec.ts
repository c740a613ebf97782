import { getBody, getTitle, getTreeItem, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";

let tripsId;

test.beforeEach(async ({ page, account }) => {
  tripsId = await account.createDocument("Trips", { blocks: ["Pack"] });
  await page.clock.install();
  await openDocument(page, await account.createDocument("Recipes", { blocks: ["Soup"] }));
});

/** Also stops the timers and animation frames, so that no opening finishes by itself. */
async function goHomeAndPause(page) {
  await page.keyboard.press("ControlOrMeta+Alt+G");
  await expect(page.getByLabel("Recent").getByText("Pack")).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

test("a document is drawn before the screen changes, and takes keys", async ({ page }) => {
  await goHomeAndPause(page);
  await getTreeItem(page, "Trips").click();
  await expect(page.getByLabel("Document body").getByText("Pack")).toBeVisible();
  await expect(page).toHaveURL("/");

  await page.keyboard.type("Go by train");

  await expect(getBody(page).getByRole("paragraph")).toHaveText(["Pack", "Go by train"]);
});

test("of two documents that open at once, the second is shown", async ({ page }) => {
  await goHomeAndPause(page);
  for (const title of ["Trips", "Recipes"]) await getTreeItem(page, title).dispatchEvent("click");

  await page.clock.resume();

  await expect(getTitle(page)).toHaveText("Recipes");
  await expect(page.getByRole("tab")).toHaveText(["Recipes"]);
});

test("the browser's Back cancels an opening", async ({ page }) => {
  await goHomeAndPause(page);
  await getTreeItem(page, "Trips").click();

  await page.goBack();
  await expect(getTitle(page)).toHaveText("Recipes");
  await page.clock.runFor(1000);

  await expect(page.getByRole("tab", { selected: true })).toHaveText("Recipes");
});

for (const buttonName of ["Zoom in", "Comments"]) {
  test(`after "${buttonName}", which moves text, the screen changes first`, async ({ page }) => {
    await page.getByRole("button", { name: buttonName, exact: true }).click();
    await goHomeAndPause(page);

    await getTreeItem(page, "Trips").click();

    await expect(page).toHaveURL(`/doc/${tripsId}`);
  });
}
