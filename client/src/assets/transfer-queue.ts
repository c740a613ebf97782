import { and, isNotNull, type SQL } from "drizzle-orm";
import type { ClientContext } from "../context";
import { BackgroundJob } from "../scheduler";
import { assets, type AssetRow } from "./schema";

/** Keeps thousands of transfers below the session's rate limit, which text sync shares. */
const BATCH_INTERVAL_MS = 100;

const FIRST_MISSING_FILE_DELAY_MS = 300;
const MAX_MISSING_FILE_DELAY_MS = 5 * 60_000;

/** Content can arrive long before its file, which may wait on a device that is offline. */
export function getMissingFileDelayMs(failureCount: number): number {
  const delayMs = FIRST_MISSING_FILE_DELAY_MS * 1.5 ** (failureCount - 1);
  return Math.round(Math.min(delayMs, MAX_MISSING_FILE_DELAY_MS));
}

interface TransferQueueOptions {
  condition: SQL | undefined;
  concurrency: number;
  /** Must change the row's `dueAt`, or reject. */
  transferAsset(asset: AssetRow): Promise<void>;
}

/** Works through the assets that are due, apart from the outbox, so that no file delays text. */
export function startTransferQueue(
  { store, scheduler, server, clock }: ClientContext,
  { condition, concurrency, transferAsset }: TransferQueueOptions,
): void {
  const job = new BackgroundJob(scheduler, async () => {
    if (!server.state.isReachable || server.isRejected) return;
    const rows = await store.db
      .select()
      .from(assets)
      .where(and(isNotNull(assets.dueAt), condition))
      .orderBy(assets.dueAt)
      .limit(concurrency);
    const delaysMs = rows.map(({ dueAt }) => (dueAt ?? 0) - clock.now());
    const dueRows = rows.filter((_row, index) => delaysMs[index]! <= 0);
    await Promise.all(dueRows.map(transferAsset));
    cancelWakeUp();
    if (rows.length === 0) return;
    const delayMs = Math.max(Math.min(...delaysMs), BATCH_INTERVAL_MS);
    cancelWakeUp = scheduler.setTimeout(() => job.request(), delayMs);
  });
  let cancelWakeUp = (): void => undefined;

  store.subscribe((event) => {
    const isRelevant =
      event.type === "changed" &&
      (event.topics.includes("assets") || event.topics.includes("sync"));
    if (isRelevant) job.requestAfter(BATCH_INTERVAL_MS);
  });
  job.requestAfter(BATCH_INTERVAL_MS);
}
