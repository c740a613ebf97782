import type { MemberRole } from "@sheaf/core/protocol";
import { queueRemovalMarker } from "../backup/removal-markers";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { rewriteAccess } from "../documents/access";
import { RequestError } from "../http/errors";
import { announceDocumentRecord, announceUserRecord } from "../records/announcements";
import type { RecordLoader } from "../records/entity";

/** An invitation while `userId` is null. */
export type MemberRow = Tables["members"];

export const loadMembers: RecordLoader<"member"> = async (queries, ids) => {
  const rows = await queries
    .selectFrom("members")
    .leftJoin("users", "users.id", "members.userId")
    .select([
      "members.id",
      "version",
      "documentId",
      "userId",
      "members.email",
      "displayName",
      "role",
      "isPaused",
    ])
    .where("members.id", "in", ids)
    .execute();
  return rows.map(({ isPaused, ...row }) => {
    const status = row.userId === null ? "invited" : "active";
    return { ...row, displayName: row.displayName ?? "", status: isPaused ? "paused" : status };
  });
};

/** The member `id`. The owner's record is refused, since nobody can change it. */
export async function getChangeableMember(queries: Queries, id: string): Promise<MemberRow> {
  const member = await queries
    .selectFrom("members")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!member) throw new RequestError("missing", "That invitation or member no longer exists");
  if (member.role === "owner")
    throw new RequestError("forbidden", "The owner can’t be changed or removed");
  return member;
}

/** The account that sees `member` as a waiting invitation, if there is one. */
async function findInviteeId(queries: Queries, member: MemberRow): Promise<string | undefined> {
  if (member.userId !== null) return undefined;
  const user = await queries
    .selectFrom("users")
    .select("id")
    .where("email", "=", member.email)
    .executeTakeFirst();
  return user?.id;
}

/** Tells the document's readers, and the invitee if `member` is or was an invitation. */
export async function announceMember(
  transaction: WriteTransaction,
  member: MemberRow,
): Promise<void> {
  await announceDocumentRecord(transaction, member.documentId, "member", member.id);
  const inviteeId = await findInviteeId(transaction.queries, member);
  if (inviteeId) await announceUserRecord(transaction, inviteeId, "invitation", member.id);
}

export async function updateMember(
  transaction: WriteTransaction,
  member: MemberRow,
  columns: Partial<MemberRow>,
): Promise<void> {
  await transaction.queries
    .updateTable("members")
    .set({ ...columns, version: member.version + 1 })
    .where("id", "=", member.id)
    .execute();
  await announceMember(transaction, member);
}

/** Also confirms a paused member. */
export async function changeMemberRole(
  transaction: WriteTransaction,
  member: MemberRow,
  role: MemberRole,
): Promise<void> {
  await updateMember(transaction, member, { role, isPaused: 0 });
  await rewriteAccess(transaction, member.documentId);
}

export async function removeMember(
  transaction: WriteTransaction,
  member: MemberRow,
): Promise<void> {
  await transaction.queries.deleteFrom("members").where("id", "=", member.id).execute();
  await queueRemovalMarker(transaction.queries, member);
  // Access goes first, so that the member's sockets close before the next revision is announced.
  await rewriteAccess(transaction, member.documentId);
  await announceMember(transaction, member);
  await announceRemovalToInvitee(transaction, member);
  await removeSoleOwner(transaction, member.documentId);
}

async function announceRemovalToInvitee(
  { queries, commitNumber }: WriteTransaction,
  member: MemberRow,
): Promise<void> {
  const userId = await findInviteeId(queries, member);
  if (!userId) return;
  await queries
    .insertInto("access")
    .values({ userId, documentId: member.documentId, role: null, commitNumber, grantRevision: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A document that is no longer shared has no member records. */
async function removeSoleOwner(transaction: WriteTransaction, documentId: string): Promise<void> {
  const { queries } = transaction;
  const [first, second] = await queries
    .selectFrom("members")
    .selectAll()
    .where("documentId", "=", documentId)
    .limit(2)
    .execute();
  if (!first || second) return;
  await queries.deleteFrom("members").where("id", "=", first.id).execute();
  await announceMember(transaction, first);
}

export async function removeMemberships(
  transaction: WriteTransaction,
  email: string,
): Promise<void> {
  const members = await transaction.queries
    .selectFrom("members")
    .selectAll()
    .where("email", "=", email)
    .execute();
  for (const member of members) await removeMember(transaction, member);
}

/** Member records show the user's display name, so they change with it. */
export async function announceMemberships(
  transaction: WriteTransaction,
  userId: string,
): Promise<void> {
  const members = await transaction.queries
    .selectFrom("members")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  for (const member of members) await updateMember(transaction, member, {});
}
