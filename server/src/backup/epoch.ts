import { createId } from "@sheaf/core/ids";
import type { Queries } from "../database/tables";

export async function readEpoch(queries: Queries): Promise<string> {
  const state = await queries.selectFrom("serverState").select("epoch").executeTakeFirstOrThrow();
  return state.epoch;
}

/**
 * Follows every restore, before a server starts. Devices resend their data when they sign in to a
 * new epoch. Sessions and public links end, since a backup revives those that were revoked after it.
 */
export async function beginEpoch(queries: Queries): Promise<void> {
  await queries.updateTable("serverState").set({ epoch: createId() }).execute();
  await queries.updateTable("publicLinks").set({ token: null }).execute();
  for (const table of ["sessions", "signInCodes", "commitLog", "mails"] as const) {
    await queries.deleteFrom(table).execute();
  }
}
