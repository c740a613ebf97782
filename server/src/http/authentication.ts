import { PROTOCOL_HEADER } from "@sheaf/core/protocol";
import type { MiddlewareHandler } from "hono";
import { findSession, type Session } from "../accounts/sessions";
import type { Services } from "../services";
import { createBusyError, RequestError } from "./errors";

export interface SessionEnv {
  Variables: Session;
}

/** Requires the Bearer token of a live session, and sets `user` and `sessionId`. */
export function requireSession(services: Services): MiddlewareHandler<SessionEnv> {
  return async (context, next) => {
    if (
      Number(context.req.header(PROTOCOL_HEADER) ?? Infinity) < services.limits.minProtocolVersion
    ) {
      throw new RequestError("outdated", "Update Sheaf to keep syncing");
    }
    const token = context.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    const sessionId = token && (await services.signingKey.verifyToken(token));
    const session = sessionId && (await findSession(services, sessionId));
    if (!session) throw new RequestError("unauthenticated", "Sign in again");
    await services.rateLimiter.consume("requestsPerSession", session.sessionId);
    context.set("sessionId", session.sessionId);
    context.set("user", session.user);
    context.header("Cache-Control", "no-store");
    const release = services.requestQuota.acquire(session.user.id);
    if (!release) throw createBusyError();
    await next().finally(release);
  };
}
