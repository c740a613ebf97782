import { expect, test } from "vitest";
import { matchesShortcut } from "../src/shortcuts";

const NO_KEYS = { code: "", altKey: false, ctrlKey: false, metaKey: false, shiftKey: false };

test.each([
  ["Mod+K", { key: "k", ctrlKey: true }, false, true],
  ["Mod+K", { key: "k", metaKey: true }, true, true],
  ["Mod+K", { key: "k", ctrlKey: true }, true, false],
  ["Mod+F", { key: "F", ctrlKey: true, shiftKey: true }, false, false],
  ["Mod+Shift+F", { key: "F", ctrlKey: true, shiftKey: true }, false, true],
  ["Mod+Alt+N", { key: "Dead", code: "KeyN", metaKey: true, altKey: true }, true, true],
  ["Mod+Alt+PageUp", { key: "PageUp", ctrlKey: true, altKey: true }, false, true],
])("%s against %o, Apple keyboard %s, is %s", (shortcut, press, hasAppleKeyboard, expected) => {
  expect(matchesShortcut({ ...NO_KEYS, ...press }, shortcut, hasAppleKeyboard)).toBe(expected);
});
