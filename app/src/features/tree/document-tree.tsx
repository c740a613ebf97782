import type { TreeRow } from "@sheaf/client";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import type { MenuItem } from "../../ui/menu";
import { runCommand } from "../../ui/toast";
import { useDocumentMenu } from "../documents/use-document-actions";
import { useDocumentCommands } from "../documents/use-document-commands";
import { findSibling } from "./drop-target";
import { TreeView, type TreeAppearance } from "./tree-view";

/** The tree whose rows open their pages, have a menu and can be dragged. */
export function DocumentTree(props: TreeAppearance & { selectedId?: string | null }): ReactNode {
  const { rows } = props.tree;
  const navigation = useAppNavigation();
  const { moveDocument } = useDocumentCommands();
  const openDocumentMenu = useDocumentMenu();

  function listReorderItems(row: TreeRow): MenuItem[] {
    const moveBefore = (offset: number) => () =>
      moveDocument(row, { parentId: row.parentId, beforeId: findSibling(rows, row, offset)?.id });
    const items: MenuItem[] = [];
    if (findSibling(rows, row, -1))
      items.push({ label: "Move up", icon: ArrowUp, run: moveBefore(-1) });
    if (findSibling(rows, row, 1))
      items.push({ label: "Move down", icon: ArrowDown, run: moveBefore(2) });
    return items;
  }

  return (
    <TreeView
      {...props}
      onPressRow={({ id }) => navigation.openDocument(id)}
      onOpenMenu={(row, anchor) => openDocumentMenu(row.id, anchor, listReorderItems(row))}
      onMoveRow={(row, destination) => runCommand(() => moveDocument(row, destination))}
    />
  );
}
