import type { Queries } from "../tables";
import { belongsTo, required } from "./columns";

export async function createRecordTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("userRecords")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("entity", "text", required)
    .addColumn("recordId", "text", required)
    .addColumn("commitNumber", "bigint", required)
    .addPrimaryKeyConstraint("userRecordsKey", ["userId", "entity", "recordId"])
    .execute();
  await schema
    .createIndex("userRecordsFeed")
    .on("userRecords")
    .columns(["userId", "commitNumber", "recordId"])
    .execute();

  await schema
    .createTable("documentRecords")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("entity", "text", required)
    .addColumn("recordId", "text", required)
    .addColumn("revision", "integer", required)
    .addPrimaryKeyConstraint("documentRecordsKey", ["entity", "recordId"])
    .execute();
  await schema
    .createIndex("documentRecordsByRevision")
    .on("documentRecords")
    .columns(["documentId", "revision"])
    .execute();

  await schema
    .createTable("tombstones")
    .addColumn("entity", "text", required)
    .addColumn("id", "text", required)
    .addColumn("ownerId", "text", required)
    .addPrimaryKeyConstraint("tombstonesKey", ["entity", "id"])
    .execute();
}
