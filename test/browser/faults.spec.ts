import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createNestedUpdates } from "../support/nested-updates";
import { appendToLine, getBody, openDocument, pasteContents, waitUntilSynced } from "./support/app";
import { test } from "./support/fixtures";

test("an open editor keeps syncing after an update that overflows the stack", async ({
  page,
  account,
  openDevice,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await openDocument(page, id);
  const firstBody = await getBody(page).elementHandle();

  const update = Buffer.from(createNestedUpdates().overflow).toString("base64");
  await account.sendRequest("PUT", `/sync/content/${id}`, { changeId: randomUUID(), update });
  await page.waitForFunction((body) => !body.isConnected, firstBody);
  await appendToLine(page, "Pack", " light");

  const second = await openDevice(account);
  await openDocument(second.page, id);
  await expect(getBody(second.page)).toHaveText("Pack light");
});

test("full storage shows as not saved, and the text is saved once there is room", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Pack"] }));
  await waitUntilSynced(page);
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });

  await appendToLine(page, "Pack", " ");
  // More than the room that Chromium has already reserved for the open database files.
  await pasteContents(page, { "text/plain": `${"light ".repeat(100_000)}today` });
  await expect(page.getByRole("button", { name: "Sync status: Not saved" })).toBeVisible();
  await expect(page.getByText("Your latest changes aren’t saved yet")).toBeVisible();

  await devTools.send("Storage.overrideQuotaForOrigin", { origin });
  await waitUntilSynced(page);
  await page.reload();
  await expect(getBody(page)).toContainText("light today");
});
