import { useSyncExternalStore } from "react";
import type { Canvas } from "../canvas/canvas";

export interface CanvasProps {
  canvas: Canvas;
}

/** Renders again only when the selected value changes, so a drag leaves the toolbars alone. */
export function useCanvasValue<Value>(canvas: Canvas, select: (canvas: Canvas) => Value): Value {
  return useSyncExternalStore(canvas.subscribe, () => select(canvas));
}

/** Renders again after every change. */
export function useCanvasChanges(canvas: Canvas): void {
  useCanvasValue(canvas, ({ revision }) => revision);
}
