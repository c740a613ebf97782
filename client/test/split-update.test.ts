import { createSeededRandom, openDocumentModel, readContent } from "@sheaf/core/model";
import { expect, test, vi } from "vitest";
import { openModelInSteps } from "../src/transfer/content-reader";
import { splitUpdate } from "../src/transfer/split-update";

/** The snapshot of a document that three clients edited in turn. */
function generateSnapshot(seed) {
  const random = createSeededRandom(seed);
  const nextInteger = (bound) => Math.floor(random() * bound);
  const model = openDocumentModel([], { random });
  const paragraph = { type: "paragraph", props: {}, runs: [{ insert: "Olá 日本語, some words" }] };
  for (let step = 0; step < 60; step++) {
    model.doc.clientID = 1 + nextInteger(3);
    model.placeBlocks([paragraph], null);
    const id = model.getBlockIds()[nextInteger(model.getBlockCount())];
    model.insertText(id, 0, "typed text ", { italic: true });
    model.formatText(id, nextInteger(5), 9, { bold: random() < 0.5 || null });
    if (random() < 0.3) model.splitBlock(id, 4);
    if (random() < 0.3) model.deleteText(id, 1, 3);
  }
  return model.encodeState();
}

test.each([1, 2, 3])("with seed %i, a snapshot reads the same in parts", async (seed) => {
  const snapshot = generateSnapshot(seed);
  const checkpoint = vi.fn();
  const model = await openModelInSteps([snapshot], checkpoint, 20);
  expect(checkpoint.mock.calls.length).toBeGreaterThan(300);
  expect(readContent(model)).toEqual(readContent(openDocumentModel([snapshot])));
});

test("no part waits for a later one", () => {
  const model = openDocumentModel([]);
  const parts = [...splitUpdate(generateSnapshot(1), 100)].filter(Boolean);
  expect(parts.length).toBeGreaterThan(60);
  for (const part of parts) {
    expect([model.applyUpdate(part), model.doc.store.pendingStructs]).toEqual([true, null]);
  }
});

test("a corrupt update is skipped, as when a document is opened", async () => {
  const snapshot = generateSnapshot(1);
  const model = await openModelInSteps(
    [new Uint8Array(99).fill(255), snapshot],
    async () => {},
    20,
  );
  expect(readContent(model)).toEqual(readContent(openDocumentModel([snapshot])));
});
