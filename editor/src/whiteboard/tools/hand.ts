import { panCamera, subtractPoints } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import type { Gesture, PointerInput } from "./gesture";

export function startPanning(canvas: Canvas, press: PointerInput): Gesture {
  let previousPoint = press.screenPoint;
  return {
    move({ screenPoint }) {
      const offset = subtractPoints(screenPoint, previousPoint);
      previousPoint = screenPoint;
      canvas.setState({ camera: panCamera(canvas.state.camera, offset) });
    },
    // Panning writes nothing, and a pinch that interrupts it continues from the same view.
    finish() {},
    cancel() {},
  };
}
