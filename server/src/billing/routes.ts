import { subscribeRequestSchema, type SubscribeResponse } from "@sheaf/core/plans";
import { Hono } from "hono";
import { boolean, object } from "yup";
import { requireSession } from "../http/authentication";
import { RequestError } from "../http/errors";
import { parseBody, readText } from "../http/validation";
import { readEntitlement } from "../plans/entitlement";
import type { Services } from "../services";
import { MEGABYTE } from "../settings/tuning";
import {
  callPayments,
  findCustomer,
  getReturnUrl,
  refreshSubscription,
  startSubscription,
} from "./subscriptions";

const cancellationSchema = object({ isCancelled: boolean().strict().required() });

export function createBillingRoutes(services: Services): Hono {
  const { database, rateLimiter } = services;
  const authenticate = requireSession(services);
  const routes = new Hono();

  async function requireCustomer(userId: string) {
    await rateLimiter.consume("billingRequestsPerUser", userId);
    const customer = await findCustomer(database.queries, { userId });
    if (!customer) throw new RequestError("missing", "You have no subscription");
    return customer;
  }

  function verifyWebhook(body: string, headers: Headers): string | null {
    if (!services.payments?.verifyWebhook) {
      throw new RequestError("not_configured", "This server receives no payment webhooks");
    }
    try {
      return services.payments.verifyWebhook(body, headers);
    } catch {
      throw new RequestError("invalid", "The webhook's signature is invalid");
    }
  }

  routes.get("/entitlement", authenticate, async (context) =>
    context.json(await readEntitlement(services, context.var.user)),
  );

  routes.get("/prices", authenticate, async (context) =>
    context.json(await callPayments(services, (payments) => payments.getPrices())),
  );

  routes.post("/subscribe", authenticate, async (context) => {
    const { user } = context.var;
    const { plan } = await parseBody(context, subscribeRequestSchema);
    await rateLimiter.consume("billingRequestsPerUser", user.id);
    const checkoutUrl = await startSubscription(services, user, plan);
    return context.json({ checkoutUrl } satisfies SubscribeResponse);
  });

  routes.patch("/subscription", authenticate, async (context) => {
    const { isCancelled } = await parseBody(context, cancellationSchema);
    const customer = await requireCustomer(context.var.user.id);
    await callPayments(services, (payments) =>
      payments.setCancelled(customer.customerId, isCancelled),
    );
    await refreshSubscription(services, customer);
    return context.json({});
  });

  routes.post("/portal", authenticate, async (context) => {
    const { customerId } = await requireCustomer(context.var.user.id);
    const url = await callPayments(services, async (payments) =>
      payments.createPortalUrl?.(customerId, getReturnUrl(services)),
    );
    if (!url) throw new RequestError("not_configured", "This server has no billing portal");
    return context.json({ url });
  });

  routes.post("/webhook", async (context) => {
    const customerId = verifyWebhook(await readText(context, MEGABYTE), context.req.raw.headers);
    const customer = customerId && (await findCustomer(database.queries, { customerId }));
    if (customer) await refreshSubscription(services, customer);
    return context.json({});
  });

  return routes;
}
