import { formatAssetCover, type AssetAddress, type AssetVariant } from "@sheaf/core/assets";
import { and, count, eq, inArray, isNotNull, max, not, or, sql, type SQL } from "drizzle-orm";
import { isInList } from "../database/expressions";
import type { Database, Transaction } from "../database/store";
import { assetFiles, assets, type AssetRow } from "./schema";

export const isUnsent = sql`upload_state <> 'uploaded'`;

export const isOnDevice = sql`exists (select 1 from asset_files where asset_id = assets.asset_id)`;

const awaitsAnotherDevice = sql`(failure_count > 0 and not ${isOnDevice})`;

export const isNamedByContent = sql`(
  exists (select 1 from blocks where document_id = assets.document_id
    and type in ('image', 'file') and props ->> 'assetId' = assets.asset_id)
  or exists (select 1 from documents where id = assets.document_id
    and cover = ${formatAssetCover("")} || assets.asset_id))`;

export function hasAddress({ documentId, assetId }: AssetAddress): SQL | undefined {
  return and(eq(assets.documentId, documentId), eq(assets.assetId, assetId));
}

export function getBlobName(assetId: string, variant: AssetVariant): string {
  return `${assetId}.${variant}`;
}

export async function listLocalVariants(db: Database, assetId: string): Promise<AssetVariant[]> {
  const rows = await db.select().from(assetFiles).where(eq(assetFiles.assetId, assetId));
  return rows.map(({ variant }) => variant);
}

/** Whether a document on this device has an asset with this id that is not itself an unsent copy. */
export async function hasCopySource(db: Database, assetId: string): Promise<boolean> {
  return (await db.$count(assets, and(eq(assets.assetId, assetId), not(isUnsent)))) > 0;
}

/** Whether an unsent asset depends on an original that only the server has. */
export async function hasUnsentCopies(db: Database): Promise<boolean> {
  const lacksOriginal = sql`not exists (select 1 from asset_files
    where asset_id = assets.asset_id and variant = 'original')`;
  return (await db.$count(assets, and(isUnsent, lacksOriginal))) > 0;
}

export function updateAsset(
  tx: Transaction,
  address: AssetAddress,
  values: Partial<AssetRow>,
): void {
  tx.add(tx.db.update(assets).set(values).where(hasAddress(address)));
  tx.markChanged("assets");
  if (values.uploadState) tx.markChanged("sync");
}

/** Ends the backoff of the documents' files that the server didn't have, and of their copies. */
export function retryMissingAssets(tx: Transaction, documentIds: string[], now: number): void {
  const assetIds = tx.db
    .select({ assetId: assets.assetId })
    .from(assets)
    .where(isInList(assets.documentId, documentIds));
  const isMissing = and(isNotNull(assets.dueAt), awaitsAnotherDevice);
  tx.add(
    tx.db
      .update(assets)
      .set({ dueAt: now })
      .where(and(isMissing, inArray(assets.assetId, assetIds))),
  );
}

/** Each document's unsent files, in the shape of an outbox queue. */
export async function listUploadQueues(
  db: Database,
): Promise<{ id: string; length: number; attempts: number | null }[]> {
  const queues = await db
    .select({
      id: assets.documentId,
      length: count(),
      retryableCount: count(assets.dueAt),
      attempts: max(assets.failureCount),
    })
    .from(assets)
    .where(and(isUnsent, not(awaitsAnotherDevice), or(isNotNull(assets.dueAt), isNamedByContent)))
    .groupBy(assets.documentId);
  return queues.map(({ id, length, retryableCount, attempts }) => ({
    id,
    length,
    attempts: retryableCount < length ? Infinity : attempts,
  }));
}
