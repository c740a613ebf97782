// The SVG of one element. The canvas, the page, the public link and exports all draw with it.
import { COLORS, RADIUS } from "@sheaf/core/tokens";
import { isBoxElement } from "@sheaf/core/whiteboard";
import type { ArrowElement, BoxElement, Point } from "@sheaf/core/whiteboard";
import type { StrokeElement, WhiteboardElement } from "@sheaf/core/whiteboard";
import { type Attributes, renderElement, renderTextElement } from "../html/writer/markup";
import { layOutBox } from "./box-layout";
import { getLightColors } from "./palette";
import { traceStrokeOutline } from "./strokes";

const LINE_WIDTH = 2;
const SHAPE_FILL_OPACITY = 0.55;
const STICKY_RADIUS = 4;
const STICKY_SHADOW = { fill: "#000000", "fill-opacity": 0.1 };
const STICKY_SHADOW_OFFSET = 3;
const ARROWHEAD_LENGTH = 12;
const ARROWHEAD_ANGLE = Math.PI / 6;
/** From the middle of a line of Inter down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.364;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

function renderStroke(stroke: StrokeElement): string {
  const outline = traceStrokeOutline(stroke);
  const formatMidpointAfter = (point: Point, index: number) => {
    const next = outline[(index + 1) % outline.length]!;
    return formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
  };
  const midpoints = outline.map(formatMidpointAfter);
  const curves = outline.map((point, index) => `Q${formatPoint(point)} ${midpoints[index]}`);
  return renderElement("path", {
    class: "element-ink",
    fill: getLightColors(stroke.color).line,
    d: `M${midpoints.at(-1)}${curves.join("")}Z`,
  });
}

function renderArrow({ color, start: tail, end: tip }: ArrowElement): string {
  const direction = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const [leftBarb, rightBarb] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map((angle) =>
    formatPoint({
      x: tip.x - ARROWHEAD_LENGTH * Math.cos(direction + angle),
      y: tip.y - ARROWHEAD_LENGTH * Math.sin(direction + angle),
    }),
  );
  return renderElement("path", {
    class: "element-line",
    fill: "none",
    stroke: getLightColors(color).line,
    "stroke-width": LINE_WIDTH,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
    d: `M${formatPoint(tail)}L${formatPoint(tip)}M${leftBarb}L${formatPoint(tip)}L${rightBarb}`,
  });
}

function renderBoxShape(box: BoxElement): string {
  if (box.kind === "text") return "";
  const layout = layOutBox(box);
  const x = roundCoordinate(box.position.x);
  const y = roundCoordinate(box.position.y);
  const width = roundCoordinate(layout.width);
  const height = roundCoordinate(layout.height);
  const { line, fill } = getLightColors(box.color);
  if (box.kind === "sticky") {
    const outline = { x, y, width, height, rx: STICKY_RADIUS };
    const shadow = renderElement("rect", {
      ...outline,
      ...STICKY_SHADOW,
      y: y + STICKY_SHADOW_OFFSET,
    });
    return shadow + renderElement("rect", { ...outline, class: "element-fill", fill });
  }
  const paint: Attributes = {
    class: "element-fill element-line",
    fill,
    "fill-opacity": SHAPE_FILL_OPACITY,
    stroke: line,
    "stroke-width": LINE_WIDTH,
  };
  const [rx, ry] = [width / 2, height / 2];
  return box.kind === "ellipse"
    ? renderElement("ellipse", { ...paint, cx: x + rx, cy: y + ry, rx, ry })
    : renderElement("rect", { ...paint, x, y, width, height, rx: RADIUS.card });
}

/** Free text has the element's colour. A shape's text is ink, which is readable on every fill. */
export function getTextPaint({ kind, color }: BoxElement): { class: string; fill: string } {
  return kind === "text" && color !== "gray"
    ? { class: "element-ink", fill: getLightColors(color).line }
    : { class: "element-label", fill: COLORS.light.ink };
}

function renderBoxText(box: BoxElement): string {
  const { lines, fontSize, lineHeight, align, textTop, width } = layOutBox(box);
  const attributes: Attributes = {
    ...getTextPaint(box),
    "font-size": roundCoordinate(fontSize),
    ...(align === "center" && { "text-anchor": "middle" }),
    x: roundCoordinate(box.position.x + (align === "center" ? width / 2 : 0)),
    "xml:space": "preserve",
  };
  const firstBaseline = box.position.y + textTop + lineHeight / 2 + BASELINE_OFFSET * fontSize;
  const elements = lines.map((line, index) => {
    const y = roundCoordinate(firstBaseline + index * lineHeight);
    return line && renderTextElement("text", { ...attributes, y }, line);
  });
  return elements.join("");
}

/** Like `renderElementContent`, without the text. */
export function renderElementShape(element: WhiteboardElement): string {
  if (element.kind === "arrow") return renderArrow(element);
  return element.kind === "stroke" ? renderStroke(element) : renderBoxShape(element);
}

/** In board coordinates: a transform on each element would cost Chromium time in every frame. */
export function renderElementContent(element: WhiteboardElement): string {
  return renderElementShape(element) + (isBoxElement(element) ? renderBoxText(element) : "");
}
