// Locators and steps for the screens around the editor.
import { expect, type Locator, type Page } from "@playwright/test";
import { listMails, readSignInCode } from "./account";
import { getTitle, getTreeItem } from "./app";

export async function goTo(page: Page, destination: string) {
  const navigation = page.getByRole("navigation", { name: "Main" });
  await navigation.getByRole("link", { name: destination, exact: true }).click();
}

export async function goBack(page: Page) {
  await page.getByRole("button", { name: "Back", exact: true }).click();
}

export function getTabs(page: Page) {
  return page.getByRole("navigation", { name: "Open documents" }).getByRole("tab");
}

/** Opens each page from Home, and stays on the last. */
export async function openFromHome(page: Page, titles: string[]) {
  for (const title of titles) {
    if (title !== titles[0]) await goBack(page);
    await getTreeItem(page, title).click();
    await expect(getTitle(page)).toHaveText(title);
  }
}

export async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole("menuitem", { name }).click();
}

export async function chooseRowAction(page: Page, title: string, action: string) {
  await getTreeItem(page, title).getByRole("button", { name: "Actions" }).click();
  await chooseMenuItem(page, action);
}

export async function chooseSpaceAction(page: Page, action: string) {
  await page.getByRole("button", { name: /^Space: ./ }).click();
  await chooseMenuItem(page, action);
}

/** `expected` lists the titles on Home, indented two spaces per level. */
export async function expectOutline(page: Page, expected: string[]) {
  const rows = page.getByRole("tree", { name: "All documents" }).getByRole("treeitem");
  const readOutline = () =>
    rows.evaluateAll((items) =>
      items.map((item) => "  ".repeat(+item.ariaLevel - 1) + item.ariaLabel),
    );
  await expect.poll(readOutline).toEqual(expected);
}

/** Completes the sign-in form, whose address is already filled in. */
export async function submitEmailedCode(page: Page, email: string) {
  const { origin } = new URL(page.url());
  const mailCount = (await listMails(origin, email)).length;
  await page.getByRole("button", { name: "Send code" }).click();
  await expect.poll(() => listMails(origin, email)).toHaveLength(mailCount + 1);
  await page.getByRole("textbox", { name: "Code" }).fill(await readSignInCode(origin, email));
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** A point in the element, at `heightFraction` of its height. */
export async function getPoint(locator: Locator, heightFraction = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 3, y: y + height * heightFraction };
}

export async function dragByMouse(page: Page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}
