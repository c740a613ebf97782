// `users.plan` is Pro if the server's default, the operator's grant or a subscription says so.
import type { Plan } from "@sheaf/core/plans";
import type { ExpressionBuilder } from "kysely";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import type { Services } from "../services";
import { announceBlockAllowances } from "./block-allowances";

export async function readPlan(queries: Queries, userId: string): Promise<Plan> {
  const { plan } = await queries
    .selectFrom("users")
    .select("plan")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return plan;
}

export async function readDefaultPlan(queries: Queries): Promise<Plan> {
  const { defaultPlan } = await queries
    .selectFrom("serverState")
    .select("defaultPlan")
    .executeTakeFirstOrThrow();
  return defaultPlan;
}

/** Derives the plan of `userId`, or of every user, and tells the devices of those that changed. */
export async function updatePlans(transaction: WriteTransaction, userId?: string): Promise<void> {
  const { queries, feedUserIds } = transaction;
  const defaultPlan = await readDefaultPlan(queries);
  const derivePlan = (eb: ExpressionBuilder<Tables, "users">) => {
    const grant = eb.selectFrom("proGrants").select("userId").whereRef("userId", "=", "users.id");
    const subscription = eb
      .selectFrom("customers")
      .select("userId")
      .whereRef("userId", "=", "users.id")
      .where("periodEnd", "is not", null);
    return eb
      .case()
      .when(eb.or([eb.exists(grant), eb.exists(subscription)]))
      .then<Plan>("pro")
      .else(defaultPlan)
      .end();
  };
  const update = queries
    .updateTable("users")
    .set((eb) => ({ plan: derivePlan(eb) }))
    .where("plan", "!=", derivePlan)
    .returning("id");
  const changedUsers = await (userId ? update.where("id", "=", userId) : update).execute();
  for (const { id } of changedUsers) {
    feedUserIds.add(id);
    await announceBlockAllowances(transaction, id);
  }
}

export async function setDefaultPlan(
  { database, store }: Services,
  defaultPlan: Plan,
): Promise<void> {
  if ((await readDefaultPlan(database.queries)) === defaultPlan) return;
  await store.write(async (transaction) => {
    await transaction.queries.updateTable("serverState").set({ defaultPlan }).execute();
    await updatePlans(transaction);
  });
}

/** "free" only withdraws the grant. A subscription or the default plan can still give Pro. */
export async function grantPlan(
  transaction: WriteTransaction,
  userId: string,
  plan: Plan,
): Promise<void> {
  const { queries } = transaction;
  await queries.deleteFrom("proGrants").where("userId", "=", userId).execute();
  if (plan === "pro") await queries.insertInto("proGrants").values({ userId }).execute();
  await updatePlans(transaction, userId);
}
