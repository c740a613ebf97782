import Columns3 from "@lucide/icons/icons/columns-3";
import Rows3 from "@lucide/icons/icons/rows-3";
import type { EditorAction } from "../actions/action";
import { createSelectionAnchor } from "../overlays/anchors";
import { openLineMenu } from "./line-menu";
import { findFirstSelectedCell, type Axis } from "./table-edits";

function defineMenuAction(
  axis: Axis,
  details: Pick<EditorAction, "label" | "icon" | "shortcut">,
): EditorAction {
  return {
    ...details,
    id: `${axis}Menu`,
    group: "Table",
    surfaces: [],
    isEnabled: ({ selection }) => findFirstSelectedCell(selection) !== null,
    run: (context) => openLineMenu(context, axis, createSelectionAnchor(context.view)),
  };
}

/** The handles' menus, for the keyboard. */
export const TABLE_ACTIONS: EditorAction[] = [
  defineMenuAction("row", { label: "Row actions", icon: Rows3, shortcut: "Alt+Enter" }),
  defineMenuAction("column", {
    label: "Column actions",
    icon: Columns3,
    shortcut: "Alt+Shift+Enter",
  }),
];
