import { getTitle, getTreeItem } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  chooseRowAction,
  dragByMouse,
  getPoint,
  getTabs,
  goBack,
  openFromHome,
} from "./support/shell";

const TITLES = ["Trips", "Recipes", "Reading"];

const getTab = (page, name) => page.getByRole("tab", { name });

test.beforeEach(async ({ page, account }) => {
  const blocks = Array.from({ length: 200 }, (_, index) => `Line ${index}.`);
  for (const title of TITLES) await account.createDocument(title, { blocks });
  await page.goto("/");
  await openFromHome(page, TITLES);
});

test("acceptance 12: a relaunch restores three tabs, with the same one active @phone", async ({
  page,
  device,
}) => {
  await getTab(page, "Recipes").click();
  await expect(getTitle(page)).toHaveText("Recipes");

  await page.close();
  const relaunched = await device.openTab(page.url());

  await expect(getTabs(relaunched)).toHaveText(TITLES);
  await expect(relaunched.getByRole("tab", { selected: true })).toHaveText("Recipes");
  await expect(getTitle(relaunched)).toHaveText("Recipes");
});

test("a relaunch at Home's address remembers the active tab", async ({ page, device }) => {
  await getTab(page, "Recipes").click();
  await expect(getTitle(page)).toHaveText("Recipes");

  await page.close();
  const relaunched = await device.openTab("/");

  await expect(relaunched.getByRole("tab", { selected: true })).toHaveText("Recipes");
});

test("dragging reorders tabs", async ({ page }) => {
  await dragByMouse(
    page,
    await getPoint(getTab(page, "Trips")),
    await getPoint(getTab(page, "Reading")),
  );

  await expect(getTabs(page)).toHaveText(["Recipes", "Reading", "Trips"]);
});

test("closing the active tab shows its neighbour, and Back does not reopen it", async ({
  page,
}) => {
  await page.getByRole("button", { name: "Close Reading" }).click();
  await expect(getTitle(page)).toHaveText("Recipes");

  await goBack(page);

  await expect(getTreeItem(page, "Trips")).toBeVisible();
  await expect(getTabs(page)).toHaveText(["Trips", "Recipes"]);
});

test("tabs close when another device deletes their documents", async ({
  page,
  account,
  openDevice,
}) => {
  const { page: otherPage } = await openDevice(account);
  await otherPage.goto("/");

  await chooseRowAction(otherPage, "Trips", "Delete");
  await chooseRowAction(otherPage, "Reading", "Delete");

  await expect(getTabs(page)).toHaveText(["Recipes"]);
  await expect(getTitle(page)).toHaveText("Recipes");
});

test("the browser's back and forward buttons move between documents", async ({ page }) => {
  await getTab(page, "Trips").click();
  await expect(page).toHaveTitle("Trips · Sheaf");

  await page.goBack();
  await expect(getTitle(page)).toHaveText("Reading");
  await page.goBack();
  await expect(getTreeItem(page, "Trips")).toBeVisible();
  await page.goForward();
  await expect(getTitle(page)).toHaveText("Reading");
  await page.goForward();
  await expect(getTitle(page)).toHaveText("Trips");
});
