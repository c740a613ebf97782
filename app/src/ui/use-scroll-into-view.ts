import { SPACE } from "@sheaf/core/tokens";
import { useCallback, useRef, type Ref } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

const MARGIN = SPACE[32];

interface ScrollIntoView {
  /** For the ScrollView. */
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Scrolls by the least distance that shows `view`. */
  scrollIntoView(view: View | null | undefined): void;
}

export function useScrollIntoView(axis: "x" | "y"): ScrollIntoView {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const scrollIntoView = useCallback(
    (view: View | null | undefined) => {
      const viewport = view && ref.current?.getNativeScrollRef()?.getBoundingClientRect();
      if (!view || !viewport) return;
      const frame = view.getBoundingClientRect();
      const size = axis === "x" ? "width" : "height";
      const start = frame[axis] - viewport[axis];
      const overflow = start + frame[size] - viewport[size];
      const distance = Math.min(start - MARGIN, 0) || Math.max(overflow + MARGIN, 0);
      if (distance === 0) return;
      ref.current?.scrollTo({ [axis]: Math.max(offset.current + distance, 0), animated: false });
    },
    [axis],
  );
  return {
    scrollIntoView,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: (event) => void (offset.current = event.nativeEvent.contentOffset[axis]),
    },
  };
}
