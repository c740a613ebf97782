import { getTreeItem, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  chooseRowAction,
  chooseSpaceAction,
  dragByMouse,
  expectOutline,
  getPoint,
  goTo,
} from "./support/shell";

test.beforeEach(async ({ page, account }) => {
  const parentId = await account.createDocument("Trips");
  await account.createDocument("Lisbon", { parentId });
  await account.createDocument("Recipes");
  await page.goto("/");
  await waitUntilSynced(page);
  await getTreeItem(page, "Trips").getByRole("button", { name: "Expand" }).click();
  await expectOutline(page, ["Trips", "  Lisbon", "Recipes"]);
});

async function dragRow(page, title, targetTitle, heightFraction) {
  const from = await getPoint(getTreeItem(page, title));
  await dragByMouse(page, from, await getPoint(getTreeItem(page, targetTitle), heightFraction));
}

/** Rests a finger on a row until it lifts. Returns a function that sends further touch events. */
async function liftRow(page, title) {
  const devtools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", await getPoint(getTreeItem(page, title)));
  await expect(getTreeItem(page, title).locator("..")).not.toHaveCSS("opacity", "1");
  return sendTouch;
}

test("the mouse drags a page between rows, and onto a parent", async ({ page, device }) => {
  await device.setOffline(true);

  await dragRow(page, "Recipes", "Trips", 0.1);
  await expectOutline(page, ["Recipes", "Trips", "  Lisbon"]);

  await dragRow(page, "Recipes", "Lisbon", 0.5);
  await expectOutline(page, ["Trips", "  Lisbon", "    Recipes"]);
  await expect(getTreeItem(page, "Recipes")).toContainText("Not synced");
});

test("dragging a page onto its own sub-page is refused with a message", async ({ page }) => {
  await dragRow(page, "Trips", "Lisbon", 0.5);

  await expect(page.getByText("inside itself or one of its sub-pages")).toBeVisible();
  await expectOutline(page, ["Trips", "  Lisbon", "Recipes"]);
});

test("a finger drags a page onto a parent after a long press @phone-only", async ({ page }) => {
  const sendTouch = await liftRow(page, "Recipes");
  await sendTouch("touchMove", await getPoint(getTreeItem(page, "Lisbon")));
  await sendTouch("touchMove", await getPoint(getTreeItem(page, "Trips")));
  await sendTouch("touchEnd");

  await expectOutline(page, ["Trips", "  Lisbon", "  Recipes"]);
});

test("a long press that does not move opens the page's menu @phone-only", async ({ page }) => {
  const sendTouch = await liftRow(page, "Recipes");
  await sendTouch("touchEnd");

  await expect(page.getByRole("menu", { name: "Recipes" })).toBeVisible();
});

test("a subtree comes back whole from Trash", async ({ page, device }) => {
  await device.setOffline(true);
  await chooseRowAction(page, "Trips", "Delete");
  await goTo(page, "Trash");
  await expect(page.getByRole("listitem")).toContainText("30 days left · 1 sub-page");

  await page.getByRole("button", { name: "Restore Trips" }).click();

  await goTo(page, "Home");
  await expectOutline(page, ["Trips", "  Lisbon", "Recipes"]);
});

test("emptying Trash deletes nested entries for good", async ({ page }) => {
  await chooseRowAction(page, "Lisbon", "Delete");
  await chooseRowAction(page, "Trips", "Delete");
  await goTo(page, "Trash");

  await page.getByRole("button", { name: "Empty Trash" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByText("Deleted for good")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Trash is empty" })).toBeVisible();
});

test("a subtree moves to a new space @phone", async ({ page, device }) => {
  await device.setOffline(true);
  await chooseSpaceAction(page, "New space");
  await page.getByRole("textbox", { name: "Space name" }).fill("Work");
  await page.getByRole("button", { name: "Create space" }).click();
  await expectOutline(page, []);
  await chooseSpaceAction(page, "Switch to Maya’s space");

  await chooseRowAction(page, "Trips", "Move to");
  await page.getByRole("button", { name: "Top level of Work" }).click();

  await expectOutline(page, ["Recipes"]);
  await chooseSpaceAction(page, "Switch to Work");
  await expectOutline(page, ["Trips", "  Lisbon"]);
});
