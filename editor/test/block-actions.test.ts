import { describe, expect, test } from "vitest";
import { moveBlocksToPage } from "../src/commands/move-to-page";
import { listSelectedBlocks } from "../src/document/block-queries";
import { createOutlinePatch, moveBlocksById } from "../src/view/outline";
import {
  deleteBlock,
  insertAfter,
  moveBlock,
  pasteClipboard,
  pressKey,
  runAt,
  typeText,
  undoEdit,
} from "./support/actions";
import { formatDocument } from "./support/notation";
import { expectEdit, openReplica, Replica, syncReplicas } from "./support/replica";

const MOVE_UP = "Alt-Shift-ArrowUp";
const MOVE_DOWN = "Alt-Shift-ArrowDown";

const listSelectedTexts = ({ state }) =>
  listSelectedBlocks(state.selection).map(({ node }) => node.textContent);

function openPair(source) {
  const local = openReplica(source);
  return [local, new Replica(local.encodeState(), { clientId: 3 })];
}

test.each([
  ["moves a block up with its caret", "a / b|c", [MOVE_UP], "b|c / a"],
  ["moves children with their parent", "a / .b / c| / .d", [MOVE_UP], "c| / .d / a / .b"],
  ["moves a first child above its parent", "a / .b|", [MOVE_UP], "b| / a"],
  ["leaves the first block in place", "a| / b", [MOVE_UP], "a| / b"],
  ["moves past a sibling's children", "a| / b / .c / d", [MOVE_DOWN], "b / .c / a| / d"],
  ["moves a last child out of its parent", "a / .b| / c", [MOVE_DOWN], "a / b| / c"],
  ["moves every block that a selection touches", "a|b / c|d / e", [MOVE_DOWN], "e / a|b / c|d"],
  ["moves a table with the caret in its cell", "a / table:b,c|", [MOVE_UP], "table:b,c| / a"],
  [
    "duplicates a block with its children",
    "done:a|b / .c",
    ["Mod-d"],
    "done:ab / .c / done:a|b / .c",
  ],
  ["duplicates a table", "table:a|,b", ["Mod-d"], "table:a,b / table:a|,b"],
  [
    "deletes selected blocks and children",
    "a / b| / c / .d / e",
    ["Escape", "Shift-ArrowDown", "Backspace"],
    "a| / e",
  ],
  ["leaves a paragraph after deleting everything", "h1:a|", ["Escape", "Delete"], "|"],
  [
    "indents selected blocks",
    "a / b / code:c|",
    ["Escape", "Shift-ArrowUp", "Tab", "Enter"],
    "a / .b| / .code:c",
  ],
  ["changes the type of a parent only", "a| / .b", ["Escape", "Mod-Alt-1", "Enter"], "h1:a| / .b"],
  ["moves the block selection by arrow key", "a| / b", ["Escape", "ArrowDown", "Enter"], "a / b|"],
])("%s", (_title, source, keys, expected) => expectEdit(source, keys.map(pressKey), expected));

test("typing replaces the selected blocks", () =>
  expectEdit("h1:a|b / c|d / e", [pressKey("Escape"), typeText("x")], "x| / e"));

test("pasting replaces the selected blocks", () =>
  expectEdit("a|b / c", [pressKey("Escape"), pasteClipboard({ text: "# x" })], "h1:x| / c"));

test("one undo reverts a move", () =>
  expectEdit("a / .b|", [pressKey(MOVE_UP), undoEdit], "a / .b|"));

test("concurrent typing follows blocks that are moved and reindented", () => {
  const [local, remote] = openPair("one / .two| / ..three");
  pressKey(MOVE_UP)(local);
  insertAfter("three", "!")(remote);
  syncReplicas(local, remote);
  expect(formatDocument(local.state.doc)).toBe("two / .three! / one");
});

test("a block selection follows a remote move", () => {
  const [local, remote] = openPair("one / two| / three");
  pressKey("Escape")(local);
  moveBlock("two", "three")(remote);
  syncReplicas(local, remote);
  expect(listSelectedTexts(local)).toEqual(["two"]);
});

test("a remote deletion does not select the neighbouring block", () => {
  const [local, remote] = openPair("one / two| / three");
  pressKey("Escape")(local);
  deleteBlock("two")(remote);
  syncReplicas(local, remote);
  expect(local.state.selection.empty).toBe(true);
});

describe("moving blocks to another page", () => {
  function startMove(replica, appendBlocks, pickMoveTarget = () => "target") {
    const handlers = { appendBlocks, pickMoveTarget };
    return moveBlocksToPage({
      binding: replica,
      host: { sendRequest: async (name, params) => handlers[name](params) },
      send: (message) => replica.messages.push(message),
    });
  }

  test("deletes them after the host has stored them", async () => {
    const replica = openReplica("one / two| / .three / four");
    let storedBlocks;
    await startMove(replica, ({ blocks }) => (storedBlocks = blocks));
    expect(storedBlocks.map(({ runs }) => runs[0].insert)).toEqual(["two", "three"]);
    expect(formatDocument(replica.state.doc)).toBe("one / four");
  });

  test("keeps them if the host fails", async () => {
    const replica = openReplica("one|");
    await expect(startMove(replica, () => Promise.reject(new Error("Full")))).rejects.toThrow(
      "Full",
    );
    expect(formatDocument(replica.state.doc)).toBe("one");
  });

  test("keeps a block that was edited after it was sent", async () => {
    const replica = openReplica("o|ne / tw|o");
    await startMove(replica, () => runAt("two", typeText("!"))(replica));
    expect(formatDocument(replica.state.doc)).toBe("!two");
    expect(replica.messages).toMatchObject([{ type: "notice" }]);
  });
});

describe("the outline", () => {
  test("a patch holds only the rows of changed chunks", () => {
    const replica = openReplica("a / h2:b| / c", { chunkSize: 1 });
    const oldChunks = replica.state.doc.children;
    typeText("!")(replica);
    expect(createOutlinePatch(oldChunks, replica.state.doc.children)).toMatchObject({
      prefixLength: 1,
      suffixLength: 1,
      rows: [{ type: "heading", level: 2, text: "b!" }],
    });
  });

  test("a block moved between children becomes their sibling", () => {
    const replica = openReplica("a / .b / .c / d");
    const [, , beforeId, id] = replica.blocks.map(({ attrs }) => attrs.id);
    moveBlocksById({ firstId: id, lastId: id, beforeId })(replica.state, replica.dispatch);
    expect(formatDocument(replica.state.doc)).toBe("a / .b / .d / .c");
  });
});
