import { expect, test } from "vitest";
import { createListNumberer } from "../src/plugins/numbering";
import { deleteBlock } from "./support/actions";
import { openReplica } from "./support/replica";

const SOURCE =
  "numbered:a / .numbered:b / ..c / .numbered:d / numbered:e / .numbered:f / g / numbered:h";

test.each([1, 2, 3, 32])("numbers continue across chunks of %i blocks", (chunkSize) => {
  const { doc } = openReplica(SOURCE, { chunkSize }).state;
  expect(createListNumberer()(doc.children).flat()).toEqual([1, 1, null, 2, 2, 1, null, 1]);
});

test("an unchanged chunk is renumbered after an edit before it", () => {
  const replica = openReplica("numbered:a / numbered:b / numbered:c / numbered:d", {
    chunkSize: 2,
  });
  const numberChunks = createListNumberer();
  numberChunks(replica.state.doc.children);
  deleteBlock("a")(replica);
  expect(numberChunks(replica.state.doc.children).flat()).toEqual([1, 2, 3]);
});
