// Takes back a record that a device kept while the server was restored from a backup.
import { isDeepStrictEqual } from "node:util";
import type { RecordChange } from "@sheaf/core/protocol";
import type { Records, WritableEntity } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import { createForbiddenError } from "../documents/authorization";
import type { RecordWrite, RecordWriter } from "./entity";
import { RECORD_WRITERS } from "./registry";
import { createAbsenceError, findTombstone } from "./tombstones";

/** Leaves room for later changes in a 32-bit column, whatever version a device claims. */
const MAX_RESTORED_VERSION = 2 ** 30;

function omitUnchangedFields<Fields extends object>(fields: Fields, current: object): Fields {
  const currentValues = new Map(Object.entries(current));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isDeepStrictEqual(value, currentValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Fields;
}

/** The record takes the device's version, so the newest copy wins in any order of arrival. */
export async function restoreRecord<Entity extends WritableEntity>(
  transaction: WriteTransaction,
  userId: string,
  change: RecordChange<Entity>,
): Promise<Records[Entity] | null> {
  const { entity, id, changeId, fields } = change;
  const writer: RecordWriter<Entity> = RECORD_WRITERS[entity];
  const stored = await writer.find(transaction.queries, userId, id);
  const minVersion = stored?.isPlaceholder ? stored.record.version + 1 : 1;
  const version = Math.max(Math.min(change.version, MAX_RESTORED_VERSION), minVersion);
  const write: RecordWrite<Entity> = {
    userId,
    id,
    fields,
    versionColumns: { version, lastChangeId: changeId },
  };

  if (!stored || stored.isPlaceholder) {
    const tombstone = await findTombstone(transaction.queries, entity, id);
    if (tombstone) throw createAbsenceError(tombstone);
    const createRecord = writer.recreate ?? writer.create;
    return (await createRecord(transaction, write)).record;
  }
  if (!stored.isReadable) throw createForbiddenError();
  if (stored.record.version >= version) return stored.record;
  write.fields = omitUnchangedFields(fields, writer.toFields?.(stored.record) ?? stored.record);
  return (await writer.update(transaction, write, stored.record)).record;
}
