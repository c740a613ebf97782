import { sql } from "kysely";
import type { Queries } from "../tables";
import { belongsTo, required, zeroByDefault } from "./columns";

export async function createContentTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("documentHeads")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("revision", "integer", zeroByDefault)
    .addColumn("contentRevision", "integer", zeroByDefault)
    .addColumn("snapshotRevision", "integer", zeroByDefault)
    .addColumn("feedRevision", "integer", zeroByDefault)
    .addColumn("snapshotBytes", "integer", zeroByDefault)
    .addColumn("logBytes", "integer", zeroByDefault)
    .addColumn("leaseExpiresAt", "bigint", zeroByDefault)
    .addColumn("updatedAt", "bigint", required)
    .addColumn("originallyEditedAt", "bigint")
    .addPrimaryKeyConstraint("documentHeadsKey", ["documentId"])
    .execute();
  await schema
    .createIndex("unannouncedHeads")
    .on("documentHeads")
    .column("documentId")
    .where(sql<boolean>`"revision" > "feedRevision"`)
    .execute();
  await schema
    .createIndex("uncompactedHeads")
    .on("documentHeads")
    .column("documentId")
    .where(sql<boolean>`"contentRevision" > "snapshotRevision"`)
    .execute();

  for (const table of ["updates", "quarantinedUpdates"]) {
    await schema
      .createTable(table)
      .addColumn("documentId", "text", belongsTo("documents"))
      .addColumn("revision", "integer", required)
      .addColumn("data", "bytea", required)
      .addPrimaryKeyConstraint(`${table}Key`, ["documentId", "revision"])
      .execute();
  }

  await schema
    .createTable("snapshots")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("data", "bytea", required)
    .addPrimaryKeyConstraint("snapshotsKey", ["documentId"])
    .execute();
}
