import type { Queries } from "../tables";
import { zeroByDefault } from "./columns";

export async function addRestoreColumns({ schema }: Queries): Promise<void> {
  await schema.alterTable("members").addColumn("isPaused", "integer", zeroByDefault).execute();
  await schema.alterTable("serverState").addColumn("restoredEpoch", "text").execute();
  await schema.alterTable("serverState").addColumn("restoredAt", "bigint", zeroByDefault).execute();
}
