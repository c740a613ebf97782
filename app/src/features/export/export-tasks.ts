import type { Client, DocumentExportRequest, ExportRequest, ExportResult } from "@sheaf/client";
import { getLocalDate } from "@sheaf/core/dates";
import type { ExportedFile } from "@sheaf/formats/exporter";
import type { PaperSize } from "@sheaf/formats/print";
import { mailAttachment, mailBody } from "./mail";
import { createPdf, printDocument } from "./paper";
import { saveExportedFile } from "./save-export";

export interface ExportJob {
  exports: Client["exports"];
  request: ExportRequest;
  signal: AbortSignal;
  /** Rejects if the user has cancelled, and tells them of any files that were left out. */
  takeOutput<Output>(result: Promise<ExportResult<Output>>): Promise<Output>;
  showNotice(message: string): void;
}

interface DocumentSettings extends Pick<DocumentExportRequest, "documentId" | "includesSubPages"> {
  paperSize: PaperSize;
}

export type ExportTask = (job: ExportJob) => Promise<void>;

export const exportEverything: ExportTask = async ({ exports, request, takeOutput }) => {
  const name = `Sheaf export ${getLocalDate(Date.now())}`;
  await saveExportedFile(await takeOutput(exports.createArchive({ ...request, name })));
};

export function createDocumentTasks({
  paperSize,
  ...scope
}: DocumentSettings): Record<"markdown" | "pdf" | "print" | "mailPdf" | "mailText", ExportTask> {
  const renderPrintable = ({ exports, request, takeOutput }: ExportJob) =>
    takeOutput(exports.renderPrintable({ ...request, ...scope }));

  async function deliverPdf(
    job: ExportJob,
    deliver: (file: ExportedFile, title: string) => Promise<void>,
  ): Promise<void> {
    const printable = await renderPrintable(job);
    const pdf = await createPdf(printable, paperSize, job.signal);
    if (pdf) {
      const file = {
        name: `${printable.fileStem}.pdf`,
        mediaType: "application/pdf",
        chunks: [pdf],
      };
      return deliver(file, printable.title);
    }
    job.showNotice("This page needs your browser’s fonts. Choose “Save as PDF” to keep it");
    await printDocument(printable, paperSize);
  }

  return {
    markdown: async ({ exports, request, takeOutput }) =>
      saveExportedFile(await takeOutput(exports.createMarkdown({ ...request, ...scope }))),
    pdf: (job) => deliverPdf(job, saveExportedFile),
    print: async (job) => printDocument(await renderPrintable(job), paperSize),
    mailPdf: (job) => deliverPdf(job, mailAttachment),
    mailText: async ({ exports, request, takeOutput }) =>
      mailBody(await takeOutput(exports.renderMailBody({ ...request, ...scope }))),
  };
}
