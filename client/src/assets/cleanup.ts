import { and, eq, lt, not, notInArray, sql } from "drizzle-orm";
import type { ClientContext } from "../context";
import { BackgroundJob } from "../scheduler";
import type { BlobStore } from "./blob-store";
import { getBlobName, isNamedByContent, isOnDevice, isUnsent } from "./queries";
import { assetFiles, assets } from "./schema";

const CLEANUP_DELAY_MS = 15_000;
/** A file is stored before its block, and an undo can bring the block back. */
const NEW_FILE_RETENTION_MS = 24 * 60 * 60_000;

const hasIncompleteProjection = sql`exists (select 1 from documents where id = assets.document_id
  and (is_projection_stale or needs_compaction or not is_downloaded))`;
// A version may name the file, so it is sent although its block was deleted.
const awaitsUpload = sql`(${isUnsent} and due_at is not null and ${isOnDevice}
  and document_id in (select id from documents))`;

async function deleteUnnamedAssets({ store, clock }: ClientContext): Promise<void> {
  const isObsolete = and(
    lt(assets.addedAt, clock.now() - NEW_FILE_RETENTION_MS),
    not(awaitsUpload),
    not(hasIncompleteProjection),
    not(isNamedByContent),
  );
  await store.write((tx) => tx.add(tx.db.delete(assets).where(isObsolete)));
}

async function deleteUnusedFiles({ store }: ClientContext, blobs: BlobStore): Promise<void> {
  const { db } = store;
  const isUnused = notInArray(assetFiles.assetId, db.select({ id: assets.assetId }).from(assets));
  const rows = await db.selectDistinct({ id: assetFiles.assetId }).from(assetFiles).where(isUnused);
  for (const { id } of rows) {
    // One write for each file: edits can't name it meanwhile, and don't wait for the others.
    await store.write(async (tx) => {
      if ((await db.$count(assets, eq(assets.assetId, id))) > 0) return;
      await blobs.delete(getBlobName(id, "original"));
      await blobs.delete(getBlobName(id, "display"));
      tx.add(db.delete(assetFiles).where(eq(assetFiles.assetId, id)));
    });
  }
}

/** Deletes the files that no document names: after launch, and after a document is evicted. */
export function startAssetCleanup(context: ClientContext, blobs: BlobStore): void {
  const { scheduler, store } = context;
  const fileJob = new BackgroundJob(scheduler, () => deleteUnusedFiles(context, blobs));
  const launchJob = new BackgroundJob(scheduler, async () => {
    await deleteUnnamedAssets(context);
    fileJob.request();
  });
  launchJob.requestAfter(CLEANUP_DELAY_MS);
  store.subscribe(({ type }) => type === "reset" && fileJob.requestAfter(CLEANUP_DELAY_MS));
}
