import { RESTORE_REPORT_LIMITS, restoreReportSchema } from "@sheaf/core/protocol";
import { Hono } from "hono";
import { requireSession } from "../http/authentication";
import { parseBody } from "../http/validation";
import type { Services } from "../services";
import { applyRestoreReport } from "./restore-report";

export function createRestoreRoutes(services: Services): Hono {
  const routes = new Hono();
  routes.post("/restore-report", requireSession(services), async (context) => {
    const { user } = context.var;
    await services.rateLimiter.consume("restoreReportsPerUser", user.id);
    const report = await parseBody(context, restoreReportSchema, RESTORE_REPORT_LIMITS.bytes);
    await services.store.write((transaction) => applyRestoreReport(transaction, user.id, report));
    return context.json({});
  });
  return routes;
}
