import {
  PAGE_NUMBER_RULE,
  renderPrintHtml,
  type PaperSize,
  type PrintableDocument,
} from "@sheaf/formats/print";
import { createWorker } from "../../platform/browser/build";
import type { PdfRequest, PdfResponse } from "./pdf-protocol";

const FRAME_ID = "print-frame";
const HEAD_HTML = `<link rel="stylesheet" href="/fonts/fonts.css"><style>${PAGE_NUMBER_RULE}</style>`;

/** The engine can't be interrupted and never frees memory, so each request has its own worker. */
async function runWorker(request: PdfRequest, signal?: AbortSignal): Promise<Uint8Array | null> {
  const worker = createWorker("pdf");
  try {
    return await new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(signal.reason));
      worker.onerror = () => reject(new Error("PDF export couldn’t start. Reload, or use Print"));
      worker.onmessage = ({ data }: MessageEvent<PdfResponse>) =>
        "pdf" in data ? resolve(data.pdf) : reject(new Error(data.errorMessage));
      worker.postMessage(request);
    });
  } finally {
    worker.terminate();
  }
}

/** Starts once the app itself is cached. After a failure, it continues on the next connection. */
export function cachePdfEngine(): void {
  navigator.serviceWorker?.ready
    .then(() => navigator.locks.request("pdf-cache", () => runWorker({ type: "cacheFiles" })))
    .catch(() => addEventListener("online", cachePdfEngine, { once: true }));
}

/** Null if the engine lacks a font for the text. */
export function createPdf(
  printable: PrintableDocument,
  paperSize: PaperSize,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  return runWorker({ type: "render", printable, paperSize }, signal);
}

export async function printDocument(
  printable: PrintableDocument,
  paperSize: PaperSize,
): Promise<void> {
  // Mobile browsers keep reading a frame after `print` returns, so it stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: "Printed page",
    srcdoc: renderPrintHtml(printable, paperSize, HEAD_HTML),
  });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}
