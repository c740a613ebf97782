import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import type { ReorderableListProps } from "react-native-reorderable-list";

interface DragDistance {
  listProps: Pick<ReorderableListProps<unknown>, "panGesture" | "onScroll">;
  /** How far the last drag moved down the list's content, in pixels. */
  getDistance: () => number;
}

export function useDragDistance(): DragDistance {
  const scrollOffset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const translation = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.value = contentOffset.y;
  });
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .onStart(() => {
          startOffset.value = scrollOffset.value;
        })
        .onChange(({ translationY }) => {
          translation.value = translationY;
        }),
    [scrollOffset, startOffset, translation],
  );
  return {
    listProps: { panGesture, onScroll },
    getDistance: () => translation.value + scrollOffset.value - startOffset.value,
  };
}
