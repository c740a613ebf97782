import type { DocumentSummary } from "@sheaf/core/blocks";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { BLOCK_LIMIT_MESSAGE } from "@sheaf/core/plans";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import type { DocumentRow } from "../documents/tree";
import { RequestError } from "../http/errors";
import { announceBlockAllowances } from "./block-allowances";
import { readPlan } from "./plans";

/** Devices stop at the limit themselves, but offline devices and simultaneous edits can pass it. */
const TOLERANCE_FACTOR = 2;

export async function saveBlockCount(
  transaction: WriteTransaction,
  documentId: string,
  summary: DocumentSummary,
): Promise<void> {
  const { queries } = transaction;
  const blockCount = summary.isUntouched ? 0 : summary.blockCount;
  const { ownerId, previousCount } = await queries
    .selectFrom("documents")
    .leftJoin("blockCounts", "documentId", "id")
    .select(["documents.ownerId", "blockCount as previousCount"])
    .where("id", "=", documentId)
    .executeTakeFirstOrThrow();
  if (blockCount === (previousCount ?? 0)) return;
  await queries.deleteFrom("blockCounts").where("documentId", "=", documentId).execute();
  if (blockCount > 0) {
    await queries.insertInto("blockCounts").values({ documentId, ownerId, blockCount }).execute();
  }
  await announceBlockAllowances(transaction, ownerId);
}

/** Throws "block_limit", which a device retries, if the owner is past twice the plan's blocks. */
export async function requireRoomForDocument(
  queries: Queries,
  { ownerId, kind, isInTrash }: DocumentRow,
): Promise<void> {
  if (kind === "daily" || isInTrash) return;
  const maxBlockCount = PLAN_LIMITS[await readPlan(queries, ownerId)].blocks * TOLERANCE_FACTOR;
  if (maxBlockCount === Infinity) return;
  const counts = queries
    .selectFrom("blockCounts")
    .innerJoin("documents", "documents.id", "blockCounts.documentId")
    .select("blockCount")
    .where("blockCounts.ownerId", "=", ownerId)
    .where("isInTrash", "=", 0)
    // Each row is at least one block, so further rows cannot change the answer.
    .limit(maxBlockCount + 1);
  const { total } = await queries
    .selectFrom(counts.as("counts"))
    .select(({ fn }) => fn.sum<number | null>("blockCount").as("total"))
    .executeTakeFirstOrThrow();
  if ((total ?? 0) > maxBlockCount) throw new RequestError("block_limit", BLOCK_LIMIT_MESSAGE);
}
