// The browser's own Print command would print the app's frame, and only the blocks in the DOM.
import { listAssetReferences } from "@sheaf/core/assets";
import { readContent } from "@sheaf/core/model";
import type { Highlighter } from "@sheaf/formats/highlight";
import { loadHighlighters, renderPageFragmentSync } from "@sheaf/formats/html/writer";
import { PAGE_NUMBER_RULE, PRINT_STYLESHEET } from "@sheaf/formats/print";
import type { Node } from "prosemirror-model";
import type { EditorContext } from "../context";

const STYLESHEET = `${PRINT_STYLESHEET}${PAGE_NUMBER_RULE}
@media screen { body > .printed-page { display: none; } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
  body > :not(.printed-page) { display: none !important; }
}`;

/** Each loaded image stays in memory until the page closes. */
const MAX_LOADED_IMAGES = 200;

/** The browser doesn't wait for anything asynchronous before it prints, so these load earlier. */
interface PrintResources {
  highlighters: ReadonlyMap<string, Highlighter>;
  /** By asset id. While an element holds an image, another with its URL is complete at once. */
  images: Map<string, HTMLImageElement>;
}

async function loadResources(
  { binding, assets }: EditorContext,
  resources: PrintResources,
): Promise<void> {
  const { blocks, page } = readContent(binding.model);
  const { images } = resources;
  resources.highlighters = await loadHighlighters(blocks).catch(() => resources.highlighters);
  for (const { assetId, kind } of listAssetReferences(blocks, page.cover)) {
    if (kind !== "image" || images.has(assetId) || images.size >= MAX_LOADED_IMAGES) continue;
    const src = await assets.loadImageUrl(assetId).catch(() => null);
    if (src) images.set(assetId, Object.assign(new Image(), { src }));
  }
}

function renderDocument(
  { binding, assets, pages }: EditorContext,
  { highlighters, images }: PrintResources,
): string {
  return renderPageFragmentSync(readContent(binding.model), highlighters, {
    theme: "light",
    resolveAsset: ({ assetId }) => images.get(assetId)?.src ?? assets.getLoadedImageUrl(assetId),
    resolvePage({ documentId }) {
      const summary = pages.getReference(documentId)?.summary;
      return summary ? { ...summary, href: null } : null;
    },
  });
}

/** While the browser prints, replaces the whole window by the whole document. */
export function handleBrowserPrint(context: EditorContext, signal: AbortSignal): void {
  const resources: PrintResources = { highlighters: new Map(), images: new Map() };
  const isVisible = () => context.frame.scroller.checkVisibility({ visibilityProperty: true });
  let preparedDoc: Node | null = null;

  /** A mouse has to leave the page to reach the browser's menu. */
  function preparePrint({ pointerType }: PointerEvent): void {
    const { doc } = context.view.state;
    if (pointerType !== "mouse" || doc === preparedDoc || !isVisible()) return;
    preparedDoc = doc;
    void loadResources(context, resources);
  }

  function showPrintedPage(): void {
    if (!isVisible()) return;
    const section = Object.assign(document.createElement("section"), {
      className: "printed-page",
      innerHTML: `<style>${STYLESHEET}</style>${renderDocument(context, resources)}`,
    });
    document.body.append(section);
    addEventListener("afterprint", () => section.remove(), { once: true });
  }
  document.documentElement.addEventListener("pointerleave", preparePrint, { signal });
  addEventListener("beforeprint", showPrintedPage, { signal });
}
