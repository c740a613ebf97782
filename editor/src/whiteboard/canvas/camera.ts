import type { Point, Size } from "@sheaf/core/whiteboard";
import { getCenter, type Bounds } from "@sheaf/formats/whiteboard";

export const MIN_CANVAS_ZOOM = 0.02;
export const MAX_CANVAS_ZOOM = 8;
/** Screen pixels that stay free around fitted content, and clear of the toolbars. */
const FIT_MARGIN: Point = { x: 24, y: 120 };

/** A board point appears on the screen at `point * zoom + (x, y)`. */
export interface Camera extends Point {
  zoom: number;
}

export function addPoints(left: Point, right: Point): Point {
  return { x: left.x + right.x, y: left.y + right.y };
}

export function subtractPoints(left: Point, right: Point): Point {
  return { x: left.x - right.x, y: left.y - right.y };
}

export function toBoardPoint({ x, y, zoom }: Camera, screenPoint: Point): Point {
  return { x: (screenPoint.x - x) / zoom, y: (screenPoint.y - y) / zoom };
}

export function toScreenPoint({ x, y, zoom }: Camera, point: Point): Point {
  return { x: point.x * zoom + x, y: point.y * zoom + y };
}

export function toScreenBounds(camera: Camera, bounds: Bounds): Bounds {
  const size = { width: bounds.width * camera.zoom, height: bounds.height * camera.zoom };
  return { ...toScreenPoint(camera, bounds), ...size };
}

export function panCamera(camera: Camera, screenOffset: Point): Camera {
  return { ...camera, ...addPoints(camera, screenOffset) };
}

/** The camera that shows the board's `point` at `screenPoint`. */
function aimCamera(point: Point, screenPoint: Point, requestedZoom: number): Camera {
  const zoom = Math.min(Math.max(requestedZoom, MIN_CANVAS_ZOOM), MAX_CANVAS_ZOOM);
  return { x: screenPoint.x - point.x * zoom, y: screenPoint.y - point.y * zoom, zoom };
}

/** What is at `screenPoint` stays there. */
export function zoomCamera(camera: Camera, screenPoint: Point, zoom: number): Camera {
  return aimCamera(toBoardPoint(camera, screenPoint), screenPoint, zoom);
}

function getClearArea({ width, height }: Size): Bounds {
  const y = Math.min(FIT_MARGIN.y, height / 4);
  return { x: FIT_MARGIN.x, y, width: width - 2 * FIT_MARGIN.x, height: height - 2 * y };
}

/** Shows all of `bounds`, at no more than 100%. */
export function fitCamera(bounds: Bounds, viewport: Size): Camera {
  const area = getClearArea(viewport);
  const zoom = Math.min(area.width / bounds.width, area.height / bounds.height, 1);
  return aimCamera(getCenter(bounds), getCenter(area), zoom);
}

/** Pans as little as shows `bounds`. If they are too large, shows their bottom left. */
export function revealBounds(camera: Camera, bounds: Bounds, viewport: Size): Camera {
  const area = getClearArea(viewport);
  const { x, y, width, height } = toScreenBounds(camera, bounds);
  return panCamera(camera, {
    x: Math.max(Math.min(area.x + area.width - x - width, 0), area.x - x),
    y: Math.min(Math.max(area.y - y, 0), area.y + area.height - y - height),
  });
}
