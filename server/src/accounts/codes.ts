import { randomInt, timingSafeEqual } from "node:crypto";
import type { WriteTransaction } from "../database/store";
import type { Mail } from "../mail/mail-queue";
import type { Services } from "../services";
import { MINUTE_MS } from "../settings/tuning";
import { canSignIn, SIGN_UP_REFUSED_MESSAGE } from "./sign-up";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPTS = 5;

function composeCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Sheaf sign-in code`,
    text:
      `Your sign-in code is ${code}\n\n` +
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
      "If you didn’t ask for it, you can ignore this mail.\n",
  };
}

function composeRefusalMail(to: string): Mail {
  return { to, subject: "You can’t sign in to Sheaf yet", text: `${SIGN_UP_REFUSED_MESSAGE}\n` };
}

/** Replaces the address's code. Only the mail tells whether the address may sign in. */
export async function sendSignInCode(
  { store, signingKey, mailQueue, settings }: Services,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await store.write(async (transaction) => {
    const { queries, now } = transaction;
    const columns = {
      codeHash: signingKey.hashCode(email, code),
      expiresAt: now + CODE_LIFETIME_MS,
      attemptCount: 0,
    };
    await queries
      .insertInto("signInCodes")
      .values({ email, ...columns })
      .onConflict((conflict) => conflict.column("email").doUpdateSet(columns))
      .execute();
    const mail = (await canSignIn(queries, email, settings.signUpList))
      ? composeCodeMail(email, code)
      : composeRefusalMail(email);
    await mailQueue.enqueue(transaction, mail, CODE_LIFETIME_MS);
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
