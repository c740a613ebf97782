import { expect, test } from "vitest";
import { createUpdate } from "./support/content";
import { startWithPage } from "./support/server";

test.each([
  [10, null],
  [10_000, "gzip"],
])("a pull of %i characters has the Content-Encoding %s", async (length, expected) => {
  const { ada, pageId } = await startWithPage("SQLite");
  await ada.writeContent(pageId, createUpdate("x".repeat(length)));
  const documents = [{ id: pageId, afterRevision: 0 }];
  const { headers } = await ada.request("POST", "/sync/pull", { documents });
  expect(headers.get("Content-Encoding")).toBe(expected);
});
