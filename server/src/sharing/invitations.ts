import { getDisplayName } from "@sheaf/core/accounts";
import { createId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import type { MemberRole } from "@sheaf/core/protocol";
import type { User } from "@sheaf/core/records";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { rewriteAccess } from "../documents/access";
import { parseSummary, type DocumentRow } from "../documents/tree";
import { RequestError } from "../http/errors";
import type { Mail } from "../mail/mail-queue";
import { announceUserRecord } from "../records/announcements";
import type { RecordLoader } from "../records/entity";
import { announceMember, changeMemberRole, updateMember, type MemberRow } from "./members";

export const loadInvitations: RecordLoader<"invitation"> = (queries, ids) =>
  queries
    .selectFrom("members")
    .select(["id", "version", "documentId", "documentTitle", "inviterName", "role", "createdAt"])
    .where("id", "in", ids)
    .where("userId", "is", null)
    .where("isPaused", "=", 0)
    .execute();

async function insertMember(
  transaction: WriteTransaction,
  columns: Omit<MemberRow, "id" | "version" | "createdAt">,
): Promise<MemberRow> {
  const member = { ...columns, id: createId(), version: 1, createdAt: transaction.now };
  await transaction.queries.insertInto("members").values(member).execute();
  await announceMember(transaction, member);
  return member;
}

/**
 * Returns the invitations to mail. Inviting an address again renews its waiting invitation,
 * confirms a paused member, and leaves any other member unchanged.
 */
export async function inviteMembers(
  transaction: WriteTransaction,
  owner: User,
  document: DocumentRow,
  { emails, role }: { emails: string[]; role: MemberRole },
): Promise<MemberRow[]> {
  if (emails.includes(owner.email))
    throw new RequestError("invalid", `${owner.email} already owns this page`);
  const title = parseSummary(document)?.title ?? "";
  const columns = {
    documentId: document.id,
    documentTitle: title.slice(0, LIMITS.titleLength).replace(/\p{Cc}/gu, " "),
    inviterName: getDisplayName(owner),
    role,
    isPaused: 0 as const,
  };
  const members = await transaction.queries
    .selectFrom("members")
    .selectAll()
    .where("documentId", "=", document.id)
    .execute();
  if (members.length === 0) {
    await insertMember(transaction, {
      ...columns,
      userId: owner.id,
      email: owner.email,
      role: "owner",
    });
  }

  const invitations: MemberRow[] = [];
  for (const email of new Set(emails)) {
    const member = members.find((candidate) => candidate.email === email);
    if (!member) {
      invitations.push(await insertMember(transaction, { ...columns, userId: null, email }));
    } else if (member.userId === null) {
      await updateMember(transaction, member, columns);
      invitations.push({ ...member, ...columns });
    } else if (member.isPaused) {
      await changeMemberRole(transaction, member, role);
    }
  }
  return invitations;
}

export async function acceptInvitation(
  transaction: WriteTransaction,
  member: MemberRow,
  userId: string,
): Promise<void> {
  if (member.isPaused) {
    throw new RequestError("conflict", "The page’s owner has to confirm this invitation first");
  }
  if (member.userId !== null) return;
  await updateMember(transaction, member, { userId });
  await rewriteAccess(transaction, member.documentId);
}

/** Gives a new account the invitations that were sent to its address before it existed. */
export async function announceWaitingInvitations(
  transaction: WriteTransaction,
  user: Pick<User, "id" | "email">,
): Promise<void> {
  const invitations = await transaction.queries
    .selectFrom("members")
    .select("id")
    .where("email", "=", user.email)
    .execute();
  for (const { id } of invitations)
    await announceUserRecord(transaction, user.id, "invitation", id);
}

/** Tells the invitees of documents that this transaction purges. */
export async function withdrawInvitations(
  transaction: WriteTransaction,
  documentIds: string[],
): Promise<void> {
  const invitations = await executeInChunks(documentIds, (ids) =>
    transaction.queries
      .selectFrom("members")
      .innerJoin("users", "users.email", "members.email")
      .select(["members.id", "users.id as inviteeId"])
      .where("documentId", "in", ids)
      .where("userId", "is", null),
  );
  for (const { id, inviteeId } of invitations) {
    await announceUserRecord(transaction, inviteeId, "invitation", id);
  }
}

export function composeInvitationMail(
  { id, documentId, documentTitle, email, inviterName, role }: MemberRow,
  publicUrl: string,
): Mail {
  const link = new URL(`/doc/${documentId}`, publicUrl);
  link.search = new URLSearchParams({ invitation: id, email }).toString();
  const verb = role === "editor" ? "edit" : "comment on";
  const subject = `${inviterName} invited you to ${verb} “${documentTitle || "Untitled"}”`;
  return {
    to: email,
    subject,
    text: `${subject} in Sheaf.\n\nSign in with ${email} to accept:\n${link.href}\n`,
  };
}
