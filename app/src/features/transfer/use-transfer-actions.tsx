import FolderArchive from "lucide-react-native/icons/folder-archive";
import Import from "lucide-react-native/icons/import";
import { useOverlay } from "../../ui/overlay";
import type { Action } from "../actions/action-registry";
import { ExportJobDialog } from "../export/export-job-dialog";
import { exportEverything } from "../export/export-tasks";
import { useImportDialog } from "../import/import-dialog";

export function useTransferActions(): (Action & { description: string })[] {
  const showOverlay = useOverlay();
  const openImportDialog = useImportDialog();
  return [
    {
      id: "import",
      group: "General",
      label: "Import notes",
      description: "From Notion, Obsidian, Craft, Bear, Evernote or files",
      icon: Import,
      run: () => openImportDialog(),
    },
    {
      id: "export.all",
      group: "General",
      label: "Export everything",
      description: "A zip of Markdown, with all images and files",
      icon: FolderArchive,
      run: () =>
        showOverlay((close) => (
          <ExportJobDialog
            title="Export everything"
            initialTask={exportEverything}
            onClose={() => close()}
          />
        )),
    },
  ];
}
