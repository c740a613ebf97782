import type { Point } from "@sheaf/core/whiteboard";
import { areOverlapping, enclosePoints, expandBounds } from "@sheaf/formats/whiteboard";
import { getDistance } from "../../drag/pointer-drag";
import type { Canvas } from "../canvas/canvas";
import { writeChanges } from "../canvas/edits";
import { findItemAt, isItemAt } from "../canvas/hit-testing";
import type { SceneItem } from "../scene";
import { createDraftGesture, createPressGesture, type Gesture, type PointerInput } from "./gesture";

/** A fast pointer skips over thin lines, so the path between two events is tested too. */
function interpolatePoints(from: Point, to: Point, spacing: number): Point[] {
  const stepCount = Math.max(Math.ceil(getDistance(from, to) / spacing), 1);
  return Array.from({ length: stepCount + 1 }, (_value, step) => ({
    x: from.x + ((to.x - from.x) * step) / stepCount,
    y: from.y + ((to.y - from.y) * step) / stepCount,
  }));
}

/** A shape is erased only at its outline, so that the ink on it can be erased alone. */
function isErasedAt(item: SceneItem, point: Point, tolerance: number): boolean {
  const isInsideShape = item.element.kind !== "text" && isItemAt(item, point, -tolerance);
  return !isInsideShape && isItemAt(item, point, tolerance);
}

function startErasingPath(canvas: Canvas, press: PointerInput): Gesture {
  const erasedIds = new Set<string>();
  let previousPoint = press.point;
  return createDraftGesture(canvas, ({ point, tolerance }) => {
    const path = interpolatePoints(previousPoint, point, tolerance);
    const area = expandBounds(enclosePoints(path), tolerance);
    previousPoint = point;
    for (const item of canvas.scene.listItems()) {
      if (item.isErased || !areOverlapping(item.bounds, area)) continue;
      if (path.some((each) => isErasedAt(item, each, tolerance))) erasedIds.add(item.id);
    }
    return { erasedIds };
  });
}

export function startErasing(canvas: Canvas, press: PointerInput): Gesture {
  return createPressGesture(press, {
    startDrag: () => startErasingPath(canvas, press),
    onClick() {
      const item = findItemAt(canvas.scene.listItems(), press.point, press.tolerance);
      if (item) writeChanges(canvas, { erasedIds: new Set([item.id]) });
    },
  });
}
