import { MOTION, RADIUS } from "@sheaf/core/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { Icon } from "./icon";
import { useTransition } from "./motion";
import { createStyles, useTheme } from "./theme";
import { Touchable } from "./touchable";

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** The colour of the ticked box, instead of the theme's accent. */
  tint?: string;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, tint, disabled }: CheckboxProps): ReactNode {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const { progress, getOffset } = useTransition(value, { duration: MOTION.menu });
  const tickStyle = {
    backgroundColor: tint ?? colors.accent,
    opacity: progress,
    transform: [{ scale: Animated.subtract(1, getOffset(0.2)) }],
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {!value && <View style={[styles.box, styles.outline]} />}
      <Animated.View style={[styles.box, tickStyle]}>
        <Icon icon={Check} color="onAccent" size={sizes.smallIcon} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  target: {
    width: sizes.iconTarget,
    height: sizes.iconTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.row,
  },
  box: {
    position: "absolute",
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.small,
  },
  outline: { borderWidth: 1, borderColor: colors.control },
}));
