import type { Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";
import { openContextMenu } from "../menus/context-menu";
import { createFixedAnchor } from "../overlays/anchors";
import { createListenerPlugin } from "../plugins/listeners";
import { BlockSelection } from "../selection/block-selection";
import { collapseBlockSelection, extendSelectionTo, selectBlock } from "../selection/commands";
import { BlockDrag } from "./block-drag";
import { findBlockAtY } from "./block-geometry";
import { getDistance, getPoint, PointerDrag } from "./pointer-drag";

/** Shorter than the systems' own long press, which would select a word and raise the keyboard. */
const LIFT_DELAY_MS = 350;
const TOUCH_SLOP = 8;

/** A long press lifts the block. Moving then drags it, and letting go opens its menu. */
function trackPress(context: EditorContext, touch: Touch, sessionSignal: AbortSignal): void {
  const { binding, frame, view, isEditable } = context;
  const origin = getPoint(touch);
  const listeners = new AbortController();
  const liftTimer = setTimeout(liftBlock, LIFT_DELAY_MS);
  let lifted: BlockDrag | null = null;
  let drag: PointerDrag | null = null;

  function liftBlock(): void {
    const block = findBlockAtY(view, origin.y, origin.x);
    // A reader never types, but must be able to select text.
    if (!block || (!isEditable && block.node.textContent)) return finishPress(false);
    selectBlock(block)(binding.state, binding.dispatch);
    lifted = new BlockDrag(context, origin);
    context.send({ type: "blockLifted" });
  }

  function finishPress(isDropped: boolean): void {
    clearTimeout(liftTimer);
    listeners.abort();
    (drag ?? lifted)?.finish(isDropped);
  }

  function cancelPress(): void {
    finishPress(false);
    if (lifted) collapseBlockSelection(binding.state, binding.dispatch);
  }

  function handleMove(event: TouchEvent): void {
    const point = getPoint(event.touches[0] ?? touch);
    if (lifted) event.preventDefault();
    if (drag) return void (drag.point = point);
    if (getDistance(origin, point) <= TOUCH_SLOP) return;
    if (lifted && isEditable) drag = new PointerDrag(frame.scroller, lifted, point);
    else cancelPress();
  }

  function handleEnd(event: TouchEvent): void {
    finishPress(true);
    const isSelecting =
      context.config.layout === "phone" && binding.state.selection instanceof BlockSelection;
    if (!lifted && !isSelecting) return;
    event.preventDefault(); // No click follows, so the keyboard stays down.
    if (drag) return void collapseBlockSelection(binding.state, binding.dispatch);
    if (lifted) return openContextMenu(context, createFixedAnchor(new DOMRect(origin.x, origin.y)));
    const block = findBlockAtY(view, origin.y, origin.x);
    if (block) extendSelectionTo(block)(binding.state, binding.dispatch);
  }

  // A touch's events go to its first target, even after a remote edit has removed that element.
  const target = touch.target as HTMLElement;
  const options = { signal: listeners.signal, passive: false, capture: true };
  target.addEventListener("touchmove", handleMove, options);
  target.addEventListener("touchend", handleEnd, options);
  target.addEventListener("touchcancel", cancelPress, options);
  addEventListener("touchstart", cancelPress, options);
  addEventListener("contextmenu", (event) => lifted && event.preventDefault(), options);
  sessionSignal.addEventListener("abort", () => finishPress(false), options);
}

/** While the user is typing, a long press is left to the system, which selects text. */
export function createLongPressPlugin(context: EditorContext): Plugin {
  return createListenerPlugin((signal) => {
    function handleTouchStart({ touches, target }: TouchEvent): void {
      const { view, isEditable } = context;
      if (touches.length !== 1 || (isEditable && view.hasFocus())) return;
      const isOnContent =
        target instanceof Element && view.dom.contains(target) && !target.closest("button");
      if (isOnContent) trackPress(context, touches[0]!, signal);
    }
    context.frame.paper.addEventListener("touchstart", handleTouchStart, { signal, passive: true });
  });
}
