import { getDisplayTitle } from "@sheaf/core/blocks";
import type { OutlineRow } from "@sheaf/core/editor-messages";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { memo, type KeyboardEvent } from "react";
import { View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useDocument } from "../documents/use-document";
import { describeRow } from "./block-descriptions";

const MAX_VISIBLE_DEPTH = 6;
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export interface OutlineItemProps {
  row: OutlineRow;
  index: number;
  onPress: (blockId: string) => void;
  /** Absent if the document is read-only. */
  onMove?: (fromIndex: number, toIndex: number) => void;
}

export const OutlineItem = memo(function OutlineItem({
  row,
  index,
  onPress,
  onMove,
}: OutlineItemProps) {
  const { sizes } = useTheme();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { label, icon } = describeRow(row);
  const linkedDocument = useDocument(row.linkedDocumentId ?? null);
  const text = linkedDocument ? getDisplayTitle(linkedDocument.title) : row.text;
  const isHeading = row.level > 0;
  const depth = Math.min(row.indent + (isHeading ? 0 : 1), MAX_VISIBLE_DEPTH);

  function moveByArrowKey(event: KeyboardEvent): void {
    if (!event.altKey || (event.key !== "ArrowUp" && event.key !== "ArrowDown")) return;
    event.preventDefault();
    onMove?.(index, index + (event.key === "ArrowUp" ? -1 : 1));
  }

  return (
    <View style={[styles.item, isDragged && styles.dragged]}>
      <Touchable
        accessibilityActions={onMove && MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove?.(index, index + (nativeEvent.actionName === "moveUp" ? -1 : 1))
        }
        onKeyDown={moveByArrowKey}
        onPress={() => onPress(row.id)}
        style={[styles.button, { paddingLeft: SPACE[8] + depth * SPACE[12] }]}
      >
        <Icon icon={icon} color={isHeading ? "accent" : "ink3"} size={sizes.smallIcon} />
        <Text
          color={isHeading ? "ink" : "ink2"}
          weight={isHeading ? 600 : 400}
          numberOfLines={1}
          style={styles.text}
        >
          {text.replace(/\s+/g, " ") || label}
        </Text>
      </Touchable>
      {onMove && (
        <View
          role="img"
          aria-label={`Drag ${text || label}`}
          onStartShouldSetResponder={() => true}
          onResponderGrant={startDrag}
          style={styles.grip}
        >
          <Icon icon={GripVertical} color="control" size={sizes.smallIcon} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows, sizes }) => ({
  item: { flexDirection: "row", height: sizes.navigationRow, borderRadius: RADIUS.row },
  dragged: { backgroundColor: colors.raised, boxShadow: shadows.paper },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    paddingRight: SPACE[4],
    borderRadius: RADIUS.row,
  },
  text: { flex: 1 },
  grip: {
    width: sizes.iconTarget,
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
  },
}));
