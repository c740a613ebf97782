// The handles of a selection: its four corners, or the two ends of a single arrow.
import type { Point } from "@sheaf/core/whiteboard";
import { expandBounds, uniteBounds, type Bounds } from "@sheaf/formats/whiteboard";
import { subtractPoints } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { listSelectedElements } from "../canvas/edits";
import { scaleElements } from "../canvas/transforms";
import type { SceneItem } from "../scene";
import { startMovingArrowEnd } from "./arrow";
import { MIN_BOX_SIZE } from "./box";
import { createDraftGesture, type Gesture, type PointerInput } from "./gesture";

/** Between the selected elements and their frame, in screen pixels. */
export const SELECTION_MARGIN = 5;

interface Handle {
  point: Point;
  startDrag(press: PointerInput): Gesture;
}

/** Clockwise from the top left. */
function listCorners({ x, y, width, height }: Bounds): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The factor by which `span` grows with `offset`. The selection neither flips nor vanishes. */
function getScale(span: number, offset: number): number {
  if (span === 0) return 1;
  return Math.max((span + offset) / span, Math.min(MIN_BOX_SIZE / Math.abs(span), 1));
}

function startResizing(canvas: Canvas, corner: Point, origin: Point, press: PointerInput): Gesture {
  const elements = listSelectedElements(canvas);
  const hasFreeText = elements.some(({ kind }) => kind === "text");
  const span = subtractPoints(corner, origin);
  return createDraftGesture(canvas, ({ point, hasShift }) => {
    const offset = subtractPoints(point, press.point);
    const scale = { x: getScale(span.x, offset.x), y: getScale(span.y, offset.y) };
    const uniformScale = Math.abs(span.x) > Math.abs(span.y) ? scale.x : scale.y;
    const keepsRatio = hasShift || hasFreeText;
    const appliedScale = keepsRatio ? { x: uniformScale, y: uniformScale } : scale;
    return { changes: scaleElements(elements, origin, appliedScale) };
  });
}

export function listHandles(canvas: Canvas, selectedItems: SceneItem[]): Handle[] {
  const onlyElement = selectedItems.length === 1 ? selectedItems[0]!.element : null;
  if (onlyElement?.kind === "arrow") {
    return (["start", "end"] as const).map((side) => ({
      point: onlyElement[side],
      startDrag: () => startMovingArrowEnd(canvas, onlyElement, side),
    }));
  }
  const bounds = uniteBounds(selectedItems.map((item) => item.bounds));
  if (!bounds) return [];
  const corners = listCorners(bounds);
  const frame = expandBounds(bounds, SELECTION_MARGIN / canvas.state.camera.zoom);
  return listCorners(frame).map((point, index) => ({
    point,
    startDrag: (press) => startResizing(canvas, corners[index]!, corners[(index + 2) % 4]!, press),
  }));
}
