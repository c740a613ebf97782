// Repeats the removals and purges that a backup predates, from an owner's device.
import type { RestoreReport } from "@sheaf/core/protocol";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { purgeDocuments } from "../documents/trash";
import { changeMemberRole, removeMember } from "../sharing/members";

async function reconcileMembers(
  transaction: WriteTransaction,
  ownerId: string,
  report: RestoreReport,
): Promise<void> {
  const members = await transaction.queries
    .selectFrom("members as owners")
    .innerJoin("members", "members.documentId", "owners.documentId")
    .selectAll("members")
    .where("owners.userId", "=", ownerId)
    .where("owners.role", "=", "owner")
    .execute();
  const removedIds = new Set(report.removedMemberIds);
  const reportedById = new Map(report.members.map((member) => [member.id, member]));
  for (const member of members) {
    if (member.role === "owner") continue;
    const reported = reportedById.get(member.id);
    if (removedIds.has(member.id)) {
      await removeMember(transaction, member);
    } else if (reported) {
      // An older device's confirmation has added 1 to the stored version.
      const wasDemoted = reported.role === "commenter" && reported.version >= member.version;
      const isNewerThanBackup = member.isPaused && reported.version > member.version;
      const role = wasDemoted || isNewerThanBackup ? reported.role : member.role;
      if (member.isPaused || role !== member.role)
        await changeMemberRole(transaction, member, role);
    }
  }
}

/** Leaves out what was written in since the restore, and the ancestors of every page that stays. */
async function listPurgeableDocuments(
  queries: Queries,
  ownerId: string,
  { previousEpoch, purgedDocumentIds }: RestoreReport,
): Promise<{ id: string }[]> {
  const { restoredEpoch, restoredAt } = await queries
    .selectFrom("serverState")
    .select(["restoredEpoch", "restoredAt"])
    .executeTakeFirstOrThrow();
  // In a later epoch's backup, the page is one that its owner has kept.
  if (previousEpoch !== restoredEpoch) return [];
  const candidates = await executeInChunks(purgedDocumentIds, (ids) =>
    queries
      .selectFrom("documents")
      .innerJoin("documentHeads", "documentId", "id")
      .select(["id", "parentId"])
      .where("id", "in", ids)
      .where("ownerId", "=", ownerId)
      .where("kind", "!=", "daily")
      .where("updatedAt", "<=", restoredAt)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom("comments")
              .select("comments.id")
              .whereRef("comments.documentId", "=", "documents.id")
              .where("comments.createdAt", ">", restoredAt),
          ),
        ),
      ),
  );
  const purgeableById = new Map<string | null, (typeof candidates)[number]>(
    candidates.map((document) => [document.id, document]),
  );
  const children = await executeInChunks(
    candidates.map(({ id }) => id),
    (ids) =>
      queries.selectFrom("documents").select(["id", "parentId"]).where("parentId", "in", ids),
  );
  for (const child of children.filter(({ id }) => !purgeableById.has(id))) {
    let ancestor = purgeableById.get(child.parentId);
    while (ancestor) {
      purgeableById.delete(ancestor.id);
      ancestor = purgeableById.get(ancestor.parentId);
    }
  }
  return [...purgeableById.values()];
}

/** Ignores whatever `report` says about other owners' documents. */
export async function applyRestoreReport(
  transaction: WriteTransaction,
  ownerId: string,
  report: RestoreReport,
): Promise<void> {
  const documents = await listPurgeableDocuments(transaction.queries, ownerId, report);
  await purgeDocuments(transaction, ownerId, documents);
  await reconcileMembers(transaction, ownerId, report);
}
