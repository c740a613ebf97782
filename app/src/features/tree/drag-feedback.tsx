import type { TreeRow } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { Animated, View } from "react-native";
import type { Point } from "../../ui/drag-area-props";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { PageIcon } from "../documents/page-icon";
import type { DropZone } from "./drop-target";
import { getIndent } from "./tree-row";

export function DropIndicator({ row, zone }: { row: TreeRow; zone: DropZone }): ReactNode {
  const styles = useStyles();
  if (zone === "inside") return <View style={styles.inside} />;
  return <View style={[styles.line, styles[zone], { left: getIndent(row, SPACE[20]) }]} />;
}

interface DragPreviewProps {
  row: TreeRow;
  /** In window coordinates. */
  pointer: Animated.ValueXY;
}

/** The dragged page's name, beside the mouse or above the finger. */
export function DragPreview({ row, pointer }: DragPreviewProps): ReactNode {
  const styles = useStyles();
  const layer = useRef<View>(null);
  const [origin, setOrigin] = useState<Point>();
  useLayoutEffect(() => setOrigin(layer.current?.getBoundingClientRect()), []);
  return (
    <View ref={layer} aria-hidden collapsable={false} style={styles.layer}>
      {origin && (
        <Animated.View
          style={[
            styles.preview,
            { left: -origin.x, top: -origin.y, transform: pointer.getTranslateTransform() },
          ]}
        >
          <PageIcon page={row} />
          <Text weight={500} numberOfLines={1} style={styles.title}>
            {getDisplayTitle(row.title)}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => ({
  inside: {
    position: "absolute",
    inset: 0,
    borderWidth: SPACE[2],
    borderColor: colors.accent,
    borderRadius: RADIUS.row,
    pointerEvents: "none",
  },
  line: {
    position: "absolute",
    right: 0,
    height: SPACE[2],
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
  before: { top: 0 },
  after: { bottom: 0 },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  preview: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    maxWidth: WIDTHS.menu,
    marginLeft: isPhone ? -SPACE[64] : SPACE[12],
    marginTop: isPhone ? -SPACE[64] : SPACE[8],
    paddingHorizontal: SPACE[12],
    paddingVertical: SPACE[8],
    borderRadius: RADIUS.row,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
  title: { flexShrink: 1 },
}));
