import { type Block, getRunsText, readProps } from "@sheaf/core/blocks";
import type { BlockContent, PhrasingContent } from "mdast";
import type { WriteOptions } from "../../content/options";
import { renderPortableRuns } from "../../html/writer/inline";
import {
  getFileName,
  renderFigure,
  resolveBlockAsset,
  UNAVAILABLE_IMAGE_LABEL,
} from "../../html/writer/media";
import { createHtml, createText } from "./nodes";

/** A plain caption is the image's title. A width, an alignment or a styled caption needs HTML. */
export function convertImage(block: Block, options: WriteOptions): BlockContent {
  const { alt, width, align } = readProps("image", block.props);
  const runs = block.runs ?? [];
  const caption = getRunsText(runs);
  const url = resolveBlockAsset(block, options);
  if (!url) {
    return { type: "paragraph", children: createText(caption || alt || UNAVAILABLE_IMAGE_LABEL) };
  }
  const isPlain = runs.every(({ insert, attributes }) => typeof insert === "string" && !attributes);
  if (!isPlain || width !== null || align !== "center") {
    const html = renderFigure(block, renderPortableRuns(runs, options), options);
    // A blank line in the alt text would end the HTML block.
    return createHtml(html.replaceAll("\n", "&#10;"));
  }
  return { type: "paragraph", children: [{ type: "image", url, alt, title: caption || null }] };
}

export function convertFile(block: Block, options: WriteOptions): BlockContent {
  const url = resolveBlockAsset(block, options);
  const name = createText(getFileName(readProps("file", block.props)));
  const children: PhrasingContent[] = url ? [{ type: "link", url, children: name }] : name;
  return { type: "paragraph", children };
}
