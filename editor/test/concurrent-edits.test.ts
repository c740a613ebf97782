// What two people see after editing one document while disconnected.
import { TextSelection } from "prosemirror-state";
import { addColumnAfter, addRowAfter, deleteRow } from "prosemirror-tables";
import { describe, expect, test } from "vitest";
import { setBlockType } from "../src/commands/block-type";
import { schema } from "../src/schema";
import {
  addMark,
  deleteBlock,
  editAt,
  insertAfter,
  joinAt,
  moveBlock,
  pressKey,
  redoEdit,
  rewriteBlock,
  runAt,
  runCommand,
  splitAt,
  typeText,
  undoEdit,
} from "./support/actions";
import { encodeDocument, formatDocument } from "./support/notation";
import { Replica, syncReplicas } from "./support/replica";

const SOURCE = "first / ant bee cat dog / last";
const typeWord = insertAfter("cat", " NEW");
const changeType = (text, type) => runAt(text, runCommand(setBlockType(type)));
const appendBlock = (text) => [
  runCommand((state, dispatch) => dispatch(state.tr.setSelection(TextSelection.atEnd(state.doc)))),
  pressKey("Enter"),
  typeText(text),
];

/**
 * `shared` runs on the left replica and is synced; then `left` and `right` run apart and merge.
 * The seeds vary which client and which ids win ties. Returns the right replica of each run.
 */
function mergeEdits({ source = SOURCE, shared = [], left = [], right = [typeWord] }) {
  return Array.from({ length: 8 }, (_, seed) => {
    const update = encodeDocument(source, seed);
    const replicas = (seed % 2 ? [3, 4] : [4, 3]).map(
      (clientId) => new Replica(update, { clientId, seed }),
    );
    for (const action of shared) action(replicas[0]);
    syncReplicas(...replicas);
    for (const action of left) action(replicas[0]);
    for (const action of right) action(replicas[1]);
    syncReplicas(...replicas);
    return replicas[1];
  });
}

function testMerges(cases) {
  test.each(cases)("%s", (_name, scenario, ...allowedResults) => {
    for (const { state } of mergeEdits(scenario))
      expect(formatDocument(state.doc)).toBeOneOf(allowedResults);
  });
}

describe("a typed word stays in its sentence during", () => {
  testMerges([
    ["other typing", { left: [insertAfter("ant", "!")] }, "first / ant! bee cat NEW dog / last"],
    ["a move", { left: [moveBlock("ant")] }, "ant bee cat NEW dog / first / last"],
    ["a split", { left: [splitAt("cat")] }, "first / ant bee  / cat NEW dog / last"],
    ["a join", { left: [joinAt("ant")] }, "firstant bee cat NEW dog / last"],
    [
      "a move and a join",
      { left: [moveBlock("ant", "last"), joinAt("ant")] },
      "first / lastant bee cat NEW dog",
    ],
    ["a deletion", { left: [deleteBlock("ant")] }, "first /  NEW / last"],
    [
      "a change of type",
      { left: [changeType("ant", "checklist")] },
      "first / task:ant bee cat NEW dog / last",
    ],
    [
      "shorthand",
      { left: [runAt("ant", typeText("# "))] },
      "first / h1:ant bee cat NEW dog / last",
    ],
    ["an indent", { left: [runAt("ant", pressKey("Tab"))] }, "first / .ant bee cat NEW dog / last"],
    [
      "a rewrite of both ends",
      { left: [rewriteBlock("ant", "elk bee cat fox")] },
      "first / elk bee cat NEW fox / last",
    ],
    [
      "an undone split",
      { shared: [splitAt("bee")], left: [undoEdit] },
      "first / ant bee cat NEW dog / last",
    ],
    [
      "an undone join",
      { shared: [joinAt("ant")], left: [undoEdit] },
      "first / ant bee cat NEW dog / last",
    ],
    [
      "a redone split",
      { shared: [splitAt("bee")], left: [undoEdit, redoEdit] },
      "first / ant  / bee cat NEW dog / last",
    ],
    [
      "an undone creation",
      { source: "a", shared: appendBlock("cat"), left: Array(4).fill(undoEdit) },
      "a /  NEW",
    ],
  ]);
});

describe("concurrent structural edits:", () => {
  const source = "a / bcd / e";
  testMerges([
    [
      "two moves leave one copy",
      { source, left: [moveBlock("b")], right: [moveBlock("b", "e")] },
      "bcd / a / e",
      "a / e / bcd",
    ],
    [
      "two splits both apply",
      { source, left: [splitAt("c")], right: [splitAt("d")] },
      "a / b / c / d / e",
    ],
    [
      "two equal joins apply once",
      { source, left: [joinAt("b")], right: [joinAt("b")] },
      "abcd / e",
    ],
    [
      "both halves of a split follow a move",
      { source, left: [moveBlock("b")], right: [splitAt("d")] },
      "bc / d / a / e",
    ],
    [
      "a join follows a split of its target",
      { source, left: [joinAt("e")], right: [splitAt("d")] },
      "a / bc / de",
    ],
    [
      "a cycle of joins hides nothing",
      { source: "p / q", left: [joinAt("q")], right: [moveBlock("p", "q"), joinAt("p")] },
      "pq",
      "qp",
    ],
    [
      "appended sequences do not interleave",
      {
        source: "a",
        left: ["b", "c", "d"].flatMap(appendBlock),
        right: ["x", "y", "z"].flatMap(appendBlock),
      },
      "a / b / c / d / x / y / z",
      "a / x / y / z / b / c / d",
    ],
  ]);

  test("a join that arrives before its target applies when the target does", () => {
    const update = encodeDocument("tail");
    const [author, joiner, reader] = [2, 3, 4].map((clientId) => new Replica(update, { clientId }));
    author.dispatch(author.state.tr.insert(1, schema.node("paragraph", null, schema.text("head"))));
    joiner.receiveUpdates([author.encodeState()]);
    joiner.model.doc.on("update", (joinUpdate) => reader.receiveUpdates([joinUpdate]));
    joinAt("tail")(joiner);
    expect(formatDocument(reader.state.doc)).toBe("tail");
    reader.receiveUpdates([author.encodeState()]);
    expect(formatDocument(reader.state.doc)).toBe("headtail");
  });
});

describe("in a table,", () => {
  const source = "table:a,b;c,d";
  const typeInNextCell = (text) => [pressKey("Tab"), typeText(text)];
  testMerges([
    [
      "a new column and a new row both apply",
      {
        source,
        left: [runAt("a", runCommand(addColumnAfter))],
        right: [runAt("d", runCommand(addRowAfter)), ...typeInNextCell("x")],
      },
      "table:a,,b;c,,d;x,,",
    ],
    [
      "typing revives a deleted row",
      { source, left: [runAt("c", runCommand(deleteRow))], right: [insertAfter("d", "x")] },
      "table:a,b;,x",
    ],
    [
      "two first writers of a cell both keep their text",
      { source: "table:a,", left: typeInNextCell("x"), right: typeInNextCell("y") },
      "table:a,xy",
      "table:a,yx",
    ],
  ]);
});

describe("a link", () => {
  const addLink = (href) => addMark("bc", "link", { href });
  const removeLink = editAt("bc", (tr, { pos }) => tr.removeMark(pos, pos + 2));
  const linked = { source: "abcd", shared: [addLink("x")], right: [splitAt("c")] };
  testMerges([
    [
      "is added across a split",
      { ...linked, shared: [], left: [addLink("x")] },
      "a<link x>b</link> / <link x>c</link>d",
    ],
    [
      "is changed across a split",
      { ...linked, left: [addLink("y")] },
      "a<link y>b</link> / <link y>c</link>d",
    ],
    ["is removed across a split", { ...linked, left: [removeLink] }, "ab / cd"],
    [
      "takes one of two new addresses",
      { ...linked, left: [addLink("y")], right: [addLink("z")] },
      "a<link y>bc</link>d",
      "a<link z>bc</link>d",
    ],
  ]);
});

describe("an inline atom", () => {
  const insertMention = insertAfter("b", schema.node("page_mention", { documentId: "page" }));
  const mentioned = { source: "abc / d", right: [insertMention] };
  testMerges([
    [
      "follows a split and a join",
      { ...mentioned, left: [splitAt("b"), joinAt("d")] },
      "a / b{page_mention}cd",
    ],
    ["revives a deleted block", { ...mentioned, left: [deleteBlock("a")] }, "{page_mention} / d"],
    [
      "survives a change to code",
      { ...mentioned, left: [changeType("a", "code_block")] },
      "code:ab{page_mention}c / d",
    ],
    ["is removed by undo", { ...mentioned, right: [insertMention, undoEdit] }, "abc / d"],
  ]);
});

// 😀 shares its high surrogate with 😁, and its low surrogate with 🈀.
describe.each(["", "table:"])("in %j, an emoji stays intact when", (prefix) => {
  const base = { source: `${prefix}a😀z`, right: [insertAfter("z", "!")] };
  const replaceLowSurrogate = editAt("😀", (tr, { pos }) =>
    tr.insertText("😁"[1], pos + 1, pos + 2),
  );
  testMerges([
    [
      "a rewrite keeps its high surrogate",
      { ...base, left: [rewriteBlock("a", "a😁z")] },
      `${prefix}a😁z!`,
    ],
    [
      "a rewrite keeps its low surrogate",
      { ...base, left: [rewriteBlock("a", "a🈀z")] },
      `${prefix}a🈀z!`,
    ],
    ["a step replaces half of it", { ...base, left: [replaceLowSurrogate] }, `${prefix}a😁z!`],
    ["another is typed before it", { ...base, left: [insertAfter("a", "😁")] }, `${prefix}a😁😀z!`],
  ]);
});

describe("a selection follows its text through a remote", () => {
  const selectWord = editAt("cat", (tr, { pos }) =>
    tr.setSelection(TextSelection.create(tr.doc, pos, pos + 3)),
  );
  test.each([
    ["insertion at its start", insertAfter("bee ", "x"), SOURCE],
    ["move", moveBlock("ant"), SOURCE],
    ["change of type", changeType("ant", "heading"), SOURCE],
    ["split before it", splitAt("cat"), SOURCE],
    ["split inside it", splitAt("at dog"), SOURCE],
    ["join", joinAt("ant"), SOURCE],
    ["new table column", runAt("ant", runCommand(addColumnAfter)), "table:ant,bee cat"],
  ])("%s", (_name, action, source) => {
    for (const { state } of mergeEdits({ source, left: [action], right: [selectWord] })) {
      expect(state.doc.textBetween(state.selection.from, state.selection.to)).toBe("cat");
    }
  });
});
