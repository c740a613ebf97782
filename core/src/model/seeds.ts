import type { DocumentModel } from "./document-model";

/** Yjs draws client ids below 2^32, which leaves the rest for the seeds of daily notes. */
export const FIRST_SEED_CLIENT_ID = 2 ** 32;

/** Nobody has added anything to the document: it holds only seeds. */
export function isUntouched({ doc }: DocumentModel): boolean {
  for (const clientId of doc.store.clients.keys()) {
    if (clientId < FIRST_SEED_CLIENT_ID) return false;
  }
  return true;
}
