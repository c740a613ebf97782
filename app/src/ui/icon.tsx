import type { ColorName } from "@sheaf/core/tokens";
import { memo, type ComponentType } from "react";
import { View } from "react-native";
import { useTheme } from "./theme";

/** The default export of `lucide-react-native/icons/<name>`. The package root adds 241 KB. */
export type IconSource = ComponentType<{ color: string; size: number; strokeWidth: number }>;

const STROKE_WIDTH = 1.75;

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  /** A colour from outside the theme, such as a page style's accent. Overrides `color`. */
  tint?: string;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Source, color = "ink2", tint, size }: IconProps) {
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden>
      <Source color={tint ?? colors[color]} size={size ?? sizes.icon} strokeWidth={STROKE_WIDTH} />
    </View>
  );
});
