import {
  PAPER_SIZES,
  PRINT_MARGIN,
  renderPrintHtml,
  type PaperSize,
  type PrintableDocument,
} from "@sheaf/formats/print";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { readFontRules } from "./print-fonts.native";

const MARGIN_POINTS = PRINT_MARGIN * 0.75;
const PAGE_NUMBER = { size: 8, grayLevel: 0.38 };

/** The system renders PDFs, so there is nothing to download. */
export function cachePdfEngine(): void {}

/** WebKit doesn't print CSS page numbers, so they are drawn onto the finished PDF. */
async function addPageNumbers(bytes: Uint8Array, title: string): Promise<Uint8Array> {
  const { grayscale, PDFDocument, StandardFonts } = await import("@cantoo/pdf-lib");
  const pdf = await PDFDocument.load(bytes);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const { size, grayLevel } = PAGE_NUMBER;
  pdf.setTitle(title);
  pdf.getPages().forEach((page, index, pages) => {
    const label = `${index + 1} / ${pages.length}`;
    const x = (page.getWidth() - font.widthOfTextAtSize(label, size)) / 2;
    page.drawText(label, { x, y: MARGIN_POINTS / 2, font, size, color: grayscale(grayLevel) });
  });
  return pdf.save();
}

async function writePdf(printable: PrintableDocument, paperSize: PaperSize): Promise<File> {
  const { uri } = await printToFileAsync({
    html: renderPrintHtml(printable, paperSize, `<style>${await readFontRules()}</style>`),
    ...PAPER_SIZES[paperSize],
    // For iOS. Android takes its margins from the stylesheet.
    margins: {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    },
  });
  const file = new File(uri);
  await file.write(await addPageNumbers(await file.bytes(), printable.title));
  return file;
}

/** Never null, since the system has a font for every script. */
export async function createPdf(
  printable: PrintableDocument,
  paperSize: PaperSize,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  const file = await writePdf(printable, paperSize);
  const bytes = await file.bytes();
  file.delete();
  if (signal.aborted) throw new Error("Cancelled");
  return bytes;
}

export async function printDocument(
  printable: PrintableDocument,
  paperSize: PaperSize,
): Promise<void> {
  const { uri } = await writePdf(printable, paperSize);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    // iOS rejects with this code when the user closes the print dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
