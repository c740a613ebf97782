import type { PageReference } from "@sheaf/core/editor-messages";
import { LIMITS } from "@sheaf/core/limits";
import { isAllowed } from "@sheaf/core/permissions";
import { and, desc, eq, gt, isNotNull, isNull, ne } from "drizzle-orm";
import type { ClientContext } from "../context";
import { isOutsideTrash } from "../database/expressions";
import { blocks, documents, links } from "../database/schema";
import type { Database } from "../database/store";
import { listFavouriteIds } from "../preferences/preference-service";
import {
  listDocuments,
  readDocumentsWithPaths,
  SIBLING_ORDER,
  type DocumentItem,
  type DocumentWithPath,
} from "./queries";
import { readTree, type Tree, type TreeQuery } from "./tree";

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_BACKLINKS = 200;

export interface TrashItem extends DocumentWithPath {
  daysLeft: number;
}

interface Backlink {
  document: DocumentItem;
  /** The first block that links, and its text. */
  blockId: string;
  text: string;
}

/** The lists of pages that screens show. Each depends on the topic "documents". */
export class ListService {
  readonly #context: ClientContext;
  readonly #db: Database;

  constructor(context: ClientContext) {
    this.#context = context;
    this.#db = context.store.db;
  }

  async getTree(query: TreeQuery): Promise<Tree> {
    return readTree(this.#db, query);
  }

  async getChildren(parentId: string): Promise<DocumentItem[]> {
    return listDocuments(this.#db, {
      where: and(eq(documents.parentId, parentId), isNull(documents.deletedAt)),
      orderBy: SIBLING_ORDER,
    });
  }

  /** Last edited or opened first, across spaces. Previews also follow the topic "blocks". */
  async getRecent(limit: number): Promise<DocumentItem[]> {
    const isListed = and(ne(documents.kind, "template"), isOutsideTrash(documents.id));
    const items = new Map<string, DocumentItem>();
    for (const time of [documents.updatedAt, documents.openedAt]) {
      const where = and(isListed, gt(time, 0));
      const newest = await listDocuments(this.#db, { where, orderBy: [desc(time)], limit });
      for (const item of newest) items.set(item.id, item);
    }
    const getTime = (item: DocumentItem) => Math.max(item.updatedAt, item.openedAt);
    return [...items.values()].sort((a, b) => getTime(b) - getTime(a)).slice(0, limit);
  }

  /** In the order they were added. Also follows the topic "preferences". */
  async getFavourites(): Promise<DocumentItem[]> {
    const favourites = await readDocumentsWithPaths(this.#db, await listFavouriteIds(this.#db));
    return favourites.filter((document) => !document.isInTrash);
  }

  /** The trashed roots that the user may restore, newest first. */
  async getTrash(): Promise<TrashItem[]> {
    const roots = await this.#db
      .select({ id: documents.id })
      .from(documents)
      .where(isNotNull(documents.deletedAt))
      .orderBy(desc(documents.deletedAt));
    const items = await readDocumentsWithPaths(
      this.#db,
      roots.map(({ id }) => id),
    );
    const now = this.#context.clock.now();
    return items
      .filter((item) => isAllowed(item.role, "trash", { isSharedRoot: item.isSharedRoot }))
      .map((item) => {
        const ageDays = Math.max(Math.floor((now - (item.deletedAt ?? now)) / DAY_MS), 0);
        return { ...item, daysLeft: Math.max(LIMITS.trashRetentionDays - ageDays, 0) };
      });
  }

  /** The other pages that link to this one. */
  async getBacklinks(targetId: string): Promise<Backlink[]> {
    const rows = await this.#db
      .select({ documentId: blocks.documentId, blockId: blocks.id, text: blocks.text })
      .from(links)
      .innerJoin(blocks, eq(blocks.rowId, links.blockRowId))
      .where(
        and(
          eq(links.targetId, targetId),
          ne(blocks.documentId, targetId),
          isOutsideTrash(blocks.documentId),
        ),
      )
      .orderBy(desc(blocks.sortKey));
    const firstRows = new Map(rows.map((row) => [row.documentId, row]));
    const sources = await readDocumentsWithPaths(
      this.#db,
      [...firstRows.keys()].slice(0, MAX_BACKLINKS),
    );
    return sources
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .flatMap((document) => {
        const row = firstRows.get(document.id);
        return row ? { document, blockId: row.blockId, text: row.text } : [];
      });
  }

  /** What the editor shows for links to these pages. */
  async getReferences(ids: string[]): Promise<PageReference[]> {
    const found = new Map(
      (await readDocumentsWithPaths(this.#db, ids)).map((item) => [item.id, item]),
    );
    return ids.map((id) => {
      const document = found.get(id);
      if (!document) return { id, status: "unavailable", summary: null };
      const { title, icon, cover, style, blockCount, preview, isInTrash } = document;
      const summary = { title, icon, cover, style, blockCount, preview };
      return { id, status: isInTrash ? "trashed" : "available", summary };
    });
  }
}
