import { hash } from "@node-rs/argon2";
import type { User } from "@sheaf/core/records";
import type { Store } from "../database/store";
import { revokeOtherSessions, type Session } from "./sessions";
import { updateUser } from "./users";

/** Replacing a password revokes every other session, since the old one may have opened them. */
export async function setPassword(store: Store, session: Session, password: string): Promise<User> {
  // Keyboards differ in how they encode an accented letter.
  const passwordHash = await hash(password.normalize());
  return store.write(async (transaction) => {
    if (session.user.hasPassword) await revokeOtherSessions(transaction, session);
    return updateUser(transaction, session.user.id, { passwordHash });
  });
}
