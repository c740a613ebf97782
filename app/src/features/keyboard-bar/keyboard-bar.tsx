import { ASSISTANT_ACTION_ID, type ActionSurface } from "@sheaf/core/editor-messages";
import { HIGHLIGHT_TOKENS, RADIUS, SIZES, SPACE } from "@sheaf/core/tokens";
import CaseSensitive from "lucide-react-native/icons/case-sensitive";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconSource } from "../../ui/icon";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { useEditorActions, type EditorAction } from "../editing/use-editor-actions";
import { useEditor, useEditorState } from "../editor/editor-context";

const MAIN_ACTION_IDS = [
  "bold",
  "checklist",
  "indent",
  "outdent",
  "link",
  "undo",
  "redo",
  "blockMenu",
];
/** For selected text, "Comment" and the assistant replace the checklist button. */
const SELECTION_ACTION_IDS = MAIN_ACTION_IDS.flatMap((id) =>
  id === "checklist" ? ["comment", ASSISTANT_ACTION_ID] : id,
);
/** These take no room until they apply. */
const OPTIONAL_ACTION_IDS = ["outdent", "redo"];

function listMainActions(actions: EditorAction[], hasSelection: boolean): EditorAction[] {
  const mainActions = (hasSelection ? SELECTION_ACTION_IDS : MAIN_ACTION_IDS)
    .flatMap((id) => actions.find((action) => action.id === id) ?? [])
    .filter(({ id, isEnabled }) => isEnabled || !OPTIONAL_ACTION_IDS.includes(id));
  // At a caret, an optional button takes the room of the link button, which "Style" also has.
  const isCrowded = !hasSelection && mainActions.some(({ id }) => OPTIONAL_ACTION_IDS.includes(id));
  return isCrowded ? mainActions.filter(({ id }) => id !== "link") : mainActions;
}

/** Marks come first for selected text, and block types for a caret. */
function listStyleActions(actions: EditorAction[], hasSelection: boolean): EditorAction[] {
  const surfaces: ActionSurface[] = hasSelection
    ? ["bubble", "highlight", "turnInto"]
    : ["turnInto", "bubble"];
  return surfaces.flatMap((surface) =>
    actions.filter(
      (each) =>
        each.surfaces.includes(surface) && (surface !== "bubble" || each.group === "Format"),
    ),
  );
}

/** The controls above the virtual keyboard, shown while the editor has the focus. */
export function KeyboardBar({ isKeyboardVisible }: { isKeyboardVisible: boolean }): ReactNode {
  const editor = useEditor();
  const { selection, isEditable } = useEditorState();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!isEditable || !selection?.focus) return null;
  return (
    <View
      role="toolbar"
      aria-label="Editing"
      style={[styles.bar, !isKeyboardVisible && { paddingBottom: SPACE[2] + insets.bottom }]}
    >
      {selection.focus === "body" && <BodyControls hasSelection={!selection.isEmpty} />}
      <BarButton
        icon={KeyboardOff}
        aria-label="Hide keyboard"
        onPress={() => editor.runCommand({ name: "blur" })}
      />
    </View>
  );
}

function BodyControls({ hasSelection }: { hasSelection: boolean }): ReactNode {
  const editor = useEditor();
  const actions = useEditorActions();
  const styles = useStyles();
  const [showsStyles, setShowsStyles] = useState(false);
  const listActions = showsStyles ? listStyleActions : listMainActions;
  return (
    <>
      <Touchable
        aria-label="Insert block"
        feedback="opacity"
        onPress={() => editor.runAction("insertBlock")}
        style={styles.button}
      >
        <View style={styles.insertTile}>
          <Icon icon={Plus} color="onAccent" size={SIZES.phone.icon} />
        </View>
      </Touchable>
      <BarButton
        icon={CaseSensitive}
        aria-label="Style"
        isActive={showsStyles}
        onPress={() => setShowsStyles(!showsStyles)}
      />
      <ScrollView
        key={String(showsStyles)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {listActions(actions, hasSelection).map((action) => (
          <ActionButton key={action.id} action={action} />
        ))}
      </ScrollView>
      <View style={styles.divider} />
    </>
  );
}

function ActionButton({ action }: { action: EditorAction }): ReactNode {
  const { id, label, icon, swatch, surfaces, isEnabled, isActive } = action;
  const editor = useEditor();
  const { name: themeName } = useTheme();
  const styles = useStyles();
  const revertsType = isActive && surfaces.includes("turnInto");
  return (
    <BarButton
      icon={icon}
      aria-label={label}
      isActive={isActive}
      disabled={!isEnabled}
      onPress={() => editor.runAction(revertsType ? "paragraph" : id)}
    >
      {swatch && (
        <View style={[styles.swatch, { backgroundColor: HIGHLIGHT_TOKENS[swatch][themeName] }]} />
      )}
    </BarButton>
  );
}

interface BarButtonProps extends TouchableProps {
  icon: IconSource;
  isActive?: boolean;
  /** Drawn instead of `icon`. */
  children?: ReactNode;
}

/** Thumb-sized on a tablet too, where the rest of the app has the desktop's sizes. */
function BarButton({ icon, isActive, children, ...props }: BarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-pressed={isActive}
      accessibilityState={{ selected: isActive }}
      feedback="opacity"
      style={styles.button}
      {...props}
    >
      <View style={[styles.tile, isActive && styles.activeTile]}>
        {children ?? (
          <Icon icon={icon} color={isActive ? "accent" : "ink2"} size={SIZES.phone.icon} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const centered = { alignItems: "center", justifyContent: "center" } as const;
  return {
    bar: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "flex-end",
      paddingVertical: SPACE[2],
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
      backgroundColor: colors.raised,
    },
    button: { ...centered, width: SIZES.phone.iconTarget, height: SIZES.phone.iconTarget },
    tile: { ...centered, position: "absolute", inset: SPACE[4], borderRadius: RADIUS.row },
    activeTile: { backgroundColor: colors.accentSoft },
    insertTile: {
      ...centered,
      width: SPACE[32],
      height: SPACE[32],
      borderRadius: RADIUS.row,
      backgroundColor: colors.accent,
    },
    swatch: {
      width: SPACE[20],
      height: SPACE[20],
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: RADIUS.full,
    },
    divider: { width: 1, height: SPACE[20], backgroundColor: colors.line },
  };
});
