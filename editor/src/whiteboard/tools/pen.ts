import { encodeStroke, type PenPoint } from "@sheaf/formats/whiteboard";
import type { Canvas } from "../canvas/canvas";
import { createDraftGesture, type Gesture, type PointerInput } from "./gesture";

export function startStroke(canvas: Canvas, press: PointerInput): Gesture {
  const id = canvas.board.createElementId();
  const color = canvas.state.inkColor;
  const points: PenPoint[] = [];
  const gesture = createDraftGesture(canvas, ({ point, pressure }) => {
    points.push({ ...point, pressure });
    return { created: { id, kind: "stroke", color, ...encodeStroke(points) } };
  });
  gesture.move(press);
  return gesture;
}
