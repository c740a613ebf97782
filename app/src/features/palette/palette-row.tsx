import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Command from "lucide-react-native/icons/command";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../ui/icon";
import { KeyHint } from "../../ui/key-hint";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { SearchResultRow } from "../search/search-result-row";
import type { PaletteEntry } from "./use-palette-entries";

interface PaletteRowProps extends Pick<TouchableProps, "id" | "ref" | "onPress"> {
  entry: PaletteEntry;
  isActive: boolean;
}

export function PaletteRow({ entry, isActive, ...props }: PaletteRowProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  // The focus stays in the query field, which points at the active option.
  const optionProps: TouchableProps = {
    ...props,
    role: "option",
    "aria-selected": isActive,
    tabIndex: -1,
    feedback: isActive ? "opacity" : "fill",
  };
  if ("result" in entry) {
    return (
      <SearchResultRow
        {...optionProps}
        result={entry.result}
        trailing={isActive && !isPhone && <KeyHint shortcut="Enter" />}
        style={isActive && styles.active}
      />
    );
  }
  return (
    <Touchable
      {...optionProps}
      aria-label={entry.label}
      style={[styles.row, isActive && styles.active]}
    >
      <View style={styles.icon}>
        <Icon icon={entry.icon ?? Command} />
      </View>
      <Text numberOfLines={1} style={styles.label}>
        {entry.label}
      </Text>
      {!!entry.shortcut && !isPhone && <KeyHint shortcut={entry.shortcut} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    minHeight: sizes.field,
    paddingHorizontal: SPACE[10],
    borderRadius: RADIUS.row,
  },
  active: { backgroundColor: colors.accentSoft },
  icon: { width: SPACE[32] + SPACE[2], alignItems: "center" },
  label: { flex: 1 },
}));
