import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScrollView } from "./form-scroll-view";
import { IconButton } from "./icon-button";
import { Heading, Text } from "./text";
import { createStyles, useTheme } from "./theme";

interface ScreenProps {
  title: string;
  description?: string;
  /** Controls at the end of the title row. */
  accessory?: ReactNode;
  /** Adds a back button on the phone, for a screen that is not a bottom tab. */
  onBack?: () => void;
  /** The children scroll by themselves, and align their content with `useColumnStyle`. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** The width and padding of a screen's centred column. */
export function useColumnStyle(): ViewStyle {
  return useStyles().column;
}

/** A titled screen with one centred column, clear of the status bar. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, description, accessory, onBack, hasOwnScrolling, children } = props;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const header = (
    <View style={[styles.column, styles.header]}>
      <View style={styles.titleRow}>
        {isPhone && onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />
        )}
        <Heading level={1} variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Heading>
        {accessory}
      </View>
      {!!description && <Text color="ink3">{description}</Text>}
    </View>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasOwnScrolling ? (
        <>
          {header}
          {children}
        </>
      ) : (
        <FormScrollView keyboardShouldPersistTaps="handled">
          {header}
          <View style={[styles.column, styles.content]}>{children}</View>
        </FormScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => ({
  screen: { flex: 1 },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: WIDTHS.page,
    paddingHorizontal: sizes.screenPadding,
  },
  header: { paddingTop: isPhone ? SPACE[8] : SPACE[32], paddingBottom: SPACE[12] },
  titleRow: { flexDirection: "row", alignItems: "center", minHeight: sizes.toolbar },
  back: { marginLeft: -SPACE[16] },
  title: { flex: 1, paddingTop: SPACE[4] },
  content: { gap: SPACE[24], paddingTop: SPACE[4], paddingBottom: SPACE[44] },
}));
