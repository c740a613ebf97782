import { expect } from "@playwright/test";
import { listMails } from "./support/account";
import { appendToLine, getBody, openDocument } from "./support/app";
import { test } from "./support/fixtures";

const getSheet = (page) => page.getByRole("dialog", { name: "Assistant" });
const getPaywall = (page) => page.getByRole("dialog", { name: "Sheaf Pro" });
const pressButton = (scope, name) => scope.getByRole("button", { name, exact: true }).click();

async function runAction(page, name) {
  await pressButton(page, "AI assistant");
  await pressButton(getSheet(page), name);
}

async function readRequestCount(account) {
  return (await account.sendRequest("GET", "/billing/entitlement")).usage.aiRequestsPerMonth;
}

test("acceptance 5: a summary of 2,000 words is inserted at the top @phone", async ({
  page,
  account,
}) => {
  const blocks = Array.from(
    { length: 200 },
    (_, day) => `On day ${day} we walk through Alfama and eat sardines.`,
  );
  await openDocument(page, await account.createDocument("Lisbon", { blocks }));
  await runAction(page, "Summarise");
  await expect(getSheet(page)).toContainText("9 of 10 free requests left this month");
  await pressButton(getSheet(page), "Insert");
  await expect(getBody(page).getByText("On day 0").first()).toHaveText(/^On day 0 .* On day 134 /);
  expect(await readRequestCount(account)).toBe(1);
});

test("acceptance 11: the eleventh request opens the paywall and changes nothing @phone", async ({
  page,
  account,
}) => {
  const request = {
    method: "POST",
    headers: { authorization: `Bearer ${account.token}` },
    body: JSON.stringify({ action: "summarise", text: "Text" }),
  };
  for (let count = 0; count < 10; count++) {
    await (await fetch(`${account.serverUrl}/ai/generate`, request)).text();
  }
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["teh flat"] }));
  await runAction(page, "Fix grammar");
  await expect(getPaywall(page)).toContainText("You’ve used all 10 AI requests this month");
  await pressButton(getPaywall(page), "Close");
  await pressButton(getSheet(page), "Discard");
  await expect(getBody(page)).toHaveText("teh flat");
  expect(await readRequestCount(account)).toBe(10);
});

test("a selection is rewritten around another device's typing, as one undo step", async ({
  page,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Note", {
    blocks: ["Hi Rita, please buy it", "Hi Theo"],
  });
  const laptop = (await openDevice(account)).page;
  await openDocument(laptop, id);
  await openDocument(page, id);
  await getBody(page).getByText("Hi Rita").click({ clickCount: 3 });
  await pressButton(page.getByRole("toolbar", { name: "Selection" }), "Ask AI");
  await pressButton(getSheet(page), "Rewrite tone");
  await getSheet(page).getByRole("radio", { name: "Formal" }).click();
  await pressButton(getSheet(page), "Make it formal");
  await expect(getSheet(page)).toContainText("Hello Rita, please purchase it");

  await appendToLine(laptop, "Hi Rita", " today");
  await expect(page.getByText("buy it today")).toBeAttached();
  await pressButton(getSheet(page), "Replace");
  await expect(getBody(laptop)).toHaveText("Hello Rita, please purchase it todayHi Theo");
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.press("ControlOrMeta+z");
  await expect(getBody(page)).toHaveText("Hi Rita, please buy it todayHi Theo");
});

test("markup in an answer stays text, and its image isn't loaded", async ({ page, account }) => {
  const imageUrl = `${account.serverUrl}/answer.png`;
  const markup = `<b>Hi</b> <img src="${imageUrl}"> ![x](${imageUrl})`;
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await openDocument(page, await account.createDocument("Note"));
  await getBody(page).click();
  await page.keyboard.type("/ask");
  await page.getByRole("option", { name: "Ask AI" }).click();
  await pressButton(getSheet(page), "Ask anything");
  // The development provider repeats the instruction in its answer.
  await page.getByRole("textbox", { name: "Instruction" }).fill(markup);
  await page.keyboard.press("Enter");
  await pressButton(getSheet(page), "Insert");
  await expect(getBody(page)).toContainText(markup);
  expect(requestedUrls).not.toContain(imageUrl);
});

test("at block 1,000 the paywall opens, and subscribing lifts the limit on every device", async ({
  page,
  account,
  openDevice,
}) => {
  await account.createDocument("Archive", { blocks: Array(998).fill("Line") });
  const id = await account.createDocument("Note", { blocks: ["One", "Two"] });
  const laptop = (await openDevice(account)).page;
  await Promise.all(
    [page, laptop].map(async (each) => {
      await each.goto("/settings");
      await expect(each.getByRole("group", { name: "Blocks: 1,000 of 1,000" })).toBeVisible();
    }),
  );
  await openDocument(page, id);

  await appendToLine(page, "Two", " edited!");
  await page.keyboard.press("Backspace");
  await page.keyboard.press("Enter");
  await expect(getPaywall(page)).toContainText("The free plan holds 1,000 blocks");

  await pressButton(laptop, "Upgrade");
  await pressButton(getPaywall(laptop), "Upgrade to Pro");
  await expect(laptop.getByText("Renews yearly")).toBeVisible();
  await expect(getBody(page)).toBeFocused();
  await page.keyboard.press("Enter");
  await page.keyboard.type("Three");
  await expect(getBody(page).getByText("Two edited", { exact: true })).toBeVisible();
  await expect(getBody(page).getByText("Three", { exact: true })).toBeVisible();
});

test("offline, a support message waits and is mailed on reconnecting @phone-only", async ({
  page,
  account,
  device,
}) => {
  await page.goto("/settings");
  await page.getByRole("textbox", { name: "Message to support" }).fill("How do I print?");
  await device.setOffline(true);
  await pressButton(page, "Send message");
  await expect(page.getByText("1 message waiting to be sent")).toBeVisible();
  await device.setOffline(false);
  await expect
    .poll(() => listMails(account.serverUrl, "support@example.com"))
    .toContainEqual(expect.objectContaining({ subject: `Sheaf support: ${account.user.email}` }));
});

test("an import that won't fit says so, and imports the chosen pages", async ({ page }) => {
  const createFile = (name) => ({
    name,
    mimeType: "text/markdown",
    buffer: Buffer.from("- Line\n".repeat(600)),
  });
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Import/ }).click();
  const dialog = page.getByRole("dialog", { name: "Import notes" });
  const chooser = page.waitForEvent("filechooser");
  await pressButton(dialog, "Choose files");
  await (await chooser).setFiles([createFile("First.md"), createFile("Second.md")]);
  await expect(dialog).toContainText("Your free plan has room for 1,000");
  await expect(dialog.getByRole("button", { name: "Import" })).toBeDisabled();
  await pressButton(dialog, "Choose pages");
  await pressButton(dialog, "Import");
  await expect(dialog).toContainText("Imported 1 note");
});
