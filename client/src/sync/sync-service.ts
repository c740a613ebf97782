import { count, sql } from "drizzle-orm";
import { listUploadQueues } from "../assets/queries";
import { updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { documents, pendingChanges } from "../database/schema";
import { readSyncedAt } from "./feed";
import { isBehindServer } from "./pull";
import type { SyncEngine } from "./sync-engine";

const FAILURES_UNTIL_NOT_SYNCED = 5;

export type SyncState =
  | "synced"
  | "syncing"
  /** The device has no network. */
  | "offline"
  /** The device has a network, but the server doesn't answer. */
  | "unreachable"
  /** The server answers, but a change keeps failing. */
  | "failing"
  /** The session has ended. The data stays, and sync continues after signing in again. */
  | "expired"
  /** The app is too old for the server. The data stays, and sync continues after an update. */
  | "outdated"
  /** The device's database cannot commit, usually because its storage is full. */
  | "unsaved";

export interface SyncStatus {
  state: SyncState;
  pendingChangeCount: number;
  /** Documents with revisions still to download. */
  downloadCount: number;
  /** Null until the first sync has listed every document. */
  syncedAt: number | null;
  /** The documents that show "Not synced". */
  notSyncedIds: string[];
}

export class SyncService {
  readonly #context: ClientContext;
  readonly #engine: SyncEngine;

  constructor(context: ClientContext, engine: SyncEngine) {
    this.#context = context;
    this.#engine = engine;
  }

  /** Topic: sync. */
  async getStatus(): Promise<SyncStatus> {
    const { store, server } = this.#context;
    const { db } = store;
    const selectQueues = () =>
      db.selectDistinct({ id: pendingChanges.queueId }).from(pendingChanges);
    // After an import the outbox has thousands of queues, which are listed only if they are blocked.
    const [[changes], failingQueues, refused, [downloads]] = await db.batch([
      db.select({ count: count() }).from(pendingChanges),
      selectQueues().where(sql`attempts > 0 and attempts >= ${FAILURES_UNTIL_NOT_SYNCED}`),
      db
        .select({ id: documents.id })
        .from(documents)
        .where(sql`was_refused`),
      db.select({ count: count() }).from(documents).where(isBehindServer),
    ]);
    const uploadQueues = await listUploadQueues(db);
    const failing = [
      ...failingQueues,
      ...uploadQueues.filter(({ attempts }) => (attempts ?? 0) >= FAILURES_UNTIL_NOT_SYNCED),
    ];
    const pendingChangeCount = uploadQueues.reduce(
      (total, { length }) => total + length,
      changes?.count ?? 0,
    );
    // In an outage only the oldest changes are tried, and the others wait behind them.
    const isBlocked =
      server.isOffline || server.isRejected || (!server.state.isReachable && failing.length > 0);
    const notSynced = isBlocked ? [...(await selectQueues()), ...uploadQueues] : failing;
    const downloadCount = downloads?.count ?? 0;
    const syncedAt = await readSyncedAt(db);
    // Until a downloaded document is projected, search misses it and its title may be missing.
    const unprojected = await db
      .select({ id: documents.id })
      .from(documents)
      .where(sql`is_projection_stale and opened_at = 0`)
      .limit(1);
    const isBusy =
      unprojected.length > 0 || pendingChangeCount > 0 || downloadCount > 0 || syncedAt === null;
    return {
      state: this.#getState(failing.length > 0, isBusy),
      pendingChangeCount,
      downloadCount,
      syncedAt,
      notSyncedIds: [...new Set([...notSynced, ...refused].map(({ id }) => id))],
    };
  }

  /** Call when the platform reports a network change. */
  async setOnline(isOnline: boolean): Promise<void> {
    this.#context.server.updateState({ hasNetwork: isOnline, isReachable: isOnline });
    if (isOnline) this.#engine.resume();
  }

  /** Syncs now. Call when the app returns to the foreground, or the user asks to retry. */
  async resume(): Promise<void> {
    this.#engine.resume();
  }

  /** Resolves once the device has everything that the server has. Rejects when offline. */
  async refresh(): Promise<void> {
    await this.#engine.receiveAll();
  }

  /** Tries to send the pending changes now. `getStatus` tells whether any remain. */
  async flushOutbox(): Promise<void> {
    await this.#engine.waitUntilSent();
  }

  /** Clears the "Not synced" that a refusal left on a document, once the user has seen it. */
  async dismissRefusal(documentId: string): Promise<void> {
    await this.#context.store.write((tx) => {
      updateDocumentRow(tx, documentId, { wasRefused: false });
      tx.markChanged("sync");
    });
  }

  #getState(isFailing: boolean, isBusy: boolean): SyncState {
    const { server, store } = this.#context;
    if (store.hasFailedCommit) return "unsaved";
    if (server.state.isOutdated) return "outdated";
    if (server.state.isSessionExpired) return "expired";
    if (server.isOffline) return "offline";
    if (!server.state.isReachable) return "unreachable";
    if (isFailing) return "failing";
    return isBusy ? "syncing" : "synced";
  }
}
