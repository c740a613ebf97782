// Opening a document from stored updates, capturing new ones and checking untrusted ones.
import * as Y from "yjs";
import { DocumentModel } from "./document-model";
import type { RandomSource } from "./keys";

export interface ModelOptions {
  clientId?: number;
  random?: RandomSource;
}

/** No client inserts this many items, so a larger clock or length is corrupt. */
const MAX_CLOCK = 2 ** 31;

/** Returns false if an update threw, which leaves `doc` in an undefined state. */
function tryApplyUpdates(doc: Y.Doc, updates: readonly Uint8Array[]): boolean {
  try {
    doc.transact(() => updates.forEach((update) => Y.applyUpdate(doc, update)));
    return true;
  } catch {
    return false;
  }
}

function loadDoc(updates: readonly Uint8Array[]): Y.Doc {
  let doc = new Y.Doc();
  if (tryApplyUpdates(doc, updates)) return doc;
  const validUpdates: Uint8Array[] = [];
  doc = new Y.Doc();
  for (const update of updates) {
    if (tryApplyUpdates(doc, [update])) {
      validUpdates.push(update);
    } else {
      doc = new Y.Doc();
      tryApplyUpdates(doc, validUpdates);
    }
  }
  return doc;
}

/** An update that throws is skipped entirely. */
export function openDocumentModel(
  updates: readonly Uint8Array[],
  { clientId, random }: ModelOptions = {},
): DocumentModel {
  const doc = loadDoc(updates);
  if (clientId !== undefined) doc.clientID = clientId;
  return new DocumentModel(doc, random);
}

/** Runs `write` in a transaction and returns its update, or null if nothing changed. */
export function captureUpdate(model: DocumentModel, write: () => void): Uint8Array | null {
  const updates: Uint8Array[] = [];
  const collectUpdate = (update: Uint8Array) => void updates.push(update);
  model.doc.on("update", collectUpdate);
  try {
    model.transact(write);
  } finally {
    model.doc.off("update", collectUpdate);
  }
  return updates.length ? Y.mergeUpdates(updates) : null;
}

function isValidRange(clock: number, length: number): boolean {
  return length > 0 && clock + length <= MAX_CLOCK;
}

/**
 * A structural check that needs no Y.Doc. Returns why `update` is invalid, or null.
 * An update that passes can still throw when applied, so readers must survive that.
 */
export function validateUpdate(update: Uint8Array): string | null {
  let decoded: ReturnType<typeof Y.decodeUpdate>;
  try {
    decoded = Y.decodeUpdate(update);
  } catch {
    return "The update is not in the Yjs format";
  }
  for (const struct of decoded.structs) {
    const { client, clock } = struct.id;
    if (!isValidRange(clock, struct.length)) {
      return `Struct ${client}:${clock} has the invalid length ${struct.length}`;
    }
    if (!(struct instanceof Y.Item)) continue;
    for (const reference of [struct.origin, struct.rightOrigin, struct.parent]) {
      if (reference instanceof Y.ID && reference.client === client && reference.clock >= clock) {
        return `Struct ${client}:${clock} refers to its client's later clock ${reference.clock}`;
      }
    }
  }
  for (const [client, ranges] of decoded.ds.clients) {
    const invalid = ranges.find(({ clock, len }) => !isValidRange(clock, len));
    if (invalid) return `Deletion ${client}:${invalid.clock} has the invalid length ${invalid.len}`;
  }
  return null;
}
