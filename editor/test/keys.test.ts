import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { describe, expect, test } from "vitest";
import { setBlockType } from "../src/commands/block-type";
import { pressKey, redoEdit, runAt, runCommand, typeText, undoEdit } from "./support/actions";
import { encodeDocument, formatDocument } from "./support/notation";
import { expectEdit, openReplica, Replica } from "./support/replica";

const CASES_BY_KEY = {
  Enter: [
    ["splits a paragraph", "ab|cd", "ab / |cd"],
    ["replaces the selection", "a|b / c|d", "a / |d"],
    ["continues a list", "bullet:a / .bullet:b|", "bullet:a / .bullet:b / .bullet:|"],
    ["starts an unticked item", "done:a|", "done:a / task:|"],
    ["follows a heading with a paragraph", "h1:a|", "h1:a / |"],
    ["moves a heading down from its start", "h1:|a", " / h1:|a"],
    ["keeps the tick with its text", "done:|a", "task: / done:|a"],
    ["starts a first child in a parent", "bullet:a| / .b", "bullet:a / .bullet:| / .b"],
    ["outdents an empty item", "bullet:a / .bullet:|", "bullet:a / bullet:|"],
    ["ends a list at an empty item", "bullet:a / bullet:|", "bullet:a / |"],
    ["takes a first word of code as its language", "code:python|", "code:|"],
    ["adds a line to code", "code:a|", "code:a\n|"],
    ["leaves code after two empty lines", "code:a\n\n|", "code:a / |"],
    ["moves down in a table", "table:a|,b;c,d", "table:a,b;c|,d"],
    ["leaves a table from its last row", "table:a|,b", "table:a,b / |"],
  ],
  "Shift-Enter": [["inserts a line break", "a|b", "a{hard_break}|b"]],
  "Mod-Enter": [["ticks a checklist item", "task:a|", "done:a|"]],
  Backspace: [
    ["joins paragraphs", "a / |b", "a|b"],
    ["joins onto a heading", "h1:a / |b", "h1:a|b"],
    ["joins onto an empty item", "bullet: / |b", "bullet:|b"],
    ["deletes an empty paragraph", "a / | / b", "a| / b"],
    ["deletes an empty paragraph above", "a /  / |b", "a / |b"],
    ["turns an item into a paragraph", "a / .bullet:|b", "a / .|b"],
    ["outdents a paragraph with its children", "a / .|b / ..c", "a / |b / .c"],
    ["selects a divider", "divider: / |a", "|divider:| / a"],
    ["selects a table", "table:a / |b", "|table:a| / b"],
    ["deletes a selection across blocks", "a|b / divider: / c|d", "a|d"],
    ["leaves one of several fully selected blocks", "|a / b| / c", "| / c"],
    ["keeps the type of the block after a selection", "|a / h1:|b", "h1:|b"],
    [
      "keeps the cells of a partly selected table",
      "a|b / c / table:d,e|f;g,h",
      "a| / table:,f;g,h",
    ],
    ["does not leave a table cell", "a / table:|b", "a / table:|b"],
  ],
  Delete: [
    ["joins the next block", "a| / bullet:b", "a|b"],
    ["keeps the type of the block after an empty paragraph", "| / h1:a", "h1:|a"],
    ["turns the lines of joined code into line breaks", "a| / code:b\nc", "a|b{hard_break}c"],
  ],
  Tab: [
    ["indents a block with its children", "a / b| / .c / d", "a / .b| / ..c / d"],
    ["indents each selected block", "a / |b / c|", "a / .|b / .c|"],
    ["does not indent the first block", "a|", "a|"],
    ["does not skip a level", "a / .b|", "a / .b|"],
    ["indents code", "code:|a", "code:  |a"],
    ["selects the next cell", "table:a|,b", "table:a,|b|"],
    ["adds a row after the last cell", "table:a,b|", "table:a,b;|,"],
  ],
  "Shift-Tab": [
    ["outdents a block with its children", "a / .b| / ..c", "a / b| / .c"],
    ["keeps the children of a block at the margin", "a| / .b", "a| / .b"],
  ],
  "Mod-b": [["makes text bold", "|a|", "|<bold>a</bold>|"]],
  "Mod-i": [["makes text italic", "|a|", "|<italic>a</italic>|"]],
  "Mod-u": [["underlines text", "|a|", "|<underline>a</underline>|"]],
  "Mod-e": [["makes text code", "|a|", "|<code>a</code>|"]],
  "Mod-Shift-s": [["strikes text", "|a|", "|<strike>a</strike>|"]],
  "Mod-Shift-h": [["highlights text", "|a|", "|<highlight>a</highlight>|"]],
  "Mod-Alt-2": [["makes headings", "a|b / .bullet:c|d", "h2:a|b / .h2:c|d"]],
};

describe.each(Object.keys(CASES_BY_KEY))("%s", (key) => {
  test.each(CASES_BY_KEY[key])("%s", (_name, source, expected) => {
    expectEdit(source, pressKey(key), expected);
  });
});

test("Backspace at the start of the body moves to the title", () => {
  const replica = openReplica("|a");
  pressKey("Backspace")(replica);
  expect(replica.isTitleFocused).toBe(true);
});

test("a line break becomes a newline in code", () => {
  expectEdit(
    "a|b",
    [pressKey("Shift-Enter"), runCommand(setBlockType("code_block"))],
    "code:a\n|b",
  );
});

describe("after select all", () => {
  test.each([
    ["Backspace leaves a paragraph with the caret", pressKey("Backspace"), "|"],
    ["Enter leaves a paragraph with the caret", pressKey("Enter"), "|"],
    ["typing replaces everything", typeText("xy"), "xy|"],
  ])("%s", (_name, action, expected) => {
    expectEdit("h1:a| / divider: / table:b", [pressKey("Mod-a"), action], expected);
  });

  test("changing the type of many blocks keeps their ids", () => {
    const replica = openReplica(Array(200).fill("a").join(" / "), { chunkSize: 32 });
    const ids = replica.model.getBlockIds();
    for (const key of ["Mod-a", "Mod-Shift-8"]) pressKey(key)(replica);
    expect(ids.map((id) => replica.model.hasBlock(id) && replica.model.readBlock(id).type)).toEqual(
      Array(200).fill("bullet"),
    );
  });
});

describe("undo", () => {
  test.each([
    ["reverts continuous typing at once", "a|", [typeText("bcd"), undoEdit], "a|"],
    ["stops at Enter", "a|", [typeText("b"), pressKey("Enter"), typeText("c"), undoEdit], "ab / |"],
    ["selects restored text", "a|bc / d|e", [pressKey("Backspace"), undoEdit], "a|bc / d|e"],
    ["returns the caret to the edit", "a| / z", [typeText("b"), runAt("z", undoEdit)], "a| / z"],
    ["returns the caret to an undone join", "a / |b", [pressKey("Backspace"), undoEdit], "a / |b"],
    ["is reverted by redo", "a|z", [typeText("bc"), undoEdit, redoEdit], "abc|z"],
  ])("%s", (_name, source, actions, expected) => expectEdit(source, actions, expected));
});

describe("the edit guard", () => {
  test("refuses edits to a read-only document", () => {
    const replica = openReplica("a", { isEditable: false });
    typeText("x")(replica);
    expect(formatDocument(replica.state.doc)).toBe("a");
  });

  test("refuses a 51st row with a notice", () => {
    const replica = openReplica(`table:${Array(LIMITS.tableRows).fill("a").join(";")}|`);
    pressKey("Tab")(replica);
    expect(replica.blocks[0].childCount).toBe(LIMITS.tableRows);
    expect(replica.messages).toEqual([{ type: "notice", message: LIMIT_MESSAGES.tableRows }]);
  });

  test("refuses a 50,001st block with a notice", () => {
    const source = Array(LIMITS.blocksPerDocument).fill("a").join(" / ");
    const replica = new Replica(encodeDocument(source), { chunkSize: 32 });
    pressKey("Enter")(replica);
    expect(replica.model.getBlockCount()).toBe(LIMITS.blocksPerDocument);
    expect(replica.messages).toEqual([
      { type: "notice", message: LIMIT_MESSAGES.blocksPerDocument },
    ]);
  });
});
