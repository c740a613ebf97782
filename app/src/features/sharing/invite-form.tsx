import { parseEmailList } from "@sheaf/core/accounts";
import type { MemberRole } from "@sheaf/core/protocol";
import { SPACE } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { getErrorMessage } from "../../ui/error-message";
import { TextField } from "../../ui/text-field";
import { createStyles, useTheme } from "../../ui/theme";
import { useClient } from "../session/client-context";
import { listRoleItems, RoleButton } from "./role-button";

interface InviteFormProps {
  documentId: string;
  /** The addresses that have accepted an invitation to this page. */
  memberEmails: string[];
  text: string;
  onChangeText: (text: string) => void;
}

export function InviteForm({
  documentId,
  memberEmails,
  text,
  onChangeText,
}: InviteFormProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const client = useClient();
  const [role, setRole] = useState<MemberRole>("editor");

  const invitation = useMutation({
    async mutationFn() {
      const emails = parseEmailList(text);
      const [firstEmail] = emails;
      if (emails.every((email) => memberEmails.includes(email)))
        throw new Error(`${firstEmail} already has access`);
      await client.sharing.invite({ documentId, emails, role });
    },
    onSuccess: () => onChangeText(""),
  });

  function submitForm(): void {
    if (!invitation.isPending) invitation.mutate();
  }

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <TextField
          autoFocus={!isPhone}
          isLabelHidden
          label="Email addresses"
          placeholder="Email addresses"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          blurOnSubmit={false}
          value={text}
          error={invitation.isError ? getErrorMessage(invitation.error) : undefined}
          onChangeText={(newText) => {
            if (invitation.isError) invitation.reset();
            onChangeText(newText);
          }}
          onSubmitEditing={submitForm}
          trailing={
            <RoleButton title="Invite as" role={role} items={listRoleItems(role, setRole)} />
          }
        />
      </View>
      <Button
        variant="primary"
        label="Invite"
        isBusy={invitation.isPending}
        onPress={submitForm}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  form: { flexDirection: "row", alignItems: "flex-start", gap: SPACE[8] },
  field: { flex: 1 },
  button: { minHeight: sizes.field + SPACE[2] },
}));
