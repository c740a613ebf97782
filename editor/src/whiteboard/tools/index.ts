import Circle from "@lucide/icons/icons/circle";
import Eraser from "@lucide/icons/icons/eraser";
import Hand from "@lucide/icons/icons/hand";
import MousePointer2 from "@lucide/icons/icons/mouse-pointer-2";
import MoveUpRight from "@lucide/icons/icons/move-up-right";
import Pencil from "@lucide/icons/icons/pencil";
import Square from "@lucide/icons/icons/square";
import StickyNote from "@lucide/icons/icons/sticky-note";
import Type from "@lucide/icons/icons/type";
import type { Point } from "@sheaf/core/whiteboard";
import type { IconData } from "../../overlays/icon";
import type { Canvas, ToolName } from "../canvas/canvas";
import { stopTextEditing } from "../canvas/text-editing";
import { placeArrow, startArrow } from "./arrow";
import { placeShape, placeText, startShape, startText, type ShapeKind } from "./box";
import { startErasing } from "./eraser";
import type { Gesture, PointerInput } from "./gesture";
import { startPanning } from "./hand";
import { startStroke } from "./pen";
import { startSelecting } from "./select";

interface ToolBehavior {
  startGesture(canvas: Canvas, press: PointerInput): Gesture;
  /** Adds the tool's element without a pointer. */
  placeElement?(canvas: Canvas, center: Point): void;
  hasColor?: boolean;
}

interface Tool extends ToolBehavior {
  label: string;
  icon: IconData;
  shortcut: string;
}

function defineShapeBehavior(kind: ShapeKind): ToolBehavior {
  return {
    startGesture: (canvas, press) => startShape(canvas, kind, press),
    placeElement: (canvas, center) => placeShape(canvas, kind, center),
    hasColor: true,
  };
}

export const TOOLS: Record<ToolName, Tool> = {
  select: { label: "Select", icon: MousePointer2, shortcut: "V", startGesture: startSelecting },
  hand: { label: "Hand", icon: Hand, shortcut: "H", startGesture: startPanning },
  sticky: {
    label: "Sticky note",
    icon: StickyNote,
    shortcut: "S",
    ...defineShapeBehavior("sticky"),
  },
  text: {
    label: "Text",
    icon: Type,
    shortcut: "T",
    startGesture: startText,
    placeElement: placeText,
    hasColor: true,
  },
  rectangle: {
    label: "Rectangle",
    icon: Square,
    shortcut: "R",
    ...defineShapeBehavior("rectangle"),
  },
  ellipse: { label: "Ellipse", icon: Circle, shortcut: "O", ...defineShapeBehavior("ellipse") },
  arrow: {
    label: "Arrow",
    icon: MoveUpRight,
    shortcut: "A",
    startGesture: startArrow,
    placeElement: placeArrow,
    hasColor: true,
  },
  pen: { label: "Pen", icon: Pencil, shortcut: "P", startGesture: startStroke, hasColor: true },
  eraser: { label: "Eraser", icon: Eraser, shortcut: "E", startGesture: startErasing },
};

export const TOOL_NAMES = Object.keys(TOOLS) as ToolName[];

export function chooseTool(canvas: Canvas, tool: ToolName): void {
  if (!canvas.isEditable) return;
  stopTextEditing(canvas);
  canvas.setState(tool === "select" ? { tool } : { tool, selectedIds: new Set() });
}
