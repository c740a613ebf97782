// The browser's own Print command would print the app's frame, and only the blocks in the DOM.
import { readContent } from "@sheaf/core/model";
import { renderPageFragmentSync } from "@sheaf/formats/html/writer";
import { PAGE_NUMBER_RULE, PRINT_STYLESHEET } from "@sheaf/formats/print";
import type { EditorContext } from "../context";

const STYLESHEET = `${PRINT_STYLESHEET}${PAGE_NUMBER_RULE}
@media screen { body > .printed-page { display: none; } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
  body > :not(.printed-page) { display: none !important; }
}`;

/** The browser doesn't wait for anything asynchronous, so this uses only what is loaded. */
function renderDocument({ binding, assets, pages }: EditorContext): string {
  return renderPageFragmentSync(readContent(binding.model), {
    theme: "light",
    resolveAsset: ({ assetId }) => assets.getLoadedImageUrl(assetId),
    resolvePage({ documentId }) {
      const summary = pages.getReference(documentId)?.summary;
      return summary ? { ...summary, href: null } : null;
    },
  });
}

/** While the browser prints, replaces the whole window by the whole document. */
export function handleBrowserPrint(context: EditorContext, signal: AbortSignal): void {
  function showPrintedPage(): void {
    if (!context.frame.scroller.checkVisibility({ visibilityProperty: true })) return;
    const section = Object.assign(document.createElement("section"), {
      className: "printed-page",
      innerHTML: `<style>${STYLESHEET}</style>${renderDocument(context)}`,
    });
    document.body.append(section);
    addEventListener("afterprint", () => section.remove(), { once: true });
  }
  addEventListener("beforeprint", showPrintedPage, { signal });
}
