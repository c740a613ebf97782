import { createTextBlock } from "./editor-host/blocks";
import { appendToLine, getBody, getTitle, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";

async function chooseDocumentAction(page, name) {
  const toolbar = page.getByRole("toolbar", { name: "Document", exact: true });
  await toolbar.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("menuitem", { name }).click();
}

test("a mention opens its page, which lists the backlink @phone", async ({ page, account }) => {
  await account.createDocument("Lisbon");
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Visit"] }));
  await appendToLine(page, "Visit", " [[lis");
  await page.getByRole("option", { name: "Lisbon" }).click();
  await getBody(page).getByRole("link", { name: "Lisbon" }).click();
  await expect(getTitle(page)).toHaveText("Lisbon");
  await page
    .getByRole("navigation", { name: "Linked from" })
    .getByRole("link", { name: "Trips" })
    .click();
  await expect(getBody(page)).toHaveText("Visit Lisbon");
});

test("/page creates a sub-page offline, and its link takes the title", async ({
  page,
  device,
  account,
}) => {
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Plans"] }));
  await device.setOffline(true);
  await appendToLine(page, "Plans", "\n/page\n");
  await expect(getTitle(page)).toBeFocused();
  await page.keyboard.type("Kyoto");
  await page.goBack();
  await expect(getBody(page).getByRole("link", { name: "Kyoto" })).toBeVisible();
});

test("a card follows its page's text and says when it is in Trash", async ({
  page,
  account,
  openDevice,
}) => {
  const documentId = await account.createDocument("Lisbon", { blocks: ["Trams"] });
  const card = { type: "page_link", props: { documentId, display: "card" }, runs: null };
  const id = await account.createDocument("Trips", { blocks: [card] });
  const second = await openDevice(account);
  await Promise.all([openDocument(page, id), openDocument(second.page, documentId)]);
  const link = getBody(page).getByRole("link", { name: "Lisbon" });

  await appendToLine(second.page, "Trams", " and tiles");
  await expect(link).toContainText("Trams and tiles");
  await chooseDocumentAction(second.page, "Delete");
  await expect(link).toContainText("In Trash");
});

test("a page lists a sub-page until its text links it", async ({ page, account }) => {
  const parentId = await account.createDocument("Trips", { blocks: ["Visit"] });
  await account.createDocument("Lisbon", { parentId });
  await openDocument(page, parentId);
  const subPages = page.getByRole("navigation", { name: "Sub-pages" });
  await expect(subPages.getByRole("link")).toHaveText(["Lisbon"]);
  await appendToLine(page, "Visit", " @");
  await page.getByRole("option", { name: "Lisbon" }).click();
  await expect(subPages).toBeHidden();
});

test("a page keeps its style, cover and icon @phone-only", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Trips"));
  await chooseDocumentAction(page, "Page style");
  const panel = page.getByRole("dialog", { name: "Page style" });
  for (const [tab, choice] of Object.entries({
    Style: "Tide",
    Cover: "Lisbon",
    Icon: "grinning face",
  })) {
    await panel.getByRole("tab", { name: tab }).tap();
    await panel.getByRole("button", { name: choice, exact: true }).tap();
  }
  await page.reload();
  await expect(page.getByRole("button", { name: "Change icon" })).toHaveText("😀");
  await expect(page.getByRole("button", { name: "Change cover" })).toBeVisible();
  await expect(page.locator(".page")).toHaveAttribute("data-style", "tide");
});

test("a toggle is still folded when its page opens again", async ({ page, account }) => {
  const blocks = [
    createTextBlock("toggle", "Packing"),
    createTextBlock("bullet", "Socks", { indent: 1 }),
  ];
  const parentId = await account.createDocument("Trips", { blocks });
  await account.createDocument("Lisbon", { parentId });
  await openDocument(page, parentId);
  const toggle = getBody(page).getByRole("button", { name: "Packing" });
  await toggle.click();
  await page.getByRole("navigation", { name: "Sub-pages" }).getByRole("link").click();
  await expect(getTitle(page)).toHaveText("Lisbon");
  await openDocument(page, parentId);
  await expect(toggle).toHaveAttribute("aria-expanded", "false");
  await expect(getBody(page).getByText("Socks")).toBeHidden();
});
