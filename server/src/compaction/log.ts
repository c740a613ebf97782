// The statements of compaction.
import { replaceContentAssetUses } from "../assets/asset-uses";
import { executeInChunks } from "../database/chunks";
import { groupBy } from "../database/grouping";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { saveBlockCount } from "../plans/block-limit";
import { MEGABYTE, MINUTE_MS } from "../settings/tuning";
import { notifyAssignees } from "../tasks/notify-assignees";
import type { Snapshot, SnapshotInput } from "./snapshot";

// A log that passes one of these is compacted although its document is not quiet.
const MAX_LOG_REVISIONS = 10_000;
const MAX_LOG_BYTES = 8 * MEGABYTE;
/** Also the delay before a failed compaction is tried again. */
const LEASE_MS = 5 * MINUTE_MS;
const DOCUMENTS_PER_LEASE = 100;

export interface DocumentLog extends SnapshotInput {
  documentId: string;
  /** The revision of the last update. */
  revision: number;
}

function selectUncompacted(queries: Queries) {
  return queries
    .selectFrom("documentHeads")
    .select("documentId")
    .whereRef("contentRevision", ">", "snapshotRevision");
}

export async function hasUncompactedLogs(queries: Queries): Promise<boolean> {
  return (await selectUncompacted(queries).limit(1).executeTakeFirst()) !== undefined;
}

/** Claims some documents that are due, so that no other process compacts them too. */
export async function leaseDueDocuments(
  { queries, now }: WriteTransaction,
  quietMs: number,
): Promise<string[]> {
  const dueIds = selectUncompacted(queries)
    .where("leaseExpiresAt", "<=", now)
    .where((eb) =>
      eb.or([
        eb("updatedAt", "<=", now - quietMs),
        eb("logBytes", ">", MAX_LOG_BYTES),
        eb("contentRevision", ">", eb("snapshotRevision", "+", MAX_LOG_REVISIONS)),
      ]),
    )
    .limit(DOCUMENTS_PER_LEASE);
  const heads = await queries
    .updateTable("documentHeads")
    .set({ leaseExpiresAt: now + LEASE_MS })
    .where("documentId", "in", dueIds)
    .returning("documentId")
    .execute();
  return heads.map((head) => head.documentId);
}

/** Splits those of `documentIds` that have a log into batches of about `maxBytes`. */
export async function planBatches(
  queries: Queries,
  documentIds: string[],
  maxBytes: number,
): Promise<string[][]> {
  const heads = await selectUncompacted(queries)
    .select(["snapshotBytes", "logBytes"])
    .where("documentId", "in", documentIds)
    .execute();
  const batches: string[][] = [];
  let byteCount = Infinity;
  for (const { documentId, snapshotBytes, logBytes } of heads) {
    if (byteCount >= maxBytes) {
      batches.push([]);
      byteCount = 0;
    }
    batches.at(-1)?.push(documentId);
    byteCount += snapshotBytes + logBytes;
  }
  return batches;
}

export async function loadLogs(queries: Queries, documentIds: string[]): Promise<DocumentLog[]> {
  const snapshots = await queries
    .selectFrom("snapshots")
    .selectAll()
    .where("documentId", "in", documentIds)
    .execute();
  const snapshotsById = new Map(snapshots.map((row) => [row.documentId, row.data]));
  const rows = await queries
    .selectFrom("updates")
    .selectAll()
    .where("documentId", "in", documentIds)
    .orderBy("documentId")
    .orderBy("revision")
    .execute();
  return Array.from(
    groupBy(rows, (row) => row.documentId),
    ([documentId, updates]) => ({
      documentId,
      revision: updates.at(-1)?.revision ?? 0,
      snapshot: snapshotsById.get(documentId) ?? null,
      updates,
    }),
  );
}

/** Replaces the log by its snapshot, unless the document was purged or compacted meanwhile. */
export async function saveSnapshot(
  transaction: WriteTransaction,
  { documentId, revision }: DocumentLog,
  snapshot: Snapshot,
): Promise<void> {
  const { queries } = transaction;
  const data = Buffer.from(snapshot.data);
  const log = queries.selectFrom("updates").where("documentId", "=", documentId);
  const remainingBytes = log
    .select(({ fn, lit }) =>
      fn.coalesce(fn.sum<number>(fn("length", ["data"])), lit(0)).as("byteCount"),
    )
    .where("revision", ">", revision);
  const { numUpdatedRows } = await queries
    .updateTable("documentHeads")
    .set({
      snapshotRevision: revision,
      snapshotBytes: data.length,
      logBytes: remainingBytes,
      leaseExpiresAt: 0,
    })
    .where("documentId", "=", documentId)
    .where("snapshotRevision", "<", revision)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  await queries
    .insertInto("snapshots")
    .values({ documentId, data })
    .onConflict((conflict) =>
      conflict.column("documentId").doUpdateSet((eb) => ({ data: eb.ref("excluded.data") })),
    )
    .execute();
  await queries
    .updateTable("documents")
    .set({ summary: JSON.stringify(snapshot.summary) })
    .where("id", "=", documentId)
    .execute();
  await saveBlockCount(transaction, documentId, snapshot.summary);
  await notifyAssignees(transaction, documentId, snapshot.assignments);
  await replaceContentAssetUses(transaction, documentId, snapshot.assetIds);
  const columns = ["documentId", "revision", "data"] as const;
  await executeInChunks(snapshot.failedRevisions, (revisions) =>
    queries
      .insertInto("quarantinedUpdates")
      .columns(columns)
      .expression(log.select(columns).where("revision", "in", revisions)),
  );
  await queries
    .deleteFrom("updates")
    .where("documentId", "=", documentId)
    .where("revision", "<=", revision)
    .execute();
}
