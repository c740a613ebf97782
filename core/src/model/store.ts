// The lowest layer of the model: reads and writes records, and keeps the layout informed.
import * as Y from "yjs";
import { isBlockType, isTextBlockType, type Block, type Json, type JsonObject } from "../blocks";
import { isJson, isSameJson } from "./json";
import { KeyGenerator, type RandomSource } from "./keys";
import { Layout } from "./layout";
import {
  isRecordPresent,
  MALFORMED_TYPE,
  readField,
  readMap,
  readRecord,
  readStoredProps,
  writeField,
  type BlockRecord,
} from "./records";
import { concatenateRuns, type Segment } from "./streams";
import { getCellFieldPrefix, parseCellId, readCellSegments } from "./table-records";
import type { LayoutBlock } from "./trees";
import { ELEMENT_PREFIX, ElementIndex } from "./whiteboard-records";

export class RecordStore {
  readonly records: Y.Map<unknown>;
  readonly layout: Layout;
  readonly elements: ElementIndex;
  readonly keys: KeyGenerator;
  readonly transact: <Result>(write: () => Result) => Result;

  /** Writes with `localOrigin` invalidate the layout at once, to allow reads in a transaction. */
  constructor(doc: Y.Doc, random: RandomSource, localOrigin: unknown) {
    this.records = doc.getMap("blocks");
    this.layout = new Layout(this.records);
    this.elements = new ElementIndex(this.records);
    this.keys = new KeyGenerator(random);
    this.transact = (write) => doc.transact(write, localOrigin);
    this.records.observeDeep((events, { origin }) => {
      if (origin !== localOrigin) events.forEach((event) => this.#invalidate(event));
    });
  }

  #invalidate(event: Y.YEvent<Y.AbstractType<unknown>>): void {
    const [id, field] = event.path.map(String);
    const hasKeys = event instanceof Y.YMapEvent || event instanceof Y.YTextEvent;
    const keys = hasKeys ? Array.from(event.keysChanged, String) : [];
    if (id === undefined) return keys.forEach((key) => this.#invalidateRecord(key));
    if (field !== undefined) return this.invalidateField(id, field);
    keys.forEach((key) => this.invalidateField(id, key));
    if (event instanceof Y.YTextEvent) this.layout.invalidateStream(id);
  }

  #invalidateRecord(id: string): void {
    this.layout.invalidateRecord(id);
    this.elements.invalidateRecord(id);
  }

  /** A whiteboard's element affects the layout only while it could revive a deleted block. */
  invalidateField(id: string, field: string): void {
    const isElement = field.startsWith(ELEMENT_PREFIX);
    if (isElement) this.elements.invalidateElement(id, field.slice(ELEMENT_PREFIX.length));
    if (isElement && isRecordPresent(readRecord(this.records, id))) return;
    this.layout.invalidateField(id, field);
  }

  getBlock(id: string): LayoutBlock {
    const block = this.layout.findBlock(id);
    if (!block) throw new RangeError(`The document has no block with id "${id}"`);
    return block;
  }

  /** `id` is a block id or a cell id. Empty if it names no text. */
  getSegments(id: string): Segment[] {
    const cell = parseCellId(id);
    if (cell) {
      const record = readMap(this.records, cell.tableId);
      return record ? readCellSegments(record, cell) : [];
    }
    const pieces = this.layout.findBlock(id)?.pieces;
    return pieces?.[0]?.segment ? pieces.map((piece) => piece.segment!) : [];
  }

  /** The `id` of a block that was joined onto another reads as that one. */
  readBlock(id: string): Block {
    const { pieces } = this.getBlock(id);
    const { record, segment } = pieces[0]!;
    const hasText = segment !== null;
    // Undoing a block's creation removes `type`, while a collaborator's text keeps it visible.
    const storedType = hasText
      ? (readField(record, "type") ?? "paragraph")
      : readField(record, "atom");
    const isValid =
      typeof storedType === "string" &&
      (!isBlockType(storedType) || isTextBlockType(storedType) === hasText);
    const block: Block = {
      id,
      type: isValid ? storedType : MALFORMED_TYPE,
      props: readStoredProps(record),
      runs: hasText ? concatenateRuns(pieces.map((piece) => piece.segment!)) : null,
    };
    if (!(record instanceof Y.Map)) return block;
    if (block.type === "table") block.table = this.layout.tables.getContent(id, record);
    if (block.type === "whiteboard") block.elements = this.elements.getCache(id).listElements();
    return block;
  }

  addRecord(id: string, fields: JsonObject, record: BlockRecord = new Y.Map()): BlockRecord {
    this.records.set(id, record);
    for (const [field, value] of Object.entries(fields)) writeField(record, field, value);
    this.layout.invalidateRecord(id);
    return record;
  }

  /** Replaces a value that is not a Y.Map, so that its placeholder can be moved or deleted. */
  #getWritableRecord(id: string): BlockRecord {
    return readRecord(this.records, id) ?? this.addRecord(id, { key: this.getBlock(id).tree.key });
  }

  /** The record of a block without text, for writing. */
  getMapRecord(id: string): Y.Map<unknown> {
    const record = this.#getWritableRecord(id);
    if (record instanceof Y.Text) throw new RangeError(`The block with id "${id}" is a text block`);
    return record;
  }

  /** Null deletes. An unchanged value is not written, since it could override a concurrent one. */
  setField(id: string, field: string, value: Json): void {
    const record = this.#getWritableRecord(id);
    const stored = readField(record, field) ?? null;
    if (isJson(stored) && isSameJson(stored, value)) return;
    writeField(record, field, value);
    this.layout.invalidateField(id, field);
  }

  /** Applies one Yjs delta operation at `index` of the segment's stream. */
  editStream(segment: Segment, index: number, operation: object): void {
    segment.stream.applyDelta([{ retain: index }, operation]);
    const cell = parseCellId(segment.id);
    if (cell) this.layout.invalidateField(cell.tableId, getCellFieldPrefix(cell));
    else this.layout.invalidateStream(segment.ownerId);
  }

  /** Edits [from, to) one segment at a time, which leaves the markers between them intact. */
  editRange(
    id: string,
    from: number,
    to: number,
    createOperation: (length: number) => object,
  ): void {
    const parts = [];
    let offset = 0;
    for (const segment of this.getSegments(id)) {
      const start = Math.max(from - offset, 0);
      const length = Math.min(to - offset, segment.length) - start;
      if (length > 0) parts.push({ segment, index: segment.start + start, length });
      offset += segment.length;
    }
    // Descending, because several parts can share a stream.
    for (const { segment, index, length } of parts.sort((a, b) => b.index - a.index)) {
      this.editStream(segment, index, createOperation(length));
    }
  }
}
