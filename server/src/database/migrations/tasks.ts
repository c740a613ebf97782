import type { Queries } from "../tables";
import { belongsTo, required } from "./columns";

export async function createTaskTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("assignments")
    .addColumn("documentId", "text", belongsTo("documents"))
    .addColumn("blockId", "text", required)
    .addColumn("userId", "text", required)
    .addPrimaryKeyConstraint("assignmentsKey", ["documentId", "blockId"])
    .execute();
}
