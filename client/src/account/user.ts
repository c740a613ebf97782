// The signed-in user, cached so that the name and plan are known offline.
import type { User } from "@sheaf/core/records";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import type { Database, Transaction } from "../database/store";

const USER_KEY = "user";
const PENDING_NAME_KEY = "pendingDisplayName";

export async function readUser(db: Database, sessionUser: User): Promise<User> {
  const user = (await readDeviceValue<User>(db, USER_KEY)) ?? sessionUser;
  const pendingName = await readDeviceValue<string>(db, PENDING_NAME_KEY);
  return { ...user, displayName: pendingName ?? user.displayName };
}

export async function writeUser(tx: Transaction, user: User): Promise<void> {
  if (JSON.stringify(await readDeviceValue(tx.db, USER_KEY)) === JSON.stringify(user)) return;
  writeDeviceValue(tx, USER_KEY, user);
  tx.markChanged("user");
}

export function writePendingDisplayName(tx: Transaction, displayName: string): void {
  writeDeviceValue(tx, PENDING_NAME_KEY, displayName);
  tx.markChanged("user");
}

export async function sendPendingDisplayName({ store, server }: ClientContext): Promise<void> {
  const displayName = await readDeviceValue<string>(store.db, PENDING_NAME_KEY);
  if (displayName === null) return;
  await server.request({ method: "PATCH", path: "/account", body: { displayName } });
  await store.write(async (tx) => {
    const user = await readDeviceValue<User>(tx.db, USER_KEY);
    if (user) writeDeviceValue(tx, USER_KEY, { ...user, displayName });
    const isUnchanged = (await readDeviceValue(tx.db, PENDING_NAME_KEY)) === displayName;
    if (isUnchanged) writeDeviceValue(tx, PENDING_NAME_KEY, null);
  });
}
