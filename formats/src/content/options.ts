import type { AssetReference } from "@sheaf/core/assets";
import type { Block, DocumentSummary, DocumentTarget } from "@sheaf/core/blocks";

export type ResolvedImage = { assetId: string; pixelWidth: number; pixelHeight: number };
export type ResolvedFile = { assetId: string; name: string; byteCount: number };

export interface ResolvedLink extends DocumentTarget {
  /** The link's text says more than the page's title, so it stays in front of the mention. */
  keepsText?: boolean;
}

export interface ReadOptions {
  /** A link that resolves becomes a page mention or, alone in its paragraph, a page link. */
  resolveLink?: (href: string, text: string) => ResolvedLink | null;
  /** An image that resolves becomes an image block. Any other reads as its alt text. */
  resolveImage?: (source: string) => ResolvedImage | null;
  /** A link that resolves becomes a file block. */
  resolveFile?: (href: string, text: string) => ResolvedFile | null;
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
  /** For Markdown: stores `svg` as a file and returns its URL. Without it, only text is written. */
  storeWhiteboard?: (svg: string, block: Block) => string;
  /** For Markdown: writes column widths as a comment. */
  keepsColumnWidths?: boolean;
  /** For a PDF: fits whiteboards into this many pixels, with their text as HTML over the SVG. */
  whiteboardWidth?: number;
  /** A trusted URL, so it may be relative. Of an asset that doesn't resolve, only text is shown. */
  resolveAsset?: (reference: AssetReference) => string | null;
}
