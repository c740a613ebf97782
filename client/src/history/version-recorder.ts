import { readContent } from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { and, eq, isNotNull, lte, sql, type SQL } from "drizzle-orm";
import { readModel } from "../content/storage";
import type { ClientContext } from "../context";
import { documents } from "../database/schema";
import type { Transaction } from "../database/store";
import { findDocumentRow } from "../documents/queries";
import { BackgroundJob } from "../scheduler";
import { captureVersion, VERSION_INTERVAL_MS } from "./capture";
import { versionCaptures } from "./schema";
import { insertVersion } from "./versions";

const INTERVAL_CHECK_MS = 15_000;

/** Takes the versions that no edit triggers, and decodes captures into versions when idle. */
export class VersionRecorder {
  readonly #context: ClientContext;
  readonly #job: BackgroundJob;
  #unclosedCapture: Promise<void> | null = null;

  constructor(context: ClientContext) {
    const { store, scheduler, idleMonitor, server } = context;
    this.#context = context;
    this.#job = new BackgroundJob(scheduler, () => this.#decodeWhenIdle());
    store.subscribe((event) => {
      const hasCapture = event.type === "changed" && event.topics.includes("versions");
      if (hasCapture) this.#job.request();
    });
    idleMonitor.onIdle(() => this.#job.request());
    server.onStateChange(() => this.#markOfflineEdits());

    // The previous run may have left unsent edits.
    this.#markOfflineEdits();
    this.#scheduleIntervalCheck();
  }

  /**
   * Captures the documents that the previous run never closed, once. That waits for the first use,
   * because a browser starts by replaying the last edits of a tab that closed.
   */
  captureUnclosed(): Promise<void> {
    return (this.#unclosedCapture ??= this.#captureEdited().catch((error: unknown) => {
      this.#unclosedCapture = null;
      throw error;
    }));
  }

  captureClosed(documentId: string): Promise<void> {
    return this.#captureEdited(eq(documents.id, documentId));
  }

  /** Decodes the document's captures now. */
  async flushCaptures(documentId: string): Promise<void> {
    await this.captureUnclosed();
    let hasMore = true;
    while (hasMore) hasMore = await this.#decodeOldest(eq(versionCaptures.documentId, documentId));
  }

  /** Takes a version of every edited document, open or not, and decodes all captures now. */
  async flushAll(): Promise<void> {
    await this.#captureEdited();
    let hasMore = true;
    while (hasMore) hasMore = await this.#decodeOldest();
  }

  #captureEdited(condition?: SQL): Promise<void> {
    const { store, clock } = this.#context;
    return store.write(async (tx) => {
      const edited = await tx.db
        .select({ id: documents.id, lastEditTime: sql<number>`max(updated_at, edited_since)` })
        .from(documents)
        .where(and(isNotNull(documents.editedSince), condition));
      for (const { id, lastEditTime } of edited)
        captureVersion(tx, id, "edit", Math.min(lastEditTime, clock.now()));
    });
  }

  #scheduleIntervalCheck(): void {
    const { scheduler, clock } = this.#context;
    scheduler.setTimeout(() => {
      const isDue = lte(documents.editedSince, clock.now() - VERSION_INTERVAL_MS);
      scheduler.runInBackground(() => this.#captureEdited(isDue));
      this.#scheduleIntervalCheck();
    }, INTERVAL_CHECK_MS);
  }

  /** Edits that are unsent when the connection goes or returns were made without others' updates. */
  #markOfflineEdits(): void {
    const { store, scheduler } = this.#context;
    const statement = sql`update documents set has_offline_edits = true where id in (
      select entity_id from pending_changes where entity = 'content' and not is_create)`;
    scheduler.runInBackground(() => store.write((tx) => tx.add(statement)));
  }

  async #decodeWhenIdle(): Promise<void> {
    if (!this.#context.idleMonitor.isIdle) return;
    await this.captureUnclosed();
    if (await this.#decodeOldest()) this.#job.requestAfter(0);
  }

  /** Returns false if no capture matches `condition`. */
  #decodeOldest(condition?: SQL): Promise<boolean> {
    return this.#context.store.write(async (tx: Transaction) => {
      const oldestId = tx.db
        .select({ id: versionCaptures.versionId })
        .from(versionCaptures)
        .where(condition)
        .orderBy(versionCaptures.sequence)
        .limit(1);
      const rows = await tx.db
        .select()
        .from(versionCaptures)
        .where(eq(versionCaptures.versionId, oldestId));
      if (!rows[0]) return false;

      const { versionId: id, documentId, reason, createdAt } = rows[0];
      tx.add(tx.db.delete(versionCaptures).where(eq(versionCaptures.versionId, id)));
      const document = await findDocumentRow(tx.db, documentId);
      if (isAllowed(document?.role ?? null, "useHistory")) {
        const content = readModel(
          rows.map(({ bytes }) => bytes),
          readContent,
        );
        await insertVersion(tx, this.#context, { id, documentId, reason, createdAt }, content);
      }
      return true;
    });
  }
}
