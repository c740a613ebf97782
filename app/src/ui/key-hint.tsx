import { listKeyLabels } from "@sheaf/core/shortcuts";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HAS_APPLE_KEYBOARD } from "../platform/apple-keyboard";
import { Text } from "./text";
import { createStyles } from "./theme";

/** Draws a shortcut such as "Mod+Shift+M" as key caps, with this platform's modifier names. */
export function KeyHint({ shortcut }: { shortcut: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {listKeyLabels(shortcut, HAS_APPLE_KEYBOARD).map((key) => (
        <View key={key} style={styles.key}>
          <Text variant="keyHint" color="ink3">
            {key}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keys: { flexDirection: "row", gap: SPACE[2] },
  key: {
    minWidth: SPACE[20],
    minHeight: SPACE[20],
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE[4],
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
}));
