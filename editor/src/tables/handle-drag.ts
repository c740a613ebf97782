const DRAG_THRESHOLD = 5;

export interface Point {
  x: number;
  y: number;
}

export interface HandleDragListener {
  onPress(): void;
  onMove(point: Point, start: Point): void;
  onDrop(point: Point, start: Point): void;
  /** After a drop, a cancellation, or a release without movement. */
  onRelease(): void;
  onClick?(): void;
}

/** Tells a click on `handle` from a drag of it, by mouse or touch. Escape cancels a drag. */
export function addHandleDrag(handle: HTMLElement, listener: HandleDragListener): void {
  let hasMoved = false;
  handle.addEventListener("click", () => hasMoved || listener.onClick?.());
  handle.addEventListener("pointerdown", (start) => {
    if (start.button !== 0) return;
    const gesture = new AbortController();
    const options = { signal: gesture.signal, capture: true };

    function moveHandle(event: PointerEvent): void {
      hasMoved ||= Math.hypot(event.x - start.x, event.y - start.y) > DRAG_THRESHOLD;
      if (hasMoved) listener.onMove(event, start);
    }

    function releaseHandle(): void {
      gesture.abort();
      listener.onRelease();
    }

    hasMoved = false;
    handle.setPointerCapture(start.pointerId);
    handle.addEventListener("pointermove", moveHandle, options);
    handle.addEventListener("pointerup", (end) => hasMoved && listener.onDrop(end, start), options);
    handle.addEventListener("lostpointercapture", releaseHandle, options);
    addEventListener("keydown", ({ key }) => key === "Escape" && releaseHandle(), options);
    listener.onPress();
  });
}
