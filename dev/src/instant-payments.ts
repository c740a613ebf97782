// A stand-in for a payment provider, which approves every subscription at once.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import type { Subscription } from "@sheaf/core/plans";
import type { Clock, PaymentProvider } from "@sheaf/server";

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

interface InstantPaymentOptions {
  /** A JSON file that keeps the subscriptions across restarts. */
  statePath?: string;
  clock?: Clock;
}

export function createInstantPayments(options: InstantPaymentOptions = {}): PaymentProvider {
  const { statePath, clock = Date } = options;
  const subscriptions = new Map<string, Subscription | null>(
    statePath && existsSync(statePath) ? JSON.parse(readFileSync(statePath, "utf8")) : [],
  );

  function saveSubscription(customerId: string, subscription: Subscription | null): void {
    subscriptions.set(customerId, subscription);
    if (!statePath) return;
    mkdirSync(dirname(statePath), { recursive: true });
    writeFileSync(statePath, JSON.stringify([...subscriptions]));
  }

  function startPeriod(customerId: string, interval: Subscription["interval"]): Subscription {
    const periodEnd = clock.now() + PERIOD_MS[interval];
    const subscription = { interval, periodEnd, isCancelled: false };
    saveSubscription(customerId, subscription);
    return subscription;
  }

  return {
    getPrices: async () => ({
      monthly: { amount: 600, currency: "usd" },
      yearly: { amount: 4800, currency: "usd" },
    }),
    createCustomer: async ({ id }) => id,
    async startCheckout(customerId, interval) {
      startPeriod(customerId, interval);
      return null;
    },
    async findSubscription(customerId) {
      const subscription = subscriptions.get(customerId) ?? null;
      if (!subscription || subscription.periodEnd > clock.now()) return subscription;
      return subscription.isCancelled ? null : startPeriod(customerId, subscription.interval);
    },
    async setCancelled(customerId, isCancelled) {
      const subscription = subscriptions.get(customerId);
      if (subscription) saveSubscription(customerId, { ...subscription, isCancelled });
    },
    deleteCustomer: async (customerId) => saveSubscription(customerId, null),
  };
}
