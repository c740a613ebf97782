import { MOTION, RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import {
  Animated,
  Platform,
  ScrollView,
  View,
  type Role,
  type TextInputKeyPressEvent,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { KeyHint } from "../../ui/key-hint";
import { ModalLayer } from "../../ui/modal-layer";
import { useTransition } from "../../ui/motion";
import { Scrim } from "../../ui/scrim";
import { ErrorState } from "../../ui/states";
import { Text } from "../../ui/text";
import { Input } from "../../ui/text-field";
import { createStyles, useTheme } from "../../ui/theme";
import { useScrollIntoView } from "../../ui/use-scroll-into-view";
import { useSubmitWhenReady } from "../search/use-submit-when-ready";
import { PaletteRow } from "./palette-row";
import { usePaletteEntries, type PaletteEntry } from "./use-palette-entries";

const LIST_ID = "palette-options";
const MAX_HEIGHT = 500;
const STEP_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

const getOptionId = (entry: PaletteEntry): string => `palette-option-${entry.id}`;

export function CommandPalette({
  onClose,
}: {
  onClose: (entry?: PaletteEntry) => void;
}): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { progress, getOffset } = useTransition(true, { from: 0, duration: MOTION.menu });
  const { scrollProps, scrollIntoView } = useScrollIntoView("y");
  const [query, setQuery] = useState("");
  const [activeIndex, setActiveIndex] = useState(0);
  const { sections, isCurrent, error } = usePaletteEntries(query.trim());
  const entries = sections.flatMap((section) => section.entries);
  const activeEntry = entries[activeIndex] ?? entries[0];
  const runActiveEntry = useSubmitWhenReady(isCurrent, () => onClose(activeEntry));

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const step = STEP_BY_KEY[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    setActiveIndex((index) => (index + step + entries.length) % entries.length);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setActiveIndex(0);
  }

  const entrance = { opacity: progress, transform: [{ translateY: getOffset(SPACE[6]) }] };
  return (
    <ModalLayer label="Command palette" onRequestClose={() => onClose()}>
      <Scrim color={isPhone ? "scrim" : "scrimSoft"} opacity={progress} onPress={() => onClose()} />
      <View style={[styles.gap, { marginTop: insets.top }]} />
      <Animated.View style={[styles.palette, entrance]}>
        <View style={styles.queryRow}>
          <Icon icon={Search} color="accent" size={SPACE[20]} />
          <Input
            role="combobox"
            aria-label="Find a page or action"
            aria-expanded
            aria-controls={LIST_ID}
            aria-activedescendant={activeEntry && getOptionId(activeEntry)}
            variant="query"
            placeholder="Find a page or action"
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            value={query}
            onChangeText={changeQuery}
            onKeyPress={handleKeyPress}
            onSubmitEditing={runActiveEntry}
          />
          {isPhone ? (
            <IconButton icon={X} label="Close" onPress={() => onClose()} />
          ) : (
            <KeyHint shortcut="Escape" />
          )}
        </View>
        {!!error && <ErrorState error={error} />}
        <ScrollView
          {...scrollProps}
          id={LIST_ID}
          // React Native's `Role` type lacks "listbox", which the phone has no use for.
          role={Platform.OS === "web" ? ("listbox" as Role) : "list"}
          aria-label="Pages and actions"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          {sections.map((section) => (
            <View key={section.title} role="group" aria-label={section.title}>
              <Text aria-hidden variant="label" color="ink3" style={styles.sectionTitle}>
                {section.title}
              </Text>
              {section.entries.map((entry) => (
                <PaletteRow
                  key={entry.id}
                  id={getOptionId(entry)}
                  ref={entry === activeEntry ? scrollIntoView : undefined}
                  entry={entry}
                  isActive={entry === activeEntry}
                  onPress={() => onClose(entry)}
                />
              ))}
            </View>
          ))}
        </ScrollView>
        {!isPhone && <KeyLegend />}
      </Animated.View>
    </ModalLayer>
  );
}

function KeyLegend(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <KeyHint shortcut="ArrowUp+ArrowDown" />
      <Text variant="caption" color="ink3" style={styles.legendLabel}>
        Move
      </Text>
      <KeyHint shortcut="Enter" />
      <Text variant="caption" color="ink3">
        Open
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => ({
  gap: { height: isPhone ? SPACE[12] : "22%", pointerEvents: "none" },
  palette: {
    flexShrink: 1,
    alignSelf: "center",
    width: "94%",
    maxWidth: WIDTHS.palette,
    maxHeight: MAX_HEIGHT,
    marginBottom: SPACE[12],
    overflow: "hidden",
    borderRadius: RADIUS.page,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
  queryRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    paddingLeft: SPACE[24],
    paddingRight: isPhone ? SPACE[6] : SPACE[20],
    paddingVertical: isPhone ? SPACE[4] : SPACE[10],
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  list: { paddingHorizontal: SPACE[8], paddingBottom: SPACE[8] },
  sectionTitle: { marginHorizontal: SPACE[10], marginTop: SPACE[12], marginBottom: SPACE[6] },
  legend: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[6],
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[10],
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  legendLabel: { marginRight: SPACE[12] },
}));
