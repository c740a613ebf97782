// A paused member's device keeps its changes until the owner has confirmed or removed the member.
import type { ChangeResult } from "@sheaf/core/protocol";
import type { Queries } from "../database/tables";
import type { ParsedChange } from "./parse-change";

/** The owners who have yet to confirm one of the user's memberships. */
export async function listAwaitedOwnerIds(queries: Queries, userId: string): Promise<string[]> {
  const rows = await queries
    .selectFrom("members")
    .innerJoin("documents", "documents.id", "documentId")
    .select("ownerId")
    .distinct()
    .where("userId", "=", userId)
    .where("isPaused", "=", 1)
    .execute();
  return rows.map(({ ownerId }) => ownerId);
}

/** The ids in `change` that can name its document or that document's parent. */
function listNamedIds(change: ParsedChange): string[] {
  const fields: Record<string, unknown> = change.entity === "content" ? {} : change.fields;
  return [change.id, fields.documentId, fields.parentId].filter((id) => typeof id === "string");
}

/** Turns "forbidden" into a retry, unless `change` names a document of an owner who isn't awaited. */
export async function deferRefusal(
  queries: Queries,
  awaitedOwnerIds: string[],
  change: ParsedChange,
  result: ChangeResult,
): Promise<ChangeResult> {
  const isForbidden = result.status === "refused" && result.code === "forbidden";
  if (!isForbidden || awaitedOwnerIds.length === 0) return result;
  const unrelatedDocument = await queries
    .selectFrom("documents")
    .select("id")
    .where("id", "in", listNamedIds(change))
    .where("ownerId", "not in", awaitedOwnerIds)
    .executeTakeFirst();
  return unrelatedDocument
    ? result
    : { changeId: result.changeId, status: "retry", code: "blocked" };
}
