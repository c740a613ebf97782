// What a record entity implements. `registry.ts` lists the implementations.
import type { Records, RecordEntity, WritableEntity, WritableFields } from "@sheaf/core/records";
import type { WriteTransaction } from "../database/store";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";

/** Returns those of `ids` that exist. The caller has checked that the user may read them. */
export type RecordLoader<Entity extends RecordEntity> = (
  queries: Queries,
  ids: string[],
) => Promise<Records[Entity][]>;

export interface RecordWrite<Entity extends WritableEntity> {
  userId: string;
  id: string;
  fields: WritableFields<Entity>;
  /** The record's columns after this change. The writer stores them. */
  versionColumns: { version: number; lastChangeId: string | null };
}

export interface WriteOutcome<Entity extends WritableEntity> {
  /** Null once deleted. */
  record: Records[Entity] | null;
  isInTrash?: boolean;
}

interface StoredRecord<Entity extends WritableEntity> {
  record: Records[Entity];
  lastChangeId: string | null;
  isReadable: boolean;
  /** It only holds the id of a lost record, and `recreate` replaces it. */
  isPlaceholder?: boolean;
}

/**
 * The rules of one entity. Versions, repeated changes and tombstones are checked before a
 * command runs. A command refuses by throwing a `RequestError`, which undoes its statements.
 */
export interface RecordWriter<Entity extends WritableEntity> {
  /** A create of an existing record is answered "conflict", so the device resends it on top. */
  isCreateConflict?: true;
  find(queries: Queries, userId: string, id: string): Promise<StoredRecord<Entity> | undefined>;
  /** The record's writable fields, where their names differ from the record's. */
  toFields?(record: Records[Entity]): WritableFields<Entity>;
  create(transaction: WriteTransaction, write: RecordWrite<Entity>): Promise<WriteOutcome<Entity>>;
  /** Creates a record that a restore from a backup lost. Default: `create`. */
  recreate?(
    transaction: WriteTransaction,
    write: RecordWrite<Entity>,
  ): Promise<WriteOutcome<Entity>>;
  update(
    transaction: WriteTransaction,
    write: RecordWrite<Entity>,
    current: Records[Entity],
  ): Promise<WriteOutcome<Entity>>;
  /** Without it, a "delete" change is invalid. */
  delete?(
    transaction: WriteTransaction,
    write: RecordWrite<Entity>,
    current: Records[Entity],
  ): Promise<WriteOutcome<Entity>>;
}

/** For a field that is optional in an update, but that a create needs. */
export function requireField<Value>(name: string, value: Value | undefined): Value {
  if (value === undefined) throw new RequestError("invalid", `${name} is a required field`);
  return value;
}
