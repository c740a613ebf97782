import { isBoxElement } from "@sheaf/core/whiteboard";
import type { ArrowElement, ArrowEnd, Point, WhiteboardElement } from "@sheaf/core/whiteboard";
import { type Bounds, expandBounds, getCenter, measureElement } from "./bounds";

/** Between an arrow's end and the outline of its box. */
const ARROW_GAP = 6;

type ElementLookup = (id: string) => WhiteboardElement | null | undefined;

interface Outline {
  bounds: Bounds;
  isEllipse: boolean;
}

function findOutline({ elementId }: ArrowEnd, findElement: ElementLookup): Outline | null {
  const target = elementId === null ? null : findElement(elementId);
  if (!target || !isBoxElement(target)) return null;
  const bounds = expandBounds(measureElement(target), ARROW_GAP);
  return { bounds, isEllipse: target.kind === "ellipse" };
}

/** Where the ray from the outline's centre through `toward` crosses the outline. */
function intersectOutline({ bounds, isEllipse }: Outline, toward: Point): Point {
  const center = getCenter(bounds);
  const deltaX = toward.x - center.x;
  const deltaY = toward.y - center.y;
  const ratioX = Math.abs(deltaX) / (bounds.width / 2);
  const ratioY = Math.abs(deltaY) / (bounds.height / 2);
  const ratio = isEllipse ? Math.hypot(ratioX, ratioY) : Math.max(ratioX, ratioY);
  return ratio === 0 ? center : { x: center.x + deltaX / ratio, y: center.y + deltaY / ratio };
}

/** Puts attached ends on their boxes. Deriving them means that moving a box writes no arrow. */
export function resolveArrow(arrow: ArrowElement, findElement: ElementLookup): ArrowElement {
  const startOutline = findOutline(arrow.start, findElement);
  const endOutline = findOutline(arrow.end, findElement);
  const startAim = startOutline ? getCenter(startOutline.bounds) : arrow.start;
  const endAim = endOutline ? getCenter(endOutline.bounds) : arrow.end;
  return {
    ...arrow,
    start: { ...arrow.start, ...(startOutline && intersectOutline(startOutline, endAim)) },
    end: { ...arrow.end, ...(endOutline && intersectOutline(endOutline, startAim)) },
  };
}
