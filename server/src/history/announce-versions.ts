import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { announceDocumentRecord } from "../records/announcements";

/** Commenters' pulls skip versions, so a commenter who becomes an editor needs them sent again. */
export async function announceVersionsAgain(
  transaction: WriteTransaction,
  documentIds: string[],
): Promise<void> {
  const entries = await executeInChunks(documentIds, (ids) =>
    transaction.queries
      .selectFrom("documentRecords")
      .select(["documentId", "recordId"])
      .where("documentId", "in", ids)
      .where("entity", "=", "version"),
  );
  for (const { documentId, recordId } of entries) {
    await announceDocumentRecord(transaction, documentId, "version", recordId);
  }
}
