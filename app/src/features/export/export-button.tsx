import { getDisplayTitle } from "@sheaf/core/blocks";
import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { useOverlay } from "../../ui/overlay";
import { useRegisterActions } from "../actions/action-registry";
import { useClient } from "../session/client-context";
import { ToolbarButton } from "../toolbar/toolbar-button";
import { ExportChoices } from "./export-choices";
import { ExportJobDialog } from "./export-job-dialog";
import { createDocumentTasks } from "./export-tasks";
import { cachePdfEngine } from "./paper";
import { usePaperSize } from "./use-paper-size";

export function ExportButton({ documentId }: { documentId: string }): ReactNode {
  const showOverlay = useOverlay();
  const client = useClient();
  const [paperSize] = usePaperSize();

  async function openSheet(): Promise<void> {
    cachePdfEngine();
    const document = await client.documents.get(documentId);
    return showOverlay((close) => (
      <ExportJobDialog
        title="Export"
        subtitle={getDisplayTitle(document?.title ?? "")}
        renderChoices={(startTask) => (
          <ExportChoices
            documentId={documentId}
            hasSubPages={Boolean(document?.childCount)}
            onChoose={startTask}
          />
        )}
        onClose={() => close()}
      />
    ));
  }

  function printPage(): Promise<void> {
    const task = createDocumentTasks({ documentId, paperSize }).print;
    return showOverlay((close) => (
      <ExportJobDialog
        title="Print"

        initialTask={task}
        onClose={() => close()}
      />
    ));
  }

  useRegisterActions([
    {
      id: "print",
      group: "Tools",
      label: "Print",
      icon: Printer,
      shortcut: "Mod+P",
      run: printPage,
    },
  ]);
  return (
    <ToolbarButton
      isSecondary
      action={{
        id: "export",
        label: "Export",
        keywords: "pdf markdown email download",
        icon: Download,
        run: openSheet,
      }}
    />
  );
}
