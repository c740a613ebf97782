// The one way that a document's bytes leave the device, whatever the cause.
import type { RecordEntity } from "@sheaf/core/records";
import { and, eq, inArray, isNotNull, min, or, sql } from "drizzle-orm";
import { evictAssets, listUnsentAssets } from "../assets/unsent-assets";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import {
  baseRecords,
  blocks,
  contentUpdates,
  documents,
  openTabs,
  pendingChanges,
  type DocumentRow,
} from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { versionCaptures } from "../history/schema";
import { ENTITIES } from "../records/entities";
import { loadRecords } from "../records/local-record";
import { recoverUnsentWork } from "./recovery";

const pendingParentId = sql<string | null>`${pendingChanges.fields} ->> 'parentId'`;

/** Adds the pages that were created beneath these and that the server hasn't accepted. */
async function includeUnsentSubPages(db: Database, documentIds: string[]): Promise<string[]> {
  const creations = await db
    .select({ id: documents.id, parentId: pendingParentId })
    .from(pendingChanges)
    .innerJoin(documents, eq(documents.id, pendingChanges.entityId))
    .where(
      and(
        eq(pendingChanges.entity, "document"),
        eq(pendingChanges.isCreate, true),
        eq(documents.version, 0),
      ),
    )
    .orderBy(pendingChanges.sequence);
  const ids = new Set(documentIds);
  for (const { id, parentId } of creations) {
    if (parentId && ids.has(parentId)) ids.add(id);
  }
  return [...ids];
}

/** Synced documents first, then new ones in the order of their creation: parents before children. */
async function listDocumentsWithUnsentWork(db: Database, ids: string[]): Promise<DocumentRow[]> {
  const idsWithFiles = (await listUnsentAssets(db, ids)).map(({ documentId }) => documentId);
  const hasUnsentWork = or(isNotNull(pendingChanges.id), isInList(documents.id, idsWithFiles));
  const rows = await db
    .select({ document: documents })
    .from(documents)
    .leftJoin(pendingChanges, eq(documents.id, pendingChanges.queueId))
    .where(and(isInList(documents.id, ids), hasUnsentWork))
    .groupBy(documents.id)
    .orderBy(eq(documents.version, 0), min(pendingChanges.sequence));
  return rows.map(({ document }) => document);
}

/** A page that was moved beneath a removed one returns to where the server has it. */
async function dropMovesInto(tx: Transaction, ids: string[]): Promise<void> {
  const moves = await tx.db
    .select({ id: pendingChanges.id, documentId: pendingChanges.entityId })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.entity, "document"), isInList(pendingParentId, ids)));
  const getRecord = await loadRecords(
    tx,
    moves.map((move) => move.documentId),
  );
  for (const move of moves) getRecord("document", move.documentId).settleChange(move.id);
}

function deleteRecords(tx: Transaction, ids: string[]): void {
  const { db } = tx;
  for (const [entity, { table, topic, belongsToDocument }] of Object.entries(ENTITIES)) {
    if (!belongsToDocument) continue;
    const isRemoved = and(
      eq(baseRecords.entity, entity as RecordEntity),
      isInList(baseRecords.queueId, ids),
    );
    const recordIds = db.select({ id: baseRecords.id }).from(baseRecords).where(isRemoved);
    tx.add(
      db.delete(table).where(inArray(table.id, recordIds)),
      db.delete(baseRecords).where(isRemoved),
    );
    tx.markChanged(topic);
  }
  tx.add(
    db.delete(pendingChanges).where(isInList(pendingChanges.queueId, ids)),
    db.delete(openTabs).where(isInList(openTabs.documentId, ids)),
  );
}

// Merging the server's copy instead would keep the refused text and hide every later edit.
function resetContent(tx: Transaction, ids: string[]): void {
  tx.add(
    tx.db
      .delete(pendingChanges)
      .where(and(isInList(pendingChanges.queueId, ids), eq(pendingChanges.entity, "content"))),
    tx.db
      .update(documents)
      .set({
        localRevision: 0,
        isDownloaded: sql`server_revision = 0`,
        isProjectionStale: sql`server_revision = 0`,
        generation: sql`hex(randomblob(8))`,
        wasRefused: true,
        editedSince: null,
        hasOfflineEdits: false,
        needsCompaction: false,
      })
      .where(isInList(documents.id, ids)),
  );
}

/**
 * Removes documents, or discards their content so that it is downloaded again. Unsent work is
 * first copied to "Recovered" pages, in the same transaction.
 */
export async function evictDocuments(
  tx: Transaction,
  context: ClientContext,
  documentIds: string[],
  mode: "remove" | "refresh",
): Promise<void> {
  const ids = mode === "remove" ? await includeUnsentSubPages(tx.db, documentIds) : documentIds;
  await recoverUnsentWork(tx, context, await listDocumentsWithUnsentWork(tx.db, ids), mode);
  tx.add(
    tx.db.delete(contentUpdates).where(isInList(contentUpdates.documentId, ids)),
    tx.db.delete(blocks).where(isInList(blocks.documentId, ids)),
    tx.db.delete(versionCaptures).where(isInList(versionCaptures.documentId, ids)),
  );
  evictAssets(tx, ids, mode);
  if (mode === "remove") {
    await dropMovesInto(tx, ids);
    deleteRecords(tx, ids);
  } else {
    resetContent(tx, ids);
  }
  for (const documentId of ids) tx.emit({ type: "reset", documentId });
  tx.markChanged("documents", "blocks", "sync");
}
