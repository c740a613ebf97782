import type { Point } from "./block-geometry";

const MOUSE_DRAG_THRESHOLD = 4;
const EDGE_HEIGHT = 64;
/** In pixels per millisecond, with the pointer at the very edge. */
const MAX_SCROLL_SPEED = 1.6;

export interface DragHandler {
  /** Called on each frame, since the content can move under a resting pointer. */
  update(point: Point): void;
  finish?(isDropped: boolean): void;
}

export function getPoint({ clientX, clientY }: MouseEvent | Touch): Point {
  return { x: clientX, y: clientY };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getScrollSpeed({ top, bottom }: DOMRect, y: number): number {
  const getIntensity = (distance: number) =>
    Math.min(Math.max(1 - distance / EDGE_HEIGHT, 0), 1) ** 2;
  return MAX_SCROLL_SPEED * (getIntensity(bottom - y) - getIntensity(y - top));
}

/** Drives `handler` until `finish`, and scrolls while the pointer is near an edge of `scroller`. */
export class PointerDrag {
  point: Point;
  readonly #scroller: HTMLElement;
  readonly #handler: DragHandler;
  #frameId: number;

  constructor(scroller: HTMLElement, handler: DragHandler, point: Point) {
    this.#scroller = scroller;
    this.#handler = handler;
    this.point = point;
    this.#frameId = requestAnimationFrame((time) => this.#runFrame(time, time));
  }

  finish(isDropped: boolean): void {
    cancelAnimationFrame(this.#frameId);
    if (isDropped) this.#updateHandler();
    this.#handler.finish?.(isDropped);
  }

  #runFrame(time: number, previousTime: number): void {
    const speed = getScrollSpeed(this.#scroller.getBoundingClientRect(), this.point.y);
    this.#scroller.scrollTop += Math.round(speed * (time - previousTime));
    this.#updateHandler();
    this.#frameId = requestAnimationFrame((nextTime) => this.#runFrame(nextTime, time));
  }

  #updateHandler(): void {
    const { top, bottom } = this.#scroller.getBoundingClientRect();
    this.#handler.update({ x: this.point.x, y: Math.min(Math.max(this.point.y, top), bottom) });
  }
}

/** Calls `startDrag` once the mouse has moved away from `downEvent`. Escape cancels the drag. */
export function trackMouseDrag(
  scroller: HTMLElement,
  downEvent: MouseEvent,
  startDrag: () => DragHandler | null,
  onClick?: () => void,
): void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true };
  let drag: PointerDrag | null = null;

  function handleMove(event: MouseEvent): void {
    const point = getPoint(event);
    if (drag) return void (drag.point = point);
    const handler = getDistance(getPoint(downEvent), point) > MOUSE_DRAG_THRESHOLD && startDrag();
    if (handler) drag = new PointerDrag(scroller, handler, point);
  }

  function finishDrag(isDropped: boolean): void {
    listeners.abort();
    if (drag) drag.finish(isDropped);
    else if (isDropped) onClick?.();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    event.preventDefault(); // Typing would replace the blocks that the drag has selected.
    event.stopPropagation();
    if (event.key === "Escape") finishDrag(false);
  }

  addEventListener("mousemove", handleMove, options);
  addEventListener("mouseup", () => finishDrag(true), options);
  addEventListener("keydown", handleKeyDown, options);
  addEventListener("contextmenu", () => finishDrag(false), options);
  addEventListener("blur", () => finishDrag(false), { signal: listeners.signal });
}
