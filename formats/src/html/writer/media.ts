// Image and file blocks, and image covers.
import { formatByteCount, getCoverAssetId, getImageDisplaySize } from "@sheaf/core/assets";
import { type Block, type BlockProps, readProps } from "@sheaf/core/blocks";
import type { WriteOptions } from "../../content/options";
import { getCoverSvg } from "../../covers";
import { getIconSvg } from "../../icons";
import { renderElement, renderStartTag, renderTextElement } from "./markup";

/** Stands in for an image that doesn't resolve and has no text. */
export const UNAVAILABLE_IMAGE_LABEL = "Image";

export function resolveBlockAsset({ type, props }: Block, options: WriteOptions): string | null {
  const kind = type === "image" ? "image" : "file";
  const { assetId } = readProps(kind, props);
  return assetId ? (options.resolveAsset?.({ assetId, kind }) ?? null) : null;
}

/** The content of a `.page-cover`, or null if `cover` names nothing that can be shown. */
export function renderCover(cover: string | null, options: WriteOptions): string | null {
  const assetId = getCoverAssetId(cover);
  const src = assetId && options.resolveAsset?.({ assetId, kind: "image" });
  return src ? renderStartTag("img", { src, alt: "" }) : getCoverSvg(cover);
}

/** `captionHtml` must already be escaped. */
export function renderFigure(block: Block, captionHtml: string, options: WriteOptions): string {
  const props = readProps("image", block.props);
  const src = resolveBlockAsset(block, options);
  const attributes = { src, alt: props.alt, ...getImageDisplaySize(props) };
  const image = src
    ? renderStartTag("img", attributes)
    : renderTextElement(
        "div",
        { class: "block-placeholder" },
        props.alt || UNAVAILABLE_IMAGE_LABEL,
      );
  const caption = block.runs?.length ? renderElement("figcaption", {}, captionHtml) : "";
  return renderElement("figure", { "data-align": props.align }, image + caption);
}

export function getFileName({ name }: Pick<BlockProps<"file">, "name">): string {
  return name.trim() || "Untitled file";
}

/** The content of a `.file-card`. */
export function renderFileSummary(props: BlockProps<"file">): string {
  const size = props.byteCount === null ? "" : formatByteCount(props.byteCount);
  const lines =
    renderTextElement("span", { class: "file-name" }, getFileName(props)) +
    renderTextElement("span", { class: "file-detail" }, size);
  return (
    renderElement("span", { class: "file-icon", "aria-hidden": "true" }, getIconSvg(null)) +
    renderElement("span", { class: "file-text" }, lines)
  );
}

export function renderFileCard(block: Block, options: WriteOptions): string {
  const href = resolveBlockAsset(block, options);
  const summary = renderFileSummary(readProps("file", block.props));
  return renderElement(href ? "a" : "span", { class: "file-card", href }, summary);
}

export function renderFileLink(block: Block, options: WriteOptions): string {
  const href = resolveBlockAsset(block, options);
  const name = getFileName(readProps("file", block.props));
  return renderElement("p", {}, renderTextElement(href ? "a" : "span", { href }, name));
}
