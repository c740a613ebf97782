import { useEffect, type ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { useClient } from "../session/client-context";
import { useSyncDialog } from "./sync-dialog";
import { useSyncStatus } from "./sync-status";

/** Tells the user what sync did to their work. Each notice stays until it has been dismissed. */
export function SyncNotices(): ReactNode {
  const client = useClient();
  const navigation = useAppNavigation();
  const showActionToast = useActionToast();
  const openSyncDialog = useSyncDialog();
  const isExpired = useSyncStatus().state === "expired";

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
    if (!isExpired) return;
    showActionToast({
      message: "Your session has ended. Your work is safe on this device.",
      action: { label: "Sign in again", run: openSyncDialog },
      isPersistent: true,
    });
  }, [isExpired, openSyncDialog, showActionToast]);

  return null;
}
