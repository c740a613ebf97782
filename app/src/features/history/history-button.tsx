import { isAllowed } from "@sheaf/core/permissions";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useOverlay } from "../../ui/overlay";
import { useDocument } from "../documents/use-document";
import { ToolbarButton } from "../toolbar/toolbar-button";
import { HistoryDialog } from "./history-dialog";

export function HistoryButton({ documentId }: { documentId: string }): ReactNode {
  const showOverlay = useOverlay();
  const document = useDocument(documentId);
  // It shows while the document loads, so that it keeps its position in the toolbar and the menu.
  if (document !== undefined && !isAllowed(document?.role ?? null, "useHistory")) return null;
  const run = () =>
    showOverlay((close) => <HistoryDialog documentId={documentId} onClose={() => close()} />);
  return (
    <ToolbarButton
      isSecondary
      action={{ id: "history", label: "Version history", keywords: "restore", icon: History, run }}
    />
  );
}
