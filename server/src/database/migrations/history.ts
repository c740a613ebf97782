import type { Queries } from "../tables";
import { addWritableRecordColumns, belongsTo, required } from "./columns";

export async function createHistoryTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("versions")
    .$call(addWritableRecordColumns)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("ownerId", "text", required)
    .addColumn("authorId", "text", required)
    .addColumn("reason", "text", required)
    .addColumn("contentHash", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("receivedAt", "bigint", required)
    .addColumn("snapshot", "bytea", required)
    .execute();
  await schema.createIndex("versionsByDocument").on("versions").column("documentId").execute();
  await schema
    .createIndex("versionsByAge")
    .on("versions")
    .columns(["ownerId", "receivedAt"])
    .execute();

  await schema
    .createTable("historyGrace")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("expiresAt", "bigint", required)
    .addPrimaryKeyConstraint("historyGraceKey", ["userId"])
    .execute();
}
