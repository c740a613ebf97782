// The typing path: any number of updates to any number of documents, in four statements.
import { SYNC_LIMITS } from "@sheaf/core/limits";
import { isAllowed, type Role } from "@sheaf/core/permissions";
import type { ChangeResult } from "@sheaf/core/protocol";
import { executeInChunks } from "../database/chunks";
import type { CommitEvent } from "../database/events";
import { groupBy } from "../database/grouping";
import type { WriteTransaction } from "../database/store";
import type { Queries, SqlBoolean, Tables } from "../database/tables";
import { loadReaders } from "../documents/access";
import { createForbiddenError } from "../documents/authorization";
import { restartTrashRetention } from "../documents/trash";
import { RequestError } from "../http/errors";
import { createAbsenceError, findTombstone } from "../records/tombstones";
import { presentFailure } from "../sync/results";
import type { ParsedContentChange } from "./parse-update";

export interface ContentWrite {
  userId: string;
  connectionId?: string;
  change: ParsedContentChange;
  /** The result is valid only once the transaction commits. */
  setResult(result: ChangeResult): void;
}

interface Head {
  documentId: string;
  revision: number;
  snapshotBytes: number;
  logBytes: number;
  updatedAt: number;
  isInTrash: SqlBoolean;
  roles: Map<string, Role | null>;
}

export async function appendUpdates(
  transaction: WriteTransaction,
  writes: ContentWrite[],
  maxDocumentBytes: number,
): Promise<void> {
  const { queries } = transaction;
  const writesByDocument = groupBy(writes, (write) => write.change.id);
  const heads = await loadHeads(queries, [...writesByDocument.keys()]);
  const rows: Tables["updates"][] = [];
  const changedHeads: Head[] = [];

  for (const [documentId, documentWrites] of writesByDocument) {
    const head = heads.get(documentId);
    if (!head) {
      const error = createAbsenceError(await findTombstone(queries, "document", documentId));
      for (const write of documentWrites)
        write.setResult(presentFailure(write.change.changeId, error));
      continue;
    }
    const acceptedWrites: ContentWrite[] = [];
    for (const write of documentWrites) {
      const error = checkWrite(head, write, maxDocumentBytes);
      if (error) write.setResult(presentFailure(write.change.changeId, error));
      else acceptedWrites.push(write);
    }
    if (acceptedWrites.length === 0) continue;

    for (const write of acceptedWrites) rows.push(assignRevision(head, write));
    changedHeads.push(head);
    transaction.events.push(createEvent(head, acceptedWrites));
    if (acceptedWrites.every(({ change }) => change.op === "restore")) continue;
    head.updatedAt = transaction.now;
    if (head.isInTrash) await restartTrashRetention(transaction, documentId);
  }

  await executeInChunks(rows, (chunk) => queries.insertInto("updates").values(chunk));
  await saveHeads(queries, changedHeads);
}

async function loadHeads(queries: Queries, documentIds: string[]): Promise<Map<string, Head>> {
  const rows = await executeInChunks(documentIds, (ids) =>
    queries
      .selectFrom("documentHeads")
      .innerJoin("documents", "documents.id", "documentId")
      .select(["documentId", "revision", "snapshotBytes", "logBytes", "updatedAt", "isInTrash"])
      .where("documentId", "in", ids),
  );
  const heads = new Map<string, Head>(
    rows.map((row) => [row.documentId, { ...row, roles: new Map() }]),
  );
  for (const { documentId, userId, role } of await loadReaders(queries, documentIds)) {
    heads.get(documentId)?.roles.set(userId, role);
  }
  return heads;
}

function checkWrite(
  head: Head,
  { userId, change }: ContentWrite,
  maxDocumentBytes: number,
): RequestError | null {
  if (!isAllowed(head.roles.get(userId) ?? null, "edit")) return createForbiddenError();
  if (head.snapshotBytes + change.data.length > maxDocumentBytes) {
    return new RequestError("too_large", "This document is too large to sync");
  }
  if (head.logBytes > maxDocumentBytes)
    return new RequestError("unavailable", "The log is waiting for compaction");
  return null;
}

/** Advances `head` by one update, and returns the update's log row. */
function assignRevision(head: Head, write: ContentWrite): Tables["updates"] {
  const { changeId, data, op } = write.change;
  head.revision += 1;
  head.logBytes += data.length;
  const { documentId, revision } = head;
  const result: ChangeResult = { changeId, status: "done", revision };
  if (head.isInTrash && op === "upsert") result.isInTrash = true;
  write.setResult(result);
  return { documentId, revision, data };
}

function createEvent({ documentId, revision }: Head, writes: ContentWrite[]): CommitEvent {
  const byteCount = writes.reduce((sum, write) => sum + write.change.data.length, 0);
  if (byteCount > SYNC_LIMITS.socketUpdateBytes) return { type: "revision", documentId, revision };
  const connectionId = writes[0]?.connectionId;
  const hasOneSender = writes.every((write) => write.connectionId === connectionId);
  return {
    type: "updates",
    documentId,
    revision,
    updates: writes.map((write) => write.change.update),
    connectionId: hasOneSender ? connectionId : undefined,
  };
}

// An upsert is the one statement that sets different values in many rows on both databases.
async function saveHeads(queries: Queries, heads: Head[]): Promise<void> {
  const rows = heads.map(({ documentId, revision, logBytes, updatedAt }) => ({
    documentId,
    revision,
    logBytes,
    updatedAt,
  }));
  await executeInChunks(rows, (chunk) =>
    queries
      .insertInto("documentHeads")
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column("documentId").doUpdateSet((eb) => ({
          revision: eb.ref("excluded.revision"),
          contentRevision: eb.ref("excluded.revision"),
          logBytes: eb.ref("excluded.logBytes"),
          updatedAt: eb.ref("excluded.updatedAt"),
        })),
      ),
  );
}
