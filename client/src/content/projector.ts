import { projectDocument } from "@sheaf/core/model";
import { and, desc, eq, not, sql } from "drizzle-orm";
import { encodeStateAsUpdate } from "yjs";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { contentUpdates, documents } from "../database/schema";
import type { Transaction } from "../database/store";
import { BackgroundJob } from "../scheduler";
import { replaceProjection } from "./projection";
import { appendConfirmedUpdate, readModel, readStoredContent, updateDocumentRow } from "./storage";

const IDLE_DELAY_MS = 100;
/** Edits wait while a transaction runs, so these keep it short. */
const DOCUMENTS_PER_TRANSACTION = 40;
const BLOCKS_PER_TRANSACTION = 1000;

/** Rebuilds the projection and replaces the confirmed log by a snapshot. Returns the block count. */
async function rebuildDocument(tx: Transaction, documentId: string): Promise<number> {
  const { document, confirmedUpdates, pendingUpdates } = await readStoredContent(tx.db, documentId);
  if (!document?.isProjectionStale) return 0;
  const projection = readModel([...confirmedUpdates, ...pendingUpdates], (model) => {
    // Recovery compares confirmed with unsent content, so a snapshot must hold nothing unsent.
    if (pendingUpdates.length === 0 && confirmedUpdates.length > 1) {
      tx.add(tx.db.delete(contentUpdates).where(eq(contentUpdates.documentId, documentId)));
      appendConfirmedUpdate(tx, documentId, encodeStateAsUpdate(model.doc));
    }
    return projectDocument(model);
  });
  await replaceProjection(tx, documentId, projection);
  updateDocumentRow(tx, documentId, { isProjectionStale: false });
  return projection.rows.length;
}

/** Decodes documents whose projection is marked stale, one at a time, when the device is idle. */
export class Projector {
  readonly #context: ClientContext;
  readonly #job: BackgroundJob;
  /** For each open document, whether its editor's deltas apply to a complete projection. */
  readonly #isKeptCurrentByEditor = new Map<string, boolean>();

  constructor(context: ClientContext) {
    this.#context = context;
    this.#job = new BackgroundJob(context.scheduler, () => this.#rebuildBatch());
    context.store.subscribe((event) => {
      if (event.type === "reset") this.markClosed(event.documentId);
      if (event.type === "updates") this.requestRebuild(event.documentId);
    });
    // Finishes what the previous run left stale.
    this.#job.requestAfter(IDLE_DELAY_MS);
  }

  requestRebuild(documentId: string): void {
    if (!this.#isKeptCurrentByEditor.get(documentId)) this.#job.requestAfter(IDLE_DELAY_MS);
  }

  markOpen(documentId: string, isProjectionStale: boolean): void {
    if (!this.#isKeptCurrentByEditor.has(documentId)) {
      this.#isKeptCurrentByEditor.set(documentId, !isProjectionStale);
    }
  }

  markClosed(documentId: string): void {
    this.#isKeptCurrentByEditor.delete(documentId);
    this.requestRebuild(documentId);
  }

  async #rebuildBatch(): Promise<void> {
    const { store } = this.#context;
    const skippedIds = [...this.#isKeptCurrentByEditor]
      .filter(([, isCurrent]) => isCurrent)
      .map(([id]) => id);
    const staleDocuments = await store.db
      .select({ id: documents.id })
      .from(documents)
      .where(and(sql`is_projection_stale`, not(isInList(documents.id, skippedIds))))
      .orderBy(desc(documents.updatedAt))
      .limit(DOCUMENTS_PER_TRANSACTION);
    if (staleDocuments.length === 0) return;

    await store.write(async (tx) => {
      let blockCount = 0;
      for (const { id } of staleDocuments) {
        if (blockCount >= BLOCKS_PER_TRANSACTION) break;
        blockCount += await rebuildDocument(tx, id);
        if (this.#isKeptCurrentByEditor.has(id)) this.#isKeptCurrentByEditor.set(id, true);
      }
    });
    // A timer lets queued messages and rendering run between transactions.
    this.#job.requestAfter(0);
  }
}
