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

export function containsPoint({ x, y, width, height }: Bounds, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function areOverlapping(left: Bounds, right: Bounds): boolean {
  return (
    left.x <= right.x + right.width &&
    right.x <= left.x + left.width &&
    left.y <= right.y + right.height &&
    right.y <= left.y + left.height
  );
}

export function containsBounds(outer: Bounds, { x, y, width, height }: Bounds): boolean {
  return containsPoint(outer, { x, y }) && containsPoint(outer, { x: x + width, y: y + height });
}

/** An arrow must have been through `resolveArrow`. */
export function measureElement(element: WhiteboardElement): Bounds {
  if (element.kind === "arrow") return enclosePoints([element.start, element.end]);
  const { width, height } = element.kind === "stroke" ? element.size : layOutBox(element);
  return { x: element.position.x, y: element.position.y, width, height };
}
