import { createId } from "@sheaf/core/ids";
import { createEmail, readSignInCode } from "./support/account";
import { appendToLine, getBody, getTitle, getTreeItem, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";

test("acceptance 1: a document created inside another is nested beneath it on Home @phone", async ({
  openDevice,
  baseURL,
}) => {
  const { page } = await openDevice(null);
  const email = createEmail();
  await page.goto("/");
  await page.getByLabel("Email").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText("/dev/mail")).toBeVisible();
  await page.getByLabel("Code", { exact: true }).fill(await readSignInCode(baseURL, email));
  await page.getByRole("button", { name: "Sign in" }).click();

  await page.getByRole("button", { name: "New document" }).last().click();
  await expect(getTitle(page)).toBeFocused();
  await page.keyboard.type("Trips");
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("menuitem", { name: "Add sub-page" }).click();
  await expect(getTitle(page)).toBeEmpty();
  await expect(getTitle(page)).toBeFocused();
  await page.keyboard.type("Lisbon");
  await page.goto("/");

  await expect(getTreeItem(page, "Trips")).toHaveAttribute("aria-level", "1");
  await expect(getTreeItem(page, "Lisbon")).toHaveAttribute("aria-level", "2");
});

test("typing appears on a second device that has the document open", async ({
  page,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  const second = await openDevice(account);
  await Promise.all([openDocument(page, id), openDocument(second.page, id)]);

  await appendToLine(page, "Pack", " light");

  await expect(getBody(second.page)).toHaveText("Pack light");
});

test("the address of an unknown document says so and leads to Home @phone", async ({ page }) => {
  await page.goto(`/doc/${createId()}`);

  await expect(page.getByText("This document isn’t available")).toBeVisible();
  await page.getByRole("button", { name: "Go to Home" }).click();
  await expect(page).toHaveURL("/");
});

test("another account sees nothing at a document's address", async ({
  account,
  createAccount,
  openDevice,
}) => {
  const id = await account.createDocument("Secret title", { blocks: ["Secret text"] });
  const { page } = await openDevice(await createAccount("Theo"));

  await page.goto(`/doc/${id}`);

  await expect(page.getByText("This document isn’t available")).toBeVisible();
  await expect(page.getByText("Secret")).toHaveCount(0);
});
