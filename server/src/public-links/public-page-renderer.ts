import { createHash } from "node:crypto";
import { listAssetReferences, type AssetAddress, type AssetKind } from "@sheaf/core/assets";
import {
  DEFAULT_PAGE_PROPS,
  getBlockText,
  type Block,
  type DocumentContent,
} from "@sheaf/core/blocks";
import { findLinkedDocumentIds } from "@sheaf/core/model";
import { getPublicPath } from "@sheaf/core/protocol";
import { renderPageHtml } from "@sheaf/formats/html";
import { PAGE_STYLESHEET } from "@sheaf/formats/page";
import { LRUCache } from "lru-cache";
import { executeInChunks } from "../database/chunks";
import { loadSubtree, parseSummary } from "../documents/tree";
import type { Services } from "../services";
import { MEGABYTE } from "../settings/tuning";
import type { PublicPage } from "./public-access";

const CACHE_SIZE = 32 * MEGABYTE;
const STYLESHEET_HASH = createHash("sha256").update(PAGE_STYLESHEET).digest("base64url");

export const STYLESHEET_PATH = "/p/page.css";

const HEAD_OPTIONS = {
  stylesheetHref: `${STYLESHEET_PATH}?${STYLESHEET_HASH}`,
  headHtml:
    '<link rel="stylesheet" href="/fonts/fonts.css"><link rel="icon" href="/icons/logo.svg"><meta property="og:site_name" content="Sheaf">',
};

export interface PublicAsset extends AssetAddress {
  kind: AssetKind;
  fileName?: string;
}

interface DecodedDocument {
  content: DocumentContent;
  linkedIds: Set<string>;
}

export function renderMessagePage(title: string, message: string): Promise<string> {
  const blocks: Block[] = [{ type: "paragraph", props: {}, runs: [{ insert: message }] }];
  return renderPageHtml({ title, page: DEFAULT_PAGE_PROPS, blocks }, HEAD_OPTIONS);
}

/** Each cache key holds everything that its value depends on, so no entry is ever stale. */
export class PublicPageRenderer {
  private readonly htmlCache = new LRUCache<string, string>({
    maxSize: CACHE_SIZE,
    sizeCalculation: (html, key) => html.length + key.length,
  });
  private readonly documentCache = new LRUCache<string, DecodedDocument, string>({
    maxSize: CACHE_SIZE,
    sizeCalculation: ({ content }) => JSON.stringify(content).length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context }) => this.decodeDocument(context),
  });

  constructor(private readonly services: Services) {}

  async renderPage(page: PublicPage): Promise<string> {
    const { token, documentId } = page;
    const { content, linkedIds } = await this.loadDocument(page);
    const relatedPages = await this.loadRelatedPages(page, linkedIds);
    const key = JSON.stringify([page, relatedPages]);
    const cachedHtml = this.htmlCache.get(key);
    if (cachedHtml) return cachedHtml;

    const children = relatedPages.filter(({ parentId }) => parentId === documentId);
    const childLinks = children
      .filter(({ id }) => !linkedIds.has(id))
      .map(({ id }): Block => ({ type: "page_link", props: { documentId: id }, runs: null }));
    const pagesById = new Map(
      relatedPages.map((row) => [
        row.id,
        { title: "", ...parseSummary(row), href: getPublicPath(token, row.id) },
      ]),
    );
    const html = await renderPageHtml(
      { ...content, blocks: [...content.blocks, ...childLinks] },
      {
        ...HEAD_OPTIONS,
        hasLeaves: children.length > 0,
        resolvePage: (target) => pagesById.get(target.documentId) ?? null,
        resolveAsset: ({ assetId }) => `${getPublicPath(token, documentId)}/assets/${assetId}`,
      },
    );
    this.htmlCache.set(key, html);
    return html;
  }

  /** Null unless the page shows the asset now. */
  async findAsset(page: PublicPage, assetId: string): Promise<PublicAsset | null> {
    const { content } = await this.loadDocument(page);
    const blocks = content.blocks.filter(({ props }) => props.assetId === assetId);
    const references = listAssetReferences(blocks, content.page.cover);
    const reference = references.find((candidate) => candidate.assetId === assetId);
    if (!reference) return null;
    return { ...reference, documentId: page.documentId, fileName: blocks.map(getBlockText)[0] };
  }

  private loadDocument({ documentId, contentRevision }: PublicPage): Promise<DecodedDocument> {
    return this.documentCache.forceFetch(`${documentId}/${contentRevision}`, {
      context: documentId,
    });
  }

  private async decodeDocument(documentId: string): Promise<DecodedDocument> {
    const { queries } = this.services.database;
    const rows = await queries
      .selectFrom("snapshots")
      .select("data")
      .where("documentId", "=", documentId)
      .unionAll(queries.selectFrom("updates").select("data").where("documentId", "=", documentId))
      .execute();
    const content = await this.services.compactor.decodeContent(rows.map(({ data }) => data));
    return { content, linkedIds: new Set(content.blocks.flatMap(findLinkedDocumentIds)) };
  }

  /** The children and link targets of `page` that its token opens too. */
  private async loadRelatedPages(page: PublicPage, linkedIds: Set<string>) {
    if (!page.includesSubPages) return [];
    const {
      database: { queries },
      compactor,
    } = this.services;
    const subtree = await loadSubtree(queries, page.rootId);
    const ids = subtree
      .filter(({ id, parentId }) => parentId === page.documentId || linkedIds.has(id))
      .map(({ id }) => id);
    if (ids.length === 0) return [];

    // Links show current titles, which only a compaction projects.
    await compactor.compactDocuments(ids);
    const rows = await executeInChunks(ids, (chunk) =>
      queries
        .selectFrom("documents")
        .select(["id", "parentId", "sortKey", "summary"])
        .where("id", "in", chunk)
        .where("isInTrash", "=", 0),
    );
    return rows.sort((first, second) =>
      `${first.sortKey} ${first.id}` < `${second.sortKey} ${second.id}` ? -1 : 1,
    );
  }
}
