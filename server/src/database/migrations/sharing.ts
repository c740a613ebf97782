import type { Queries } from "../tables";
import { belongsTo, primaryKey, required } from "./columns";

export async function createSharingTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("members")
    .addColumn("id", "text", primaryKey)
    .addColumn("version", "integer", required)
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("userId", "text", (column) => column.references("users.id"))
    .addColumn("email", "text", required)
    .addColumn("role", "text", required)
    .addColumn("documentTitle", "text", required)
    .addColumn("inviterName", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("membersByDocument", ["documentId", "email"])
    .execute();
  await schema.createIndex("membersByEmail").on("members").column("email").execute();
  await schema.createIndex("membersByUser").on("members").column("userId").execute();
}
