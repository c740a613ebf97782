import type { Destination, TreeRow } from "@sheaf/client";
import {
  startTransition,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useStableCallback } from "../../ui/use-stable-callback";
import {
  WindowedList,
  type WindowedListHandle,
  type WindowedListProps,
} from "../../ui/windowed-list";
import { useWorkspace } from "../workspace/workspace-store";
import { DragPreview, DropIndicator } from "./drag-feedback";
import { TreeItem, type TreeItemHandlers } from "./tree-item";
import type { TreeRowProps } from "./tree-row";
import type { LoadedTree } from "./use-tree";
import { useTreeDrag } from "./use-tree-drag";

type ListProps = Pick<
  WindowedListProps<TreeRow>,
  "rowHeight" | "header" | "footer" | "contentStyle"
>;

export interface TreeAppearance extends ListProps {
  /** The accessible name. */
  label: string;
  tree: LoadedTree;
  Row: ComponentType<TreeRowProps>;
}

interface TreeViewProps extends TreeAppearance {
  selectedId?: string | null;
  onPressRow: TreeItemHandlers["onPress"];
  onOpenMenu?: TreeItemHandlers["onOpenMenu"];
  /** Makes the rows draggable. */
  onMoveRow?: (row: TreeRow, destination: Destination) => void;
}

/** The row that `key` moves the focus to from `row`, as in the WAI-ARIA tree pattern. */
function findRowForKey(rows: TreeRow[], row: TreeRow, key: string): TreeRow | undefined {
  const index = rows.findIndex(({ id }) => id === row.id);
  const rowsByKey: Record<string, TreeRow | undefined> = {
    ArrowUp: rows[index - 1],
    ArrowDown: rows[index + 1],
    ArrowLeft: rows.find(({ id }) => id === row.parentId),
    ArrowRight: row.isExpanded ? rows[index + 1] : undefined,
    Home: rows[0],
    End: rows.at(-1),
  };
  return rowsByKey[key];
}

/** A virtualised tree of pages, worked by pointer, touch, keyboard or screen reader. */
export function TreeView(props: TreeViewProps): ReactNode {
  const { label, tree, Row, selectedId, onPressRow, onOpenMenu, onMoveRow, ...listProps } = props;
  const { rows } = tree;
  const workspace = useWorkspace();
  const list = useRef<WindowedListHandle>(null);
  const focusRequest = useRef<string | null>(null);
  const [focusedId, setFocusedId] = useState<string>();
  const { handlers, draggedRow, target, pointer } = useTreeDrag({
    rows,
    list,
    onDrop: (row, destination) => onMoveRow?.(row, destination),
    onHold: (row, point) => onOpenMenu?.(row, { ...point, width: 0, height: 0 }),
  });

  // Once for each selection, so that expanding another row doesn't scroll back to it.
  const revealedId = useRef<typeof selectedId>(null);
  useEffect(() => {
    if (selectedId === revealedId.current) return;
    const selectedIndex = rows.findIndex(({ id }) => id === selectedId);
    revealedId.current = selectedIndex < 0 ? null : selectedId;
    if (selectedIndex >= 0) list.current?.revealRow(selectedIndex);
  }, [rows, selectedId]);

  function toggleRow({ id, isExpanded }: TreeRow): void {
    if (isExpanded) workspace.collapsePage(id);
    else workspace.expandPages([id]);
  }

  function handleKey(row: TreeRow, key: string): boolean {
    if (row.childCount > 0 && key === (row.isExpanded ? "ArrowLeft" : "ArrowRight")) {
      toggleRow(row);
      return true;
    }
    const nextRow = findRowForKey(rows, row, key);
    if (!nextRow) return false;
    focusRequest.current = nextRow.id;
    setFocusedId(nextRow.id);
    return true;
  }

  const getHandlers = useStableCallback((): TreeItemHandlers => ({
    onPress: onPressRow,
    onToggle: toggleRow,
    // A press focuses the row first, and what it opens must not wait for the tab stop.
    onFocus: ({ id }) => startTransition(() => setFocusedId(id)),
    onKey: handleKey,
    onOpenMenu,
  }));

  const activeId = draggedRow?.id ?? focusedId;
  const activeIndex = Math.max(
    rows.findIndex(({ id }) => id === activeId),
    0,
  );
  return (
    <View style={styles.fill}>
      <WindowedList
        {...listProps}
        ref={list}
        items={rows}
        getKey={({ id }) => id}
        pinnedIndex={activeIndex}
        containerProps={{ role: "tree", "aria-label": label }}
        dragHandlers={onMoveRow && handlers}
        onScrollToIndex={tree.onScrollToIndex}
        renderRow={(row, index) => (
          <View style={[styles.fill, row.id === draggedRow?.id && styles.dragged]}>
            <TreeItem
              Row={Row}
              row={row}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              isSelected={row.id === selectedId}
              isTabStop={index === activeIndex}
              hasMenu={onOpenMenu !== undefined}
              focusRequest={focusRequest}
              getHandlers={getHandlers}
            />
            {row.id === target?.rowId && <DropIndicator row={row} zone={target.zone} />}
          </View>
        )}
      />
      {draggedRow && <DragPreview row={draggedRow} pointer={pointer} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, dragged: { opacity: 0.4 } });
