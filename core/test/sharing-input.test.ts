import { expect, test } from "vitest";
import { parseEmailList } from "../src/accounts";
import { findMentions } from "../src/mentions";

test.each([
  "rita@example.com, theo@example.com",
  " Rita@Example.com;\r\ntheo@example.com; ",
  "rita@example.com theo@example.com rita@example.com",
  '"Sousa, Rita" <rita@example.com>, Theo Lind <theo@example.com>',
])("%j is read as two addresses", (text) => {
  expect(parseEmailList(text)).toEqual(["rita@example.com", "theo@example.com"]);
});

test("an invalid address is named", () => {
  expect(() => parseEmailList("rita@example.com, theo@")).toThrow(
    "“theo@” isn’t a valid email address",
  );
});

test.each([
  ["@Ann, look", ["Ann"]],
  ["ask @ann lee", ["Ann Lee"]],
  ["@Ann and @Ann", ["Ann"]],
  ["@Anna", []],
  ["mail@Ann.com", []],
])("%j mentions %j", (body, expected) => {
  const people = ["Ann", "Ann Lee"].map((name) => ({ userId: name, name }));
  expect(findMentions(body, people).map(({ name }) => name)).toEqual(expected);
});
