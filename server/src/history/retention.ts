import { LIMITS } from "@sheaf/core/limits";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { DAY_MS } from "../settings/tuning";
import { deleteVersions } from "./version-entity";

const VERSIONS_PER_TRANSACTION = 200;

/**
 * Keeps each Pro user's grace period ahead of the present, so that it starts to run out however
 * Pro ends. The extra day makes that one write per user and day.
 */
export async function renewHistoryGrace({ queries, now }: WriteTransaction): Promise<void> {
  const minimumExpiry = now + LIMITS.historyGraceDays * DAY_MS;
  const users = await queries
    .selectFrom("users")
    .leftJoin("historyGrace", "historyGrace.userId", "users.id")
    .select("users.id")
    .where("plan", "=", "pro")
    .where((eb) => eb("expiresAt", "is", null).or("expiresAt", "<", minimumExpiry))
    .execute();
  const expiresAt = minimumExpiry + DAY_MS;
  await executeInChunks(users, (chunk) =>
    queries
      .insertInto("historyGrace")
      .values(chunk.map(({ id }) => ({ userId: id, expiresAt })))
      .onConflict((conflict) => conflict.column("userId").doUpdateSet({ expiresAt })),
  );
}

/** Deletes some versions that their owner's plan no longer keeps. Returns whether more may remain. */
export async function deleteExpiredVersions(transaction: WriteTransaction): Promise<boolean> {
  const { queries, now } = transaction;
  const freeOwnerIds = queries
    .selectFrom("users")
    .leftJoin("historyGrace", "historyGrace.userId", "users.id")
    .select("users.id")
    .where("plan", "=", "free")
    .where((eb) => eb("expiresAt", "is", null).or("expiresAt", "<=", now));
  const versions = await queries
    .selectFrom("versions")
    .select(["id", "documentId"])
    .where("ownerId", "in", freeOwnerIds)
    .where("receivedAt", "<=", now - LIMITS.freeHistoryDays * DAY_MS)
    .limit(VERSIONS_PER_TRANSACTION)
    .execute();
  await deleteVersions(transaction, versions);
  return versions.length === VERSIONS_PER_TRANSACTION;
}
