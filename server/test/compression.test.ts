import { expect, test } from "vitest";
import { createUpdate } from "./support/content";
import { startWithPage } from "./support/server";

test.each([
  [10, "gzip", null],
  [10_000, "identity", null],
  [10_000, "gzip", "gzip"],
  [10_000, "gzip, br", "br"],
])(
  "a pull of %i characters that accepts %s has the encoding %s",
  async (length, accepted, expected) => {
    const { ada, pageId } = await startWithPage("SQLite");
    await ada.writeContent(pageId, createUpdate("x".repeat(length)));
    const documents = [{ id: pageId, afterRevision: 0 }];
    const { headers } = await ada.request(
      "POST",
      "/sync/pull",
      { documents },
      { "Accept-Encoding": accepted },
    );
    expect(headers.get("Content-Encoding")).toBe(expected);
  },
);
