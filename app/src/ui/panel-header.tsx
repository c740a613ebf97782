import { RADIUS, SPACE } from "@sheaf/core/tokens";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Heading, Text } from "./text";
import { createStyles, useTheme } from "./theme";

export interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls between the title and the close button. */
  accessory?: ReactNode;
  onClose: () => void;
}

/** The title row of a sheet, dialog or side panel. */
export function PanelHeader({ title, subtitle, accessory, onClose }: PanelHeaderProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Heading level={2} variant={isPhone ? "heading" : "panelTitle"} numberOfLines={2}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text variant="caption" color="ink3" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
      <View>
        {isPhone && <View style={styles.closeBackground} />}
        <IconButton isCompact={isPhone} icon={X} label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    paddingLeft: isPhone ? SPACE[20] : SPACE[16],
    paddingRight: isPhone ? SPACE[12] : SPACE[10],
    paddingVertical: isPhone ? SPACE[10] : SPACE[12],
  },
  titles: { flex: 1, gap: isPhone ? 0 : SPACE[2] },
  closeBackground: {
    position: "absolute",
    inset: SPACE[6],
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
}));
