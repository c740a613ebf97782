import { readTitle, setTitle } from "@sheaf/core/model";
import { createBox } from "@sheaf/test/support/whiteboards";
import { expect, test } from "vitest";
import { countText } from "../src/document/word-count";
import { findNext, findPrevious, setFindQuery } from "../src/find/find-state";
import { replaceAll, replaceCurrent } from "../src/find/replace";
import { addMark, insertAfter, runAt, undoEdit } from "./support/actions";
import { TestCanvas } from "./support/canvas";
import { formatDocument } from "./support/notation";
import { expectEdit, openReplica, Replica, syncReplicas } from "./support/replica";

const findCat = setFindQuery("cat");

test.each([
  ["selects the first match after the caret", "cat | / Cat", [findCat], "cat  / |Cat|"],
  ["can match case", "|cat / Cat", [setFindQuery("Cat", true)], "cat / |Cat|"],
  ["treats the query as text", "|ab / a.(", [setFindQuery("a.(")], "ab / |a.(|"],
  ["reaches table cells", "|a / table:b,cat", [findCat], "a / table:b,|cat|"],
  ["continues from the start", "cat / |cat", [findCat, findNext], "|cat| / cat"],
  ["continues from the end", "|cat / cat", [findCat, findPrevious], "cat / |cat|"],
  ["skips the text that it inserted", "|cat cat", [findCat, replaceCurrent("cats")], "cats |cat|"],
  [
    "replaces every match",
    "|cat cat / h1:a cat / table:cat",
    [findCat, replaceAll("ox")],
    "|ox ox / h1:a ox / table:ox",
  ],
  ["replaces with nothing", "|cat / a cat", [findCat, replaceAll("")], "| / a "],
])("find %s", (_name, source, commands, expected) => {
  expectEdit(source, commands, expected);
});

test("a replacement keeps the match's marks", () => {
  const commands = [findCat, replaceAll("ox")];
  expectEdit("|cat", [addMark("cat", "bold"), ...commands], "|<bold>ox</bold>");
});

test("replace all is undone in one step", () => {
  const commands = [findCat, replaceAll("ox")];
  expectEdit("|cat / cat", [...commands, undoEdit, findCat], "|cat| / cat");
});

test("replace all keeps another device's typing in its sentence", () => {
  const replica = openReplica("one cat two cat three / four");
  const other = new Replica(replica.encodeState(), { clientId: 3 });
  for (const command of [findCat, replaceAll("ox")]) command(replica);
  insertAfter("two", "!")(other);
  syncReplicas(replica, other);
  expect(formatDocument(other.state.doc)).toBe("one ox two! ox three / four");
});

test.each([
  ["all matches", [replaceAll("ox")], ["ox ox", "a ox", "ox"]],
  ["nothing after one undo", [replaceAll("ox"), undoEdit], ["cat cat", "a cat", "cat"]],
  [
    "the title's matches in turn",
    [findNext, replaceCurrent("cats"), replaceCurrent("ox")],
    ["cats ox", "a cat", "cat"],
  ],
  ["a whiteboard's match", [findPrevious, replaceCurrent("ox")], ["cat cat", "a ox", "cat"]],
])("across the title, a whiteboard and the body, find replaces %s", (_name, commands, expected) => {
  const canvas = new TestCanvas([createBox("note", 0, 0, { text: "a cat" })], {
    editPage(model) {
      setTitle(model, "cat cat");
      model.insertText(model.getBlockIds()[1], 0, "cat");
    },
  });
  const { replica } = canvas;
  replica.showModelChanges();

  for (const command of [runAt("cat", findCat), ...commands]) command(replica);

  expect([
    readTitle(replica.model),
    canvas.elements[0].text,
    replica.state.doc.textContent,
  ]).toEqual(expected);
});

test.each([
  ["It’s well-known. / table:a,b", 4, 18],
  ["日本 👩‍👩‍👧", 1, 4],
  ["divider:", 0, 0],
])("%j has %i words and %i characters", (source, wordCount, characterCount) => {
  expect(countText(openReplica(source).state.doc.content)).toEqual({ wordCount, characterCount });
});
