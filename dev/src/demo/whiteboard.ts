import type {
  ArrowElement,
  BoxElement,
  ElementColor,
  WhiteboardElement,
} from "@sheaf/core/whiteboard";

const COLUMN_WIDTH = 260;

function createStage(column: number, color: ElementColor, text: string): BoxElement {
  const position = { x: column * COLUMN_WIDTH, y: 0 };
  return {
    id: `stage${column}`,
    kind: "rectangle",
    color,
    position,
    size: { width: 180, height: 72 },
    text,
  };
}

function createSticky(column: number, text: string): BoxElement {
  const position = { x: column * COLUMN_WIDTH, y: 110 };
  return {
    id: `sticky${column}`,
    kind: "sticky",
    color: "yellow",
    position,
    size: { width: 180, height: 140 },
    text,
  };
}

/** From the stage in `column` to the next one. */
function createArrow(column: number): ArrowElement {
  return {
    id: `arrow${column}`,
    kind: "arrow",
    color: "gray",
    start: { x: 0, y: 0, elementId: `stage${column}` },
    end: { x: 0, y: 0, elementId: `stage${column + 1}` },
  };
}

export const LAUNCH_WHITEBOARD: WhiteboardElement[] = [
  createStage(0, "purple", "Private beta"),
  createStage(1, "blue", "Waiting list"),
  createStage(2, "green", "Everyone"),
  createArrow(0),
  createArrow(1),
  createSticky(0, "240 people, and nothing caught fire"),
  createSticky(1, "Double the invitations each day"),
  createSticky(2, "Announce on a Tuesday. Then cake."),
];
