// The rules that every writable entity shares: visibility, repetition, versions and tombstones.
import type { ChangeResult, RecordChange } from "@sheaf/core/protocol";
import type { WritableEntity } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import { createForbiddenError } from "../documents/authorization";
import { RequestError } from "../http/errors";
import type { RecordWriter, WriteOutcome } from "./entity";
import { RECORD_WRITERS } from "./registry";
import { restoreRecord } from "./restore-record";
import { createAbsenceError, findTombstone } from "./tombstones";

export async function applyRecordChange<Entity extends WritableEntity>(
  transaction: WriteTransaction,
  userId: string,
  change: RecordChange<Entity>,
): Promise<ChangeResult> {
  const { entity, op, id, changeId, version, fields } = change;
  if (op === "restore") {
    return { changeId, status: "done", record: await restoreRecord(transaction, userId, change) };
  }
  const writer: RecordWriter<Entity> = RECORD_WRITERS[entity];
  const changeRecord = op === "delete" ? writer.delete : writer.update;
  if (!changeRecord) throw new RequestError("invalid", `op must be "upsert" for a ${entity}`);

  const isCreate = op === "upsert" && version === 0;
  const write = {
    userId,
    id,
    fields,
    versionColumns: { version: version + 1, lastChangeId: changeId },
  };
  const presentOutcome = ({ record, isInTrash }: WriteOutcome<Entity>): ChangeResult => ({
    changeId,
    status: "done",
    record,
    ...(isInTrash && { isInTrash }),
  });

  const stored = await writer.find(transaction.queries, userId, id);
  if (!stored) {
    const tombstone = await findTombstone(transaction.queries, entity, id);
    if (op === "delete" && tombstone?.ownerId === userId) return presentOutcome({ record: null });
    // A version can also expire, or be lost in a restore, and neither leaves a tombstone.
    if (op === "delete" && entity === "version") return presentOutcome({ record: null });
    if (tombstone || !isCreate) throw createAbsenceError(tombstone);
    return presentOutcome(await writer.create(transaction, write));
  }

  const { record, lastChangeId, isReadable } = stored;
  if (!isReadable) throw createForbiddenError();
  if (lastChangeId === changeId || (isCreate && !writer.isCreateConflict))
    return presentOutcome({ record });
  if (version !== record.version) return { changeId, status: "retry", code: "conflict", record };
  return presentOutcome(await changeRecord(transaction, write, record));
}
