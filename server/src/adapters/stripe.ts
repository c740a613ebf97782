import type { Price, Subscription } from "@sheaf/core/plans";
import { LRUCache } from "lru-cache";
import Stripe from "stripe";
import type { PaymentProvider } from "../billing/payment-provider";
import type { StripeSettings } from "../settings/providers";
import { MINUTE_MS, SECOND_MS } from "../settings/tuning";

const TIMEOUT_MS = 8 * SECOND_MS;
const PRICE_CACHE_MS = 10 * MINUTE_MS;
/** "past_due" keeps Pro while Stripe retries the payment. */
const ENTITLED_STATUSES: Stripe.Subscription.Status[] = ["active", "trialing", "past_due"];

function presentSubscription(subscription: Stripe.Subscription): Subscription {
  const [item] = subscription.items.data;
  if (!item) throw new Error(`Subscription ${subscription.id} has no items`);
  // In flexible billing mode, the portal cancels by setting `cancel_at`.
  const cancelAt = subscription.cancel_at ?? Infinity;
  return {
    interval: item.price.recurring?.interval === "year" ? "yearly" : "monthly",
    periodEnd: Math.min(item.current_period_end, cancelAt) * SECOND_MS,
    isCancelled: subscription.cancel_at_period_end || cancelAt <= item.current_period_end,
  };
}

function getEventCustomerId(event: Stripe.Event): string | null {
  switch (event.type) {
    case "checkout.session.completed":
    case "customer.subscription.created":
    case "customer.subscription.updated":
    case "customer.subscription.deleted": {
      const { customer } = event.data.object;
      return typeof customer === "string" ? customer : null;
    }
    default:
      return null;
  }
}

export function createStripeProvider(
  { secretKey, webhookSecret, priceIds }: StripeSettings,
  config?: ConstructorParameters<typeof Stripe>[1],
): PaymentProvider {
  const stripe = new Stripe(secretKey, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...config,
  });
  const prices = new LRUCache<string, Price>({
    max: Object.keys(priceIds).length,
    ttl: PRICE_CACHE_MS,
    async fetchMethod(priceId) {
      const { unit_amount: amount, currency } = await stripe.prices.retrieve(priceId);
      if (amount === null) throw new Error(`Price ${priceId} has no unit_amount`);
      return { amount, currency };
    },
  });

  async function listSubscriptions(customer: string): Promise<Stripe.Subscription[]> {
    const { data } = await stripe.subscriptions.list({ customer });
    return data.filter(({ status }) => ENTITLED_STATUSES.includes(status));
  }

  return {
    async getPrices() {
      const [monthly, yearly] = await Promise.all([
        prices.forceFetch(priceIds.monthly),
        prices.forceFetch(priceIds.yearly),
      ]);
      return { monthly, yearly };
    },

    async createCustomer({ id, email }) {
      return (await stripe.customers.create({ email, metadata: { userId: id } })).id;
    },

    async startCheckout(customer, interval, returnUrl) {
      // A checkout left open in another tab could start a second subscription.
      const openSessions = await stripe.checkout.sessions.list({ customer, status: "open" });
      for (const { id } of openSessions.data) await stripe.checkout.sessions.expire(id);
      const { id, url } = await stripe.checkout.sessions.create({
        mode: "subscription",
        customer,
        line_items: [{ price: priceIds[interval], quantity: 1 }],
        success_url: returnUrl,
        cancel_url: returnUrl,
      });
      if (!url) throw new Error(`Checkout session ${id} has no url`);
      return url;
    },

    async findSubscription(customer) {
      const [newest] = await listSubscriptions(customer);
      return newest ? presentSubscription(newest) : null;
    },

    async setCancelled(customer, isCancelled) {
      for (const { id, cancel_at, cancel_at_period_end } of await listSubscriptions(customer)) {
        const clearsDate = !isCancelled && cancel_at !== null && !cancel_at_period_end;
        await stripe.subscriptions.update(
          id,
          clearsDate ? { cancel_at: "" } : { cancel_at_period_end: isCancelled },
        );
      }
    },

    async deleteCustomer(customer) {
      try {
        await stripe.customers.del(customer);
      } catch (error) {
        const isAlreadyDeleted =
          error instanceof Stripe.errors.StripeError && error.code === "resource_missing";
        if (!isAlreadyDeleted) throw error;
      }
    },

    async createPortalUrl(customer, returnUrl) {
      return (await stripe.billingPortal.sessions.create({ customer, return_url: returnUrl })).url;
    },

    verifyWebhook(body, headers) {
      const signature = headers.get("Stripe-Signature") ?? "";
      return getEventCustomerId(stripe.webhooks.constructEvent(body, signature, webhookSecret));
    },
  };
}
