// Applies the server's results to the outbox.
import { getDisplayTitle } from "@sheaf/core/blocks";
import { decodeBase64 } from "@sheaf/core/encoding";
import { REFUSAL_CODES, type ChangeResult } from "@sheaf/core/protocol";
import { sql } from "drizzle-orm";
import { appendConfirmedUpdate, updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import { isInList } from "../database/expressions";
import { pendingChanges } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { findDocumentRow } from "../documents/queries";
import { loadRecords, type RecordLookup } from "../records/local-record";
import { evictDocuments } from "./eviction";
import { isInitialContent, type OutgoingChange } from "./outbox";
import { deletePendingChange } from "./pending-changes";
import { recoverRefusedComment } from "./recovery";

export interface PushOutcome extends OutgoingChange {
  /** Absent if no answer arrived. */
  result: ChangeResult | undefined;
}

/** An eviction can drop changes while they are in flight. Their answers no longer matter. */
async function filterStillPending(db: Database, outcomes: PushOutcome[]): Promise<PushOutcome[]> {
  const rows = await db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .where(
      isInList(
        pendingChanges.id,
        outcomes.map(({ change }) => change.changeId),
      ),
    );
  const pendingIds = new Set(rows.map(({ id }) => id));
  return outcomes.filter(({ change }) => pendingIds.has(change.changeId));
}

function isFinalRefusal({ change, rows, result }: PushOutcome): boolean {
  if (result?.status !== "refused" || !REFUSAL_CODES.includes(result.code)) return false;
  // A recovered copy of unacceptable initial content would be refused again, without end.
  const isInitialContent = change.entity === "content" && rows.some((row) => row.isCreate);
  return !isInitialContent || result.code === "forbidden" || result.code === "gone";
}

/** Refused content refreshes its document, a refused creation removes it, and a refused comment is recovered. */
async function evictIfRequired(
  tx: Transaction,
  context: ClientContext,
  outcome: PushOutcome,
): Promise<void> {
  const { change, rows, result } = outcome;
  // Only a page that the server already has can be refused as a cycle.
  if (result?.status === "refused" && result.code === "cycle") return;
  if ((await filterStillPending(tx.db, [outcome])).length === 0) return;
  if (change.entity === "content") {
    await evictDocuments(tx, context, [change.id], "refresh");
  } else if (change.entity === "comment") {
    await recoverRefusedComment(tx, context, outcome);
  } else if (change.entity === "document" && rows[0]?.isCreate) {
    const document = await findDocumentRow(tx.db, change.id);
    if (document?.version === 0) await evictDocuments(tx, context, [change.id], "remove");
  }
}

function confirmContent(
  tx: Transaction,
  { queueId, rows }: PushOutcome,
  update: string,
  revision: number,
): void {
  for (const { id } of rows) deletePendingChange(tx, id);
  appendConfirmedUpdate(tx, queueId, decodeBase64(update));
  updateDocumentRow(tx, queueId, {
    localRevision: sql`iif(local_revision = ${revision - 1}, ${revision}, local_revision)`,
    serverRevision: sql`max(server_revision, ${revision})`,
    wasRefused: false,
    needsCompaction: rows.every(isInitialContent) ? undefined : true,
  });
}

/** Returns whether the change stays in the outbox. */
function applyOutcome(tx: Transaction, getRecord: RecordLookup, outcome: PushOutcome): boolean {
  const { queueId, change, result } = outcome;
  if (change.entity === "content") {
    if (result?.status !== "done" || result.revision === undefined) return true;
    confirmContent(tx, outcome, change.update, result.revision);
    return false;
  }
  const record = getRecord(change.entity, change.id);
  if (result?.status === "done") {
    record.settleChange(change.changeId, result.record);
    updateDocumentRow(tx, queueId, { wasRefused: false });
    return false;
  }
  if (result?.status === "refused" && isFinalRefusal(outcome)) {
    record.settleChange(change.changeId, record.isConfirmed ? undefined : null);
    // The user didn't ask for these changes, and has lost no work with them.
    if (change.entity === "version" || change.op === "restore") return false;
    updateDocumentRow(tx, queueId, { wasRefused: true });
    tx.emit({ type: "notice", notice: { kind: "refused", message: result.message } });
    return false;
  }
  if (result?.status === "retry" && result.record)
    record.rebaseChange(change.changeId, result.record);
  return true;
}

async function reportTrashedDocument(tx: Transaction, outcomes: PushOutcome[]): Promise<void> {
  const trashedOutcome = outcomes.find(
    ({ result }) => result?.status === "done" && result.isInTrash,
  );
  const document = trashedOutcome && (await findDocumentRow(tx.db, trashedOutcome.queueId));
  if (!document) return;
  const message = `“${getDisplayTitle(document.title)}” is in Trash, with your latest changes`;
  tx.emit({ type: "notice", notice: { kind: "trashed", message, documentId: document.id } });
}

/** Tells the user once why new pages don't sync. */
function reportBlockLimit(tx: Transaction, outcomes: PushOutcome[]): void {
  const isFirstRetry = ({ result, rows }: PushOutcome) =>
    result?.status === "retry" && result.code === "block_limit" && rows[0]?.attempts === 0;
  if (!outcomes.some(isFirstRetry)) return;
  const message =
    "New pages stay on this device until their owner deletes blocks or upgrades to Pro";
  tx.emit({ type: "notice", notice: { kind: "refused", message } });
}

/** Returns the outcomes whose changes have to be sent again. */
export async function applyOutcomes(
  context: ClientContext,
  outcomes: PushOutcome[],
): Promise<PushOutcome[]> {
  // First, since an accepted update is invisible if it builds on a refused one.
  for (const outcome of outcomes.filter(isFinalRefusal)) {
    await context.store.write((tx) => evictIfRequired(tx, context, outcome));
  }
  return context.store.write(async (tx) => {
    const pending = await filterStillPending(tx.db, outcomes);
    const recordIds = pending.flatMap(({ change }) =>
      change.entity === "content" ? [] : change.id,
    );
    const getRecord = await loadRecords(tx, recordIds);
    const unacknowledged = pending.filter((outcome) => applyOutcome(tx, getRecord, outcome));
    if (unacknowledged.length > 0) {
      tx.add(
        tx.db
          .update(pendingChanges)
          .set({ attempts: sql`attempts + 1` })
          .where(
            isInList(
              pendingChanges.id,
              unacknowledged.map(({ change }) => change.changeId),
            ),
          ),
      );
    }
    await reportTrashedDocument(tx, pending);
    reportBlockLimit(tx, unacknowledged);
    tx.markChanged("sync");
    return unacknowledged;
  });
}
