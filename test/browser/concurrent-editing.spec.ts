import { createTable } from "./editor-host/blocks";
import { appendToLine, getBody, openDocument } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Opens one document on both devices, and takes the second offline. */
async function openWithOfflineDevice({ page, account, openDevice }, blocks) {
  const id = await account.createDocument("Notes", { blocks });
  const offline = await openDevice(account);
  await Promise.all([openDocument(page, id), openDocument(offline.page, id)]);
  await offline.setOffline(true);
  return offline;
}

async function pressKeysAtStart(page, lineText, ...keys) {
  await getBody(page).getByText(lineText).click();
  for (const key of ["Home", ...keys]) await page.keyboard.press(key);
}

test("words typed offline follow blocks that were moved, retyped, indented, split, joined and deleted", async ({
  page,
  account,
  openDevice,
}) => {
  const lines = ["move", "retype", "indent", "asplit", "join", "delete"];
  const offline = await openWithOfflineDevice({ page, account, openDevice }, ["first", ...lines]);
  for (const [index, line] of lines.entries()) await appendToLine(offline.page, line, `+${index}`);

  await pressKeysAtStart(page, "move", "Alt+Shift+ArrowUp");
  await pressKeysAtStart(page, "retype", "#", "Space");
  await pressKeysAtStart(page, "indent", "Tab");
  await pressKeysAtStart(page, "asplit", "ArrowRight", "Enter");
  await pressKeysAtStart(page, "join", "Backspace");
  await pressKeysAtStart(page, "delete", "Escape", "Backspace");
  await expect(getBody(page).locator(".block")).toHaveText([
    "move",
    "first",
    "retype",
    "indent",
    "a",
    "splitjoin",
  ]);
  await offline.setOffline(false);

  const expected = ["move+0", "first", "retype+1", "indent+2", "a", "split+3join+4", "+5"];
  for (const each of [page, offline.page])
    await expect(getBody(each).locator(".block")).toHaveText(expected);
});

test("a column added online and a row added offline both keep their text", async ({
  page,
  account,
  openDevice,
}) => {
  const offline = await openWithOfflineDevice({ page, account, openDevice }, [createTable("a,b")]);
  for (const [each, axis] of [
    [page, "column"],
    [offline.page, "row"],
  ]) {
    await getBody(each).getByRole("cell", { name: "a" }).click();
    await each.getByRole("button", { name: `Add ${axis}` }).click();
    await each.keyboard.type(axis);
  }
  await offline.setOffline(false);
  for (const each of [page, offline.page]) {
    await expect(getBody(each).getByRole("cell")).toHaveText(["a", "b", "column", "row", "", ""]);
  }
});
