import type { Role } from "@sheaf/core/permissions";
import type { MemberRole } from "@sheaf/core/protocol";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { getAnchor } from "../../ui/anchor";
import { Icon } from "../../ui/icon";
import { useMenu, type MenuItem } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Owner",
  editor: "Editor",
  commenter: "Commenter",
};

const ROLE_CHOICES = [
  { role: "editor", icon: Pencil },
  { role: "commenter", icon: MessageCircle },
] as const;

export function listRoleItems(
  currentRole: Role,
  setRole: (role: MemberRole) => unknown,
): MenuItem[] {
  return ROLE_CHOICES.map(({ role, icon }) => ({
    label: ROLE_LABELS[role],
    icon,
    section: "role",
    isChecked: role === currentRole,
    run: () => setRole(role),
  }));
}

interface RoleButtonProps {
  title: string;
  role: Role;
  items: MenuItem[];
}

export function RoleButton({ title, role, items }: RoleButtonProps): ReactNode {
  const { sizes } = useTheme();
  const styles = useStyles();
  const openMenu = useMenu();
  return (
    <Touchable
      aria-label={`${title}: ${ROLE_LABELS[role]}`}
      aria-haspopup="menu"
      onPress={(event) => openMenu({ title, items, anchor: getAnchor(event) })}
      style={styles.button}
    >
      <Text variant="small" color="ink2">
        {ROLE_LABELS[role]}
      </Text>
      <Icon icon={ChevronDown} color="ink3" size={sizes.smallIcon} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    minHeight: sizes.iconTarget,
    marginRight: SPACE[2],
    paddingLeft: SPACE[8],
    paddingRight: SPACE[6],
    borderRadius: RADIUS.row,
  },
}));
