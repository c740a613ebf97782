import { isAllowed } from "@sheaf/core/permissions";
import { getReactionId, type ReactionRecord } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Tables } from "../database/tables";
import { authorizeDocument } from "../documents/authorization";
import { findDocument } from "../documents/tree";
import { RequestError } from "../http/errors";
import { announceDocumentRecord } from "../records/announcements";
import {
  requireField,
  type RecordLoader,
  type RecordWrite,
  type RecordWriter,
  type WriteOutcome,
} from "../records/entity";
import { requireComment } from "./comment-entity";
import { insertPlaceholder } from "./placeholders";

function presentReaction(row: Tables["reactions"]): ReactionRecord {
  const { id, version, documentId, commentId, userId, emoji } = row;
  return { id, version, documentId, commentId, userId, emoji, isActive: row.isActive === 1 };
}

async function saveReaction(
  transaction: WriteTransaction,
  { userId, id, fields, versionColumns }: RecordWrite<"reaction">,
  { documentId, commentId, emoji }: Pick<ReactionRecord, "documentId" | "commentId" | "emoji">,
): Promise<WriteOutcome<"reaction">> {
  const { queries } = transaction;
  await authorizeDocument(queries, userId, documentId, "comment");
  await requireComment(queries, documentId, commentId);
  if (id !== getReactionId(commentId, userId, emoji)) {
    throw new RequestError("forbidden", "id must derive from commentId, the sender's id and emoji");
  }

  const row: Tables["reactions"] = {
    id,
    ...versionColumns,
    documentId,
    commentId,
    userId,
    emoji,
    isActive: requireField("isActive", fields.isActive) ? 1 : 0,
  };
  await queries
    .insertInto("reactions")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
  await announceDocumentRecord(transaction, documentId, "reaction", id);
  return { record: presentReaction(row) };
}

export const loadReactions: RecordLoader<"reaction"> = async (queries, ids) => {
  const rows = await queries.selectFrom("reactions").selectAll().where("id", "in", ids).execute();
  return rows.map(presentReaction);
};

export const reactionWriter: RecordWriter<"reaction"> = {
  isCreateConflict: true,

  async find(queries, userId, id) {
    const row = await queries
      .selectFrom("reactions")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return undefined;
    const document = await findDocument(queries, userId, row.documentId);
    return {
      record: presentReaction(row),
      lastChangeId: row.lastChangeId,
      isReadable: row.userId === userId && isAllowed(document?.role ?? null, "read"),
    };
  },

  create: (transaction, write) =>
    saveReaction(transaction, write, {
      documentId: requireField("documentId", write.fields.documentId),
      commentId: requireField("commentId", write.fields.commentId),
      emoji: requireField("emoji", write.fields.emoji),
    }),

  async recreate(transaction, write) {
    await insertPlaceholder(transaction, write.userId, {
      documentId: requireField("documentId", write.fields.documentId),
      id: requireField("commentId", write.fields.commentId),
    });
    return reactionWriter.create(transaction, write);
  },

  update: saveReaction,
};
