// Edits that were decided on an earlier state. They merge like those of an offline device, so
// whatever was typed since stays.
import * as Y from "yjs";
import type { DocumentModel } from "./document-model";
import { captureUpdate, openDocumentModel } from "./updates";

/** The transaction origin of a merged fork. It is a local edit, which undo tracks. */
export const FORK_ORIGIN = "fork";

export function encodeState(model: DocumentModel): Uint8Array {
  return Y.encodeStateAsUpdate(model.doc);
}

/** Runs `write` on a copy of `model` as of `state`, from `encodeState`, and merges the result. */
export function editFork(
  model: DocumentModel,
  state: Uint8Array,
  write: (fork: DocumentModel) => void,
): void {
  const fork = openDocumentModel([state]);
  const update = captureUpdate(fork, () => write(fork));
  fork.destroy();
  if (update) Y.applyUpdate(model.doc, update, FORK_ORIGIN);
}
