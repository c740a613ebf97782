import type { SessionInfo } from "@sheaf/core/accounts";
import { useQuery } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { useConfirm } from "../../ui/confirm";
import { ListGroup, ListRow } from "../../ui/list";
import { formatRelativeTime } from "../../ui/relative-time";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { LoadingState } from "../../ui/states";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";

const getDeviceName = (session: SessionInfo): string => session.deviceName || "Unnamed device";

export function DevicesSection(): ReactNode {
  const client = useClient();
  const confirm = useConfirm();
  const { data, error, isPending, isFetching, refetch } = useQuery({
    queryKey: ["sessions"],
    queryFn: () => client.account.listSessions(),
    subscribed: useIsScreenVisible(),
  });

  async function revokeSession(session: SessionInfo): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sign out ${getDeviceName(session)}?`,
      message: "It stops syncing until you sign in there again. Pages already on it stay there.",
      confirmLabel: "Sign out device",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.account.revokeSession(session.id);
    await refetch();
  }

  return (
    <ListGroup title="Signed-in devices">
      {isPending && <LoadingState label="Loading devices" />}
      {error && (
        <ListRow
          icon={CloudOff}
          title="Can’t check your devices"
          subtitle={error.message}
          trailing={<Button label="Try again" isBusy={isFetching} onPress={() => refetch()} />}
        />
      )}
      {data?.map((session) => (
        <ListRow
          key={session.id}
          icon={MonitorSmartphone}
          title={getDeviceName(session)}
          subtitle={
            session.isCurrent
              ? "Active now"
              : `Last active ${formatRelativeTime(session.lastSeenAt, Date.now())}`
          }
          trailing={
            session.isCurrent ? (
              <Chip tone="accent" label="This device" />
            ) : (
              <Button
                variant="link"
                label="Remove"
                aria-label={`Remove ${getDeviceName(session)}`}
                onPress={() => runCommand(() => revokeSession(session))}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
