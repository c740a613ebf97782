// Images and attachments whose source the caller resolves to an asset.
import type { Block } from "@sheaf/core/blocks";
import type { Element } from "domhandler";
import { createBlock } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { extractText, getParentElement, parseStyle } from "./elements";

function readPixelWidth(image: Element): number | null {
  const width = parseStyle(image).get("width") ?? image.attribs.width ?? "";
  return /^\d+(\.\d+)?(px)?$/.test(width) ? Math.round(parseFloat(width)) : null;
}

export function readImageBlock(image: Element, indent: number, options: ReadOptions): Block | null {
  const { src, alt = "", title = "" } = image.attribs;
  const asset = src ? options.resolveImage?.(src) : null;
  if (!asset) return null;
  const width = readPixelWidth(image);
  const align = getParentElement(image)?.attribs["data-align"] ?? null;
  const props = { ...asset, indent, alt, align, width: width === asset.pixelWidth ? null : width };
  const caption = title.replace(/\s+/g, " ");
  return createBlock("image", props, caption ? [{ insert: caption }] : []);
}

export function readFileBlock(anchor: Element, indent: number, options: ReadOptions): Block | null {
  const { href } = anchor.attribs;
  const text = extractText(anchor);
  // A link without text wraps an image, which is read by itself.
  const asset = href && text.trim() ? options.resolveFile?.(href, text) : null;
  return asset ? createBlock("file", { ...asset, indent }, null) : null;
}

/** An image that pages can't show, such as an SVG, is attached as a file. */
export function readUnsupportedImage(
  image: Element,
  indent: number,
  options: ReadOptions,
): Block | null {
  const asset = image.attribs.src ? options.resolveFile?.(image.attribs.src, "") : null;
  return asset ? createBlock("file", { ...asset, indent }, null) : null;
}
