import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { InvitationPage } from "../sharing/invitation-page";
import { useEditor, useEditorState } from "./editor-context";

/** For a document whose content is not on this device. It opens by itself if sync brings it. */
function UnavailableDocument({ isKnown }: { isKnown: boolean }): ReactNode {
  const { goTo } = useAppNavigation();
  const { data: sync } = useLiveQuery(["sync"], (client) => client.sync.getStatus());
  const { documentId } = useEditorState();
  const { email } = useUser();
  const { data: invitations } = useLiveQuery(["invitations"], ({ sharing }) =>
    sharing.listInvitations(),
  );
  if (!sync || !invitations) return null;

  const invitation = invitations.find((candidate) => candidate.documentId === documentId);
  if (invitation) return <InvitationPage invitation={invitation} />;

  const homeButton = <Button label="Go to Home" onPress={() => goTo("Home")} />;
  if (["offline", "unreachable", "expired", "outdated"].includes(sync.state)) {
    return (
      <EmptyState
        icon={CloudOff}
        title="This document isn’t on this device"
        message="Sheaf will look for it as soon as it can sync again."
      >
        {homeButton}
      </EmptyState>
    );
  }
  if (isKnown || sync.syncedAt === null) return <LoadingState label="Downloading the document" />;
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
