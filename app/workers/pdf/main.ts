// Answers one request, and is then terminated.
import initializeEngine from "takumi-pdf/no-init";
import type { PdfRequest, PdfResponse } from "../../src/features/export/pdf-protocol";
import { cacheAllFiles, readCachedFile, readManifest } from "./file-cache";
import { convertImages } from "./images";
import { renderPdf } from "./render-pdf";

async function handleRequest(request: PdfRequest): Promise<PdfResponse> {
  const manifest = await readManifest();
  if (request.type === "cacheFiles") {
    await cacheAllFiles(manifest);
    return { pdf: null };
  }
  const { printable, paperSize } = request;
  await initializeEngine({ module_or_path: await readCachedFile(manifest.engineUrl) });
  const bodyHtml = await convertImages(printable.bodyHtml).catch(() => {
    throw new Error("An image on this page is damaged. Remove it, or use Print");
  });
  return {
    pdf: await renderPdf({ ...printable, bodyHtml }, paperSize, manifest.fonts, readCachedFile),
  };
}

self.onmessage = async ({ data }: MessageEvent<PdfRequest>) => {
  self.postMessage(
    await handleRequest(data).catch((error: Error) => ({ errorMessage: error.message })),
  );
};
