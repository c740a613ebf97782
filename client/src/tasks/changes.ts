import type { ProjectionDelta } from "@sheaf/core/blocks";
import { and, eq } from "drizzle-orm";
import { isInList } from "../database/expressions";
import { blocks } from "../database/schema";
import type { Database } from "../database/store";

/** Whether an edit touches a checklist item, so that other typing reruns no task query. */
export async function changesTasks(
  db: Database,
  documentId: string,
  { changedRows, removedBlockIds }: ProjectionDelta,
): Promise<boolean> {
  if (changedRows.some(({ type }) => type === "checklist")) return true;
  const blockIds = [...changedRows.map(({ id }) => id), ...removedBlockIds];
  const wasTask = and(
    eq(blocks.documentId, documentId),
    isInList(blocks.id, blockIds),
    eq(blocks.type, "checklist"),
  );
  return (await db.$count(blocks, wasTask)) > 0;
}
