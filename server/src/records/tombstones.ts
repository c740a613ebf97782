// A tombstone tells an id that was deleted for good from one that has not arrived yet.
import type { RecordEntity } from "@sheaf/core/records";
import { executeInChunks } from "../database/chunks";
import type { Queries, Tables } from "../database/tables";
import { RequestError } from "../http/errors";

type Tombstone = Tables["tombstones"];

export async function insertTombstones(
  queries: Queries,
  entity: RecordEntity,
  ownerId: string,
  ids: string[],
): Promise<void> {
  await executeInChunks(ids, (chunk) =>
    queries.insertInto("tombstones").values(chunk.map((id) => ({ entity, id, ownerId }))),
  );
}

export function findTombstone(
  queries: Queries,
  entity: RecordEntity,
  id: string,
): Promise<Tombstone | undefined> {
  return queries
    .selectFrom("tombstones")
    .selectAll()
    .where("entity", "=", entity)
    .where("id", "=", id)
    .executeTakeFirst();
}

/** The error for an id that has no record. */
export function createAbsenceError(tombstone: Tombstone | undefined): RequestError {
  return tombstone
    ? new RequestError("gone", "This was deleted for good")
    : new RequestError("missing", "This hasn’t synced yet");
}
