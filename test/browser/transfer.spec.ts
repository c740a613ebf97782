import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { strToU8, unzipSync, zipSync } from "fflate";
import { extractImages, extractText } from "unpdf";
import { PNG_BYTES } from "../support/assets";
import { getBody, getTreeItem, openDocument, waitUntilCached } from "./support/app";
import { test } from "./support/fixtures";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const listNumbers = (length) => Array.from({ length }, (_value, index) => index + 1);

async function chooseExport(page, name) {
  const isPhone = test.info().project.name === "phone";
  if (isPhone) await getButton(page, "More actions").click();
  await page.getByRole(isPhone ? "menuitem" : "button", { name: "Export", exact: true }).click();
  await getButton(page, name).click();
}

async function readDownload(page, start) {
  const [download] = await Promise.all([page.waitForEvent("download"), start()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The text of each page, without whitespace. */
async function readPdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.normalize("NFKC").replace(/\s/g, ""));
}

async function importZip(page, files) {
  await getButton(page, "Import notes").click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose files").click(),
  ]);
  await chooser.setFiles({
    name: "Notes.zip",
    mimeType: "application/zip",
    buffer: Buffer.from(zipSync(files)),
  });
  await getButton(page, "Import").click();
}

async function isPdfEngineCached() {
  const { fonts } = await (await fetch("/workers/pdf-manifest.json")).json();
  return (await (await caches.open("pdf-files")).keys()).length > fonts.length;
}

/** Runs in the page. Headless Chromium has no share sheet. */
function recordShares() {
  navigator.canShare = () => true;
  navigator.share = async ({ files = [], ...data }) => {
    const headers = files.map(async (file) => [file.name, await file.slice(0, 4).text()]);
    globalThis.lastShare = { ...data, files: await Promise.all(headers) };
  };
}

/** Runs in the page. */
function countPrintedElements(selector) {
  dispatchEvent(new Event("beforeprint"));
  const { length } = document.querySelector(".printed-page").querySelectorAll(selector);
  dispatchEvent(new Event("afterprint"));
  return length;
}

test("acceptance 9: a Markdown export has the heading, checklist and code block @phone", async ({
  page,
  account,
  device,
}) => {
  const blocks = [
    { type: "heading", props: { level: 2 }, runs: [{ insert: "Packing" }] },
    { type: "checklist", props: {}, runs: [{ insert: "Tickets" }] },
    { type: "code_block", props: { language: "js" }, runs: [{ insert: "book();" }] },
  ];
  const markdown = "## Packing\n\n- [ ] Tickets\n\n```js\nbook();\n```\n";
  await openDocument(page, await account.createDocument("Trips", { blocks }));
  await waitUntilCached(page);
  await device.setOffline(true);
  const { name, bytes } = await readDownload(page, () => chooseExport(page, /^Markdown/));
  expect([name, String(bytes)]).toEqual(["Trips.md", `# Trips\n\n${markdown}`]);
});

test("a PDF made offline has every script, its image, the last column and the last paragraph", async ({
  page,
  device,
}) => {
  test.slow();
  const formatRow = (prefix) =>
    `|${listNumbers(20)
      .map((column) => `${prefix}${column}`)
      .join("|")}|`;
  const table = [
    formatRow("H"),
    `|${"-|".repeat(20)}`,
    ...listNumbers(49).map((row) => formatRow(`r${row}c`)),
  ];
  const words = ["中文测试", "日本語のテキスト", "한국어", "😀", "Numbered"];
  const markdown = [
    `1. ${words.join(" ")}`,
    "مرحبا",
    "![](a.png)",
    `    ${"x".repeat(300)}LINE_END`,
    table.join("\n"),
    "Last paragraph",
  ];
  await page.goto("/");
  await importZip(page, { "Scripts.md": strToU8(markdown.join("\n\n")), "a.png": PNG_BYTES });
  await getButton(page, "Done").click();
  await getTreeItem(page, "Scripts").click();
  await waitUntilCached(page);
  await getButton(page, "Export").click();
  await expect.poll(() => page.evaluate(isPdfEngineCached), { timeout: 60_000 }).toBe(true);
  await device.setOffline(true);

  const { bytes } = await readDownload(page, () => getButton(page, /^PDF/).click());
  const [firstPage, lastPage] = await readPdfPages(bytes);
  for (const text of [...words, ..."مرحبا", "LINE_END", "1/2"]) expect(firstPage).toContain(text);
  for (const text of ["H20", "r49c20", "Lastparagraph", "2/2"]) expect(lastPage).toContain(text);
  expect(await extractImages(new Uint8Array(bytes), 1)).toHaveLength(1);
});

test("a PDF of a script that the engine has no font for goes to Print", async ({
  page,
  account,
}) => {
  await openDocument(page, await account.createDocument("Thai", { blocks: ["สวัสดี"] }));
  await chooseExport(page, /^PDF/);
  await expect(page.frameLocator("#print-frame").getByText("สวัสดี")).toBeAttached();
});

test("Ctrl+P and the browser's menu both print the whole document, and nothing else", async ({
  page,
  account,
}) => {
  const blocks = listNumbers(600).map((number) => `Line ${number}`);
  await openDocument(page, await account.createDocument("Log", { blocks }));
  await expect(getBody(page).getByText("Line 300")).not.toBeAttached();
  const text = (await readPdfPages(await page.pdf())).join("");
  expect(text).toContain("Line300");
  expect(text).not.toContain("Home");

  await page.keyboard.press("ControlOrMeta+p");
  await expect(page.frameLocator("#print-frame").getByText("Line 300")).toBeAttached();
});

test("once the mouse has left the page, the browser's menu prints distant images and highlighted code", async ({
  page,
}) => {
  const lines = listNumbers(300).map((number) => `Line ${number}`);
  const markdown = [...lines, "```js\nreturn;\n```", "![](a.png)", ...lines].join("\n\n");
  await page.goto("/");
  await importZip(page, { "Log.md": strToU8(markdown), "a.png": PNG_BYTES });
  await getButton(page, "Done").click();
  await getTreeItem(page, "Log").click();
  await expect(getBody(page).getByText("Line 1", { exact: true })).toBeVisible();

  await page.locator("html").dispatchEvent("pointerleave", { pointerType: "mouse" });
  await expect.poll(() => page.evaluate(countPrintedElements, "img, .token-keyword")).toBe(2);
});

test("with Web Share, Email shares the PDF", async ({ page, account }) => {
  await page.addInitScript(recordShares);
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Lisbon"] }));
  await chooseExport(page, /^Email as attachment/);
  await expect
    .poll(() => page.evaluate(() => globalThis.lastShare))
    .toEqual({ title: "Trips", files: [["Trips.pdf", "%PDF"]] });
});

test("with Web Share, Email as text shares the page's text", async ({ page, account }) => {
  await page.addInitScript(recordShares);
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Lisbon"] }));
  await chooseExport(page, /^Email as text/);
  await expect
    .poll(() => page.evaluate(() => globalThis.lastShare))
    .toEqual({
      title: "Trips",
      text: "# Trips\n\nLisbon\n\n",
      files: [],
    });
});

test("without Web Share, Email as text opens the mail program", async ({ page, account }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.canShare;
    navigation.addEventListener("navigate", (event) => {
      if (!event.destination.url.startsWith("mailto:")) return;
      event.preventDefault();
      globalThis.mailUrl = event.destination.url;
    });
  });
  await openDocument(page, await account.createDocument("R&D", { blocks: ["Lisbon"] }));
  await chooseExport(page, /^Email as text/);
  await expect
    .poll(() => page.evaluate(() => globalThis.mailUrl))
    .toMatch(/^mailto:\?subject=R%26D&body=.*%0D%0ALisbon%0D%0A/);
});

test("without Web Share, Email gives a draft with the PDF attached", async ({ page, account }) => {
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  await openDocument(page, await account.createDocument("Trips", { blocks: ["Lisbon"] }));
  const { name, bytes } = await readDownload(page, () =>
    chooseExport(page, /^Email as attachment/),
  );
  expect(name).toBe("Trips.eml");
  // "JVBERi" is "%PDF" in Base64.
  expect(String(bytes)).toMatch(/X-Unsent: 1[^]*application\/pdf[^]*JVBERi/);
  expect(String(bytes)).not.toContain("From:");
});

test("a zip imports offline with a report, and everything exports from Settings", async ({
  page,
  device,
}) => {
  await page.goto("/");
  await waitUntilCached(page);
  await device.setOffline(true);
  await importZip(page, {
    "Trips/Lisbon.md": strToU8("![](a.png) [[Porto]]"),
    "Trips/a.png": PNG_BYTES,
  });
  await expect(page.getByRole("dialog")).toContainText(/Imported 1 note.*1 image.*“Porto”/);
  await getButton(page, "Done").click();
  await expect(getTreeItem(page, "Trips")).toBeVisible();

  await page.getByLabel("Settings", { exact: true }).click();
  const { bytes } = await readDownload(page, () => getButton(page, /^Export everything/).click());
  expect(Object.keys(unzipSync(bytes))).toEqual([
    "Trips.md",
    "_files/Lisbon.png",
    "Trips/Lisbon.md",
  ]);
});

test("a file dropped on Home imports, and Undo removes it", async ({ page }) => {
  await page.goto("/");
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(["Trams"], "Lisbon.md"));
    return transfer;
  });
  await page.getByText("Start with a blank page").dispatchEvent("drop", { dataTransfer });
  await getButton(page, "Import").click();
  await getButton(page, "Undo import").click();
  await expect(page.getByText("Start with a blank page")).toBeVisible();
});
