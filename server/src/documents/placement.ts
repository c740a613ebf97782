// Where a created or moved document goes, and what its subtree inherits from there.
import { getPersonalSpaceId } from "@sheaf/core/ids";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { executeInChunks } from "../database/chunks";
import { groupBy } from "../database/grouping";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";
import { requireField } from "../records/entity";
import { announceBlockAllowances } from "../plans/block-allowances";
import { createAbsenceError, findTombstone } from "../records/tombstones";
import { announceDocuments } from "./access";
import { createForbiddenError, requireAllowed } from "./authorization";
import { findDocument, loadSubtree, type DocumentRow } from "./tree";

export interface Placement extends Pick<DocumentRow, "ownerId" | "spaceId" | "parentId" | "depth"> {
  isParentInTrash: boolean;
}

export function getTopLevelPlacement({
  ownerId,
  spaceId,
}: Pick<Placement, "ownerId" | "spaceId">): Placement {
  return { ownerId, spaceId, parentId: null, depth: 1, isParentInTrash: false };
}

export function getChildPlacement({
  id,
  ownerId,
  spaceId,
  depth,
  isInTrash,
}: DocumentRow): Placement {
  return { ownerId, spaceId, parentId: id, depth: depth + 1, isParentInTrash: isInTrash === 1 };
}

/** Checks that `userId` may put a page under `parentId`, or else at the top of `spaceId`. */
export async function resolvePlacement(
  queries: Queries,
  userId: string,
  parentId: string | null,
  spaceId: string | undefined,
): Promise<Placement> {
  if (parentId === null) return resolveSpace(queries, userId, requireField("spaceId", spaceId));
  const parent = await findDocument(queries, userId, parentId);
  if (!parent) return resolveAbsentTarget(queries, userId, "document", parentId);
  requireAllowed(parent.role, "addSubPage");
  if (parent.kind === "template")
    throw new RequestError("invalid", "A template can’t have sub-pages");
  return getChildPlacement(parent);
}

async function resolveSpace(queries: Queries, userId: string, spaceId: string): Promise<Placement> {
  const space = await queries
    .selectFrom("spaces")
    .select("ownerId")
    .where("id", "=", spaceId)
    .executeTakeFirst();
  if (!space) return resolveAbsentTarget(queries, userId, "space", spaceId);
  if (space.ownerId !== userId) throw createForbiddenError();
  return getTopLevelPlacement({ ownerId: userId, spaceId });
}

/** The owner of a deleted target keeps the page, at the top level of their personal space. */
async function resolveAbsentTarget(
  queries: Queries,
  userId: string,
  entity: "document" | "space",
  id: string,
): Promise<Placement> {
  const tombstone = await findTombstone(queries, entity, id);
  if (tombstone?.ownerId !== userId) throw createAbsenceError(tombstone);
  return getTopLevelPlacement({ ownerId: userId, spaceId: getPersonalSpaceId(userId) });
}

export function requireDepthWithinLimit(depth: number): void {
  if (depth > LIMITS.pageDepth) throw new RequestError("too_deep", LIMIT_MESSAGES.pageDepth);
}

/** Gives `root` its `placement` and `deletedAt`, and rewrites what its subtree derives from them. */
export async function placeSubtree(
  transaction: WriteTransaction,
  root: DocumentRow,
  placement: Placement,
  deletedAt: number | null,
): Promise<void> {
  const { queries } = transaction;
  const { parentId, spaceId } = placement;
  if (placement.ownerId !== root.ownerId) {
    throw new RequestError("forbidden", "A page can’t be moved to another person’s space");
  }
  const subtree = await loadSubtree(queries, root.id);
  const subtreeIds = subtree.map((node) => node.id);
  if (parentId !== null && subtreeIds.includes(parentId)) {
    throw new RequestError("cycle", "A page can’t be moved into itself or one of its sub-pages");
  }

  const depthChange = placement.depth - root.depth;
  const idsInTrash = new Set<string | null>();
  for (const node of subtree) {
    requireDepthWithinLimit(node.depth + depthChange);
    const isInTrash =
      node.id === root.id
        ? deletedAt !== null || placement.isParentInTrash
        : node.deletedAt !== null || idsInTrash.has(node.parentId);
    if (isInTrash) idsInTrash.add(node.id);
  }

  await queries
    .updateTable("documents")
    .set({ parentId, deletedAt })
    .where("id", "=", root.id)
    .execute();
  for (const [isInTrash, groupIds] of groupBy(subtreeIds, (id) => idsInTrash.has(id))) {
    await executeInChunks(groupIds, (ids) =>
      queries
        .updateTable("documents")
        .set((eb) => ({
          spaceId,
          isInTrash: isInTrash ? 1 : 0,
          depth: eb("depth", "+", depthChange),
        }))
        .where("id", "in", ids),
    );
  }
  if (idsInTrash.has(root.id) !== (root.isInTrash === 1)) {
    await announceBlockAllowances(transaction, root.ownerId);
  }
  if (spaceId !== root.spaceId) await announceDocuments(transaction, subtreeIds);
}
