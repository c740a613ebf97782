import { PLAN_LIMITS } from "@sheaf/core/limits";
import { BLOCK_LIMIT_MESSAGE, findPlanLimit } from "@sheaf/core/plans";
import { and, eq, ne, sum } from "drizzle-orm";
import { readUser } from "../account/user";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import { isOutsideTrash } from "../database/expressions";
import { documents } from "../database/schema";

/** Throws `error`, after emitting a "limit" event if a plan limit caused it. */
export function rethrowWithLimitEvent({ store }: ClientContext, error: Error): never {
  const limit = findPlanLimit(error);
  if (limit) store.emit({ type: "limit", limit, message: error.message });
  throw error;
}

/** The blocks in the user's own documents, apart from Trash and untouched daily notes. */
export async function countOwnBlocks({ store }: ClientContext, excludedId = ""): Promise<number> {
  const [row] = await store.db
    .select({ total: sum(documents.blockCount).mapWith(Number) })
    .from(documents)
    .where(
      and(
        eq(documents.role, "owner"),
        eq(documents.isUntouched, false),
        ne(documents.id, excludedId),
        isOutsideTrash(documents.id),
      ),
    );
  return row?.total ?? 0;
}

/** How many more blocks the cached plan allows, not counting those of `excludedId`. */
export async function countAvailableBlocks(
  context: ClientContext,
  excludedId?: string,
): Promise<number> {
  const { plan } = await readUser(context.store.db, context.sessionUser);
  const limit = PLAN_LIMITS[plan].blocks;
  if (limit === Infinity) return limit;
  return Math.max(limit - (await countOwnBlocks(context, excludedId)), 0);
}

/** Throws "block_limit" if the blocks are to be the user's own and don't fit the plan. */
export async function requireRoomForBlocks(
  context: ClientContext,
  ownerId: string,
  blockCount: number,
): Promise<void> {
  if (ownerId !== context.userId || blockCount <= 0) return;
  if (blockCount <= (await countAvailableBlocks(context))) return;
  rethrowWithLimitEvent(context, new ClientError("block_limit", BLOCK_LIMIT_MESSAGE));
}
