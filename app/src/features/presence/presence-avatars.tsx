import { getDisplayName } from "@sheaf/core/accounts";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { getAnchor } from "../../ui/anchor";
import { Avatar } from "../../ui/avatar";
import { useMenu } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand, showToast } from "../../ui/toast";
import { setTooltip } from "../../ui/tooltip";
import { Touchable } from "../../ui/touchable";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";
import { ToolbarDivider } from "../toolbar/toolbar-button";
import { usePresenceListener, usePresentPeople, type PresentPerson } from "./use-presence";

const AVATAR_SIZE = SPACE[24] + SPACE[2];
const MAX_AVATAR_COUNT = { phone: 2, desktop: 4 };

/** Passes cursors between the editor and the document's room. */
function useCursorExchange(documentId: string): void {
  const client = useClient();
  const editor = useEditor();
  const isOpen = useEditorState().status === "open";
  usePresenceListener(isOpen ? documentId : null, (people) =>
    editor.runCommand({ name: "setPresence", people }),
  );
  useEditorMessage("cursorMoved", ({ cursor }) =>
    runCommand(() => client.presence.setCursor(documentId, cursor)),
  );
}

/** Who else has the document open. Pressing an avatar scrolls to that person's caret. */
export function PresenceAvatars({ documentId }: { documentId: string }): ReactNode {
  const { layout, isPhone } = useTheme();
  const styles = useStyles();
  const editor = useEditor();
  const openMenu = useMenu();
  const user = useUser();
  const people = usePresentPeople(documentId);
  useCursorExchange(documentId);
  if (people.length === 0) return null;

  function revealPerson({ connectionId, name, hasCursor }: PresentPerson): void {
    if (hasCursor) editor.runCommand({ name: "revealPerson", connectionId });
    else showToast(`${name} is reading this page`);
  }

  function openPeopleMenu(event: GestureResponderEvent): void {
    const items = people.map((person) => ({
      label: `Go to ${person.name}`,
      run: () => revealPerson(person),
    }));
    openMenu({ title: "Here now", items, anchor: getAnchor(event) });
  }

  const maxCount = MAX_AVATAR_COUNT[layout];
  const shown = people.slice(0, people.length > maxCount ? maxCount - 1 : maxCount);
  // Overlapping avatars are too small for a thumb, so on the phone they open the list.
  const opensMenu = isPhone && people.length > 1;
  return (
    <>
      <View role="group" aria-label="Here now" style={styles.stack}>
        {!isPhone && (
          <View style={[styles.target, styles.ring]}>
            <Avatar id={user.id} name={getDisplayName(user)} size={AVATAR_SIZE} />
          </View>
        )}
        {shown.map((person) => (
          <Touchable
            key={person.userId}
            ref={(view) => setTooltip(view, person.name)}
            aria-label={`Go to ${person.name}`}
            feedback="opacity"
            hitSlop={SPACE[8]}
            onPress={opensMenu ? openPeopleMenu : () => revealPerson(person)}
            style={[styles.target, styles.ring]}
          >
            <Avatar
              id={person.userId}
              name={person.name}
              colorIndex={person.colorIndex}
              size={AVATAR_SIZE}
            />
          </Touchable>
        ))}
        {shown.length < people.length && (
          <Touchable
            aria-label={`All ${people.length} people here`}
            aria-haspopup="menu"
            hitSlop={SPACE[8]}
            onPress={openPeopleMenu}
            style={[styles.target, styles.ring, styles.overflow]}
          >
            <Text variant="keyHint" color="ink2">
              +{people.length - shown.length}
            </Text>
          </Touchable>
        )}
      </View>
      <ToolbarDivider />
    </>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  stack: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE[8],
    paddingRight: SPACE[4],
  },
  target: { marginLeft: -SPACE[6], alignItems: "center", justifyContent: "center" },
  ring: {
    borderWidth: isPhone ? 1 : SPACE[2],
    borderColor: colors.surface,
    borderRadius: RADIUS.full,
  },
  overflow: {
    minWidth: AVATAR_SIZE + SPACE[4],
    height: AVATAR_SIZE + SPACE[4],
    backgroundColor: colors.fill,
  },
}));
