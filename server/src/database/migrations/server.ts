import { randomBytes } from "node:crypto";
import { createId } from "@sheaf/core/ids";
import type { Queries } from "../tables";
import { primaryKey, required, zeroByDefault } from "./columns";

export async function createServerTables(queries: Queries): Promise<void> {
  const { schema } = queries;
  await schema
    .createTable("serverState")
    .addColumn("commitNumber", "bigint", required)
    .addColumn("epoch", "text", required)
    .addColumn("signingSecret", "text", required)
    .execute();
  await queries
    .insertInto("serverState")
    .values({ commitNumber: 0, epoch: createId(), signingSecret: randomBytes(32).toString("hex") })
    .execute();

  await schema
    .createTable("commitLog")
    .addColumn("commitNumber", "bigint", primaryKey)
    .addColumn("events", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await schema
    .createTable("rateLimits")
    .addColumn("key", "text", primaryKey)
    .addColumn("points", "integer", zeroByDefault)
    .addColumn("expire", "bigint")
    .execute();
}
