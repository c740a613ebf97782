import { expect, type Page } from "@playwright/test";

export function getWhiteboard(page: Page) {
  return page.getByRole("dialog", { name: "Whiteboard" });
}

export function getCanvas(page: Page) {
  return page.getByRole("application", { name: "Canvas" });
}

export function getTextField(page: Page) {
  return page.getByRole("textbox", { name: "Element text" });
}

export async function openWhiteboard(page: Page) {
  await page.getByRole("button", { name: "Open whiteboard" }).click();
  await expect(getCanvas(page)).toBeFocused();
}
