import { MAX_ZOOM, MIN_ZOOM } from "@sheaf/core/editor-messages";
import type { Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";
import { getDistance, getPoint } from "../drag/pointer-drag";
import { createListenerPlugin } from "../plugins/listeners";

/** A mouse wheel's notch is about ten times a trackpad's step. */
const MAX_WHEEL_DELTA = 10;
const ZOOM_PER_WHEEL_DELTA = 0.01;

export function getWheelZoomFactor({ deltaY }: WheelEvent): number {
  const delta = Math.min(Math.max(deltaY, -MAX_WHEEL_DELTA), MAX_WHEEL_DELTA);
  return Math.exp(-delta * ZOOM_PER_WHEEL_DELTA);
}

function measureSpan({ touches }: TouchEvent): number | null {
  const [first, second] = Array.from(touches, getPoint);
  return first && second ? getDistance(first, second) : null;
}

/** Asks the host for a new zoom on a pinch. A trackpad reports its pinch as Ctrl with the wheel. */
export function createPinchZoomPlugin(context: EditorContext): Plugin {
  /** Not rounded, so that small steps add up. */
  let percent = 0;
  let previousSpan: number | null = null;

  function readHostZoom(): void {
    const hostPercent = Math.round(context.config.zoom * 100);
    if (hostPercent !== Math.round(percent)) percent = hostPercent;
  }

  function scaleZoom(factor: number): void {
    const previousPercent = Math.round(percent);
    percent = Math.min(Math.max(percent * factor, MIN_ZOOM), MAX_ZOOM);
    if (Math.round(percent) === previousPercent) return;
    context.send({ type: "zoom", percent: Math.round(percent) });
  }

  function handleTouchStart(event: TouchEvent): void {
    previousSpan = measureSpan(event);
    readHostZoom();
  }

  function handleTouchMove(event: TouchEvent): void {
    const span = measureSpan(event);
    if (span && event.cancelable) event.preventDefault();
    if (span && previousSpan) scaleZoom(span / previousSpan);
    previousSpan = span;
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    readHostZoom();
    scaleZoom(getWheelZoomFactor(event));
  }

  return createListenerPlugin((signal) => {
    const { scroller } = context.frame;
    scroller.addEventListener("touchstart", handleTouchStart, { signal, passive: true });
    // Also lets a block drag cancel scrolling, which needs an active listener before the touch.
    scroller.addEventListener("touchmove", handleTouchMove, { signal, passive: false });
    scroller.addEventListener("wheel", handleWheel, { signal, passive: false });
  });
}
