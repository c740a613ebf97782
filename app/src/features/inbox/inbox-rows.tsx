import type { InboxItem, Invitation } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { describeNotification } from "@sheaf/core/records";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import ListChecks from "lucide-react-native/icons/list-checks";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { Avatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { Icon, type IconSource } from "../../ui/icon";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand, showErrorToast } from "../../ui/toast";
import { Touchable } from "../../ui/touchable";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";
import { describeInvitation } from "../sharing/invitation-page";
import { UnreadDot } from "./unread-badge";

function IconBadge({ icon }: { icon: IconSource }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon icon={icon} color="accent" size={SPACE[16]} />
    </View>
  );
}

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const styles = useStyles();
  const { sharing } = useClient();
  const navigation = useAppNavigation();
  const hasName = useUser().displayName !== "";
  const title = getDisplayTitle(invitation.documentTitle);
  const acceptance = useMutation({
    async mutationFn() {
      // A newcomer accepts on the page itself, which asks for their name.
      if (hasName) await sharing.acceptInvitation(invitation.id);
      navigation.openDocument(invitation.documentId);
    },
    onError: showErrorToast,
  });

  return (
    <View role="group" aria-label={title} style={[styles.row, styles.invitation]}>
      <IconBadge icon={Mail} />
      <View style={styles.texts}>
        <Text weight={600} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="ink3">
          {describeInvitation(invitation)} · <RelativeTime time={invitation.createdAt} />
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Decline"
          onPress={() => runCommand(() => sharing.removeMember(invitation.id))}
          style={styles.button}
        />
        <Button
          variant="primary"
          label="Accept"
          isBusy={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export function NotificationRow({ item }: { item: InboxItem }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const navigation = useAppNavigation();

  function openItem(): void {
    navigation.openDocument(item.documentId, { blockId: item.blockId, threadId: item.threadId });
    void runCommand(() => client.inbox.markRead(item.id));
  }

  return (
    <Touchable role="link" onPress={openItem} style={styles.row}>
      {item.actorId ? (
        <Avatar id={item.actorId} name={item.actorName} size={SPACE[32]} />
      ) : (
        <IconBadge icon={ListChecks} />
      )}
      <View style={styles.texts}>
        <Text weight={item.isRead ? 500 : 600} numberOfLines={1}>
          {describeNotification(item)}
        </Text>
        <Text color={item.isRead ? "ink3" : "ink"} numberOfLines={3}>
          {item.text}
        </Text>
        <Text variant="caption" color="ink3" numberOfLines={1}>
          <RelativeTime time={item.createdAt} /> · {getDisplayTitle(item.documentTitle)}
        </Text>
      </View>
      {!item.isRead && <UnreadDot label="Unread" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACE[12],
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[12],
  },
  invitation: { flexWrap: "wrap", alignItems: "center" },
  badge: { padding: SPACE[8], borderRadius: RADIUS.full, backgroundColor: colors.accentSoft },
  texts: { flex: 1, gap: SPACE[2] },
  buttons: { flexDirection: "row", gap: SPACE[8], width: isPhone ? "100%" : "auto" },
  button: { flexGrow: 1 },
}));
