import type { TreeRow } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { memo, useEffect, useRef, type ComponentType, type RefObject } from "react";
import type { View } from "react-native";
import type { Anchor } from "../../ui/anchor";
import type { TouchableProps } from "../../ui/touchable";
import type { TreeRowProps } from "./tree-row";

export interface TreeItemHandlers {
  onPress(row: TreeRow): void;
  onToggle(row: TreeRow): void;
  onFocus(row: TreeRow): void;
  /** Returns whether the key was used. */
  onKey(row: TreeRow, key: string): boolean;
  onOpenMenu?(row: TreeRow, anchor?: Anchor): void;
}

interface TreeItemProps extends Pick<TreeRowProps, "row" | "isFirst" | "isLast"> {
  Row: ComponentType<TreeRowProps>;
  isSelected: boolean;
  /** The one row that the Tab key stops at. */
  isTabStop: boolean;
  hasMenu: boolean;
  /** The id of a row that should take the focus once it is the tab stop. */
  focusRequest: RefObject<string | null>;
  getHandlers: () => TreeItemHandlers;
}

/** Gives a row its role and behaviour. Memoised, so scrolling renders only the rows that enter. */
export const TreeItem = memo(function TreeItem(props: TreeItemProps) {
  const { Row, row, isFirst, isLast, isSelected, isTabStop, hasMenu, focusRequest, getHandlers } =
    props;
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isTabStop || focusRequest.current !== row.id) return;
    focusRequest.current = null;
    view.current?.focus();
  }, [isTabStop, focusRequest, row.id]);

  const toggleRow = (): void => getHandlers().onToggle(row);
  const openMenu = (anchor?: Anchor): void => getHandlers().onOpenMenu?.(row, anchor);
  const hasChildren = row.childCount > 0;
  const itemProps: TouchableProps = {
    ref: view,
    role: "treeitem",
    "aria-label": getDisplayTitle(row.title),
    "aria-level": row.depth + 1,
    "aria-expanded": hasChildren ? row.isExpanded : undefined,
    "aria-selected": isSelected,
    tabIndex: isTabStop ? 0 : -1,
    dataSet: { hoverGroup: true },
    onPress: () => getHandlers().onPress(row),
    onFocus: () => getHandlers().onFocus(row),
    onKeyDown(event) {
      if (!event.altKey && getHandlers().onKey(row, event.key)) event.preventDefault();
    },
    onOpenMenu: hasMenu ? openMenu : undefined,
    // The tree's drag gesture owns the long press.
    onLongPress: null,
    // A phone's screen reader treats the row as one element, and offers its buttons as actions.
    accessibilityActions: [
      ...(hasChildren ? [{ name: "toggle", label: row.isExpanded ? "Collapse" : "Expand" }] : []),
      ...(hasMenu ? [{ name: "menu", label: "Actions" }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === "toggle" ? toggleRow() : openMenu(),
  };
  return (
    <Row row={row} isFirst={isFirst} isLast={isLast} itemProps={itemProps} onToggle={toggleRow} />
  );
});
