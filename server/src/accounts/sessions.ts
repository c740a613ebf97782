import type { SessionInfo } from "@sheaf/core/accounts";
import { createId } from "@sheaf/core/ids";
import type { User } from "@sheaf/core/records";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { WriteTransaction } from "../database/store";
import type { Queries, Tables } from "../database/tables";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { DAY_MS, MINUTE_MS } from "../settings/tuning";
import { presentUser } from "./users";

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

export interface Session {
  sessionId: string;
  user: User;
}

export async function createSession(
  { queries, now }: WriteTransaction,
  userId: string,
  deviceName: string,
): Promise<string> {
  const id = createId();
  await queries
    .insertInto("sessions")
    .values({ id, userId, deviceName, createdAt: now, lastSeenAt: now })
    .execute();
  return id;
}

/** The session unless it is revoked or expired. Finding it counts as using it. */
export async function findSession(
  { database: { queries }, clock, logger }: Services,
  sessionId: string,
): Promise<Session | null> {
  const now = Math.floor(clock.now());
  const row = await queries
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .select("lastSeenAt")
    .where("sessions.id", "=", sessionId)
    .where("lastSeenAt", ">", now - SESSION_IDLE_TIMEOUT_MS)
    .executeTakeFirst();
  if (!row) return null;
  if (now - row.lastSeenAt > LAST_SEEN_PRECISION_MS) {
    // Users can still read when the disk is full.
    await queries
      .updateTable("sessions")
      .set({ lastSeenAt: now })
      .where("id", "=", sessionId)
      .execute()
      .catch((error: unknown) => logger.warn({ err: error }, "Updating lastSeenAt failed"));
  }
  return { sessionId, user: presentUser(row) };
}

export async function listSessions(
  queries: Queries,
  { user, sessionId }: Session,
): Promise<SessionInfo[]> {
  const rows = await queries
    .selectFrom("sessions")
    .select(["id", "deviceName", "createdAt", "lastSeenAt"])
    .where("userId", "=", user.id)
    .orderBy("lastSeenAt", "desc")
    .execute();
  return rows.map((row) => ({ ...row, isCurrent: row.id === sessionId }));
}

async function revokeSessionsWhere(
  { queries, events }: WriteTransaction,
  condition: ExpressionOrFactory<Tables, "sessions", SqlBool>,
): Promise<number> {
  const rows = await queries.deleteFrom("sessions").where(condition).returning("id").execute();
  if (rows.length > 0)
    events.push({ type: "sessions_revoked", sessionIds: rows.map((row) => row.id) });
  return rows.length;
}

export async function revokeSession(
  transaction: WriteTransaction,
  userId: string,
  sessionId: string,
): Promise<void> {
  const revokedCount = await revokeSessionsWhere(transaction, (eb) =>
    eb.and({ userId, id: sessionId }),
  );
  if (revokedCount === 0) throw new RequestError("missing", "That device is already signed out");
}

export async function revokeUserSessions(
  transaction: WriteTransaction,
  userId: string,
): Promise<void> {
  await revokeSessionsWhere(transaction, (eb) => eb("userId", "=", userId));
}

export async function revokeOtherSessions(
  transaction: WriteTransaction,
  { user, sessionId }: Session,
): Promise<void> {
  await revokeSessionsWhere(transaction, (eb) =>
    eb("userId", "=", user.id).and("id", "!=", sessionId),
  );
}

export async function revokeExpiredSessions(transaction: WriteTransaction): Promise<void> {
  await revokeSessionsWhere(transaction, (eb) =>
    eb("lastSeenAt", "<=", transaction.now - SESSION_IDLE_TIMEOUT_MS),
  );
}
