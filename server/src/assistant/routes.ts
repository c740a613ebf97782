import { generateRequestSchema } from "@sheaf/core/assistant";
import { Hono } from "hono";
import { stream } from "hono/streaming";
import { requireSession } from "../http/authentication";
import { parseBody } from "../http/validation";
import type { Services } from "../services";
import { MEGABYTE } from "../settings/tuning";
import { startGeneration } from "./generate";

/** Enough for the longest text that can be summarised, in any script. */
const MAX_BODY_BYTES = 4 * MEGABYTE;

export function createAssistantRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.post("/generate", requireSession(services), async (context) => {
    const { user } = context.var;
    const request = await parseBody(context, generateRequestSchema, MAX_BODY_BYTES);
    await services.rateLimiter.consume("aiRequestsPerUser", user.id);
    const events = await startGeneration(services, user, request, context.req.raw.signal);
    context.header("Content-Type", "application/x-ndjson");
    context.header("Cache-Control", "no-store, no-transform");
    // nginx would otherwise hold the answer until its buffer is full.
    context.header("X-Accel-Buffering", "no");
    return stream(
      context,
      async (response) => {
        for await (const event of events) await response.writeln(JSON.stringify(event));
      },
      async (error) => services.logger.warn({ err: error }, "An AI response was interrupted"),
    );
  });

  return routes;
}
