import type { DocumentContent } from "@sheaf/core/blocks";
import { readContent } from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { areSequencesEqual } from "@sheaf/core/sequences";
import { enqueueCopiedAssets } from "../assets/references";
import type { ClientContext } from "../context";
import { applyDraftEdit, findLatestDraft } from "../daily/drafts";
import type { Transaction } from "../database/store";
import { findDocumentRow } from "../documents/queries";
import { captureBeforeEdit } from "../history/capture";
import type { VersionRecorder } from "../history/version-recorder";
import { recoverOrphanedEdit } from "../sync/recovery";
import type { SyncEngine } from "../sync/sync-engine";
import { changesTasks } from "../tasks/changes";
import { appendBlocks, type BlockAppend } from "./append-blocks";
import { mergeEdits, type Edit } from "./edits";
import { changesAppearance, writeProjection } from "./projection";
import type { Projector } from "./projector";
import { enqueueUpdate, readDocumentModel, readStoredContent, updateDocumentRow } from "./storage";

/** Task lists can be long, so typing in a task reruns their queries only after this pause. */
const TASK_ANNOUNCEMENT_DELAY_MS = 400;

export type OpenResult =
  | { status: "ready"; updates: Uint8Array[]; isEditable: boolean; generation: string }
  /** A "reset" event follows when that changes. */
  | { status: "downloading" | "missing" };

interface QueuedEdit {
  edit: Edit;
  commit: Promise<void>;
}

/** Connects editors to the stored bytes. Opening and typing decode nothing. */
export class ContentService {
  readonly #context: ClientContext;
  readonly #sync: SyncEngine;
  readonly #projector: Projector;
  readonly #recorder: VersionRecorder;
  #cancelTaskAnnouncement: (() => void) | null = null;
  /** The latest edit, until its transaction starts. */
  #queuedEdit: QueuedEdit | null = null;
  readonly #documentIdsBySession = new Map<string, string>();

  constructor(
    context: ClientContext,
    sync: SyncEngine,
    projector: Projector,
    recorder: VersionRecorder,
  ) {
    this.#context = context;
    this.#sync = sync;
    this.#projector = projector;
    this.#recorder = recorder;
  }

  /**
   * Subscribe to "updates" and "reset" events before calling this. Calling it again for a session
   * returns the current bytes: if `generation` is unchanged, they merge into the open editor.
   */
  async open({
    sessionId,
    documentId,
  }: {
    sessionId: string;
    documentId: string;
  }): Promise<OpenResult> {
    const { store, clock, scheduler, idleMonitor } = this.#context;
    this.#documentIdsBySession.set(sessionId, documentId);
    this.#sync.joinRoom(documentId);
    idleMonitor.reportActivity();
    scheduler.runInBackground(() => this.#recorder.captureUnclosed());
    // Queued as a write, so that it includes every edit that was handed in before it.
    const { document, confirmedUpdates, pendingUpdates } = await store.write((tx) =>
      readStoredContent(tx.db, documentId, "compact"),
    );
    if (!document) {
      const draft = await findLatestDraft(store.db, documentId);
      if (!draft) return { status: "missing" };
      return {
        status: "ready",
        updates: [draft.seed],
        isEditable: true,
        generation: draft.generation,
      };
    }
    if (!document.isDownloaded) return { status: "downloading" };

    if (this.#isOpen(documentId)) this.#projector.markOpen(documentId, document.isProjectionStale);
    scheduler.runInBackground(() =>
      store.write((tx) => updateDocumentRow(tx, documentId, { openedAt: clock.now() })),
    );
    return {
      status: "ready",
      updates: [...confirmedUpdates, ...pendingUpdates],
      isEditable: isAllowed(document.role, "edit"),
      generation: document.generation,
    };
  }

  /** Resolves once the edit and its pending change are committed. The session may be closed. */
  async applyEdit(edit: Edit): Promise<void> {
    this.#context.idleMonitor.reportActivity();
    await this.#enqueueEdit(edit);
    this.#projector.requestRebuild(edit.documentId);
  }

  /** Edits that arrive during a commit share the next one, so slow storage builds no backlog. */
  #enqueueEdit(edit: Edit): Promise<void> {
    const { store } = this.#context;
    // A retry must commit under its own key.
    const previous = store.hasFailedCommit ? null : this.#queuedEdit;
    const merged = previous && mergeEdits(previous.edit, edit);
    if (merged) {
      previous.edit = merged;
      return previous.commit;
    }
    const retryKey = edit.sequence === undefined ? undefined : `${edit.sessionId}/${edit.sequence}`;
    const commit = store.write((tx) => {
      if (this.#queuedEdit === queued) this.#queuedEdit = null;
      return this.#writeEdit(tx, queued.edit);
    }, retryKey);
    const queued: QueuedEdit = { edit, commit };
    this.#queuedEdit = queued;
    return commit;
  }

  async #writeEdit(tx: Transaction, edit: Edit): Promise<void> {
    const { clock, server } = this.#context;
    const { sessionId, documentId, updates, projection } = edit;
    const document = await findDocumentRow(tx.db, documentId);
    if (document?.generation !== edit.generation) {
      if (updates.length === 0 || (await applyDraftEdit(tx, this.#context, edit))) return;
      return recoverOrphanedEdit(tx, this.#context, edit);
    }
    if (updates.length > 0) await captureBeforeEdit(tx, document, clock.now());
    for (const update of updates) enqueueUpdate(tx, { documentId, update }, clock.now());
    if (projection && updates.length > 0) enqueueCopiedAssets(tx, documentId, projection);
    if (projection) writeProjection(tx, documentId, projection);
    if (projection && (await changesTasks(tx.db, documentId, projection)))
      this.#announceTasksAfterPause();
    // Deltas from two editors can cross, so the projection is rebuilt once the document closes.
    const isOnlyEditor = areSequencesEqual(this.#listSessionIds(documentId), [sessionId]);
    updateDocumentRow(tx, documentId, {
      isProjectionStale: document.isProjectionStale || !projection || !isOnlyEditor,
      needsCompaction: true,
      hasOfflineEdits:
        document.hasOfflineEdits || (updates.length > 0 && !server.state.isReachable),
      updatedAt: updates.length > 0 ? clock.now() : document.updatedAt,
    });
    if (projection?.summary && changesAppearance(document, projection.summary))
      tx.markChanged("documents");
    if (updates.length > 0)
      tx.emit({ type: "updates", documentId, updates, sourceSessionId: sessionId });
  }

  async close({ sessionId }: { sessionId: string }): Promise<void> {
    const documentId = this.#documentIdsBySession.get(sessionId);
    this.#documentIdsBySession.delete(sessionId);
    if (!documentId || this.#isOpen(documentId)) return;
    this.#sync.leaveRoom(documentId);
    this.#projector.markClosed(documentId);
    const { scheduler, idleMonitor } = this.#context;
    idleMonitor.reportActivity();
    scheduler.runInBackground(() => this.#announceEdits(documentId));
    scheduler.runInBackground(() => this.#recorder.captureClosed(documentId));
  }

  /** Adds copies of `append.blocks` to the end of a document, open or not. */
  async appendBlocks(append: BlockAppend): Promise<void> {
    const { store, clock } = this.#context;
    await store.write((tx) => appendBlocks(tx, append, clock.now()));
  }

  async read(documentId: string): Promise<DocumentContent> {
    return readDocumentModel(this.#context.store.db, documentId, readContent);
  }

  /** Lists show a document's preview and edit time, but typing does not rerun their queries. */
  #announceEdits(documentId: string): Promise<void> {
    return this.#context.store.write(async (tx) => {
      if ((await findDocumentRow(tx.db, documentId))?.needsCompaction) tx.markChanged("documents");
    });
  }

  #announceTasksAfterPause(): void {
    const { store, scheduler } = this.#context;
    this.#cancelTaskAnnouncement?.();
    this.#cancelTaskAnnouncement = scheduler.setTimeout(
      () => store.emit({ type: "changed", topics: ["tasks"] }),
      TASK_ANNOUNCEMENT_DELAY_MS,
    );
  }

  #isOpen(documentId: string): boolean {
    return this.#listSessionIds(documentId).length > 0;
  }

  #listSessionIds(documentId: string): string[] {
    const sessions = [...this.#documentIdsBySession].filter(([, id]) => id === documentId);
    return sessions.map(([sessionId]) => sessionId);
  }
}
