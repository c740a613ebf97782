// The records that a device sends again after the server was restored from a backup.
import type { JsonObject } from "@sheaf/core/blocks";
import { createId, getPersonalSpaceId } from "@sheaf/core/ids";
import type { DocumentRecord, Records, WritableEntity, WritableFields } from "@sheaf/core/records";
import { and, eq, isNotNull, min, sql } from "drizzle-orm";
import { baseRecords, pendingChanges } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { versions } from "../history/schema";

type ResentRecord = {
  [Entity in WritableEntity]: {
    entity: Entity;
    id: string;
    version: number;
    fields: WritableFields<Entity>;
  };
}[WritableEntity];

const isConfirmed = sql`${baseRecords.record} ->> 'version' > 0`;

async function listConfirmedRecords<Entity extends WritableEntity>(
  db: Database,
  entity: Entity,
): Promise<Records[Entity][]> {
  const rows = await db
    .select({ record: baseRecords.record })
    .from(baseRecords)
    .where(and(eq(baseRecords.entity, entity), isConfirmed));
  return rows.map(({ record }) => record as Records[Entity]);
}

function sortParentsFirst(records: DocumentRecord[]): DocumentRecord[] {
  const unvisited = new Map<string | null, DocumentRecord>(records.map((each) => [each.id, each]));
  const sorted: DocumentRecord[] = [];
  function visitDocument(id: string | null): void {
    const record = unvisited.get(id);
    if (!record) return;
    unvisited.delete(id);
    visitDocument(record.parentId);
    sorted.push(record);
  }
  for (const { id } of records) visitDocument(id);
  return sorted;
}

async function listTreeRecords(db: Database, userId: string): Promise<ResentRecord[]> {
  const spaces = await listConfirmedRecords(db, "space");
  const resent = spaces.map(({ id, version, name }): ResentRecord => ({
    entity: "space",
    id,
    version,
    fields: { name },
  }));
  const resentIds = new Set(spaces.map(({ id }) => id));
  for (const record of sortParentsFirst(await listConfirmedRecords(db, "document"))) {
    const { id, spaceId, parentId, sortKey, kind, dailyDate, deletedAt } = record;
    const isOwner = record.ownerId === userId;
    // An unfinished feed can leave a page without its parent, for which it would wait without end.
    const isOrphan = isOwner && !resentIds.has(parentId ?? spaceId);
    const position = isOrphan
      ? { spaceId: getPersonalSpaceId(userId), parentId: null }
      : { spaceId, parentId };
    resent.push({
      entity: "document",
      id,
      // Version 1 creates a page that the server lacks, and never moves one.
      version: isOwner && !isOrphan ? record.version : 1,
      fields: {
        ...position,
        sortKey,
        kind,
        dailyDate: dailyDate ?? undefined,
        isTrashed: deletedAt !== null,
      },
    });
    resentIds.add(id);
  }
  return resent;
}

async function listPreferences(db: Database): Promise<ResentRecord[]> {
  return (await listConfirmedRecords(db, "preference")).map(({ id, version, ...fields }) => ({
    entity: "preference",
    id,
    version,
    fields,
  }));
}

async function listOwnComments(db: Database, userId: string): Promise<ResentRecord[]> {
  return (await listConfirmedRecords(db, "comment"))
    .filter(({ authorId }) => authorId === userId)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ id, version, authorId, authorName, isEdited, body, ...fields }) => ({
      entity: "comment",
      id,
      version,
      fields: fields.isDeleted ? fields : { ...fields, body },
    }));
}

async function listOwnReactions(db: Database, ownId: string): Promise<ResentRecord[]> {
  return (await listConfirmedRecords(db, "reaction"))
    .filter(({ userId }) => userId === ownId)
    .map(({ id, version, userId, ...fields }) => ({ entity: "reaction", id, version, fields }));
}

async function listOwnVersions(db: Database, userId: string): Promise<ResentRecord[]> {
  const { id, documentId, reason, contentHash, createdAt } = versions;
  const rows = await db
    .select({ id, documentId, reason, contentHash, createdAt, snapshot: sql<string>`snapshot` })
    .from(versions)
    .innerJoin(baseRecords, eq(baseRecords.id, id))
    .where(and(isConfirmed, eq(versions.authorId, userId), isNotNull(versions.snapshot)));
  return rows.map(({ id, ...fields }) => ({ entity: "version", id, version: 1, fields }));
}

/** Queues the records ahead of the unsent changes, which build on them. */
export async function requeueRecords(tx: Transaction, userId: string, now: number): Promise<void> {
  const { db } = tx;
  const records = [
    ...(await listTreeRecords(db, userId)),
    ...(await listPreferences(db)),
    ...(await listOwnComments(db, userId)),
    ...(await listOwnReactions(db, userId)),
    ...(await listOwnVersions(db, userId)),
  ];
  const [oldest] = await db.select({ sequence: min(pendingChanges.sequence) }).from(pendingChanges);
  const firstSequence = (oldest?.sequence ?? 0) - records.length;
  for (const [index, { entity, id, version, fields }] of records.entries()) {
    const change = {
      sequence: firstSequence + index,
      id: createId(),
      queueId: ("documentId" in fields && fields.documentId) || id,
      entity,
      entityId: id,
      op: "restore" as const,
      isCreate: true,
      restoredVersion: version,
      fields: fields as JsonObject,
      createdAt: now,
    };
    tx.addCached("requeue record", change, (row) => db.insert(pendingChanges).values(row));
  }
  // As a "restore", an unsent reply or reaction does not wait for a comment that the server lost.
  tx.add(sql`update pending_changes set op = 'restore', restored_version = 1
    where entity in ('comment', 'reaction') and is_create and op = 'upsert'`);
}
