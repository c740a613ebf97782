import type { DocumentWithPath } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { isAllowed, type DocumentAction } from "@sheaf/core/permissions";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Anchor } from "../../ui/anchor";
import { useMenu, type MenuItem } from "../../ui/menu";
import { useOverlay } from "../../ui/overlay";
import { runCommand } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { defineActions, DOCUMENT_GROUP, type Action } from "../actions/action-registry";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useTemplateCommands } from "../templates/use-template-commands";
import { MoveDialog } from "./move-dialog";
import { useFavourites } from "./use-document";
import { useDocumentCommands } from "./use-document-commands";

/** Returns a function that lists what the user may do to a document. */
export function useDocumentActions(): (document: DocumentWithPath) => Action[] {
  const client = useClient();
  const commands = useDocumentCommands();
  const favourites = useFavourites();
  const showOverlay = useOverlay();
  const { saveAsTemplate } = useTemplateCommands();
  const { data: hiddenIds } = useLiveQuery(
    ["preferences"],
    ({ tasks }) => tasks.listHiddenPageIds(),
    [],
    { sharedName: "hiddenTaskPages" },
  );
  return (document) => {
    const { id, kind, role, isSharedRoot } = document;
    const isAllowedTo = (action: DocumentAction): boolean =>
      isAllowed(role, action, { isSharedRoot });
    const isFavourite = favourites.some((favourite) => favourite.id === id);
    const areTasksHidden = hiddenIds?.includes(id) ?? false;
    if (document.isInTrash) {
      return defineActions(DOCUMENT_GROUP, [
        isAllowedTo("trash") && {
          id: "document.restore",
          label: "Restore",
          icon: Undo2,
          run: () => client.documents.restore(id),
        },
      ]);
    }
    return defineActions(DOCUMENT_GROUP, [
      isAllowedTo("addSubPage") &&
        kind !== "template" && {
          id: "document.add-sub-page",
          label: "Add sub-page",
          icon: FilePlus,
          section: "use",
          run: () => commands.createDocument({ parentId: id }),
        },
      {
        id: "document.favourite",
        label: isFavourite ? "Remove from favourites" : "Add to favourites",
        icon: isFavourite ? StarOff : Star,
        section: "use",
        run: () => client.preferences.setFavourite(id, !isFavourite),
      },
      {
        id: "document.copy-link",
        label: "Copy link",
        icon: Link,
        section: "use",
        run: () => commands.copyLink(document),
      },
      isAllowedTo("edit") && {
        id: "document.rename",
        label: "Rename…",
        icon: Pencil,
        run: () => commands.renameDocument(document),
      },
      {
        id: "document.duplicate",
        label: "Duplicate",
        icon: Copy,
        run: () => commands.duplicateDocument(document),
      },
      kind !== "template" && {
        id: "document.save-as-template",
        label: "Save as template",
        icon: LayoutTemplate,
        run: () => saveAsTemplate(id),
      },
      kind !== "template" && {
        id: "document.hide-tasks",
        label: areTasksHidden ? "Show tasks in Daily" : "Hide tasks from Daily",
        icon: areTasksHidden ? Eye : EyeOff,
        run: () => client.tasks.setPageHidden(id, !areTasksHidden),
      },
      isAllowedTo("move") &&
        kind === "page" && {
          id: "document.move",
          label: "Move to…",
          icon: FolderInput,
          run: () => showOverlay((close) => <MoveDialog page={document} onClose={() => close()} />),
        },
      isAllowedTo("trash") && {
        id: "document.trash",
        label: "Delete",
        icon: Trash,
        section: "delete",
        isDestructive: true,
        run: () => commands.trashDocument(document),
      },
    ]);
  };
}

export function sortDestructiveLast(items: MenuItem[]): MenuItem[] {
  return [
    ...items.filter((item) => !item.isDestructive),
    ...items.filter((item) => item.isDestructive),
  ];
}

/** Returns a function that opens the menu of a document in a list. */
export function useDocumentMenu(): (id: string, anchor?: Anchor, extraItems?: MenuItem[]) => void {
  const client = useClient();
  const openMenu = useMenu();
  const getDocumentActions = useDocumentActions();
  return useStableCallback((id, anchor, extraItems = []) => {
    void runCommand(async () => {
      const document = await client.documents.get(id);
      if (!document) return;
      const items = sortDestructiveLast([...getDocumentActions(document), ...extraItems]);
      openMenu({ title: getDisplayTitle(document.title), anchor, items });
    });
  });
}
