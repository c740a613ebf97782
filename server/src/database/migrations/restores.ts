import type { Queries } from "../tables";
import { primaryKey, zeroByDefault } from "./columns";

export async function addRestoreColumns({ schema }: Queries): Promise<void> {
  await schema.alterTable("members").addColumn("isPaused", "integer", zeroByDefault).execute();
  await schema.alterTable("serverState").addColumn("restoredEpoch", "text").execute();
  await schema.alterTable("serverState").addColumn("restoredAt", "bigint", zeroByDefault).execute();
}

export async function createRemovalMarkerTable({ schema }: Queries): Promise<void> {
  await schema.createTable("pendingRemovalMarkers").addColumn("key", "text", primaryKey).execute();
}
