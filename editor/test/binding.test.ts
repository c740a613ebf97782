import { readContent } from "@sheaf/core/model";
import { Plugin } from "prosemirror-state";
import { describe, expect, test, vi } from "vitest";
import { rebalanceChunks } from "../src/document/chunks";
import { schema } from "../src/schema";
import {
  addMark,
  insertAfter,
  joinAt,
  moveBlock,
  pressKey,
  splitAt,
  typeText,
  undoEdit,
} from "./support/actions";
import { encodeDocument, formatDocument } from "./support/notation";
import { expectEqualToReopened, openReplica, Replica } from "./support/replica";

const LONG_SOURCE = Array.from({ length: 500 }, (_, index) => `<${index}> (${index})`).join(" / ");

function openPair(source) {
  const update = encodeDocument(source);
  return [2, 3].map((clientId) => new Replica(update, { clientId, chunkSize: 32 }));
}

test("regrouping chunks writes nothing", () => {
  const [replica] = openPair(LONG_SOURCE);
  const before = replica.encodeState();
  const { tr } = replica.state;
  rebalanceChunks(tr, 2);
  replica.dispatch(tr);
  expect(tr.docChanged).toBe(true);
  expect(replica.encodeState()).toEqual(before);
});

test.each([
  ["typing", insertAfter("<250>", "x")],
  ["a split", splitAt("(250)")],
  ["a join", joinAt("<256>")],
  ["a move", moveBlock("<490>")],
])("%s reads only the affected blocks on both replicas", (_name, action) => {
  const [writer, reader] = openPair(LONG_SOURCE);
  const spies = [writer, reader].map(({ model }) => vi.spyOn(model, "readBlock"));
  action(writer);
  reader.receiveUpdates([writer.encodeState()]);
  expect(formatDocument(reader.state.doc)).toBe(formatDocument(writer.state.doc));
  for (const spy of spies) expect(new Set(spy.mock.calls.flat()).size).toBeLessThanOrEqual(2);
});

test("an empty document stores its paragraph on the first edit", () => {
  const replica = openReplica([]);
  expect(replica.model.getBlockCount()).toBe(0);
  typeText("a")(replica);
  expect(readContent(replica.model).blocks).toMatchObject([{ runs: [{ insert: "a" }] }]);
});

test("an edit that a plugin appends is stored", () => {
  const replica = openReplica([]);
  const appendTransaction = (_transactions, _oldState, { doc, tr }) =>
    doc.lastChild.lastChild.content.size
      ? tr.insert(doc.content.size - 1, schema.node("paragraph"))
      : null;
  replica.setPlugins([new Plugin({ appendTransaction })]);
  typeText("a")(replica);
  expect(replica.model.getBlockCount()).toBe(2);
  expectEqualToReopened(replica);
});

test("remote updates wait for the end of a composition", () => {
  const [writer, composer] = openPair("one two");
  composer.delegate.isComposing = () => true;
  splitAt("two")(writer);
  composer.receiveUpdates([writer.encodeState()]);
  insertAfter("two", "日本")(composer);
  expect(formatDocument(composer.state.doc)).toBe("one two日本");
  composer.delegate.isComposing = () => false;
  composer.flushUpdates();
  expect(formatDocument(composer.state.doc)).toBe("one  / two日本");
});

test("a remote edit keeps a pending mark", () => {
  const [writer, reader] = openPair("a / b");
  pressKey("Mod-b")(reader);
  insertAfter("b", "c")(writer);
  reader.receiveUpdates([writer.encodeState()]);
  typeText("x")(reader);
  expect(formatDocument(reader.state.doc)).toBe("<bold>x</bold>a / bc");
});

test("an update that throws is reported, so that the host reopens the document", () => {
  const [, reader] = openPair("a");
  let failureCount = 0;
  reader.delegate.onModelFailure = () => failureCount++;
  reader.receiveUpdates([new Uint8Array([9, 9, 9])]);
  expect(failureCount).toBe(1);
});

describe("content from a newer version", () => {
  const date = { insert: { inline: "date", attrs: { day: 7 } } };
  const blocks = [
    {
      type: "heading",
      props: { level: 4, color: "red" },
      runs: [{ insert: "a" }, { insert: "b", attributes: { glow: true } }, date],
    },
    { type: "aside", props: { tone: "warm" }, runs: [{ insert: "text" }] },
    { type: "poll", props: { options: ["yes", "no"] }, runs: null },
  ];

  test("shows as placeholders", () => {
    expect(formatDocument(openReplica(blocks).state.doc)).toBe(
      "h1:ab{unknown_inline} / unknown: / unknown:",
    );
  });

  test("survives edits in and around it", () => {
    const replica = openReplica(blocks);
    for (const action of [insertAfter("a", "!"), addMark("b", "bold"), splitAt("b")])
      action(replica);
    expect(readContent(replica.model).blocks).toMatchObject([
      { props: blocks[0].props, runs: [{ insert: "a!" }] },
      { runs: [{ insert: "b", attributes: { glow: true, bold: true } }, date] },
      blocks[1],
      blocks[2],
    ]);
  });

  test("is restored by undoing its deletion", () => {
    const replica = openReplica(blocks);
    for (const action of [pressKey("Mod-a"), pressKey("Backspace"), undoEdit]) action(replica);
    expect(readContent(replica.model).blocks).toMatchObject(blocks);
  });
});
