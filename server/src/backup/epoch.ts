import { createId } from "@sheaf/core/ids";
import type { Queries } from "../database/tables";

export async function readEpoch(queries: Queries): Promise<string> {
  const state = await queries.selectFrom("serverState").select("epoch").executeTakeFirstOrThrow();
  return state.epoch;
}

/** Access rows are deleted and not revoked, so that the feed doesn't make devices drop the pages. */
async function pauseSharing(queries: Queries): Promise<void> {
  await queries.updateTable("members").set({ isPaused: 1 }).where("role", "!=", "owner").execute();
  await queries.deleteFrom("access").where("role", "!=", "owner").execute();
  await queries
    .deleteFrom("notifications")
    .where("userId", "!=", ({ selectFrom }) =>
      selectFrom("documents")
        .select("ownerId")
        .whereRef("documents.id", "=", "notifications.documentId"),
    )
    .execute();
}

/**
 * Follows every restore, before a server starts. Devices resend their data when they sign in to a
 * new epoch. A backup revives whatever was revoked after it, so sessions, passwords and public
 * links end, and members wait for their owner's confirmation.
 */
export async function beginEpoch(queries: Queries): Promise<void> {
  await queries
    .updateTable("serverState")
    .set(({ ref }) => ({ epoch: createId(), restoredEpoch: ref("epoch"), restoredAt: Date.now() }))
    .execute();
  await queries.updateTable("publicLinks").set({ token: null }).execute();
  await queries.updateTable("users").set({ passwordHash: null }).execute();
  await pauseSharing(queries);
  for (const table of ["sessions", "signInCodes", "commitLog", "mails"] as const) {
    await queries.deleteFrom(table).execute();
  }
}
