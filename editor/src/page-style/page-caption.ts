import LayoutTemplate from "@lucide/icons/icons/layout-template";
import Sun from "@lucide/icons/icons/sun";
import type { PageCaption } from "@sheaf/core/editor-messages";
import { buildIconSvg } from "../overlays/icon";
import type { PageFrame } from "../session/page-frame";

const ICONS = { daily: Sun, template: LayoutTemplate };

/** Replaces the line above the title. Null removes it. */
export function setPageCaption({ paper }: PageFrame, caption: PageCaption | null): void {
  paper.querySelector(":scope > .page-caption")?.remove();
  if (!caption) return;
  const element = document.createElement("div");
  element.className = "page-caption";
  element.innerHTML = buildIconSvg(ICONS[caption.kind]);
  element.append(caption.text);
  paper.querySelector(":scope > .page-title")?.before(element);
}

// It sits in the space that is always above a title without an icon, so its arrival moves nothing.
export const PAGE_CAPTION_STYLES = `
.page-caption {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 16px;
  margin-top: -16px;
  color: var(--gold);
  font: 600 12px/16px var(--font-sans);
}
.page-paper:has(.page-icon) > .page-caption { margin-top: 4px; }
.page-header:has(+ .page-caption) > .page-header-buttons { left: auto; right: -8px; }
.page-caption svg { flex: none; width: 14px; height: 14px; }`;
