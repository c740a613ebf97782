import type { DocumentContent } from "@sheaf/core/blocks";
import { Mutex } from "@sheaf/core/mutex";
import type { Logger } from "pino";
import type { Database } from "../database/database";
import type { Store } from "../database/store";
import { MEGABYTE, type Timings } from "../settings/tuning";
import {
  hasUncompactedLogs,
  leaseDueDocuments,
  loadLogs,
  planBatches,
  saveSnapshot,
  type DocumentLog,
} from "./log";
import type { Snapshot, SnapshotBuilder } from "./snapshot";

const BATCH_BYTES = 8 * MEGABYTE;

export class Compactor {
  private readonly mutex = new Mutex();

  constructor(
    private readonly builder: SnapshotBuilder,
    private readonly dependencies: {
      database: Database;
      store: Store;
      timings: Timings;
      logger: Logger;
    },
  ) {}

  /** Compacts the documents now. One whose snapshot cannot be built keeps its log. */
  compactDocuments(documentIds: string[]): Promise<void> {
    return this.mutex.run(async () => {
      const batches = await planBatches(
        this.dependencies.database.queries,
        documentIds,
        BATCH_BYTES,
      );
      for (const batch of batches) await this.compactBatch(batch);
    });
  }

  /** Compacts the documents that are due. Returns whether any log remains. */
  async compactDueDocuments(signal: AbortSignal): Promise<boolean> {
    const { database, store, timings } = this.dependencies;
    while (!signal.aborted && (await hasUncompactedLogs(database.queries))) {
      const documentIds = await store.write((transaction) =>
        leaseDueDocuments(transaction, timings.compactionDelayMs),
      );
      if (documentIds.length === 0) return true;
      await this.compactDocuments(documentIds);
    }
    return false;
  }

  /** Decodes a document on the builder's thread, where a large one delays no request. */
  decodeContent(updates: Uint8Array[]): Promise<DocumentContent> {
    return this.mutex.run(() => this.builder.decodeContent(updates));
  }

  close(): Promise<void> {
    return this.mutex.run(() => this.builder.close());
  }

  private async compactBatch(documentIds: string[]): Promise<void> {
    const { database, store, logger } = this.dependencies;
    const snapshots = new Map<DocumentLog, Snapshot>();
    for (const log of await database.readSnapshot((queries) => loadLogs(queries, documentIds))) {
      const { documentId } = log;
      try {
        const snapshot = await this.builder.build(log);
        snapshots.set(log, snapshot);
        if (snapshot.failedRevisions.length > 0) {
          logger.warn(
            { documentId, revisions: snapshot.failedRevisions },
            "Quarantining updates that do not apply",
          );
        }
      } catch (error) {
        logger.error({ err: error, documentId }, "Building a snapshot failed");
      }
    }
    await store.write(async (transaction) => {
      for (const [log, snapshot] of snapshots) await saveSnapshot(transaction, log, snapshot);
    });
  }
}
