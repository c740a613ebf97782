// Opening a document from stored updates, capturing new ones and checking untrusted ones.
import * as Y from "yjs";
import { applyUpdateOrState, isCompactState } from "./compact-state";
import { DocumentModel } from "./document-model";
import type { RandomSource } from "./keys";
import { applyAndPrune, hasDeepValue } from "./nesting";

export interface ModelOptions {
  clientId?: number;
  random?: RandomSource;
}

/** No client inserts this many items, so a larger clock or length is corrupt. */
const MAX_CLOCK = 2 ** 31;

function applyBatches(batches: (readonly Uint8Array[])[], compactState?: Uint8Array): Y.Doc {
  // Nothing reads `guid`, and generating one takes a third of the time to open a short document.
  const doc = new Y.Doc({ guid: "document", gc: false });
  // A compact state was already pruned and garbage-collected on this device.
  if (compactState) applyUpdateOrState(doc, compactState);
  doc.gc = true;
  for (const batch of batches) applyAndPrune(doc, batch);
  return doc;
}

/** Throws if one of the updates does not apply. */
export function loadDoc(updates: readonly Uint8Array[]): Y.Doc {
  try {
    return applyBatches([updates]);
  } catch {
    // Slower, but prunes one update's deep nesting before another update deletes it.
    return applyBatches(updates.map((update) => [update]));
  }
}

function loadValidUpdates(updates: readonly Uint8Array[]): Y.Doc {
  const validUpdates: Uint8Array[] = [];
  let doc = new Y.Doc();
  for (const update of updates) {
    try {
      applyAndPrune(doc, [update]);
      validUpdates.push(update);
    } catch {
      doc = loadDoc(validUpdates);
    }
  }
  return doc;
}

/** An update that throws is skipped entirely. */
export function openDocumentModel(
  updates: readonly Uint8Array[],
  { clientId, random }: ModelOptions = {},
): DocumentModel {
  const [first, ...rest] = updates;
  let doc: Y.Doc;
  try {
    doc = first && isCompactState(first) ? applyBatches([rest], first) : applyBatches([updates]);
  } catch {
    doc = loadValidUpdates(updates);
  }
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
    if (hasDeepValue(struct))
      return `Struct ${client}:${clock} holds a value that nests too deeply`;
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
