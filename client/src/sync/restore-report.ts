// A backup brings back members and pages that were removed after it. The device remembers those
// removals, and reports them with the members that it knows once the server has a new epoch.
import { RESTORE_REPORT_LIMITS, type RestoreReport } from "@sheaf/core/protocol";
import { and, eq, like, ne, sql, type SQL } from "drizzle-orm";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { baseRecords, deviceValues, documents, members, pendingChanges } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { BackgroundJob } from "../scheduler";

const REPORT_KEY = "restoreReport";
const OUTBOX_CHECK_INTERVAL_MS = 1000;

type DeletedEntity = "member" | "document";

const getKeyPrefix = (entity: DeletedEntity): string => `deleted/${entity}/`;
const isDeletionOf = (entity: DeletedEntity): SQL =>
  like(deviceValues.key, `${getKeyPrefix(entity)}%`);

export function recordDeletions(tx: Transaction, entity: DeletedEntity, ids: string[]): void {
  if (ids.length === 0) return;
  tx.add(sql`insert or ignore into device_values (key)
    select ${getKeyPrefix(entity)} || value from json_each(${JSON.stringify(ids)})`);
}

/** The most recent ones that fit a report. */
async function listDeletedIds(db: Database, entity: DeletedEntity): Promise<string[]> {
  const rows = await db
    .select({ key: deviceValues.key })
    .from(deviceValues)
    .where(isDeletionOf(entity))
    .orderBy(sql`rowid desc`)
    .limit(RESTORE_REPORT_LIMITS.ids);
  return rows.map(({ key }) => key.slice(getKeyPrefix(entity).length));
}

/** Call in the transaction that adopts the new epoch, which deletes the members. */
export async function queueRestoreReport(tx: Transaction, previousEpoch: string): Promise<void> {
  const { db } = tx;
  const unsentReport = await readDeviceValue<RestoreReport>(db, REPORT_KEY);
  const rows = await db
    .select({
      id: members.id,
      version: sql<number>`${baseRecords.record} ->> 'version'`,
      role: members.role,
    })
    .from(members)
    .innerJoin(baseRecords, and(eq(baseRecords.id, members.id), eq(baseRecords.entity, "member")))
    .innerJoin(documents, eq(documents.id, members.documentId))
    .where(and(eq(documents.role, "owner"), ne(members.status, "paused")));
  const knownMembers = rows.flatMap(({ role, ...row }) =>
    role === "owner" ? [] : { ...row, role },
  );
  const report: RestoreReport = {
    previousEpoch,
    members: [...(unsentReport?.members ?? []), ...knownMembers].slice(
      -RESTORE_REPORT_LIMITS.members,
    ),
    removedMemberIds: await listDeletedIds(db, "member"),
    purgedDocumentIds: await listDeletedIds(db, "document"),
  };
  writeDeviceValue(tx, REPORT_KEY, report);
  tx.add(db.delete(deviceValues).where(isDeletionOf("document")));
}

async function hasUnsentTree(db: Database): Promise<boolean> {
  const rows = await db
    .select({ id: pendingChanges.id })
    .from(pendingChanges)
    .innerJoin(documents, eq(documents.id, pendingChanges.entityId))
    .where(
      and(
        eq(pendingChanges.entity, "document"),
        eq(pendingChanges.op, "restore"),
        eq(documents.role, "owner"),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Sends the queued report, if there is one. */
export function startRestoreReport(
  { store, server, scheduler }: ClientContext,
  onSent: () => void,
): void {
  const job = new BackgroundJob(scheduler, async (): Promise<void> => {
    const body = await readDeviceValue<RestoreReport>(store.db, REPORT_KEY);
    if (!body || server.isRejected) return;
    // Moves go first: a page may have left a shared or purged parent since the backup.
    if (await hasUnsentTree(store.db)) return job.requestAfter(OUTBOX_CHECK_INTERVAL_MS);
    await server.request({ method: "POST", path: "/restore-report", body });
    await store.write((tx) => writeDeviceValue(tx, REPORT_KEY, null));
    onSent();
  });
  job.request();
}
