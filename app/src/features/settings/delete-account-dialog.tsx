import { yupResolver } from "@hookform/resolvers/yup";
import { emailSchema } from "@sheaf/core/accounts";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { object } from "yup";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { getErrorMessage } from "../../ui/error-message";
import { FormField } from "../../ui/form-field";
import { ListGroup, ListRow } from "../../ui/list";
import { ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { PageTile } from "../documents/page-icon";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const { session, eraseSession } = useSession();
  const { email } = session.user;
  // The list has to be the server's, so the device syncs before reading it.
  const {
    data: sharedPages,
    error,
    refetch,
  } = useQuery({
    queryKey: ["shared-by-user"],
    queryFn: () => client.sync.refresh().then(() => client.sharing.listSharedByUser()),
    gcTime: 0,
    retry: false,
  });
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: "" },
    resolver: yupResolver(
      object({ email: emailSchema.oneOf([email], `Type ${email} to confirm`) }),
    ),
  });

  const deleteAccount = handleSubmit(async () => {
    try {
      await client.account.deleteAccount();
      await eraseSession();
    } catch (deleteError) {
      setError("email", { message: getErrorMessage(deleteError) });
    }
  });

  return (
    <Dialog
      title="Delete your account?"
      onClose={onClose}
      footer={
        sharedPages && (
          <>
            <Button label="Cancel" onPress={onClose} />
            <Button
              variant="danger"
              label="Delete my account"
              isBusy={formState.isSubmitting}
              onPress={() => deleteAccount()}
            />
          </>
        )
      }
    >
      <Text color="ink2">
        All of your spaces and pages are deleted from the server. This can’t be undone.
      </Text>
      {!sharedPages && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {!!sharedPages?.length && (
        <ListGroup title="Other people will lose these pages">
          {sharedPages.map((page) => (
            <ListRow
              key={page.id}
              title={getDisplayTitle(page.title)}
              leading={<PageTile page={page} />}
            />
          ))}
        </ListGroup>
      )}
      {sharedPages && (
        <FormField
          control={control}
          name="email"
          label="Your email address, to confirm"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Dialog>
  );
}
