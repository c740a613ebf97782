import type { Queries } from "../tables";
import { belongsTo, primaryKey, required } from "./columns";

export async function createAccountTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("displayName", "text", required)
    .addColumn("plan", "text", required)
    .addColumn("passwordHash", "text")
    .addColumn("createdAt", "bigint", required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("deviceName", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("lastSeenAt", "bigint", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("signInCodes")
    .addColumn("email", "text", primaryKey)
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .addColumn("attemptCount", "integer", required)
    .execute();
}
