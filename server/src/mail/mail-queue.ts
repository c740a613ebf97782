import { createId } from "@sheaf/core/ids";
import type { Logger } from "pino";
import type { Database } from "../database/database";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { RequestError } from "../http/errors";
import { DelayedJob } from "../jobs/delayed-job";
import type { Limits, Timings } from "../settings/tuning";

const MAX_ATTEMPTS = 15;
const MAX_CONCURRENT_DELIVERIES = 20;

/** A plain-text mail to one address. */
export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Resolves once the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

type QueuedMail = Tables["mails"];

export async function countQueuedMails(queries: Queries): Promise<number> {
  const { count } = await queries
    .selectFrom("mails")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

/** Keeps each mail in the database until it is sent. A process leases a mail by moving its `dueAt`. */
export class MailQueue {
  private readonly deliveries = new Set<Promise<void>>();
  private readonly job: DelayedJob;

  constructor(
    private readonly sender: MailSender,
    private readonly dependencies: {
      database: Database;
      timings: Timings;
      limits: Limits;
      logger: Logger;
    },
  ) {
    const { timings, logger } = dependencies;
    this.job = new DelayedJob(timings.mailRetryDelayMs, logger.child({ job: "mail" }), (signal) =>
      this.deliverDueMails(signal),
    );
    this.job.schedule();
  }

  /** Sends `mail` if `transaction` commits. No retry is scheduled after `lifetimeMs`. */
  async enqueue(transaction: WriteTransaction, mail: Mail, lifetimeMs?: number): Promise<void> {
    const { queries, commitCallbacks } = transaction;
    if ((await countQueuedMails(queries)) >= this.dependencies.limits.queuedMails) {
      throw new RequestError("unavailable", "Mail can’t be sent right now, try again later");
    }
    const isSentAtOnce = this.deliveries.size + commitCallbacks.length < MAX_CONCURRENT_DELIVERIES;
    const row: QueuedMail = {
      id: createId(),
      mail: JSON.stringify(mail),
      failureCount: 0,
      dueAt: isSentAtOnce ? this.getLeaseEnd() : Date.now(),
      expiresAt: lifetimeMs === undefined ? null : Date.now() + lifetimeMs,
    };
    await queries.insertInto("mails").values(row).execute();
    if (isSentAtOnce) commitCallbacks.push(() => void this.startDelivery(row));
  }

  /** Waits for the attempts in progress. The next server to start sends the rest. */
  async close(): Promise<void> {
    await this.job.close();
    await Promise.all(this.deliveries);
  }

  private getLeaseEnd(): number {
    return Date.now() + this.dependencies.timings.mailLeaseMs;
  }

  private async deliverDueMails(signal: AbortSignal): Promise<boolean> {
    const { queries } = this.dependencies.database;
    let rows: QueuedMail[];
    do {
      const now = Date.now();
      const dueIds = queries
        .selectFrom("mails")
        .select("id")
        .where("dueAt", "<=", now)
        .orderBy("dueAt")
        .limit(MAX_CONCURRENT_DELIVERIES);
      rows = await queries
        .updateTable("mails")
        .set({ dueAt: this.getLeaseEnd() })
        .where("id", "in", dueIds)
        // PostgreSQL checks this again after it has waited for another process's update.
        .where("dueAt", "<=", now)
        .returningAll()
        .execute();
      await Promise.all(rows.map((row) => this.startDelivery(row)));
    } while (rows.length === MAX_CONCURRENT_DELIVERIES && !signal.aborted);
    return true;
  }

  private startDelivery(row: QueuedMail): Promise<void> {
    const delivery = this.deliverMail(row)
      .catch((err: unknown) => this.dependencies.logger.error({ err }, "Updating a mail failed"))
      .finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
    return delivery;
  }

  private async deliverMail(row: QueuedMail): Promise<void> {
    const { database, timings, logger } = this.dependencies;
    try {
      await this.sender.send(JSON.parse(row.mail) as Mail);
    } catch (error) {
      const failureCount = row.failureCount + 1;
      const dueAt = Date.now() + timings.mailRetryDelayMs * 2 ** row.failureCount;
      if (failureCount < MAX_ATTEMPTS && dueAt < (row.expiresAt ?? Infinity)) {
        logger.warn({ err: error, failureCount }, "Sending a mail failed and will be retried");
        await database.queries
          .updateTable("mails")
          .set({ failureCount, dueAt })
          .where("id", "=", row.id)
          .execute();
        return;
      }
      logger.error({ err: error, failureCount }, "A mail was not delivered");
    }
    await database.queries.deleteFrom("mails").where("id", "=", row.id).execute();
  }
}
