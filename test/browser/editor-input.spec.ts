import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { expect, test } from "./editor-host/fixtures";

const TASK = { type: "checklist", props: {}, runs: [{ insert: "Pack" }] };

async function startComposition(page, text) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.imeSetComposition", {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

test("Enter and the arrow keys move between the title and the body", async ({
  host,
  page,
  title,
}) => {
  await host.openDocument([]);
  await title.pressSequentially("Plan\nOne");
  await page.keyboard.press("ArrowUp");
  await page.keyboard.type(" B");
  await page.keyboard.press("ArrowDown");
  await page.keyboard.type("Day ");
  expect(await host.readStoredText()).toEqual(["Plan B", "Day One"]);
});

test("undo steps back from the body into the title", async ({ host, page, title }) => {
  await host.openDocument([]);
  await title.pressSequentially("A\nB");
  await page.keyboard.press("ControlOrMeta+z");
  expect(await host.readStoredText()).toEqual(["A"]);
  await page.keyboard.press("ControlOrMeta+z");
  await expect(title).toHaveText("");
  await expect(title).toBeFocused();
});

test("a 301st title character is refused with a message", async ({ host, page, title }) => {
  const longestTitle = "a".repeat(LIMITS.titleLength);
  await host.openDocument([], { title: longestTitle });
  await host.runCommand({ name: "focus", target: "title" });
  await page.keyboard.type("b");
  await expect(title).toHaveText(longestTitle);
  expect(await host.listMessages("notice")).toMatchObject([
    { message: LIMIT_MESSAGES.titleLength },
  ]);
});

test("a tap below the last block puts the caret at the end @phone-only", async ({ host, page }) => {
  await host.openDocument(["one", "two"]);
  await page.touchscreen.tap(150, 600);
  await page.keyboard.type("!");
  expect(await host.readStoredText()).toEqual(["", "one", "two!"]);
});

test("ticking a box does not focus the editor @phone", async ({ host, page, body, hasTouch }) => {
  await host.openDocument([TASK]);
  const checkbox = page.getByRole("checkbox", { name: "Pack" });
  await (hasTouch ? checkbox.tap() : checkbox.click());
  await expect(checkbox).toBeChecked();
  await expect(body).not.toBeFocused();
});

test("only a safe link opens", async ({ host, page }) => {
  const createLink = (insert, href) => ({
    type: "paragraph",
    props: {},
    runs: [{ insert, attributes: { link: { href } } }],
  });
  await host.openDocument([
    createLink("script", "javascript:void 0"),
    createLink("site", "https://a.test"),
  ]);
  await page.getByText("script").click();
  await page.getByText("site").click();
  expect(await host.listMessages("openUrl")).toMatchObject([{ url: "https://a.test" }]);
});

test("a read-only document takes no edits", async ({ host, page, body }) => {
  await host.openDocument([TASK], { isEditable: false });
  await body.click();
  await page.keyboard.type("a\n");
  await host.runCommand({ name: "runAction", id: "heading1" });
  await host.runCommand({ name: "setPageProps", props: { style: "tide" } });
  await expect(page.getByRole("checkbox", { name: "Pack" })).toBeDisabled();
  expect(await host.listMessages("edit")).toEqual([]);
});

test("an edit is sent when another document opens in the same task", async ({ host, page }) => {
  await host.openDocument(["one"]);
  await page.evaluate(() => {
    window.editorHost.runCommand({ name: "runAction", id: "heading1" });
    window.editorHost.openDocument(["two"]);
  });
  expect(await host.listMessages("edit")).toMatchObject([
    { projection: { changedRows: [{ type: "heading", text: "one" }] } },
  ]);
});

test("a composition in an empty document survives Enter", async ({ host, page, body }) => {
  await host.openDocument([]);
  await body.click();
  for (const text of ["ㅎ", "하", "한"]) await startComposition(page, text);
  await page.keyboard.insertText("한");
  await page.keyboard.press("Enter");
  await startComposition(page, "그");
  await page.keyboard.insertText("글");
  await expect.poll(host.readStoredText).toEqual(["", "한", "글"]);
});

test("a composition survives a remote edit of its block", async ({ host, page, body }) => {
  await host.openDocument(["one "]);
  await body.click();
  await startComposition(page, "に");
  await host.typeRemotely(0, "zero ");
  await startComposition(page, "にほん");
  await page.keyboard.insertText("日本");
  await expect(body).toHaveText("zero one 日本");
  expect(await host.readStoredText()).toEqual(["", "zero one 日本"]);
});

test("an emoji typed before another keeps both intact", async ({ host, page }) => {
  await host.openDocument(["😀"]);
  await host.runCommand({ name: "focus", target: "body" });
  await page.keyboard.insertText("😁");
  expect(await host.readStoredText()).toEqual(["", "😁😀"]);
});

test("pasted Markdown renders as numbered blocks", async ({ host, page, body }) => {
  await host.openDocument([]);
  await body.click();
  await host.dispatchClipboardEvent("paste", { "text/plain": "1. item\n".repeat(499) + "1. last" });
  await expect(page.getByText("last")).toBeInViewport();
  await expect(page.getByText("last")).toHaveAttribute("data-number", "500");
});
