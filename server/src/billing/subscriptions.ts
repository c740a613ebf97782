// The payment provider owns a subscription. The `customers` table holds its last known state.
import type { BillingInterval, Subscription } from "@sheaf/core/plans";
import type { User } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { RequestError } from "../http/errors";
import { updatePlans } from "../plans/plans";
import type { Services } from "../services";
import type { PaymentProvider } from "./payment-provider";

type CustomerRow = Tables["customers"];

const RENEWAL_CHECKS_PER_RUN = 50;

/** Runs `call`, and turns its failure into one that the user can be shown. */
export async function callPayments<Result>(
  { payments, logger }: Services,
  call: (payments: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  if (!payments) throw new RequestError("not_configured", "This server doesn’t take payments");
  try {
    return await call(payments);
  } catch (error) {
    logger.warn({ reason: String(error) }, "The payment provider failed");
    throw new RequestError("provider_failed", "The payment service is unavailable, try again");
  }
}

export function findCustomer(
  queries: Queries,
  key: { userId: string } | { customerId: string },
): Promise<CustomerRow | undefined> {
  return queries
    .selectFrom("customers")
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function presentSubscription(customer: CustomerRow | undefined): Subscription | null {
  if (!customer?.interval || customer.periodEnd === null) return null;
  const { interval, periodEnd, isCancelled } = customer;
  return { interval, periodEnd, isCancelled: isCancelled === 1 };
}

async function saveSubscription(
  transaction: WriteTransaction,
  { userId }: CustomerRow,
  subscription: Subscription | null,
  readNumber: number,
): Promise<void> {
  await transaction.queries
    .updateTable("customers")
    .set({
      interval: subscription?.interval ?? null,
      periodEnd: subscription?.periodEnd ?? null,
      isCancelled: subscription?.isCancelled ? 1 : 0,
      readNumber,
    })
    .where("userId", "=", userId)
    .where("readNumber", "<", readNumber)
    .execute();
  await updatePlans(transaction, userId);
}

/**
 * Stores the provider's current state, so the order and number of webhooks do not matter. Of two
 * reads that overlap, the one that started later wins.
 */
export async function refreshSubscription(
  services: Services,
  customer: CustomerRow,
): Promise<Subscription | null> {
  const { store } = services;
  const readNumber = await store.write(async ({ commitNumber }) => commitNumber);
  const subscription = await callPayments(services, (payments) =>
    payments.findSubscription(customer.customerId),
  );
  await store.write((transaction) =>
    saveSubscription(transaction, customer, subscription, readNumber),
  );
  return subscription;
}

async function createCustomer(services: Services, user: User): Promise<CustomerRow> {
  const customerId = await callPayments(services, (payments) => payments.createCustomer(user));
  return services.store.write(({ queries }) =>
    queries
      .insertInto("customers")
      .values({ userId: user.id, customerId, isCancelled: 0, readNumber: 0 })
      // Returns the row of a parallel request that came first.
      .onConflict((conflict) => conflict.column("userId").doUpdateSet({ userId: user.id }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function getReturnUrl({ settings }: Services): string {
  return new URL("/settings", settings.publicUrl).href;
}

/** Returns the URL at which the user pays, or null if the subscription is active. */
export async function startSubscription(
  services: Services,
  user: User,
  interval: BillingInterval,
): Promise<string | null> {
  const existing = await findCustomer(services.database.queries, { userId: user.id });
  // The user may have paid already, with the webhook still to come.
  if (existing && (await refreshSubscription(services, existing))) return null;
  const customer = existing ?? (await createCustomer(services, user));
  const checkoutUrl = await callPayments(services, (payments) =>
    payments.startCheckout(customer.customerId, interval, getReturnUrl(services)),
  );
  if (checkoutUrl === null) await refreshSubscription(services, customer);
  return checkoutUrl;
}

/** Throws if the provider cannot confirm it, so that no deleted account goes on being charged. */
export async function deleteCustomer(services: Services, userId: string): Promise<void> {
  const customer = await findCustomer(services.database.queries, { userId });
  if (!customer || !services.payments) return;
  await callPayments(services, (payments) => payments.deleteCustomer(customer.customerId));
}

/** Ends or renews the subscriptions whose period is over, in case their webhook never came. */
export async function settleDueSubscriptions(services: Services): Promise<void> {
  const { database, store, clock, payments } = services;
  const customers = await database.queries
    .selectFrom("customers")
    .selectAll()
    .where("periodEnd", "<=", Math.floor(clock.now()))
    .orderBy("isCancelled", "desc")
    .limit(RENEWAL_CHECKS_PER_RUN)
    .execute();
  // `callPayments` logs a failure, and the next run tries that customer again.
  await Promise.allSettled(
    customers.map((customer) =>
      payments && !customer.isCancelled
        ? refreshSubscription(services, customer)
        : store.write((transaction) =>
            saveSubscription(transaction, customer, null, customer.readNumber + 1),
          ),
    ),
  );
}
