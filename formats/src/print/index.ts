// The paper that printing and PDFs share.
import { COLORS } from "@sheaf/core/tokens";
import { renderElement, renderTextElement } from "../html/writer/markup";
import { PAGE_STYLESHEET } from "../page";

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export type PaperSize = keyof typeof PAPER_SIZES;

/** In CSS pixels, on every side. */
export const PRINT_MARGIN = 64;
/** In CSS pixels. It fits between the margins of either paper. */
export const PRINT_CONTENT_WIDTH = 660;
/** In CSS pixels. A taller image is scaled down, so that it fits a page with its caption. */
export const PRINT_IMAGE_HEIGHT = 720;
export const PAGE_NUMBER_STYLE = `font-family: Inter, sans-serif; font-size: 11px; color: ${COLORS.light.ink3};`;
export const PAGE_NUMBER_RULE = `@page { @bottom-center { content: counter(page) " / " counter(pages); ${PAGE_NUMBER_STYLE} } }`;

export interface PrintableDocument {
  title: string;
  /** The title as a safe file name, without an extension. */
  fileStem: string;
  /** A `.printed-page` section for each page. */
  bodyHtml: string;
}

export const PRINT_STYLESHEET = `${PAGE_STYLESHEET}
.printed-page + .printed-page { break-before: page; }
.printed-page .page-paper { padding: 0; }
.printed-page figure img { max-height: ${PRINT_IMAGE_HEIGHT}px; object-fit: contain; }`;

/** A complete document for a browser engine. `headHtml` is trusted, and loads the fonts. */
export function renderPrintHtml(
  { title, bodyHtml }: PrintableDocument,
  paperSize: PaperSize,
  headHtml: string,
): string {
  const stylesheet = `${PRINT_STYLESHEET}
body { margin: 0; }
@page { size: ${paperSize}; margin: ${PRINT_MARGIN}px; }`;
  const head = `<meta charset="utf-8">${renderTextElement("title", {}, title)}${headHtml}<style>${stylesheet}</style>`;
  return `<!doctype html><html>${renderElement("head", {}, head)}${renderElement("body", {}, bodyHtml)}</html>`;
}
