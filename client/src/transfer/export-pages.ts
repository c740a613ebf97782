// Selects the pages of an export, in the order of the tree.
import type { ExportPage } from "@sheaf/formats/exporter";
import { and, isNull } from "drizzle-orm";
import { isInList } from "../database/expressions";
import { documents, spaces } from "../database/schema";
import type { Database } from "../database/store";
import {
  type DocumentItem,
  listDescendants,
  listDocuments,
  requireDocument,
  SIBLING_ORDER,
} from "../documents/queries";

/** Depth first. A page whose parent is neither a root nor in `items`, as in Trash, is left out. */
function listSubtrees(roots: DocumentItem[], items: DocumentItem[]): DocumentItem[] {
  const childrenByParentId = new Map<string | null, DocumentItem[]>();
  for (const item of items) {
    const siblings = childrenByParentId.get(item.parentId) ?? [];
    childrenByParentId.set(item.parentId, siblings);
    siblings.push(item);
  }
  const listSubtree = (item: DocumentItem): DocumentItem[] => [
    item,
    ...(childrenByParentId.get(item.id) ?? []).flatMap(listSubtree),
  ];
  return roots.flatMap(listSubtree);
}

function toExportPage({
  id,
  parentId,
  title,
  dailyDate,
  createdAt,
  updatedAt,
}: DocumentItem): ExportPage {
  return { id, parentId, name: dailyDate ?? title, createdAt, updatedAt };
}

export async function listDocumentPages(
  db: Database,
  documentId: string,
  includesSubPages: boolean,
): Promise<ExportPage[]> {
  const root = await requireDocument(db, documentId);
  const ids = includesSubPages ? (await listDescendants(db, documentId)).map(({ id }) => id) : [];
  const where = and(isInList(documents.id, ids), isNull(documents.deletedAt));
  const items = await listDocuments(db, { where, orderBy: SIBLING_ORDER });
  return listSubtrees([root], items).map(toExportPage);
}

/** Every page that the user can read, except those in Trash and empty daily notes. */
export async function listAllPages(db: Database): Promise<ExportPage[]> {
  const allItems = await listDocuments(db, {
    where: undefined,
    orderBy: [documents.dailyDate, ...SIBLING_ORDER],
  });
  const ids = new Set<string | null>(allItems.map(({ id }) => id));
  const items = allItems.filter(
    ({ deletedAt, kind, blockCount, childCount }) =>
      deletedAt === null && (kind !== "daily" || blockCount + childCount > 0),
  );
  const spaceNames = new Map((await db.select().from(spaces)).map(({ id, name }) => [id, name]));

  function getDirectoryName({ role, kind, spaceId }: DocumentItem): string | undefined {
    if (role !== "owner") return "Shared with me";
    if (kind !== "page") return kind === "daily" ? "Daily notes" : "Templates";
    return spaceNames.size > 1 ? spaceNames.get(spaceId) : undefined;
  }

  const roots = items.filter(({ parentId }) => !ids.has(parentId));
  return listSubtrees(roots, items).map((item) => ({
    ...toExportPage(item),
    directoryName: getDirectoryName(item),
  }));
}
