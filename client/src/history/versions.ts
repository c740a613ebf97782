import type { DocumentContent } from "@sheaf/core/blocks";
import { encodeSnapshot } from "@sheaf/core/history";
import type { VersionRecord } from "@sheaf/core/records";
import { and, desc, eq, lte } from "drizzle-orm";
import { updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import type { Database, Transaction } from "../database/store";
import { loadRecords, LocalRecord } from "../records/local-record";
import { versionCaptures, versions } from "./schema";

export type VersionItem = Omit<VersionRecord, "version">;

/** Newest first. */
export async function listVersions(
  db: Database,
  documentId: string,
  { until = Number.MAX_SAFE_INTEGER, limit = -1 } = {},
): Promise<VersionItem[]> {
  const { id, authorId, authorName, reason, contentHash, createdAt } = versions;
  return db
    .select({
      id,
      documentId: versions.documentId,
      authorId,
      authorName,
      reason,
      contentHash,
      createdAt,
    })
    .from(versions)
    .where(and(eq(versions.documentId, documentId), lte(createdAt, until)))
    .orderBy(desc(createdAt), id)
    .limit(limit);
}

/** Adds a version, unless the one before it has the same content. */
export async function insertVersion(
  tx: Transaction,
  { userId, clock }: ClientContext,
  { id, ...moment }: Pick<VersionRecord, "id" | "documentId" | "reason" | "createdAt">,
  content: DocumentContent,
): Promise<void> {
  const { snapshot, contentHash } = encodeSnapshot(moment.documentId, content);
  const [previous] = await listVersions(tx.db, moment.documentId, {
    until: moment.createdAt,
    limit: 1,
  });
  // What a restore replaces gets a full retention period, however old its equal is.
  if (previous?.contentHash === contentHash && moment.reason !== "restore") return;

  // Two versions of one millisecond would have no order.
  const createdAt = Math.max(moment.createdAt, (previous?.createdAt ?? 0) + 1);
  const fields = { ...moment, createdAt, contentHash };
  new LocalRecord(tx, "version", id, null, []).create(
    { ...fields, id, version: 0, authorId: userId, authorName: "" },
    { ...fields, snapshot },
    clock.now(),
  );
}

export async function deleteHistory(
  tx: Transaction,
  documentId: string,
  now: number,
): Promise<void> {
  const ids = (await listVersions(tx.db, documentId)).map(({ id }) => id);
  const getRecord = await loadRecords(tx, ids);
  for (const id of ids) getRecord("version", id).delete(now);
  tx.add(tx.db.delete(versionCaptures).where(eq(versionCaptures.documentId, documentId)));
  updateDocumentRow(tx, documentId, { editedSince: null, hasOfflineEdits: false });
}
