import { getStrongestRole, isAllowed, type Role } from "@sheaf/core/permissions";
import { and, ne } from "drizzle-orm";
import { ClientError } from "../api";
import { isInList } from "../database/expressions";
import { members } from "../database/schema";
import type { Database } from "../database/store";
import { resolvePosition, type Destination, type Position } from "./position";
import { listDescendants, requireDocument } from "./queries";

interface MovePlan {
  position: Position;
  /** Someone would gain or lose access, or get another role. */
  changesAccess: boolean;
}

/** The strongest role that these documents grant to each address. */
async function readGrants(db: Database, documentIds: string[]): Promise<Map<string, Role>> {
  const rows = await db
    .select()
    .from(members)
    .where(and(isInList(members.documentId, documentIds), ne(members.role, "owner")));
  const grants = new Map<string, Role>();
  for (const { email, role } of rows)
    grants.set(email, getStrongestRole(role, grants.get(email) ?? role));
  return grants;
}

/** Throws if the move isn't allowed. */
export async function planMove(
  db: Database,
  userId: string,
  id: string,
  destination: Destination,
): Promise<MovePlan> {
  const document = await requireDocument(db, id);
  if (document.kind !== "page") {
    throw new ClientError("forbidden", "Daily notes and templates can’t be moved");
  }
  const descendants = await listDescendants(db, id);
  const height = 1 + (descendants.at(-1)?.depth ?? 0);
  const spaceId = destination.spaceId ?? document.spaceId;
  const position = await resolvePosition(db, userId, { ...destination, spaceId }, { id, height });
  if (position.ownerId !== document.ownerId) {
    throw new ClientError(
      "forbidden",
      "Pages can’t be moved between owners. Duplicate it instead.",
    );
  }

  const before = await readGrants(db, [id, ...document.path.map((ancestor) => ancestor.id)]);
  const after = await readGrants(db, [id, ...position.ancestorIds]);
  const changesAccess =
    before.size !== after.size || [...before].some(([email, role]) => after.get(email) !== role);
  if (!isAllowed(document.role, "move", { isSharedRoot: document.isSharedRoot, changesAccess })) {
    throw new ClientError("forbidden", "Only the owner can move this page there");
  }
  return { position, changesAccess };
}
