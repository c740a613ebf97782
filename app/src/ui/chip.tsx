import { RADIUS, SPACE, type ColorName } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { useTheme } from "./theme";

const TONES = {
  neutral: { foreground: "ink2", background: "fill" },
  accent: { foreground: "accent", background: "accentSoft" },
  solid: { foreground: "onAccent", background: "accent" },
  gold: { foreground: "gold", background: "mark" },
  danger: { foreground: "danger", background: "dangerSoft" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface ChipProps {
  label: string;
  icon?: IconSource;
  tone?: keyof typeof TONES;
}

export function Chip({ label, icon, tone = "neutral" }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={SPACE[12]} />}
      <Text variant="chip" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    paddingHorizontal: SPACE[8],
    paddingVertical: SPACE[2],
    borderRadius: RADIUS.full,
  },
});
