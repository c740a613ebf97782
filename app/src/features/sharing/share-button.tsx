import UserPlus from "lucide-react-native/icons/user-round-plus";
import { useState, type ReactNode } from "react";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useDocument } from "../documents/use-document";
import { ToolbarButton } from "../toolbar/toolbar-button";
import { ShareDialog } from "./share-dialog";
import { useVisitRecording } from "./use-visit-recording";

export function ShareButton({ documentId }: { documentId: string }): ReactNode {
  const isVisible = useIsScreenVisible();
  const document = useDocument(documentId);
  // The dialog closes with its document, as after leaving it.
  const [sharedId, setSharedId] = useState<string | null>(null);
  if (sharedId !== null && (sharedId !== documentId || !isVisible)) setSharedId(null);

  useVisitRecording(isVisible && document && document.role !== "owner" ? documentId : null);
  if (document === null || document?.isInTrash) return null;

  return (
    <>
      <ToolbarButton
        isPrimary
        action={{
          id: "document.share",
          label: "Share",
          keywords: "invite publish public link members",
          icon: UserPlus,
          run: () => setSharedId(documentId),
        }}
      />
      {sharedId !== null && <ShareDialog documentId={sharedId} onClose={() => setSharedId(null)} />}
    </>
  );
}
