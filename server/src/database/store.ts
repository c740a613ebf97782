import { Mutex } from "@sheaf/core/mutex";
import type { Logger } from "pino";
import { MINUTE_MS, type Clock } from "../settings/tuning";
import type { Database } from "./database";
import type { CommitEvent, CommitListener } from "./events";
import type { Queries } from "./tables";

const COMMIT_LOG_RETENTION_MS = 2 * MINUTE_MS;
const COMMITS_PER_READ = 100;

export interface WriteTransaction {
  queries: Queries;
  commitNumber: number;
  now: number;
  /** Published after the commit. */
  events: CommitEvent[];
  /** The users whose feed this transaction changes. */
  feedUserIds: Set<string>;
  /** Called after the commit, in this process only. */
  commitCallbacks: (() => void)[];
}

/** Numbers write transactions, and publishes the events of every process in commit order. */
export class Store {
  private readonly listeners: CommitListener[] = [];
  private readonly mutex = new Mutex();
  private publishedNumber = 0;
  private isCatchUpQueued = false;
  private pollTimer?: NodeJS.Timeout;
  private stopListening?: () => Promise<void>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  async start(pollIntervalMs: number): Promise<void> {
    const { queries, channel } = this.database;
    if (!channel) return;
    const state = await queries
      .selectFrom("serverState")
      .select("commitNumber")
      .executeTakeFirstOrThrow();
    this.publishedNumber = state.commitNumber;
    this.pollTimer = setInterval(() => this.queueCatchUp(), pollIntervalMs);
    this.stopListening = channel.listen(
      (commitNumber) => {
        if (commitNumber > this.publishedNumber) this.queueCatchUp();
      },
      (error) => this.logger.warn({ err: error }, "The notification connection failed"),
    );
  }

  /** Throws when the database cannot be reached. */
  async checkConnection(): Promise<void> {
    await this.database.queries.selectFrom("serverState").select("epoch").execute();
  }

  subscribe(listener: CommitListener): void {
    this.listeners.push(listener);
  }

  /** Runs `task` while this process neither writes nor publishes. It must not call `write`. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.run(task);
  }

  /** Resolves once `command` is durable and its events are published. */
  write<Result>(command: (transaction: WriteTransaction) => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      const { result, transaction } = await this.database.queries
        .transaction()
        .execute(async (queries) => {
          const transaction = await this.beginWrite(queries);
          const result = await command(transaction);
          await this.finishWrite(transaction);
          return { result, transaction };
        });
      await this.publishOwnCommit(transaction);
      for (const callback of transaction.commitCallbacks) callback();
      return result;
    });
  }

  async close(): Promise<void> {
    clearInterval(this.pollTimer);
    await this.stopListening?.();
    await this.mutex.waitUntilIdle();
  }

  private async beginWrite(queries: Queries): Promise<WriteTransaction> {
    const { commitNumber } = await queries
      .updateTable("serverState")
      .set((eb) => ({ commitNumber: eb("commitNumber", "+", 1) }))
      .returning("commitNumber")
      .executeTakeFirstOrThrow();
    return {
      queries,
      commitNumber,
      now: Math.floor(this.clock.now()),
      events: [],
      feedUserIds: new Set(),
      commitCallbacks: [],
    };
  }

  private async finishWrite({
    queries,
    commitNumber,
    now,
    events,
    feedUserIds,
  }: WriteTransaction): Promise<void> {
    if (feedUserIds.size > 0) events.push({ type: "feed", userIds: [...feedUserIds] });
    if (!this.database.channel) return;
    await queries
      .insertInto("commitLog")
      .values({ commitNumber, events: JSON.stringify(events), createdAt: now })
      .execute();
    await this.database.channel.notify(queries, commitNumber);
  }

  private async publishOwnCommit({ commitNumber, events }: WriteTransaction): Promise<void> {
    if (this.hasUnpublishedBefore(commitNumber)) await this.catchUp();
    if (commitNumber > this.publishedNumber) this.publishCommit(commitNumber, events);
  }

  private hasUnpublishedBefore(commitNumber: number): boolean {
    return this.database.channel !== null && commitNumber > this.publishedNumber + 1;
  }

  private publishCommit(commitNumber: number, events: CommitEvent[]): void {
    if (this.hasUnpublishedBefore(commitNumber)) events.unshift({ type: "gap" });
    this.publishedNumber = commitNumber;
    for (const event of events) {
      for (const listener of this.listeners) listener(event);
    }
  }

  private queueCatchUp(): void {
    if (this.isCatchUpQueued) return;
    this.isCatchUpQueued = true;
    void this.runExclusive(() => {
      this.isCatchUpQueued = false;
      return this.catchUp();
    });
  }

  /** Publishes the commit log after `publishedNumber`. After a failure, the poll tries again. */
  private async catchUp(): Promise<void> {
    try {
      let commits;
      do {
        commits = await this.database.queries
          .selectFrom("commitLog")
          .select(["commitNumber", "events"])
          .where("commitNumber", ">", this.publishedNumber)
          .orderBy("commitNumber")
          .limit(COMMITS_PER_READ)
          .execute();
        for (const { commitNumber, events } of commits) {
          this.publishCommit(commitNumber, JSON.parse(events) as CommitEvent[]);
        }
      } while (commits.length === COMMITS_PER_READ);
    } catch (error) {
      this.logger.warn({ err: error }, "Reading the commit log failed");
    }
  }
}

export async function pruneCommitLog({ queries, now }: WriteTransaction): Promise<void> {
  await queries
    .deleteFrom("commitLog")
    .where("createdAt", "<", now - COMMIT_LOG_RETENTION_MS)
    .execute();
}
