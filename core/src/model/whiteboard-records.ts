// A whiteboard's record holds one Y.Map for each element, in the field "e/<element id>".
import * as Y from "yjs";
import { parseElement, type WhiteboardElement } from "../whiteboard";
import { isJsonObject } from "./json";
import { compareOrder, deriveOrderKey, isOrderKey, type Ordered } from "./keys";
import { readMap } from "./records";
import { readStreamText } from "./streams";

export const ELEMENT_PREFIX = "e/";

/** `key` orders elements from back to front. */
export interface StoredElement extends Ordered {
  element: WhiteboardElement;
}

type BoardRecord = Y.Map<unknown>;

export function readElementRecord(board: BoardRecord | null, id: string): Y.Map<unknown> | null {
  return board && readMap(board, ELEMENT_PREFIX + id);
}

export function readElementStream(record: Y.Map<unknown> | null): Y.Text | null {
  const stream = record?.get("text");
  return stream instanceof Y.Text ? stream : null;
}

/** The values at creation, with later changes on top. */
export function readElementFields(record: Y.Map<unknown>): Record<string, unknown> {
  const initial = record.get("initial");
  return { ...(isJsonObject(initial) && initial), ...Object.fromEntries(record.entries()) };
}

/** Text takes precedence over deletion, so words typed into a deleted element are kept. */
function readElement(board: BoardRecord | null, id: string): StoredElement | null {
  const record = readElementRecord(board, id);
  const stream = readElementStream(record);
  if (!record || (!record.has("on") && !stream?.length)) return null;
  const { order, ...fields } = readElementFields(record);
  const element = parseElement({ ...fields, id, text: stream && readStreamText(stream) });
  return element && { id, key: isOrderKey(order) ? order : deriveOrderKey("a0", id), element };
}

function listElementIds(board: BoardRecord | null): string[] {
  return [...(board?.keys() ?? [])]
    .filter((field) => field.startsWith(ELEMENT_PREFIX))
    .map((field) => field.slice(ELEMENT_PREFIX.length));
}

export function hasVisibleElement(board: BoardRecord): boolean {
  return listElementIds(board).some((id) => readElement(board, id));
}

/** The visible elements of one whiteboard. After a change it rereads only that element. */
export class ElementCache {
  readonly #readBoard: () => BoardRecord | null;
  readonly #entries = new Map<string, StoredElement>();
  readonly #staleIds: Set<string>;
  readonly #keyRange: { lowest?: string; highest?: string } = {};

  constructor(readBoard: () => BoardRecord | null) {
    this.#readBoard = readBoard;
    this.#staleIds = new Set(listElementIds(readBoard()));
  }

  invalidateElement(id: string): void {
    this.#staleIds.add(id);
  }

  /** The ids that are cached or stored, visible or not. */
  listKnownIds(): string[] {
    return [...this.#entries.keys(), ...listElementIds(this.#readBoard())];
  }

  findEntry(id: string): StoredElement | null {
    this.#refresh();
    return this.#entries.get(id) ?? null;
  }

  /** From back to front. */
  listElements(): WhiteboardElement[] {
    this.#refresh();
    return [...this.#entries.values()].sort(compareOrder).map(({ element }) => element);
  }

  /** Bounds on the order keys of the visible elements. */
  getKeyRange(): { readonly lowest?: string; readonly highest?: string } {
    this.#refresh();
    return this.#keyRange;
  }

  #refresh(): void {
    const range = this.#keyRange;
    for (const id of this.#staleIds) {
      const entry = readElement(this.#readBoard(), id);
      if (!entry) {
        this.#entries.delete(id);
        continue;
      }
      this.#entries.set(id, entry);
      if (!range.lowest || entry.key < range.lowest) range.lowest = entry.key;
      if (!range.highest || entry.key > range.highest) range.highest = entry.key;
    }
    if (this.#staleIds.size) this.#staleIds.clear();
  }
}

/** It may be called inside a transaction, so it should only note the ids. */
type ElementListener = (boardId: string, elementId: string) => void;

/** Tracks the elements of a document's whiteboards. Their changes bypass the block layout. */
export class ElementIndex {
  readonly #records: Y.Map<unknown>;
  readonly #caches = new Map<string, ElementCache>();
  readonly #listeners = new Set<ElementListener>();

  constructor(records: Y.Map<unknown>) {
    this.#records = records;
  }

  getCache(boardId: string): ElementCache {
    const cache =
      this.#caches.get(boardId) ?? new ElementCache(() => readMap(this.#records, boardId));
    this.#caches.set(boardId, cache);
    return cache;
  }

  subscribe(listener: ElementListener): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  invalidateElement(boardId: string, elementId: string): void {
    this.#caches.get(boardId)?.invalidateElement(elementId);
    for (const listener of this.#listeners) listener(boardId, elementId);
  }

  /** The record `boardId` was added, replaced or removed. */
  invalidateRecord(boardId: string): void {
    const elementIds = this.#caches.get(boardId)?.listKnownIds() ?? [];
    for (const elementId of elementIds) this.invalidateElement(boardId, elementId);
  }
}
