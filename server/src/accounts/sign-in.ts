import { hash, verify } from "@node-rs/argon2";
import {
  CODE_REFUSED_MESSAGE,
  PASSWORD_REFUSED_MESSAGE,
  type loginRequestSchema,
  type SignInResponse,
  type verifyRequestSchema,
} from "@sheaf/core/accounts";
import type { InferType } from "yup";
import { readEpoch } from "../backup/epoch";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { redeemCode } from "./codes";
import { createSession } from "./sessions";
import { canSignIn, SIGN_UP_REFUSED_MESSAGE } from "./sign-up";
import { createUser, findUserByEmail, presentUser } from "./users";

/** The first sign-in of an address creates its account. */
export async function signInWithCode(
  { database, store, signingKey, settings }: Services,
  { email, code, deviceName }: InferType<typeof verifyRequestSchema>,
): Promise<SignInResponse> {
  // A wrong code must not throw in the transaction: the rollback would undo its attempt count.
  const session = await store.write(async (transaction) => {
    if (!(await redeemCode(transaction, email, signingKey.hashCode(email, code)))) return null;
    if (!(await canSignIn(transaction.queries, email, settings.signUpList))) {
      throw new RequestError("forbidden", SIGN_UP_REFUSED_MESSAGE);
    }
    const user =
      (await findUserByEmail(transaction.queries, email)) ?? (await createUser(transaction, email));
    return { user, id: await createSession(transaction, user.id, deviceName) };
  });
  if (!session) throw new RequestError("unauthenticated", CODE_REFUSED_MESSAGE);
  return {
    token: await signingKey.signToken(session.user.id, session.id),
    user: presentUser(session.user),
    epoch: await readEpoch(database.queries),
  };
}

export async function signInWithPassword(
  { database, store, signingKey }: Services,
  { email, password, deviceName }: InferType<typeof loginRequestSchema>,
): Promise<SignInResponse> {
  const user = await findUserByEmail(database.queries, email);
  const isMatch = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isMatch) throw new RequestError("unauthenticated", PASSWORD_REFUSED_MESSAGE);
  const sessionId = await store.write((transaction) =>
    createSession(transaction, user.id, deviceName),
  );
  return {
    token: await signingKey.signToken(user.id, sessionId),
    user: presentUser(user),
    epoch: await readEpoch(database.queries),
  };
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize());
  // Takes as long as a verification, so that the time does not reveal who has an account.
  await hash(password);
  return false;
}
