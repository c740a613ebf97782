// A request reserves one of the month's requests before it starts, and counts when it has
// answered. A reservation expires, so a request that a crash interrupted does not count.
import { createId } from "@sheaf/core/ids";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { formatAiLimitMessage } from "@sheaf/core/plans";
import type { User } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";

/** "YYYY-MM", in UTC. */
function formatMonth(time: number): string {
  return new Date(time).toISOString().slice(0, 7);
}

export async function countAiRequests(
  queries: Queries,
  userId: string,
  now: number,
): Promise<number> {
  const usage = await queries
    .selectFrom("aiUsage")
    .select("count")
    .where("userId", "=", userId)
    .where("month", "=", formatMonth(now))
    .executeTakeFirst();
  return usage?.count ?? 0;
}

/** Returns the reservation's id, or throws "ai_limit". */
export async function reserveAiRequest(
  { queries, now }: WriteTransaction,
  { id: userId, plan }: User,
  durationMs: number,
): Promise<string> {
  await queries
    .deleteFrom("aiReservations")
    .where("userId", "=", userId)
    .where("expiresAt", "<=", now)
    .execute();
  const reservations = await queries
    .selectFrom("aiReservations")
    .select("id")
    .where("userId", "=", userId)
    .execute();
  const requestCount = (await countAiRequests(queries, userId, now)) + reservations.length;
  if (requestCount >= PLAN_LIMITS[plan].aiRequestsPerMonth) {
    throw new RequestError("ai_limit", formatAiLimitMessage(plan));
  }
  const id = createId();
  await queries
    .insertInto("aiReservations")
    .values({ id, userId, month: formatMonth(now), expiresAt: now + durationMs })
    .execute();
  return id;
}

export async function settleAiRequest(
  { queries }: WriteTransaction,
  reservationId: string,
  isCounted: boolean,
): Promise<void> {
  const reservation = await queries
    .deleteFrom("aiReservations")
    .where("id", "=", reservationId)
    .returning(["userId", "month"])
    .executeTakeFirst();
  if (!reservation || !isCounted) return;
  await queries
    .insertInto("aiUsage")
    .values({ ...reservation, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "month"])
        .doUpdateSet((eb) => ({ count: eb("aiUsage.count", "+", 1) })),
    )
    .execute();
}
