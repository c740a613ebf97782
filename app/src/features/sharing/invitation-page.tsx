import type { Invitation } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { getErrorMessage } from "../../ui/error-message";
import { FormScrollView } from "../../ui/form-scroll-view";
import { EmptyState } from "../../ui/states";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";

export function describeInvitation({ inviterName, role }: Invitation): string {
  return `${inviterName} invited you to ${role === "editor" ? "edit" : "comment"}`;
}

/** Takes the place of a document until its invitation is answered. It asks a newcomer's name. */
export function InvitationPage({ invitation }: { invitation: Invitation }): ReactNode {
  const client = useClient();
  const navigation = useAppNavigation();
  const needsName = useUser().displayName === "";
  const [name, setName] = useState("");

  const answer = useMutation({
    async mutationFn(isAccepted: boolean) {
      if (!isAccepted) {
        await client.sharing.removeMember(invitation.id);
        return navigation.closeDocuments([invitation.documentId]);
      }
      if (needsName) {
        await client.account.setDisplayName(name);
        // The page's room takes the name from the server.
        await client.sync.refresh();
      }
      await client.sharing.acceptInvitation(invitation.id);
    },
  });
  const error = answer.isError ? getErrorMessage(answer.error) : undefined;

  return (
    <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon={MailOpen}
        title={getDisplayTitle(invitation.documentTitle)}
        message={`${describeInvitation(invitation)}.`}
      >
        <View style={styles.form}>
          {needsName ? (
            <TextField
              label="Your name"
              hint="The others see it beside your caret and your comments."
              autoComplete="name"
              returnKeyType="go"
              value={name}
              error={error}
              onChangeText={setName}
              onSubmitEditing={() => answer.mutate(true)}
            />
          ) : (
            error !== undefined && (
              <Text role="alert" color="danger" align="center">
                {error}
              </Text>
            )
          )}
          <Button
            isLarge
            variant="primary"
            label="Accept invitation"
            isBusy={answer.isPending && answer.variables}
            onPress={() => answer.mutate(true)}
          />
          <Button
            variant="ghost"
            label="Decline"
            disabled={answer.isPending}
            onPress={() => answer.mutate(false)}
          />
        </View>
      </EmptyState>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { gap: SPACE[12], width: "100%", maxWidth: WIDTHS.form },
});
