/** The preference that is `false` when the user wants no mail about unread notifications. */
export const INBOX_MAIL_PREFERENCE = "inbox/mail";

export interface NotificationRecord {
  id: string;
  version: number;
  kind: "mention" | "reply" | "assignment";
  documentId: string;
  blockId: string | null;
  /** The id of the thread's first comment. */
  threadId: string | null;
  /** Null if the server cannot tell who acted. `actorName` is then empty. */
  actorId: string | null;
  actorName: string;
  /** The start of the comment or task. */
  text: string;
  isRead: boolean;
  createdAt: number;
}

const ACTIONS_BY_KIND: Record<NotificationRecord["kind"], string> = {
  mention: "mentioned you",
  reply: "replied",
  assignment: "assigned you a task",
};

export function describeNotification({
  kind,
  actorName,
}: Pick<NotificationRecord, "kind" | "actorName">): string {
  return `${actorName || "Someone"} ${ACTIONS_BY_KIND[kind]}`;
}
