import type { Block, DocumentContent } from "@sheaf/core/blocks";
import { type DocumentModel, openDocumentModel, readPageProps, readTitle } from "@sheaf/core/model";
import { splitIntoChunks } from "@sheaf/core/sequences";
import { type Checkpoint, runWithCheckpoints } from "@sheaf/formats/progress";
import {
  readStoredContents,
  requireDownloadedContent,
  type StoredContent,
} from "../content/storage";
import type { Database } from "../database/store";
import { splitUpdate } from "./split-update";

const DOCUMENTS_PER_READ = 50;
const BYTES_PER_STEP = 64 * 1024;
const BLOCKS_PER_STEP = 10;

/** Pauses after each part. Returns false if an update can't be split or applied. */
function* applyInParts(
  model: DocumentModel,
  updates: Uint8Array[],
  bytesPerStep: number,
): Generator<void, boolean> {
  // After a remote update, Yjs deletes marks that look redundant, which half an edit's marks can.
  model.doc.on("beforeObserverCalls", (transaction) => (transaction.local = true));
  let unreadByteCount = 0;
  try {
    for (const update of updates) {
      for (const part of splitUpdate(update, bytesPerStep)) {
        yield;
        if (part && !model.applyUpdate(part)) return false;
        unreadByteCount += part?.length ?? 0;
        if (unreadByteCount < bytesPerStep) continue;
        // A read lays out the blocks that have arrived, which would otherwise all wait for the end.
        model.getBlockCount();
        unreadByteCount = 0;
      }
    }
    return true;
  } catch {
    return false;
  }
}

/** Like `openDocumentModel`, with checkpoints in a long document. */
export async function openModelInSteps(
  updates: Uint8Array[],
  checkpoint: Checkpoint,
  bytesPerStep: number = BYTES_PER_STEP,
): Promise<DocumentModel> {
  const byteCount = updates.reduce((total, update) => total + update.length, 0);
  if (byteCount <= bytesPerStep) return openDocumentModel(updates);
  const model = openDocumentModel([]);
  const isApplied = await runWithCheckpoints(
    applyInParts(model, updates, bytesPerStep),
    checkpoint,
  );
  return isApplied ? model : openDocumentModel(updates);
}

async function decodeContent(
  updates: Uint8Array[],
  checkpoint: Checkpoint,
): Promise<DocumentContent> {
  const model = await openModelInSteps(updates, checkpoint);
  const blocks: Block[] = [];
  for (const ids of splitIntoChunks(model.getBlockIds(), BLOCKS_PER_STEP)) {
    await checkpoint();
    for (const id of ids) blocks.push(model.readBlock(id));
  }
  return { title: readTitle(model), page: readPageProps(model), blocks };
}

/** Reads ahead, because a query costs more than a page. Ask in the order of `documentIds`. */
export function createContentReader(
  db: Database,
  documentIds: string[],
  checkpoint: Checkpoint,
): (documentId: string) => Promise<DocumentContent> {
  const indexesById = new Map(documentIds.map((id, index) => [id, index]));
  let contents = new Map<string, StoredContent>();
  return async (documentId) => {
    if (!contents.has(documentId)) {
      const index = indexesById.get(documentId) ?? documentIds.length;
      const nextIds = documentIds.slice(index + 1, index + DOCUMENTS_PER_READ);
      contents = await readStoredContents(db, [documentId, ...nextIds]);
    }
    return decodeContent(requireDownloadedContent(contents.get(documentId)).updates, checkpoint);
  };
}
