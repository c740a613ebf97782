import { getPersonalSpaceId } from "@sheaf/core/ids";
import type { SpaceRecord } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Tables } from "../database/tables";
import { trashSpaceDocuments } from "../documents/trash";
import { RequestError } from "../http/errors";
import { announceBlockAllowances } from "../plans/block-allowances";
import { announceUserRecord } from "../records/announcements";
import { requireField, type RecordLoader, type RecordWriter } from "../records/entity";
import { insertTombstones } from "../records/tombstones";

function presentSpace({ id, version, ownerId, name }: Tables["spaces"]): SpaceRecord {
  return { id, version, ownerId, name };
}

async function saveSpace(transaction: WriteTransaction, row: Tables["spaces"]) {
  const { id, ownerId, ...columns } = row;
  await transaction.queries
    .insertInto("spaces")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
    .execute();
  await announceUserRecord(transaction, ownerId, "space", id);
  return { record: presentSpace(row) };
}

export async function createPersonalSpace(
  transaction: WriteTransaction,
  ownerId: string,
): Promise<void> {
  const id = getPersonalSpaceId(ownerId);
  await saveSpace(transaction, { id, ownerId, name: "Personal", version: 1, lastChangeId: null });
}

export const loadSpaces: RecordLoader<"space"> = async (queries, ids) => {
  const rows = await queries.selectFrom("spaces").selectAll().where("id", "in", ids).execute();
  return rows.map(presentSpace);
};

export const spaceWriter: RecordWriter<"space"> = {
  async find(queries, userId, id) {
    const row = await queries
      .selectFrom("spaces")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      record: presentSpace(row),
      lastChangeId: row.lastChangeId,
      isReadable: row.ownerId === userId,
    };
  },

  create(transaction, { userId, id, fields, versionColumns }) {
    const name = requireField("name", fields.name);
    return saveSpace(transaction, { id, ownerId: userId, name, ...versionColumns });
  },

  update: (transaction, { fields, versionColumns }, current) =>
    saveSpace(transaction, { ...current, ...fields, ...versionColumns }),

  async delete(transaction, { userId, id }) {
    const personalSpaceId = getPersonalSpaceId(userId);
    if (id === personalSpaceId) {
      throw new RequestError("forbidden", "The personal space can’t be deleted");
    }
    await trashSpaceDocuments(transaction, id, personalSpaceId);
    await announceBlockAllowances(transaction, userId);
    await transaction.queries.deleteFrom("spaces").where("id", "=", id).execute();
    await insertTombstones(transaction.queries, "space", userId, [id]);
    await announceUserRecord(transaction, userId, "space", id);
    return { record: null };
  },
};
