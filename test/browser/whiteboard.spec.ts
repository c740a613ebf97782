import { createBox, createWhiteboard } from "../support/whiteboards";
import { expectAccessible } from "./support/accessibility";
import { getBody, openDocument, waitUntilCached } from "./support/app";
import { expect, test } from "./support/fixtures";
import { getCanvas, getWhiteboard, openWhiteboard } from "./support/whiteboard";

const BLOCKS = [createWhiteboard([createBox("note", 0, 0, { text: "tram" })])];

async function addStickyNote(page, text) {
  await page.keyboard.press("s");
  await getCanvas(page).click({ position: { x: 200, y: 240 } });
  await page.keyboard.type(text);
}

test("a whiteboard that is drawn offline fills the screen and survives a reload @phone", async ({
  page,
  account,
  device,
}) => {
  await openDocument(page, await account.createDocument("Trips"));
  await waitUntilCached(page);
  await device.setOffline(true);

  await getBody(page).click();
  await page.keyboard.type("/whiteboard");
  await page.getByRole("option", { name: "Whiteboard" }).click();
  await expect(getCanvas(page)).toBeFocused();
  expect(await getCanvas(page).boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  // The text has every tool's letter.
  await addStickyNote(page, "vase or path");
  for (let count = 0; count < 3; count++) await page.keyboard.press("Escape");
  await expect(getWhiteboard(page)).toBeHidden();
  await page.reload();

  await expect(getBody(page).getByText("vase or path")).toBeVisible();
});

test("a commenter sees edits and cursors live, and has no tools", async ({
  page,
  account,
  createAccount,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: BLOCKS });
  const rita = await createAccount("Rita");
  const request = { emails: [rita.user.email], role: "commenter" };
  const { invitations } = await account.sendRequest("POST", `/documents/${id}/members`, request);
  await rita.sendRequest("POST", `/members/${invitations[0].id}/accept`);
  const { page: ritaPage } = await openDevice(rita);
  for (const each of [ritaPage, page]) {
    await openDocument(each, id);
    await openWhiteboard(each);
  }

  await addStickyNote(page, "ferry");

  await expect(getWhiteboard(ritaPage).getByText("ferry")).toBeVisible();
  await expect(getWhiteboard(ritaPage).getByText("Maya")).toBeVisible();
  await expect(getWhiteboard(ritaPage).getByText("View only")).toBeVisible();
  await expect(ritaPage.getByRole("group", { name: "Tools" })).toBeHidden();
});

test("axe finds no serious fault on the canvas", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Trips", { blocks: BLOCKS }));
  await openWhiteboard(page);
  await page.keyboard.press("Tab");

  await expect(getWhiteboard(page).getByRole("status")).toHaveText("Sticky note selected. tram");
  await expectAccessible(page);
});
