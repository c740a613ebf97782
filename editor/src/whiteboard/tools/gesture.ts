import type { Point } from "@sheaf/core/whiteboard";
import { getDistance } from "../../drag/pointer-drag";
import type { Canvas } from "../canvas/canvas";
import { commitDraft, discardDraft } from "../canvas/edits";
import type { Draft } from "../scene";

export interface PointerInput {
  /** In board coordinates. */
  point: Point;
  screenPoint: Point;
  /** From 0 to 1. */
  pressure: number;
  /** How far from an element the pointer still hits it, in board units. Larger for a finger. */
  tolerance: number;
  hasShift: boolean;
}

/** A tool's state from a press until its release or cancellation. Without one, the tool is idle. */
export interface Gesture {
  move(input: PointerInput): void;
  finish(): void;
  /** Leaves the whiteboard as it was before the press. */
  cancel(): void;
}

/** Shows the draft that each move computes, and writes the last one on release. */
export function createDraftGesture(
  canvas: Canvas,
  buildDraft: (input: PointerInput) => Draft,
  onCommit?: () => void,
): Gesture {
  return {
    move: (input) => canvas.scene.setDraft(buildDraft(input)),
    finish() {
      commitDraft(canvas);
      onCommit?.();
    },
    cancel: () => discardDraft(canvas),
  };
}

interface PressTransitions {
  startDrag(): Gesture;
  onClick?(): void;
  onCancel?(): void;
}

/** The pressed state: it becomes a drag once the pointer has moved, and otherwise ends in a click. */
export function createPressGesture(press: PointerInput, transitions: PressTransitions): Gesture {
  let drag: Gesture | null = null;
  return {
    move(input) {
      const hasMoved = getDistance(press.point, input.point) > press.tolerance / 2;
      if (hasMoved) drag ??= transitions.startDrag();
      drag?.move(input);
    },
    finish() {
      if (drag) drag.finish();
      else transitions.onClick?.();
    },
    cancel() {
      drag?.cancel();
      transitions.onCancel?.();
    },
  };
}
