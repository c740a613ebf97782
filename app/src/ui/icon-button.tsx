import { RADIUS, SPACE, type ColorName } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { Icon, type IconSource } from "./icon";
import { createStyles, useTheme } from "./theme";
import { setTooltip } from "./tooltip";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children" | "ref"> {
  icon: IconSource;
  /** The accessible name and the tooltip. */
  label: string;
  color?: ColorName;
  isActive?: boolean;
  /** A smaller icon, and on the desktop a smaller target, for use inside a row. */
  isCompact?: boolean;
}

export const IconButton = memo(function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, color, isActive, isCompact, style, ...touchableProps } = props;
  const { sizes } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      ref={(view) => setTooltip(view, label)}
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, isActive && styles.active, style]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        color={isActive ? "accent" : color}
        size={isCompact ? sizes.smallIcon : sizes.icon}
      />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  button: {
    width: sizes.iconTarget,
    height: sizes.iconTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: isPhone ? RADIUS.card : RADIUS.row,
  },
  compact: isPhone ? {} : { width: SPACE[24], height: SPACE[24], borderRadius: RADIUS.small },
  active: { backgroundColor: colors.accentSoft },
}));
