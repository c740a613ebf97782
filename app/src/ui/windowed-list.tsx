// FlatList and FlashList cannot give the rows a container role apart from the header, as a tree
// needs, and recycling breaks the order in which screen readers meet the rows.
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { DragArea } from "./drag-area";
import type { DragHandlers, Point } from "./drag-area-props";

/** Rows rendered beyond each edge of the viewport. */
const OVERSCAN_ROWS = 16;
/** The window moves by this many rows at a time. */
const WINDOW_STEP = 4;
const EDGE_ZONE_HEIGHT = 48;
const EDGE_SCROLL_SPEED = 0.3;

export interface WindowedListHandle {
  /** The fractional row index under `point`, or null if `point` is beside the list. */
  getRowPosition(point: Point): number | null;
  /** Scrolls by one frame's distance if `point` is near the top or bottom edge. */
  scrollAtEdge(point: Point): void;
  /** Centres the row at `index`, unless some of it is already in view. */
  revealRow(index: number): void;
}

export interface WindowedListProps<Item> {
  ref?: Ref<WindowedListHandle>;
  items: readonly Item[];
  /** At the default text size. It grows with the user's. */
  rowHeight: number;
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Stays mounted outside the window, because it holds the focus or a touch. */
  pinnedIndex?: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** Props of the view that holds the rows, such as its role. */
  containerProps?: ViewProps;
  contentStyle?: StyleProp<ViewStyle>;
  dragHandlers?: DragHandlers;
  /** Reports roughly the first visible row. */
  onScrollToIndex?: (index: number) => void;
}

/** A scrolling list of equally tall rows that mounts only those near the viewport. */
export function WindowedList<Item>(props: WindowedListProps<Item>): ReactNode {
  const { items, getKey, renderRow, pinnedIndex = -1, containerProps, dragHandlers } = props;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const rowHeight = Math.round(props.rowHeight * Math.max(fontScale, 1));
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef({ scroll: 0, header: 0 });
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  function updateOffsets(changes: Partial<typeof offsets.current>): void {
    const { scroll, header } = Object.assign(offsets.current, changes);
    const stepCount = Math.floor(Math.max(scroll - header, 0) / rowHeight / WINDOW_STEP);
    setFirstVisibleIndex(stepCount * WINDOW_STEP);
    props.onScrollToIndex?.(stepCount * WINDOW_STEP);
  }

  function scrollBy(distance: number): void {
    if (distance === 0) return;
    const y = Math.max(offsets.current.scroll + distance, 0);
    scrollView.current?.scrollTo({ y, animated: false });
  }

  useImperativeHandle(props.ref, () => ({
    getRowPosition({ x, y }) {
      const frame = viewport.current?.getBoundingClientRect();
      if (!frame || x < frame.left || x > frame.right) return null;
      return (y - frame.top + offsets.current.scroll - offsets.current.header) / rowHeight;
    },
    scrollAtEdge({ y }) {
      const frame = viewport.current?.getBoundingClientRect();
      if (!frame) return;
      const topDepth = Math.max(frame.top + EDGE_ZONE_HEIGHT - y, 0);
      const bottomDepth = Math.max(y - frame.bottom + EDGE_ZONE_HEIGHT, 0);
      scrollBy((bottomDepth - topDepth) * EDGE_SCROLL_SPEED);
    },
    revealRow(index) {
      // Measuring sooner would lay out the screen before its document has opened, and then again.
      requestAnimationFrame(() => {
        const height = viewport.current?.getBoundingClientRect().height;
        const top = offsets.current.header + index * rowHeight - offsets.current.scroll;
        if (height && (top + rowHeight <= 0 || top >= height)) scrollBy(top - height / 2);
      });
    },
  }));

  const startIndex = Math.max(firstVisibleIndex - OVERSCAN_ROWS, 0);
  const endIndex = firstVisibleIndex + Math.ceil(windowHeight / rowHeight) + OVERSCAN_ROWS;

  const indexes = Array.from({ length: endIndex - startIndex }, (_, step) => startIndex + step);
  if (pinnedIndex < startIndex) indexes.unshift(pinnedIndex);
  if (pinnedIndex >= endIndex) indexes.push(pinnedIndex);

  const rows = items.length > 0 && (
    <View {...containerProps}>
      <View style={{ height: items.length * rowHeight }}>
        {indexes.flatMap((index) => {
          const item = items[index];
          if (item === undefined) return [];
          const frame = { top: index * rowHeight, height: rowHeight };
          return (
            <View key={getKey(item)} style={[styles.row, frame]}>
              {renderRow(item, index)}
            </View>
          );
        })}
      </View>
    </View>
  );

  return (
    <View ref={viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => updateOffsets({ scroll: event.nativeEvent.contentOffset.y })}
        contentContainerStyle={[styles.content, props.contentStyle]}
      >
        <View onLayout={(event) => updateOffsets({ header: event.nativeEvent.layout.height })}>
          {props.header}
        </View>
        {dragHandlers ? <DragArea {...dragHandlers}>{rows}</DragArea> : rows}
        {props.footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  row: { position: "absolute", left: 0, right: 0 },
});
