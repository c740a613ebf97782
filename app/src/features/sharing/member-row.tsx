import type { DocumentWithPath, Member } from "@sheaf/client";
import { getDisplayName } from "@sheaf/core/accounts";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { isAllowed } from "@sheaf/core/permissions";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "../../ui/avatar";
import { useConfirm } from "../../ui/confirm";
import { Icon } from "../../ui/icon";
import type { MenuItem } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import type { PresentPerson } from "../presence/use-presence";
import { useClient } from "../session/client-context";
import { listRoleItems, ROLE_LABELS, RoleButton } from "./role-button";

interface MemberRowProps {
  document: DocumentWithPath;
  member: Member;
  isSelf: boolean;
  presence: PresentPerson | undefined;
}

function findSourceTitle({ document, member }: MemberRowProps): string {
  return getDisplayTitle(
    (document.path.find(({ id }) => id === member.documentId) ?? document).title,
  );
}

function describeStatus({ member, isSelf, presence }: MemberRowProps): string {
  if (isSelf) return "You";
  if (member.status === "invited") return "Invited";
  if (member.status === "paused") return "Paused until confirmed";
  if (!presence) return member.email;
  return presence.hasCursor && isAllowed(member.role, "edit") ? "Editing now" : "Viewing now";
}

/** The owner manages members on the page where they were invited. Anyone else can only leave. */
function useMemberItems(props: MemberRowProps): MenuItem[] {
  const { sharing } = useClient();
  const confirm = useConfirm();
  const { document, member, isSelf } = props;
  const { id, documentId, email, role } = member;
  if (role === "owner") return [];

  async function confirmRemoval(
    title: string,
    message: string,
    confirmLabel: string,
  ): Promise<void> {
    if (await confirm({ title, message, confirmLabel, isDestructive: true }))
      await sharing.removeMember(id);
  }

  if (isSelf) {
    const run = () =>
      confirmRemoval(
        `Leave “${findSourceTitle(props)}”?`,
        "It leaves your devices with its sub-pages. To come back, you’ll need a new invitation.",
        "Leave",
      );
    return [{ label: "Leave", icon: LogOut, isDestructive: true, run }];
  }
  if (!isAllowed(document.role, "share") || documentId !== document.id) return [];

  const roleItems = listRoleItems(role, (newRole) => sharing.setRole(id, newRole));
  if (member.status === "paused") {
    return [
      { label: "Confirm access", icon: UserCheck, run: () => sharing.setRole(id, role) },
      {
        label: "Remove",
        icon: UserMinus,
        isDestructive: true,
        run: () => sharing.removeMember(id),
      },
    ];
  }
  if (member.status === "active") {
    const run = () =>
      confirmRemoval(
        `Remove ${getDisplayName(member)}?`,
        "This page and its sub-pages leave their devices. What they wrote stays.",
        "Remove",
      );
    return [...roleItems, { label: "Remove", icon: UserMinus, isDestructive: true, run }];
  }
  return [
    ...roleItems,
    {
      label: "Resend invitation",
      icon: Mail,
      async run() {
        await sharing.invite({ documentId, emails: [email], role });
        showToast("Invitation sent again");
      },
    },
    {
      label: "Cancel invitation",
      icon: UserMinus,
      isDestructive: true,
      run: () => sharing.removeMember(id),
    },
  ];
}

export function MemberRow(props: MemberRowProps): ReactNode {
  const { document, member, presence } = props;
  const { sizes, isPhone } = useTheme();
  const styles = useStyles();
  const items = useMemberItems(props);
  const name = member.userId ? getDisplayName(member) : member.email;
  const isInherited = member.documentId !== document.id && member.role !== "owner";
  const size = isPhone ? sizes.avatar : SPACE[32];

  return (
    <View role="listitem" style={styles.row}>
      {member.userId ? (
        <Avatar id={member.userId} name={name} size={size} colorIndex={presence?.colorIndex} />
      ) : (
        <View style={[styles.invited, { width: size, height: size }]}>
          <Icon icon={Mail} color="ink3" size={sizes.smallIcon} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight={500} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color={presence ? "accent" : "ink3"} numberOfLines={1}>
          {isInherited && `From “${findSourceTitle(props)}” · `}
          {describeStatus(props)}
        </Text>
      </View>
      {items.length > 0 ? (
        <RoleButton title={name} role={member.role} items={items} />
      ) : (
        <Text variant="small" color="ink3" style={styles.role}>
          {ROLE_LABELS[member.role]}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    marginRight: -SPACE[8],
    paddingVertical: isPhone ? SPACE[8] : SPACE[6],
  },
  invited: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.control,
    borderRadius: RADIUS.full,
  },
  texts: { flex: 1 },
  role: { marginRight: SPACE[8] },
}));
