import type { SyncState } from "@sheaf/client";
import { useMutation } from "@tanstack/react-query";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import { useEffect, useState, type ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { InvitationPage } from "../sharing/invitation-page";
import { useEditor, useEditorState } from "./editor-context";

const SLOW_DOWNLOAD_MS = 5_000;

const MESSAGES_BY_SYNC_STATE: Partial<Record<SyncState, string>> = {
  offline: "You’re offline. It opens here as soon as you reconnect.",
  unreachable: "The server isn’t answering. It opens here as soon as the server is back.",
  expired: "Your session has ended. Sign in again to download it.",
  outdated: "This version of Sheaf is too old for the server. Update it to download the document.",
  unsaved: "Sheaf can’t save on this device. Free some space to download it.",
};

/** Shows a spinner at first, and `children` once the download counts as slow. */
function DownloadState({ children }: { children: ReactNode }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_DOWNLOAD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? children : <LoadingState label="Downloading the document" />;
}

/** For a document whose content is not on this device. It opens by itself if sync brings it. */
function UnavailableDocument({ isKnown }: { isKnown: boolean }): ReactNode {
  const client = useClient();
  const { goTo } = useAppNavigation();
  const { data: sync } = useLiveQuery(["sync"], (client) => client.sync.getStatus());
  const { documentId } = useEditorState();
  const { email } = useUser();
  const { data: invitations } = useLiveQuery(["invitations"], ({ sharing }) =>
    sharing.listInvitations(),
  );
  const retry = useMutation({ mutationFn: () => client.sync.refresh() });
  if (!sync || !invitations) return null;

  const invitation = invitations.find((candidate) => candidate.documentId === documentId);
  if (invitation) return <InvitationPage invitation={invitation} />;

  const homeButton = <Button variant="link" label="Go to Home" onPress={() => goTo("Home")} />;
  const retryButton = (
    <Button
      label="Try again"
      variant="primary"
      isBusy={retry.isPending}
      onPress={() => runCommand(retry.mutateAsync)}
    />
  );
  const syncMessage = MESSAGES_BY_SYNC_STATE[sync.state];
  if (syncMessage) {
    return (
      <EmptyState icon={CloudOff} title="This document isn’t on this device" message={syncMessage}>
        {sync.state === "unreachable" && retryButton}
        {homeButton}
      </EmptyState>
    );
  }
  if (isKnown || sync.syncedAt === null) {
    return (
      <DownloadState key={documentId}>
        <EmptyState
          icon={CloudDownload}
          title="Still downloading"
          message="The connection or the server is slow. The document opens here as soon as it arrives."
        >
          {retryButton}
          {homeButton}
        </EmptyState>
      </DownloadState>
    );
  }
  return (
    <EmptyState
      icon={FileX}
      title="This document isn’t available"
      message={`It was deleted, or it isn’t shared with ${email}.`}
    >
      {homeButton}
    </EmptyState>
  );
}

export function EditorPlaceholder(): ReactNode {
  const host = useEditor();
  const { status, openError } = useEditorState();
  switch (status) {
    case "loading":
      return <LoadingState label="Opening the document" />;
    case "downloading":
    case "missing":
      return <UnavailableDocument isKnown={status === "downloading"} />;
    case "failed":
      return (
        <ErrorState
          title="This document didn’t open"
          error={openError}
          onRetry={() => host.restartSession()}
        />
      );
    case "closed":
    case "open":
      return null;
  }
}
