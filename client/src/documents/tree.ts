import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import { documents } from "../database/schema";
import type { Database } from "../database/store";
import { listDocuments, SIBLING_ORDER, type DocumentItem } from "./queries";

export interface TreeQuery {
  /** Null lists what others have shared with the user. */
  spaceId: string | null;
  expandedIds: string[];
  /** The most rows to return. Raise it as the list scrolls. */
  limit: number;
}

export interface TreeRow extends DocumentItem {
  depth: number;
  isExpanded: boolean;
}

export interface Tree {
  rows: TreeRow[];
  hasMore: boolean;
}

/** The pages directly under a parent, or at a space's top level. */
export function isChildOf(parentId: string | null, spaceId: string): SQL | undefined {
  return parentId === null
    ? and(isNull(documents.parentId), eq(documents.spaceId, spaceId), eq(documents.kind, "page"))
    : eq(documents.parentId, parentId);
}

const isSharedRoot = sql`role <> 'owner'
  and not exists (select 1 from documents parent where parent.id = documents.parent_id)`;

/** The visible rows, depth first. The cost follows `limit`, not the number of documents. */
export async function readTree(
  db: Database,
  { spaceId, expandedIds, limit }: TreeQuery,
): Promise<Tree> {
  const expanded = new Set(expandedIds);
  const rows: TreeRow[] = [];

  async function appendLevel(condition: SQL | undefined, depth: number): Promise<void> {
    const items = await listDocuments(db, {
      where: and(condition, isNull(documents.deletedAt)),
      orderBy: SIBLING_ORDER,
      limit: limit + 1 - rows.length,
    });
    for (const item of items) {
      if (rows.length > limit) return;
      const isExpanded = item.childCount > 0 && expanded.has(item.id);
      rows.push({ ...item, depth, isExpanded });
      if (isExpanded) await appendLevel(eq(documents.parentId, item.id), depth + 1);
    }
  }

  await appendLevel(spaceId === null ? isSharedRoot : isChildOf(null, spaceId), 0);
  return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
}
