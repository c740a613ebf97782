import { describe, expect, test } from "vitest";
import { COVER_NAMES, getCoverSvg } from "../src/covers";
import { getIconSvg, isEmojiIcon, PAGE_ICONS } from "../src/icons";
import { computeListNumbers, formatListNumber, PAGE_STYLESHEET } from "../src/page";

const numbered = (props = {}) => ({ type: "numbered", props });
const paragraph = (props = {}) => ({ type: "paragraph", props });

describe("list numbers", () => {
  test("continue past deeper blocks", () => {
    const blocks = [numbered(), paragraph({ indent: 1 }), numbered()];
    expect(computeListNumbers(blocks)).toEqual([1, null, 2]);
  });

  test("restart after another block at the same indent", () => {
    expect(computeListNumbers([numbered(), paragraph(), numbered()])).toEqual([1, null, 1]);
  });

  test("restart under each parent", () => {
    const blocks = [numbered(), numbered({ indent: 1 }), numbered(), numbered({ indent: 1 })];
    expect(computeListNumbers(blocks)).toEqual([1, 1, 2, 1]);
  });

  test("count on from an explicit start", () => {
    expect(computeListNumbers([numbered({ start: 7 }), numbered()])).toEqual([7, 8]);
  });

  test("are letters at odd indents", () => {
    expect([0, 1, 2].map((indent) => formatListNumber(2, indent))).toEqual(["2", "b", "2"]);
  });
});

test("the stylesheet declares every variable that it reads", () => {
  const names = [...PAGE_STYLESHEET.matchAll(/var\((--[\w-]+)/g)].map((match) => match[1]);
  expect(names.filter((name) => !PAGE_STYLESHEET.includes(`${name}:`))).toEqual([]);
});

test("each page icon has its own drawing", () => {
  expect(new Set(PAGE_ICONS.map(getIconSvg)).size).toBe(48);
});

test("an unknown bundled icon shows the default, not its name", () => {
  expect(isEmojiIcon("icon:unknown")).toBe(false);
  expect(getIconSvg("icon:unknown")).toBe(getIconSvg(null));
});

test("only bundled covers resolve", () => {
  expect(COVER_NAMES.map((name) => getCoverSvg(name)?.slice(0, 4))).toEqual(Array(5).fill("<svg"));
  expect(getCoverSvg("constructor")).toBeNull();
});
