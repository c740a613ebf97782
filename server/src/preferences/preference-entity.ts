import type { Json } from "@sheaf/core/blocks";
import { getPreferenceId } from "@sheaf/core/ids";
import type { PreferenceRecord } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Tables } from "../database/tables";
import { RequestError } from "../http/errors";
import { announceUserRecord } from "../records/announcements";
import {
  requireField,
  type RecordLoader,
  type RecordWrite,
  type RecordWriter,
} from "../records/entity";

function presentPreference({ id, version, key, value }: Tables["preferences"]): PreferenceRecord {
  return { id, version, key, value: JSON.parse(value) as Json };
}

async function savePreference(
  transaction: WriteTransaction,
  { userId, id, versionColumns }: RecordWrite<"preference">,
  key: string,
  value: Json,
) {
  if (id !== getPreferenceId(userId, key)) {
    throw new RequestError("forbidden", "id must derive from the sender's id and the key");
  }
  const columns = { ...versionColumns, value: JSON.stringify(value) };
  const row = { id, userId, key, ...columns };
  await transaction.queries
    .insertInto("preferences")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
    .execute();
  await announceUserRecord(transaction, userId, "preference", id);
  return { record: presentPreference(row) };
}

export const loadPreferences: RecordLoader<"preference"> = async (queries, ids) => {
  const rows = await queries.selectFrom("preferences").selectAll().where("id", "in", ids).execute();
  return rows.map(presentPreference);
};

export const preferenceWriter: RecordWriter<"preference"> = {
  isCreateConflict: true,

  async find(queries, userId, id) {
    const row = await queries
      .selectFrom("preferences")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return undefined;
    return {
      record: presentPreference(row),
      lastChangeId: row.lastChangeId,
      isReadable: row.userId === userId,
    };
  },

  create(transaction, write) {
    const { key, value = null } = write.fields;
    return savePreference(transaction, write, requireField("key", key), value);
  },

  update(transaction, write, current) {
    const { key = current.key, value = current.value } = write.fields;
    return savePreference(transaction, write, key, value);
  },

  // The id derives from the key and will be used again, so the record stays, with a null value.
  delete: (transaction, write, current) => savePreference(transaction, write, current.key, null),
};
