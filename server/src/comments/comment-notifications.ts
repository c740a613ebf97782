import type { CommentRecord } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import { deleteNotifications, notifyUsers } from "../inbox/notifications";

function listMentionedIds({ mentions }: CommentRecord): string[] {
  return mentions.map(({ userId }) => userId);
}

function describeComment({ id, documentId, parentCommentId, authorId, body }: CommentRecord) {
  return {
    documentId,
    commentId: id,
    threadId: parentCommentId ?? id,
    actorId: authorId,
    text: body,
  };
}

/** Notifies the people whom `comment` mentions, and the others who have written in its thread. */
export async function notifyOfComment(
  transaction: WriteTransaction,
  comment: CommentRecord,
): Promise<void> {
  const details = describeComment(comment);
  const mentionedIds = listMentionedIds(comment);
  await notifyUsers(transaction, mentionedIds, { ...details, kind: "mention" });
  if (comment.parentCommentId === null) return;

  const participants = await transaction.queries
    .selectFrom("comments")
    .select("authorId")
    .distinct()
    .where("documentId", "=", comment.documentId)
    .where((eb) => eb.or({ id: details.threadId, parentCommentId: details.threadId }))
    .execute();
  const otherIds = participants
    .map(({ authorId }) => authorId)
    .filter((id) => !mentionedIds.includes(id));
  await notifyUsers(transaction, otherIds, { ...details, kind: "reply" });
}

/** Notifies the people whom the edit mentions for the first time. */
export async function notifyOfEdit(
  transaction: WriteTransaction,
  comment: CommentRecord,
  previous: CommentRecord,
): Promise<void> {
  const previousIds = listMentionedIds(previous);
  const addedIds = listMentionedIds(comment).filter((id) => !previousIds.includes(id));
  await notifyUsers(transaction, addedIds, { ...describeComment(comment), kind: "mention" });
}

export function withdrawCommentNotifications(
  transaction: WriteTransaction,
  { id, documentId }: CommentRecord,
): Promise<void> {
  return deleteNotifications(transaction, [documentId], { commentId: id });
}
