import { supportRequestSchema } from "@sheaf/core/support";
import { Hono } from "hono";
import { requireSession } from "../http/authentication";
import { parseBody } from "../http/validation";
import type { Services } from "../services";
import { submitSupportMessage } from "./support-messages";

export function createSupportRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post("/support", requireSession(services), async (context) => {
    const { user } = context.var;
    const request = await parseBody(context, supportRequestSchema);
    await services.rateLimiter.consume("supportMessagesPerUser", user.id);
    await submitSupportMessage(services, user, request);
    return context.json({});
  });

  return routes;
}
