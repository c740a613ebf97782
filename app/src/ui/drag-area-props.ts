import type { ReactNode } from "react";

/** In window coordinates. */
export interface Point {
  x: number;
  y: number;
}

/** How long a finger rests before it drags instead of scrolling. */
export const LIFT_DELAY_MS = 350;
const DRAG_THRESHOLD = 6;

export function isPastDragThreshold(from: Point, to: Point): boolean {
  return Math.hypot(to.x - from.x, to.y - from.y) > DRAG_THRESHOLD;
}

export interface DragHandlers {
  /** `origin` is where the pointer went down. */
  onDragStart(origin: Point): void;
  onDragMove(point: Point): void;
  /** "held" is a long press that was released without moving. */
  onDragEnd(outcome: "dropped" | "held" | "cancelled"): void;
}

export interface DragAreaProps extends DragHandlers {
  children: ReactNode;
}
