import { getElementText, type WhiteboardElement } from "@sheaf/core/whiteboard";
import type { ReactNode } from "react";
import type { Canvas } from "../canvas/canvas";
import { TOOLS } from "../tools";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

function describeElement(element: WhiteboardElement): string {
  const label = element.kind === "stroke" ? "Drawing" : TOOLS[element.kind].label;
  return `${label} selected. ${getElementText(element)}`;
}

function describeSelection({ state: { selectedIds, editedBox }, scene }: Canvas): string {
  if (selectedIds.size > 1) return `${selectedIds.size} elements selected`;
  const [id] = selectedIds;
  const item = id && !editedBox ? scene.findItem(id) : null;
  return item ? describeElement(item.element) : "";
}

/** Tells a screen reader what is selected. */
export function SelectionAnnouncer({ canvas }: CanvasProps): ReactNode {
  return (
    <div role="status" className="canvas-announcer">
      {useCanvasValue(canvas, describeSelection)}
    </div>
  );
}

export function EmptyHint({ canvas }: CanvasProps): ReactNode {
  const isShown = useCanvasValue(canvas, ({ scene, state }) => scene.isEmpty && !state.editedBox);
  if (!isShown) return null;
  return (
    <div className="canvas-empty">
      <h2>{canvas.isEditable ? "Room to think" : "Nothing here yet"}</h2>
      <p>
        {canvas.isEditable
          ? "Pick a tool below to add a sticky note, a shape or a sketch."
          : "What others draw will appear here."}
      </p>
    </div>
  );
}
