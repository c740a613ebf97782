// Moves a committed import from its staging area into the tables that screens and sync read.
import { listAssetReferences } from "@sheaf/core/assets";
import { isDailyNoteId } from "@sheaf/core/ids";
import type { Progress } from "@sheaf/formats/progress";
import { eq, sql } from "drizzle-orm";
import { getBlobName } from "../assets/queries";
import { enqueueCopiedAssets } from "../assets/references";
import { systemClock } from "../clock";
import { writeProjection } from "../content/projection";
import { enqueueUpdate, updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { createDraft, insertDailyNote } from "../daily/drafts";
import { isInList } from "../database/expressions";
import type { Transaction } from "../database/store";
import { insertDocument } from "../documents/create";
import { findDocumentRow } from "../documents/queries";
import { captureBeforeEdit } from "../history/capture";
import { takeWithinSize } from "../size-limit";
import { yieldToEventLoop } from "./jobs";
import { stagedFiles, type StagedUpdate, stagedUpdates } from "./schema";
import { BYTES_PER_TRANSACTION, UPDATES_PER_TRANSACTION } from "./staging-area";
import type { StagedPage } from "./types";

const MIN_BATCH_SIZE = 10;
/** How long an edit may have to wait for its save. */
const TARGET_TRANSACTION_MS = 200;

/** A statement costs a phone several times what it costs a desktop. */
function getNextBatchSize(batchSize: number, durationMs: number): number {
  const size = Math.round(batchSize * Math.min(TARGET_TRANSACTION_MS / durationMs, 1.5));
  return Math.min(Math.max(size, MIN_BATCH_SIZE), UPDATES_PER_TRANSACTION);
}

async function publishPage(
  tx: Transaction,
  context: ClientContext,
  id: string,
  page: StagedPage,
): Promise<void> {
  const now = context.clock.now();
  if (!("date" in page)) return void insertDocument(tx, { id, ...page }, now);
  const note = await findDocumentRow(tx.db, id);
  if (note) await captureBeforeEdit(tx, note, now);
  // A new note starts without the daily template, which is for days that are still to be written.
  else insertDailyNote(tx, context, createDraft(context.userId, page.date, null));
}

/** The staged files that the update names become the device's own, and wait for their upload. */
function publishAssets(tx: Transaction, { documentId, projection }: StagedUpdate): void {
  const references = listAssetReferences(projection.changedRows, projection.summary?.cover ?? null);
  for (const { assetId } of references) {
    const isStaged = eq(stagedFiles.name, getBlobName(assetId, "original"));
    tx.add(
      sql`insert or ignore into asset_files (asset_id, variant)
        select ${assetId}, 'original' from staged_files where ${isStaged}`,
      tx.db.delete(stagedFiles).where(isStaged),
    );
  }
  enqueueCopiedAssets(tx, documentId, projection);
}

async function publishUpdate(
  tx: Transaction,
  context: ClientContext,
  update: StagedUpdate,
): Promise<void> {
  const { documentId, page, bytes, projection } = update;
  const now = context.clock.now();
  const isDaily = isDailyNoteId(documentId);
  if (page) await publishPage(tx, context, documentId, page);
  enqueueUpdate(tx, { documentId, update: bytes, isCreate: !isDaily }, now);
  publishAssets(tx, update);
  // A daily note's summary also depends on what else it holds by now, so the projector writes it.
  writeProjection(tx, documentId, isDaily ? { ...projection, summary: null } : projection);
  if (isDaily) updateDocumentRow(tx, documentId, { updatedAt: now, isProjectionStale: true });
  if (isDaily || !page) {
    tx.emit({ type: "updates", documentId, updates: [bytes], sourceSessionId: null });
  }
}

/** Returns how many updates it published. */
async function publishBatch(
  tx: Transaction,
  context: ClientContext,
  importId: string,
  batchSize: number,
): Promise<number> {
  const { sequence } = stagedUpdates;
  const candidates = await tx.db
    .select({ sequence, size: sql<number>`length(bytes)` })
    .from(stagedUpdates)
    .where(eq(stagedUpdates.importId, importId))
    .orderBy(sequence)
    .limit(batchSize);
  const sequences = takeWithinSize(candidates, BYTES_PER_TRANSACTION).map((row) => row.sequence);
  const isInBatch = isInList(sequence, sequences);
  for (const update of await tx.db
    .select()
    .from(stagedUpdates)
    .where(isInBatch)
    .orderBy(sequence)) {
    await publishUpdate(tx, context, update);
  }
  tx.add(tx.db.delete(stagedUpdates).where(isInBatch));
  tx.markChanged("documents");
  return sequences.length;
}

/** Edits are saved between its transactions. If it is interrupted, it can run again. */
export async function publishImport(
  context: ClientContext,
  importId: string,
  onProgress: (progress: Progress) => void,
): Promise<void> {
  const { store } = context;
  const totalCount = await store.db.$count(stagedUpdates, eq(stagedUpdates.importId, importId));
  let batchSize = MIN_BATCH_SIZE;
  for (let completedCount = 0; completedCount < totalCount;) {
    onProgress({ stage: "publishing", completedCount, totalCount });
    await yieldToEventLoop();
    const startTime = systemClock.now();
    completedCount += await store.write(
      (tx) => publishBatch(tx, context, importId, batchSize),
      importId,
    );
    batchSize = getNextBatchSize(batchSize, systemClock.now() - startTime);
  }
}
