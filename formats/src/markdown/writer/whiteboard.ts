import type { Block } from "@sheaf/core/blocks";
import type { BlockContent } from "mdast";
import type { WriteOptions } from "../../content/options";
import { describeWhiteboard } from "../../html/writer/whiteboard";
import { renderWhiteboardFile } from "../../whiteboard";
import { createText } from "./nodes";

export function convertWhiteboard(block: Block, options: WriteOptions): BlockContent {
  const alt = describeWhiteboard(block);
  const url = options.storeWhiteboard?.(renderWhiteboardFile(block.elements), block);
  return { type: "paragraph", children: url ? [{ type: "image", url, alt }] : createText(alt) };
}
