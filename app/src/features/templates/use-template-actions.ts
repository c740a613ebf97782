import type { DocumentSummary } from "@sheaf/core/blocks";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import FilePlus from "lucide-react-native/icons/file-plus";
import Pencil from "lucide-react-native/icons/pencil";
import SquarePen from "lucide-react-native/icons/square-pen";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";
import { useAppNavigation } from "../../shell/navigation";
import type { MenuItem } from "../../ui/menu";
import { useDocumentCommands } from "../documents/use-document-commands";
import { useTemplateCommands } from "./use-template-commands";

export interface GalleryTemplate extends DocumentSummary {
  id: string;
  description?: string;
  isBuiltIn: boolean;
  isDaily: boolean;
}

/** Returns a function that lists what can be done with a template, the main action first. */
export function useTemplateActions(): (template: GalleryTemplate) => [MenuItem, ...MenuItem[]] {
  const navigation = useAppNavigation();
  const commands = useTemplateCommands();
  const { renameDocument, trashDocument } = useDocumentCommands();
  return (template) => {
    const { id, isBuiltIn, isDaily } = template;
    const editActions: MenuItem[] = isBuiltIn
      ? [
          {
            label: "Customise a copy",
            icon: CopyPlus,
            section: "edit",
            run: () => commands.customizeTemplate(id),
          },
        ]
      : [
          {
            label: "Edit",
            icon: SquarePen,
            section: "edit",
            run: () => navigation.openDocument(id),
          },
          { label: "Rename…", icon: Pencil, section: "edit", run: () => renameDocument(template) },
          {
            label: "Delete",
            icon: Trash,
            section: "delete",
            isDestructive: true,
            run: () => trashDocument(template),
          },
        ];
    return [
      { label: "Use template", icon: FilePlus, run: () => commands.createFromTemplate(id) },
      {
        label: isDaily ? "Stop using daily" : "Use every day",
        icon: Sun,
        run: () => commands.setDailyTemplate(isDaily ? null : id),
      },
      ...editActions,
    ];
  };
}
