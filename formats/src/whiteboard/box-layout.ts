import type { BoxElement, Size } from "@sheaf/core/whiteboard";
import { measureText, wrapText } from "./text-wrap";

const LINE_HEIGHT_RATIO = 1.4;
const SHAPE_FONT_SIZE = 16;
const SHAPE_LINE_HEIGHT = 22;
const SHAPE_PADDING = 14;

/** A box's drawn size and its text, relative to its position. */
interface BoxLayout extends Size {
  lines: string[];
  fontSize: number;
  lineHeight: number;
  align: "left" | "center";
  textLeft: number;
  textTop: number;
  wrapWidth: number;
}

function layOutFreeText({ text, size }: BoxElement): BoxLayout {
  const fontSize = size.height / LINE_HEIGHT_RATIO;
  const lines = wrapText(text, fontSize, size.width);
  return {
    width: lines.reduce((widest, line) => Math.max(widest, measureText(line, fontSize)), 1),
    height: lines.length * size.height,
    lines,
    fontSize,
    lineHeight: size.height,
    align: "left",
    textLeft: 0,
    textTop: 0,
    wrapWidth: size.width,
  };
}

function layOutShape({ kind, text, size }: BoxElement): BoxLayout {
  const isEllipse = kind === "ellipse";
  // An ellipse's text stays within its largest inscribed rectangle.
  const innerWidth = isEllipse ? size.width * Math.SQRT1_2 : size.width - 2 * SHAPE_PADDING;
  const wrapWidth = Math.max(innerWidth, SHAPE_FONT_SIZE);
  const lines = wrapText(text, SHAPE_FONT_SIZE, wrapWidth);
  const textHeight = lines.length * SHAPE_LINE_HEIGHT;
  const requiredHeight = isEllipse ? textHeight * Math.SQRT2 : textHeight + 2 * SHAPE_PADDING;
  const height = text ? Math.max(size.height, requiredHeight) : size.height;
  return {
    width: size.width,
    height,
    lines,
    fontSize: SHAPE_FONT_SIZE,
    lineHeight: SHAPE_LINE_HEIGHT,
    align: "center",
    textLeft: (size.width - wrapWidth) / 2,
    textTop: (height - textHeight) / 2,
    wrapWidth,
  };
}

export function layOutBox(box: BoxElement): BoxLayout {
  return box.kind === "text" ? layOutFreeText(box) : layOutShape(box);
}
