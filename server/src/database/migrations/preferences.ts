import type { Queries } from "../tables";
import { addWritableRecordColumns, belongsTo, required } from "./columns";

export async function createPreferenceTables({ schema }: Queries): Promise<void> {
  await schema
    .createTable("preferences")
    .$call(addWritableRecordColumns)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("key", "text", required)
    .addColumn("value", "text", required)
    .execute();
  await schema.createIndex("preferencesByUser").on("preferences").column("userId").execute();
}
