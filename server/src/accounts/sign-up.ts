import type { Queries } from "../database/tables";
import { findUserByEmail } from "./users";

/** The entry of SIGN_UP that admits everyone with an invitation. */
export const INVITED_ENTRY = "invited";

export const SIGN_UP_REFUSED_MESSAGE =
  "This address can’t create an account on this server. Ask its administrator for access.";

/** Whether `email` has an account, or `signUpList` lets it create one. */
export async function canSignIn(
  queries: Queries,
  email: string,
  signUpList: string[] | undefined,
): Promise<boolean> {
  const domain = email.slice(email.lastIndexOf("@") + 1);
  if (!signUpList || signUpList.includes(email)) return true;
  if (domain !== INVITED_ENTRY && signUpList.includes(domain)) return true;
  if (await findUserByEmail(queries, email)) return true;
  const invitations = queries.selectFrom("members").select("id").where("email", "=", email);
  return signUpList.includes(INVITED_ENTRY) && (await invitations.limit(1).execute()).length > 0;
}
