// Fetches the revisions of a document that the device lacks.
import { decodeBase64 } from "@sheaf/core/encoding";
import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { PullRequest, PullResponse } from "@sheaf/core/protocol";
import { and, desc, not, sql, type SQL } from "drizzle-orm";
import { retryMissingAssets } from "../assets/queries";
import { appendConfirmedUpdate, updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { documents, type DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { captureBeforeMerge } from "../history/capture";
import { loadRecords } from "../records/local-record";
import { recordDeletions } from "./restore-report";

/** One response can hold a large document. */
const PULL_TIMEOUT_MS = 120_000;

export const isBehindServer = sql`local_revision < server_revision`;

type SyncState = Pick<
  DocumentRow,
  "id" | "generation" | "localRevision" | "serverRevision" | "isDownloaded" | "hasOfflineEdits"
>;

function selectSyncStates(db: Database, condition: SQL | undefined) {
  const { id, generation, localRevision, serverRevision, isDownloaded, hasOfflineEdits } =
    documents;
  return db
    .select({ id, generation, localRevision, serverRevision, isDownloaded, hasOfflineEdits })
    .from(documents)
    .where(condition);
}

/** Stores base64 updates that bring the document from its local revision to `revision`. */
export function storeRevisions(
  tx: Transaction,
  document: SyncState,
  revision: number,
  encodedUpdates: string[],
  now: number,
): void {
  const updates = encodedUpdates.map(decodeBase64);
  if (updates.length > 0) captureBeforeMerge(tx, document, now);
  for (const update of updates) appendConfirmedUpdate(tx, document.id, update);
  updateDocumentRow(tx, document.id, {
    localRevision: revision,
    serverRevision: Math.max(revision, document.serverRevision),
    receivedRevision: updates.length > 0 ? revision : undefined,
    isDownloaded: true,
    isProjectionStale: updates.length > 0 || !document.isDownloaded ? true : undefined,
  });
  if (!document.isDownloaded) tx.emit({ type: "reset", documentId: document.id });
  else if (updates.length > 0)
    tx.emit({ type: "updates", documentId: document.id, updates, sourceSessionId: null });
}

async function applyPullResponse(
  tx: Transaction,
  requested: SyncState[],
  response: PullResponse,
  now: number,
): Promise<void> {
  const generations = new Map(requested.map(({ id, generation }) => [id, generation]));
  const states = await selectSyncStates(tx.db, isInList(documents.id, [...generations.keys()]));
  const statesById = new Map(states.map((state) => [state.id, state]));
  const recordIds = response.documents.flatMap(({ records }) => records.map(({ id }) => id));
  const getRecord = await loadRecords(tx, recordIds);

  for (const pulled of response.documents) {
    const state = statesById.get(pulled.id);
    // The document was discarded, or another pull overtook this one.
    if (!state || state.generation !== generations.get(pulled.id)) continue;
    if (pulled.revision <= state.localRevision) continue;
    storeRevisions(tx, state, pulled.revision, pulled.updates, now);
    for (const { entity, id, record } of pulled.records) {
      getRecord(entity, id).receiveState(record);
      if (entity === "member" && !record) recordDeletions(tx, entity, [id]);
    }
  }
  // A finished upload is a revision too.
  retryMissingAssets(tx, [...generations.keys()], now);
  tx.markChanged("sync", "pulls");
}

async function pull(
  { store, server, clock }: ClientContext,
  requested: SyncState[],
): Promise<PullResponse> {
  const body: PullRequest = {
    documents: requested.map(({ id, localRevision }) => ({ id, afterRevision: localRevision })),
  };
  const response = await server.request<PullResponse>({
    method: "POST",
    path: "/sync/pull",
    body,
    timeoutMs: PULL_TIMEOUT_MS,
  });
  await store.write((tx) => applyPullResponse(tx, requested, response, clock.now()));
  return response;
}

export async function pullDocument(context: ClientContext, documentId: string): Promise<void> {
  const requested = await selectSyncStates(
    context.store.db,
    and(isInList(documents.id, [documentId]), isBehindServer),
  );
  if (requested.length > 0) await pull(context, requested);
}

/** Pulls every document that is behind, the most recently edited first. */
export async function pullAllDocuments(context: ClientContext): Promise<void> {
  const unavailableIds: string[] = [];
  for (;;) {
    const condition = and(isBehindServer, not(isInList(documents.id, unavailableIds)));
    const requested = await selectSyncStates(context.store.db, condition)
      .orderBy(desc(documents.updatedAt))
      .limit(SYNC_LIMITS.documentsPerPull);
    if (requested.length === 0) return;
    const response = await pull(context, requested);
    unavailableIds.push(...response.unavailableIds);
    // A server that was restored from a backup can be behind what it once announced.
    for (const { id, revision } of response.documents) {
      if (requested.some((state) => state.id === id && revision < state.serverRevision))
        unavailableIds.push(id);
    }
  }
}
