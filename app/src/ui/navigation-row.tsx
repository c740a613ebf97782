import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Text } from "./text";
import { createStyles } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

interface NavigationRowProps extends Omit<TouchableProps, "children"> {
  label: string;
  leading: ReactNode;
  trailing?: ReactNode;
  isCurrent?: boolean;
}

/** A one-line row that leads somewhere, as in the sidebar. */
export function NavigationRow(props: NavigationRowProps): ReactNode {
  const { label, leading, trailing, isCurrent, style, ...touchableProps } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-current={isCurrent ? "page" : undefined}
      feedback={isCurrent ? "opacity" : "fill"}
      style={[styles.row, isCurrent && styles.current, style]}
      {...touchableProps}
    >
      {leading}
      <Text
        weight={isCurrent ? 600 : 400}
        color={isCurrent ? "ink" : "ink2"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.navigationRow,
    paddingLeft: SPACE[8],
    paddingRight: SPACE[6],
    borderRadius: RADIUS.row,
  },
  current: { backgroundColor: colors.raised, boxShadow: shadows.rest },
  label: { flex: 1, marginLeft: SPACE[8] },
}));
