import type { User } from "@sheaf/core/records";
import { queueRemovalMarker } from "../backup/removal-markers";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { purgeOwnedDocuments } from "../documents/trash";
import { readDefaultPlan } from "../plans/plans";
import { announceWaitingInvitations } from "../sharing/invitations";
import { announceMemberships, removeMemberships } from "../sharing/members";
import { createPersonalSpace } from "../spaces/space-entity";
import { deriveUserId, retireUserId } from "./user-ids";

type UserRow = Tables["users"];

export function presentUser({
  id,
  email,
  displayName,
  plan,
  passwordHash,
  createdAt,
}: UserRow): User {
  return { id, email, displayName, plan, hasPassword: passwordHash !== null, createdAt };
}

export function findUserByEmail(queries: Queries, email: string): Promise<UserRow | undefined> {
  return queries.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

export async function createUser(transaction: WriteTransaction, email: string): Promise<UserRow> {
  const user: UserRow = {
    id: await deriveUserId(transaction.queries, email),
    email,
    displayName: "",
    plan: await readDefaultPlan(transaction.queries),
    passwordHash: null,
    createdAt: transaction.now,
  };
  await transaction.queries.insertInto("users").values(user).execute();
  await createPersonalSpace(transaction, user.id);
  await announceWaitingInvitations(transaction, user);
  return user;
}

export async function updateUser(
  transaction: WriteTransaction,
  userId: string,
  columns: Partial<UserRow>,
): Promise<User> {
  const row = await transaction.queries
    .updateTable("users")
    .set(columns)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  transaction.feedUserIds.add(userId);
  return presentUser(row);
}

export async function renameUser(
  transaction: WriteTransaction,
  userId: string,
  displayName: string,
): Promise<User> {
  await announceMemberships(transaction, userId);
  return updateUser(transaction, userId, { displayName });
}

/** Deletes the user's documents and memberships. The foreign keys delete the rest. */
export async function deleteUser(transaction: WriteTransaction, user: User): Promise<void> {
  await purgeOwnedDocuments(transaction, user.id);
  await removeMemberships(transaction, user.email);
  await retireUserId(transaction.queries, user.id);
  await queueRemovalMarker(transaction.queries, user);
  await transaction.queries.deleteFrom("users").where("id", "=", user.id).execute();
}
