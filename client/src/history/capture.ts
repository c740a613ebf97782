// Marks the moments that need a version. It copies bytes inside SQLite and decodes nothing,
// so it may run on the typing path. `VersionRecorder` turns captures into versions when idle.
import { createId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import type { VersionReason } from "@sheaf/core/records";
import { eq, sql } from "drizzle-orm";
import { updateDocumentRow } from "../content/storage";
import type { DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { versionCaptures, versions } from "./schema";

export const VERSION_INTERVAL_MS = LIMITS.versionIntervalMinutes * 60_000;

/** Captures the document as it is at this point of the transaction. */
export function captureVersion(
  tx: Transaction,
  documentId: string,
  reason: VersionReason,
  createdAt: number,
): void {
  tx.add(sql`insert into version_captures (version_id, document_id, reason, created_at, bytes)
    select ${createId()}, ${documentId}, ${reason}, ${Math.floor(createdAt)}, bytes from (
      select bytes from content_updates where document_id = ${documentId}
      union all
      select bytes from pending_changes where entity_id = ${documentId} and entity = 'content'
    )`);
  updateDocumentRow(tx, documentId, { editedSince: null });
  tx.markChanged("versions");
}

async function hasHistory(db: Database, documentId: string): Promise<boolean> {
  return (
    (await db.$count(versions, eq(versions.documentId, documentId))) > 0 ||
    (await db.$count(versionCaptures, eq(versionCaptures.documentId, documentId))) > 0
  );
}

/** Call before a local edit is added to the transaction. */
export async function captureBeforeEdit(
  tx: Transaction,
  document: DocumentRow,
  now: number,
): Promise<void> {
  const { id, kind, editedSince, updatedAt, blockCount } = document;
  const lastEditTime = Math.min(updatedAt, now);
  if (editedSince === null) {
    // Without this, no version would hold what an imported or copied page first said.
    const hasOriginal = blockCount > 0 && kind !== "daily" && !(await hasHistory(tx.db, id));
    if (hasOriginal) captureVersion(tx, id, "original", lastEditTime);
  } else if (now - editedSince >= VERSION_INTERVAL_MS) {
    // The recorder's timer doesn't run while the device sleeps.
    captureVersion(tx, id, "edit", lastEditTime);
  } else {
    return;
  }
  updateDocumentRow(tx, id, { editedSince: now });
}

/** Call before updates from the server are added to the transaction. */
export function captureBeforeMerge(
  tx: Transaction,
  { id, hasOfflineEdits }: Pick<DocumentRow, "id" | "hasOfflineEdits">,
  now: number,
): void {
  if (!hasOfflineEdits) return;
  captureVersion(tx, id, "merge", now);
  updateDocumentRow(tx, id, { hasOfflineEdits: false });
}
