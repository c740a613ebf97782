// A press on a handle resizes, on an element moves, and on the empty board draws a marquee.
import { containsPoint, enclosePoints, getCenter, uniteBounds } from "@sheaf/formats/whiteboard";
import { getDistance } from "../../drag/pointer-drag";
import { subtractPoints } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { findItemAt, isItemInArea } from "../canvas/hit-testing";
import { editSelectedText } from "../canvas/text-editing";
import { createDraftGesture, createPressGesture, type Gesture, type PointerInput } from "./gesture";
import { listHandles } from "./handles";

function startMoving(canvas: Canvas, press: PointerInput): Gesture {
  const ids = canvas.state.selectedIds;
  return createDraftGesture(canvas, ({ point }) => ({
    move: { ids, offset: subtractPoints(point, press.point) },
  }));
}

function startMarquee(canvas: Canvas, press: PointerInput): Gesture {
  const previousIds = canvas.state.selectedIds;
  return {
    move({ point }) {
      const marquee = enclosePoints([press.point, point]);
      const items = canvas.scene.listItems().filter((item) => isItemInArea(item, marquee));
      canvas.selectElements([...(press.hasShift ? previousIds : []), ...items.map(({ id }) => id)]);
      canvas.setState({ marquee });
    },
    finish: () => canvas.setState({ marquee: null }),
    cancel: () => canvas.setState({ marquee: null, selectedIds: previousIds }),
  };
}

function pressElement(canvas: Canvas, id: string, press: PointerInput): Gesture {
  const previousIds = [...canvas.state.selectedIds];
  const wasSelected = previousIds.includes(id);
  if (!wasSelected) canvas.selectElements(press.hasShift ? [...previousIds, id] : [id]);
  return createPressGesture(press, {
    startDrag: () => startMoving(canvas, press),
    onClick() {
      if (!wasSelected) return;
      if (press.hasShift) canvas.selectElements(previousIds.filter((each) => each !== id));
      else if (previousIds.length > 1) canvas.selectElements([id]);
      else editSelectedText(canvas);
    },
    onCancel: () => canvas.selectElements(previousIds),
  });
}

export function startSelecting(canvas: Canvas, press: PointerInput): Gesture {
  const { point, tolerance, hasShift } = press;
  const selectedItems = canvas.listSelectedItems();
  const selectionBounds = uniteBounds(selectedItems.map(({ bounds }) => bounds));

  // The middle of a small selection moves it, even within reach of a handle.
  const centerDistance = selectionBounds ? getDistance(getCenter(selectionBounds), point) : 0;
  const handle = listHandles(canvas, selectedItems).find(
    (each) => getDistance(each.point, point) <= Math.min(2 * tolerance, centerDistance),
  );
  if (handle) return createPressGesture(press, { startDrag: () => handle.startDrag(press) });

  const item = findItemAt(canvas.scene.listItems(), point, tolerance);
  if (item) return pressElement(canvas, item.id, press);

  const isInSelection = !hasShift && selectionBounds && containsPoint(selectionBounds, point);
  return createPressGesture(press, {
    startDrag: () => (isInSelection ? startMoving(canvas, press) : startMarquee(canvas, press)),
    onClick() {
      if (!hasShift) canvas.selectElements([]);
    },
  });
}
