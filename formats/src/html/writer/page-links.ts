import type { BlockProps } from "@sheaf/core/blocks";
import type { ResolvedPage } from "../../content/options";
import { UNAVAILABLE_PAGE_TITLE } from "../../content/page-links";
import { getCoverSvg } from "../../covers";
import { getIconSvg, isEmojiIcon } from "../../icons";
import { escapeHtml, renderElement, renderTextElement } from "./markup";

export function renderIcon(icon: string | null = null): string {
  return isEmojiIcon(icon) ? escapeHtml(icon) : getIconSvg(icon);
}

function renderAnchor(className: string, page: ResolvedPage | null, innerHtml: string): string {
  const attributes = { class: className, href: page?.href, "data-missing": page === null };
  return renderElement(page?.href ? "a" : "span", attributes, innerHtml);
}

export function renderMention(page: ResolvedPage | null): string {
  const separator = isEmojiIcon(page?.icon ?? null) ? "&nbsp;" : "";
  const title = escapeHtml(page?.title ?? UNAVAILABLE_PAGE_TITLE);
  return renderAnchor("page-mention", page, renderIcon(page?.icon) + separator + title);
}

export function renderPageLink(
  page: ResolvedPage | null,
  display: BlockProps<"page_link">["display"],
): string {
  const isCard = display === "card";
  const cover = isCard ? getCoverSvg(page?.cover ?? null) : null;
  const preview = isCard ? page?.preview : undefined;
  const lines = Object.entries({
    "page-link-title": page?.title ?? UNAVAILABLE_PAGE_TITLE,
    "page-link-preview": preview?.[0]?.text,
    "page-link-caption": preview?.[1]?.text,
  }).map(([className, text]) =>
    text ? renderTextElement("span", { class: className }, text) : "",
  );
  const iconAttributes = { class: "page-link-icon", "aria-hidden": "true" };
  const icon = renderElement("span", iconAttributes, cover ?? renderIcon(page?.icon));
  const text = renderElement("span", { class: "page-link-text" }, lines.join(""));
  return renderAnchor("page-link", page, icon + text);
}
