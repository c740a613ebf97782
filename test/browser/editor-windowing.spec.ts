import { expect, test } from "./editor-host/fixtures";

const getTop = async (locator) => (await locator.boundingBox()).y;

/** Scrolls to a part that is not rendered yet, and returns the index of a block shown there. */
async function scrollToMiddle(page) {
  await page
    .locator(".editor-scroller")
    .evaluate((element) => (element.scrollTop = element.scrollHeight / 2));
  const text = await page.waitForFunction(
    () => document.elementFromPoint(innerWidth / 2, innerHeight / 2).closest(".block")?.textContent,
  );
  return Number(/\d+/.exec(await text.jsonValue())[0]);
}

test.describe("in 10,000 blocks", () => {
  test.beforeEach(async ({ host }) => {
    await host.openDocument(10_000);
    await host.runCommand({ name: "focus", target: "body" });
  });

  test("only blocks near the viewport are rendered", async ({ page }) => {
    await scrollToMiddle(page);
    expect(await page.getByRole("paragraph").count()).toBeLessThan(300);
  });

  test("Ctrl+End reaches the last block", async ({ page }) => {
    await page.keyboard.press("Control+End");
    await page.keyboard.type("!");
    await expect(page.getByText("Block 9999.!")).toBeInViewport();
  });

  test("the arrow keys skip no block", async ({ page }) => {
    for (let count = 0; count < 150; count++) await page.keyboard.press("ArrowDown");
    await page.keyboard.type("?");
    await expect(page.getByText("?Block 150.")).toBeInViewport();
  });

  test("select all copies every block", async ({ host, page }) => {
    await page.keyboard.press("ControlOrMeta+a");
    expect((await host.dispatchClipboardEvent("copy")).match(/Block \d+/g)).toHaveLength(10_000);
  });

  test("input without a key event replaces every selected block", async ({ host, page }) => {
    await page.keyboard.press("ControlOrMeta+a");
    await page.keyboard.insertText("new");
    expect(await host.readStoredText()).toEqual(["", "new"]);
  });
});

test("the first frame of a document fills a tall window", async ({ host, page }) => {
  await page.setViewportSize({ width: 1440, height: 2000 });
  await host.openDocument([]);
  const firstSpacerTop = await page.evaluate(() => {
    window.editorHost.openDocument(Array(500).fill("Short"));
    return document.querySelector(".editor-spacer").getBoundingClientRect().top;
  });
  expect(firstSpacerTop).toBeGreaterThanOrEqual(2000);
});

test("the setting for screen readers renders every block", async ({ host, page }) => {
  await host.openDocument(500);
  await host.setConfig({ rendersAllBlocks: true });
  await expect(page.getByRole("paragraph")).toHaveCount(500);
});

// "none" is how WebKit, which has no native scroll anchoring, behaves.
for (const [overflowAnchor, zoom] of [
  ["auto", 1],
  ["none", 1],
  ["none", 1.5],
]) {
  test(`remote typing above moves neither caret nor text (anchoring ${overflowAnchor}, zoom ${zoom})`, async ({
    host,
    page,
  }) => {
    await page.addStyleTag({ content: `.editor-scroller { overflow-anchor: ${overflowAnchor} }` });
    await host.setConfig({ zoom });
    await host.openDocument(1000);
    const index = await scrollToMiddle(page);
    const block = page.getByText(`Block ${index}.`);
    await block.click();
    const top = await getTop(block);
    for (const editedIndex of [0, 200, index - 2])
      await host.typeRemotely(editedIndex, "word ".repeat(60));
    await page.keyboard.type("!");
    await expect(block).toHaveText(`Block ${index}.!`);
    expect(Math.abs((await getTop(block)) - top)).toBeLessThan(2);
  });
}

test("the caret stays above the keyboard @phone-only", async ({ host, page }) => {
  await host.openDocument(100);
  const block = page.getByText("Block 17.");
  await block.tap();
  await host.setConfig({ bottomInset: 400 });
  expect(await getTop(block)).toBeLessThan(page.viewportSize().height - 400 - 26);
});
