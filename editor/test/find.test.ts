import { expect, test } from "vitest";
import { countText } from "../src/document/word-count";
import {
  findNext,
  findPrevious,
  replaceAll,
  replaceCurrent,
  setFindQuery,
} from "../src/find/find-state";
import { addMark, insertAfter, runCommand, undoEdit } from "./support/actions";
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
  expectEdit(source, commands.map(runCommand), expected);
});

test("a replacement keeps the match's marks", () => {
  const commands = [findCat, replaceAll("ox")].map(runCommand);
  expectEdit("|cat", [addMark("cat", "bold"), ...commands], "|<bold>ox</bold>");
});

test("replace all is undone in one step", () => {
  const commands = [findCat, replaceAll("ox")].map(runCommand);
  expectEdit("|cat / cat", [...commands, undoEdit, runCommand(findCat)], "|cat| / cat");
});

test("replace all keeps another device's typing in its sentence", () => {
  const replica = openReplica("one cat two cat three / four");
  const other = new Replica(replica.encodeState(), { clientId: 3 });
  for (const command of [findCat, replaceAll("ox")]) runCommand(command)(replica);
  insertAfter("two", "!")(other);
  syncReplicas(replica, other);
  expect(formatDocument(other.state.doc)).toBe("one ox two! ox three / four");
});

test.each([
  ["It’s well-known. / table:a,b", 4, 18],
  ["日本 👩‍👩‍👧", 1, 4],
  ["divider:", 0, 0],
])("%j has %i words and %i characters", (source, wordCount, characterCount) => {
  expect(countText(openReplica(source).state.doc.content)).toEqual({ wordCount, characterCount });
});
