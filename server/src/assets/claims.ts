// An offline device can copy a file block out of a document that its user has lost meanwhile.
// A claim lets that device's session finish the copy when it reconnects.
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import type { Services } from "../services";
import { MINUTE_MS } from "../settings/tuning";
import { UNUSED_ASSET_RETENTION_MS } from "./asset-uses";

/** How long a device has to send its copies, once it knows that the document is gone. */
const COPY_TIMEOUT_MS = 60 * MINUTE_MS;

/** Call in the transaction that revokes the access, while the documents' assets still exist. */
export async function insertAssetClaims(
  { queries, now }: WriteTransaction,
  userId: string,
  documentIds: string[],
): Promise<void> {
  await executeInChunks(documentIds, (ids) =>
    queries
      .insertInto("assetClaims")
      .columns(["sessionId", "documentId", "assetId", "fileId", "expiresAt"])
      .expression(
        queries
          .selectFrom(["sessions", "assets"])
          .select(["sessions.id", "documentId", "assetId", "fileId"])
          .select((eb) => eb.lit(now + UNUSED_ASSET_RETENTION_MS).as("expiresAt"))
          .where("userId", "=", userId)
          .where("documentId", "in", ids),
      ),
  );
}

export function findAssetClaim(
  { queries, now }: WriteTransaction,
  sessionId: string,
  assetId: string,
): Promise<{ fileId: string } | undefined> {
  return queries
    .selectFrom("assetClaims")
    .select("fileId")
    .where("sessionId", "=", sessionId)
    .where("assetId", "=", assetId)
    .where("expiresAt", ">", now)
    .limit(1)
    .executeTakeFirst();
}

/** Call when the feed reports the documents' removal to the session. */
export async function expireAssetClaims(
  { database, store }: Services,
  { sessionId, hasUnsentCopies }: { sessionId: string; hasUnsentCopies: boolean },
  documentIds: string[],
): Promise<void> {
  if (documentIds.length === 0) return;
  const claim = await database.queries
    .selectFrom("assetClaims")
    .select("assetId")
    .where("sessionId", "=", sessionId)
    .limit(1)
    .executeTakeFirst();
  if (!claim) return;
  await store.write(({ queries, now }) => {
    const expiresAt = hasUnsentCopies ? now + COPY_TIMEOUT_MS : now;
    return executeInChunks(documentIds, (ids) =>
      queries
        .updateTable("assetClaims")
        .set({ expiresAt })
        .where("sessionId", "=", sessionId)
        .where("documentId", "in", ids)
        .where("expiresAt", ">", expiresAt),
    );
  });
}

export async function deleteExpiredAssetClaims({ queries, now }: WriteTransaction): Promise<void> {
  await queries.deleteFrom("assetClaims").where("expiresAt", "<=", now).execute();
}
