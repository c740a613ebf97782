import type { Queries } from "../tables";
import { belongsTo, primaryKey, required, zeroByDefault } from "./columns";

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

export async function createAssetClaimTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("assetClaims")
    .addColumn("sessionId", "text", belongsTo("sessions"))
    .addColumn("documentId", "text", required)
    .addColumn("assetId", "text", required)
    .addColumn("fileId", "text", (column) => column.notNull().references("files.id"))
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema
    .createIndex("assetClaimsBySession")
    .on("assetClaims")
    .columns(["sessionId", "assetId"])
    .execute();
  await schema.createIndex("assetClaimsByFile").on("assetClaims").column("fileId").execute();
  await schema.createIndex("assetClaimsByExpiry").on("assetClaims").column("expiresAt").execute();
}

/** A file that was never inspected counts as an image, so that its original isn't public. */
export async function addImageFlag({ schema }: Queries): Promise<void> {
  await schema
    .alterTable("files")
    .addColumn("isImage", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
}

export async function addWithheldFlag({ schema }: Queries): Promise<void> {
  await schema.alterTable("files").addColumn("isWithheld", "integer", zeroByDefault).execute();
}
