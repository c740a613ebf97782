import type { Point, Size, WhiteboardElement } from "@sheaf/core/whiteboard";
import { layOutBox } from "./box-layout";

export interface Bounds extends Point, Size {}

/** `points` must not be empty. */
export function enclosePoints(points: readonly Point[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Null for an empty list. */
export function uniteBounds(boundsList: readonly Bounds[]): Bounds | null {
  if (boundsList.length === 0) return null;
  const farCorners = boundsList.map(({ x, y, width, height }) => ({ x: x + width, y: y + height }));
  return enclosePoints([...boundsList, ...farCorners]);
}

export function expandBounds({ x, y, width, height }: Bounds, margin: number): Bounds {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** An arrow must have been through `resolveArrow`. */
export function measureElement(element: WhiteboardElement): Bounds {
  if (element.kind === "arrow") return enclosePoints([element.start, element.end]);
  const { width, height } = element.kind === "stroke" ? element.size : layOutBox(element);
  return { x: element.position.x, y: element.position.y, width, height };
}
