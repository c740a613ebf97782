import GripVertical from "@lucide/icons/icons/grip-vertical";
import Plus from "@lucide/icons/icons/plus";
import type { Plugin } from "prosemirror-state";
import type { MouseEvent, ReactNode } from "react";
import { runAction } from "../actions/action";
import type { EditorContext } from "../context";
import type { BlockEntry } from "../document/block-queries";
import { openContextMenu } from "../menus/context-menu";
import { createFixedAnchor } from "../overlays/anchors";
import { IconButton } from "../overlays/icon-button";
import { useEditorContext } from "../overlays/layer";
import { keepFocus } from "../overlays/popover";
import { createListenerPlugin } from "../plugins/listeners";
import { BlockSelection } from "../selection/block-selection";
import { extendSelectionTo, selectBlock } from "../selection/commands";
import { BlockDrag } from "./block-drag";
import { findBlockAtY, getBlockElement, getBlockRect, type Point } from "./block-geometry";
import { getPoint, trackMouseDrag } from "./pointer-drag";

/** For a block that does not start with a line of prose. */
const DEFAULT_HANDLE_OFFSET = 24;

/** The viewport coordinate of the middle of the block's first line. */
function getHandleY({ view, config }: EditorContext, block: BlockEntry, rect: DOMRect): number {
  if (!block.node.isTextblock || block.node.type.spec.code) {
    return rect.top + Math.min(rect.height / 2, DEFAULT_HANDLE_OFFSET * config.zoom);
  }
  const { top, bottom } = view.coordsAtPos(block.pos + 1);
  return Math.min((top + bottom) / 2, rect.top + 2 * DEFAULT_HANDLE_OFFSET * config.zoom);
}

/** `getBlock` is called for each event, because a remote edit can shift the block meanwhile. */
function BlockHandles({ getBlock }: { getBlock: () => BlockEntry | null }): ReactNode {
  const context = useEditorContext();
  const { binding, frame, view } = context;
  const block = getBlock();
  if (!block) return null;
  const page = frame.page.getBoundingClientRect();
  const rect = getBlockRect(view, block);

  function insertBelow(): void {
    const target = getBlock();
    if (!target) return;
    binding.dispatch(binding.state.tr.setSelection(new BlockSelection(binding.state.doc, target)));
    context.focusBody();
    runAction(context, "insertBlock");
  }

  function handleGripPress({ nativeEvent, currentTarget, button, shiftKey }: MouseEvent): void {
    const target = getBlock();
    if (!target || button !== 0) return;
    (shiftKey ? extendSelectionTo : selectBlock)(target)(binding.state, binding.dispatch);
    context.focusBody();
    if (shiftKey) return;
    const anchor = createFixedAnchor(currentTarget.getBoundingClientRect());
    trackMouseDrag(
      frame.scroller,
      nativeEvent,
      () => new BlockDrag(context, getPoint(nativeEvent)),
      () => openContextMenu(context, anchor),
    );
  }

  return (
    <div
      className="block-hover"
      dir={getComputedStyle(getBlockElement(view, block)).direction}
      style={{
        left: rect.left - page.left,
        top: rect.top - page.top,
        width: rect.width,
        height: rect.height,
      }}
    >
      <div
        className="block-handles"
        style={{ top: getHandleY(context, block, rect) - rect.top }}
        onMouseDown={keepFocus}
      >
        <IconButton icon={Plus} label="Insert block below" tabIndex={-1} onClick={insertBelow} />
        <IconButton
          icon={GripVertical}
          label="Drag to move, click for menu"
          tabIndex={-1}
          onMouseDown={handleGripPress}
        />
      </div>
    </div>
  );
}

/** Shows "+" and the drag handle beside the block under the mouse, until a key is pressed. */
export function createBlockHandlesPlugin(context: EditorContext): Plugin {
  const { frame, overlays } = context;
  let point: Point | null = null;

  function findHoveredBlock(): BlockEntry | null {
    const { view } = context;
    if (!point || view.isDestroyed) return null;
    const { top, bottom } = view.dom.getBoundingClientRect();
    return point.y < top || point.y > bottom ? null : findBlockAtY(view, point.y, point.x);
  }

  function setPoint(newPoint: Point | null): void {
    point = newPoint;
    overlays.setOverlay("handles", point && <BlockHandles getBlock={findHoveredBlock} />);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerType !== "mouse" || !(event.target instanceof Element)) return;
    if (event.target.closest(".block-handles")) return;
    setPoint(event.buttons || event.target.closest(".overlay-layer") ? null : getPoint(event));
  }

  return createListenerPlugin(
    (signal) => {
      frame.page.addEventListener("pointermove", handlePointerMove, { signal });
      for (const type of ["pointerleave", "keydown", "wheel"]) {
        frame.page.addEventListener(type, () => setPoint(null), { signal, passive: true });
      }
    },
    () => setPoint(point),
  );
}
