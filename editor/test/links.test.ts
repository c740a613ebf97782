import { expect, test } from "vitest";
import { parseTypedHref, removeLink, setLink } from "../src/commands/links";
import { addMark, runCommand } from "./support/actions";
import { expectEdit } from "./support/replica";

test.each([
  [" https://example.com/a?b ", "https://example.com/a?b"],
  ["example.com/@maya", "https://example.com/@maya"],
  ["example.com:8080", "https://example.com:8080"],
  ["maya@example.com", "mailto:maya@example.com"],
  ["+351 21 123-4567", "tel:+351211234567"],
  ["javascript:alert(document.title)", null],
  ["https://", null],
  ["two words.com", null],
  ["", null],
])("the typed address %j becomes %j", (input, expected) => {
  expect(parseTypedHref(input)).toBe(expected);
});

const addLink = addMark("abc", "link", { href: "tel:1" });

test("a link at a caret inserts its address as text", () =>
  expectEdit("a|", runCommand(setLink("tel:2")), "a<link tel:2>tel:2</link>|"));

test("a caret inside a link changes the whole link", () =>
  expectEdit("a|bc d", [addLink, runCommand(setLink("tel:2"))], "<link tel:2>abc</link>| d"));

test("a caret inside a link removes the whole link", () =>
  expectEdit("a|bc d", [addLink, runCommand(removeLink)], "a|bc d"));
