import Image from "@lucide/icons/icons/image";
import Palette from "@lucide/icons/icons/palette";
import Shapes from "@lucide/icons/icons/shapes";
import { getCoverAssetId } from "@sheaf/core/assets";
import type { PageProps } from "@sheaf/core/blocks";
import { readPageProps } from "@sheaf/core/model";
import { getCoverSvg } from "@sheaf/formats/covers";
import { renderIcon } from "@sheaf/formats/html";
import { isEmojiIcon } from "@sheaf/formats/icons";
import { Plugin } from "prosemirror-state";
import { createUploadBadge } from "../assets/upload-badge";
import type { EditorContext } from "../context";
import { createFixedAnchor } from "../overlays/anchors";
import type { IconData } from "../overlays/icon";
import { createButton, createElement, createIcon } from "../session/elements";
import { openStylePanel, type StyleTab } from "./style-panel";

function createHeaderParts(
  context: EditorContext,
  { icon, cover }: PageProps,
  coverImage: HTMLImageElement | null,
): HTMLElement[] {
  function createPart(
    tab: StyleTab,
    className: string,
    label: string,
    html?: string | null,
  ): HTMLElement {
    // A fixed anchor, because each choice replaces the button and can move the title.
    const openPanel = (button: Element) =>
      openStylePanel(context, tab, createFixedAnchor(button.getBoundingClientRect()));
    const part = context.isEditable
      ? createButton({ className, label, onClick: openPanel })
      : createElement("div", className);
    if (html) part.innerHTML = html;
    return part;
  }

  function createTextButton(tab: StyleTab, buttonIcon: IconData, label: string): HTMLElement {
    const button = createPart(tab, "paper-button", label);
    button.append(createIcon(buttonIcon), label);
    return button;
  }

  const parts: HTMLElement[] = [];
  const buttons = createElement("div", "page-header-buttons");
  const coverSvg = getCoverSvg(cover);
  if (coverSvg || coverImage) {
    const coverPart = createPart("cover", "page-cover", "Change cover", coverSvg);
    if (coverImage) coverPart.append(coverImage);
    parts.push(coverPart);
  } else {
    buttons.append(createTextButton("cover", Image, "Add cover"));
  }
  if (icon) {
    const iconPart = createPart("icon", "page-icon", "Change icon", renderIcon(icon));
    iconPart.toggleAttribute("data-emoji", isEmojiIcon(icon));
    parts.push(iconPart);
  } else {
    buttons.prepend(createTextButton("icon", Shapes, "Add icon"));
  }
  buttons.append(createTextButton("style", Palette, "Page style"));
  return context.isEditable ? [...parts, buttons] : parts;
}

/** Shows the page's style, and its cover and icon above the title. */
export function createPageHeaderPlugin(context: EditorContext): Plugin {
  const { frame, binding } = context;
  const header = createElement("div", "page-header");
  let stopWatchingCover: (() => void) | undefined;

  /** Shows an uploaded cover and its upload status. Returns a function that stops it. */
  function watchCover(assetId: string, image: HTMLImageElement): () => void {
    const stopLoading = context.assets.showImage(assetId, image);
    const badge = createUploadBadge(context, assetId);
    header.append(badge.element);
    return () => {
      stopLoading();
      badge.destroy();
    };
  }

  function renderHeader(): void {
    const page = readPageProps(binding.model);
    frame.page.dataset.style = page.style;
    const assetId = getCoverAssetId(page.cover);
    const image = Object.assign(createElement("img", ""), { alt: "", draggable: false });
    stopWatchingCover?.();
    header.replaceChildren(...createHeaderParts(context, page, assetId ? image : null));
    if (assetId) stopWatchingCover = watchCover(assetId, image);
  }

  return new Plugin({
    view() {
      renderHeader();
      frame.paper.prepend(header);
      binding.model.page.observe(renderHeader);
      return {
        destroy() {
          binding.model.page.unobserve(renderHeader);
          stopWatchingCover?.();
          header.remove();
        },
      };
    },
  });
}

/** For the host's menu, which is above the editor's top right corner. */
export function openPageStyle(context: EditorContext): void {
  if (!context.isEditable) return;
  const { right, top } = context.frame.scroller.getBoundingClientRect();
  openStylePanel(context, "style", createFixedAnchor(new DOMRect(right, top)));
}
