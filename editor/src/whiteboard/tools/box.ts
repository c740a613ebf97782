// The rectangle, ellipse, sticky note and text tools.
import { DEFAULT_TEXT_SIZE } from "@sheaf/core/whiteboard";
import type { BoxElement, BoxKind, Point, Size } from "@sheaf/core/whiteboard";
import { enclosePoints, type Bounds } from "@sheaf/formats/whiteboard";
import { addPoints, subtractPoints } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { writeChanges } from "../canvas/edits";
import { findItemAt } from "../canvas/hit-testing";
import { editSelectedText, startTextEditing } from "../canvas/text-editing";
import { createDraftGesture, createPressGesture, type Gesture, type PointerInput } from "./gesture";

export const MIN_BOX_SIZE = 16;

const DEFAULT_SIZES: Record<ShapeKind, Size> = {
  rectangle: { width: 168, height: 96 },
  ellipse: { width: 168, height: 112 },
  sticky: { width: 160, height: 160 },
};

export type ShapeKind = Exclude<BoxKind, "text">;

function createBox({ board, state }: Canvas, kind: BoxKind, bounds: Bounds): BoxElement {
  const color = kind === "sticky" ? state.stickyColor : state.inkColor;
  return { id: board.createElementId(), kind, color, ...toGeometry(bounds), text: "" };
}

function toGeometry({ x, y, width, height }: Bounds): Pick<BoxElement, "position" | "size"> {
  const size = { width: Math.max(width, MIN_BOX_SIZE), height: Math.max(height, MIN_BOX_SIZE) };
  return { position: { x, y }, size };
}

function selectNewShape(canvas: Canvas, { id, kind }: BoxElement): void {
  canvas.selectElements([id]);
  if (kind === "sticky") editSelectedText(canvas);
}

/** Adds a shape of the default size. */
export function placeShape(canvas: Canvas, kind: ShapeKind, center: Point): void {
  const { width, height } = DEFAULT_SIZES[kind];
  const bounds = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  const created = createBox(canvas, kind, bounds);
  writeChanges(canvas, { created });
  selectNewShape(canvas, created);
}

function getSquareCorner(origin: Point, point: Point): Point {
  const { x, y } = subtractPoints(point, origin);
  const side = Math.max(Math.abs(x), Math.abs(y));
  return addPoints(origin, { x: x < 0 ? -side : side, y: y < 0 ? -side : side });
}

export function startShape(canvas: Canvas, kind: ShapeKind, press: PointerInput): Gesture {
  const box = createBox(canvas, kind, enclosePoints([press.point]));
  function buildDraft({ point, hasShift }: PointerInput) {
    const corner = hasShift ? getSquareCorner(press.point, point) : point;
    return { created: { ...box, ...toGeometry(enclosePoints([press.point, corner])) } };
  }
  return createPressGesture(press, {
    startDrag: () => createDraftGesture(canvas, buildDraft, () => selectNewShape(canvas, box)),
    onClick: () => placeShape(canvas, kind, press.point),
  });
}

/** Empty text whose first line starts at `point`. */
export function createFreeText(canvas: Canvas, { x, y }: Point): BoxElement {
  const bounds = { x, y: y - DEFAULT_TEXT_SIZE.height / 2, ...DEFAULT_TEXT_SIZE };
  return createBox(canvas, "text", bounds);
}

export function placeText(canvas: Canvas, point: Point): void {
  startTextEditing(canvas, createFreeText(canvas, point));
}

/** On release, edits the text or sticky note under the pointer, or starts new text there. */
export function startText(canvas: Canvas, press: PointerInput): Gesture {
  let { point } = press;
  return {
    move: (input) => void (point = input.point),
    finish() {
      const element = findItemAt(canvas.scene.listItems(), point, 0)?.element;
      if (element?.kind === "text" || element?.kind === "sticky") startTextEditing(canvas, element);
      else placeText(canvas, point);
    },
    cancel() {},
  };
}
