import { createTable, createTextBlock } from "./editor-host/blocks";
import { expect, test } from "./editor-host/fixtures";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const pressControl = (locator) =>
  test.info().project.use.hasTouch ? locator.tap() : locator.click();

async function dragControl(locator, deltaX, deltaY) {
  const page = locator.page();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const end = { x: start.x + deltaX, y: start.y + deltaY };
  if (test.info().project.use.hasTouch) {
    const session = await page.context().newCDPSession(page);
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [end] });
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  } else {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y);
    await page.mouse.up();
  }
}

test.beforeEach(({ host, hasTouch }) => host.setConfig({ layout: hasTouch ? "phone" : "desktop" }));

test("choosing a language highlights code, also while it is typed", async ({ host, page }) => {
  await host.openDocument([createTextBlock("code_block", "def f(): ")]);
  await page.getByText("def f():").click();
  await getButton(page, "Language: Plain text").click();
  await page.getByRole("combobox", { name: "Search languages" }).pressSequentially("py\n");
  await page.keyboard.type("return");
  await expect(page.locator(".token-keyword")).toHaveText(["def", "return"]);
});

test("a reader can copy code", async ({ host, page }) => {
  await host.openDocument([createTextBlock("code_block", "a\n  b")], { isEditable: false });
  // Read in the click's own task, since a timer resets the text.
  const confirmation = await getButton(page, "Copy code").evaluate((button) => {
    button.click();
    return button.textContent;
  });
  expect(confirmation).toBe("Copied");
  expect(await host.listMessages("copy")).toMatchObject([{ text: "a\n  b" }]);
});

test("a callout takes an emoji that is found by name", async ({ host, page }) => {
  await host.openDocument([createTextBlock("callout", "Note")]);
  await getButton(page, "Callout icon").click();
  await page.getByRole("textbox", { name: "Search icons" }).fill("pizza");
  await getButton(page, "pizza").click();
  await expect(getButton(page, "Callout icon")).toHaveText("🍕");
});

test.describe("in a table", () => {
  test.beforeEach(async ({ host, page }) => {
    await host.openDocument(["Intro", createTable("a,b;c,d;e,f")]);
    await pressControl(page.getByRole("cell", { name: "a" }));
  });

  test("a handle's menu inserts a column @phone", async ({ host, page }) => {
    await pressControl(getButton(page, "Column actions"));
    await pressControl(page.getByRole("menuitem", { name: "Insert column right" }));
    await page.keyboard.type("x");
    expect((await host.readStoredText())[2]).toBe("a\tx\tb\nc\t\td\ne\t\tf");
  });

  test("dragging a handle moves its row @phone", async ({ page }) => {
    await dragControl(getButton(page, "Row actions"), 0, 75);
    await expect(page.getByRole("row")).toHaveText(["cd", "ef", "ab"]);
  });

  test("a column's edge follows a drag at any zoom @phone", async ({ host, page, hasTouch }) => {
    await host.setConfig({ zoom: 1.25, layout: hasTouch ? "phone" : "desktop" });
    const getWidth = async () => (await page.getByRole("cell", { name: "c" }).boundingBox()).width;
    const expectedWidth = (await getWidth()) - 50;
    await dragControl(getButton(page, "Resize column"), -50, 0);
    await expect.poll(async () => Math.abs((await getWidth()) - expectedWidth)).toBeLessThan(2);
  });
});

test("an open menu stays put and keeps its row while someone types above", async ({
  host,
  page,
}) => {
  const paragraphs = Array(60).fill("Text");
  await host.openDocument([...paragraphs, createTable("a;b"), ...paragraphs]);
  await page.locator(".editor-scroller").evaluate((element) => (element.scrollTop = 2000));
  await page.getByRole("cell", { name: "a" }).click();
  await getButton(page, "Row actions").click();
  const item = page.getByRole("menuitem", { name: "Delete row" });
  await item.hover();
  const box = await item.boundingBox();
  for (const index of [0, 40, 59]) await host.typeRemotely(index, "word ".repeat(60));
  await item.hover();
  expect(await item.boundingBox()).toEqual(box);
  await item.click();
  await expect(page.getByRole("row")).toHaveText(["b"]);
});

test.describe("a folded toggle with 2,000 children", () => {
  test.beforeEach(async ({ host, page }) => {
    const children = Array.from({ length: 2000 }, (_, index) =>
      createTextBlock("paragraph", `Child ${index}.`, { indent: 1 }),
    );
    await host.openDocument([
      createTextBlock("toggle", "Details"),
      ...children,
      ...Array(99).fill("After"),
    ]);
    await getButton(page, "Details").click();
    await expect(page.getByText("After").first()).toBeInViewport();
  });

  test("renders few of them", async ({ page }) => {
    expect(await page.getByText("Child").count()).toBeLessThan(100);
  });

  test("is skipped by the arrow keys", async ({ page }) => {
    await page.getByText("After").first().click();
    await page.keyboard.press("ArrowUp");
    await page.keyboard.press("End");
    await page.keyboard.type("!");
    await expect(getButton(page, "Details!")).toHaveAttribute("aria-expanded", "false");
  });

  test("opens for a jump to a child", async ({ host, page }) => {
    await host.runCommand({ name: "revealBlock", blockId: await host.getBlockId(1501) });
    await expect(page.getByText("Child 1500.")).toBeInViewport();
  });
});

test.describe("in 10,000 blocks", () => {
  test.beforeEach(({ host }) => host.openDocument(10_000));

  test("find reveals a match, and Escape leaves it selected", async ({ page, title }) => {
    await title.press("ControlOrMeta+f");
    await page.getByRole("textbox", { name: "Find" }).pressSequentially("k 777\n");
    await expect(page.getByRole("search").getByRole("status")).toHaveText("2 of 11");
    await expect(page.getByText("Block 7770.")).toBeInViewport();
    await page.keyboard.press("Escape");
    await page.keyboard.type("!");
    await expect(page.getByText("Bloc!0.")).toBeInViewport();
  });

  test("find highlights a match in the title", async ({ page, title }) => {
    await title.fill("Lisbon in April");
    await title.press("ControlOrMeta+f");
    await page.getByRole("textbox", { name: "Find" }).fill("april");
    await expect(page.getByRole("search").getByRole("status")).toHaveText("1 of 1");
    await expect(title.locator(".find-current")).toHaveText("April");
  });

  test("a jump to a block shows it", async ({ host, page }) => {
    await host.runCommand({ name: "revealBlock", blockId: await host.getBlockId(6000) });
    await expect(page.getByText("Block 6000.")).toBeInViewport();
  });
});

test("right-to-left text has its checkbox on the right, and so has the next item", async ({
  host,
  page,
  body,
}) => {
  await host.openDocument([]);
  await body.pressSequentially("[] שלום\n");
  await expect(page.getByRole("checkbox")).toHaveCount(2);
  for (const checkbox of await page.getByRole("checkbox").all()) {
    expect((await checkbox.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  }
});

test("a block of unknown type shows a placeholder and survives typing around it", async ({
  host,
  page,
}) => {
  await host.openDocument(["one", createTextBlock("poll", "Lunch?"), "two"]);
  await page.getByText("one").click();
  await page.keyboard.type("\nmore");
  await expect(page.getByText("Update Sheaf to see this block.")).toBeVisible();
  expect(await host.readStoredText()).toEqual(["", "one", "more", "Lunch?", "two"]);
});

test.describe("while no page matches", () => {
  async function answerRequests(host) {
    for (const { requestId } of await host.listMessages("request")) {
      await host.sendMessage({ type: "response", requestId, outcome: { result: [] } });
    }
  }

  test.beforeEach(({ host }) => host.openDocument([]));

  test("text typed after Enter stays out of the new page's title", async ({ host, body }) => {
    await body.pressSequentially("[[Porto\nsoon");
    await answerRequests(host);
    await expect(body.getByRole("link")).toHaveText("Porto");
    await expect(body).toHaveText("Porto soon");
  });

  test("Enter after a sentence with an @ starts a paragraph", async ({ host, page, body }) => {
    await body.pressSequentially("ask @sam about lunch");
    await answerRequests(host);
    await page.keyboard.type("\nnext");
    expect(await host.readStoredText()).toEqual(["", "ask @sam about lunch", "next"]);
  });
});

test("a wrapped task's chips follow its last line @phone", async ({ page, host }) => {
  await host.setConfig({ layout: test.info().project.name });
  await host.openDocument([createTextBlock("checklist", "Book", { dueDate: "2099-03-03" })]);
  const text = page.locator(".block-text");
  await text.click();
  await page.keyboard.press("End");
  const { height: lineHeight } = await text.boundingBox();

  while ((await text.boundingBox()).height === lineHeight)
    await page.keyboard.insertText(" trains");

  await expect
    .poll(
      async () =>
        (await page.locator(".task-chips").boundingBox()).y - (await text.boundingBox()).y,
    )
    .toBeCloseTo(lineHeight, 0);
});

test("a table of three columns fits the screen @phone-only", async ({ page, host }) => {
  await host.setConfig({ layout: "phone" });
  await host.openDocument([
    createTable("Friday,Port cellars in Gaia and sunset at the bridge,€40"),
  ]);

  await expect(page.locator("td").last()).toBeInViewport({ ratio: 0.95 });
});
