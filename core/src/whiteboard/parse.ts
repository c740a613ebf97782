// Elements come from collaborators, versions and the clipboard, so every value is checked.
import { BOX_KINDS, ELEMENT_COLORS, MAX_COORDINATE, SAMPLE_SCALE } from "./elements";
import type { ArrowEnd, Point, Size, WhiteboardElement } from "./elements";

export const DEFAULT_TEXT_SIZE: Size = { width: 320, height: 28 };

function toFields(value: unknown): Record<string, unknown> {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
}

function parseNumber(value: unknown, minimum: number, fallback: number): number {
  if (typeof value !== "number" || Number.isNaN(value)) return fallback;
  return Math.min(Math.max(value, minimum), MAX_COORDINATE);
}

function parsePoint(value: unknown): Point {
  const { x, y } = toFields(value);
  return { x: parseNumber(x, -MAX_COORDINATE, 0), y: parseNumber(y, -MAX_COORDINATE, 0) };
}

function parseSize(value: unknown): Size {
  const { width, height } = toFields(value);
  return {
    width: parseNumber(width, 1, DEFAULT_TEXT_SIZE.width),
    height: parseNumber(height, 1, DEFAULT_TEXT_SIZE.height),
  };
}

function parseArrowEnd(value: unknown): ArrowEnd {
  const { elementId } = toFields(value);
  return { ...parsePoint(value), elementId: typeof elementId === "string" ? elementId : null };
}

function isSampleList(value: unknown): value is number[] {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.length % 3 === 0 &&
    value.every((sample) => typeof sample === "number" && sample >= 0 && sample <= SAMPLE_SCALE)
  );
}

/** An invalid property reads as its default. Null if `value` has nothing to draw. */
export function parseElement(value: unknown): WhiteboardElement | null {
  const fields = toFields(value);
  const { id, kind, samples } = fields;
  if (typeof id !== "string" || !/^\w+$/.test(id)) return null;
  const color = ELEMENT_COLORS.find((name) => name === fields.color) ?? "gray";
  if (kind === "arrow") {
    return { id, kind, color, start: parseArrowEnd(fields.start), end: parseArrowEnd(fields.end) };
  }
  const position = parsePoint(fields.position);
  const size = parseSize(fields.size);
  if (kind === "stroke") {
    return isSampleList(samples) ? { id, kind, color, position, size, samples } : null;
  }
  const text = typeof fields.text === "string" ? fields.text : "";
  const boxKind = BOX_KINDS.find((name) => name === kind);
  if (text === "" && (!boxKind || boxKind === "text")) return null;
  // The words of a malformed element, or of a kind from a newer version, stay readable.
  return { id, kind: boxKind ?? "rectangle", color, position, size, text };
}

/** Leaves out invalid elements, and all but one of those that share an id. */
export function parseElements(value: unknown): WhiteboardElement[] {
  const elements = Array.isArray(value) ? value.flatMap((item) => parseElement(item) ?? []) : [];
  return [...new Map(elements.map((element) => [element.id, element])).values()];
}
