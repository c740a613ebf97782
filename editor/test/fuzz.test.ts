// Three replicas edit a small document at random, so that most edits conflict.
// FUZZ_SEEDS sets the number of seeds for each mode.
import { createSeededRandom, projectDocument, trackProjection } from "@sheaf/core/model";
import { EditorState } from "prosemirror-state";
import { describe, expect, test } from "vitest";
import { listBlocks } from "../src/document/block-queries";
import { schema } from "../src/schema";
import { restoreBlocks } from "./support/actions";
import { encodeDocument } from "./support/notation";
import { addRandomEdit, countTokens, createTokenGenerator } from "./support/random-edits";
import { expectEqualToReopened, Replica, syncReplicas } from "./support/replica";

const SEEDS = Array.from({ length: Number(process.env.FUZZ_SEEDS ?? 8) }, (_, seed) => seed);
const STEP_COUNT = 100;

describe.each([
  ["single edits", {}],
  ["tables and reordered delivery", { hasTable: true, reordersUpdates: true }],
  ["several edits in a transaction", { combinesEdits: true }],
  ["undo and redo", { hasTable: true, reordersUpdates: true, usesHistory: true }],
  ["restored versions", { restoresVersions: true }],
])("%s", (_name, mode) => {
  test.each(SEEDS)("seed %i converges and keeps every token once", (seed) => runFuzz(seed, mode));
});

/** Records what users inserted and deleted, as their own editors showed it. */
class TokenLog {
  inserted = new Set();
  deleted = new Set();
  /** Inserted again by an undo or a restore, so two replicas may each have added a copy. */
  copied = new Set();
  insertedByReplica = new Map();

  recordChange(replica, kind, change) {
    if (!this.insertedByReplica.has(replica)) this.insertedByReplica.set(replica, new Set());
    const ownTokens = this.insertedByReplica.get(replica);
    const before = countTokens(replica.state.doc);
    change();
    const after = countTokens(replica.state.doc);
    for (const [token, count] of before) {
      if ((after.get(token) ?? 0) < count) this.deleted.add(token);
      if (kind === "history" && !after.has(token))
        expect(ownTokens, "undo removes only own text").toContain(token);
    }
    for (const [token, count] of after) {
      const isAdded = count > (before.get(token) ?? 0);
      if (isAdded) [this.inserted, ownTokens].forEach((tokens) => tokens.add(token));
      if (kind === "restore" || (kind === "history" && isAdded)) this.copied.add(token);
    }
  }

  expectPreserved(doc) {
    const counts = countTokens(doc);
    expect(
      [...counts.keys()].filter((token) => !this.inserted.has(token)),
      "corrupted",
    ).toEqual([]);
    const tokens = [...this.inserted];
    expect(
      tokens.filter((token) => !this.deleted.has(token) && !counts.has(token)),
      "lost",
    ).toEqual([]);
    const isDuplicated = (token) =>
      !this.copied.has(token) && counts.get(token) > (this.deleted.has(token) ? 0 : 1);
    expect(tokens.filter(isDuplicated), "duplicated").toEqual([]);
  }
}

/** Returns a check that the deltas so far add up to a full projection. */
function createProjectionCheck({ model }) {
  const indexRows = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
  const takeDelta = trackProjection(model);
  let { summary } = projectDocument(model);
  const rowsById = indexRows(projectDocument(model).rows);
  return () => {
    const delta = takeDelta();
    summary = delta.summary ?? summary;
    for (const id of delta.removedBlockIds) delete rowsById[id];
    Object.assign(rowsById, indexRows(delta.changedRows));
    const rows = Object.values(rowsById).sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
    expect({ summary, rows }).toEqual(projectDocument(model));
  };
}

function serializeWithout(doc, ignoredFields) {
  const nodes = listBlocks(doc).map(({ node }) => node);
  return JSON.stringify(nodes.length ? nodes : [schema.node("paragraph")], (field, value) =>
    ignoredFields.includes(field) ? undefined : value,
  );
}

/** Neither the chunk edges nor the round trip through the model may change the result. */
function applyRandomEdits(replica, seeds, firstTokenIndex) {
  const buildTransaction = ({ tr }) => {
    const createToken = createTokenGenerator(firstTokenIndex);
    for (const seed of seeds) addRandomEdit(tr, seed, createToken, seeds.length === 1);
    return tr;
  };
  const serialize = (doc) => serializeWithout(doc, ["id", "columnId"]);
  const doc = schema.node("doc", null, schema.node("chunk", null, replica.blocks));
  const expected = serialize(buildTransaction(EditorState.create({ doc })).doc);
  const tr = buildTransaction(replica.state);
  expect(serialize(tr.doc), "with chunks").toBe(expected);
  replica.dispatch(tr);
  expect(serialize(replica.state.doc), "after the model").toBe(expected);
}

/** Marks are not compared, because Yjs does not always restore them exactly. */
function expectReversible(replica, docBefore, log) {
  const serialize = (doc) =>
    serializeWithout(EditorState.create({ doc }).tr.removeMark(0, doc.content.size).doc, []);
  const docAfter = replica.state.doc;
  replica.applyHistoryStep("undo");
  expect(serialize(replica.state.doc), "after undo").toBe(serialize(docBefore));
  replica.applyHistoryStep("redo");
  expect(serialize(replica.state.doc), "after redo").toBe(serialize(docAfter));
  const tokensBefore = countTokens(docBefore);
  for (const token of countTokens(docAfter).keys())
    if (!tokensBefore.has(token)) log.copied.add(token);
}

function runFuzz(seed, mode) {
  const random = createSeededRandom(seed);
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const source = `??? / ????? / ????? / ${mode.hasTable ? "table:??,??;??,?? / " : ""}????? / ???`;
  const update = encodeDocument(source.replace(/\?/g, createTokenGenerator(0)), seed);
  const replicas = [2, 3, 4].map((clientId) => new Replica(update, { clientId, seed }));
  const projectionChecks = new Map(
    replicas.map((replica) => [replica, createProjectionCheck(replica)]),
  );
  const log = new TokenLog();
  log.inserted = new Set(countTokens(replicas[0].state.doc).keys());
  const updates = [];
  const versions = [replicas[0].blocks];
  for (const { model } of replicas)
    model.doc.on("update", (each, origin) => origin === "remote" || updates.push(each));

  for (let step = 1; step <= STEP_COUNT; step++) {
    const replica = pickItem(replicas);
    const choice = random();
    if (choice < 0.15) {
      replica.receiveUpdates([pickItem(replicas).encodeState()]);
    } else if (mode.reordersUpdates && choice < 0.25 && updates.length) {
      replica.receiveUpdates(Array.from({ length: 5 }, () => pickItem(updates.slice(-15))));
    } else if (mode.usesHistory && choice > 0.85) {
      log.recordChange(replica, "history", () =>
        replica.applyHistoryStep(pickItem(["undo", "undo", "redo"])),
      );
    } else if (mode.restoresVersions && choice > 0.96) {
      log.recordChange(replica, "restore", () => restoreBlocks(pickItem(versions))(replica));
    } else {
      const { doc } = replica.state;
      const { undoManager } = replica.history;
      const undoDepth = undoManager.undoStack.length;
      const seeds = Array.from(
        { length: mode.combinesEdits ? pickItem([1, 2, 4]) : 1 },
        () => random() * 2 ** 32,
      );
      versions.push(replica.blocks);
      log.recordChange(replica, "edit", () => applyRandomEdits(replica, seeds, step * 100));
      if (mode.usesHistory && undoManager.undoStack.length > undoDepth && random() < 0.15)
        expectReversible(replica, doc, log);
    }
    expectEqualToReopened(replica);
    projectionChecks.get(replica)();
  }
  syncReplicas(...replicas);
  log.expectPreserved(replicas[0].state.doc);
}
