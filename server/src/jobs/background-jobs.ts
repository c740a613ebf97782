// Each job finds its work in the database, so any process finishes what a crashed one left.
import { deleteExpiredCodes } from "../accounts/codes";
import { revokeExpiredSessions } from "../accounts/sessions";
import { deleteExpiredAssetClaims } from "../assets/claims";
import { deleteExpiredAssets, deleteOrphanedFiles } from "../assets/garbage-collection";
import { writeRemovalMarkers } from "../backup/removal-markers";
import { settleDueSubscriptions } from "../billing/subscriptions";
import { announceRevisions } from "../content/announce-revisions";
import { pruneCommitLog, type Store } from "../database/store";
import { purgeExpiredTrash } from "../documents/trash";
import { deleteExpiredVersions, renewHistoryGrace } from "../history/retention";
import { deleteExpiredRateLimits } from "../http/rate-limiter";
import { mailUnreadNotifications } from "../inbox/inbox-mail";
import type { Services } from "../services";
import { DelayedJob } from "./delayed-job";

export async function flushFeeds(store: Store): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await store.write(announceRevisions);
}

/** Deletes everything that has expired, writes pending markers, and sends the mail that is due. */
export async function runMaintenance(services: Services): Promise<void> {
  const { store } = services;
  await store.write(async (transaction) => {
    await deleteExpiredCodes(transaction);
    await revokeExpiredSessions(transaction);
    await deleteExpiredRateLimits(transaction.queries);
    await deleteExpiredAssetClaims(transaction);
    await pruneCommitLog(transaction);
    await renewHistoryGrace(transaction);
  });
  for (const deleteBatch of [purgeExpiredTrash, deleteExpiredVersions, deleteExpiredAssets]) {
    let hasMore = true;
    while (hasMore) hasMore = await store.write(deleteBatch);
  }
  await writeRemovalMarkers(services);
  await mailUnreadNotifications(services);
  await settleDueSubscriptions(services);
  await deleteOrphanedFiles(services);
}

/** Returns the function that stops the jobs. */
export function startBackgroundJobs(services: Services): () => Promise<void> {
  const { store, compactor, timings, logger } = services;
  const feedJob = new DelayedJob(timings.feedDelayMs, logger.child({ job: "feed" }), () =>
    store.write(announceRevisions),
  );
  const compactionJob = new DelayedJob(
    timings.compactionDelayMs / 2,
    logger.child({ job: "compaction" }),
    (signal) => compactor.compactDueDocuments(signal),
  );
  const maintenanceJob = new DelayedJob(
    timings.maintenanceIntervalMs,
    logger.child({ job: "maintenance" }),
    async () => {
      await runMaintenance(services);
      return true;
    },
  );

  store.subscribe(({ type }) => {
    if (type !== "updates" && type !== "revision" && type !== "gap") return;
    feedJob.schedule();
    compactionJob.schedule();
  });
  const jobs = [feedJob, compactionJob, maintenanceJob];
  for (const job of jobs) job.schedule();
  return async () => {
    await Promise.all(jobs.map((job) => job.close()));
  };
}
