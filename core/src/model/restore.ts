// Restoring is a forward edit. Blocks keep their ids and unchanged words keep their characters,
// so concurrent typing and anchors survive.
import {
  getRunLength,
  type Block,
  type DocumentContent,
  type JsonObject,
  type Run,
} from "../blocks";
import { findLongestIncreasing, findRanges } from "../sequences";
import type { TextPosition } from "./anchors";
import { setPageProps, setTitle } from "./content";
import type { DocumentModel } from "./document-model";
import { isSameJson } from "./json";
import { formatCellId } from "./table-records";
import { diffWords, sliceRuns, type TextChange } from "./word-diff";

type ContentRestorer = (model: DocumentModel, id: string, saved: Block) => void;

/** By block type, for content that is neither props nor the block's own text. */
const CONTENT_RESTORERS = new Map<string, ContentRestorer>([
  ["table", restoreTable],
  ["whiteboard", (model, id, { elements }) => model.getWhiteboard(id).replaceElements(elements)],
]);

/** Applies the result of `diffWords` to the text that begins at `start`. */
export function applyTextChanges(
  model: DocumentModel,
  start: TextPosition,
  changes: readonly TextChange[],
): void {
  const { id } = start;
  let { offset } = start;
  for (const change of changes) {
    for (const run of change.runs) {
      const length = getRunLength(run);
      if (change.kind === "added") model.insertText(id, offset, run.insert, run.attributes);
      if (change.kind === "removed") model.deleteText(id, offset, offset + length);
      else offset += length;
    }
  }
}

/** Makes the text `id`, of a block or a cell, equal `runs`. */
function restoreText(model: DocumentModel, id: string, runs: readonly Run[]): void {
  const currentRuns = model.readRuns(id);
  if (isSameJson(currentRuns, runs)) return;
  applyTextChanges(model, { id, offset: 0 }, diffWords(currentRuns, runs));
  restoreMarks(model, id, runs);
}

function restoreMarks(model: DocumentModel, id: string, runs: readonly Run[]): void {
  const currentRuns = model.readRuns(id);
  let offset = 0;
  for (const run of runs) {
    for (const currentRun of sliceRuns(currentRuns, offset, offset + getRunLength(run))) {
      const changes = diffFields(currentRun.attributes ?? {}, run.attributes ?? {});
      const end = offset + getRunLength(currentRun);
      if (Object.keys(changes).length > 0) model.formatText(id, offset, end, changes);
      offset = end;
    }
  }
}

/** The values that turn `current` into `saved`. Null removes a field. */
function diffFields(current: JsonObject, saved: JsonObject): JsonObject {
  const names = Object.keys({ ...current, ...saved });
  const changedNames = names.filter((name) => !isSameJson(current[name], saved[name]));
  return Object.fromEntries(changedNames.map((name) => [name, saved[name] ?? null]));
}

function restoreTable(model: DocumentModel, tableId: string, { table }: Block): void {
  if (!table) return;
  // A deleted row or column keeps its order key, and returns under its id once it is flagged.
  for (const { id } of [...table.columns, ...table.rows])
    model.store.setField(tableId, `on/${id}`, true);
  const columnIds = model.setTableColumns(tableId, table.columns);
  const rowIds = model.setTableRows(
    tableId,
    table.rows.map((row) => row.id),
  );
  rowIds.forEach((rowId, rowIndex) => {
    columnIds.forEach((columnId, columnIndex) => {
      const runs = table.rows[rowIndex]?.cells[columnIndex] ?? [];
      restoreText(model, formatCellId({ tableId, rowId, columnId }), runs);
    });
  });
}

/** Gives saved blocks that were since joined onto another their own characters back. */
function undoJoins(model: DocumentModel, savedIds: Set<string>): void {
  const { store } = model;
  for (const [id, at] of store.layout.getInferredPlacements()) store.setField(id, "at", at);
  for (const id of savedIds) {
    const link = store.layout.findBlock(id)?.pieces.find((piece) => piece.id === id)?.link;
    // Without a key, the piece is a split that was undone.
    if (link?.continuesBlock) store.setField(id, "at", link.key ?? true);
  }
}

/** Joins blocks that were since split off a saved block onto it again. */
function undoSplits(model: DocumentModel, savedIds: Set<string>): void {
  for (const id of model.getBlockIds()) {
    if (savedIds.has(id) || !model.hasBlock(id)) continue;
    let origin = model.store.getBlock(id).pieces[0]?.predecessor;
    while (origin && !savedIds.has(model.store.getBlock(origin.id).id)) origin = origin.predecessor;
    if (origin) model.joinBlocks(model.store.getBlock(origin.id).id, id);
  }
}

/** Revives and rewrites the block that `saved` names. Returns its id, or null if there is none. */
function restoreBlock(model: DocumentModel, saved: Block): string | null {
  const { id, type, props, runs } = saved;
  if (!id || model.store.layout.findBlock(id)?.id !== id) return null;
  const current = model.readBlock(id);
  if (runs ? !current.runs : current.type !== type) return null;

  model.setType(id, type);
  for (const [name, value] of Object.entries(diffFields(current.props, props))) {
    model.setProp(id, name, value);
  }
  if (runs) restoreText(model, id, runs);
  CONTENT_RESTORERS.get(type)?.(model, id, saved);
  return model.hasBlock(id) ? id : null;
}

/** Creates the `Block`s of `items`, and moves as few of the existing ids as possible. */
function restoreOrder(model: DocumentModel, items: (string | Block)[]): void {
  const unmoved = findLongestIncreasing(
    items.map((item) => (typeof item === "string" ? model.getBlockIndex(item) : undefined)),
  );
  for (const [from, to] of findRanges(items.length, (index) => !unmoved.has(index))) {
    const previous = items[from - 1];
    model.placeBlocks(items.slice(from, to), typeof previous === "string" ? previous : null);
  }
}

/** Edits the document until it reads as `content`, whose block ids must be unique. */
export function restoreContent(model: DocumentModel, content: DocumentContent): void {
  model.transact(() => {
    setTitle(model, content.title);
    setPageProps(model, content.page);
    const savedIds = new Set(content.blocks.flatMap(({ id }) => id ?? []));
    undoJoins(model, savedIds);
    undoSplits(model, savedIds);

    const items = content.blocks.map((block) => restoreBlock(model, block) ?? block);
    const keptItems = new Set(items);
    for (const id of model.getBlockIds()) {
      if (!keptItems.has(id)) model.deleteBlock(id);
    }
    restoreOrder(model, items);
  });
}
