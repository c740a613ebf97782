import { randomInt, timingSafeEqual } from "node:crypto";
import type { WriteTransaction } from "../database/store";
import type { Services } from "../services";
import { MINUTE_MS } from "../settings/tuning";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/** Replaces the address's code. It does the same work whether or not there is an account. */
export async function sendSignInCode(
  { store, signingKey, mailQueue }: Services,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await store.write(({ queries, now }) => {
    const columns = {
      codeHash: signingKey.hashCode(email, code),
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      attemptCount: 0,
    };
    return queries
      .insertInto("signInCodes")
      .values({ email, ...columns })
      .onConflict((conflict) => conflict.column("email").doUpdateSet(columns))
      .execute();
  });
  mailQueue.enqueue({
    to: email,
    subject: `${code} is your Sheaf sign-in code`,
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
      "If you didn't ask for it, you can ignore this mail.\n",
  });
}

/** Counts an attempt, and deletes the code if `codeHash` matches it. */
export async function redeemCode(
  { queries, now }: WriteTransaction,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const stored = await queries
    .updateTable("signInCodes")
    .set((eb) => ({ attemptCount: eb("attemptCount", "+", 1) }))
    .where("email", "=", email)
    .where("expiresAt", ">", now)
    .where("attemptCount", "<", MAX_ATTEMPTS)
    .returning("codeHash")
    .executeTakeFirst();
  if (!stored || !timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash)))
    return false;
  await queries.deleteFrom("signInCodes").where("email", "=", email).execute();
  return true;
}

export async function deleteExpiredCodes({ queries, now }: WriteTransaction): Promise<void> {
  await queries.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
}
