import type { SyncState } from "@sheaf/client";
import { useEffect, type ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { useClient } from "../session/client-context";
import { useSyncDialog } from "./sync-dialog";
import { useSyncStatus } from "./sync-status";

/** The states that last until the user acts. */
const STATE_NOTICES: Partial<Record<SyncState, { message: string; label: string }>> = {
  expired: {
    message: "Your session has ended. Your work is safe on this device.",
    label: "Sign in again",
  },
  outdated: {
    message: "Update Sheaf to keep syncing. Your work is safe on this device.",
    label: "Details",
  },
};

/** Tells the user what sync did to their work. Each notice stays until it has been dismissed. */
export function SyncNotices(): ReactNode {
  const client = useClient();
  const navigation = useAppNavigation();
  const showActionToast = useActionToast();
  const openSyncDialog = useSyncDialog();
  const stateNotice = STATE_NOTICES[useSyncStatus().state];

  useEffect(
    () =>
      client.subscribe((event) => {
        if (event.type !== "notice") return;
        const { message, documentId } = event.notice;
        const action = documentId
          ? { label: "Open", run: () => navigation.openDocument(documentId) }
          : undefined;
        showActionToast({ message, action, isPersistent: true });
      }),
    [client, navigation, showActionToast],
  );

  useEffect(() => {
    if (!stateNotice) return;
    showActionToast({
      message: stateNotice.message,
      action: { label: stateNotice.label, run: openSyncDialog },
      isPersistent: true,
    });
  }, [stateNotice, openSyncDialog, showActionToast]);

  return null;
}
