import { impactAsync } from "expo-haptics";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { isPastDragThreshold, LIFT_DELAY_MS, type DragAreaProps } from "./drag-area-props";
import { useStableCallback } from "./use-stable-callback";

/** Reports a drag that starts with a long press anywhere in its children. */
export function DragArea({ children, ...handlers }: DragAreaProps): ReactNode {
  const getHandlers = useStableCallback(() => handlers);
  const gesture = useMemo(() => {
    let origin = { x: 0, y: 0 };
    let hasMoved = false;
    return Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LIFT_DELAY_MS)
      .onStart(({ absoluteX, absoluteY }) => {
        origin = { x: absoluteX, y: absoluteY };
        hasMoved = false;
        void impactAsync();
        getHandlers().onDragStart(origin);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const point = { x: absoluteX, y: absoluteY };
        hasMoved ||= isPastDragThreshold(origin, point);
        if (hasMoved) getHandlers().onDragMove(point);
      })
      .onEnd((_, isComplete) => {
        const outcome = hasMoved ? "dropped" : "held";
        getHandlers().onDragEnd(isComplete ? outcome : "cancelled");
      });
  }, [getHandlers]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
