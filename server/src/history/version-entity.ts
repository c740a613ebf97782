import { getDisplayName } from "@sheaf/core/accounts";
import { isAllowed } from "@sheaf/core/permissions";
import { deleteVersionAssetUses, insertVersionAssetUses } from "../assets/asset-uses";
import { executeInChunks } from "../database/chunks";
import type { WriteTransaction } from "../database/store";
import { authorizeDocument } from "../documents/authorization";
import { findDocument } from "../documents/tree";
import { RequestError } from "../http/errors";
import { announceDocumentRecord } from "../records/announcements";
import { requireField, type RecordLoader, type RecordWriter } from "../records/entity";
import { insertTombstones } from "../records/tombstones";

export const loadVersions: RecordLoader<"version"> = async (queries, ids) => {
  const rows = await queries
    .selectFrom("versions")
    .leftJoin("users", "users.id", "authorId")
    .select(["versions.id", "versions.version", "versions.createdAt"])
    .select(["documentId", "authorId", "reason", "contentHash", "displayName", "email"])
    .where("versions.id", "in", ids)
    .execute();
  return rows.map(({ displayName, email, ...version }) => ({
    ...version,
    authorName: email
      ? getDisplayName({ displayName: displayName ?? "", email })
      : "Deleted account",
  }));
};

export async function deleteVersions(
  transaction: WriteTransaction,
  versions: { id: string; documentId: string }[],
): Promise<void> {
  await executeInChunks(
    versions.map(({ id }) => id),
    (ids) => transaction.queries.deleteFrom("versions").where("id", "in", ids),
  );
  await deleteVersionAssetUses(transaction, versions);
  for (const { id, documentId } of versions) {
    await announceDocumentRecord(transaction, documentId, "version", id);
  }
}

export const versionWriter: RecordWriter<"version"> = {
  async find(queries, userId, id) {
    const [record] = await loadVersions(queries, [id]);
    if (!record) return undefined;
    const document = await findDocument(queries, userId, record.documentId);
    // A repeated create or delete is recognised without its change id.
    return {
      record,
      lastChangeId: null,
      isReadable: isAllowed(document?.role ?? null, "useHistory"),
    };
  },

  async create(transaction, { userId, id, fields, versionColumns }) {
    const { queries, now } = transaction;
    const documentId = requireField("documentId", fields.documentId);
    const { ownerId } = await authorizeDocument(queries, userId, documentId, "useHistory");
    const snapshot = Buffer.from(requireField("snapshot", fields.snapshot), "base64");
    await queries
      .insertInto("versions")
      .values({
        id,
        ...versionColumns,
        documentId,
        ownerId,
        authorId: userId,
        reason: requireField("reason", fields.reason),
        contentHash: requireField("contentHash", fields.contentHash),
        createdAt: requireField("createdAt", fields.createdAt),
        receivedAt: now,
        snapshot,
      })
      .execute();
    await insertVersionAssetUses(transaction, { id, documentId, snapshot });
    await announceDocumentRecord(transaction, documentId, "version", id);
    const [record = null] = await loadVersions(queries, [id]);
    return { record };
  },

  update() {
    throw new RequestError("invalid", "A version can’t be changed");
  },

  async delete(transaction, { userId }, version) {
    await authorizeDocument(transaction.queries, userId, version.documentId, "purge");
    await deleteVersions(transaction, [version]);
    await insertTombstones(transaction.queries, "version", userId, [version.id]);
    return { record: null };
  },
};
