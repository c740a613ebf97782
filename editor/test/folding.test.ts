import { describe, expect, test } from "vitest";
import { selectDocumentEnd } from "../src/commands/split";
import { listBlocks } from "../src/document/block-queries";
import { setFindQuery } from "../src/find/find-state";
import { isBlockHidden } from "../src/folding/fold-state";
import { insertAfter, pressKey, runAt, runCommand } from "./support/actions";
import { expectEdit, openReplica, Replica, syncReplicas } from "./support/replica";

const toggleFold = pressKey("Mod-Enter");

function listVisibleText({ state }) {
  return listBlocks(state.doc)
    .filter(({ pos }) => !isBlockHidden(state, pos))
    .map(({ node }) => node.textContent)
    .join(" ");
}

describe.each([1, 32])("in chunks of %i, folding", (chunkSize) => {
  test.each([
    ["hides all descendants", "toggle:a| / .b / ..c / d", [toggleFold], "a d"],
    ["is reversed by the same key", "toggle:a| / .b", [toggleFold, toggleFold], "a b"],
    [
      "keeps an inner toggle folded",
      "toggle:a / .toggle:b| / ..c / .d",
      [toggleFold, runAt("a", toggleFold), toggleFold],
      "a b d",
    ],
    [
      "opens every level for a match",
      "toggle:a / .toggle:b| / ..c",
      [toggleFold, runAt("a", toggleFold), setFindQuery("c")],
      "a b c",
    ],
    [
      "opens for a block that is indented into it",
      "toggle:a| / .b / c",
      [toggleFold, runAt("c", pressKey("Tab"))],
      "a b c",
    ],
    [
      "ends when the toggle becomes a paragraph",
      "toggle:|a / .b",
      [toggleFold, pressKey("Backspace")],
      "a b",
    ],
  ])("%s", (_name, source, actions, expected) => {
    const replica = openReplica(source, { chunkSize });
    for (const action of actions) action(replica);
    expect(listVisibleText(replica)).toBe(expected);
  });
});

test("a fold stays on its device while another device types inside it", () => {
  const replica = openReplica("toggle:a| / .b");
  const other = new Replica(replica.encodeState(), { clientId: 3 });
  toggleFold(replica);
  insertAfter("b", "!")(other);
  syncReplicas(replica, other);
  expect([replica, other].map(listVisibleText)).toEqual(["a", "a b!"]);
});

test("Enter in an open toggle starts its content", () => {
  expectEdit("toggle:a|", pressKey("Enter"), "toggle:a / .|");
});

test("Enter in a folded toggle starts the next toggle", () => {
  expectEdit("toggle:a| / .b", [toggleFold, pressKey("Enter")], "toggle:a / .b / toggle:|");
});

test("Backspace in an empty paragraph skips folded content", () => {
  const keys = ["Enter", "Backspace", "Backspace"].map(pressKey);
  expectEdit("toggle:a| / .b", [toggleFold, ...keys], "toggle:a| / .b");
});

test("a click below folded content starts a paragraph", () => {
  expectEdit("toggle:a| / .b", [toggleFold, runCommand(selectDocumentEnd)], "toggle:a / .b / |");
});
