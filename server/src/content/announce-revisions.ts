import type { WriteTransaction } from "../database/store";
import { announceDocuments } from "../documents/access";

const DOCUMENTS_PER_TRANSACTION = 2000;

/**
 * Puts edited documents in their readers' feeds, off the typing path. `feedRevision` is stored,
 * so a restart finishes the work. Returns whether more may remain.
 */
export async function announceRevisions(transaction: WriteTransaction): Promise<boolean> {
  const { queries } = transaction;
  const unannouncedIds = queries
    .selectFrom("documentHeads")
    .select("documentId")
    .whereRef("revision", ">", "feedRevision")
    .limit(DOCUMENTS_PER_TRANSACTION);
  const heads = await queries
    .updateTable("documentHeads")
    .set((eb) => ({ feedRevision: eb.ref("revision") }))
    .where("documentId", "in", unannouncedIds)
    .returning("documentId")
    .execute();
  await announceDocuments(
    transaction,
    heads.map((head) => head.documentId),
  );
  return heads.length === DOCUMENTS_PER_TRANSACTION;
}
