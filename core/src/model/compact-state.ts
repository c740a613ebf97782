// A whole document in Yjs's second encoding, which is smaller and opens about a quarter sooner.
// It stays on the device: a few run-length encoded bytes from a peer could describe millions of items.
import * as Y from "yjs";

/** No update starts like this, because its first number would be out of range. */
const HEADER = new Uint8Array(9).fill(0xff);

/** `openDocumentModel` and `applyUpdate` accept the result in place of an update. */
export function encodeCompactState(doc: Y.Doc): Uint8Array {
  const body = Y.encodeStateAsUpdateV2(doc);
  const state = new Uint8Array(HEADER.length + body.length);
  state.set(HEADER);
  state.set(body, HEADER.length);
  return state;
}

export function isCompactState(bytes: Uint8Array): boolean {
  return HEADER.every((byte, index) => bytes[index] === byte);
}

export function applyUpdateOrState(doc: Y.Doc, bytes: Uint8Array): void {
  if (isCompactState(bytes)) Y.applyUpdateV2(doc, bytes.subarray(HEADER.length));
  else Y.applyUpdate(doc, bytes);
}
