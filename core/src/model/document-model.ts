import * as Y from "yjs";
import type { Block, Json, JsonObject, Marks, Run, TableContent } from "../blocks";
import type { RandomSource } from "./keys";
import { applyAndPrune } from "./nesting";
import { PROP_PREFIX } from "./records";
import { RecordStore } from "./store";
import { concatenateRuns, createInsertion, locateOffset } from "./streams";
import { deleteBlock, joinBlocks, placeBlocks, splitBlock } from "./structure";
import { addCellStream, setColumns, setLines } from "./table-edits";
import { parseCellId } from "./table-records";
import { Whiteboard } from "./whiteboard";

/** The transaction origin of updates applied with `DocumentModel.applyUpdate`. */
export const REMOTE_ORIGIN = "remote";

/**
 * Operations on one document. Offsets count UTF-16 code units, and an inline atom counts as one.
 * Text operations take a block id or a cell id.
 */
export class DocumentModel {
  readonly doc: Y.Doc;
  readonly title: Y.Text;
  readonly page: Y.Map<unknown>;
  readonly store: RecordStore;
  readonly #whiteboards = new Map<string, Whiteboard>();

  constructor(doc: Y.Doc, random: RandomSource = Math.random) {
    this.doc = doc;
    this.title = doc.getText("title");
    this.page = doc.getMap("page");
    this.store = new RecordStore(doc, random, this);
  }

  /** Groups writes into one update and one undo step. The transaction origin is the model. */
  transact<Result>(write: () => Result): Result {
    return this.store.transact(write);
  }

  /** Returns false if `update` threw. The model is then unusable, and has to be opened again. */
  applyUpdate(update: Uint8Array): boolean {
    try {
      applyAndPrune(this.doc, [update], REMOTE_ORIGIN);
      return true;
    } catch {
      return false;
    }
  }

  /** The whole document as one update. */
  encodeState(): Uint8Array {
    return Y.encodeStateAsUpdate(this.doc);
  }

  destroy(): void {
    this.doc.destroy();
  }

  getBlockIds(): string[] {
    return this.store.layout.getVisibleBlocks().map(({ id }) => id);
  }

  getBlockCount(): number {
    return this.store.layout.getVisibleBlocks().length;
  }

  /** False once the block is deleted or joined onto another. */
  hasBlock(id: string): boolean {
    const block = this.store.layout.findBlock(id);
    return block?.id === id && block.isVisible;
  }

  /** -1 unless `hasBlock(id)`. */
  getBlockIndex(id: string): number {
    this.store.layout.getVisibleBlocks();
    return this.hasBlock(id) ? this.store.getBlock(id).index : -1;
  }

  readBlock(id: string): Block {
    return this.store.readBlock(id);
  }

  readRuns(id: string): Run[] {
    return concatenateRuns(this.store.getSegments(id));
  }

  /** Always the same object for one `id`. */
  getWhiteboard(id: string): Whiteboard {
    const whiteboard = this.#whiteboards.get(id) ?? new Whiteboard(this.store, id);
    this.#whiteboards.set(id, whiteboard);
    return whiteboard;
  }

  /** Also revives a block that was visible only because of its text. */
  setType(id: string, type: string): void {
    this.transact(() => {
      this.store.setField(id, "type", type);
      this.store.setField(id, "deleted", null);
    });
  }

  /** A null `value` resets the prop to its default. */
  setProp(id: string, name: string, value: Json): void {
    this.transact(() => this.store.setField(id, PROP_PREFIX + name, value));
  }

  insertText(id: string, offset: number, insert: Run["insert"], attributes?: Marks): void {
    this.transact(() => {
      const segments = this.store.getSegments(id);
      const cell = parseCellId(id);
      if (cell && !segments.length)
        return addCellStream(this.store, cell, [{ insert, attributes }]);
      const { segment, index } = locateOffset(segments, offset);
      this.store.editStream(segment, index, createInsertion({ insert, attributes }));
    });
  }

  deleteText(id: string, from: number, to: number): void {
    this.transact(() => this.store.editRange(id, from, to, (length) => ({ delete: length })));
  }

  /** A null value in `marks` removes that mark. Marks that are not named stay. */
  formatText(id: string, from: number, to: number, marks: JsonObject): void {
    this.transact(() =>
      this.store.editRange(id, from, to, (retain) => ({ retain, attributes: { ...marks } })),
    );
  }

  /** Returns the id of the second half, which starts as a paragraph. */
  splitBlock(id: string, offset: number): string {
    return this.transact(() => splitBlock(this.store, id, offset));
  }

  /** Appends the text of the block `id` to the block `targetId`. */
  joinBlocks(targetId: string, id: string): void {
    this.transact(() => joinBlocks(this.store, targetId, id));
  }

  /** A null `afterId` is the start of the document. */
  moveBlocks(ids: readonly string[], afterId: string | null): void {
    this.placeBlocks(ids, afterId);
  }

  /** Moves the ids and creates the blocks in `items`, in that order. Returns their ids. */
  placeBlocks(items: readonly (string | Block)[], afterId: string | null): string[] {
    return this.transact(() => placeBlocks(this.store, items, afterId));
  }

  /** Adds `blocks` at the end. Their ids, if they have any, must be unused and match `isOwnerId`. */
  appendBlocksWithIds(blocks: readonly Block[]): string[] {
    const lastId = this.store.layout.getVisibleBlocks().at(-1)?.id ?? null;
    return this.transact(() => placeBlocks(this.store, blocks, lastId, true));
  }

  deleteBlock(id: string): void {
    this.transact(() => deleteBlock(this.store, id));
  }

  /** Adds (undefined), deletes and reorders rows to match `rowIds`. Returns the row ids. */
  setTableRows(tableId: string, rowIds: readonly (string | undefined)[]): string[] {
    return this.transact(() => setLines(this.store, tableId, "rows", rowIds));
  }

  /** Like `setTableRows`, and also stores each column's width and alignment. */
  setTableColumns(tableId: string, columns: TableContent["columns"]): string[] {
    return this.transact(() => setColumns(this.store, tableId, columns));
  }
}
