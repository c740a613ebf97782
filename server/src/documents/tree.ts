import type { DocumentSummary } from "@sheaf/core/blocks";
import type { Role } from "@sheaf/core/permissions";
import type { DocumentRecord } from "@sheaf/core/records";
import type { Queries, Tables } from "../database/tables";

export type DocumentRow = Tables["documents"];
export type DocumentWithRole = DocumentRow & { role: Role | null };
type TreeNode = Pick<DocumentRow, "id" | "parentId" | "depth" | "deletedAt">;

const NODE_COLUMNS = [
  "documents.id",
  "documents.parentId",
  "documents.depth",
  "documents.deletedAt",
] as const;

export function presentDocument(row: DocumentRecord): DocumentRecord {
  const {
    id,
    version,
    spaceId,
    ownerId,
    parentId,
    kind,
    dailyDate,
    sortKey,
    deletedAt,
    createdAt,
  } = row;
  return {
    id,
    version,
    spaceId,
    ownerId,
    parentId,
    kind,
    dailyDate,
    sortKey,
    deletedAt,
    createdAt,
  };
}

export function parseSummary({ summary }: Pick<DocumentRow, "summary">): DocumentSummary | null {
  return summary === null ? null : (JSON.parse(summary) as DocumentSummary);
}

/** The document, with the role that `userId` has on it. */
export function findDocument(
  queries: Queries,
  userId: string,
  documentId: string,
): Promise<DocumentWithRole | undefined> {
  return queries
    .selectFrom("documents")
    .leftJoin("access", (join) =>
      join.onRef("access.documentId", "=", "documents.id").on("access.userId", "=", userId),
    )
    .selectAll("documents")
    .select("access.role")
    .where("documents.id", "=", documentId)
    .executeTakeFirst();
}

const JOIN_COLUMNS = {
  descendants: ["documents.parentId", "nodes.id"],
  ancestors: ["documents.id", "nodes.parentId"],
} as const;

function loadNodes(
  queries: Queries,
  startId: string,
  direction: keyof typeof JOIN_COLUMNS,
): Promise<TreeNode[]> {
  const [documentColumn, nodeColumn] = JOIN_COLUMNS[direction];
  return queries
    .withRecursive("nodes", (builder) =>
      builder
        .selectFrom("documents")
        .select(NODE_COLUMNS)
        .where("id", "=", startId)
        .unionAll(
          builder
            .selectFrom("nodes")
            .innerJoin("documents", documentColumn, nodeColumn)
            .select(NODE_COLUMNS),
        ),
    )
    .selectFrom("nodes")
    .selectAll()
    .orderBy("depth")
    .execute();
}

/** The document `rootId` and its descendants, parents first. */
export function loadSubtree(queries: Queries, rootId: string): Promise<TreeNode[]> {
  return loadNodes(queries, rootId, "descendants");
}

/** The document `documentId` and its ancestors, parents first. */
export function loadAncestry(queries: Queries, documentId: string): Promise<TreeNode[]> {
  return loadNodes(queries, documentId, "ancestors");
}
