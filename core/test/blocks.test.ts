import { expect, test } from "vitest";
import { formatDocumentPath, isSafeHref, parseDocumentUrl, readProps } from "../src/blocks";

test("an invalid stored prop reads as its default", () => {
  expect(readProps("heading", { level: "big", indent: -3 })).toEqual({ level: 1, indent: 0 });
});

test("an indent past the limit is flattened", () => {
  expect(readProps("paragraph", { indent: 500 }).indent).toBe(20);
});

test.each([
  ["HTTPS://example.com", true],
  ["tel:+351123", true],
  ["javascript:alert(1)", false],
  [" data:text/html,x", false],
])("isSafeHref(%j) is %s", (href, expected) => {
  expect(isSafeHref(href)).toBe(expected);
});

test("a block's URL parses back to its target", () => {
  const target = { documentId: "3f2b8c1e-0000-4000-8000-000000000001", blockId: "aB3" };
  const origin = "https://notes.example.com";
  expect(parseDocumentUrl(origin + formatDocumentPath(target), origin)).toEqual(target);
});
