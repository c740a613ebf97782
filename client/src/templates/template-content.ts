import type { DocumentContent } from "@sheaf/core/blocks";
import { readContent } from "@sheaf/core/model";
import { BUILT_IN_TEMPLATES, type BuiltInTemplate } from "@sheaf/core/templates";
import { eq } from "drizzle-orm";
import { readDocumentModel } from "../content/storage";
import { preferences } from "../database/schema";
import type { Database } from "../database/store";
import { findDocumentRow } from "../documents/queries";

export const DAILY_TEMPLATE_KEY = "dailyTemplate";

export function findBuiltInTemplate(id: string): BuiltInTemplate | undefined {
  return BUILT_IN_TEMPLATES.find((template) => template.id === id);
}

/** `id` names a built-in template or a document. */
export async function readTemplateContent(db: Database, id: string): Promise<DocumentContent> {
  const { title, page, blocks } =
    findBuiltInTemplate(id) ?? (await readDocumentModel(db, id, readContent));
  return { title, page, blocks };
}

/** Null if none is chosen, or the chosen one is deleted or not on this device yet. */
export async function findDailyTemplateId(db: Database): Promise<string | null> {
  const [preference] = await db
    .select()
    .from(preferences)
    .where(eq(preferences.key, DAILY_TEMPLATE_KEY));
  const id = preference?.value;
  if (typeof id !== "string") return null;
  if (findBuiltInTemplate(id)) return id;
  const document = await findDocumentRow(db, id);
  return document?.isDownloaded && document.deletedAt === null ? id : null;
}
