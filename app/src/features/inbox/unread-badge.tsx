import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";

const MAX_SHOWN_COUNT = 99;

function useUnreadCount(): number {
  return (
    useLiveQuery(["notifications", "invitations"], ({ inbox }) => inbox.getUnreadCount()).data ?? 0
  );
}

export function UnreadDot({ label }: { label: string }): ReactNode {
  return <View role="img" aria-label={label} style={useStyles().dot} />;
}

/** For the sidebar's link to the Inbox. */
export function UnreadBadge(): ReactNode {
  const styles = useStyles();
  const count = useUnreadCount();
  if (count === 0) return null;
  return (
    <View role="status" aria-label={`${count} unread`} style={styles.badge}>
      <Text variant="keyHint" weight={600} color="onAccent">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** The phone's way to the Inbox. */
export function InboxButton(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Inbox}
        label={count > 0 ? `Inbox, ${count} unread` : "Inbox"}
        onPress={() => navigation.goTo("Inbox")}
      />
      {count > 0 && <View style={[styles.dot, styles.buttonDot]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: SPACE[20],
    alignItems: "center",
    paddingHorizontal: SPACE[6],
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  dot: {
    width: SPACE[8],
    height: SPACE[8],
    margin: SPACE[6],
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  buttonDot: {
    position: "absolute",
    top: SPACE[2],
    right: SPACE[2],
    backgroundColor: colors.danger,
    pointerEvents: "none",
  },
}));
