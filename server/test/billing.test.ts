import { expect, test } from "vitest";
import { DIALECTS } from "./support/databases";
import { startServer } from "./support/server";
import { createWebhook, PERIOD_END, startStripeServer } from "./support/stripe";

async function startBilling({ dialect = "SQLite", ...stripeConfig } = {}) {
  const stripe = await startStripeServer({ maxNetworkRetries: 0, ...stripeConfig });
  const server = await startServer(dialect, { payments: stripe.payments });
  const ada = await server.signIn("ada");
  const sendWebhook = (event, ...rest) =>
    server.request(
      "POST",
      "/billing/webhook",
      ...createWebhook(`customer.subscription.${event}`, ...rest),
    );
  const startCheckout = (plan = "yearly") => ada.request("POST", "/billing/subscribe", { plan });
  return {
    stripe,
    server,
    ada,
    sendWebhook,
    startCheckout,
    readEntitlement: () => ada.requestOk("GET", "/billing/entitlement"),
    async subscribe() {
      await startCheckout();
      const subscription = stripe.completeCheckout();
      await sendWebhook("created", subscription);
      return subscription;
    },
  };
}

test("subscribing opens a checkout for the chosen price, and gives no Pro yet", async () => {
  const { stripe, startCheckout, readEntitlement } = await startBilling();
  expect((await startCheckout("monthly")).body).toEqual({ checkoutUrl: stripe.sessions[0].url });
  expect(stripe.sessions).toMatchObject([
    {
      mode: "subscription",
      customer: "cus_0",
      "line_items[0][price]": "price_month",
      success_url: "https://notes.example.com/settings",
    },
  ]);
  expect(await readEntitlement()).toMatchObject({ plan: "free", subscription: null });
});

test.each(DIALECTS)("a paid checkout gives Pro on %s", async (dialect) => {
  const { subscribe, readEntitlement } = await startBilling({ dialect });
  await subscribe();
  expect(await readEntitlement()).toMatchObject({
    plan: "pro",
    subscription: { interval: "yearly", periodEnd: PERIOD_END, isCancelled: false },
  });
});

test("a second checkout expires the first, and none opens after paying", async () => {
  const { stripe, startCheckout } = await startBilling();
  await startCheckout();
  await startCheckout();
  stripe.completeCheckout();
  expect((await startCheckout()).body).toEqual({ checkoutUrl: null });
  expect(stripe.sessions.map(({ status }) => status)).toEqual(["expired", "complete"]);
});

test("the prices and the portal come from Stripe", async () => {
  const { ada, subscribe } = await startBilling();
  await subscribe();
  expect((await ada.requestOk("GET", "/billing/prices")).yearly).toEqual({
    amount: 4800,
    currency: "eur",
  });
  expect(await ada.requestOk("POST", "/billing/portal")).toEqual({
    url: "https://billing.example.com/cus_0",
  });
});

test("a repeated or late webhook doesn't revive an ended subscription", async () => {
  const { subscribe, sendWebhook, readEntitlement } = await startBilling();
  const subscription = await subscribe();
  const activeCopy = { ...subscription };
  subscription.status = "canceled";
  await sendWebhook("deleted", subscription);
  expect((await sendWebhook("created", activeCopy)).status).toBe(200);
  expect((await readEntitlement()).plan).toBe("free");
});

test("the late end of an old subscription leaves the new one", async () => {
  const { subscribe, sendWebhook, readEntitlement } = await startBilling();
  const oldSubscription = Object.assign(await subscribe(), { status: "canceled" });
  await subscribe();
  await sendWebhook("deleted", oldSubscription);
  expect((await readEntitlement()).plan).toBe("pro");
});

test("a slow read of an older state doesn't overwrite a newer one", async () => {
  const { stripe, subscribe, sendWebhook, readEntitlement } = await startBilling();
  const subscription = await subscribe();
  stripe.delayResponse = () => {
    stripe.delayResponse = null;
    return sendWebhook("deleted", Object.assign(subscription, { status: "canceled" }));
  };
  await sendWebhook("updated", subscription);
  expect((await readEntitlement()).plan).toBe("free");
});

test.each([
  ["another secret", { secret: "whsec_other" }],
  ["an old timestamp", { ageSeconds: 600 }],
])("a webhook signed with %s is refused", async (_name, signing) => {
  const { stripe, startCheckout, sendWebhook, readEntitlement } = await startBilling();
  await startCheckout();
  expect((await sendWebhook("created", stripe.completeCheckout(), signing)).status).toBe(400);
  expect((await readEntitlement()).plan).toBe("free");
});

test.each([429, 500, "stall"])("a checkout that meets a %s leaves the plan", async (fault) => {
  const { stripe, startCheckout, readEntitlement } = await startBilling({ timeout: 200 });
  stripe.fault = fault;
  expect((await startCheckout()).body.code).toBe("provider_failed");
  expect((await readEntitlement()).plan).toBe("free");
});

test("a webhook during an outage leaves the plan, and is answered so that it is resent", async () => {
  const { stripe, subscribe, sendWebhook, readEntitlement } = await startBilling();
  const subscription = await subscribe();
  stripe.fault = 500;
  expect((await sendWebhook("updated", subscription)).status).toBe(424);
  expect((await readEntitlement()).plan).toBe("pro");
});

test.each(DIALECTS)("cancelling keeps Pro to the period's end on %s", async (dialect) => {
  const { server, ada, subscribe, readEntitlement } = await startBilling({ dialect });
  await subscribe();
  await ada.requestOk("PATCH", "/billing/subscription", { isCancelled: true });
  server.clock.time = PERIOD_END - 1;
  await server.runMaintenance();
  expect(await readEntitlement()).toMatchObject({
    plan: "pro",
    subscription: { isCancelled: true },
  });
  server.clock.time = PERIOD_END;
  await server.runMaintenance();
  expect((await readEntitlement()).plan).toBe("free");
});

test("a renewal whose webhook was lost keeps Pro", async () => {
  const { server, subscribe, readEntitlement } = await startBilling();
  (await subscribe()).items.data[0].current_period_end += 60;
  server.clock.time = PERIOD_END;
  await server.runMaintenance();
  expect((await readEntitlement()).subscription.periodEnd).toBe(PERIOD_END + 60_000);
});

test("deleting an account cancels its subscription", async () => {
  const { ada, subscribe } = await startBilling();
  const subscription = await subscribe();
  await ada.requestOk("DELETE", "/account");
  expect(subscription.status).toBe("canceled");
});

test("an account stays if its subscription can't be cancelled", async () => {
  const { stripe, ada, subscribe, readEntitlement } = await startBilling();
  await subscribe();
  stripe.fault = 500;
  expect((await ada.request("DELETE", "/account")).status).toBe(424);
  expect((await readEntitlement()).plan).toBe("pro");
});

test("without a payment provider, nobody can make themselves Pro", async () => {
  const ada = await (await startServer("SQLite")).signIn("ada");
  expect((await ada.request("POST", "/billing/subscribe", { plan: "yearly" })).status).toBe(501);
  expect(await ada.requestOk("GET", "/billing/entitlement")).toMatchObject({
    plan: "free",
    hasPayments: false,
  });
});
