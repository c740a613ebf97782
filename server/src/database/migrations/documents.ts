import type { Queries } from "../tables";
import { addWritableRecordColumns, belongsTo, required } from "./columns";

export async function createDocumentTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("spaces")
    .$call(addWritableRecordColumns)
    .addColumn("ownerId", "text", belongsTo("users"))
    .addColumn("name", "text", required)
    .execute();
  await schema.createIndex("spacesByOwner").on("spaces").column("ownerId").execute();

  await schema
    .createTable("documents")
    .$call(addWritableRecordColumns)
    .addColumn("spaceId", "text", (column) => column.notNull().references("spaces.id"))
    .addColumn("ownerId", "text", required)
    .addColumn("parentId", "text")
    .addColumn("kind", "text", required)
    .addColumn("dailyDate", "text")
    .addColumn("sortKey", "text", required)
    .addColumn("depth", "integer", required)
    .addColumn("deletedAt", "bigint")
    .addColumn("isInTrash", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("summary", "text")
    .execute();
  await schema.createIndex("documentsBySpace").on("documents").column("spaceId").execute();
  await schema.createIndex("documentsByParent").on("documents").column("parentId").execute();
  await schema
    .createIndex("trashedDocuments")
    .on("documents")
    .column("deletedAt")
    .where("deletedAt", "is not", null)
    .execute();

  await schema
    .createTable("access")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("documentId", "text", required)
    .addColumn("role", "text")
    .addColumn("commitNumber", "bigint", required)
    .addColumn("grantRevision", "integer", required)
    .addPrimaryKeyConstraint("accessKey", ["documentId", "userId"])
    .execute();
  await schema
    .createIndex("accessFeed")
    .on("access")
    .columns(["userId", "commitNumber", "documentId"])
    .execute();
}
