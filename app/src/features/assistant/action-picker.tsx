import type { AiAction } from "@sheaf/core/assistant";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Feather from "lucide-react-native/icons/feather";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import TextQuote from "lucide-react-native/icons/text-quote";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconSource } from "../../ui/icon";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const ACTION_ROWS: { action: AiAction; label: string; icon?: IconSource }[][] = [
  [
    { action: "brainstorm", label: "Brainstorm", icon: Lightbulb },
    { action: "summarise", label: "Summarise", icon: TextQuote },
    { action: "rewrite", label: "Rewrite tone", icon: Feather },
  ],
  [
    { action: "grammar", label: "Fix grammar" },
    { action: "tasks", label: "Extract tasks" },
    { action: "custom", label: "Ask anything" },
  ],
];

interface ActionPickerProps {
  value: AiAction | null;
  disabled: boolean;
  onChange: (action: AiAction) => void;
}

export function ActionPicker({ value, disabled, onChange }: ActionPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Actions" style={styles.rows}>
      {ACTION_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ action, label, icon }) => {
            const isSelected = action === value;
            const color = isSelected ? "accent" : "ink2";
            return (
              <Touchable
                key={action}
                aria-pressed={isSelected}
                accessibilityState={{ selected: isSelected }}
                disabled={disabled}
                feedback={isSelected ? "opacity" : "fill"}
                onPress={() => onChange(action)}
                style={[styles.tile, icon && styles.tallTile, isSelected && styles.selected]}
              >
                {icon && <Icon icon={icon} color={color} size={SPACE[20]} />}
                <Text variant="small" weight={isSelected ? 600 : 500} color={color} align="center">
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  rows: { gap: SPACE[8] },
  row: { flexDirection: "row", gap: SPACE[8] },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE[4],
    minHeight: sizes.iconTarget,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
  tallTile: { paddingVertical: SPACE[12] },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
