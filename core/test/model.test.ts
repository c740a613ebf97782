import { describe, expect, test } from "vitest";
import * as Y from "yjs";
import { DEFAULT_PAGE_PROPS, getBlockText } from "../src/blocks";
import {
  captureUpdate,
  createAnchor,
  createSeededRandom,
  createUndoManager,
  encodeCompactState,
  encodeContent,
  FIRST_SEED_CLIENT_ID,
  insertBlocks,
  MALFORMED_TYPE,
  openDocumentModel,
  projectDocument,
  projectSummary,
  readContent,
  readTitle,
  resolveAnchor,
  setPageProps,
  setTitle,
  trackProjection,
  validateUpdate,
} from "../src/model";

const createParagraph = (insert) => ({ type: "paragraph", props: {}, runs: [{ insert }] });
const readTexts = (model) => readContent(model).blocks.map(getBlockText);

function encodeBlocks(blocks, title = "") {
  const options = { clientId: 1, random: createSeededRandom(1) };
  return encodeContent({ title, page: DEFAULT_PAGE_PROPS, blocks }, options);
}

const BASE_UPDATE = encodeBlocks(["one two", "three"].map(createParagraph), "Plan");
const openBase = (clientId = 2) =>
  openDocumentModel([BASE_UPDATE], { clientId, random: createSeededRandom(clientId) });
const sendState = (from, to) => to.applyUpdate(Y.encodeStateAsUpdate(from.doc));

describe("a compact state", () => {
  function createEditedModel() {
    const model = openBase(FIRST_SEED_CLIENT_ID + 5);
    const [id] = model.getBlockIds();
    model.insertText(id, 3, " 😀 日本", { link: { href: "tel:1" } });
    model.deleteText(id, 0, 1);
    model.splitBlock(id, 2);
    return model;
  }

  test("opens as the same document", () => {
    const model = createEditedModel();
    const opened = openDocumentModel([encodeCompactState(model.doc)]);
    expect(opened.encodeState()).toEqual(model.encodeState());
  });

  test("does not keep the text that a later update deletes", () => {
    const model = openBase();
    const state = encodeCompactState(model.doc);
    const deletion = captureUpdate(model, () => model.deleteBlock(model.getBlockIds()[1]));
    const bytes = openDocumentModel([state, deletion]).encodeState();
    expect(new TextDecoder().decode(bytes)).not.toContain("three");
  });

  test("merges into an open document", () => {
    const [model, replica] = [createEditedModel(), openBase()];
    replica.applyUpdate(encodeCompactState(model.doc));
    expect(readContent(replica)).toEqual(readContent(model));
  });

  test("is refused as an update from another device", () => {
    expect(validateUpdate(encodeCompactState(openBase().doc))).toMatch(/not in the Yjs format/);
  });
});

describe("content", () => {
  test("blocks inserted at one position stay in order, with short ids", () => {
    const model = openBase();
    const texts = Array.from({ length: 300 }, (_, index) => String(index));
    for (const text of texts) insertBlocks(model, [createParagraph(text)], model.getBlockIds()[0]);
    const reopened = openDocumentModel([model.encodeState()]);
    expect(readTexts(reopened)).toEqual(["one two", ...texts.toReversed(), "three"]);
    expect(reopened.getBlockIds().filter((id) => id.length > 32)).toEqual([]);
  });

  test("round-trips through an update", () => {
    const runs = [
      { insert: "a", attributes: { link: { href: "tel:1" } } },
      { insert: { inline: "hard_break", attrs: {} } },
      { insert: "b" },
    ];
    const table = { columns: [{ width: 90 }, { align: "right" }], rows: [{ cells: [runs, []] }] };
    const content = {
      title: "Plan 😀",
      page: { icon: "🌊", cover: "hills", style: "tide" },
      blocks: [
        { type: "heading", props: { level: 2, indent: 1 }, runs },
        { type: "code_block", props: {}, runs: [{ insert: "a\n" }] },
        { type: "table", props: {}, runs: null, table },
        { type: "poll", props: { options: ["yes"] }, runs: null },
      ],
    };
    expect(readContent(openDocumentModel([encodeContent(content)]))).toMatchObject(content);
  });

  test("a write that changes nothing gives no update", () => {
    const model = openBase();
    const update = captureUpdate(model, () => {
      setTitle(model, "Plan");
      setPageProps(model, DEFAULT_PAGE_PROPS);
      model.setProp(model.getBlockIds()[0], "indent", null);
    });
    expect(update).toBeNull();
  });

  test("concurrent title edits merge", () => {
    const [left, right] = [openBase(2), openBase(3)];
    setTitle(left, "My Plan");
    setTitle(right, "Plan B");
    sendState(left, right);
    expect(readTitle(right)).toBe("My Plan B");
  });

  test("a title edit keeps surrogate pairs intact", () => {
    const model = openBase();
    setTitle(model, "😀");
    setTitle(model, "😁😀");
    expect(readTitle(model)).toBe("😁😀");
  });

  test("deleting a block removes its content props from the stored state", () => {
    const model = openDocumentModel([
      encodeBlocks([{ type: "page_link", props: { documentId: "secret" }, runs: null }]),
    ]);
    model.deleteBlock(model.getBlockIds()[0]);
    expect(Buffer.from(Y.encodeStateAsUpdate(model.doc)).includes("secret")).toBe(false);
  });
});

test("an anchor follows its character through a split and a join", () => {
  const model = openBase();
  const [firstId, secondId] = model.getBlockIds();
  const anchor = JSON.parse(
    JSON.stringify(createAnchor(model, { id: firstId, offset: 5 }, "after")),
  );
  model.joinBlocks(secondId, model.splitBlock(firstId, 4));
  expect(resolveAnchor(model, anchor)).toEqual({ id: secondId, offset: "threet".length });
});

test("undo reverts only local edits", () => {
  const [local, remote] = [openBase(2), openBase(3)];
  const undoManager = createUndoManager(local);
  setTitle(local, "My Plan");
  setTitle(remote, "Plan B");
  sendState(remote, local);
  undoManager.undo();
  expect(readTitle(local)).toBe("Plan B");
});

describe("the projection", () => {
  test("of a keystroke has one row", () => {
    const model = openDocumentModel([encodeBlocks(Array(100).fill(createParagraph("a")))]);
    const takeDelta = trackProjection(model);
    const id = model.getBlockIds()[70];
    model.insertText(id, 1, "b");
    expect(takeDelta()).toMatchObject({
      summary: null,
      changedRows: [{ id, text: "ab" }],
      removedBlockIds: [],
    });
  });

  test("lists each linked page once", () => {
    const mention = { insert: { inline: "page_mention", attrs: { documentId: "a" } } };
    const blocks = [
      { type: "paragraph", props: {}, runs: [mention, mention] },
      { type: "page_link", props: { documentId: "b" }, runs: null },
    ];
    const { rows } = projectDocument(openDocumentModel([encodeBlocks(blocks)]));
    expect(rows.map((row) => row.linkedDocumentIds)).toEqual([["a"], ["b"]]);
  });

  test("shortens a preview between code points", () => {
    const model = openDocumentModel([encodeBlocks([createParagraph("a" + "😀".repeat(200))])]);
    expect(projectSummary(model).preview[0].text).toBe("a" + "😀".repeat(59));
  });
});

describe("malformed content", () => {
  /** Applies `corrupt` to a plain Y.Doc, and its update to an open model. */
  function receiveCorruption(corrupt) {
    const model = openBase();
    const [id] = model.getBlockIds();
    const splitId = model.splitBlock(id, 4);
    const doc = new Y.Doc();
    Y.applyUpdate(doc, Y.encodeStateAsUpdate(model.doc));
    const records = doc.getMap("blocks");
    corrupt({ doc, records, id, splitId, text: records.get(id) });
    model.getBlockIds();
    model.applyUpdate(Y.encodeStateAsUpdate(doc));
    return model;
  }

  describe.each([
    ["a record that is a number", ({ records }) => records.set("bad", 7)],
    ["a replaced record", ({ records, id }) => records.set(id, new Y.Array())],
    ["a replaced record of a split", ({ records, splitId }) => records.set(splitId, "x")],
    ["a deleted record", ({ records, id }) => records.delete(id)],
    ["an invalid id", ({ records }) => records.set("a/b", new Y.Map())],
    ["a stream replaced by a map", ({ records, id }) => records.set(id, new Y.Map())],
    [
      "a split with its own stream",
      ({ records, splitId }) => records.set(splitId, new Y.Text("x")),
    ],
    ["a field named __proto__", ({ text }) => text.setAttribute("__proto__", { "p/indent": 1 })],
    ["a type that is a number", ({ text }) => text.setAttribute("type", 7)],
    ["a text block typed as a table", ({ text }) => text.setAttribute("type", "table")],
    ["an invalid order key", ({ text }) => text.setAttribute("key", "z1")],
    [
      "a join onto itself",
      ({ text, id }) => text.setAttribute("at", { after: `$${id}`, key: "a0V" }),
    ],
    ["a prop that is a bigint", ({ text }) => text.setAttribute("p/indent", [1n])],
    ["a mark with a wrong value", ({ text }) => text.format(0, 2, { link: { href: 7 } })],
    ["an embedded shared type", ({ text }) => text.insertEmbed(1, new Y.Map())],
    ["a repeated marker", ({ text, splitId }) => text.insertEmbed(1, { marker: splitId })],
    ["a marker that names its owner", ({ text, id }) => text.insertEmbed(1, { marker: id })],
    ["a deleted marker", ({ text }) => text.delete(4, 1)],
    ["invalid page props", ({ doc }) => doc.getMap("page").set("style", new Y.Text())],
  ])("with %s", (_name, corrupt) => {
    test("reads the same incrementally as after opening", () => {
      const model = receiveCorruption(corrupt);
      const reopened = openDocumentModel([Y.encodeStateAsUpdate(model.doc)]);
      expect(JSON.stringify(projectDocument(model))).toBe(
        JSON.stringify(projectDocument(reopened)),
      );
      expect(readTexts(model)).toContain("three");
    });

    test("remains editable", () => {
      const model = receiveCorruption(corrupt);
      const ids = model.getBlockIds();
      for (const id of ids) insertBlocks(model, [createParagraph("new")], id);
      for (const id of ids) model.moveBlocks([id], null);
      for (const id of ids) model.deleteBlock(id);
      expect(readTexts(model)).toEqual(ids.map(() => "new"));
    });
  });

  test("reads as a placeholder block", () => {
    const model = receiveCorruption(({ records }) => records.set("bad", 7));
    expect(model.readBlock("bad")).toEqual({
      id: "bad",
      type: MALFORMED_TYPE,
      props: {},
      runs: null,
    });
  });
});

describe("corrupted updates", () => {
  const editor = openBase();
  const [id] = editor.getBlockIds();
  const validUpdate = captureUpdate(editor, () => {
    editor.insertText(editor.splitBlock(id, 2), 1, "new", { bold: true });
    editor.deleteText(id, 0, 1);
  });
  const random = createSeededRandom(0);
  const corruptedUpdates = Array.from({ length: 1000 }, () =>
    validUpdate.with(Math.floor(random() * validUpdate.length), Math.floor(random() * 256)),
  );

  test("validation accepts a real update", () => {
    expect([BASE_UPDATE, validUpdate].map(validateUpdate)).toEqual([null, null]);
  });

  test("validation refuses a truncated update", () => {
    expect(validateUpdate(validUpdate.slice(0, 20))).toBe("The update is not in the Yjs format");
  });

  test("validation refuses each one that throws when applied", () => {
    const throwing = corruptedUpdates.filter((update) => !openBase(3).applyUpdate(update));
    expect(throwing.length).toBeGreaterThan(100);
    expect(throwing.filter((update) => validateUpdate(update) === null)).toEqual([]);
  });

  test("none stops a document from opening", () => {
    for (const update of corruptedUpdates) {
      expect(() => projectDocument(openDocumentModel([BASE_UPDATE, update]))).not.toThrow();
    }
  });

  test("opening applies the updates after one that throws", () => {
    const model = openDocumentModel([BASE_UPDATE, validUpdate.slice(0, -1), validUpdate]);
    expect(readTexts(model)).toEqual(readTexts(editor));
  });
});
