import type { AdminCommand } from "./command";

const HEADER = ["EMAIL", "PLAN", "CREATED", "LAST_SEEN"];

function formatDate(time: number | null): string {
  return time === null ? "-" : new Date(time).toISOString().slice(0, "YYYY-MM-DD".length);
}

export const listUsersCommand: AdminCommand = {
  parameters: [],
  description: "Prints every account, with tabs between the columns",
  async run({ database }) {
    const users = await database.queries
      .selectFrom("users")
      .leftJoin("sessions", "sessions.userId", "users.id")
      .select(["email", "plan", "users.createdAt"])
      .select(({ fn }) => fn.max<number | null>("lastSeenAt").as("lastSeenAt"))
      .groupBy("users.id")
      .orderBy("email")
      .execute();
    const rows = users.map(({ email, plan, createdAt, lastSeenAt }) => [
      email,
      plan,
      formatDate(createdAt),
      formatDate(lastSeenAt),
    ]);
    return [HEADER, ...rows].map((cells) => cells.join("\t")).join("\n");
  },
};
