// The writes of the canvas. Each is one update and one undo step.
import type { ArrowEnd, ElementColor, Point, WhiteboardElement } from "@sheaf/core/whiteboard";
import { getCenter, measureElement, uniteBounds } from "@sheaf/formats/whiteboard";
import type { Draft } from "../scene";
import { addPoints, subtractPoints } from "./camera";
import type { Canvas } from "./canvas";
import { moveElements } from "./transforms";

const COPY_OFFSET: Point = { x: 24, y: 24 };

export function listSelectedElements(canvas: Canvas): WhiteboardElement[] {
  return canvas.listSelectedItems().map(({ element }) => element);
}

/** Stores where attached arrows end now, so that they stay there once their box is gone. */
function deleteElements({ board, scene }: Canvas, ids: ReadonlySet<string>): void {
  const arrows = [...ids].flatMap((id) => scene.listAttachedArrows(id));
  for (const { element: arrow } of arrows) {
    if (arrow.kind !== "arrow") continue;
    for (const side of ["start", "end"] as const) {
      const { elementId } = arrow[side];
      if (elementId && ids.has(elementId)) board.updateElement(arrow.id, { [side]: arrow[side] });
    }
  }
  for (const id of ids) board.deleteElement(id);
}

export function writeChanges(canvas: Canvas, { created, changes, erasedIds }: Draft): void {
  canvas.history.recordStep(() => {
    if (created) canvas.board.putElement(created);
    changes?.forEach((properties, id) => canvas.board.updateElement(id, properties));
    if (erasedIds) deleteElements(canvas, erasedIds);
  });
}

export function discardDraft({ scene }: Canvas): void {
  scene.setDraft({});
}

export function commitDraft(canvas: Canvas): void {
  const { scene } = canvas;
  const { move } = scene.draft;
  const movedElements = [...(move?.ids ?? [])].flatMap((id) => scene.findItem(id)?.element ?? []);
  writeChanges(canvas, move ? { changes: moveElements(movedElements, move.offset) } : scene.draft);
  discardDraft(canvas);
}

export function deleteSelection(canvas: Canvas): void {
  writeChanges(canvas, { erasedIds: canvas.state.selectedIds });
  canvas.selectElements([]);
}

/** Adds and selects copies. Arrows between the originals connect their copies. */
function insertCopies(canvas: Canvas, originals: readonly WhiteboardElement[], offset: Point) {
  const { board } = canvas;
  const changes = moveElements(originals, offset);
  const newIds = new Map(originals.map(({ id }) => [id, board.createElementId()]));
  const reattachEnd = (end: ArrowEnd): ArrowEnd => ({
    ...end,
    elementId: newIds.get(end.elementId ?? "") ?? null,
  });
  canvas.history.recordStep(() => {
    for (const original of originals) {
      const copy = { ...original, ...changes.get(original.id), id: newIds.get(original.id)! };
      if (copy.kind !== "arrow") board.putElement(copy);
      else
        board.putElement({ ...copy, start: reattachEnd(copy.start), end: reattachEnd(copy.end) });
    }
  });
  canvas.selectElements(newIds.values());
}

export function duplicateSelection(canvas: Canvas): void {
  insertCopies(canvas, listSelectedElements(canvas), COPY_OFFSET);
}

/** Centres the copies on `center`, or beside it if they would hide an earlier copy. */
export function pasteElements(
  canvas: Canvas,
  elements: readonly WhiteboardElement[],
  center: Point,
): void {
  const bounds = uniteBounds(elements.map(measureElement));
  if (!bounds) return;
  const occupiedCorners = new Set(
    canvas.scene.listItems().map((item) => formatCorner(item.bounds)),
  );
  const firstCorner = measureElement(elements[0]!);
  let offset = subtractPoints(center, getCenter(bounds));
  while (occupiedCorners.has(formatCorner(addPoints(firstCorner, offset)))) {
    offset = addPoints(offset, COPY_OFFSET);
  }
  insertCopies(canvas, elements, offset);
}

function formatCorner({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Recolours the selection, and sets the colour of the next element of its kind. */
export function applyColor(canvas: Canvas, color: ElementColor): void {
  const elements = listSelectedElements(canvas);
  writeChanges(canvas, { changes: new Map(elements.map(({ id }) => [id, { color }])) });
  const isSticky = (elements[0]?.kind ?? canvas.state.tool) === "sticky";
  canvas.setState(isSticky ? { stickyColor: color } : { inkColor: color });
}

export function bringSelectionToFront(canvas: Canvas): void {
  const items = canvas.listSelectedItems();
  canvas.history.recordStep(() => items.forEach(({ id }) => canvas.board.bringToFront(id)));
}

export function sendSelectionToBack(canvas: Canvas): void {
  const items = canvas.listSelectedItems().reverse();
  canvas.history.recordStep(() => items.forEach(({ id }) => canvas.board.sendToBack(id)));
}
