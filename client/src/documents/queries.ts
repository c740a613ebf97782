import type { DocumentSummary } from "@sheaf/core/blocks";
import { isSharedRootUnder, type Role } from "@sheaf/core/permissions";
import type { DocumentRecord } from "@sheaf/core/records";
import { eq, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { ClientError } from "../api";
import { documents, type DocumentRow } from "../database/schema";
import type { Database } from "../database/store";

/** A document as lists show it. */
export interface DocumentItem extends Omit<DocumentRecord, "version">, DocumentSummary {
  role: Role;
  updatedAt: number;
  /** When this device last opened it, or 0. */
  openedAt: number;
  /** Direct sub-pages outside Trash. */
  childCount: number;
}

export interface DocumentWithPath extends DocumentItem {
  /** The ancestors that the user can read, outermost first. */
  path: DocumentItem[];
  /** It or one of its ancestors is trashed. */
  isInTrash: boolean;
  /** The user can't edit its parent. */
  isSharedRoot: boolean;
}

const ITEM_COLUMNS = {
  id: documents.id,
  spaceId: documents.spaceId,
  ownerId: documents.ownerId,
  parentId: documents.parentId,
  kind: documents.kind,
  dailyDate: documents.dailyDate,
  sortKey: documents.sortKey,
  deletedAt: documents.deletedAt,
  createdAt: documents.createdAt,
  role: documents.role,
  updatedAt: documents.updatedAt,
  openedAt: documents.openedAt,
  title: documents.title,
  icon: documents.icon,
  cover: documents.cover,
  style: documents.style,
  blockCount: documents.blockCount,
  preview: documents.preview,
  childCount: sql<number>`(select count(*) from documents child
    where child.parent_id = documents.id and child.deleted_at is null)`,
};

export const SIBLING_ORDER = [documents.sortKey, documents.id];

interface DocumentFilter {
  where: SQL | undefined;
  orderBy?: (SQL | SQLiteColumn)[];
  limit?: number;
}

export async function listDocuments(
  db: Database,
  { where, orderBy = [], limit = -1 }: DocumentFilter,
): Promise<DocumentItem[]> {
  return db
    .select(ITEM_COLUMNS)
    .from(documents)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function findDocumentRow(db: Database, id: string): Promise<DocumentRow | undefined> {
  const [row] = await db.select().from(documents).where(eq(documents.id, id));
  return row;
}

/** In the order of `ids`, without those that the device doesn't have. */
export async function readDocumentsWithPaths(
  db: Database,
  ids: string[],
): Promise<DocumentWithPath[]> {
  const items = await listDocuments(db, {
    where: sql`${documents.id} in (with recursive ancestry(id) as (
      select value from json_each(${JSON.stringify(ids)})
      union select parent_id from documents join ancestry using (id)
    ) select id from ancestry)`,
  });
  const itemsById = new Map<string | null, DocumentItem>(items.map((item) => [item.id, item]));
  return ids.flatMap((id) => {
    const item = itemsById.get(id);
    if (!item) return [];
    const ancestry = [item];
    // Between two feed pages, the parents can form a cycle.
    let parent = itemsById.get(item.parentId);
    while (parent && !ancestry.includes(parent)) {
      ancestry.unshift(parent);
      parent = itemsById.get(parent.parentId);
    }
    return {
      ...item,
      spaceId: (ancestry[0] ?? item).spaceId,
      path: ancestry.slice(0, -1),
      isInTrash: ancestry.some((each) => each.deletedAt !== null),
      isSharedRoot: isSharedRootUnder(ancestry.at(-2)),
    };
  });
}

export async function requireDocument(db: Database, id: string): Promise<DocumentWithPath> {
  const [document] = await readDocumentsWithPaths(db, [id]);
  if (!document) throw new ClientError("gone", "This page is no longer available");
  return document;
}

interface Descendant {
  id: string;
  /** 1 for a direct sub-page. */
  depth: number;
}

/** Parents before their children, trashed ones included. */
export async function listDescendants(db: Database, id: string): Promise<Descendant[]> {
  const rows = await db.values<[string, number]>(sql`with recursive subtree(id, depth) as (
    select id, 1 from documents where parent_id = ${id}
    union all select documents.id, depth + 1 from documents join subtree on parent_id = subtree.id
    where documents.id <> ${id}
  ) select id, depth from subtree`);
  return rows.map(([descendantId, depth]) => ({ id: descendantId, depth }));
}
