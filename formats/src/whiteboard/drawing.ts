// A whole whiteboard as one picture.
import { COLORS } from "@sheaf/core/tokens";
import { isBoxElement, parseElements } from "@sheaf/core/whiteboard";
import type { BoxElement, Size, WhiteboardElement } from "@sheaf/core/whiteboard";
import { type Attributes, renderElement, renderTextElement } from "../html/writer/markup";
import { resolveArrow } from "./arrows";
import { type Bounds, expandBounds, measureElement, uniteBounds } from "./bounds";
import { layOutBox } from "./box-layout";
import { formatPoint, getTextPaint, roundCoordinate } from "./element-markup";
import { renderElementContent, renderElementShape } from "./element-markup";

export const SVG_NAMESPACE = "http://www.w3.org/2000/svg";
/** The tallest that a whiteboard is shown in a page. */
export const MAX_DRAWING_HEIGHT = 440;

const FONT_FAMILY = "Inter, system-ui, sans-serif";
const DRAWING_MARGIN = 32;
const EMPTY_BOUNDS: Bounds = { x: 0, y: 0, width: 0, height: 0 };

/** The attributes that make an `svg` element show `contentBounds` with a margin, at 100%. */
export function frameDrawing(contentBounds: Bounds | null): Size & { viewBox: string } {
  const frame = getFrame(contentBounds);
  const [width, height] = [roundCoordinate(frame.width), roundCoordinate(frame.height)];
  return { viewBox: `${formatPoint(frame)} ${width} ${height}`, width, height };
}

function getFrame(contentBounds: Bounds | null): Bounds {
  return expandBounds(contentBounds ?? EMPTY_BOUNDS, DRAWING_MARGIN);
}

interface Drawing {
  elements: WhiteboardElement[];
  bounds: Bounds | null;
}

function resolveDrawing(untrustedElements: unknown): Drawing {
  const storedElements = parseElements(untrustedElements);
  const elementsById = new Map(storedElements.map((element) => [element.id, element]));
  const elements = storedElements.map((element) =>
    element.kind === "arrow" ? resolveArrow(element, (id) => elementsById.get(id)) : element,
  );
  return { elements, bounds: uniteBounds(elements.map(measureElement)) };
}

function renderSvg(
  { elements, bounds }: Drawing,
  renderContent: (element: WhiteboardElement) => string,
  attributes: Attributes,
): string {
  const groups = elements.map((element) =>
    renderElement("g", { "data-element-color": element.color }, renderContent(element)),
  );
  return renderElement(
    "svg",
    { xmlns: SVG_NAMESPACE, "font-family": FONT_FAMILY, ...frameDrawing(bounds), ...attributes },
    groups.join(""),
  );
}

/** For use inside a page, whose stylesheet gives it the theme's colours. */
export function renderWhiteboardSvg(elements: readonly WhiteboardElement[] = []): string {
  return renderSvg(resolveDrawing(elements), renderElementContent, { class: "whiteboard-drawing" });
}

/** The content of an SVG file. Its background keeps it readable in a dark viewer. */
export function renderWhiteboardFile(elements: readonly WhiteboardElement[] = []): string {
  const style = `background:${COLORS.light.surface}`;
  return renderSvg(resolveDrawing(elements), renderElementContent, { style });
}

function renderHtmlText(box: BoxElement, frame: Bounds, scale: number): string {
  const { lines, fontSize, lineHeight, align, textTop, width } = layOutBox(box);
  const toPixels = (length: number) => `${roundCoordinate(length * scale)}px`;
  const style = [
    "position:absolute",
    `left:${toPixels(box.position.x - frame.x)}`,
    `top:${toPixels(box.position.y + textTop - frame.y)}`,
    `width:${toPixels(width)}`,
    `color:${getTextPaint(box).fill}`,
    `font-family:${FONT_FAMILY}`,
    `font-size:${toPixels(fontSize)}`,
    `line-height:${toPixels(lineHeight)}`,
    `text-align:${align}`,
    "white-space:pre",
  ].join(";");
  return renderTextElement("div", { style }, lines.join("\n"));
}

/** Shapes in SVG with the text laid over them in HTML, for a PDF engine that draws no SVG text. */
export function renderLayeredWhiteboard(
  elements: readonly WhiteboardElement[] | undefined,
  maxWidth: number,
): string {
  const drawing = resolveDrawing(elements);
  const frame = getFrame(drawing.bounds);
  const scale = Math.min(1, maxWidth / frame.width, MAX_DRAWING_HEIGHT / frame.height);
  const width = roundCoordinate(frame.width * scale);
  const height = roundCoordinate(frame.height * scale);
  const shapes = renderSvg(drawing, renderElementShape, { width, height, style: "display:block" });
  const texts = drawing.elements
    .filter(isBoxElement)
    .map((box) => box.text && renderHtmlText(box, frame, scale));
  const style = `position:relative;width:${width}px;height:${height}px`;
  return renderElement("div", { style }, shapes + texts.join(""));
}
