import type { MiddlewareHandler } from "hono";
import { findSession, type Session } from "../accounts/sessions";
import type { Services } from "../services";
import { RequestError } from "./errors";

export interface SessionEnv {
  Variables: Session;
}

/** Requires the Bearer token of a live session, and sets `user` and `sessionId`. */
export function requireSession(services: Services): MiddlewareHandler<SessionEnv> {
  return async (context, next) => {
    const token = context.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    const sessionId = token && (await services.signingKey.verifyToken(token));
    const session = sessionId && (await findSession(services, sessionId));
    if (!session) throw new RequestError("unauthenticated", "Sign in again");
    await services.rateLimiter.consume("requestsPerSession", session.sessionId);
    context.set("sessionId", session.sessionId);
    context.set("user", session.user);
    context.header("Cache-Control", "no-store");
    await next();
  };
}
