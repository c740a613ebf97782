// A restore rolls the database back, so a deleted account or a removed member is also recorded
// outside it, as an empty file in the file store.
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createId } from "@sheaf/core/ids";
import { splitIntoChunks } from "@sheaf/core/sequences";
import type { FileStore } from "../assets/file-store";
import type { Queries } from "../database/tables";
import type { Services } from "../services";

const CONCURRENT_LOOKUPS = 16;

/** A user or a member. */
interface RemovableRow {
  id: string;
  createdAt: number;
}

/** `createdAt` tells a deleted user from a later one to whom a restored server gave the same id. */
function getMarkerKey({ id, createdAt }: RemovableRow): string {
  return `${id}.${createdAt}.removed`;
}

/** Call in the removal's transaction, so that no marker is written if it rolls back. */
export async function queueRemovalMarker(queries: Queries, row: RemovableRow): Promise<void> {
  await queries
    .insertInto("pendingRemovalMarkers")
    .values({ key: getMarkerKey(row) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function putMarker(fileStore: FileStore, key: string): Promise<void> {
  const spoolPath = join(fileStore.spoolDirectory, createId());
  await mkdir(fileStore.spoolDirectory, { recursive: true });
  await writeFile(spoolPath, "");
  await fileStore.put(key, spoolPath).finally(() => rm(spoolPath, { force: true }));
}

/** Never throws, since the removals are committed. Maintenance retries what failed. */
export async function writeRemovalMarkers({
  database: { queries },
  fileStore,
  logger,
}: Services): Promise<void> {
  try {
    const markers = await queries.selectFrom("pendingRemovalMarkers").select("key").execute();
    for (const { key } of markers) {
      await putMarker(fileStore, key);
      await queries.deleteFrom("pendingRemovalMarkers").where("key", "=", key).execute();
    }
  } catch (error) {
    logger.warn({ err: error }, "Writing a removal marker failed");
  }
}

async function hasMarker(fileStore: FileStore, row: RemovableRow): Promise<boolean> {
  const stream = await fileStore.get(getMarkerKey(row));
  await stream?.cancel();
  return stream !== null;
}

export async function filterRemovedRows<Row extends RemovableRow>(
  fileStore: FileStore,
  rows: Row[],
): Promise<Row[]> {
  const removedRows: Row[] = [];
  for (const chunk of splitIntoChunks(rows, CONCURRENT_LOOKUPS)) {
    const areRemoved = await Promise.all(chunk.map((row) => hasMarker(fileStore, row)));
    removedRows.push(...chunk.filter((_row, index) => areRemoved[index]));
  }
  return removedRows;
}
