import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { ListGroup } from "../../ui/list";
import { Screen } from "../../ui/screen";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { InvitationRow, NotificationRow } from "./inbox-rows";

export function InboxScreen(): ReactNode {
  const client = useClient();
  const navigation = useAppNavigation();
  const { data, error, retry } = useLiveQuery(
    ["notifications", "invitations", "documents"],
    ({ sharing, inbox }) => Promise.all([sharing.listInvitations(), inbox.list()]),
  );
  const [invitations, items] = data ?? [[], []];

  return (
    <Screen
      title="Inbox"
      onBack={navigation.goBack}
      accessory={
        items.some(({ isRead }) => !isRead) && (
          <Button
            variant="link"
            label="Mark all as read"
            onPress={() => runCommand(() => client.inbox.markAllRead())}
          />
        )
      }
    >
      {error ? <ErrorState error={error} onRetry={retry} /> : !data && <LoadingState />}
      {data && invitations.length + items.length === 0 && (
        <EmptyState
          icon={Inbox}
          title="All caught up"
          message="Invitations, mentions, replies and tasks for you arrive here."
        />
      )}
      {invitations.length > 0 && (
        <ListGroup title="Invitations">
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListGroup>
      )}
      {items.length > 0 && (
        <ListGroup title="Activity">
          {items.map((item) => (
            <NotificationRow key={item.id} item={item} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
