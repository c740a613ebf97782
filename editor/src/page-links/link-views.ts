import { getCoverAssetId, type AssetAddress } from "@sheaf/core/assets";
import { formatDocumentPath, getDisplayTitle, type DocumentTarget } from "@sheaf/core/blocks";
import { renderMention, renderPageLink, type ResolvedPage } from "@sheaf/formats/html";
import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { createBlockView } from "../blocks/block-view";
import type { EditorContext } from "../context";
import { createElement } from "../session/elements";
import type { PageDirectory } from "./page-directory";

/** Null for a page that this user cannot read. One that has not loaded yet is untitled. */
export function resolvePage(
  pages: PageDirectory,
  target: DocumentTarget,
  origin = "",
): ResolvedPage | null {
  const { status, summary } = pages.getReference(target.documentId) ?? {};
  if (status === "unavailable") return null;
  const title = getDisplayTitle(summary?.title ?? "");
  return { ...summary, title, href: origin + formatDocumentPath(target) };
}

/** Replaces a card's icon with the linked page's uploaded cover, unless that is unavailable. */
async function showUploadedCover(
  { assets }: EditorContext,
  card: HTMLElement,
  { documentId, assetId }: AssetAddress,
): Promise<void> {
  const icon = card.querySelector(".page-link-icon");
  const src = await assets.loadImageUrl(assetId, documentId).catch(() => null);
  if (!src) return;
  icon?.replaceChildren(
    Object.assign(createElement("img", "page-link-cover"), { src, alt: "", draggable: false }),
  );
}

/** The view of a page link or a page mention, which follows the linked page's title and state. */
export function createLinkView(context: EditorContext, initialNode: Node): NodeView {
  const { pages } = context;
  let node = initialNode;
  let renderedHtml = "";

  function renderLink(dom: HTMLElement): void {
    const { documentId, blockId = null, display } = node.attrs;
    const status = pages.getReference(documentId)?.status ?? "loading";
    const page = resolvePage(pages, { documentId, blockId });
    const html = node.isInline ? renderMention(page) : renderPageLink(page, display);
    if (html === renderedHtml && status === dom.dataset.status) return;
    dom.innerHTML = renderedHtml = html;
    dom.dataset.status = status;
    dom.firstElementChild?.setAttribute("draggable", "false");
    const assetId = display === "card" && getCoverAssetId(page?.cover ?? null);
    if (assetId) void showUploadedCover(context, dom, { documentId, assetId });
    if (status === "trashed") {
      dom.firstElementChild?.append(createElement("span", "page-link-status", "In Trash"));
    }
  }

  const view = createBlockView(initialNode, (dom, newNode) => {
    node = newNode;
    renderLink(dom);
  });
  return { ...view, destroy: pages.addListener(() => renderLink(view.dom)) };
}
