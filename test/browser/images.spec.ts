import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getBody, openDocument, waitUntilCached, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Stored sideways, as cameras do, so it shows as 300 by 200. */
async function createPhoto(name = "tram.jpg") {
  const image = sharp({ create: { width: 200, height: 300, channels: 3, background: "teal" } });
  const buffer = await image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}

const getImage = (page: Page, name = "Image") =>
  getBody(page).getByRole("img", { name, exact: true });

const readBlockTypes = (page: Page) =>
  getBody(page)
    .locator(".block")
    .evaluateAll((blocks) => blocks.map((block) => block.dataset.type));

async function chooseFiles(page: Page, command: string, files) {
  const chooser = page.waitForEvent("filechooser");
  await getBody(page).locator(".block").last().click();
  await page.keyboard.type(`/${command}`);
  await page.getByRole("option", { name: command, exact: true }).click();
  await (await chooser).setFiles(files);
}

function createDataTransfer(page: Page, files, texts: Record<string, string> = {}) {
  return page.evaluateHandle(
    ([files, texts]) => {
      const data = new DataTransfer();
      for (const { name, mimeType, buffer } of files) {
        data.items.add(new File([new Uint8Array(buffer)], name, { type: mimeType }));
      }
      for (const [type, text] of Object.entries(texts)) data.setData(type, text);
      return data;
    },
    [files.map((file) => ({ ...file, buffer: [...file.buffer] })), texts],
  );
}

async function pasteFiles(page: Page, files, texts?) {
  const data = await createDataTransfer(page, files, texts);
  await data.evaluate((clipboardData) => {
    const event = new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true });
    document.activeElement.dispatchEvent(event);
  });
}

test("a photo inserted offline survives a restart, and shows offline on a second device @phone", async ({
  page,
  account,
  device,
  openDevice,
}) => {
  const documentId = await account.createDocument("");
  await openDocument(page, documentId);
  await waitUntilCached(page);
  await device.setOffline(true);
  await chooseFiles(page, "Image", [await createPhoto()]);
  await expect(page.getByText("Waiting to upload")).toBeVisible();
  await page.goto("/");
  await device.setOffline(false);

  const laptop = await openDevice(account);
  await openDocument(laptop.page, documentId);
  await expect(getImage(laptop.page)).toHaveJSProperty("naturalWidth", 300);
  await waitUntilCached(laptop.page);
  await laptop.setOffline(true);
  await laptop.page.reload();
  await expect(getImage(laptop.page)).toHaveJSProperty("naturalWidth", 300);
});

test("an image is resized, aligned, captioned, described, viewed and dragged", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["Trams", ""] }));
  await chooseFiles(page, "Image", [await createPhoto()]);
  await getImage(page).hover();
  await page.getByRole("button", { name: "Align left" }).click();
  await getImage(page).hover();
  const handle = page.getByRole("button", { name: "Resize from the right" });
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 10, { steps: 3 });
  await page.mouse.up();
  const { x: bodyX } = await getBody(page).boundingBox();
  expect(await getImage(page).boundingBox()).toMatchObject({ x: bodyX, width: 450, height: 300 });

  await page.getByRole("button", { name: "Alt text" }).click();
  await page.getByLabel("Description for screen readers").fill("A yellow tram");
  await page.keyboard.press("Enter");
  await getBody(page).locator("figcaption").click();
  await page.keyboard.type("Line 28");
  const image = getImage(page, "A yellow tram");
  await image.dblclick();
  await expect(page.getByRole("dialog", { name: "Image" })).toContainText("Line 28");
  await page.getByRole("button", { name: "Close", exact: true }).click();

  await image.dragTo(getBody(page).getByText("Trams"), { targetPosition: { x: 225, y: 2 } });
  await expect.poll(() => readBlockTypes(page)).toEqual(["image", "paragraph", "paragraph"]);
});

test("dropped files land where they are dropped, and a damaged one is named", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Lisbon", { blocks: ["One", "Two"] }));
  const drawing = { name: "map.svg", mimeType: "image/svg+xml", buffer: Buffer.from("<svg/>") };
  const damaged = { name: "broken.png", mimeType: "image/png", buffer: Buffer.from("Text") };
  const dataTransfer = await createDataTransfer(page, [await createPhoto(), damaged, drawing]);
  const target = getBody(page).getByText("Two");
  await target.dispatchEvent("drop", { dataTransfer, clientY: (await target.boundingBox()).y });

  await expect(page.getByText("“broken.png” wasn’t added")).toBeVisible();
  await expect
    .poll(() => readBlockTypes(page))
    .toEqual(["paragraph", "image", "file", "paragraph"]);
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download map.svg" }).click();
  expect(await readFile(await (await download).path(), "utf8")).toBe("<svg/>");
});

test("a pasted bitmap is an image, but Word's picture of its text is not", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Lisbon"));
  await getBody(page).click();
  const photo = await createPhoto();
  await pasteFiles(page, [photo], { "text/html": "<p>From Word</p>", "text/plain": "From Word" });
  await pasteFiles(page, [photo], { "text/html": '<img src="https://example.com/tram.jpg">' });

  await expect.poll(() => readBlockTypes(page)).toEqual(["paragraph", "image", "paragraph"]);
  await expect(getBody(page)).toContainText("From Word");
});

test("an image cover shows on the page and in Home's miniature", async ({ page, account }) => {
  await openDocument(page, await account.createDocument("Lisbon"));
  await page.getByRole("button", { name: "Add cover" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Your image" }).click();
  await (await chooser).setFiles(await createPhoto());
  const cover = page.getByRole("button", { name: "Change cover" }).locator("img");
  await expect(cover).toHaveJSProperty("naturalWidth", 300);
  await expect(page.locator(".upload-badge")).toBeHidden();

  await page.goto("/");
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty("naturalWidth", 300);
});

test("a refused upload says why, and Retry sends it", async ({ page, account, context }) => {
  await openDocument(page, await account.createDocument("Lisbon"));
  const json = { code: "too_large", message: "A file can be at most 5 MB on the free plan" };
  await context.route(/\/assets\?/, (route) => route.fulfill({ status: 413, json }), { times: 1 });
  await chooseFiles(page, "Image", [await createPhoto()]);
  await expect(getBody(page).getByRole("alert")).toContainText(json.message);

  await page.getByRole("button", { name: "Retry upload" }).click();
  await waitUntilSynced(page);
  await expect(getBody(page).getByRole("alert")).toBeHidden();
});
