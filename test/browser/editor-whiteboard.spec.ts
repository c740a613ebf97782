import { createBox, createWhiteboard } from "../support/whiteboards";
import { expect, test } from "./editor-host/fixtures";
import { createTouchscreen } from "./support/gestures";
import { getCanvas, getTextField, openWhiteboard } from "./support/whiteboard";

test.beforeEach(async ({ page, host }) => {
  await host.setConfig({ layout: test.info().project.name });
  await host.openDocument([createWhiteboard([createBox("note", 0, 0, { text: "tram" })]), "End"]);
  await openWhiteboard(page);
});

async function editNote(page) {
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(getTextField(page)).toBeFocused();
}

test("the caret keeps its position while someone else types in the note", async ({
  page,
  host,
}) => {
  await editNote(page);
  await page.keyboard.press("ArrowLeft");
  await host.editBoardRemotely("setText", "note", "a tram");
  await page.keyboard.type("!");
  expect(await host.readStoredText()).toEqual(["", "a tra!m", "End"]);
});

test("a remote edit waits for the end of a composition", async ({ page, host }) => {
  await editNote(page);
  const session = await page.context().newCDPSession(page);
  await session.send("Input.imeSetComposition", { text: "に", selectionStart: 1, selectionEnd: 1 });
  await host.editBoardRemotely("setText", "note", "a tramに");
  await session.send("Input.insertText", { text: "日" });
  await expect(getTextField(page)).toHaveValue("a tram日");
});

test("typing continues in a note that someone else deletes", async ({ page, host }) => {
  await editNote(page);
  await host.editBoardRemotely("deleteElement", "note");
  await page.keyboard.type("stop");
  expect(await host.readStoredText()).toEqual(["", "stop", "End"]);
});

test("copy and paste act on the canvas and not on the page", async ({ page, host }) => {
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.press("ControlOrMeta+c");
  await page.keyboard.press("ControlOrMeta+v");
  await expect.poll(() => host.readStoredText()).toEqual(["", "tram\ntram", "End"]);
});

test("typing after closing the canvas does not replace the block", async ({ page, host, body }) => {
  await page.keyboard.press("Escape");
  await body.getByText("tram").click({ force: true });
  await expect(getCanvas(page)).toBeFocused();
  await page.keyboard.press("Escape");
  await page.keyboard.type("The ");
  expect(await host.readStoredText()).toEqual(["", "tram", "The End"]);
});

test("a tap adds a sticky note that takes typing @phone-only", async ({ page, body }) => {
  await page.getByRole("button", { name: "Sticky note" }).tap();
  await getCanvas(page).tap({ position: { x: 200, y: 220 } });
  await page.keyboard.type("ferry");
  await page.getByRole("button", { name: "Done" }).tap();
  await expect(body.getByText("ferry")).toBeVisible();
});

test("two fingers zoom the canvas and not the page @phone-only", async ({ page, host }) => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...xs) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: xs.map((x) => ({ x, y: 250 })) });
  await dispatchTouch("touchStart", 150, 250);
  await dispatchTouch("touchMove", 100, 300);
  await dispatchTouch("touchEnd");
  await expect(page.getByRole("button", { name: "200%, reset zoom" })).toBeVisible();
  expect(await host.listMessages("zoom")).toEqual([]);
});

test("a tap right after a quick stroke chooses the next tool @phone-only", async ({ page }) => {
  await page.getByRole("button", { name: "Arrow" }).tap();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.press({ x: 100, y: 120 });
  for (const y of [280, 440, 600]) await touchscreen.move({ x: 100, y });
  await touchscreen.release();

  await page.getByRole("button", { name: "Pen", exact: true }).tap();

  await expect(page.getByRole("button", { name: "Pen", pressed: true })).toBeVisible();
});
