import { readContent, restoreContent } from "@sheaf/core/model";
import { TextSelection } from "prosemirror-state";
import { expect, test, vi } from "vitest";
import { createCommentAnchor } from "../src/collaboration/comment-anchors";
import { ThreadIndex } from "../src/collaboration/thread-index";
import { listBlocks } from "../src/document/block-queries";
import { openReplica, Replica } from "./support/replica";

/** A thread on the selection of `source`, and a function that edits from another device. */
function startThread(source) {
  const replica = openReplica(source);
  const index = new ThreadIndex(replica);
  index.setThreads([
    { id: "thread", ...createCommentAnchor(replica.model, replica.state.selection) },
  ]);
  const peer = new Replica(replica.encodeState(), { clientId: 3 });

  function editRemotely(edit) {
    edit(peer.model, peer.model.getBlockIds());
    replica.receiveUpdates([peer.encodeState()]);
    index.refresh();
  }
  function readHighlights(threadId = "thread") {
    index.reattachThreads();
    const { doc } = replica.state;
    return listBlocks(doc).flatMap(({ node, pos }) =>
      (index.getHighlights(node.attrs.id)?.get(threadId) ?? []).map(({ from, to }) =>
        doc.textBetween(pos + from, pos + to),
      ),
    );
  }
  return { replica, index, editRemotely, readHighlights };
}

const SOURCE = "First / Stay in |a little flat| there / Last";
const splitInside = (model, [, id]) => model.splitBlock(id, 16);
const deleteQuote = (model, [, id]) => model.deleteText(id, 8, 21);

test.each([
  ["split", splitInside],
  ["deleted", deleteQuote],
  ["deleted with their block", (model, [, id]) => model.deleteBlock(id)],
])(
  "after a restore, a comment is on its words that were %s, and a new one can be added",
  (_name, edit) => {
    const { replica, index, editRemotely, readHighlights } = startThread(SOURCE);
    const saved = readContent(replica.model);
    const { from, to } = replica.state.selection;
    editRemotely(edit);
    editRemotely((model) => restoreContent(model, saved));
    expect(readHighlights()).toEqual(["a little flat"]);

    const selection = TextSelection.create(replica.state.doc, from + 2, to);
    index.setThreads([{ id: "new", ...createCommentAnchor(replica.model, selection) }]);
    expect(readHighlights("new")).toEqual(["little flat"]);
  },
);

test.each([
  ["typing before it", [(model, [, id]) => model.insertText(id, 8, "just ")], ["a little flat"]],
  ["typing after it", [(model, [, id]) => model.insertText(id, 21, "s")], ["a little flat"]],
  [
    "typing inside it",
    [(model, [, id]) => model.insertText(id, 10, "very ")],
    ["a very little flat"],
  ],
  ["a split before it", [(model, [, id]) => model.splitBlock(id, 8)], ["a little flat"]],
  ["a split inside it", [splitInside], ["a little", " flat"]],
  [
    "two splits inside it",
    [splitInside, (model, [, id]) => model.splitBlock(id, 9)],
    ["a", " little", " flat"],
  ],
  ["a join", [(model, [first, id]) => model.joinBlocks(first, id)], ["a little flat"]],
  ["a move", [(model, [, id]) => model.moveBlocks([id], null)], ["a little flat"]],
  [
    "moving its second half down",
    [splitInside, (model, [, , id, last]) => model.moveBlocks([id], last)],
    ["a little", " flat"],
  ],
  [
    "moving its second half up",
    [splitInside, (model, [, , id]) => model.moveBlocks([id], null)],
    [" flat", "a little"],
  ],
  [
    "a restore of its text",
    [deleteQuote, (model, [, id]) => model.insertText(id, 0, "a little flat")],
    ["a little flat"],
  ],
  [
    "a restore into another block",
    [
      (model, [, id]) => model.deleteBlock(id),
      (model, [id]) => model.insertText(id, 0, "In a little flat. "),
    ],
    ["a little flat"],
  ],
])("an anchor follows its words through %s", (_name, edits, expected) => {
  const { editRemotely, readHighlights } = startThread(SOURCE);
  edits.forEach(editRemotely);
  expect(readHighlights()).toEqual(expected);
});

test("a thread whose words are gone is detached", () => {
  const { index, editRemotely } = startThread(SOURCE);
  editRemotely(deleteQuote);
  expect(index.listThreadIds()).toEqual({ attachedIds: [], detachedIds: ["thread"] });
});

test("a short quote does not reattach to the same word in another block", () => {
  const { editRemotely, readHighlights } = startThread("A |flat| / A flat tyre");
  editRemotely((model, [id]) => model.deleteText(id, 2, 6));
  expect(readHighlights()).toEqual([]);
});

test.each([
  ["the caret's block", "One / Tw|o", ["Two"]],
  ["several blocks", "O|ne / Two / Thr|ee", ["ne", "Two", "Thr"]],
  ["a table cell", "table:a,b;c,|Sintra| by train", ["Sintra"]],
])("a thread can be on %s", (_name, source, expected) => {
  expect(startThread(source).readHighlights()).toEqual(expected);
});

test.each(["nonsense", "[1,2]", '[{"ownerId":{},"position":{"item":7}},null]'])(
  "the malformed range %s detaches its thread",
  (range) => {
    const { index } = startThread(SOURCE);
    index.setThreads([{ id: "malformed", blockId: "unknown", range, quote: "" }]);
    expect(index.listThreadIds().detachedIds).toEqual(["malformed"]);
  },
);

test("a key reads as much of the model with 200 threads as with 10", () => {
  const readCounts = [10, 200].map((threadCount) => {
    const replica = openReplica(Array(threadCount).fill("Text").join(" / "));
    const { model, state } = replica;
    const index = new ThreadIndex(replica);
    index.setThreads(
      listBlocks(state.doc).map(({ pos }) => ({
        id: String(pos),
        ...createCommentAnchor(model, TextSelection.create(state.doc, pos + 1)),
      })),
    );
    replica.dispatch(state.tr.insertText("!"));
    const getSegments = vi.spyOn(model.store, "getSegments");
    index.refresh();
    return getSegments.mock.calls.length;
  });
  expect(readCounts[1]).toBe(readCounts[0]);
});
