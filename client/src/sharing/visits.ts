// A preference holds the revision at which the user last saw each shared page, on any device.
import { and, sql } from "drizzle-orm";
import { isOutsideTrash } from "../database/expressions";
import { documents } from "../database/schema";
import type { Database } from "../database/store";
import { findDocumentRow, readDocumentsWithPaths } from "../documents/queries";
import type { PreferenceService } from "../preferences/preference-service";

const VISIT_PREFIX = "visit/";

export async function recordVisit(
  db: Database,
  preferences: PreferenceService,
  documentId: string,
): Promise<void> {
  const document = await findDocumentRow(db, documentId);
  const key = VISIT_PREFIX + documentId;
  if (!document || document.receivedRevision <= Number(await preferences.get(key))) return;
  await preferences.set(key, document.localRevision);
}

export async function listChangedIds(
  db: Database,
  isOpen: (documentId: string) => boolean,
): Promise<string[]> {
  const visitedRevision = sql`(select cast(value as integer) from preferences where key = ${VISIT_PREFIX} || documents.id)`;
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        sql`role <> 'owner'`,
        sql`received_revision > ifnull(${visitedRevision}, 0)`,
        isOutsideTrash(documents.id),
      ),
    );
  const changed = await readDocumentsWithPaths(
    db,
    rows.map(({ id }) => id).filter((id) => !isOpen(id)),
  );
  return [
    ...new Set(changed.flatMap((document) => [document, ...document.path]).map(({ id }) => id)),
  ];
}
