import { getImageDisplaySize } from "@sheaf/core/assets";
import { readProps } from "@sheaf/core/blocks";
import type { Node } from "prosemirror-model";
import { setBlockAttribute } from "../commands/block-attribute";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { createButton } from "../session/elements";
import { addHandleDrag, type Point } from "../tables/handle-drag";

const MIN_WIDTH = 64;
/** The widest paper, so that an image dragged to the edge on a phone fills every other screen too. */
const FULL_WIDTH = 768;

function clampWidth({ view }: EditorContext, width: number): number {
  return width >= view.dom.clientWidth ? FULL_WIDTH : Math.max(Math.round(width), MIN_WIDTH);
}

function setImageWidth(context: EditorContext, node: Node, width: number): void {
  setBlockAttribute(context.binding, getBlockId(node), "width", clampWidth(context, width));
}

export function scaleImage(context: EditorContext, node: Node, factor: number): void {
  const { width } = getImageDisplaySize(readProps("image", node.attrs));
  setImageWidth(context, node, Math.min(width, context.view.dom.clientWidth) * factor);
}

/** Sizes `frame` from the stored pixel size, so that nothing moves when the image loads. */
export function applyImageSize(frame: HTMLElement, node: Node): void {
  const { width, height } = getImageDisplaySize(readProps("image", node.attrs));
  frame.style.width = `${width}px`;
  frame.style.aspectRatio = `${width} / ${height}`;
}

export function createResizeHandle(
  context: EditorContext,
  frame: HTMLElement,
  getNode: () => Node,
  side: "left" | "right",
): HTMLElement {
  const handle = createButton({ className: "image-resize", label: `Resize from the ${side}` });
  handle.dataset.side = side;
  let initialWidth = 0;

  function getDraggedWidth(point: Point, start: Point): number {
    const outwardDistance =
      ((point.x - start.x) * (side === "left" ? -1 : 1)) / context.config.zoom;
    // A centred image grows on both sides.
    return initialWidth + outwardDistance * (getNode().attrs.align === "center" ? 2 : 1);
  }

  addHandleDrag(handle, {
    onPress: () => void (initialWidth = frame.offsetWidth),
    onMove(point, start) {
      frame.style.width = `${clampWidth(context, getDraggedWidth(point, start))}px`;
    },
    onDrop: (point, start) => setImageWidth(context, getNode(), getDraggedWidth(point, start)),
    onRelease: () => applyImageSize(frame, getNode()),
  });
  return handle;
}
