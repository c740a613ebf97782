import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getAnchor } from "../../ui/anchor";
import { Icon } from "../../ui/icon";
import { Logo } from "../../ui/logo";
import { useMenu, type MenuItem } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useSpaceActions } from "./use-space-actions";
import { useSpaces } from "./use-spaces";

export function SpaceSwitcher({ extraItems = [] }: { extraItems?: MenuItem[] }): ReactNode {
  const { isPhone, sizes } = useTheme();
  const styles = useStyles();
  const openMenu = useMenu();
  const items = [...useSpaceActions(), ...extraItems];
  const { label, isPersonal } = useSpaces().currentSpace;
  return (
    <Touchable
      aria-label={`Space: ${label}`}
      aria-haspopup="menu"
      onPress={(event) => openMenu({ title: label, items, anchor: getAnchor(event) })}
      style={styles.switcher}
    >
      <Logo size={isPhone ? SPACE[24] + SPACE[4] : SPACE[32]} />
      <View style={styles.names}>
        <Text weight={600} numberOfLines={1}>
          {label}
        </Text>
        {!isPhone && (
          <Text variant="caption" color="ink3">
            {isPersonal ? "Personal" : "Space"}
          </Text>
        )}
      </View>
      <Icon icon={isPhone ? ChevronDown : ChevronsUpDown} size={sizes.smallIcon} />
    </Touchable>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  switcher: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? SPACE[8] : SPACE[10],
    minHeight: SPACE[44],
    marginLeft: isPhone ? -SPACE[4] : 0,
    marginBottom: isPhone ? 0 : SPACE[8],
    paddingLeft: SPACE[4],
    paddingRight: SPACE[6],
    borderRadius: RADIUS.card,
  },
  names: { flexGrow: isPhone ? 0 : 1, flexShrink: 1 },
}));
