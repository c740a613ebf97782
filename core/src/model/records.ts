// Validating readers for block records. Any peer can store any value in any field.
import * as Y from "yjs";
import type { Json, JsonObject } from "../blocks";
import { isJson, isJsonObject } from "./json";
import { isOrderKey } from "./keys";

/** A created text block is its stream, whose attributes are the fields. That halves the shared types. */
export type BlockRecord = Y.Text | Y.Map<unknown>;

/** The type of the placeholder block that a malformed record reads as. */
export const MALFORMED_TYPE = "malformed";
export const PROP_PREFIX = "p/";

/** The `at` field: split off (true), moved to an order key, or joined onto a segment's end. */
export type Placement = true | string | { after: string; key: string };

/** A created block's id. A block split off from it has the id "<ownerId>-<suffix>". */
export function isOwnerId(id: string): boolean {
  return /^\w+$/.test(id);
}

export function readRecord(records: Y.Map<unknown>, id: string): BlockRecord | null {
  const record = records.get(id);
  return record instanceof Y.Text || record instanceof Y.Map ? record : null;
}

export function readMap(parent: Y.Map<unknown>, key: string): Y.Map<unknown> | null {
  const value = parent.get(key);
  return value instanceof Y.Map ? value : null;
}

export function readField(record: BlockRecord | null, field: string): unknown {
  return record instanceof Y.Text ? record.getAttribute(field) : record?.get(field);
}

/** A null `value` deletes the field. */
export function writeField(record: BlockRecord, field: string, value: Json): void {
  if (record instanceof Y.Text) {
    if (value === null) record.removeAttribute(field);
    else record.setAttribute(field, value);
  } else {
    if (value === null) record.delete(field);
    else record.set(field, value);
  }
}

/** The block was not deleted, and its creation was not undone. */
export function isRecordPresent(record: BlockRecord | null): boolean {
  return readField(record, "type") !== undefined && !readField(record, "deleted");
}

export function readPlacement(record: BlockRecord | null): Placement | null {
  const at = readField(record, "at");
  if (at === true || isOrderKey(at)) return at;
  if (!isJsonObject(at) || typeof at.after !== "string" || !isOrderKey(at.key)) return null;
  return { after: at.after, key: at.key };
}

/** The order key of a block without a placement. Most created blocks have it as their id. */
export function readDefaultKey(record: BlockRecord | null, id: string): string | null {
  const key = readField(record, "key") ?? id;
  return isOrderKey(key) ? key : null;
}

export function readStoredProps(record: BlockRecord | null): JsonObject {
  const props: JsonObject = {};
  const fields =
    record instanceof Y.Text ? record.getAttributes() : Object.fromEntries(record ?? []);
  for (const field in fields) {
    if (!field.startsWith(PROP_PREFIX)) continue;
    const name = field.slice(PROP_PREFIX.length);
    const value = readField(record, field);
    if (name !== "__proto__" && isJson(value)) props[name] = value;
  }
  return props;
}
