import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { Context, MiddlewareHandler } from "hono";
import { MEGABYTE, type Limits } from "../settings/tuning";
import type { SessionEnv } from "./authentication";
import { createBusyError } from "./errors";
import { Quota } from "./quota";

/** Typing stays below this, so large bodies never use up what it needs. */
const SMALL_BODY_BYTES = MEGABYTE;

/** The most that a route will read of the request's body. */
function getMaxBodyBytes({ req }: Context): number {
  if (req.header("Transfer-Encoding")) return SYNC_LIMITS.requestBytes;
  return Math.min(Number(req.header("Content-Length") ?? 0), SYNC_LIMITS.requestBytes);
}

/** Bounds the memory that the bodies of concurrent requests take. */
export function limitLargeBodies(limits: Limits): MiddlewareHandler<SessionEnv> {
  const quota = new Quota(limits.bodyBytesPerUser, limits.bodyBytes);
  return async (context, next) => {
    const byteCount = getMaxBodyBytes(context);
    if (byteCount <= SMALL_BODY_BYTES) return next();
    const release = quota.acquire(context.var.user.id, byteCount);
    if (!release) throw createBusyError();
    await next().finally(release);
  };
}
