import { getDisplayName, newPasswordSchema } from "@sheaf/core/accounts";
import { nameSchema } from "@sheaf/core/records";
import { SIZES } from "@sheaf/core/tokens";
import { useQueryClient } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { Avatar } from "../../ui/avatar";
import { ListGroup, ListRow } from "../../ui/list";
import { usePrompt } from "../../ui/prompt";
import { showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";

export function AccountSection(): ReactNode {
  const client = useClient();
  const user = useUser();
  const queryClient = useQueryClient();
  const prompt = usePrompt();
  const name = getDisplayName(user);

  function editName(): Promise<void> {
    return prompt({
      title: "Change your name",
      field: {
        label: "Display name",
        autoComplete: "name",
        hint: "People you share pages with see this name.",
      },
      initialValue: user.displayName,
      schema: nameSchema,
      submitLabel: "Save",
      onSubmit: (displayName) => client.account.setDisplayName(displayName),
    });
  }

  function editPassword(): Promise<void> {
    return prompt({
      title: user.hasPassword ? "Change your password" : "Set a password",
      field: {
        label: "New password",
        secureTextEntry: true,
        autoCapitalize: "none",
        autoComplete: "new-password",
        hint: user.hasPassword
          ? "Your other devices will have to sign in again."
          : "You can always sign in with an emailed code too.",
      },
      schema: newPasswordSchema,
      submitLabel: "Save",
      async onSubmit(password) {
        await client.account.setPassword(password);
        showToast("Password saved");
        void queryClient.invalidateQueries({ queryKey: ["sessions"] });
      },
    });
  }

  return (
    <ListGroup title="Account">
      <ListRow
        title={name}
        subtitle={user.email}
        leading={<Avatar id={user.id} name={name} size={SIZES.phone.avatar} />}
      />
      <ListRow
        icon={UserRound}
        title="Display name"
        value={user.displayName || "Not set"}
        onPress={editName}
      />
      <ListRow
        icon={KeyRound}
        title="Password"
        value={user.hasPassword ? "Change" : "Not set"}
        onPress={editPassword}
      />
    </ListGroup>
  );
}
