import type { Node } from "prosemirror-model";
import type { EditorContext } from "../context";
import { findBlockById, getBlockId } from "../document/block-queries";
import { BlockDrag } from "../drag/block-drag";
import { getPoint, trackMouseDrag } from "../drag/pointer-drag";
import { selectBlock } from "../selection/commands";
import { openAsset } from "./requests";

function selectOrDrag(context: EditorContext, node: Node, event: MouseEvent): void {
  const { binding, frame } = context;
  const block = findBlockById(binding.state.doc, getBlockId(node) ?? "");
  if (!block) return;
  selectBlock(block)(binding.state, binding.dispatch);
  context.focusBody();
  trackMouseDrag(frame.scroller, event, () => new BlockDrag(context, getPoint(event)));
}

/** A touch screen has no hover, so a tap shows the controls until the next press elsewhere. */
function showControls(frame: HTMLElement): void {
  frame.toggleAttribute("data-active", true);
  addEventListener("pointerdown", function hideControls(event) {
    if (event.composedPath().includes(frame)) return;
    frame.removeAttribute("data-active");
    removeEventListener("pointerdown", hideControls);
  });
}

/** A mouse selects or drags the image. A second click or tap, or a reader's first, opens it. */
export function addImageGestures(
  context: EditorContext,
  frame: HTMLElement,
  getNode: () => Node,
): void {
  let isMouse = true;
  const isOnButton = ({ target }: Event) => target instanceof Element && target.closest("button");

  frame.addEventListener("pointerdown", ({ pointerType }) => (isMouse = pointerType === "mouse"));
  frame.addEventListener("mousedown", (event) => {
    if (!isMouse || event.button !== 0 || !context.isEditable || isOnButton(event)) return;
    selectOrDrag(context, getNode(), event);
  });
  frame.addEventListener("click", (event) => {
    if (isOnButton(event)) return;
    const isRepeated = isMouse ? event.detail === 2 : frame.hasAttribute("data-active");
    if (isRepeated || !context.isEditable) void openAsset(context, getNode());
    else if (!isMouse) showControls(frame);
  });
}
