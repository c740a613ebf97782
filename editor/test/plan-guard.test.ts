import { expect, test } from "vitest";
import { deleteBlock, pasteClipboard, pressKey, typeText, undoEdit } from "./support/actions";
import { formatDocument } from "./support/notation";
import { openReplica } from "./support/replica";

function editAtLimit(source, actions, maxBlockCount = 2) {
  const replica = openReplica(source);
  replica.config.maxBlockCount = maxBlockCount;
  for (const action of actions) action(replica);
  return { document: formatDocument(replica.state.doc), messages: replica.messages };
}

test.each([
  ["Enter at the end", pressKey("Enter")],
  ["pasting blocks", pasteClipboard({ text: "- A\n- B" })],
])("%s is refused at the limit", (_name, action) => {
  expect(editAtLimit("One / Two|", [action])).toEqual({
    document: "One / Two",
    messages: [{ type: "blockLimitReached" }],
  });
});

test("the first block of an empty document is refused at the limit", () => {
  expect(editAtLimit([], [typeText("a")], 0).document).toBe("");
});

test.each([
  ["typing", "One / Two|", [typeText("!")], "One / Two!"],
  ["splitting a paragraph", "One / T|wo", [pressKey("Enter")], "One / T / wo"],
  ["undoing a deletion", "One / Two|", [deleteBlock("One"), undoEdit], "One / Two"],
  [
    "pasting what was cut",
    "One / Two|",
    [deleteBlock("One"), pasteClipboard({ text: "!\n\nOne" })],
    "Two! / One",
  ],
])("%s works past the limit", (_name, source, actions, document) => {
  expect(editAtLimit(source, actions, 1)).toEqual({ document, messages: [] });
});

test("deleting a block makes room for another", () => {
  expect(editAtLimit("One / Two|", [deleteBlock("One"), pressKey("Enter")]).document).toBe(
    "Two / ",
  );
});
