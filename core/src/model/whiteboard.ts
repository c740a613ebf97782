import * as Y from "yjs";
import { measureCommonEnds } from "../sequences";
import { isBoxElement, parseElements } from "../whiteboard";
import type { ElementProperties, WhiteboardElement } from "../whiteboard";
import { isJson, isSameJson } from "./json";
import { readMap } from "./records";
import type { RecordStore } from "./store";
import { replaceStreamText } from "./streams";
import {
  ELEMENT_PREFIX,
  readElementFields,
  readElementRecord,
  readElementStream,
} from "./whiteboard-records";
import type { ElementCache, StoredElement } from "./whiteboard-records";

function getProperties(element: WhiteboardElement): ElementProperties {
  const { color } = element;
  return element.kind === "arrow"
    ? { color, start: element.start, end: element.end }
    : { color, position: element.position, size: element.size };
}

/** Operations on one whiteboard block. An edit's cost doesn't depend on the other elements. */
export class Whiteboard {
  readonly id: string;
  readonly #store: RecordStore;
  readonly #cache: ElementCache;

  constructor(store: RecordStore, id: string) {
    this.id = id;
    this.#store = store;
    this.#cache = store.elements.getCache(id);
  }

  /** From back to front. */
  readonly listElements = (): WhiteboardElement[] => this.#cache.listElements();

  findEntry(id: string): StoredElement | null {
    return this.#cache.findEntry(id);
  }

  findText(id: string): Y.Text | null {
    return readElementStream(this.#findRecord(id));
  }

  /** `listener` may be called inside a transaction, so it should only note the id. */
  subscribe(listener: (elementId: string) => void): () => void {
    return this.#store.elements.subscribe((boardId, elementId) => {
      if (boardId === this.id) listener(elementId);
    });
  }

  createElementId(): string {
    return this.#store.keys.createId(10);
  }

  /** Adds `element` in front. If its id was used before, revives and rewrites that element. */
  putElement(element: WhiteboardElement): void {
    this.#store.transact(() => {
      if (!this.#findRecord(element.id)) this.#addRecord(element);
      const samples = element.kind === "stroke" ? element.samples : null;
      this.#setFields(element.id, { ...getProperties(element), samples, on: true });
      if (isBoxElement(element)) this.#replaceText(element.id, element.text);
    });
  }

  updateElement(id: string, properties: ElementProperties): void {
    this.#setFields(id, properties);
  }

  /** Also revives the element. `caret` is as in `replaceStreamText`. */
  setText(id: string, text: string, caret?: number): void {
    this.#store.transact(() => {
      this.#setFields(id, { on: true });
      this.#replaceText(id, text, caret);
    });
  }

  /** Clears the element's content. Its geometry stays, in case concurrent typing revives it. */
  deleteElement(id: string): void {
    this.#store.transact(() => {
      this.#setFields(id, { on: null, samples: null });
      this.#replaceText(id, "");
    });
  }

  bringToFront(id: string): void {
    this.#setFields(id, { order: this.#createFrontKey() });
  }

  sendToBack(id: string): void {
    const { lowest } = this.#cache.getKeyRange();
    this.#setFields(id, { order: this.#store.keys.createKeyBetween(undefined, lowest) });
  }

  /** Edits the whiteboard until it reads as the valid ones among `untrustedElements`. */
  replaceElements(untrustedElements: unknown): void {
    const elements = parseElements(untrustedElements);
    const ids = elements.map(({ id }) => id);
    const keptIds = new Set(ids);
    this.#store.transact(() => {
      for (const { id } of this.listElements()) {
        if (!keptIds.has(id)) this.deleteElement(id);
      }
      for (const element of elements) this.putElement(element);
      const currentIds = this.listElements().map(({ id }) => id);
      for (const id of ids.slice(measureCommonEnds(currentIds, ids).prefix)) this.bringToFront(id);
    });
  }

  #findRecord(id: string): Y.Map<unknown> | null {
    return readElementRecord(readMap(this.#store.records, this.id), id);
  }

  #createFrontKey(): string {
    return this.#store.keys.createKeyBetween(this.#cache.getKeyRange().highest, undefined);
  }

  #addRecord(element: WhiteboardElement): void {
    const order = this.#createFrontKey();
    const record = new Y.Map<unknown>();
    record.set("initial", { kind: element.kind, order, ...getProperties(element) });
    if (isBoxElement(element)) record.set("text", new Y.Text());
    this.#store.getMapRecord(this.id).set(ELEMENT_PREFIX + element.id, record);
  }

  #replaceText(id: string, text: string, caret?: number): void {
    const stream = this.findText(id);
    if (stream) replaceStreamText(stream, text, caret);
    else if (text) this.#findRecord(id)?.set("text", new Y.Text(text));
    this.#store.invalidateField(this.id, ELEMENT_PREFIX + id);
  }

  /** Null deletes. An unchanged value is not written, since it could override a concurrent one. */
  #setFields(id: string, fields: object): void {
    const record = this.#findRecord(id);
    if (!record) return;
    const storedFields = readElementFields(record);
    this.#store.transact(() => {
      // A block that is visible only because of its elements must remain when they are deleted.
      this.#store.setField(this.id, "type", "whiteboard");
      this.#store.setField(this.id, "deleted", null);
      for (const [field, value] of Object.entries(fields)) {
        const stored = storedFields[field] ?? null;
        if (isJson(stored) && isSameJson(stored, value)) continue;
        if (value === null) record.delete(field);
        else record.set(field, value);
      }
      this.#store.invalidateField(this.id, ELEMENT_PREFIX + id);
    });
  }
}
