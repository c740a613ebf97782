export { createMarkdownExport, type ExportedFile } from "./markdown-archive";
export { writeMarkdownFiles } from "./markdown-files";
export type { ExportPage, ExportSource } from "./types";
export { type MailBody, renderMailBody, renderPrintableDocument } from "./html-documents";
export type { PrintableDocument } from "../print";
