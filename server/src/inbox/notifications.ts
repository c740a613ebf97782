import { getDisplayName } from "@sheaf/core/accounts";
import { createId } from "@sheaf/core/ids";
import { isAllowed } from "@sheaf/core/permissions";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import type { Tables } from "../database/tables";
import { announceUserRecord } from "../records/announcements";
import { MINUTE_MS } from "../settings/tuning";

/** How long a notification stays unread before it is mailed. */
export const MAIL_DELAY_MS = 15 * MINUTE_MS;
const EXCERPT_LENGTH = 200;

type NotificationRow = Tables["notifications"];

type NewNotification = Pick<NotificationRow, "kind" | "documentId" | "actorId" | "text"> &
  Partial<Pick<NotificationRow, "blockId" | "threadId" | "commentId">>;

function createExcerpt(text: string): string {
  const characters = [...text.replace(/[\s\p{Cc}]+/gu, " ").trim()];
  return (
    characters.slice(0, EXCERPT_LENGTH).join("") + (characters.length > EXCERPT_LENGTH ? "…" : "")
  );
}

/** Puts a notification in the inbox of each of `userIds` who can read the document, except the actor. */
export async function notifyUsers(
  transaction: WriteTransaction,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const { queries, now } = transaction;
  const { documentId, actorId } = notification;
  const candidates = await executeInChunks(
    userIds.filter((id) => id !== actorId),
    (ids) =>
      queries
        .selectFrom("access")
        .select(["userId", "role"])
        .where("documentId", "=", documentId)
        .where("userId", "in", ids),
  );
  const recipients = candidates.filter(({ role }) => isAllowed(role, "read"));
  if (recipients.length === 0) return;

  const actor = await queries
    .selectFrom("users")
    .select(["displayName", "email"])
    .where("id", "=", actorId)
    .executeTakeFirst();
  for (const { userId } of recipients) {
    const id = createId();
    await queries
      .insertInto("notifications")
      .values({
        ...notification,
        id,
        version: 1,
        userId,
        actorName: actor ? getDisplayName(actor) : "",
        text: createExcerpt(notification.text),
        isRead: 0,
        mailDueAt: now + MAIL_DELAY_MS,
        createdAt: now,
      })
      .execute();
    await announceUserRecord(transaction, userId, "notification", id);
  }
}

/** Deletes the notifications about `documentIds` that one user has, or that one comment caused. */
export async function deleteNotifications(
  transaction: WriteTransaction,
  documentIds: string[],
  filter: { userId: string } | { commentId: string },
): Promise<void> {
  const rows = await executeInChunks(documentIds, (ids) =>
    transaction.queries
      .deleteFrom("notifications")
      .where("documentId", "in", ids)
      .where((eb) => eb.and(filter))
      .returning(["id", "userId"]),
  );
  for (const { id, userId } of rows)
    await announceUserRecord(transaction, userId, "notification", id);
}
