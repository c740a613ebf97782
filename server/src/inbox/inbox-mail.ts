// One mail for everything that a user has left unread.
import { getDisplayTitle } from "@sheaf/core/blocks";
import { describeNotification, INBOX_MAIL_PREFERENCE } from "@sheaf/core/records";
import { groupBy } from "../database/grouping";
import type { WriteTransaction } from "../database/store";
import { parseSummary } from "../documents/tree";
import type { Mail } from "../mail/mail-queue";
import type { Services } from "../services";

const USERS_PER_TRANSACTION = 100;
const MAX_LISTED_COUNT = 20;

/** Once a user's oldest notification is due, takes all of theirs, so that no process mails them again. */
async function takeDueNotifications({ queries, now }: WriteTransaction) {
  const users = await queries
    .selectFrom("notifications")
    .select("userId")
    .distinct()
    .where("mailDueAt", "<=", now)
    .limit(USERS_PER_TRANSACTION)
    .execute();
  const userIds = users.map(({ userId }) => userId);
  if (userIds.length === 0) return [];

  const notifications = await queries
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "notifications.userId")
    .innerJoin("documents", "documents.id", "notifications.documentId")
    .leftJoin("preferences", (join) =>
      join
        .onRef("preferences.userId", "=", "users.id")
        .on("preferences.key", "=", INBOX_MAIL_PREFERENCE),
    )
    .selectAll("notifications")
    .select(["email", "summary", "preferences.value as mailPreference"])
    .where("notifications.userId", "in", userIds)
    .where("mailDueAt", "is not", null)
    .orderBy("notifications.createdAt")
    .execute();
  await queries
    .updateTable("notifications")
    .set({ mailDueAt: null })
    .where("userId", "in", userIds)
    .where("mailDueAt", "is not", null)
    .execute();
  return notifications;
}

type DueNotification = Awaited<ReturnType<typeof takeDueNotifications>>[number];

function formatHeadline(notification: DueNotification): string {
  const title = getDisplayTitle(parseSummary(notification)?.title ?? "");
  return `${describeNotification(notification)} in “${title}”`.replace(/\p{Cc}/gu, " ");
}

function composeInboxMail(to: string, notifications: DueNotification[], publicUrl: string): Mail {
  const paragraphs = notifications.slice(0, MAX_LISTED_COUNT).map((notification) => {
    const link = new URL(`/doc/${notification.documentId}`, publicUrl);
    if (notification.threadId) link.searchParams.set("thread", notification.threadId);
    return `${formatHeadline(notification)}:\n${notification.text}\n${link.href}`;
  });
  const unlistedCount = notifications.length - paragraphs.length;
  if (unlistedCount > 0)
    paragraphs.push(`And ${unlistedCount} more:\n${new URL("/inbox", publicUrl).href}`);
  paragraphs.push(
    `You can turn these emails off in Settings:\n${new URL("/settings", publicUrl).href}`,
  );

  const [first, second] = notifications;
  const subject =
    first && !second
      ? formatHeadline(first)
      : `${notifications.length} unread notifications in Sheaf`;
  return { to, subject, text: `${paragraphs.join("\n\n")}\n` };
}

export async function mailUnreadNotifications({
  store,
  mailQueue,
  settings,
}: Services): Promise<void> {
  async function mailBatch(transaction: WriteTransaction): Promise<boolean> {
    const notifications = await takeDueNotifications(transaction);
    const subscribed = notifications.filter(({ mailPreference }) => mailPreference !== "false");
    for (const [email, batch] of groupBy(subscribed, (notification) => notification.email)) {
      await mailQueue.enqueue(transaction, composeInboxMail(email, batch, settings.publicUrl));
    }
    return notifications.length > 0;
  }
  let hasMore = true;
  while (hasMore) hasMore = await store.write(mailBatch);
}
