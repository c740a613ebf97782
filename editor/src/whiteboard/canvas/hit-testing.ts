import { compareOrder } from "@sheaf/core/model";
import type { Point } from "@sheaf/core/whiteboard";
import { decodeStroke, enclosePoints, expandBounds } from "@sheaf/formats/whiteboard";
import { areOverlapping, containsPoint, getCenter, type Bounds } from "@sheaf/formats/whiteboard";
import type { SceneItem } from "../scene";
import { subtractPoints } from "./camera";

type Segment = [from: Point, to: Point];

function getSegmentDistance([from, to]: Segment, point: Point): number {
  const line = subtractPoints(to, from);
  const offset = subtractPoints(point, from);
  const projection = (offset.x * line.x + offset.y * line.y) / (line.x ** 2 + line.y ** 2 || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(offset.x - fraction * line.x, offset.y - fraction * line.y);
}

/** Null for a box. */
function listSegments({ element }: SceneItem): Segment[] | null {
  if (element.kind === "arrow") return [[element.start, element.end]];
  if (element.kind !== "stroke") return null;
  const points = decodeStroke(element);
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

/** A negative `tolerance` tests whether `point` is that far inside a box. */
export function isItemAt(item: SceneItem, point: Point, tolerance: number): boolean {
  const bounds = expandBounds(item.bounds, tolerance);
  if (!containsPoint(bounds, point)) return false;
  if (item.element.kind === "ellipse") {
    const { x, y } = subtractPoints(point, getCenter(bounds));
    return Math.hypot((2 * x) / bounds.width, (2 * y) / bounds.height) <= 1;
  }
  const segments = listSegments(item);
  return !segments || segments.some((segment) => getSegmentDistance(segment, point) <= tolerance);
}

function isTranslucent({ element }: SceneItem): boolean {
  return element.kind === "rectangle" || element.kind === "ellipse";
}

function getArea({ bounds }: SceneItem): number {
  return bounds.width * bounds.height;
}

/** The frontmost item at `point`, or a smaller one that shows through it. */
export function findItemAt(items: SceneItem[], point: Point, tolerance: number): SceneItem | null {
  const hits = items.filter((item) => isItemAt(item, point, tolerance)).sort(compareOrder);
  let found = hits.pop() ?? null;
  for (const behind of hits.reverse()) {
    if (found && isTranslucent(found) && getArea(behind) < getArea(found)) found = behind;
  }
  return found;
}

export function isItemInArea(item: SceneItem, area: Bounds): boolean {
  if (!areOverlapping(item.bounds, area)) return false;
  const segments = listSegments(item);
  const radius = Math.hypot(area.width, area.height) / 2;
  const isInArea = (segment: Segment) =>
    areOverlapping(enclosePoints(segment), area) &&
    getSegmentDistance(segment, getCenter(area)) <= radius;
  return !segments || segments.some(isInArea);
}
