import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { ClientContext } from "../context";
import { documents, invitations } from "../database/schema";
import { loadRecords } from "../records/local-record";
import { notifications } from "./schema";

const MAX_LISTED_COUNT = 200;

export type InboxItem = typeof notifications.$inferSelect & { documentTitle: string };

const isUnread = eq(notifications.isRead, false);

/** Topics: notifications, invitations. */
export class InboxService {
  readonly #context: ClientContext;

  constructor(context: ClientContext) {
    this.#context = context;
  }

  /** Newest first. When there are too many, read ones are left out first. */
  async list(): Promise<InboxItem[]> {
    const items = await this.#context.store.db
      .select({ ...getTableColumns(notifications), documentTitle: documents.title })
      .from(notifications)
      .innerJoin(documents, eq(documents.id, notifications.documentId))
      .orderBy(notifications.isRead, desc(notifications.createdAt))
      .limit(MAX_LISTED_COUNT);
    return items.sort((first, second) => second.createdAt - first.createdAt);
  }

  /** An invitation counts until it is accepted or declined. */
  async getUnreadCount(): Promise<number> {
    const { db } = this.#context.store;
    return (await db.$count(notifications, isUnread)) + (await db.$count(invitations));
  }

  async markRead(id: string): Promise<void> {
    await this.#markReadWhere(eq(notifications.id, id));
  }

  async markThreadRead(threadId: string): Promise<void> {
    await this.#markReadWhere(eq(notifications.threadId, threadId));
  }

  async markAllRead(): Promise<void> {
    await this.#markReadWhere(undefined);
  }

  async #markReadWhere(condition: SQL | undefined): Promise<void> {
    const { store, clock } = this.#context;
    await store.write(async (tx) => {
      const rows = await tx.db
        .select({ id: notifications.id })
        .from(notifications)
        .where(and(isUnread, condition));
      const ids = rows.map(({ id }) => id);
      const getRecord = await loadRecords(tx, ids);
      for (const id of ids) getRecord("notification", id).update({ isRead: true }, clock.now());
    });
  }
}
