// Validating readers for block records. Any peer can store any value in any field.
import * as Y from "yjs";
import type { JsonObject } from "../blocks";
import { isJson, isJsonObject } from "./json";
import { isOrderKey } from "./keys";

export type BlockRecord = Y.Map<unknown>;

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
  return record instanceof Y.Map ? record : null;
}

/** The block was not deleted, and its creation was not undone. */
export function isRecordPresent(record: BlockRecord | null): boolean {
  return record !== null && record.has("type") && !record.get("deleted");
}

export function readStream(record: BlockRecord | null): Y.Text | null {
  const stream = record?.get("text");
  return stream instanceof Y.Text ? stream : null;
}

export function readPlacement(record: BlockRecord | null): Placement | null {
  const at = record?.get("at");
  if (at === true || isOrderKey(at)) return at;
  if (!isJsonObject(at) || typeof at.after !== "string" || !isOrderKey(at.key)) return null;
  return { after: at.after, key: at.key };
}

export function readStoredProps(record: BlockRecord | null): JsonObject {
  const props: JsonObject = {};
  record?.forEach((value, field) => {
    if (!field.startsWith(PROP_PREFIX) || !isJson(value)) return;
    const name = field.slice(PROP_PREFIX.length);
    if (name !== "__proto__") props[name] = value;
  });
  return props;
}
