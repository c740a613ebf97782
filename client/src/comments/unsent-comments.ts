// The comments that a "Recovered" page has to take over.
import type { CommentRecord } from "@sheaf/core/records";
import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import { pendingChanges } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { loadRecords } from "../records/local-record";
import { comments, reactions } from "./schema";

export type UnsentComment = Pick<CommentRecord, "quote" | "body">;

/** Reads bodies from the outbox, which has them even if another device has deleted the comment. */
async function readPendingBodies(
  db: Database,
  condition: SQL | undefined,
): Promise<UnsentComment[]> {
  const changes = await db
    .select({ id: comments.id, quote: comments.quote, fields: pendingChanges.fields })
    .from(pendingChanges)
    .innerJoin(comments, eq(comments.id, pendingChanges.entityId))
    .where(and(eq(pendingChanges.entity, "comment"), condition))
    .orderBy(pendingChanges.sequence);
  const unsentById = new Map<string, UnsentComment>();
  for (const { id, quote, fields } of changes) {
    if (typeof fields?.body === "string") unsentById.set(id, { quote, body: fields.body });
    if (fields?.isDeleted) unsentById.delete(id);
  }
  return [...unsentById.values()];
}

export function readUnsentComments(db: Database, documentId: string): Promise<UnsentComment[]> {
  return readPendingBodies(db, eq(pendingChanges.queueId, documentId));
}

/**
 * Drops the pending changes of a refused comment and returns their text. After a refused create,
 * its replies and reactions go too: they would wait for it without end.
 */
export async function takeRefusedComments(
  tx: Transaction,
  commentId: string,
  isCreate: boolean,
): Promise<UnsentComment[]> {
  const { db } = tx;
  const threadIds = db
    .select({ id: comments.id })
    .from(comments)
    .where(or(eq(comments.id, commentId), eq(comments.parentCommentId, commentId)));
  const reactionIds = db
    .select({ id: reactions.id })
    .from(reactions)
    .where(inArray(reactions.commentId, threadIds));
  const isDropped = isCreate
    ? or(inArray(pendingChanges.entityId, threadIds), inArray(pendingChanges.entityId, reactionIds))
    : eq(pendingChanges.entityId, commentId);

  const changes = await db
    .select()
    .from(pendingChanges)
    .where(isDropped)
    .orderBy(pendingChanges.sequence);
  const getRecord = await loadRecords(
    tx,
    changes.map(({ entityId }) => entityId),
  );
  for (const { id, entity, entityId } of changes) {
    const record = getRecord(entity === "comment" ? "comment" : "reaction", entityId);
    record.settleChange(id, record.isConfirmed ? undefined : null);
  }
  return readPendingBodies(db, isDropped);
}
