import { PLANS } from "@sheaf/core/plans";
import { findUserByEmail } from "../accounts/users";
import { grantPlan, readPlan } from "../plans/plans";
import { UsageError, type AdminCommand } from "./command";

export const setPlanCommand: AdminCommand = {
  parameters: ["EMAIL", PLANS.join("|")],
  description: "Grants Pro to a user, or withdraws the grant",
  run: ({ store }, [email = "", planName = ""]) =>
    store.write(async (transaction) => {
      const plan = PLANS.find((candidate) => candidate === planName.toLowerCase());
      if (!plan) throw new UsageError(`The plan must be ${PLANS.join(" or ")}`);
      const user = await findUserByEmail(transaction.queries, email.toLowerCase());
      if (!user) throw new UsageError(`No account has the address ${email}`);
      await grantPlan(transaction, user.id, plan);
      return (await readPlan(transaction.queries, user.id)) === plan
        ? `${user.email} is on the ${plan} plan`
        : `${user.email} has no grant, and stays on Pro through a subscription or DEFAULT_PLAN`;
    }),
};
