import { getBody, getTitle, openDocument, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { liftByMouse, liftByTouch } from "./support/gestures";
import { chooseMenuItem, dragByMouse, getPoint } from "./support/shell";

const getBlocks = (page) => getBody(page).locator(".block");
const createHeading = (text) => ({ type: "heading", props: {}, runs: [{ insert: text }] });

test("acceptance 3: dragging C to the top gives C, A, B, also after a relaunch @phone", async ({
  page,
  account,
  hasTouch,
}) => {
  await openDocument(page, await account.createDocument("Order", { blocks: ["A", "B", "C"] }));
  const top = await getPoint(getBlocks(page).first(), 0.1);
  if (hasTouch) {
    const touchscreen = await liftByTouch(getBlocks(page).last());
    await touchscreen.move(top);
    await touchscreen.release();
  } else {
    const moveMouse = await liftByMouse(getBlocks(page).last());
    await moveMouse(top.y);
    await page.mouse.up();
  }
  await expect(getBlocks(page)).toHaveText(["C", "A", "B"]);

  await page.reload();
  await expect(getBlocks(page)).toHaveText(["C", "A", "B"]);
});

test("a block moves to another page while offline", async ({ page, account, device }) => {
  await account.createDocument("Archive", { blocks: ["Old"] });
  await openDocument(page, await account.createDocument("Plan", { blocks: ["Keep", "Done"] }));
  await getBody(page).getByText("Done").click({ button: "right" });
  await waitUntilSynced(page);
  await device.setOffline(true);
  await chooseMenuItem(page, "Move to another page");
  await page.getByRole("dialog").getByRole("treeitem", { name: "Archive" }).click();
  await expect(getBlocks(page)).toHaveText(["Keep"]);

  await page.getByRole("button", { name: "Open", exact: true }).click();
  await expect(getBlocks(page)).toHaveText(["Old", "Done"]);
});

test("dragging a heading in the outline moves its section", async ({ page, account }) => {
  const blocks = [createHeading("One"), "a", createHeading("Two"), "b"];
  await openDocument(page, await account.createDocument("Plan", { blocks }));
  await page.getByRole("button", { name: "Outline" }).click();
  const getHandle = (name) => page.getByRole("img", { name: `Drag ${name}` });
  await getHandle("Two").hover();
  await dragByMouse(page, await getPoint(getHandle("Two")), await getPoint(getHandle("One"), 0));
  await expect(getBlocks(page)).toHaveText(["Two", "b", "One", "a"]);
});

test("the outline names a link by its page's title", async ({ page, account }) => {
  const documentId = await account.createDocument("Lisbon");
  const blocks = [{ type: "page_link", props: { documentId }, runs: null }];
  await openDocument(page, await account.createDocument("Plan", { blocks }));
  await page.getByRole("button", { name: "Outline" }).click();
  await expect(page.getByRole("img", { name: "Drag Lisbon" })).toBeVisible();
});

test("a tab keeps its scroll position and caret through a switch and a relaunch", async ({
  page,
  account,
}) => {
  const blocks = Array.from({ length: 300 }, (_, index) => `Line ${index}.`);
  await openDocument(page, await account.createDocument("Trips"));
  await openDocument(page, await account.createDocument("Reading", { blocks }));
  await getBody(page).getByText("Line 2.").click();
  await page.mouse.wheel(0, 5000);
  await expect(getBody(page).getByText("Line 155.")).toBeInViewport();

  await page.getByRole("tab", { name: "Trips" }).click();
  await expect(getTitle(page)).toHaveText("Trips");
  await page.reload();
  await page.getByRole("tab", { name: "Reading" }).click();

  await expect(getBody(page).getByText("Line 155.")).toBeInViewport();
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.type("!");
  await expect(getBody(page).getByText("Line 2.!")).toBeInViewport();
});

test("the keyboard bar follows the selection and leaves the focus in the editor @phone-only", async ({
  page,
  account,
}) => {
  const blocks = Array.from({ length: 30 }, (_, index) => `Line ${index}.`);
  await openDocument(page, await account.createDocument("Plan", { blocks }));
  const line = getBody(page).getByText("Line 17.");
  await line.tap();
  await page.setViewportSize({ width: 390, height: 500 }); // As the keyboard does.
  const bar = page.getByRole("toolbar", { name: "Editing" });
  await bar.getByRole("button", { name: "Checklist" }).tap();

  await expect(bar.getByRole("button", { pressed: true })).toHaveAccessibleName("Checklist");
  await expect(getBody(page)).toBeFocused();
  await expect(line).toBeInViewport({ ratio: 1 });
});
