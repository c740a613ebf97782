import { setImmediate as yieldToEventLoop, setTimeout as sleep } from "node:timers/promises";
import type { ChangeResult } from "@sheaf/core/protocol";
import type { Logger } from "pino";
import type { Store } from "../database/store";
import { MEGABYTE, type Limits, type Timings } from "../settings/tuning";
import { applyChanges, type Submission } from "./apply-changes";

// A group ends with the submission that passes one of these, which keeps transactions short.
const GROUP_CHANGES = 10_000;
const GROUP_RECORD_CHANGES = 200;
const GROUP_BYTES = 16 * MEGABYTE;

interface QueueEntry {
  submission: Submission;
  byteCount: number;
  recordChangeCount: number;
  resolve(results: ChangeResult[]): void;
}

function presentUnavailable({ changes }: Submission): ChangeResult[] {
  return changes.map(({ changeId }) => ({ changeId, status: "retry", code: "unavailable" }));
}

/** The group commit: everything that is submitted before a commit starts shares its transaction. */
export class ChangeQueue {
  private readonly entries: QueueEntry[] = [];
  private changeCount = 0;
  private byteCount = 0;
  private nextCommitTime = 0;
  private commitLoop: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly dependencies: {
      store: Store;
      timings: Timings;
      limits: Limits;
      logger: Logger;
    },
  ) {}

  get length(): number {
    return this.changeCount;
  }

  /** Resolves after the commit with one result for each change. It never rejects. */
  submit(submission: Submission): Promise<ChangeResult[]> {
    if (this.isClosed || !this.hasCapacityFor(submission.userId)) {
      return Promise.resolve(presentUnavailable(submission));
    }
    return new Promise((resolve) => {
      const entry = { submission, byteCount: 0, recordChangeCount: 0, resolve };
      for (const change of submission.changes) {
        if (change.entity === "content") entry.byteCount += change.data.length;
        else entry.recordChangeCount += 1;
      }
      this.entries.push(entry);
      this.changeCount += submission.changes.length;
      this.byteCount += entry.byteCount;
      this.commitLoop ??= this.commitUntilEmpty();
    });
  }

  /** Commits what is queued. Later submissions are answered "unavailable". */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.commitLoop;
  }

  /** The second half is reserved for users with nothing queued, so no one user fills the queue. */
  private hasCapacityFor(userId: string): boolean {
    const { queuedChanges, queuedBytes } = this.dependencies.limits;
    const utilization = Math.max(this.changeCount / queuedChanges, this.byteCount / queuedBytes);
    if (utilization < 0.5) return true;
    return utilization < 1 && !this.entries.some((entry) => entry.submission.userId === userId);
  }

  private async commitUntilEmpty(): Promise<void> {
    while (this.entries.length > 0) {
      const delayMs = this.nextCommitTime - performance.now();
      await (delayMs > 0 ? sleep(delayMs) : yieldToEventLoop());
      const group = this.takeGroup();
      // Submissions pile up only under load, and only then does a window save commits.
      const windowMs = group.length > 1 ? this.dependencies.timings.commitWindowMs : 0;
      this.nextCommitTime = performance.now() + windowMs;
      await this.commitGroup(group);
    }
    this.commitLoop = null;
  }

  private takeGroup(): QueueEntry[] {
    let entryCount = 0;
    let changeCount = 0;
    let recordChangeCount = 0;
    let byteCount = 0;
    for (const entry of this.entries) {
      entryCount += 1;
      changeCount += entry.submission.changes.length;
      recordChangeCount += entry.recordChangeCount;
      byteCount += entry.byteCount;
      if (
        changeCount >= GROUP_CHANGES ||
        recordChangeCount >= GROUP_RECORD_CHANGES ||
        byteCount >= GROUP_BYTES
      )
        break;
    }
    this.changeCount -= changeCount;
    this.byteCount -= byteCount;
    return this.entries.splice(0, entryCount);
  }

  private async commitGroup(group: QueueEntry[]): Promise<void> {
    const { store, logger } = this.dependencies;
    const submissions = group.map((entry) => entry.submission);
    let resultLists: ChangeResult[][] = [];
    try {
      resultLists = await store.write((transaction) =>
        applyChanges(transaction, submissions, this.dependencies),
      );
    } catch (error) {
      logger.error({ err: error }, "A group commit failed");
    }
    group.forEach((entry, index) =>
      entry.resolve(resultLists[index] ?? presentUnavailable(entry.submission)),
    );
  }
}
