import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsFullScreen } from "../features/whiteboard/full-screen";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { createStyles, useTheme } from "../ui/theme";
import { Touchable } from "../ui/touchable";
import { DESTINATIONS } from "./destinations";
import { useAppNavigation, useCurrentRoute } from "./navigation";

const MAX_FONT_SCALE = 1.3;

export function BottomTabs(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const isFullScreen = useIsFullScreen();
  if (!isPhone || isFullScreen || route.name === "Document") return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {DESTINATIONS.filter(({ phone }) => phone === "tab").map(({ name, label, icon }) => {
        const isCurrent = name === route.name;
        return (
          <Touchable
            key={name}
            role="link"
            aria-current={isCurrent ? "page" : undefined}
            accessibilityState={{ selected: isCurrent }}
            feedback="opacity"
            onPress={() => navigation.goTo(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isCurrent && styles.currentPill]}>
              <Icon icon={icon} color={isCurrent ? "accent" : "ink2"} />
            </View>
            <Text
              variant="chip"
              weight={isCurrent ? 600 : 500}
              color={isCurrent ? "accent" : "ink3"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE[12],
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: SPACE[2],
    paddingTop: SPACE[6],
    paddingBottom: SPACE[4],
  },
  pill: { paddingHorizontal: SPACE[16], paddingVertical: SPACE[4], borderRadius: RADIUS.page },
  currentPill: { backgroundColor: colors.accentSoft },
}));
