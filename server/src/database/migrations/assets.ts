import type { Queries } from "../tables";
import { belongsTo, primaryKey, required } from "./columns";

export async function createAssetTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("files")
    .addColumn("id", "text", primaryKey)
    .addColumn("originalBytes", "integer")
    .addColumn("displayBytes", "integer")
    .addColumn("expiresAt", "bigint")
    .execute();
  await schema.createIndex("filesByExpiry").on("files").column("expiresAt").execute();

  await schema
    .createTable("assets")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("assetId", "text", required)
    .addColumn("fileId", "text", (column) => column.notNull().references("files.id"))
    .addColumn("expiresAt", "bigint")
    .addPrimaryKeyConstraint("assetsKey", ["documentId", "assetId"])
    .execute();
  await schema.createIndex("assetsById").on("assets").column("assetId").execute();
  await schema.createIndex("assetsByFile").on("assets").column("fileId").execute();
  await schema.createIndex("assetsByExpiry").on("assets").column("expiresAt").execute();

  await schema
    .createTable("assetUses")
    .addColumn("referrer", "text", required)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("assetId", "text", required)
    .addPrimaryKeyConstraint("assetUsesKey", ["referrer", "assetId"])
    .execute();
  await schema
    .createIndex("assetUsesByAsset")
    .on("assetUses")
    .columns(["documentId", "assetId"])
    .execute();
}
