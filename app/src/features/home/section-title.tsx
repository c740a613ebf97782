import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";

export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Heading
        level={2}
        variant={isPhone ? "label" : "panelTitle"}
        color={isPhone ? "ink3" : "ink"}
        style={styles.title}
      >
        {title}
      </Heading>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: SPACE[16],
    marginBottom: isPhone ? SPACE[8] : SPACE[10],
  },
  title: { flex: 1 },
}));
