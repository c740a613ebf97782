import { MOTION, RADIUS, SPACE } from "@sheaf/core/tokens";
import { useState, type ReactNode } from "react";
import { Animated, useWindowDimensions } from "react-native";
import type { Anchor } from "./anchor";
import { ModalLayer } from "./modal-layer";
import { useTransition } from "./motion";
import { Scrim } from "./scrim";
import { createStyles } from "./theme";

const WINDOW_MARGIN = SPACE[8];
const ANCHOR_GAP = SPACE[4];

interface PopoverProps {
  /** The accessible name. */
  label: string;
  anchor: Anchor;
  width: number;
  onClose: () => void;
  children: ReactNode;
}

/** A card below `anchor`, flipped where it would leave the window. It is open while mounted. */
export function Popover({ label, anchor, width, onClose, children }: PopoverProps): ReactNode {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const { progress, getOffset } = useTransition(height > 0, { duration: MOTION.menu });

  const below = anchor.y + anchor.height + ANCHOR_GAP;
  const fitsBelow = below + height <= windowSize.height - WINDOW_MARGIN;
  const fitsRight = anchor.x + width <= windowSize.width - WINDOW_MARGIN;
  const placement = {
    width,
    maxHeight: windowSize.height - WINDOW_MARGIN * 2,
    top: Math.max(fitsBelow ? below : anchor.y - ANCHOR_GAP - height, WINDOW_MARGIN),
    left: Math.max(fitsRight ? anchor.x : anchor.x + anchor.width - width, WINDOW_MARGIN),
    opacity: progress,
    transform: [{ translateY: getOffset(SPACE[6]) }],
  };
  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <Scrim opacity={progress} onPress={onClose} />
      <Animated.View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.popover, placement]}
      >
        {children}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  popover: {
    position: "absolute",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
}));
