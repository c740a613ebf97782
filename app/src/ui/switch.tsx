import { MOTION, RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { useTransition } from "./motion";
import { createStyles, useTheme } from "./theme";
import { Touchable } from "./touchable";

const THUMB_SIZE = { phone: 24, desktop: 16 };
const THUMB_TRAVEL = { phone: 20, desktop: 14 };

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const { layout } = useTheme();
  const styles = useStyles();
  const { progress } = useTransition(value, { duration: MOTION.menu });
  const translateX = Animated.multiply(progress, THUMB_TRAVEL[layout]);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      feedback="opacity"
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, layout }) => ({
  target: { minHeight: sizes.iconTarget, justifyContent: "center", borderRadius: RADIUS.row },
  track: {
    padding: SPACE[2],
    paddingRight: SPACE[2] + THUMB_TRAVEL[layout],
    alignSelf: "flex-start",
    borderRadius: RADIUS.full,
    backgroundColor: colors.control,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE[layout],
    height: THUMB_SIZE[layout],
    borderRadius: RADIUS.full,
    backgroundColor: colors.onAccent,
  },
}));
