import { useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useIsFullScreen } from "../features/whiteboard/full-screen";
import { DESTINATIONS } from "./destinations";
import { useAppNavigation, useCurrentRoute } from "./navigation";

const EDGE_WIDTH = 16;
const ACTIVATION_DISTANCE = 16;
const COMPLETION_DISTANCE = 64;

/** Goes back on a swipe from the left edge, which iOS provides only inside a native stack. */
export function BackGesture({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const isBottomTab = DESTINATIONS.some(
    ({ name, phone }) => name === route.name && phone === "tab",
  );
  const isFullScreen = useIsFullScreen();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(Platform.OS === "ios" && !isBottomTab && !isFullScreen)
        .runOnJS(true)
        .hitSlop({ left: 0, width: EDGE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isComplete) => {
          if (isComplete && translationX > COMPLETION_DISTANCE) navigation.goBack();
        }),
    [isBottomTab, isFullScreen, navigation],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
