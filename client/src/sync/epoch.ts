// A new epoch means that the server was restored from a backup, and may lack anything that it once
// confirmed. The device keeps its data and sends it again.
import { isAllowed } from "@sheaf/core/permissions";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { assets } from "../assets/schema";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { isInList } from "../database/expressions";
import { baseRecords, documents, pendingChanges } from "../database/schema";
import type { Transaction } from "../database/store";
import { versions } from "../history/schema";
import { requeueContent } from "../content/storage";
import { ENTITIES } from "../records/entities";
import { resetFeedCursor } from "./feed";
import { requeueRecords } from "./resent-records";
import { queueRestoreReport } from "./restore-report";

const EPOCH_KEY = "epoch";

/** Only the server creates these. It sends the ones that it still has. */
const SERVER_ENTITIES = ["member", "invitation", "notification", "publicLink"] as const;

function deleteServerRecords(tx: Transaction, userId: string): void {
  const { db } = tx;
  for (const entity of SERVER_ENTITIES) {
    tx.add(
      db.delete(ENTITIES[entity].table),
      db.delete(baseRecords).where(eq(baseRecords.entity, entity)),
      db.delete(pendingChanges).where(sql`entity = ${entity}`),
    );
  }
  const isFromAnotherDevice = sql`(snapshot is null or author_id <> ${userId})`;
  const versionIds = db.select({ id: versions.id }).from(versions).where(isFromAnotherDevice);
  tx.add(
    db.delete(baseRecords).where(inArray(baseRecords.id, versionIds)),
    db.delete(versions).where(isFromAnotherDevice),
  );
}

/** Versions and revisions of different epochs cannot be compared, so all of them restart. */
function resetSyncState(tx: Transaction): void {
  tx.add(
    tx.db.update(baseRecords).set({ record: sql`json_set(record, '$.version', 0)` }),
    tx.db.update(documents).set({ needsResend: true }).where(gt(documents.version, 0)),
    tx.db
      .update(documents)
      .set({ version: 0, serverRevision: 0, localRevision: 0, receivedRevision: 0 }),
  );
  resetFeedCursor(tx);
}

async function requeueEverything(tx: Transaction, { userId, clock }: ClientContext): Promise<void> {
  const rows = await tx.db.select({ id: documents.id, role: documents.role }).from(documents);
  const editableIds = rows.filter(({ role }) => isAllowed(role, "edit")).map(({ id }) => id);
  await requeueRecords(tx, userId, clock.now());
  deleteServerRecords(tx, userId);
  resetSyncState(tx);
  requeueContent(tx, editableIds, clock.now());
  tx.add(
    tx.db
      .update(assets)
      .set({ uploadState: "pending", dueAt: 0, failureCount: 0 })
      .where(and(eq(assets.wasSent, true), isInList(assets.documentId, editableIds))),
  );
}

/** Call before syncing starts. A restore ends all sessions, so `epoch` holds for a whole session. */
export async function adoptEpoch(context: ClientContext, epoch: string): Promise<void> {
  await context.store.write(async (tx) => {
    const previousEpoch = await readDeviceValue<string>(tx.db, EPOCH_KEY);
    if (previousEpoch === epoch) return;
    if (previousEpoch !== null) {
      await queueRestoreReport(tx, previousEpoch);
      await requeueEverything(tx, context);
    }
    writeDeviceValue(tx, EPOCH_KEY, epoch);
  });
}
