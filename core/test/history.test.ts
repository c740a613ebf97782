import { describe, expect, test } from "vitest";
import * as Y from "yjs";
import { DEFAULT_PAGE_PROPS, getBlockText } from "../src/blocks";
import { decodeSnapshot, encodeSnapshot, highlightChanges } from "../src/history";
import { createId } from "../src/ids";
import {
  createAnchor,
  createSeededRandom,
  encodeContent,
  formatCellId,
  insertBlocks,
  openDocumentModel,
  readContent,
  resolveAnchor,
  restoreContent,
  setTitle,
} from "../src/model";

const createParagraph = (text) => ({ type: "paragraph", props: {}, runs: [{ insert: text }] });
const createTable = () => ({
  type: "table",
  props: {},
  runs: null,
  table: {
    columns: [{}, {}],
    rows: ["a", "b"].map((text) => ({ cells: [[{ insert: text }], []] })),
  },
});

function createModel(items, options?) {
  const blocks = items.map((item) => (typeof item === "string" ? createParagraph(item) : item));
  return openDocumentModel(
    [encodeContent({ title: "Trip", page: DEFAULT_PAGE_PROPS, blocks }, options)],
    options,
  );
}

const readTexts = (model) => readContent(model).blocks.map(getBlockText);

function applyRandomEdit(model, random) {
  const pickIndex = (length) => Math.floor(random() * length);
  const ids = model.getBlockIds();
  if (ids.length < 2)
    return insertBlocks(model, [createParagraph("new words here"), createTable()], null);
  const index = pickIndex(ids.length);
  const id = ids[index];
  const block = model.readBlock(id);
  const offset = pickIndex(getBlockText(block).length + 1);
  const textEdits = [
    () => model.insertText(id, offset, "more 語 text "),
    () =>
      model.insertText(id, offset, {
        inline: "page_mention",
        attrs: { documentId: String(offset) },
      }),
    () => model.deleteText(id, offset, offset + 4),
    () => model.formatText(id, offset, offset + 6, { bold: random() < 0.7 || null }),
    () => model.splitBlock(id, offset),
    () => index > 0 && model.readBlock(ids[index - 1]).runs && model.joinBlocks(ids[index - 1], id),
    () => model.setType(id, "checklist"),
  ];
  const tableEdits = [
    () => model.setTableRows(id, [undefined, block.table.rows[0].id]),
    () => model.setTableColumns(id, [{ width: 90 }, block.table.columns.at(-1)]),
    () =>
      model.insertText(
        formatCellId({
          tableId: id,
          rowId: block.table.rows[0].id,
          columnId: block.table.columns[0].id,
        }),
        0,
        "cell ",
      ),
  ];
  const edits = [
    ...(block.table ? tableEdits : textEdits),
    () => model.deleteBlock(id),
    () => model.moveBlocks([id], null),
    () => model.setProp(id, "indent", 1 + pickIndex(3)),
    () => insertBlocks(model, [createParagraph("another block")], id),
    () => setTitle(model, `Trip ${offset}`),
  ];
  edits[pickIndex(edits.length)]();
}

describe("restoring", () => {
  test("gives each earlier state back, block ids included, after any edits", () => {
    for (let seed = 1; seed <= 150; seed++) {
      const random = createSeededRandom(seed);
      const model = createModel(["one two three", "four five", createTable(), "six"], { random });
      const states = Array.from({ length: 4 }, () => {
        for (let count = 0; count < 10; count++) applyRandomEdit(model, random);
        return readContent(model);
      });
      for (const index of [1, 3, 0, 2]) {
        restoreContent(model, states[index]);
        const reopened = openDocumentModel([Y.encodeStateAsUpdate(model.doc)]);
        expect(readContent(reopened), `seed ${seed}`).toEqual(states[index]);
      }
    }
  });

  test("keeps words typed concurrently, also into a block that it removes", () => {
    const model = createModel(["Book the flights"]);
    const saved = readContent(model);
    const [firstId] = model.getBlockIds();
    model.insertText(firstId, 9, "cheap ");
    const [addedId] = insertBlocks(model, [createParagraph("Later")], firstId);
    const collaborator = openDocumentModel([Y.encodeStateAsUpdate(model.doc)]);

    restoreContent(model, saved);
    collaborator.insertText(firstId, 22, " today");
    collaborator.insertText(addedId, 5, "Hotel");
    model.applyUpdate(Y.encodeStateAsUpdate(collaborator.doc));
    expect(readTexts(model)).toEqual(["Book the flights today", "Hotel"]);
  });

  test.each([
    [
      "rewritten around them",
      (model, [, id]) => {
        model.deleteText(id, 0, 9);
        model.insertText(id, 4, " with four more words");
      },
    ],
    ["split off", (model, [, id]) => model.splitBlock(id, 2)],
    ["joined onto another block", (model, [firstId, id]) => model.joinBlocks(firstId, id)],
    ["moved", (model, [, id]) => model.moveBlocks([id], null)],
  ])("leaves an anchor on words that were %s", (_name, edit) => {
    const model = createModel(["Lisbon", "a little flat"]);
    const saved = readContent(model);
    const position = { id: model.getBlockIds()[1], offset: 9 };
    const anchor = createAnchor(model, position, "after");
    const endAnchor = createAnchor(model, { ...position, offset: 13 }, "before");
    edit(model, model.getBlockIds());
    restoreContent(model, saved);
    expect(resolveAnchor(model, anchor)).toEqual(position);
    expect(resolveAnchor(model, endAnchor)).toEqual({ ...position, offset: 13 });
  });
});

test("highlighting marks whole words, and puts a removed block back where it was", () => {
  const model = createModel(["Take the tram", "Gone", "End"]);
  const previous = readContent(model);
  const [firstId, secondId] = model.getBlockIds();
  model.deleteText(firstId, 12, 13);
  model.insertText(firstId, 12, "in");
  model.deleteBlock(secondId);
  const { blocks } = highlightChanges(previous, readContent(model));
  const formatRun = ({ insert, attributes }) =>
    attributes.highlight ? `[${attributes.highlight.color} ${insert}]` : insert;
  expect(blocks.map(({ runs }) => runs.map(formatRun).join(""))).toEqual([
    "Take the [red tram][green train]",
    "[red Gone]",
    "End",
  ]);
});

describe("a snapshot", () => {
  const content = readContent(createModel(["Olá 😀", createTable()]));

  test("decodes to its content", () => {
    expect(decodeSnapshot(encodeSnapshot(createId(), content).snapshot)).toEqual(content);
  });

  test.each([
    ["is not deflated", "AAAA"],
    [
      "has a malformed block",
      encodeSnapshot(createId(), { ...content, blocks: [{ id: "a" }] }).snapshot,
    ],
    [
      "repeats an id",
      encodeSnapshot(createId(), { ...content, blocks: [content.blocks[0], content.blocks[0]] })
        .snapshot,
    ],
  ])("that %s is rejected", (_name, snapshot) => {
    expect(decodeSnapshot(snapshot)).toBeNull();
  });
});
