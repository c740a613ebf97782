// A page's collaborators are the addresses invited to it or to one of its ancestors.
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { COLLABORATOR_LIMIT_MESSAGE } from "@sheaf/core/plans";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";
import { readPlan } from "./plans";

/** By document id, for the owner's pages with members of their own. No other page has more. */
export async function countCollaborators(
  queries: Queries,
  ownerId: string,
): Promise<Map<string, number>> {
  const rows = await queries
    .withRecursive("lineage(sharedId, id)", (builder) =>
      builder
        .selectFrom("users")
        .innerJoin("members", "members.email", "users.email")
        .select(["documentId as sharedId", "documentId as id"])
        .where("users.id", "=", ownerId)
        .where("role", "=", "owner")
        .unionAll(
          builder
            .selectFrom("lineage")
            .innerJoin("documents", "documents.id", "lineage.id")
            .innerJoin("documents as parents", "parents.id", "documents.parentId")
            .select(["sharedId", "parents.id"]),
        ),
    )
    .selectFrom("lineage")
    .innerJoin("members", "members.documentId", "lineage.id")
    .select(({ fn }) => ["sharedId", fn.count<number>("email").distinct().as("count")])
    .where("role", "!=", "owner")
    .groupBy("sharedId")
    .execute();
  return new Map(rows.map(({ sharedId, count }) => [sharedId, count]));
}

/**
 * Runs `change`, and throws if it added collaborators to a page past the owner's limit. A page
 * that is already past it, as after Pro has ended, keeps its collaborators.
 */
export async function enforceCollaboratorLimit<Result>(
  queries: Queries,
  ownerId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  const limit = PLAN_LIMITS[await readPlan(queries, ownerId)].collaboratorsPerDocument;
  if (limit === Infinity) return change();
  const previousCounts = await countCollaborators(queries, ownerId);
  const result = await change();
  for (const [documentId, count] of await countCollaborators(queries, ownerId)) {
    if (count > Math.max(limit, previousCounts.get(documentId) ?? 0)) {
      throw new RequestError("collaborator_limit", COLLABORATOR_LIMIT_MESSAGE);
    }
  }
  return result;
}
