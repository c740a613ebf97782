import { expect, test } from "vitest";
import { getStrongestRole, isAllowed } from "../src/permissions";

test.each([
  [null, "read", false],
  ["commenter", "comment", true],
  ["commenter", "edit", false],
  ["commenter", "useHistory", false],
  ["editor", "edit", true],
  ["editor", "trash", true],
  ["editor", "share", false],
  ["editor", "purge", false],
  ["owner", "purge", true],
])("role %s, action %s: allowed is %s", (role, action, expected) => {
  expect(isAllowed(role, action)).toBe(expected);
});

test("only the owner trashes a shared root", () => {
  expect(isAllowed("editor", "trash", { isSharedRoot: true })).toBe(false);
  expect(isAllowed("owner", "trash", { isSharedRoot: true })).toBe(true);
});

test("only the owner makes a move that changes access", () => {
  expect(isAllowed("editor", "move", { changesAccess: true })).toBe(false);
  expect(isAllowed("owner", "move", { changesAccess: true })).toBe(true);
});

test("the strongest role wins", () => {
  expect(getStrongestRole("commenter", "editor")).toBe("editor");
});
