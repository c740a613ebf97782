// The property changes that move or scale a group of elements.
import type { ArrowElement, ArrowEnd, ElementProperties } from "@sheaf/core/whiteboard";
import type { Point, WhiteboardElement } from "@sheaf/core/whiteboard";
import { measureElement } from "@sheaf/formats/whiteboard";
import { addPoints } from "./camera";

type ElementChanges = Map<string, ElementProperties>;

/** An end stays attached only if its box is in the group too. */
function mapArrow(
  { start, end }: ArrowElement,
  groupIds: ReadonlySet<string | null>,
  mapPoint: (point: Point) => Point,
): ElementProperties {
  const mapEnd = ({ elementId, ...point }: ArrowEnd): ArrowEnd => ({
    ...mapPoint(point),
    elementId: groupIds.has(elementId) ? elementId : null,
  });
  return { start: mapEnd(start), end: mapEnd(end) };
}

function mapPositions(
  elements: readonly WhiteboardElement[],
  mapPoint: (point: Point) => Point,
): ElementChanges {
  const groupIds = new Set(elements.map(({ id }) => id));
  return new Map(
    elements.map((element) => [
      element.id,
      element.kind === "arrow"
        ? mapArrow(element, groupIds, mapPoint)
        : { position: mapPoint(element.position) },
    ]),
  );
}

export function moveElements(
  elements: readonly WhiteboardElement[],
  offset: Point,
): ElementChanges {
  return mapPositions(elements, (point) => addPoints(point, offset));
}

/** `origin` stays where it is. */
export function scaleElements(
  elements: readonly WhiteboardElement[],
  origin: Point,
  scale: Point,
): ElementChanges {
  const changes = mapPositions(elements, ({ x, y }) => ({
    x: origin.x + (x - origin.x) * scale.x,
    y: origin.y + (y - origin.y) * scale.y,
  }));
  for (const element of elements) {
    if (element.kind === "arrow") continue;
    const { width, height } = element.kind === "text" ? element.size : measureElement(element);
    const size = { width: width * scale.x, height: height * scale.y };
    changes.set(element.id, { ...changes.get(element.id), size });
  }
  return changes;
}
