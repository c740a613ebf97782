// A document's bytes on the device: the updates that the server has, then the unsent ones.
import { createId } from "@sheaf/core/ids";
import { openDocumentModel, type DocumentModel } from "@sheaf/core/model";
import { and, eq } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";
import { ClientError } from "../api";
import { contentUpdates, documents, pendingChanges, type DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";

export interface StoredContent {
  document: DocumentRow | undefined;
  confirmedUpdates: Uint8Array[];
  pendingUpdates: Uint8Array[];
}

/** One transaction, since an acknowledgement moves an update from one list to the other. */
export async function readStoredContent(db: Database, documentId: string): Promise<StoredContent> {
  const [[document], confirmedRows, pendingRows] = await db.batch([
    db.select().from(documents).where(eq(documents.id, documentId)),
    db
      .select({ bytes: contentUpdates.bytes })
      .from(contentUpdates)
      .where(eq(contentUpdates.documentId, documentId))
      .orderBy(contentUpdates.sequence),
    db
      .select({ bytes: pendingChanges.bytes })
      .from(pendingChanges)
      .where(and(eq(pendingChanges.entityId, documentId), eq(pendingChanges.entity, "content")))
      .orderBy(pendingChanges.sequence),
  ]);
  return {
    document,
    confirmedUpdates: confirmedRows.map(({ bytes }) => bytes),
    pendingUpdates: pendingRows.map(({ bytes }) => bytes).filter((bytes) => bytes !== null),
  };
}

/** Decodes the updates into a temporary model. */
export function readModel<Result>(
  updates: Uint8Array[],
  read: (model: DocumentModel) => Result,
): Result {
  const model = openDocumentModel(updates);
  try {
    return read(model);
  } finally {
    model.destroy();
  }
}

/** Decodes a whole document, so keep it off the opening and typing paths. */
export async function readDocumentModel<Result>(
  db: Database,
  documentId: string,
  read: (model: DocumentModel, document: DocumentRow) => Result,
): Promise<Result> {
  const { document, confirmedUpdates, pendingUpdates } = await readStoredContent(db, documentId);
  if (!document) throw new ClientError("gone", "This page is no longer available");
  if (!document.isDownloaded) {
    throw new ClientError("downloading", "This page hasn't finished downloading yet");
  }
  return readModel([...confirmedUpdates, ...pendingUpdates], (model) => read(model, document));
}

export function updateDocumentRow(
  tx: Transaction,
  documentId: string,
  values: SQLiteUpdateSetSource<typeof documents>,
): void {
  tx.add(tx.db.update(documents).set(values).where(eq(documents.id, documentId)));
}

/** Stores a local edit. Its pending change is its only copy until the server has it. */
export function enqueueUpdate(
  tx: Transaction,
  {
    documentId,
    update,
    isCreate = false,
  }: { documentId: string; update: Uint8Array; isCreate?: boolean },
  now: number,
): void {
  tx.add(
    tx.db.insert(pendingChanges).values({
      id: createId(),
      queueId: documentId,
      entity: "content",
      entityId: documentId,
      op: "upsert",
      isCreate,
      bytes: update,
      createdAt: now,
    }),
  );
  tx.markChanged("sync");
}

export function appendConfirmedUpdate(
  tx: Transaction,
  documentId: string,
  bytes: Uint8Array,
): void {
  tx.add(tx.db.insert(contentUpdates).values({ documentId, bytes }));
}
