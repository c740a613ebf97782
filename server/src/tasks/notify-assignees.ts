import { isAllowed } from "@sheaf/core/permissions";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { loadReaders } from "../documents/access";
import { notifyUsers } from "../inbox/notifications";
import type { Assignment } from "./project-assignments";

/** Stores the document's assignments to its readers, and notifies of the open ones that are new. */
export async function notifyAssignees(
  transaction: WriteTransaction,
  documentId: string,
  assignments: Assignment[],
): Promise<void> {
  const { queries } = transaction;
  const previousRows = await queries
    .deleteFrom("assignments")
    .where("documentId", "=", documentId)
    .returning(["blockId", "userId"])
    .execute();
  if (assignments.length === 0) return;

  const readers = await loadReaders(queries, [documentId]);
  const roles = new Map(readers.map(({ userId, role }) => [userId, role]));
  const current = assignments.filter(({ userId }) => roles.has(userId));
  await executeInChunks(current, (chunk) =>
    queries
      .insertInto("assignments")
      .values(chunk.map(({ blockId, userId }) => ({ documentId, blockId, userId }))),
  );

  const previousUserIds = new Map(previousRows.map(({ blockId, userId }) => [blockId, userId]));
  for (const { blockId, userId, assignerId, text, isDone } of current) {
    if (isDone || previousUserIds.get(blockId) === userId) continue;
    const actorId =
      assignerId && isAllowed(roles.get(assignerId) ?? null, "edit") ? assignerId : null;
    await notifyUsers(transaction, [userId], {
      kind: "assignment",
      documentId,
      blockId,
      actorId,
      text,
    });
  }
}
