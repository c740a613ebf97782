import { useCallback, type ReactNode } from "react";
import { updateApp } from "../../platform/app-update";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { formatCount } from "../../ui/format-count";
import { useOverlay } from "../../ui/overlay";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { SignInForm } from "../sign-in/sign-in-form";
import { STATE_DESCRIPTIONS } from "./state-descriptions";
import { useSyncStatus } from "./sync-status";

/** Returns a function that explains the sync state and offers the way out of it. */
export function useSyncDialog(): () => void {
  const showOverlay = useOverlay();
  return useCallback(
    () => void showOverlay((close) => <SyncDialog onClose={() => close()} />),
    [showOverlay],
  );
}

function SyncDialog({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const { session, replaceSession } = useSession();
  const { state, pendingChangeCount, downloadCount, syncedAt, notSyncedIds } = useSyncStatus();
  const { label, explanation } = STATE_DESCRIPTIONS[state];
  const hasRefusals = pendingChangeCount === 0 && notSyncedIds.length > 0;

  async function syncNow(): Promise<void> {
    onClose();
    await Promise.all(notSyncedIds.map((id) => client.sync.dismissRefusal(id)));
    await client.sync.resume();
    await client.sync.refresh();
  }

  function renderAction(): ReactNode {
    const command = state === "outdated" ? updateApp : syncNow;
    if (state === "expired" || !command) return null;
    const actionLabel = state === "outdated" ? "Update" : "Sync now";
    return <Button variant="primary" label={actionLabel} onPress={() => runCommand(command)} />;
  }

  return (
    <Dialog title={label} onClose={onClose} footer={renderAction()}>
      <Text color="ink2">
        {hasRefusals
          ? `The server refused changes to ${formatCount(notSyncedIds.length, "page")}. Anything you wrote there is in a Recovered page. Sync now to clear this notice.`
          : explanation}
      </Text>
      <Text variant="caption" color="ink3">
        {pendingChangeCount > 0 && `${formatCount(pendingChangeCount, "change")} to send · `}
        {downloadCount > 0 && `${formatCount(downloadCount, "page")} to download · `}
        {syncedAt === null ? (
          "First sync not finished"
        ) : (
          <>
            Last synced <RelativeTime isInline time={syncedAt} />
          </>
        )}
      </Text>
      {state === "expired" && <SignInForm expiredSession={session} onSignIn={replaceSession} />}
    </Dialog>
  );
}
