import { LIMIT_MESSAGES } from "@sheaf/core/limits";
import { describe, expect, test } from "vitest";
import { deleteLine, insertLine, moveLine, setColumnAttrs } from "../src/tables/table-edits";
import {
  insertAfter,
  pasteClipboard,
  runAt,
  runCommand,
  typeText,
  undoEdit,
} from "./support/actions";
import { formatDocument } from "./support/notation";
import { expectEdit, openReplica, Replica, syncReplicas } from "./support/replica";

test.each([
  ["inserts a row above", insertLine("row", "before"), "table:|,;a,b;c,d"],
  ["inserts a column after", insertLine("column", "after"), "table:a,|,b;c,,d"],
  ["appends a row", insertLine("row", "end"), "table:a,b;c,d;|,"],
  ["moves a row", moveLine("row", 1), "table:c,d;a|,b"],
  ["moves a column", moveLine("column", 1), "table:b,a|;d,c"],
  ["deletes a row", deleteLine("row"), "table:c|,d"],
  ["deletes a column", deleteLine("column"), "table:b|;d"],
])("a command %s, and undo reverts it", (_name, command, expected) => {
  expectEdit("table:a|,b;c,d", runCommand(command), expected);
  expectEdit("table:a|,b;c,d", [runCommand(command), undoEdit], "table:a|,b;c,d");
});

test("deleting the only row deletes the table", () => {
  expectEdit("table:a|,b", runCommand(deleteLine("row")), "|");
});

test("a new first row keeps the columns' width and alignment", () => {
  const replica = openReplica("table:a|");
  runCommand(setColumnAttrs(() => ({ colwidth: [200], align: "right" })))(replica);
  runCommand(insertLine("row", "before"))(replica);
  const { table } = replica.model.readBlock(replica.blocks[0].attrs.id);
  expect(table.columns).toMatchObject([{ width: 200, align: "right" }]);
});

test.each([
  ["column", ",", LIMIT_MESSAGES.tableColumns],
  ["row", ";", LIMIT_MESSAGES.tableRows],
])("a 51st %s is refused with a message", (axis, separator, message) => {
  const replica = openReplica(`table:|${separator.repeat(49)}`);
  const { doc } = replica.state;
  runCommand(insertLine(axis, "end"))(replica);
  expect(replica.state.doc).toBe(doc);
  expect(replica.messages).toEqual([{ type: "notice", message }]);
});

describe("a paste from a spreadsheet", () => {
  test("fills cells from the caret and adds the missing lines", () => {
    expectEdit("table:a,b;c,|d", pasteClipboard({ text: "1\t2\n3\t4" }), "table:a,b,;c,1,2;,3,4|");
  });

  test.each([
    ["|", [50, 10]],
    ["table:a|", [1, 50, 10]],
  ])("of 60 rows into %j becomes several tables", (source, expectedRowCounts) => {
    const replica = openReplica(source);
    pasteClipboard({ text: "1\t2\n".repeat(60) })(replica);
    expect(replica.blocks.map((node) => node.childCount)).toEqual(expectedRowCounts);
  });
});

test.each([
  ["moved", [runCommand(moveLine("column", 1))], [insertAfter("c", "!")], "table:b,a;d,c!"],
  [
    "added",
    [runCommand(insertLine("column", "end")), typeText("x")],
    [runAt("c", runCommand(insertLine("row", "end"))), typeText("y")],
    "table:a,b,x;c,d,;y,,",
  ],
])(
  "another device's edit stays in its cell when a column is %s",
  (_name, actions, otherActions, expected) => {
    const replica = openReplica("table:a|,b;c,d");
    const other = new Replica(replica.encodeState(), { clientId: 3 });
    for (const action of actions) action(replica);
    for (const action of otherActions) action(other);
    syncReplicas(replica, other);
    expect(formatDocument(replica.state.doc)).toBe(expected);
  },
);
