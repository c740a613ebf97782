import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { ListGroup, ListRow } from "../../ui/list";
import { useOverlay } from "../../ui/overlay";
import { runCommand } from "../../ui/toast";
import { DeleteAccountDialog } from "./delete-account-dialog";
import { useSignOut } from "./use-sign-out";

export function SignOutSection(): ReactNode {
  const signOut = useSignOut();
  const showOverlay = useOverlay();
  return (
    <ListGroup footer="Signing out removes your pages from this device. They stay in your account.">
      <ListRow icon={LogOut} title="Sign out" onPress={() => runCommand(signOut)} />
      <ListRow
        isDestructive
        icon={UserRoundX}
        title="Delete account"
        onPress={() => showOverlay((close) => <DeleteAccountDialog onClose={() => close()} />)}
      />
    </ListGroup>
  );
}
