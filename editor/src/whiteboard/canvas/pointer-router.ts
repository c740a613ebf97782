import type { Point } from "@sheaf/core/whiteboard";
import { enclosePoints, getCenter } from "@sheaf/formats/whiteboard";
import { getDistance } from "../../drag/pointer-drag";
import { TOOLS } from "../tools";
import type { Gesture, PointerInput } from "../tools/gesture";
import { panCamera, subtractPoints, toBoardPoint, zoomCamera } from "./camera";
import type { Canvas, ToolName } from "./canvas";

/** For this long after a stylus last touched or hovered, a single touch is taken for a palm. */
const PALM_TIMEOUT_MS = 3000;
const PRECISE_TOLERANCE = 6;
const TOUCH_TOLERANCE = 12;
const DEFAULT_PRESSURE = 0.5;
const PRIMARY_BUTTON = 0;
/** The middle mouse button, and the eraser end of a stylus. */
const TOOLS_BY_BUTTON: Partial<Record<number, ToolName>> = { 1: "hand", 5: "eraser" };

/** `x` and `y` are relative to the screen, which the canvas fills. */
type CanvasPointerEvent = Pick<
  PointerEvent,
  "pointerId" | "pointerType" | "button" | "x" | "y" | "pressure" | "shiftKey" | "timeStamp"
>;

/** Decides what each pointer does: use a tool, pan and zoom with a second finger, or nothing. */
export class PointerRouter {
  /** While the space bar is held, every tool pans. */
  isSpaceHeld = false;
  readonly #canvas: Canvas;
  readonly #touchPoints = new Map<number, Point>();
  #active: { pointerId: number; isPen: boolean; gesture: Gesture } | null = null;
  #lastPenTime = -Infinity;

  constructor(canvas: Canvas) {
    this.#canvas = canvas;
  }

  get hasGesture(): boolean {
    return this.#active !== null;
  }

  handlePress(event: CanvasPointerEvent): void {
    const { pointerId, pointerType, x, y, timeStamp } = event;
    if (pointerType === "pen") {
      // The palm usually lands before the stylus does.
      this.cancelGesture();
      this.#touchPoints.clear();
    } else if (pointerType === "touch") {
      if (this.#active?.isPen) return;
      this.#touchPoints.set(pointerId, { x, y });
      if (this.#touchPoints.size > 1) return this.cancelGesture();
      if (timeStamp - this.#lastPenTime < PALM_TIMEOUT_MS) return;
    }
    const tool = this.#findTool(event);
    if (!tool || this.#active) return;
    const gesture = TOOLS[tool].startGesture(this.#canvas, this.#createInput(event));
    this.#active = { pointerId, isPen: pointerType === "pen", gesture };
  }

  handleMove(event: CanvasPointerEvent): void {
    if (event.pointerType === "pen") this.#lastPenTime = event.timeStamp;
    if (this.#touchPoints.has(event.pointerId)) this.#moveTouch(event);
    if (this.#active?.pointerId !== event.pointerId) return;
    this.#active.gesture.move(this.#createInput(event));
  }

  handleRelease({ pointerId, pointerType, timeStamp }: CanvasPointerEvent): void {
    if (pointerType === "pen") this.#lastPenTime = timeStamp;
    this.#touchPoints.delete(pointerId);
    if (this.#active?.pointerId !== pointerId) return;
    const { gesture } = this.#active;
    this.#active = null;
    gesture.finish();
  }

  handleCancel({ pointerId }: CanvasPointerEvent): void {
    this.#touchPoints.delete(pointerId);
    if (this.#active?.pointerId === pointerId) this.cancelGesture();
  }

  cancelGesture(): void {
    this.#active?.gesture.cancel();
    this.#active = null;
  }

  #findTool({ button }: CanvasPointerEvent): ToolName | undefined {
    const tool = button === PRIMARY_BUTTON ? this.#canvas.state.tool : TOOLS_BY_BUTTON[button];
    return tool && (this.isSpaceHeld || !this.#canvas.isEditable) ? "hand" : tool;
  }

  #createInput({ pointerType, x, y, pressure, shiftKey }: CanvasPointerEvent): PointerInput {
    const { camera } = this.#canvas.state;
    return {
      point: toBoardPoint(camera, { x, y }),
      screenPoint: { x, y },
      pressure: pointerType === "pen" ? pressure : DEFAULT_PRESSURE,
      tolerance: (pointerType === "touch" ? TOUCH_TOLERANCE : PRECISE_TOLERANCE) / camera.zoom,
      hasShift: shiftKey,
    };
  }

  #measurePinch(): { center: Point; span: number } | null {
    const [first, second] = this.#touchPoints.values();
    if (!first || !second) return null;
    const center = getCenter(enclosePoints([first, second]));
    return { center, span: Math.max(getDistance(first, second), 1) };
  }

  #moveTouch({ pointerId, x, y }: CanvasPointerEvent): void {
    const before = this.#measurePinch();
    this.#touchPoints.set(pointerId, { x, y });
    const after = this.#measurePinch();
    if (!before || !after) return;
    const panned = panCamera(
      this.#canvas.state.camera,
      subtractPoints(after.center, before.center),
    );
    const zoom = (panned.zoom * after.span) / before.span;
    this.#canvas.setState({ camera: zoomCamera(panned, after.center, zoom) });
  }
}
