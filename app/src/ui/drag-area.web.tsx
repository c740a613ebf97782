import { useEffect, useRef, type ReactNode } from "react";
import {
  isPastDragThreshold,
  LIFT_DELAY_MS,
  type DragAreaProps,
  type DragHandlers,
} from "./drag-area-props";
import { useStableCallback } from "./use-stable-callback";

function cancelEvent(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** Follows one pointer until it is released. Returns a function that cancels the gesture. */
function trackPointer(down: PointerEvent, getHandlers: () => DragHandlers): () => void {
  const origin = { x: down.clientX, y: down.clientY };
  const isTouch = down.pointerType !== "mouse";
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true, passive: false };
  const liftTimer = isTouch ? setTimeout(startDrag, LIFT_DELAY_MS) : undefined;
  let phase: "pressed" | "dragging" | "ended" = "pressed";
  let hasMoved = false;

  function startDrag(): void {
    phase = "dragging";
    // Neither scroll nor press the row under the pointer.
    window.addEventListener("touchmove", (event) => event.preventDefault(), options);
    window.addEventListener("touchend", (event) => event.preventDefault(), options);
    window.addEventListener("click", cancelEvent, options);
    getHandlers().onDragStart(origin);
  }

  function endDrag(outcome: "dropped" | "held" | "cancelled"): void {
    clearTimeout(liftTimer);
    if (phase === "dragging") getHandlers().onDragEnd(outcome);
    phase = "ended";
  }

  function cancelGesture(): void {
    endDrag("cancelled");
    listeners.abort();
  }

  function handleMove(event: PointerEvent): void {
    const point = { x: event.clientX, y: event.clientY };
    hasMoved ||= isPastDragThreshold(origin, point);
    if (!hasMoved || event.pointerId !== down.pointerId) return;
    if (phase === "pressed" && isTouch) return cancelGesture();
    if (phase === "pressed") startDrag();
    if (phase !== "ended") getHandlers().onDragMove(point);
  }

  function handleRelease(): void {
    endDrag(hasMoved ? "dropped" : "held");
    // The touchend and click of this release are still to come.
    setTimeout(() => listeners.abort());
  }

  window.addEventListener("pointermove", handleMove, options);
  window.addEventListener("pointerup", handleRelease, options);
  window.addEventListener("pointercancel", cancelGesture, options);
  window.addEventListener(
    "keydown",
    ({ key }) => key === "Escape" && endDrag("cancelled"),
    options,
  );
  if (isTouch) window.addEventListener("contextmenu", cancelEvent, options);
  return cancelGesture;
}

/** Reports a drag anywhere in its children: at once by mouse, and after a long press by touch. */
export function DragArea({ children, ...handlers }: DragAreaProps): ReactNode {
  const area = useRef<HTMLDivElement>(null);
  const getHandlers = useStableCallback(() => handlers);
  useEffect(() => {
    const listeners = new AbortController();
    const options = { signal: listeners.signal, passive: false };
    let cancelGesture: (() => void) | undefined;
    function handlePointerDown(event: PointerEvent): void {
      cancelGesture?.();
      const isPlainPress = event.isPrimary && event.button === 0 && !event.ctrlKey;
      if (isPlainPress) cancelGesture = trackPointer(event, getHandlers);
    }
    area.current?.addEventListener("pointerdown", handlePointerDown, options);
    // A touch can be kept from scrolling only if a blocking listener existed when it began.
    area.current?.addEventListener("touchmove", () => {}, options);
    return () => {
      listeners.abort();
      cancelGesture?.();
    };
  }, [getHandlers]);
  return <div ref={area}>{children}</div>;
}
