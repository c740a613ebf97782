import { Transform } from "prosemirror-transform";
import { describe, expect, test } from "vitest";
import { chooseChunkSize, groupDocument, rebalanceChunks } from "../src/document/chunks";
import { schema } from "../src/schema";

describe.each([1, 31, 32, 33, 100, 5184, 10_000, 50_000])("a document of %i blocks", (count) => {
  const size = chooseChunkSize(count);
  const ids = Array.from({ length: count }, (_, index) => String(index));
  const blocks = ids.map((id) => schema.node("paragraph", { id }));
  const chunks = groupDocument(schema, blocks, size);

  test("opens with every block, in order", () => {
    expect(chunks.flatMap((chunk) => chunk.children.map(({ attrs }) => attrs.id))).toEqual(ids);
  });

  test("opens with chunks that an edit need not rebalance", () => {
    const tr = new Transform(schema.topNodeType.create(null, chunks));
    rebalanceChunks(tr, size);
    expect(tr.steps).toEqual([]);
  });
});
