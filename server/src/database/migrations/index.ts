import type { Database } from "../database";
import type { Queries } from "../tables";
import { createAccountTables } from "./accounts";
import { addImageFlag, addWithheldFlag, createAssetClaimTables, createAssetTables } from "./assets";
import { createCommentTables, createInboxTables, createPublicLinkTables } from "./collaboration";
import { createContentTables } from "./content";
import { createDocumentTables } from "./documents";
import { createHistoryTables } from "./history";
import { createMailTables } from "./mail";
import { createAssistantTables, createPlanTables, createSupportTables } from "./plans";
import { createPreferenceTables } from "./preferences";
import { createRecordTables } from "./records";
import { addRestoreColumns, createRemovalMarkerTable } from "./restores";
import { createServerTables } from "./server";
import { createSharingTables } from "./sharing";
import { createTaskTables } from "./tasks";

/** Applied in this order, each once. The keys are stored, so they never change. */
const MIGRATIONS: Record<string, (queries: Queries) => Promise<void>> = {
  server: createServerTables,
  accounts: createAccountTables,
  documents: createDocumentTables,
  content: createContentTables,
  records: createRecordTables,
  preferences: createPreferenceTables,
  sharing: createSharingTables,
  comments: createCommentTables,
  inbox: createInboxTables,
  publicLinks: createPublicLinkTables,
  history: createHistoryTables,
  tasks: createTaskTables,
  assets: createAssetTables,
  plans: createPlanTables,
  assistant: createAssistantTables,
  support: createSupportTables,
  mail: createMailTables,
  assetClaims: createAssetClaimTables,
  imageFlag: addImageFlag,
  restores: addRestoreColumns,
  withheldFlag: addWithheldFlag,
  removalMarkers: createRemovalMarkerTable,
};

/** All or nothing. Kysely's Migrator uses no transaction on SQLite, so a crash could split one. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.queries.transaction().execute(async (queries) => {
    await database.lockSchema(queries);
    await queries.schema
      .createTable("migrations")
      .ifNotExists()
      .addColumn("name", "text", (column) => column.primaryKey())
      .execute();
    const rows = await queries.selectFrom("migrations").select("name").execute();
    const appliedNames = rows.map((row) => row.name);
    const unknownName = appliedNames.find((name) => !(name in MIGRATIONS));
    if (unknownName) {
      throw new Error(`The database is newer than this server: unknown migration "${unknownName}"`);
    }
    for (const [name, applyMigration] of Object.entries(MIGRATIONS)) {
      if (appliedNames.includes(name)) continue;
      await applyMigration(queries);
      await queries.insertInto("migrations").values({ name }).execute();
    }
  });
}
