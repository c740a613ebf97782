// Reads the feed: which documents and records this user has, and each document's revision.
import { isAllowed } from "@sheaf/core/permissions";
import type { FeedDocument, FeedPage } from "@sheaf/core/protocol";
import { sendPendingDisplayName, writeUser } from "../account/user";
import { hasUnsentCopies } from "../assets/queries";
import { writeSummary } from "../content/projection";
import { requeueContent, updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { isInList } from "../database/expressions";
import { documents, type DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { writeBlockAllowances } from "../plans/limits";
import { loadRecords } from "../records/local-record";
import { evictDocuments } from "./eviction";
import { recordDeletions } from "./restore-report";

const CURSOR_KEY = "feedCursor";
const SYNCED_AT_KEY = "syncedAt";

/** When the device last reached the end of its feed. Null before the first sync has. */
export async function readSyncedAt(db: Database): Promise<number | null> {
  return readDeviceValue<number>(db, SYNCED_AT_KEY);
}

export function resetFeedCursor(tx: Transaction): void {
  writeDeviceValue(tx, CURSOR_KEY, null);
}

function applyFeedDocument(
  tx: Transaction,
  entry: FeedDocument,
  stored: Pick<DocumentRow, "role" | "isDownloaded" | "serverRevision" | "needsResend"> | undefined,
  now: number,
): void {
  const { record, role, revision, updatedAt, summary } = entry;
  const isDownloaded = stored?.isDownloaded ?? revision === 0;
  const serverRevision = Math.max(revision, stored?.serverRevision ?? 0);
  updateDocumentRow(tx, record.id, { role, updatedAt, isDownloaded, serverRevision });
  // The server's summary lags behind, so it only stands in until the content is here.
  if (!isDownloaded && summary) writeSummary(tx, record.id, summary);
  if (stored?.needsResend && isAllowed(role, "edit")) requeueContent(tx, [record.id], now);
  if (stored?.role !== role) tx.emit({ type: "reset", documentId: record.id });
}

async function applyFeedPage(
  tx: Transaction,
  page: FeedPage,
  now: number,
  isOpen: (documentId: string) => boolean,
): Promise<void> {
  const documentIds = page.documents.map(({ record }) => record.id);
  const getRecord = await loadRecords(tx, [...documentIds, ...page.records.map(({ id }) => id)]);
  const { id, role, isDownloaded, serverRevision, needsResend } = documents;
  const storedRows = await tx.db
    .select({ id, role, isDownloaded, serverRevision, needsResend })
    .from(documents)
    .where(isInList(documents.id, documentIds));
  const storedById = new Map(storedRows.map((row) => [row.id, row]));

  for (const { entity, id, record } of page.records) getRecord(entity, id).receiveState(record);
  for (const entry of page.documents) {
    const stored = storedById.get(entry.record.id);
    getRecord("document", entry.record.id).receiveState(entry.record);
    applyFeedDocument(tx, entry, stored, now);
    // The feed names a document every second while someone types. Its editor reports those edits.
    const isEditOfOpenDocument =
      isOpen(entry.record.id) && stored?.isDownloaded && stored.role === entry.role;
    if (!isEditOfOpenDocument) tx.markChanged("documents");
  }
  const purgedIds = page.removedDocuments.flatMap(({ id, reason }) =>
    reason === "purged" ? id : [],
  );
  recordDeletions(tx, "document", purgedIds);
  await writeUser(tx, page.user);
  await writeBlockAllowances(tx, page.blockAllowances);
  writeDeviceValue(tx, CURSOR_KEY, page.cursor);
  if (!page.hasMore) writeDeviceValue(tx, SYNCED_AT_KEY, now);
  tx.markChanged("sync");
}

/** Fetches and applies one page. Returns whether more follow. Calls must not overlap. */
export async function readFeedPage(
  context: ClientContext,
  isOpen: (documentId: string) => boolean,
): Promise<boolean> {
  const { store, server, clock } = context;
  await sendPendingDisplayName(context);
  const cursor = await readDeviceValue<string>(store.db, CURSOR_KEY);
  const since = encodeURIComponent(cursor ?? "");
  const path = `/sync?since=${since}&hasUnsentCopies=${await hasUnsentCopies(store.db)}`;
  const page = await server.request<FeedPage>({ method: "GET", path });

  // Before the cursor moves: after a crash in between, removing again is harmless.
  const removedIds = page.removedDocuments.map(({ id }) => id);
  if (removedIds.length > 0)
    await store.write((tx) => evictDocuments(tx, context, removedIds, "remove"));
  await store.write((tx) => applyFeedPage(tx, page, clock.now(), isOpen));
  return page.hasMore;
}
