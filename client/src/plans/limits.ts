import { PLAN_LIMITS } from "@sheaf/core/limits";
import { BLOCK_LIMIT_MESSAGE, findPlanLimit, OWNER_BLOCK_LIMIT_MESSAGE } from "@sheaf/core/plans";
import type { FeedPage } from "@sheaf/core/protocol";
import { and, eq, ne, sum } from "drizzle-orm";
import { readUser } from "../account/user";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { isOutsideTrash } from "../database/expressions";
import { documents } from "../database/schema";
import type { Database, Transaction } from "../database/store";

const BLOCK_ALLOWANCES_KEY = "blockAllowances";

type BlockAllowances = FeedPage["blockAllowances"];

/** Throws `error`, after emitting a "limit" event if a plan limit caused it. */
export function rethrowWithLimitEvent({ store }: ClientContext, error: Error): never {
  const limit = findPlanLimit(error);
  if (limit) store.emit({ type: "limit", limit, message: error.message });
  throw error;
}

async function readBlockAllowances(db: Database): Promise<BlockAllowances> {
  return (await readDeviceValue<BlockAllowances>(db, BLOCK_ALLOWANCES_KEY)) ?? {};
}

export async function writeBlockAllowances(
  tx: Transaction,
  allowances: BlockAllowances,
): Promise<void> {
  if (JSON.stringify(await readBlockAllowances(tx.db)) === JSON.stringify(allowances)) return;
  writeDeviceValue(tx, BLOCK_ALLOWANCES_KEY, allowances);
  tx.markChanged("usage");
}

/** The blocks in the owner's documents on this device, apart from Trash and untouched daily notes. */
export async function countOwnedBlocks(
  db: Database,
  ownerId: string,
  excludedId = "",
): Promise<number> {
  const [row] = await db
    .select({ total: sum(documents.blockCount).mapWith(Number) })
    .from(documents)
    .where(
      and(
        eq(documents.ownerId, ownerId),
        eq(documents.isUntouched, false),
        ne(documents.id, excludedId),
        isOutsideTrash(documents.id),
      ),
    );
  return row?.total ?? 0;
}

/** How many more blocks the owner's cached plan allows, not counting those of `excludedId`. */
export async function countAvailableBlocks(
  { store: { db }, userId, sessionUser }: ClientContext,
  ownerId = userId,
  excludedId?: string,
): Promise<number> {
  const limit =
    ownerId === userId
      ? PLAN_LIMITS[(await readUser(db, sessionUser)).plan].blocks
      : ((await readBlockAllowances(db))[ownerId] ?? Infinity);
  if (limit === Infinity) return limit;
  return Math.max(limit - (await countOwnedBlocks(db, ownerId, excludedId)), 0);
}

/** Throws "block_limit", or "owner_block_limit" for a collaborator, unless the blocks fit. */
export async function requireRoomForBlocks(
  context: ClientContext,
  ownerId: string,
  blockCount: number,
): Promise<void> {
  if (blockCount <= 0 || blockCount <= (await countAvailableBlocks(context, ownerId))) return;
  // A collaborator's own upgrade wouldn't help, so this opens no paywall.
  if (ownerId !== context.userId) {
    throw new ClientError("owner_block_limit", OWNER_BLOCK_LIMIT_MESSAGE);
  }
  rethrowWithLimitEvent(context, new ClientError("block_limit", BLOCK_LIMIT_MESSAGE));
}
