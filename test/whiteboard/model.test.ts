import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { decodeSnapshot, encodeSnapshot } from "@sheaf/core/history";
import { createId } from "@sheaf/core/ids";
import { createUndoManager, encodeContent, openDocumentModel } from "@sheaf/core/model";
import { readContent, restoreContent, trackProjection } from "@sheaf/core/model";
import { describe, expect, test } from "vitest";
import * as Y from "yjs";
import { createArrow, createBox, createWhiteboard, getFirstBoard } from "../support/whiteboards";

const NOTE = createBox("note", 0, 0, { text: "tram" });
const SKETCH = {
  id: "sketch",
  kind: "stroke",
  color: "red",
  position: { x: 5, y: 5 },
  size: { width: 40, height: 20 },
  samples: [0, 0, 4000, 8000, 8000, 4000],
};
const ELEMENTS = [NOTE, SKETCH, createArrow("link", "note", null)];

function encodeBoard(elements = ELEMENTS) {
  const blocks = [createWhiteboard(elements)];
  return encodeContent({ title: "", page: DEFAULT_PAGE_PROPS, blocks });
}

function openBoard(update = encodeBoard()) {
  const model = openDocumentModel([update]);
  return { model, board: getFirstBoard(model) };
}

const sendState = (from, to) => to.model.applyUpdate(Y.encodeStateAsUpdate(from.model.doc));

/** Runs each edit on its own replica, and returns the elements that all of them then read. */
function mergeEdits(...edits) {
  const update = encodeBoard();
  const replicas = edits.map(() => openBoard(update));
  edits.forEach((edit, index) => edit(replicas[index]));
  for (const from of replicas) for (const to of replicas) sendState(from, to);
  const reopened = readContent(openDocumentModel([Y.encodeStateAsUpdate(replicas[0].model.doc)]));
  for (const { model } of replicas) expect(readContent(model)).toEqual(reopened);
  return reopened.blocks[0]?.elements;
}

describe("merging", () => {
  test("text merges by character", () => {
    const [note] = mergeEdits(
      ({ board }) => board.setText("note", "the tram", 4),
      ({ board }) => board.setText("note", "tram 28"),
    );
    expect(note.text).toBe("the tram 28");
  });

  test("typing revives a deleted element", () => {
    const [note] = mergeEdits(
      ({ board }) => board.deleteElement("note"),
      ({ board }) => board.setText("note", "tram 28"),
    );
    expect(note).toEqual({ ...NOTE, text: " 28" });
  });

  test("moving does not revive a deleted element", () => {
    const elements = mergeEdits(
      ({ board }) => board.deleteElement("note"),
      ({ board }) => board.updateElement("note", { position: { x: 9, y: 9 } }),
    );
    expect(elements).toEqual(ELEMENTS.slice(1));
  });

  test("typing revives a deleted whiteboard", () => {
    const elements = mergeEdits(
      ({ model, board }) => model.deleteBlock(board.id),
      ({ board }) => board.setText("note", "tram 28"),
    );
    expect(elements).toEqual([{ ...NOTE, text: " 28" }]);
  });

  test("undoing an element's creation keeps what someone else typed into it", () => {
    const update = encodeBoard([]);
    const [author, collaborator] = [openBoard(update), openBoard(update)];
    const undoManager = createUndoManager(author.model);
    author.board.putElement(createBox("new", 30, 40));
    sendState(author, collaborator);
    collaborator.board.setText("new", "mine");
    sendState(collaborator, author);

    undoManager.undo();

    expect(author.board.listElements()).toEqual([createBox("new", 30, 40, { text: "mine" })]);
  });
});

describe("plain JSON", () => {
  test("a copy of the document has the same elements", () => {
    const copy = openBoard(encodeContent(readContent(openBoard().model)));
    expect(copy.board.listElements()).toEqual(ELEMENTS);
  });

  test.each([
    ["an edit", ({ board }) => board.putElement({ ...NOTE, color: "blue", text: "bus" })],
    ["an addition", ({ board }) => board.putElement(createBox("new", 0, 0))],
    ["a reordering", ({ board }) => board.sendToBack("link")],
    ["an element's deletion", ({ board }) => board.deleteElement("sketch")],
    ["the block's deletion", ({ model, board }) => model.deleteBlock(board.id)],
  ])("restoring a version reverts %s", (_name, edit) => {
    const replica = openBoard();
    const { snapshot } = encodeSnapshot(createId(), readContent(replica.model));
    edit(replica);
    expect(replica.board.listElements()).not.toEqual(ELEMENTS);

    restoreContent(replica.model, decodeSnapshot(snapshot));

    expect(readContent(replica.model).blocks.map(({ elements }) => elements)).toEqual([ELEMENTS]);
  });
});

describe("untrusted elements", () => {
  const storeField = (id, field, value) =>
    mergeEdits(({ model, board }) =>
      model.store.records.get(board.id).get(`e/${id}`).set(field, value),
    );

  test.each([
    ["color", '"><script>', "gray"],
    ["position", { x: NaN, y: 1e300 }, { x: 0, y: 10_000_000 }],
    ["size", { width: -5, height: "tall" }, { width: 1, height: 28 }],
    ["kind", "hexagon", "rectangle"],
  ])("an invalid %s reads as a valid one", (field, value, expected) => {
    expect(storeField("note", field, value)[0]).toEqual({ ...NOTE, [field]: expected });
  });

  test("a stroke with malformed samples is left out", () => {
    const elements = storeField("sketch", "samples", [1, "2", 3]);
    expect(elements.map(({ id }) => id)).toEqual(["note", "link"]);
  });

  test("an element that is not a map is left out", () => {
    const elements = mergeEdits(({ model, board }) =>
      model.store.records.get(board.id).set("e/note", 7),
    );
    expect(elements).toEqual(ELEMENTS.slice(1));
  });
});

describe("projection", () => {
  test("typing projects only the edited element", () => {
    const { model, board } = openBoard(encodeBoard([NOTE, { ...NOTE, id: "other" }]));
    const takeDelta = trackProjection(model);
    board.setText("note", "tram 28");
    expect(takeDelta().changedRows).toMatchObject([{ id: `${board.id}/note`, text: "tram 28" }]);
  });

  test("deleting the block removes its elements' rows", () => {
    const { model, board } = openBoard(encodeBoard([NOTE]));
    const takeDelta = trackProjection(model);
    model.deleteBlock(board.id);
    expect(takeDelta().removedBlockIds).toEqual([board.id, `${board.id}/note`]);
  });
});
