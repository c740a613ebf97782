import { getImageDisplaySize } from "@sheaf/core/assets";
import { readProps } from "@sheaf/core/blocks";
import type { Node } from "prosemirror-model";
import { getBlockId } from "../document/block-queries";
import type { PageFrame } from "../session/page-frame";

// Approximations of the page stylesheet, in pixels. An error affects only the scrollbar.
const CHARACTER_WIDTH = 8;
const LINE_HEIGHT = 26;
const CODE_LINE_HEIGHT = 21;
const TABLE_ROW_HEIGHT = 35;
const DEFAULT_PADDING = 6;
const PADDING_BY_TYPE: Record<string, number> = {
  paragraph: 10,
  heading: 26,
  quote: 12,
  callout: 40,
  code_block: 46,
  table: 26,
  image: 40,
  file: 48,
  whiteboard: 360,
};

function estimateBlockHeight(node: Node, width: number): number {
  const padding = PADDING_BY_TYPE[node.type.name] ?? DEFAULT_PADDING;
  if (node.type.name === "table") return padding + node.childCount * TABLE_ROW_HEIGHT;
  if (node.type.name === "image") {
    const size = getImageDisplaySize(readProps("image", node.attrs));
    return padding + size.height * Math.min(width / size.width, 1);
  }
  if (node.type.spec.code) return padding + node.textContent.split("\n").length * CODE_LINE_HEIGHT;
  const lineCount = Math.max(Math.ceil((node.content.size * CHARACTER_WIDTH) / width), 1);
  return padding + lineCount * LINE_HEIGHT;
}

function getChunkKey({ firstChild }: Node): string | null {
  return firstChild && getBlockId(firstChild);
}

/** The height of chunks that are not rendered: an estimate, corrected by the last measurement. */
export class ChunkHeights {
  readonly #frame: Pick<PageFrame, "bodyWidth">;
  readonly #corrections = new Map<string | null, number>();

  constructor(frame: Pick<PageFrame, "bodyWidth">) {
    this.#frame = frame;
  }

  /** Returns true if the width changed, which discards all measurements. */
  setWidth(width: number): boolean {
    if (!width || width === this.#frame.bodyWidth) return false;
    this.#frame.bodyWidth = width;
    this.#corrections.clear();
    return true;
  }

  recordHeight(chunk: Node, height: number): void {
    this.#corrections.set(getChunkKey(chunk), height - this.#estimateHeight(chunk));
  }

  getHeight(chunk: Node): number {
    return Math.max(
      this.#estimateHeight(chunk) + (this.#corrections.get(getChunkKey(chunk)) ?? 0),
      0,
    );
  }

  #estimateHeight(chunk: Node): number {
    const { bodyWidth } = this.#frame;
    return chunk.children.reduce((sum, node) => sum + estimateBlockHeight(node, bodyWidth), 0);
  }
}
