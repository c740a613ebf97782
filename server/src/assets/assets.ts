import type { AssetAddress } from "@sheaf/core/assets";
import type { Selectable } from "kysely";
import type { Session } from "../accounts/sessions";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { authorizeDocument } from "../documents/authorization";
import { incrementRevision } from "../records/announcements";
import { UNUSED_ASSET_RETENTION_MS } from "./asset-uses";
import { findAssetClaim } from "./claims";

export function findAssetFile(
  queries: Queries,
  { documentId, assetId }: AssetAddress,
): Promise<Selectable<Tables["files"]> | undefined> {
  return queries
    .selectFrom("assets")
    .innerJoin("files", "files.id", "fileId")
    .selectAll("files")
    .where("documentId", "=", documentId)
    .where("assetId", "=", assetId)
    .executeTakeFirst();
}

/** An existing asset keeps its file, so a repeated upload changes nothing. */
export async function insertAsset(
  transaction: WriteTransaction,
  { documentId, assetId }: AssetAddress,
  fileId: string,
): Promise<void> {
  const { queries, now } = transaction;
  const insertedRow = await queries
    .insertInto("assets")
    .values({ documentId, assetId, fileId, expiresAt: now + UNUSED_ASSET_RETENTION_MS })
    .onConflict((conflict) => conflict.doNothing())
    .returning("assetId")
    .executeTakeFirst();
  // Readers that already have the block request the file again when they pull this revision.
  if (insertedRow) await incrementRevision(transaction, documentId);
}

function findReadableAsset(
  queries: Queries,
  userId: string,
  assetId: string,
): Promise<{ fileId: string } | undefined> {
  return queries
    .selectFrom("assets")
    .innerJoin("access", "access.documentId", "assets.documentId")
    .select("fileId")
    .where("assetId", "=", assetId)
    .where("userId", "=", userId)
    .where("role", "is not", null)
    .limit(1)
    .executeTakeFirst();
}

/**
 * Creates the asset with the file of one that has the same id, and that the user can read or the
 * session has a claim to. Returns whether the asset exists now.
 */
export async function copyAsset(
  transaction: WriteTransaction,
  { user, sessionId }: Session,
  address: AssetAddress,
): Promise<boolean> {
  const { queries } = transaction;
  await authorizeDocument(queries, user.id, address.documentId, "edit");
  const source =
    (await findReadableAsset(queries, user.id, address.assetId)) ??
    (await findAssetClaim(transaction, sessionId, address.assetId));
  if (source) await insertAsset(transaction, address, source.fileId);
  return source !== undefined;
}
