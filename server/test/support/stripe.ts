// The part of Stripe's API that the adapter uses, with the paths and fields of the stripe package.
import { createHmac } from "node:crypto";
import { Hono } from "hono";
import { createStripeProvider } from "../../src";
import { sendJson, startHttpServer } from "./http-server";

const SECRET_KEY = "sk_test_local";
const WEBHOOK_SECRET = "whsec_local";
export const PERIOD_END = Date.UTC(2030, 1, 1);

const PRICES = {
  price_month: { unit_amount: 600, currency: "eur", recurring: { interval: "month" } },
  price_year: { unit_amount: 4800, currency: "eur", recurring: { interval: "year" } },
};

function createRoutes({ customers, sessions, subscriptions }) {
  const routes = new Hono().basePath("/v1");
  const findById = (objects, { req }) => objects.find(({ id }) => id === req.param("id"));
  const addRoute = (method, path, handle) =>
    routes.on(method, path, async (context) => {
      const form = Object.fromEntries(new URLSearchParams(await context.req.text()));
      return context.json(handle({ ...context.req.query(), ...form }, context));
    });
  const createList = (data) => ({ object: "list", has_more: false, data });

  addRoute("GET", "/prices/:id", (_fields, { req }) => PRICES[req.param("id")]);
  addRoute("POST", "/customers", (fields) => {
    customers.push({ id: `cus_${customers.length}`, object: "customer", ...fields });
    return customers.at(-1);
  });
  addRoute("DELETE", "/customers/:id", (_fields, context) => {
    const { id } = findById(customers, context);
    for (const each of subscriptions) if (each.customer === id) each.status = "canceled";
    return { id, object: "customer", deleted: true };
  });
  addRoute("GET", "/checkout/sessions", ({ customer, status }) =>
    createList(sessions.filter((each) => each.customer === customer && each.status === status)),
  );
  addRoute("POST", "/checkout/sessions", (fields) => {
    const id = `cs_${sessions.length}`;
    sessions.push({ id, status: "open", url: `https://checkout.example.com/${id}`, ...fields });
    return sessions.at(-1);
  });
  addRoute("POST", "/checkout/sessions/:id/expire", (_fields, context) =>
    Object.assign(findById(sessions, context), { status: "expired" }),
  );
  addRoute("GET", "/subscriptions", ({ customer }) =>
    createList(
      subscriptions.filter((each) => each.customer === customer && each.status !== "canceled"),
    ),
  );
  addRoute("POST", "/subscriptions/:id", (fields, context) => {
    const isCancelled = fields.cancel_at_period_end === "true";
    return Object.assign(findById(subscriptions, context), {
      cancel_at_period_end: isCancelled,
      cancel_at: isCancelled ? PERIOD_END / 1000 : null,
    });
  });
  addRoute("POST", "/billing_portal/sessions", ({ customer }) => ({
    url: `https://billing.example.com/${customer}`,
  }));
  return routes;
}

/** The body and headers of a webhook, signed as Stripe documents it. */
export function createWebhook(type, object, { secret = WEBHOOK_SECRET, ageSeconds = 0 } = {}) {
  const body = JSON.stringify({ id: "evt_1", object: "event", type, data: { object } }, null, 2);
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const signature = createHmac("sha256", secret).update(`${timestamp}.${body}`).digest("hex");
  return [body, { "Stripe-Signature": `t=${timestamp},v1=${signature}` }];
}

/** Set `fault` to a status or "stall". `delayResponse` runs after a response's body is read. */
export async function startStripeServer(config = {}) {
  const stripe = { customers: [], sessions: [], subscriptions: [], fault: null };
  const routes = createRoutes(stripe);
  const port = await startHttpServer(async ({ url, method, headers }, body, response) => {
    const fault = headers.authorization === `Bearer ${SECRET_KEY}` ? stripe.fault : 401;
    if (fault === "stall") return;
    if (fault) return sendJson(response, fault, { error: { type: "api_error", message: "No" } });
    const result = await (await routes.request(url, { method, body: body || undefined })).json();
    await stripe.delayResponse?.();
    sendJson(response, 200, result);
  });

  /** Pays for the newest checkout, and returns its subscription. */
  stripe.completeCheckout = () => {
    const session = Object.assign(stripe.sessions.at(-1), { status: "complete" });
    const price = PRICES[session["line_items[0][price]"]];
    stripe.subscriptions.push({
      id: `sub_${stripe.subscriptions.length}`,
      object: "subscription",
      customer: session.customer,
      status: "active",
      cancel_at: null,
      cancel_at_period_end: false,
      items: { object: "list", data: [{ price, current_period_end: PERIOD_END / 1000 }] },
    });
    return stripe.subscriptions.at(-1);
  };
  stripe.payments = createStripeProvider(
    {
      secretKey: SECRET_KEY,
      webhookSecret: WEBHOOK_SECRET,
      priceIds: { monthly: "price_month", yearly: "price_year" },
    },
    { protocol: "http", host: "127.0.0.1", port, ...config },
  );
  return stripe;
}
