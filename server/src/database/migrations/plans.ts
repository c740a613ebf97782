import type { Queries } from "../tables";
import { belongsTo, primaryKey, required } from "./columns";

export async function createPlanTables({ schema }: Queries): Promise<void> {
  await schema
    .alterTable("serverState")
    .addColumn("defaultPlan", "text", (column) => column.notNull().defaultTo("free"))
    .execute();

  await schema
    .createTable("proGrants")
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("proGrantsKey", ["userId"])
    .execute();

  await schema
    .createTable("customers")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("customerId", "text", (column) => column.notNull().unique())
    .addColumn("interval", "text")
    .addColumn("periodEnd", "bigint")
    .addColumn("isCancelled", "integer", required)
    .addColumn("readNumber", "bigint", required)
    .addPrimaryKeyConstraint("customersKey", ["userId"])
    .execute();
  await schema.createIndex("customersByPeriodEnd").on("customers").column("periodEnd").execute();

  await schema
    .createTable("blockCounts")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("ownerId", "text", required)
    .addColumn("blockCount", "integer", required)
    .addPrimaryKeyConstraint("blockCountsKey", ["documentId"])
    .execute();
  await schema.createIndex("blockCountsByOwner").on("blockCounts").column("ownerId").execute();
}

export async function createAssistantTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("aiUsage")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("month", "text", required)
    .addColumn("count", "integer", required)
    .addPrimaryKeyConstraint("aiUsageKey", ["userId", "month"])
    .execute();

  await schema
    .createTable("aiReservations")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("month", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema.createIndex("aiReservationsByUser").on("aiReservations").column("userId").execute();
}

export async function createSupportTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("supportMessages")
    .addColumn("id", "text", primaryKey)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("message", "text", required)
    .addColumn("appVersion", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("supportMessagesByUser")
    .on("supportMessages")
    .column("userId")
    .execute();
}
