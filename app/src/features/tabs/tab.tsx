import { RADIUS, SPACE } from "@sheaf/core/tokens";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";

const MAX_TAB_WIDTH = 208;

interface TabProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon: ReactNode;
  isCurrent: boolean;
  onClose?: () => void;
}

export function Tab({ label, icon, isCurrent, onClose, ...touchableProps }: TabProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const hasCloseButton = onClose && (isCurrent || !isPhone);
  return (
    <View dataSet={{ hoverGroup: true }} style={styles.frame}>
      <Touchable
        aria-label={label}
        feedback={isCurrent ? "opacity" : "fill"}
        hitSlop={{ top: SPACE[6], bottom: SPACE[6] }}
        style={[styles.tab, isCurrent && styles.current, hasCloseButton && styles.closable]}
        {...touchableProps}
      >
        {icon}
        <Text
          variant="small"
          weight={isCurrent ? 600 : 400}
          color={isCurrent ? "ink" : "ink2"}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {hasCloseButton && (
        <IconButton
          isCompact
          icon={X}
          label={`Close ${label}`}
          feedback={isPhone ? "opacity" : "fill"}
          tabIndex={isCurrent ? 0 : -1}
          dataSet={isCurrent ? undefined : { hoverReveal: true }}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, isPhone }) => ({
  frame: { justifyContent: "center", minHeight: sizes.tabsBar },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    maxWidth: MAX_TAB_WIDTH,
    minHeight: isPhone ? SPACE[32] + SPACE[2] : sizes.navigationRow,
    paddingHorizontal: SPACE[12],
    borderRadius: RADIUS.row,
  },
  current: { backgroundColor: colors.raised, boxShadow: shadows.rest },
  closable: { paddingRight: isPhone ? SPACE[32] + SPACE[6] : SPACE[24] + SPACE[6] },
  label: { flexShrink: 1 },
  close: { position: "absolute", right: isPhone ? -SPACE[2] : SPACE[4] },
}));
