import type { ReactNode } from "react";
import { Animated, Platform, Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "./theme";

interface ScrimProps {
  /** Transparent if omitted. */
  color?: "scrim" | "scrimSoft";
  opacity: Animated.Value;
  onPress: () => void;
}

/** The backdrop of an overlay. It takes presses, but never the keyboard focus. */
export function Scrim({ color, opacity, onPress }: ScrimProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: color && colors[color] }]}
    >
      {Platform.OS === "web" ? (
        <View onClick={onPress} style={StyleSheet.absoluteFill} />
      ) : (
        <Pressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
    </Animated.View>
  );
}
