import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

// The logo keeps its colours in both themes.
const BACKGROUND = "#1E5C4B";
const LEAVES = [
  { fill: "#7FB69D", angle: -24 },
  { fill: "#EFC868", angle: -2 },
  { fill: "#FFFDF5", angle: 20 },
];

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={9} fill={BACKGROUND} />
        {LEAVES.map(({ fill, angle }) => (
          <Rect
            key={fill}
            x={11}
            y={7}
            width={10.5}
            height={16}
            rx={2}
            fill={fill}
            stroke={BACKGROUND}
            transform={`rotate(${angle} 16 26)`}
          />
        ))}
      </Svg>
    </View>
  );
}
