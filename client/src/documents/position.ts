import { getPersonalSpaceId } from "@sheaf/core/ids";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { isAllowed, type Role } from "@sheaf/core/permissions";
import { and, desc, lt, ne } from "drizzle-orm";
import { generateKeyBetween } from "fractional-indexing";
import { ClientError } from "../api";
import { documents } from "../database/schema";
import type { Database } from "../database/store";
import { findDocumentRow, requireDocument } from "./queries";
import { isChildOf } from "./tree";

/** Two devices that insert at one position choose the same key once in 2^16 times. */
const JITTER_BITS = 16;

export interface Destination {
  /** Null or absent: the top level. */
  parentId?: string | null;
  /** For the top level. The default is the personal space. */
  spaceId?: string;
  /** The sibling to go in front of. The default is the end. */
  beforeId?: string | null;
}

export interface Position {
  parentId: string | null;
  spaceId: string;
  sortKey: string;
  ownerId: string;
  role: Role;
  ancestorIds: string[];
}

function createSortKey(lowerKey: string | null, upperKey: string | null): string {
  let low = generateKeyBetween(lowerKey, upperKey);
  let high = generateKeyBetween(low, upperKey);
  for (let bit = 0; bit < JITTER_BITS; bit++) {
    const middle = generateKeyBetween(low, high);
    if (Math.random() < 0.5) low = middle;
    else high = middle;
  }
  return low;
}

async function resolveParent(
  db: Database,
  userId: string,
  { parentId, spaceId = getPersonalSpaceId(userId) }: Destination,
): Promise<Omit<Position, "sortKey">> {
  if (!parentId)
    return { parentId: null, spaceId, ownerId: userId, role: "owner", ancestorIds: [] };
  const parent = await requireDocument(db, parentId);
  if (!isAllowed(parent.role, "addSubPage")) {
    throw new ClientError("forbidden", "You can’t add pages here");
  }
  if (parent.kind === "template")
    throw new ClientError("invalid", "A template can’t have sub-pages");
  const ancestorIds = [...parent.path.map(({ id }) => id), parentId];
  return {
    parentId,
    spaceId: parent.spaceId,
    ownerId: parent.ownerId,
    role: parent.role,
    ancestorIds,
  };
}

/** Where a page would go. `height` counts the levels of its own subtree, itself included. */
export async function resolvePosition(
  db: Database,
  userId: string,
  destination: Destination,
  page: { id: string; height: number },
): Promise<Position> {
  const parent = await resolveParent(db, userId, destination);
  if (parent.ancestorIds.includes(page.id)) {
    throw new ClientError("cycle", "A page can’t be moved inside itself or one of its sub-pages");
  }
  if (parent.ancestorIds.length + page.height > LIMITS.pageDepth) {
    throw new ClientError("too_deep", LIMIT_MESSAGES.pageDepth);
  }
  const next = destination.beforeId ? await findDocumentRow(db, destination.beforeId) : undefined;
  const [previous] = await db
    .select({ sortKey: documents.sortKey })
    .from(documents)
    .where(
      and(
        isChildOf(parent.parentId, parent.spaceId),
        ne(documents.id, page.id),
        next && lt(documents.sortKey, next.sortKey),
      ),
    )
    .orderBy(desc(documents.sortKey))
    .limit(1);
  return { ...parent, sortKey: createSortKey(previous?.sortKey ?? null, next?.sortKey ?? null) };
}
