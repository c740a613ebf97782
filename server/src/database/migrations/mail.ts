import type { Queries } from "../tables";
import { primaryKey, required } from "./columns";

export async function createMailTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("mails")
    .addColumn("id", "text", primaryKey)
    .addColumn("mail", "text", required)
    .addColumn("failureCount", "integer", required)
    .addColumn("dueAt", "bigint", required)
    .addColumn("expiresAt", "bigint")
    .execute();
  await schema.createIndex("mailsByDueTime").on("mails").column("dueAt").execute();
}
