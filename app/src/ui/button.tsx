import { RADIUS, SPACE, type ColorName } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { createStyles, useTheme } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  danger: "onAccent",
  secondary: "ink2",
  ghost: "ink2",
  link: "accent",
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof LABEL_COLORS;
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = "secondary", isLarge, isBusy, style, onPress, ...rest } = props;
  const { colors, isPhone } = useTheme();
  const styles = useStyles();
  const color = variant === "secondary" && isPhone ? "ink" : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      feedback={color === "onAccent" ? "opacity" : "fill"}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isLarge && styles.large, styles[variant], style]}
      {...rest}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE[6],
    minHeight: sizes.button,
    paddingHorizontal: isPhone ? SPACE[16] : SPACE[12],
    borderRadius: isPhone ? RADIUS.card : RADIUS.row,
  },
  large: { minHeight: sizes.largeButton },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.line },
  ghost: {},
  link: { paddingHorizontal: SPACE[8] },
}));
