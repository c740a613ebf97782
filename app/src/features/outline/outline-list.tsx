import type { OutlineRow } from "@sheaf/core/editor-messages";
import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";
import { useTheme } from "../../ui/theme";
import { OutlineItem, type OutlineItemProps } from "./outline-item";
import { useDragDistance } from "./use-drag-distance";

const INITIAL_ROW_COUNT = 30;
/** In multiples of the list's height. */
const WINDOW_SIZE = 5;

interface OutlineListProps extends Pick<OutlineItemProps, "onPress" | "onMove"> {
  rows: OutlineRow[];
}

export function OutlineList({ rows, onPress, onMove }: OutlineListProps): ReactNode {
  const length = useTheme().sizes.navigationRow;
  const { listProps, getDistance } = useDragDistance();

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    // The list advances `to` by one row per pointer event, so it falls behind a fast drag.
    const dropIndex = Math.min(
      Math.max(from + Math.round(getDistance() / length), 0),
      rows.length - 1,
    );
    onMove?.(from, Math.abs(dropIndex - to) > 1 ? dropIndex : to);
  }

  return (
    <GestureHandlerRootView>
      <ReorderableList
        {...listProps}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemLayout={(_rows, index) => ({ index, length, offset: index * length })}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        shouldUpdateActiveItem
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <OutlineItem row={item} index={index} onPress={onPress} onMove={onMove} />
        )}
        onReorder={handleReorder}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE[8], paddingBottom: SPACE[16] },
});
