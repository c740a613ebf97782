// A device learns of assets from the rows that it projects.
import { listAssetReferences, type UploadState } from "@sheaf/core/assets";
import type { ProjectionDelta } from "@sheaf/core/blocks";
import { sql } from "drizzle-orm";
import type { Transaction } from "../database/store";

function insertAssets(
  tx: Transaction,
  documentId: string,
  { changedRows, summary }: ProjectionDelta,
  uploadState: UploadState,
): void {
  const references = listAssetReferences(changedRows, summary?.cover ?? null);
  if (references.length === 0) return;
  tx.add(sql`insert or ignore into assets (document_id, asset_id, kind, upload_state, due_at)
    select ${documentId}, value ->> 'assetId', value ->> 'kind', ${uploadState}, 0
    from json_each(${JSON.stringify(references)})`);
  tx.markChanged("assets");
}

/** Records the assets that are new to the document as the server's, and queues their download. */
export function recordReceivedAssets(
  tx: Transaction,
  documentId: string,
  delta: ProjectionDelta,
): void {
  insertAssets(tx, documentId, delta, "uploaded");
}

/**
 * Queues the assets that this user's edit copied into the document. Call it before the projection
 * is written. Others' edits never come here: naming an id must not make this device share its file.
 */
export function enqueueCopiedAssets(
  tx: Transaction,
  documentId: string,
  delta: ProjectionDelta,
): void {
  insertAssets(tx, documentId, delta, "pending");
}
