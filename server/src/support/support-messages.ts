import type { User } from "@sheaf/core/records";
import type { SupportRequest } from "@sheaf/core/support";
import type { Mail } from "../mail/mail-queue";
import type { Services } from "../services";

function composeSupportMail(to: string, user: User, request: SupportRequest): Mail {
  return {
    to,
    replyTo: user.email,
    subject: `Sheaf support: ${user.email}`,
    text: `${request.message}\n\n-- \nUser: ${user.email}\nPlan: ${user.plan}\nApp version: ${request.appVersion}\n`,
  };
}

/** Stores the message and mails it, unless its id is already stored. */
export async function submitSupportMessage(
  { store, mailQueue, settings: { supportEmail } }: Services,
  user: User,
  request: SupportRequest,
): Promise<void> {
  await store.write(async (transaction) => {
    const insertedRow = await transaction.queries
      .insertInto("supportMessages")
      .values({ ...request, userId: user.id, createdAt: transaction.now })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (insertedRow && supportEmail) {
      await mailQueue.enqueue(transaction, composeSupportMail(supportEmail, user, request));
    }
  });
}
