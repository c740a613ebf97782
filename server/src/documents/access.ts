// The `access` table holds each user's effective role on each document, and indexes their feed.
import { getStrongestRole, isAllowed, type Role } from "@sheaf/core/permissions";
import { insertAssetClaims } from "../assets/claims";
import { executeInChunks } from "../database/chunks";
import { groupBy } from "../database/grouping";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { announceVersionsAgain } from "../history/announce-versions";
import { deleteNotifications } from "../inbox/notifications";
import { loadSubtree, type DocumentRow } from "./tree";

type AccessRow = Tables["access"];
type RolesByUser = ReadonlyMap<string, Role>;

/** The roles that a document has from its position in the tree alone. */
async function loadInheritedRoles(
  queries: Queries,
  { ownerId, parentId }: Pick<DocumentRow, "ownerId" | "parentId">,
): Promise<RolesByUser> {
  if (parentId === null) return new Map([[ownerId, "owner"]]);
  const rows = await queries
    .selectFrom("access")
    .select(["userId", "role"])
    .where("documentId", "=", parentId)
    .where("role", "is not", null)
    .$narrowType<{ role: Role }>()
    .execute();
  return new Map(rows.map(({ userId, role }) => [userId, role]));
}

async function saveAccess(transaction: WriteTransaction, rows: AccessRow[]): Promise<void> {
  const { queries, events, feedUserIds } = transaction;
  await executeInChunks(rows, (chunk) =>
    queries
      .insertInto("access")
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(["documentId", "userId"]).doUpdateSet((eb) => ({
          role: eb.ref("excluded.role"),
          commitNumber: eb.ref("excluded.commitNumber"),
          grantRevision: eb.ref("excluded.grantRevision"),
        })),
      ),
  );
  for (const [userId, userRows] of groupBy(rows, (row) => row.userId)) {
    feedUserIds.add(userId);
    const documentIds = userRows.filter((row) => row.role === null).map((row) => row.documentId);
    if (documentIds.length > 0) events.push({ type: "access_revoked", userId, documentIds });
    await deleteNotifications(transaction, documentIds, { userId });
    await insertAssetClaims(transaction, userId, documentIds);
  }
}

/** The rows of the current readers of `documentIds`. */
export function loadReaders(queries: Queries, documentIds: string[]): Promise<AccessRow[]> {
  return executeInChunks(documentIds, (ids) =>
    queries
      .selectFrom("access")
      .selectAll()
      .where("documentId", "in", ids)
      .where("role", "is not", null),
  );
}

export async function grantInitialAccess(
  transaction: WriteTransaction,
  document: DocumentRow,
): Promise<void> {
  const { queries, commitNumber } = transaction;
  const roles = await loadInheritedRoles(queries, document);
  await saveAccess(
    transaction,
    Array.from(roles, ([userId, role]) => ({
      userId,
      documentId: document.id,
      role,
      commitNumber,
      grantRevision: 0,
    })),
  );
}

/** The roles that the tree and its accepted members give on each document of a subtree. */
async function computeSubtreeRoles(
  queries: Queries,
  rootId: string,
): Promise<Map<string, RolesByUser>> {
  const root = await queries
    .selectFrom("documents")
    .select(["ownerId", "parentId"])
    .where("id", "=", rootId)
    .executeTakeFirstOrThrow();
  const inheritedRoles = await loadInheritedRoles(queries, root);
  const subtree = await loadSubtree(queries, rootId);
  const members = await executeInChunks(
    subtree.map((node) => node.id),
    (ids) =>
      queries
        .selectFrom("members")
        .select(["documentId", "userId", "role"])
        .where("documentId", "in", ids)
        .where("isPaused", "=", 0),
  );
  const membersByDocument = groupBy(members, (member) => member.documentId);

  const rolesByDocument = new Map<string, RolesByUser>();
  for (const { id, parentId } of subtree) {
    const roles = new Map((parentId && rolesByDocument.get(parentId)) || inheritedRoles);
    for (const { userId, role } of membersByDocument.get(id) ?? []) {
      if (userId !== null) roles.set(userId, getStrongestRole(role, roles.get(userId) ?? role));
    }
    rolesByDocument.set(id, roles);
  }
  return rolesByDocument;
}

/** Recomputes a subtree's access after a move or a member change. Returns whether it changed. */
export async function rewriteAccess(
  transaction: WriteTransaction,
  rootId: string,
): Promise<boolean> {
  const { queries, commitNumber } = transaction;
  const rolesByDocument = await computeSubtreeRoles(queries, rootId);
  const documentIds = [...rolesByDocument.keys()];
  const readersByDocument = groupBy(
    await loadReaders(queries, documentIds),
    (row) => row.documentId,
  );
  const heads = await executeInChunks(documentIds, (ids) =>
    queries
      .selectFrom("documentHeads")
      .select(["documentId", "contentRevision"])
      .where("documentId", "in", ids),
  );

  const changedRows: AccessRow[] = [];
  const idsWithNewEditor = new Set<string>();
  for (const { documentId, contentRevision } of heads) {
    const remainingRoles = new Map(rolesByDocument.get(documentId));
    for (const reader of readersByDocument.get(documentId) ?? []) {
      const role = remainingRoles.get(reader.userId) ?? null;
      if (role !== reader.role) changedRows.push({ ...reader, role, commitNumber });
      if (isAllowed(role, "useHistory") && !isAllowed(reader.role, "useHistory")) {
        idsWithNewEditor.add(documentId);
      }
      remainingRoles.delete(reader.userId);
    }
    for (const [userId, role] of remainingRoles) {
      changedRows.push({ userId, documentId, role, commitNumber, grantRevision: contentRevision });
    }
  }
  await saveAccess(transaction, changedRows);
  await announceVersionsAgain(transaction, [...idsWithNewEditor]);
  return changedRows.length > 0;
}

export async function revokeAllAccess(
  transaction: WriteTransaction,
  documentIds: string[],
): Promise<void> {
  const { queries, commitNumber } = transaction;
  const readers = await loadReaders(queries, documentIds);
  await saveAccess(
    transaction,
    readers.map((reader) => ({ ...reader, role: null, commitNumber })),
  );
}

/** Puts the documents at the end of their readers' feeds. */
export async function announceDocuments(
  { queries, commitNumber, feedUserIds }: WriteTransaction,
  documentIds: string[],
): Promise<void> {
  const readers = await executeInChunks(documentIds, (ids) =>
    queries
      .updateTable("access")
      .set({ commitNumber })
      .where("documentId", "in", ids)
      .where("role", "is not", null)
      .returning("userId"),
  );
  for (const { userId } of readers) feedUserIds.add(userId);
}
