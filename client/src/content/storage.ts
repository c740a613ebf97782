// A document's bytes on the device: the updates that the server has, then the unsent ones.
import { createOrderedId } from "@sheaf/core/ids";
import { openDocumentModel, type DocumentModel } from "@sheaf/core/model";
import { and, eq, sql } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";
import { ClientError } from "../api";
import { isInList } from "../database/expressions";
import { contentUpdates, documents, pendingChanges, type DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { insertPendingChange } from "../sync/pending-changes";

export interface StoredContent {
  document: DocumentRow | undefined;
  confirmedUpdates: Uint8Array[];
  pendingUpdates: Uint8Array[];
}

/** With "compact", only `openDocumentModel` and `applyUpdate` can read the confirmed updates. */
type Encoding = "update" | "compact";

const BYTES_BY_ENCODING = {
  update: contentUpdates.bytes,
  compact: sql`coalesce(compact_bytes, bytes)`.mapWith(contentUpdates.bytes),
};

/** One transaction, since an acknowledgement moves an update from one list to the other. */
export async function readStoredContents(
  db: Database,
  documentIds: string[],
  encoding: Encoding = "update",
): Promise<Map<string, StoredContent>> {
  const [documentRows, confirmedRows, pendingRows] = await db.batch([
    db.select().from(documents).where(isInList(documents.id, documentIds)),
    db
      .select({ id: contentUpdates.documentId, bytes: BYTES_BY_ENCODING[encoding] })
      .from(contentUpdates)
      .where(isInList(contentUpdates.documentId, documentIds))
      .orderBy(contentUpdates.sequence),
    db
      .select({ id: pendingChanges.entityId, bytes: pendingChanges.bytes })
      .from(pendingChanges)
      .where(
        and(isInList(pendingChanges.entityId, documentIds), eq(pendingChanges.entity, "content")),
      )
      .orderBy(pendingChanges.sequence),
  ]);
  const contents = new Map<string, StoredContent>(
    documentRows.map((document) => [
      document.id,
      { document, confirmedUpdates: [], pendingUpdates: [] },
    ]),
  );
  for (const { id, bytes } of confirmedRows) contents.get(id)?.confirmedUpdates.push(bytes);
  for (const { id, bytes } of pendingRows) if (bytes) contents.get(id)?.pendingUpdates.push(bytes);
  return contents;
}

export async function readStoredContent(
  db: Database,
  documentId: string,
  encoding?: Encoding,
): Promise<StoredContent> {
  const contents = await readStoredContents(db, [documentId], encoding);
  return (
    contents.get(documentId) ?? { document: undefined, confirmedUpdates: [], pendingUpdates: [] }
  );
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
  const { document, updates } = requireDownloadedContent(await readStoredContent(db, documentId));
  return readModel(updates, (model) => read(model, document));
}

/** Throws a ClientError unless the document is on the device. */
export function requireDownloadedContent(content: StoredContent | undefined): {
  document: DocumentRow;
  updates: Uint8Array[];
} {
  if (!content?.document) throw new ClientError("gone", "This page is no longer available");
  const { document, confirmedUpdates, pendingUpdates } = content;
  if (!document.isDownloaded) {
    throw new ClientError("downloading", "This page hasn’t finished downloading yet");
  }
  return { document, updates: [...confirmedUpdates, ...pendingUpdates] };
}

export function updateDocumentRow(
  tx: Transaction,
  documentId: string,
  values: SQLiteUpdateSetSource<typeof documents>,
): void {
  tx.addCached("update document", { ...values, id: documentId }, ({ id, ...columns }) =>
    tx.db.update(documents).set(columns).where(eq(documents.id, id)),
  );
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
  insertPendingChange(tx, {
    id: createOrderedId(),
    queueId: documentId,
    entity: "content",
    entityId: documentId,
    op: "upsert",
    isCreate,
    bytes: update,
    createdAt: now,
  });
}

/** Moves the confirmed updates back to the outbox, so that a refusal recovers them too. */
export function requeueContent(tx: Transaction, documentIds: string[], now: number): void {
  const isRequeued = isInList(contentUpdates.documentId, documentIds);
  tx.add(
    sql`insert into pending_changes (id, queue_id, entity, entity_id, op, is_create, bytes, created_at)
      select hex(randomblob(16)), document_id, 'content', document_id, 'restore', true, bytes, ${now}
      from content_updates where ${isRequeued} order by document_id, sequence`,
    tx.db.delete(contentUpdates).where(isRequeued),
    tx.db.update(documents).set({ needsResend: false }).where(isInList(documents.id, documentIds)),
  );
  tx.markChanged("sync");
}

export function appendConfirmedUpdate(
  tx: Transaction,
  documentId: string,
  bytes: Uint8Array,
  compactBytes?: Uint8Array,
): void {
  tx.addCached("append update", { documentId, bytes, compactBytes }, (row) =>
    tx.db.insert(contentUpdates).values(row),
  );
}
