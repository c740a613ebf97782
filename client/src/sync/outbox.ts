// Turns pending changes into the changes of one request.
import { encodeBase64 } from "@sheaf/core/encoding";
import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { Change, ContentChange, RecordChange } from "@sheaf/core/protocol";
import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { mergeUpdates } from "yjs";
import { isInList } from "../database/expressions";
import { baseRecords, pendingChanges, type PendingChange } from "../database/schema";
import type { Database } from "../database/store";
import { takeWithinSize } from "../size-limit";

/** Below the 1 MB body limit that reverse proxies commonly default to, after base64. */
const TARGET_BATCH_BYTES = 512 * 1024;

export interface OutgoingChange {
  queueId: string;
  change: Change;
  /** The pending changes that it carries. Consecutive content updates are merged. */
  rows: PendingChange[];
}

type OutboxRow = PendingChange & { baseVersion: number | null };

async function readRows(
  db: Database,
  condition: SQL | undefined,
  maxRows: number,
): Promise<OutboxRow[]> {
  const candidates = await db
    .select({
      sequence: pendingChanges.sequence,
      size: sql<number>`coalesce(length(bytes), length(fields))`,
    })
    .from(pendingChanges)
    .where(condition)
    .orderBy(pendingChanges.sequence)
    .limit(maxRows);
  const sequences = takeWithinSize(candidates, TARGET_BATCH_BYTES).map((row) => row.sequence);
  if (sequences.length === 0) return [];
  return db
    .select({
      ...getTableColumns(pendingChanges),
      baseVersion: sql<number | null>`${baseRecords.record} ->> 'version'`,
    })
    .from(pendingChanges)
    .leftJoin(
      baseRecords,
      and(
        eq(baseRecords.id, pendingChanges.entityId),
        eq(baseRecords.entity, pendingChanges.entity),
      ),
    )
    .where(isInList(pendingChanges.sequence, sequences))
    .orderBy(pendingChanges.sequence);
}

/** It is already projected, and an import has cut it to sizes that are quick to handle. */
export function isInitialContent({ entity, op, isCreate }: PendingChange): boolean {
  return entity === "content" && op === "upsert" && isCreate;
}

/** Each group is one record change, or one document's content updates with nothing between them. */
function groupRows(rows: OutboxRow[]): [OutboxRow, ...OutboxRow[]][] {
  const groups: [OutboxRow, ...OutboxRow[]][] = [];
  const lastGroups = new Map<string, [OutboxRow, ...OutboxRow[]]>();
  for (const row of rows) {
    const lastGroup = lastGroups.get(row.queueId);
    if (
      row.entity === "content" &&
      lastGroup?.[0].entity === "content" &&
      lastGroup[0].op === row.op &&
      !isInitialContent(row)
    ) {
      lastGroup.push(row);
    } else {
      const group: [OutboxRow] = [row];
      groups.push(group);
      lastGroups.set(row.queueId, group);
    }
  }
  return groups;
}

/** The oldest pending changes that match `condition`, in the order they were made. */
export async function readOutgoingChanges(
  db: Database,
  condition: SQL | undefined,
  maxRows: number = SYNC_LIMITS.changesPerRequest,
): Promise<OutgoingChange[]> {
  // A record's second change in a request is based on the version that its first will produce.
  const nextVersions = new Map<string, number>();
  return groupRows(await readRows(db, condition, maxRows)).map((rows) => {
    const {
      id: changeId,
      queueId,
      entity,
      entityId: id,
      op,
      isCreate,
      fields,
      baseVersion,
      restoredVersion,
    } = rows[0];
    if (entity === "content") {
      const update = encodeBase64(
        mergeUpdates(rows.map(({ bytes }) => bytes).filter((bytes) => bytes !== null)),
      );
      return { queueId, rows, change: { entity, op, id, changeId, update } as ContentChange };
    }
    const key = `${entity}/${id}`;
    const version = restoredVersion ?? (isCreate ? 0 : (nextVersions.get(key) ?? baseVersion ?? 0));
    nextVersions.set(key, restoredVersion ?? version + 1);
    return { queueId, rows, change: { entity, op, id, changeId, version, fields } as RecordChange };
  });
}
