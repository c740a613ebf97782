// After a restore, a reply or reaction can return before its comment, which only its author can
// resend and which may never return. An empty, deleted comment takes its id until then.
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { authorizeDocument } from "../documents/authorization";
import { announceDocumentRecord } from "../records/announcements";

/** The nil UUID, which no user has. */
export const PLACEHOLDER_AUTHOR_ID = "00000000-0000-0000-0000-000000000000";

interface CommentAddress {
  documentId: string;
  id: string;
}

/** Does nothing if the comment exists. */
export async function insertPlaceholder(
  transaction: WriteTransaction,
  userId: string,
  { documentId, id }: CommentAddress,
): Promise<void> {
  const { queries, now } = transaction;
  await authorizeDocument(queries, userId, documentId, "comment");
  const inserted = await queries
    .insertInto("comments")
    .values({
      id,
      documentId,
      version: 1,
      authorId: PLACEHOLDER_AUTHOR_ID,
      quote: "",
      body: "",
      mentions: "[]",
      resolved: 0,
      isEdited: 0,
      isDeleted: 1,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (inserted) await announceDocumentRecord(transaction, documentId, "comment", id);
}

export async function deletePlaceholder(queries: Queries, address: CommentAddress): Promise<void> {
  await queries
    .deleteFrom("comments")
    .where((eb) => eb.and({ ...address, authorId: PLACEHOLDER_AUTHOR_ID }))
    .execute();
}
