// A whiteboard's elements as plain JSON. Coordinates are pixels at 100% zoom.

export const ELEMENT_COLORS = ["gray", "yellow", "green", "blue", "purple", "red"] as const;
export type ElementColor = (typeof ELEMENT_COLORS)[number];

export const BOX_KINDS = ["rectangle", "ellipse", "sticky", "text"] as const;
export type BoxKind = (typeof BOX_KINDS)[number];

/** Browsers draw SVG with 32-bit floats, which lose whole pixels past this distance. */
export const MAX_COORDINATE = 10_000_000;
/** The largest value in a stroke's `samples`. Small integers keep the stored stroke compact. */
export const SAMPLE_SCALE = 8000;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface ElementBase {
  /** Unique within its whiteboard. */
  id: string;
  color: ElementColor;
}

export interface BoxElement extends ElementBase {
  kind: BoxKind;
  position: Point;
  /** A shape is drawn taller if its text needs it. For "text", the wrap width and line height. */
  size: Size;
  text: string;
}

export interface StrokeElement extends ElementBase {
  kind: "stroke";
  position: Point;
  size: Size;
  /** Triples of x, y and pressure, each from 0 to `SAMPLE_SCALE`. x and y span `size`. */
  samples: number[];
}

/** The point applies while `elementId` is null or names no box. */
export interface ArrowEnd extends Point {
  elementId: string | null;
}

export interface ArrowElement extends ElementBase {
  kind: "arrow";
  start: ArrowEnd;
  end: ArrowEnd;
}

export type WhiteboardElement = BoxElement | StrokeElement | ArrowElement;

/** Concurrent changes to different properties of one element all survive. */
export interface ElementProperties {
  color?: ElementColor;
  position?: Point;
  size?: Size;
  start?: ArrowEnd;
  end?: ArrowEnd;
}

export function isBoxElement(element: WhiteboardElement): element is BoxElement {
  return element.kind !== "stroke" && element.kind !== "arrow";
}

export function getElementText(element: WhiteboardElement): string {
  return isBoxElement(element) ? element.text : "";
}

export function getElementsText(elements: readonly WhiteboardElement[]): string {
  return elements.map(getElementText).filter(Boolean).join("\n");
}
