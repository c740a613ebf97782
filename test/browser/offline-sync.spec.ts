import {
  appendToLine,
  getBody,
  getNotSyncedBadge,
  getTitle,
  getTreeItem,
  openDocument,
  pasteContents,
  waitUntilCached,
  waitUntilSynced,
} from "./support/app";
import { expect, test } from "./support/fixtures";

const HOUR_MS = 60 * 60 * 1000;

test("acceptance 4: an offline edit reaches a second device after reconnecting @phone", async ({
  page,
  device,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  const second = await openDevice(account);
  await Promise.all([openDocument(page, id), openDocument(second.page, id)]);

  await device.setOffline(true);
  await appendToLine(page, "Pack", " light");
  await expect(getNotSyncedBadge(page)).toBeVisible();
  await expect(getBody(second.page)).toHaveText("Pack");
  await device.setOffline(false);

  await expect(getBody(second.page)).toHaveText("Pack light");
  await expect(getNotSyncedBadge(page)).toBeHidden();
});

test("two offline edits of one paragraph merge, though one clock is an hour fast", async ({
  device,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Bring"] });
  const second = await openDevice(account);
  await second.shiftClock(HOUR_MS);
  await Promise.all([openDocument(device.page, id), openDocument(second.page, id)]);
  await Promise.all([device.setOffline(true), second.setOffline(true)]);

  await appendToLine(second.page, "Bring", " maps");
  await appendToLine(device.page, "Bring", " boots");
  await Promise.all([device.setOffline(false), second.setOffline(false)]);

  await expect(getBody(device.page)).toHaveText(/^Bring (maps boots|boots maps)$/);
  await expect(getBody(second.page)).toHaveText(await getBody(device.page).innerText());
});

test("a new device edits three unopened documents offline, is closed, and sends them from Home", async ({
  page,
  device,
  account,
  openDevice,
}) => {
  const titles = ["Lisbon", "Kyoto", "Oslo"];
  const ids = await Promise.all(
    titles.map((title) => account.createDocument(title, { blocks: [`Fly to ${title}`] })),
  );
  await page.goto("/");
  await waitUntilSynced(page);
  await waitUntilCached(page);
  await device.setOffline(true);

  for (const title of titles) {
    await page.getByRole("link", { name: "Home" }).click();
    await getTreeItem(page, title).click();
    await appendToLine(page, `Fly to ${title}`, " in April");
  }
  await page.close();
  const relaunched = await device.openTab("/");
  await expect(getTreeItem(relaunched, "Oslo")).toBeVisible();
  await device.setOffline(false);

  const second = await openDevice(account);
  for (const [index, id] of ids.entries()) {
    await openDocument(second.page, id);
    await expect(getBody(second.page)).toHaveText(`Fly to ${titles[index]} in April`);
  }
});

test("edits arrive with WebSockets refused", async ({ page, device, account, openDevice }) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  const second = await openDevice(account);
  device.setFault("websockets");
  second.setFault("websockets");
  await Promise.all([openDocument(page, id), openDocument(second.page, id)]);

  await appendToLine(page, "Pack", " light");

  await expect(getBody(second.page)).toHaveText("Pack light");
});

test("five failed tries show Not synced, which clears when the server is back", async ({
  page,
  device,
  account,
}) => {
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Pack"] }));

  device.setFault("server");
  await appendToLine(page, "Pack", " light");
  await expect(getNotSyncedBadge(page)).toBeVisible();
  device.setFault("none");

  await expect(getNotSyncedBadge(page)).toBeHidden();
  await waitUntilSynced(page);
});

function generateMarkdown(sectionCount: number) {
  const filler = "Some **bold** words and a [link](https://example.com) fill this line. ".repeat(6);
  const formatSection = (index) =>
    `## Section ${index}\n\n${filler}\n\n- [ ] Task ${index}\n- Item ${index}\n`;
  return Array.from({ length: sectionCount }, (_, index) => formatSection(index)).join("\n");
}

/** Only the blocks near the viewport are rendered, so this jumps to `text` with the find bar. */
async function scrollToText(page, text: string) {
  await getTitle(page).press("ControlOrMeta+f");
  const field = page.getByRole("textbox", { name: "Find" });
  await field.fill(text);
  await expect(page.getByRole("search").getByRole("status")).toHaveText(/^1 (found|of 1)$/);
  await field.press("Enter");
  await expect(getBody(page).getByText(text)).toBeInViewport();
  await field.press("Escape");
}

test("a pasted 200 KB document is edited in the middle, reloads offline and reaches a second device", async ({
  page,
  device,
  account,
  openDevice,
}) => {
  const markdown = generateMarkdown(450);
  expect(markdown.length).toBeGreaterThan(200_000);
  await account.subscribe();
  const id = await account.createDocument("Handbook");
  await openDocument(page, id);
  await waitUntilCached(page);
  await device.setOffline(true);

  await getBody(page).click();
  await pasteContents(page, { "text/plain": markdown });
  await expect(getBody(page)).toContainText("Item 449");
  await scrollToText(page, "Section 225");
  await appendToLine(page, "Section 225", " revised");
  await page.reload();
  await scrollToText(page, "Section 225 revised");
  await device.setOffline(false);
  await waitUntilSynced(page);

  const second = await openDevice(account);
  await openDocument(second.page, id);
  await scrollToText(second.page, "Section 225 revised");
  await expect(second.page.getByRole("heading", { name: "Section 225 revised" })).toBeAttached();
});
