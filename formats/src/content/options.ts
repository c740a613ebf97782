import type { DocumentSummary, DocumentTarget } from "@sheaf/core/blocks";

export interface ReadOptions {
  /** A link that resolves becomes a page mention or, alone in its paragraph, a page link. */
  resolveLink?: (href: string, text: string) => DocumentTarget | null;
}

/** What the output may reveal of a linked page. */
export interface ResolvedPage extends Partial<DocumentSummary> {
  title: string;
  /** Trusted, so it may be relative. Null leaves the title unlinked. */
  href: string | null;
}

export interface WriteOptions {
  /** Of a page that doesn't resolve, the output shows only `UNAVAILABLE_PAGE_TITLE`. */
  resolvePage?: (target: DocumentTarget) => ResolvedPage | null;
}
