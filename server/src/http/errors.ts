import type { ErrorResponse, RefusalCode, RetryCode } from "@sheaf/core/protocol";
import type { ErrorHandler } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { Logger } from "pino";

export const ERROR_STATUSES = {
  invalid: 400,
  unauthenticated: 401,
  ai_limit: 402,
  block_limit: 402,
  collaborator_limit: 402,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  blocked: 409,
  gone: 410,
  too_large: 413,
  cycle: 422,
  too_deep: 422,
  provider_failed: 424,
  outdated: 426,
  rate_limited: 429,
  not_configured: 501,
  unavailable: 503,
} as const satisfies Record<RefusalCode | RetryCode, number> & Record<string, ContentfulStatusCode>;
type ErrorCode = keyof typeof ERROR_STATUSES;

/** An expected failure. Its message is sent to the caller. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createBusyError(): RequestError {
  return new RequestError("rate_limited", "Too many requests at once. Try again", {
    "Retry-After": "1",
  });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof RequestError) {
      const { code, message, headers } = error;
      return context.json({ code, message } satisfies ErrorResponse, ERROR_STATUSES[code], headers);
    }
    logger.error({ err: error }, "A request failed");
    const body: ErrorResponse = {
      code: "unavailable",
      message: "The server had a problem, try again",
    };
    return context.json(body, 500);
  };
}
