import { expect, test } from "./editor-host/fixtures";
import { createTouchscreen, liftByMouse, liftByTouch } from "./support/gestures";

test("the slash menu stays open through remote typing and inserts the filtered block", async ({
  page,
  host,
  body,
}) => {
  await host.openDocument(["Above", "Plan "]);
  await body.getByText("Plan").click();
  await page.keyboard.type("/head");
  await expect(page.getByRole("option")).toHaveCount(3);
  await page.keyboard.press("ArrowDown");
  await host.typeRemotely(0, "Far ");
  await host.typeRemotely(1, "The ");
  await expect(page.getByRole("option", { selected: true })).toHaveAccessibleName("Heading 2");
  await page.keyboard.press("Enter");
  await expect(body.getByRole("heading", { level: 2 })).toHaveText("The Plan");
});

test("the bubble adds a link, and the context menu edits it", async ({ page, host, body }) => {
  await host.openDocument(["Lisbon"]);
  await body.getByText("Lisbon").dblclick({ position: { x: 12, y: 16 } });
  await page.getByRole("toolbar").getByRole("button", { name: "Link" }).click();
  await page.getByLabel("Address").fill("example.com");
  await page.keyboard.press("Enter");
  await expect(body.getByRole("link")).toHaveAttribute("href", "https://example.com");

  await body.getByRole("link").click({ button: "right" });
  await page.getByRole("menuitem", { name: "Edit link" }).click();
  await page.getByLabel("Text to show").fill("Porto");
  await page.keyboard.press("Enter");
  await expect(body.getByRole("link")).toHaveText("Porto");
  await expect(body).toBeFocused();
});

test("a drag at 150% scrolls at the edge and drops a block as a child", async ({
  page,
  host,
  body,
}) => {
  await host.setConfig({ zoom: 1.5 });
  await host.openDocument(200);
  const moveMouse = await liftByMouse(body.getByText("Block 0."));
  await moveMouse(page.viewportSize().height - 1);
  await expect(body.getByText("Block 100.")).toBeAttached();
  await moveMouse(page.viewportSize().height / 2, 60);
  await page.mouse.up();
  await expect(body.getByText("Block 0.")).toBeInViewport();
  await expect(body.getByText("Block 0.")).toHaveAttribute("data-indent", "1");
  expect((await host.readStoredText()).indexOf("Block 0.")).toBeGreaterThan(50);
});

test("a long press opens a block's menu, and taps then select more @phone-only", async ({
  page,
  host,
  body,
}) => {
  await host.setConfig({ layout: "phone" });
  await host.openDocument(["One", "Two", "Three"]);
  await (await liftByTouch(body.getByText("One"))).release();
  await page.getByRole("menuitem", { name: "Select blocks" }).tap();
  await body.getByText("Two").tap();
  await page.getByRole("button", { name: "Block actions" }).tap();
  await page.getByRole("menuitem", { name: "Delete" }).tap();
  expect(await host.readStoredText()).toEqual(["", "Three"]);
  await expect(body).not.toBeFocused();
});

test("a pinch asks for a zoom of at most 200% @phone-only", async ({ page, host }) => {
  await host.openDocument(["One"]);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press({ x: 170, y: 400 }, { x: 220, y: 400 });
  await touchscreen.move({ x: 50, y: 400 }, { x: 340, y: 400 });
  await touchscreen.release();
  await expect.poll(async () => (await host.listMessages("zoom")).at(-1)?.percent).toBe(200);
});
