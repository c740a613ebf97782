import { expectAccessible } from "./support/accessibility";
import { getBody, getTitle, getTreeItem, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseMenuItem, chooseRowAction, expectOutline, goTo } from "./support/shell";

const MAX_TAB_PRESSES = 40;

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

async function tabTo(page, locator) {
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_PRESSES && !(await isFocused()); count++) {
    await page.keyboard.press("Tab");
  }
  await expect(locator).toBeFocused();
}

test("axe finds no serious fault on the sign-in screen", async ({ openDevice }) => {
  const { page } = await openDevice(null);
  await page.goto("/");
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toHaveText("Enter an email address");

  await expectAccessible(page);
});

test.describe("signed in", () => {
  test.beforeEach(async ({ page, account }) => {
    const parentId = await account.createDocument("Trips", { blocks: ["Pack light"] });
    await account.createDocument("Lisbon", { parentId, page: { style: "tide" } });
    await account.createDocument("Recipes");
    await page.goto("/");
    await waitUntilSynced(page);
  });

  test("axe finds no serious fault on Home, its menu and its dialog @phone", async ({ page }) => {
    await expectAccessible(page);
    await getTreeItem(page, "Trips").getByRole("button", { name: "Actions" }).click();
    await expect(page.getByRole("menu")).toBeVisible();
    await expectAccessible(page);
    await chooseMenuItem(page, "Move to");
    await expect(page.getByRole("tree", { name: "Choose a page" })).toBeVisible();
    await expectAccessible(page);
  });

  test("axe finds no serious fault in Search, a document and the palette", async ({ page }) => {
    await goTo(page, "Search");
    await page.getByRole("textbox", { name: "Search documents" }).fill("pack");
    await expect(page.getByRole("group", { name: "Results" })).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press("Enter");
    await expect(getBody(page)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("button", { name: "Open a page" }).click();
    await expect(page.getByRole("listbox")).toBeVisible();
    await expectAccessible(page);
  });

  test("axe finds no serious fault in Trash and Settings", async ({ page }) => {
    await chooseRowAction(page, "Recipes", "Delete");
    await goTo(page, "Trash");
    await expect(page.getByRole("listitem")).toBeVisible();
    await expectAccessible(page);
    await goTo(page, "Settings");
    await expect(page.getByText("Active now")).toBeVisible();
    await expectAccessible(page);
  });

  test("the keyboard renames a nested page, and gets the focus back", async ({ page }) => {
    await tabTo(page, getTreeItem(page, "Trips"));
    await pressKeys(page, "ArrowRight");
    await expect(getTreeItem(page, "Lisbon")).toBeVisible();
    await pressKeys(page, "ArrowDown");
    await expect(getTreeItem(page, "Lisbon")).toBeFocused();
    await pressKeys(page, "Tab", "Enter");
    await expect(page.getByRole("menuitem").first()).toBeFocused();
    await tabTo(page, page.getByRole("menuitem", { name: "Rename" }));
    await pressKeys(page, "ArrowUp", "ArrowDown", "Enter");
    const nameField = page.getByRole("textbox", { name: "Page name" });
    await expect(nameField).toBeFocused();
    // React Native Web selects the text in a timer after the focus event.
    await expect(nameField).toHaveJSProperty("selectionEnd", "Lisbon".length);
    await expect(nameField).toHaveJSProperty("selectionStart", 0);
    await page.keyboard.type("Porto");
    await pressKeys(page, "Enter");

    await expectOutline(page, ["Trips", "  Porto", "Recipes"]);
    await expect(getTreeItem(page, "Porto").getByRole("button", { name: "Actions" })).toBeFocused();
  });

  test("the keyboard creates, deletes and restores a page", async ({ page }) => {
    await pressKeys(page, "ControlOrMeta+Alt+n");
    await expect(getTitle(page)).toBeFocused();
    await page.keyboard.type("Ideas");
    await expect(page).toHaveTitle("Ideas · Sheaf");
    await pressKeys(page, "ControlOrMeta+k");
    await expect(page.getByRole("combobox")).toBeFocused();
    await page.keyboard.type("delete");
    await pressKeys(page, "Enter");
    await expect(page.getByText("Moved “Ideas” to Trash")).toBeVisible();

    await tabTo(page, page.getByRole("link", { name: "Trash" }));
    await pressKeys(page, "Enter");
    await tabTo(page, page.getByRole("button", { name: "Restore Ideas" }));
    await pressKeys(page, "Space", "ControlOrMeta+Alt+g");

    await expectOutline(page, ["Trips", "Recipes", "Ideas"]);
  });

  test("the keyboard sets a theme that outlasts a reload", async ({ page }) => {
    await pressKeys(page, "ControlOrMeta+,");
    await tabTo(page, page.getByRole("radio", { name: "System" }));
    await pressKeys(page, "ArrowLeft");
    await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
    await page.reload();

    await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
    await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  });

  test("the shortcut sheet keeps the focus until Escape", async ({ page }) => {
    const sheet = page.getByRole("dialog", { name: "Keyboard shortcuts" });
    await pressKeys(page, "ControlOrMeta+/");
    await expect(sheet).toContainText("New document");

    await pressKeys(page, ...Array(10).fill("Tab"));
    await expect(sheet.locator(":focus")).toHaveCount(1);

    await pressKeys(page, "Escape");
    await expect(sheet).toBeHidden();
  });
});
