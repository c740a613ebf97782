import { encodeCompactState, projectDocument } from "@sheaf/core/model";
import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { contentUpdates, documents } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { BackgroundJob } from "../scheduler";
import { takeWithinSize } from "../size-limit";
import { replaceProjections } from "./projection";
import {
  appendConfirmedUpdate,
  readModel,
  readStoredContents,
  updateDocumentRow,
  type StoredContent,
} from "./storage";

/** Gathers the documents of one sync into a transaction. */
const BATCH_DELAY_MS = 100;
/** Edits wait while a transaction runs, so these keep it short. */
const DOCUMENTS_PER_TRANSACTION = 100;
const BYTES_PER_TRANSACTION = 200_000;
/** A smaller document opens too quickly to be worth a second copy. */
const MIN_COMPACT_COPY_BYTES = 16_000;

/** Projects a document, and replaces its confirmed log by a snapshot. */
function projectAndCompact(
  tx: Transaction,
  documentId: string,
  { confirmedUpdates, pendingUpdates }: StoredContent,
) {
  return readModel([...confirmedUpdates, ...pendingUpdates], (model) => {
    const byteCount = confirmedUpdates.reduce((total, { length }) => total + length, 0);
    const isLarge = byteCount >= MIN_COMPACT_COPY_BYTES;
    // Recovery compares confirmed with unsent content, so a snapshot must hold nothing unsent.
    if (pendingUpdates.length === 0 && (confirmedUpdates.length > 1 || isLarge)) {
      const compactBytes = isLarge ? encodeCompactState(model.doc) : undefined;
      tx.add(tx.db.delete(contentUpdates).where(eq(contentUpdates.documentId, documentId)));
      appendConfirmedUpdate(tx, documentId, model.encodeState(), compactBytes);
    }
    return { documentId, ...projectDocument(model) };
  });
}

/** The most recently edited documents that match `condition` and fit one transaction. */
async function selectBatch(db: Database, condition: SQL, skippedIds: string[]): Promise<string[]> {
  const candidates = await db
    .select({
      id: documents.id,
      size: sql<number>`(select total(length(bytes)) from content_updates where document_id = documents.id)`,
    })
    .from(documents)
    .where(and(condition, not(isInList(documents.id, skippedIds))))
    .orderBy(desc(documents.updatedAt))
    .limit(DOCUMENTS_PER_TRANSACTION);
  return takeWithinSize(candidates, BYTES_PER_TRANSACTION).map(({ id }) => id);
}

/** Projects and compacts documents: at once if their projection is stale, and otherwise when idle. */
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
    context.idleMonitor.onIdle(() => this.#job.request());
    // Finishes what the previous run left stale.
    this.#job.requestAfter(BATCH_DELAY_MS);
  }

  requestRebuild(documentId: string): void {
    if (!this.#isKeptCurrentByEditor.get(documentId)) this.#job.requestAfter(BATCH_DELAY_MS);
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

  async #selectDueIds(): Promise<string[]> {
    const { store, idleMonitor } = this.#context;
    const skippedIds = [...this.#isKeptCurrentByEditor]
      .filter(([, isCurrent]) => isCurrent)
      .map(([id]) => id);
    const staleIds = await selectBatch(store.db, sql`is_projection_stale`, skippedIds);
    if (staleIds.length > 0 || !idleMonitor.isIdle) return staleIds;
    return selectBatch(store.db, sql`needs_compaction`, skippedIds);
  }

  async #rebuildBatch(): Promise<void> {
    const { store } = this.#context;
    const ids = await this.#selectDueIds();
    if (ids.length === 0) return;

    await store.write(async (tx) => {
      const contents = await readStoredContents(tx.db, ids);
      const due = [...contents].filter(
        ([, { document }]) => document?.isProjectionStale || document?.needsCompaction,
      );
      await replaceProjections(
        tx,
        due.map(([id, content]) => projectAndCompact(tx, id, content)),
      );
      for (const [id] of due) {
        updateDocumentRow(tx, id, { isProjectionStale: false, needsCompaction: false });
        if (this.#isKeptCurrentByEditor.has(id)) this.#isKeptCurrentByEditor.set(id, true);
      }
      tx.markChanged("sync");
    });
    // A timer lets queued messages and rendering run between transactions.
    this.#job.requestAfter(0);
  }
}
