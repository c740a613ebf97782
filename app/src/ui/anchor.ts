import type { MouseEvent } from "react";
import type { LayoutRectangle } from "react-native";

/** An event of the control that opens a popover. Host views on both platforms can be measured. */
export interface AnchorEvent {
  currentTarget: unknown;
}

/** The window rectangle of the control that is handling `event`. */
function getControlAnchor(event: AnchorEvent): LayoutRectangle {
  const control = event.currentTarget as Pick<Element, "getBoundingClientRect">;
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x, y, width, height };
}

/** The pointer's position for a right click, otherwise the control's rectangle. */
export function getAnchor(event: AnchorEvent | MouseEvent): LayoutRectangle {
  if (!("type" in event) || event.type !== "contextmenu") return getControlAnchor(event);
  return { x: event.clientX, y: event.clientY, width: 0, height: 0 };
}
