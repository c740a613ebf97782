import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import type { Database } from "../database/database";
import type { Queries } from "../database/tables";
import { MINUTE_MS, SECOND_MS, type RateLimits } from "../settings/tuning";
import { RequestError } from "./errors";

type LimitName = keyof RateLimits;

export class RateLimiter {
  private readonly limiters: Partial<Record<LimitName, RateLimiterAbstract>> = {};

  constructor(
    private readonly database: Database,
    private readonly rateLimits: RateLimits,
  ) {}

  /** Counts `points` against `key`, and throws "rate_limited" past the limit `name`. */
  async consume(name: LimitName, key: string, points = 1): Promise<void> {
    try {
      this.limiters[name] ??= this.createLimiter(name);
      await this.limiters[name].consume(key, points);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const minutes = Math.ceil(rejection.msBeforeNext / MINUTE_MS);
      throw new RequestError(
        "rate_limited",
        `Too many tries. Try again in ${minutes > 1 ? `${minutes} minutes` : "a minute"}`,
        {
          "Retry-After": String(Math.ceil(rejection.msBeforeNext / SECOND_MS)),
        },
      );
    }
  }

  private createLimiter(name: LimitName): RateLimiterAbstract {
    const options = { ...this.rateLimits[name], keyPrefix: name };
    // This limit protects the process itself, and must not cost a database write a request.
    if (name === "requestsPerSession") return new RateLimiterMemory(options);
    return this.database.createRateLimiter(options);
  }
}

export async function deleteExpiredRateLimits(queries: Queries): Promise<void> {
  await queries.deleteFrom("rateLimits").where("expire", "<", Date.now()).execute();
}
