import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { moveFocusByArrowKey } from "./arrow-keys";
import { Text } from "./text";
import { createStyles } from "./theme";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onKeyDown={(event) => moveFocusByArrowKey(event, "radio", "horizontal")?.click()}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            tabIndex={isSelected ? 0 : -1}
            feedback={isSelected ? "opacity" : "fill"}
            hitSlop={{ top: SPACE[2], bottom: SPACE[2] }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="small"
              weight={isSelected ? 600 : 500}
              color={isSelected ? "ink" : "ink2"}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ name, colors, shadows, sizes, isPhone }) => {
  const radius = isPhone ? RADIUS.card : RADIUS.row;
  return {
    group: {
      flexDirection: "row",
      padding: SPACE[2],
      borderRadius: radius,
      backgroundColor: name === "dark" ? colors.canvas : colors.fill,
    },
    segment: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      minHeight: sizes.iconTarget - SPACE[4],
      paddingHorizontal: SPACE[10],
      borderRadius: radius - SPACE[2],
    },
    selected: {
      backgroundColor: name === "dark" ? colors.fill : colors.raised,
      boxShadow: shadows.rest,
    },
  };
});
