import { type Point, SAMPLE_SCALE, type StrokeElement } from "@sheaf/core/whiteboard";
import { getStroke } from "perfect-freehand";
import { enclosePoints } from "./bounds";

const PEN_OPTIONS = {
  size: 4,
  thinning: 0.7,
  streamline: 0.35,
  simulatePressure: false,
  last: true,
};

export interface PenPoint extends Point {
  /** From 0 to 1. */
  pressure: number;
}

type StrokeGeometry = Pick<StrokeElement, "position" | "size" | "samples">;

/** `points` must not be empty. */
export function encodeStroke(points: readonly PenPoint[]): StrokeGeometry {
  const bounds = enclosePoints(points);
  const size = { width: Math.max(bounds.width, 1), height: Math.max(bounds.height, 1) };
  const samples = points
    .flatMap(({ x, y, pressure }) => [
      (x - bounds.x) / size.width,
      (y - bounds.y) / size.height,
      pressure,
    ])
    .map((fraction) => Math.round(fraction * SAMPLE_SCALE));
  return { position: { x: bounds.x, y: bounds.y }, size, samples };
}

export function decodeStroke({ position, size, samples }: StrokeGeometry): PenPoint[] {
  return Array.from({ length: samples.length / 3 }, (_value, index) => ({
    x: position.x + (samples[3 * index]! / SAMPLE_SCALE) * size.width,
    y: position.y + (samples[3 * index + 1]! / SAMPLE_SCALE) * size.height,
    pressure: samples[3 * index + 2]! / SAMPLE_SCALE,
  }));
}

/** The polygon that the pen's ink covers. */
export function traceStrokeOutline(stroke: StrokeGeometry): Point[] {
  return getStroke(decodeStroke(stroke), PEN_OPTIONS).map(([x, y]) => ({ x, y }));
}
