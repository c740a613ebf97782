import { deleteUser, presentUser } from "../accounts/users";
import type { FileStore } from "../assets/file-store";
import type { Database } from "../database/database";
import type { Store } from "../database/store";
import { removeMember } from "../sharing/members";
import { filterRemovedRows } from "./removal-markers";

export interface RemovalCounts {
  userCount: number;
  memberCount: number;
}

/** Deletes the restored users and members that have a marker in `markerStore`. Idempotent. */
export async function repeatRemovals(
  { database: { queries }, store }: { database: Database; store: Store },
  markerStore: FileStore,
): Promise<RemovalCounts> {
  const users = await queries.selectFrom("users").selectAll().execute();
  const deletedUsers = await filterRemovedRows(markerStore, users);
  for (const user of deletedUsers) {
    await store.write((transaction) => deleteUser(transaction, presentUser(user)));
  }

  const members = await queries
    .selectFrom("members")
    .selectAll()
    .where("role", "!=", "owner")
    .execute();
  const removedMembers = await filterRemovedRows(markerStore, members);
  for (const member of removedMembers) {
    await store.write((transaction) => removeMember(transaction, member));
  }
  return { userCount: deletedUsers.length, memberCount: removedMembers.length };
}
