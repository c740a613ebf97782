import { randomBytes } from "node:crypto";
import { deriveId } from "@sheaf/core/ids";
import type { WriteTransaction } from "../database/store";
import type { Tables } from "../database/tables";
import type { DocumentRow } from "../documents/tree";
import { announceUserRecord } from "../records/announcements";
import type { RecordLoader } from "../records/entity";

const TOKEN_BYTES = 16;

export const loadPublicLinks: RecordLoader<"publicLink"> = async (queries, ids) => {
  const rows = await queries.selectFrom("publicLinks").selectAll().where("id", "in", ids).execute();
  return rows.map((row) => ({ ...row, includesSubPages: row.includesSubPages === 1 }));
};

/** Null `options` turn the link off. It keeps its token only while it stays on. */
export async function setPublicLink(
  transaction: WriteTransaction,
  document: Pick<DocumentRow, "id" | "ownerId">,
  options: { includesSubPages: boolean } | null,
): Promise<string | null> {
  const { queries } = transaction;
  const id = deriveId(document.ownerId, `public-link/${document.id}`);
  const [current] = await loadPublicLinks(queries, [id]);
  const row: Tables["publicLinks"] = {
    id,
    version: (current?.version ?? 0) + 1,
    documentId: document.id,
    token: options && (current?.token ?? randomBytes(TOKEN_BYTES).toString("base64url")),
    includesSubPages: options?.includesSubPages ? 1 : 0,
  };
  await queries
    .insertInto("publicLinks")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
  await announceUserRecord(transaction, document.ownerId, "publicLink", id);
  return row.token;
}
