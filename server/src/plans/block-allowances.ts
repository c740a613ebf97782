// A collaborator's device counts the blocks that it can read, and is told what the owner's other
// pages leave of the limit.
import { PLAN_LIMITS } from "@sheaf/core/limits";
import type { FeedPage } from "@sheaf/core/protocol";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";

async function countUnreadableBlocks(
  queries: Queries,
  ownerId: string,
  userId: string,
): Promise<number> {
  const { total } = await queries
    .selectFrom("blockCounts")
    .innerJoin("documents", "documents.id", "blockCounts.documentId")
    .leftJoin("access", (join) =>
      join.onRef("access.documentId", "=", "documents.id").on("access.userId", "=", userId),
    )
    .select(({ fn }) => fn.sum<number | null>("blockCount").as("total"))
    .where("blockCounts.ownerId", "=", ownerId)
    .where("isInTrash", "=", 0)
    .where("role", "is", null)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

export async function readBlockAllowances(
  queries: Queries,
  userId: string,
): Promise<FeedPage["blockAllowances"]> {
  const owners = await queries
    .selectFrom("members")
    .innerJoin("documents", "documents.id", "members.documentId")
    .innerJoin("users", "users.id", "documents.ownerId")
    .select(["users.id", "plan"])
    .distinct()
    .where("members.userId", "=", userId)
    .where("role", "!=", "owner")
    .where("isPaused", "=", 0)
    .orderBy("users.id")
    .execute();
  const allowances: FeedPage["blockAllowances"] = {};
  for (const { id, plan } of owners) {
    const limit = PLAN_LIMITS[plan].blocks;
    if (limit === Infinity) continue;
    allowances[id] = Math.max(limit - (await countUnreadableBlocks(queries, id, userId)), 0);
  }
  return allowances;
}

/** Call when the owner's plan or block count changes. Their collaborators then read the feed. */
export async function announceBlockAllowances(
  { queries, feedUserIds }: WriteTransaction,
  ownerId: string,
): Promise<void> {
  const collaborators = await queries
    .selectFrom("members as owners")
    .innerJoin("members", "members.documentId", "owners.documentId")
    .select("members.userId")
    .distinct()
    .where("owners.userId", "=", ownerId)
    .where("owners.role", "=", "owner")
    .where("members.role", "=", "editor")
    .execute();
  for (const { userId } of collaborators) if (userId) feedUserIds.add(userId);
}
