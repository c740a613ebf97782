import { getDisplayName } from "@sheaf/core/accounts";
import type { AssigneeCandidate } from "@sheaf/core/editor-messages";
import { isAllowed } from "@sheaf/core/permissions";
import { and, desc, eq, inArray, ne, or } from "drizzle-orm";
import { isOutsideTrash } from "../database/expressions";
import { documents, members } from "../database/schema";
import type { Database } from "../database/store";
import { listDocuments, requireDocument, type DocumentItem } from "../documents/queries";

const MAX_SHARED_PAGES = 30;

/** Everyone else who is a member of any page on this device. Those who can edit come first. */
export async function listCollaborators(
  db: Database,
  userId: string,
  documentId: string,
): Promise<AssigneeCandidate[]> {
  const { ownerId, path } = await requireDocument(db, documentId);
  const lineageIds = [documentId, ...path.map(({ id }) => id)];
  const rows = await db.select().from(members).orderBy(members.displayName, members.email);
  const editorEmails = new Set(
    rows
      .filter((row) => lineageIds.includes(row.documentId) && isAllowed(row.role, "edit"))
      .map(({ email }) => email),
  );
  const people = new Map<string, AssigneeCandidate>();
  for (const row of rows) {
    const { userId: id, email } = row;
    if (id === null || id === userId) continue;
    people.set(id, {
      id,
      email,
      name: getDisplayName(row),
      canEdit: id === ownerId || editorEmails.has(email),
    });
  }
  return [...people.values()].sort(
    (first, second) => Number(second.canEdit) - Number(first.canEdit),
  );
}

/** Pages that both this user and `otherUserId` can edit, last edited first. */
export function listPagesSharedWith(db: Database, otherUserId: string): Promise<DocumentItem[]> {
  const joinedIds = db
    .select({ id: members.documentId })
    .from(members)
    .where(and(eq(members.userId, otherUserId), ne(members.role, "commenter")));
  return listDocuments(db, {
    where: and(
      or(eq(documents.ownerId, otherUserId), inArray(documents.id, joinedIds)),
      ne(documents.role, "commenter"),
      eq(documents.kind, "page"),
      isOutsideTrash(documents.id),
    ),
    orderBy: [desc(documents.updatedAt)],
    limit: MAX_SHARED_PAGES,
  });
}
