import { isBoxElement } from "@sheaf/core/whiteboard";
import type { ArrowElement, ArrowEnd, Point } from "@sheaf/core/whiteboard";
import type { Canvas } from "../canvas/canvas";
import { writeChanges } from "../canvas/edits";
import { findItemAt, isItemAt } from "../canvas/hit-testing";
import { createDraftGesture, createPressGesture, type Gesture, type PointerInput } from "./gesture";

const DEFAULT_LENGTH = 160;

/** Attaches to the box under the pointer, unless the arrow's other end is in that box too. */
function createEnd(canvas: Canvas, { point, tolerance }: PointerInput, otherEnd: Point): ArrowEnd {
  const boxes = canvas.scene
    .listItems()
    .filter((item) => isBoxElement(item.element) && !isItemAt(item, otherEnd, tolerance));
  return { ...point, elementId: findItemAt(boxes, point, tolerance)?.id ?? null };
}

export function startArrow(canvas: Canvas, press: PointerInput): Gesture {
  const id = canvas.board.createElementId();
  function buildDraft(input: PointerInput): { created: ArrowElement } {
    const start = createEnd(canvas, press, input.point);
    const end = createEnd(canvas, input, press.point);
    return { created: { id, kind: "arrow", color: canvas.state.inkColor, start, end } };
  }
  return createPressGesture(press, {
    startDrag: () => createDraftGesture(canvas, buildDraft, () => canvas.selectElements([id])),
  });
}

export function startMovingArrowEnd(
  canvas: Canvas,
  arrow: ArrowElement,
  side: "start" | "end",
): Gesture {
  const otherEnd = side === "start" ? arrow.end : arrow.start;
  return createDraftGesture(canvas, (input) => {
    const end = createEnd(canvas, input, otherEnd);
    if (end.elementId === otherEnd.elementId) end.elementId = null;
    return { changes: new Map([[arrow.id, { [side]: end }]]) };
  });
}

/** Adds an unattached arrow of the default length. */
export function placeArrow(canvas: Canvas, { x, y }: Point): void {
  const id = canvas.board.createElementId();
  const start = { x: x - DEFAULT_LENGTH / 2, y, elementId: null };
  const end = { x: x + DEFAULT_LENGTH / 2, y, elementId: null };
  const color = canvas.state.inkColor;
  writeChanges(canvas, { created: { id, kind: "arrow", color, start, end } });
  canvas.selectElements([id]);
}
