import { LIMITS } from "@sheaf/core/limits";
import { releaseDocumentFiles } from "../assets/garbage-collection";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { RequestError } from "../http/errors";
import { insertTombstones } from "../records/tombstones";
import { DAY_MS } from "../settings/tuning";
import { withdrawInvitations } from "../sharing/invitations";
import { announceDocuments, revokeAllAccess } from "./access";
import { loadAncestry, loadSubtree, type DocumentRow } from "./tree";

const PURGED_ROOTS_PER_TRANSACTION = 50;

/** Restarts the retention period of every trashed root whose purge would delete `documentId`. */
export async function restartTrashRetention(
  transaction: WriteTransaction,
  documentId: string,
): Promise<void> {
  const { queries, now } = transaction;
  const ancestry = await loadAncestry(queries, documentId);
  const rootIds = ancestry.filter((node) => node.deletedAt !== null).map((node) => node.id);
  await queries
    .updateTable("documents")
    .set({ deletedAt: now })
    .where("id", "in", rootIds)
    .execute();
  await announceDocuments(transaction, rootIds);
}

/** Moves every document of `spaceId` to the Trash of `targetSpaceId`. */
export async function trashSpaceDocuments(
  transaction: WriteTransaction,
  spaceId: string,
  targetSpaceId: string,
): Promise<void> {
  const { queries, now } = transaction;
  await queries
    .updateTable("documents")
    .set((eb) => ({ deletedAt: now, version: eb("version", "+", 1) }))
    .where("spaceId", "=", spaceId)
    .where("depth", "=", 1)
    .where("deletedAt", "is", null)
    .execute();
  const rows = await queries
    .updateTable("documents")
    .set({ spaceId: targetSpaceId, isInTrash: 1 })
    .where("spaceId", "=", spaceId)
    .returning("id")
    .execute();
  await announceDocuments(
    transaction,
    rows.map((row) => row.id),
  );
}

/** The foreign keys delete everything that belongs to the documents. */
export async function purgeDocuments(
  transaction: WriteTransaction,
  ownerId: string,
  documents: { id: string }[],
): Promise<void> {
  const { queries } = transaction;
  const documentIds = documents.map((document) => document.id);
  await revokeAllAccess(transaction, documentIds);
  await withdrawInvitations(transaction, documentIds);
  await releaseDocumentFiles(transaction, documentIds);
  await insertTombstones(queries, "document", ownerId, documentIds);
  await executeInChunks(documentIds, (ids) =>
    queries.deleteFrom("documents").where("id", "in", ids),
  );
}

export async function purgeSubtree(
  transaction: WriteTransaction,
  root: DocumentRow,
): Promise<void> {
  if (!root.isInTrash)
    throw new RequestError("conflict", "Only a page in Trash can be deleted for good");
  await purgeDocuments(transaction, root.ownerId, await loadSubtree(transaction.queries, root.id));
}

export async function purgeOwnedDocuments(
  transaction: WriteTransaction,
  ownerId: string,
): Promise<void> {
  const documents = await transaction.queries
    .selectFrom("spaces")
    .innerJoin("documents", "documents.spaceId", "spaces.id")
    .select("documents.id")
    .where("spaces.ownerId", "=", ownerId)
    .execute();
  await purgeDocuments(transaction, ownerId, documents);
}

/** Purges some subtrees that are past the retention period. Returns whether more may remain. */
export async function purgeExpiredTrash(transaction: WriteTransaction): Promise<boolean> {
  const roots = await transaction.queries
    .selectFrom("documents")
    .selectAll()
    .where("deletedAt", "<=", transaction.now - LIMITS.trashRetentionDays * DAY_MS)
    .limit(PURGED_ROOTS_PER_TRANSACTION)
    .execute();
  for (const root of roots) await purgeSubtree(transaction, root);
  return roots.length === PURGED_ROOTS_PER_TRANSACTION;
}
