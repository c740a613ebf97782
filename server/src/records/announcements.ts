// A command calls one of these after it creates, changes or deletes a record.
import type { DocumentScopedRecords, UserScopedRecords } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";

/** Puts the record at the end of the user's feed. */
export async function announceUserRecord(
  { queries, commitNumber, feedUserIds }: WriteTransaction,
  userId: string,
  entity: keyof UserScopedRecords,
  recordId: string,
): Promise<void> {
  await queries
    .insertInto("userRecords")
    .values({ userId, entity, recordId, commitNumber })
    .onConflict((conflict) =>
      conflict.columns(["userId", "entity", "recordId"]).doUpdateSet({ commitNumber }),
    )
    .execute();
  feedUserIds.add(userId);
}

/** Adds a revision that has no content, which makes the document's readers pull. Returns it. */
export async function incrementRevision(
  { queries, events }: WriteTransaction,
  documentId: string,
  messageType?: "comment_added",
): Promise<number> {
  const { revision } = await queries
    .updateTable("documentHeads")
    .set((eb) => ({ revision: eb("revision", "+", 1) }))
    .where("documentId", "=", documentId)
    .returning("revision")
    .executeTakeFirstOrThrow();
  events.push({ type: "revision", documentId, revision, messageType });
  return revision;
}

/** Makes the record the document's next revision. */
export async function announceDocumentRecord(
  transaction: WriteTransaction,
  documentId: string,
  entity: keyof DocumentScopedRecords,
  recordId: string,
  messageType?: "comment_added",
): Promise<void> {
  const revision = await incrementRevision(transaction, documentId, messageType);
  await transaction.queries
    .insertInto("documentRecords")
    .values({ documentId, entity, recordId, revision })
    .onConflict((conflict) => conflict.columns(["entity", "recordId"]).doUpdateSet({ revision }))
    .execute();
}
