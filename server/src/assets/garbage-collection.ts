import { ASSET_VARIANTS } from "@sheaf/core/assets";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import type { Services } from "../services";
import { DAY_MS } from "../settings/tuning";
import { deleteSpoolFiles, getFileKey } from "./file-keys";

const ROWS_PER_TRANSACTION = 100;

/** Call before the documents are purged, which deletes their assets. */
export async function releaseDocumentFiles(
  { queries, now }: WriteTransaction,
  documentIds: string[],
): Promise<void> {
  await executeInChunks(documentIds, (ids) =>
    queries
      .updateTable("files")
      .set({ expiresAt: now })
      .where(
        "id",
        "in",
        queries.selectFrom("assets").select("fileId").where("documentId", "in", ids),
      ),
  );
}

/** Deletes some assets that nothing has named for 30 days. Returns whether more may remain. */
export async function deleteExpiredAssets({ queries, now }: WriteTransaction): Promise<boolean> {
  const assets = await queries
    .selectFrom("assets")
    .innerJoin("documentHeads", "documentHeads.documentId", "assets.documentId")
    .select(["assets.documentId", "assetId", "fileId", "contentRevision", "snapshotRevision"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("assetUses")
          .select("referrer")
          .whereRef("assetUses.documentId", "=", "assets.documentId")
          .whereRef("assetUses.assetId", "=", "assets.assetId"),
      ).as("isUsed"),
    )
    .where("expiresAt", "<=", now)
    .limit(ROWS_PER_TRANSACTION)
    .execute();
  for (const { documentId, assetId, fileId, isUsed, contentRevision, snapshotRevision } of assets) {
    const address = { documentId, assetId };
    // A log that is not compacted yet may name the asset again.
    if (isUsed || contentRevision > snapshotRevision) {
      await queries
        .updateTable("assets")
        .set({ expiresAt: isUsed ? null : now + DAY_MS })
        .where((eb) => eb.and(address))
        .execute();
    } else {
      await queries
        .deleteFrom("assets")
        .where((eb) => eb.and(address))
        .execute();
      await queries.updateTable("files").set({ expiresAt: now }).where("id", "=", fileId).execute();
    }
  }
  return assets.length === ROWS_PER_TRANSACTION;
}

/** Some of the expired files that no asset or claim names. Such a file can't gain an asset. */
async function listOrphanedFiles({ queries, now }: WriteTransaction): Promise<{ id: string }[]> {
  await queries
    .updateTable("files")
    .set({ expiresAt: null })
    .where("expiresAt", "<=", now)
    .where(({ exists, selectFrom }) =>
      exists(selectFrom("assets").select("fileId").whereRef("fileId", "=", "files.id")),
    )
    .execute();
  return queries
    .selectFrom("files")
    .select("id")
    .where("expiresAt", "<=", now)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("assetClaims").select("fileId").whereRef("fileId", "=", "files.id"))),
    )
    .limit(ROWS_PER_TRANSACTION)
    .execute();
}

/** A file's row is deleted last, so the next run finishes what a failure left. */
export async function deleteOrphanedFiles({ store, fileStore }: Services): Promise<void> {
  for (;;) {
    const fileIds = (await store.write(listOrphanedFiles)).map(({ id }) => id);
    if (fileIds.length === 0) return;
    for (const fileId of fileIds) {
      await deleteSpoolFiles(fileStore, fileId);
      for (const variant of ASSET_VARIANTS) await fileStore.delete(getFileKey(fileId, variant));
    }
    await store.write(({ queries }) =>
      queries.deleteFrom("files").where("id", "in", fileIds).execute(),
    );
  }
}
