// What the page, the PDF worker and the build script agree on.
import type { PaperSize, PrintableDocument } from "@sheaf/formats/print";

export interface PdfFont {
  url: string;
  family: string;
  style: "normal" | "italic";
  weight?: number;
  /** The first and last code point of each range that the file covers. */
  ranges?: [number, number][];
}

export interface PdfManifest {
  engineUrl: string;
  fonts: PdfFont[];
}

export type PdfRequest =
  { type: "cacheFiles" } | { type: "render"; printable: PrintableDocument; paperSize: PaperSize };

/** `pdf` is null after "cacheFiles", and if the text has a character that no font covers. */
export type PdfResponse = { pdf: Uint8Array | null } | { errorMessage: string };
