import type { JsonObject } from "@sheaf/core/blocks";
import { stringifyCanonically } from "@sheaf/core/encoding";
import { createOrderedId } from "@sheaf/core/ids";
import type { RecordEntity, Records, WritableEntity, WritableFields } from "@sheaf/core/records";
import { and, eq, ne } from "drizzle-orm";
import { isInList } from "../database/expressions";
import { baseRecords, pendingChanges, type PendingChange } from "../database/schema";
import type { Transaction } from "../database/store";
import { deletePendingChange, insertPendingChange } from "../sync/pending-changes";
import { ENTITIES } from "./entities";

type QueuedChange = Pick<PendingChange, "id" | "op" | "isCreate" | "fields" | "createdAt">;
type Fields<Entity> = Entity extends WritableEntity ? WritableFields<Entity> : never;

/** Records that belong to a document share its queue, so they are sent after its creation. */
function getQueueId(record: Records[RecordEntity]): string {
  return "documentId" in record ? record.documentId : record.id;
}

/**
 * One record within a transaction: the server's copy, with this device's pending changes on top.
 * Every method also rewrites the row that screens read.
 */
export class LocalRecord<Entity extends RecordEntity> {
  readonly #tx: Transaction;
  readonly #entity: Entity;
  readonly #id: string;
  #base: Records[Entity] | null;
  #pending: QueuedChange[];

  constructor(
    tx: Transaction,
    entity: Entity,
    id: string,
    base: Records[Entity] | null,
    pending: QueuedChange[],
  ) {
    this.#tx = tx;
    this.#entity = entity;
    this.#id = id;
    this.#base = base;
    this.#pending = pending;
  }

  /** The record as this device shows it. Null if it is unknown or deleted. */
  get current(): Records[Entity] | null {
    if (!this.#base || this.#pending.at(-1)?.op === "delete") return null;
    const definition = ENTITIES[this.#entity];
    let record = this.#base;
    for (const { fields, createdAt } of this.#pending) {
      record = { ...record, ...(definition.toRecordFields?.(fields ?? {}, createdAt) ?? fields) };
    }
    return record;
  }

  get isConfirmed(): boolean {
    return (this.#base?.version ?? 0) > 0;
  }

  /** The server lost it in a restore from a backup, and this device cannot send it again. */
  get isLost(): boolean {
    return this.#base?.version === 0 && !this.#pending.some((change) => change.isCreate);
  }

  /** `draft` stands in for the server's record until that arrives. */
  create(draft: Records[Entity], fields: Fields<Entity>, now: number): void {
    this.#writeBase(draft);
    this.#enqueue({ op: "upsert", isCreate: true, fields: fields as JsonObject, createdAt: now });
  }

  update(fields: Fields<Entity>, now: number): void {
    this.#enqueue({ op: "upsert", isCreate: false, fields: fields as JsonObject, createdAt: now });
  }

  delete(now: number): void {
    this.#enqueue({ op: "delete", isCreate: false, fields: {}, createdAt: now });
  }

  /** Takes a state from the feed or a pull. Some server-set fields change within one version. */
  receiveState(record: Records[Entity] | null): void {
    // The feed repeats each record that this device has sent, which adds up after an import.
    if (record && stringifyCanonically(record) === stringifyCanonically(this.#base)) return;
    if (record) {
      if (record.version >= (this.#base?.version ?? 0)) this.#writeBase(record);
    } else if (this.#base && this.#pending.some((change) => change.isCreate)) {
      this.#writeBase({ ...this.#base, version: 0 });
    } else {
      for (const { id } of this.#pending) this.#dequeue(id);
      this.#writeBase(null);
    }
    this.#writeRow();
  }

  /** Drops a change that was accepted or refused. `record` may be older than the feed's. */
  settleChange(changeId: string, record?: Records[Entity] | null): void {
    this.#dequeue(changeId);
    const isNewer = record && record.version > (this.#base?.version ?? 0);
    if (record === null || isNewer) this.receiveState(record);
    else this.#writeRow();
  }

  /** After a conflict: the change is sent again, as an update on top of `record`. */
  rebaseChange(changeId: string, record: Records[Entity]): void {
    const { db } = this.#tx;
    this.#tx.add(
      db.update(pendingChanges).set({ isCreate: false }).where(eq(pendingChanges.id, changeId)),
    );
    if (record.version > (this.#base?.version ?? 0)) this.receiveState(record);
  }

  #enqueue(values: Omit<QueuedChange, "id">): void {
    if (!this.#base) throw new Error(`Cannot change unknown ${this.#entity} ${this.#id}`);
    const change = { id: createOrderedId(), ...values };
    this.#pending.push(change);
    insertPendingChange(this.#tx, {
      ...change,
      queueId: getQueueId(this.#base),
      entity: this.#entity as WritableEntity,
      entityId: this.#id,
    });
    this.#writeRow();
  }

  #dequeue(changeId: string): void {
    this.#pending = this.#pending.filter(({ id }) => id !== changeId);
    deletePendingChange(this.#tx, changeId);
  }

  #writeBase(record: Records[Entity] | null): void {
    const { db } = this.#tx;
    this.#base = record;
    const key = { id: this.#id, entity: this.#entity };
    if (!record) {
      this.#tx.add(
        db
          .delete(baseRecords)
          .where(and(eq(baseRecords.id, key.id), eq(baseRecords.entity, key.entity))),
      );
      return;
    }
    this.#tx.addCached("upsert base", { ...key, queueId: getQueueId(record), record }, (row) =>
      db
        .insert(baseRecords)
        .values(row)
        .onConflictDoUpdate({
          target: [baseRecords.id, baseRecords.entity],
          set: { record: row.record },
        }),
    );
  }

  #writeRow(): void {
    const { db } = this.#tx;
    const { table, topic } = ENTITIES[this.#entity];
    const record: object | null = this.current;
    if (record) {
      this.#tx.addCached(`upsert ${this.#entity}`, record, (row) =>
        db.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }),
      );
    } else {
      this.#tx.add(db.delete(table).where(eq(table.id, this.#id)));
    }
    this.#tx.markChanged(topic);
  }
}

/** Returns the same `LocalRecord` each time for one of the loaded ids. */
export type RecordLookup = <Entity extends RecordEntity>(
  entity: Entity,
  id: string,
) => LocalRecord<Entity>;

/** Load each id at most once per transaction: a second load would miss the first one's writes. */
export async function loadRecords(tx: Transaction, ids: string[]): Promise<RecordLookup> {
  const [baseRows, pendingRows] = await tx.db.batch([
    tx.db.select().from(baseRecords).where(isInList(baseRecords.id, ids)),
    tx.db
      .select()
      .from(pendingChanges)
      .where(and(isInList(pendingChanges.entityId, ids), ne(pendingChanges.entity, "content")))
      .orderBy(pendingChanges.sequence),
  ]);
  const bases = new Map(baseRows.map((row) => [`${row.entity}/${row.id}`, row.record]));
  const pending = new Map<string, QueuedChange[]>();
  for (const row of pendingRows) {
    const key = `${row.entity}/${row.entityId}`;
    pending.set(key, [...(pending.get(key) ?? []), row]);
  }
  const records = new Map<string, LocalRecord<RecordEntity>>();
  return <Entity extends RecordEntity>(entity: Entity, id: string) => {
    const key = `${entity}/${id}`;
    if (!records.has(key)) {
      records.set(
        key,
        new LocalRecord<RecordEntity>(
          tx,
          entity,
          id,
          bases.get(key) ?? null,
          pending.get(key) ?? [],
        ),
      );
    }
    return records.get(key) as LocalRecord<Entity>;
  };
}

export async function loadRecord<Entity extends RecordEntity>(
  tx: Transaction,
  entity: Entity,
  id: string,
): Promise<LocalRecord<Entity>> {
  const getRecord = await loadRecords(tx, [id]);
  return getRecord(entity, id);
}
