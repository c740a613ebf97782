import { getPresenceColor, getPresenceColorIndex, RADIUS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import { useTheme } from "./theme";

const INITIAL_SIZE_RATIO = 0.44;

interface AvatarProps {
  /** Selects the colour, so a person has the same one everywhere. */
  id: string;
  name: string;
  size?: number;
  /** The colour that the person has in the open document. */
  colorIndex?: number;
}

export function Avatar({ id, name, size, colorIndex }: AvatarProps): ReactNode {
  const theme = useTheme();
  const diameter = size ?? theme.sizes.avatar;
  const backgroundColor = getPresenceColor(colorIndex ?? getPresenceColorIndex(id), theme.name);
  const [initial = "?"] = name.trim();
  return (
    <View
      role="img"
      aria-label={name}
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text
        color="onAccent"
        weight={600}
        allowFontScaling={false}
        style={{ fontSize: Math.round(diameter * INITIAL_SIZE_RATIO), lineHeight: diameter }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
