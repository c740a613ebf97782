// A user's id derives from their address. An account that a restore from a backup lost is
// therefore created again with the id under which its devices keep their data.
import { createHmac } from "node:crypto";
import { deriveId, getPersonalSpaceId } from "@sheaf/core/ids";
import type { Queries } from "../database/tables";
import { findTombstone, insertTombstones } from "../records/tombstones";

const USER_ID_NAMESPACE = "0b9f3c52-7a41-4d6e-8c17-5e2a9d4b6f03";

export async function deriveUserId(queries: Queries, email: string): Promise<string> {
  const { signingSecret } = await queries
    .selectFrom("serverState")
    .select("signingSecret")
    .executeTakeFirstOrThrow();
  for (let deletionCount = 0; ; deletionCount++) {
    const hmac = createHmac("sha256", signingSecret).update(`user:${deletionCount}:${email}`);
    const userId = deriveId(USER_ID_NAMESPACE, hmac.digest("hex"));
    if (!(await findTombstone(queries, "space", getPersonalSpaceId(userId)))) return userId;
  }
}

/** The next account of a deleted user's address gets another id. */
export function retireUserId(queries: Queries, userId: string): Promise<void> {
  return insertTombstones(queries, "space", userId, [getPersonalSpaceId(userId)]);
}
