import { appendToLine, getBody, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseMenuItem } from "./support/shell";

const TEN_MINUTES_MS = 10 * 60_000;

async function openHistory(page, isMobile) {
  if (!isMobile) return page.getByRole("button", { name: "Version history" }).click();
  await page.getByRole("button", { name: "More actions" }).click();
  await chooseMenuItem(page, "Version history");
}

/** The client, which dates edits and versions, runs in a worker. */
async function advanceClientClock(page, durationMs) {
  await page.workers()[0].evaluate((offsetMs) => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, durationMs);
}

test("acceptance 8: restoring the older of two edits, 10 minutes apart, keeps the replaced state @phone", async ({
  page,
  account,
  isMobile,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Take"] });
  await openDocument(page, id);
  await appendToLine(page, "Take", " the tram");
  await expect.poll(() => account.readBlockTexts(id)).toEqual(["Take the tram"]);
  await advanceClientClock(page, TEN_MINUTES_MS);
  await page.keyboard.type(" home");

  await openHistory(page, isMobile);
  await page.getByRole("radio", { name: /Maya$/ }).click();
  await page.getByRole("button", { name: "Restore this version" }).click();
  await expect(getBody(page)).toHaveText("Take the tram");

  await openHistory(page, isMobile);
  await page.getByRole("radio", { name: "Before a restore" }).click();
  await expect(page.getByRole("document", { name: "Preview" })).toContainText("Take the tram home");
});
