import type { GestureResponderEvent, LayoutRectangle } from "react-native";

/** What a popover is placed beside, in window coordinates. */
export type Anchor = LayoutRectangle;

/** The rectangle of the pressed control. Call it before the handler awaits anything. */
export function getAnchor(event: GestureResponderEvent): Anchor {
  const { x, y, width, height } = event.currentTarget.getBoundingClientRect();
  return { x, y, width, height };
}
