import {
  PAGE_NUMBER_STYLE,
  type PaperSize,
  PRINT_MARGIN,
  type PrintableDocument,
} from "@sheaf/formats/print";
import { adaptMarkup, PDF_STYLESHEET } from "@sheaf/formats/print/pdf";
import { render } from "takumi-pdf/no-init";
import type { PdfFont } from "../../src/features/export/pdf-protocol";

const FOOTER_HTML = `<div style="width: 100%; padding-bottom: 12px; text-align: center; ${PAGE_NUMBER_STYLE}"><span class="pageNumber"></span> / <span class="totalPages"></span></div>`;

/** The three fonts draw many Han characters differently, so the text's language goes first. */
function listFallbackFamilies(html: string): string[] {
  const hanFamilies = new Set<string>();
  if (/\p{Script=Hiragana}|\p{Script=Katakana}/u.test(html)) hanFamilies.add("Noto Sans JP");
  hanFamilies.add("Noto Sans SC").add("Noto Sans JP").add("Noto Sans KR");
  return ["Inter", "Twemoji", "Noto Sans Arabic", "Noto Sans Hebrew", ...hanFamilies];
}

/** The engine must be initialised. Null if the text has a character that no font covers. */
export async function renderPdf(
  { title, bodyHtml }: PrintableDocument,
  paperSize: PaperSize,
  fonts: readonly PdfFont[],
  readFile: (url: string) => Promise<ArrayBuffer>,
): Promise<Uint8Array | null> {
  // The engine slants a missing italic backwards, so the fallback fonts stay upright instead.
  const faces = fonts.flatMap((font): PdfFont[] =>
    font.ranges ? [font, { ...font, style: "italic" }] : [font],
  );
  try {
    return await render(adaptMarkup(bodyHtml), {
      size: paperSize,
      margin: PRINT_MARGIN,
      footer: FOOTER_HTML,
      css: PDF_STYLESHEET,
      fonts: faces.map(({ url, family, ...face }, index) => ({
        ...face,
        key: `${url} ${face.style}`,
        // The weights and styles of one subset share a name.
        name: `${family} ${face.ranges?.slice(0, 3).join()}`,
        subsetOf: family,
        // As in CSS, a later subset is tried first.
        subsetRank: faces.length - index,
        data: () => readFile(url),
      })),
      fontFamilies: listFallbackFamilies(bodyHtml),
      metadata: { title, creator: "Sheaf" },
      outline: true,
      uncoveredText: "error",
    });
  } catch (error) {
    if (/no registered font/i.test(String(error))) return null;
    throw error;
  }
}
