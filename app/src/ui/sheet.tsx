import { MOTION, RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import { useState, type ReactNode } from "react";
import { Animated, PanResponder, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "./modal-layer";
import { useTransition } from "./motion";
import { PanelHeader, type PanelHeaderProps } from "./panel-header";
import { Scrim } from "./scrim";
import { createStyles } from "./theme";
import { useStableCallback } from "./use-stable-callback";

const DISMISS_DISTANCE = 80;
/** In logical pixels per millisecond. */
const DISMISS_VELOCITY = 0.8;

export interface SheetProps extends PanelHeaderProps {
  /** Takes a fixed, tall height, for content whose length changes while it is open. */
  isTall?: boolean;
  /** A press outside or a swipe does not close it, so typed text is not lost by accident. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** The phone's form of `Dialog`, `Menu` and `SidePanel`. Features use those instead. */
export function Sheet(props: SheetProps): ReactNode {
  const { isTall, hasUnsavedInput, onClose, children, ...headerProps } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(true);
  const startClosing = (): void => setIsOpen(false);
  const { progress, getOffset } = useTransition(isOpen, {
    from: 0,
    duration: MOTION.sheet,
    onEnd: isOpen ? undefined : onClose,
  });

  const [dragOffset] = useState(() => new Animated.Value(0));
  const endDrag = useStableCallback((isDismissal: boolean) => {
    if (isDismissal && !hasUnsavedInput) return startClosing();
    Animated.spring(dragOffset, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  });
  const [panResponder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_, { dy, vy }) =>
        endDrag(dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY),
      onPanResponderTerminate: () => endDrag(false),
    }),
  );

  const placement = {
    marginTop: insets.top + SPACE[44],
    paddingBottom: insets.bottom,
    transform: [{ translateY: Animated.add(getOffset(height), dragOffset) }],
  };
  return (
    <ModalLayer label={props.title} onRequestClose={startClosing}>
      <View tabIndex={-1} dataSet={{ noOutline: true }} style={styles.layer}>
        <Scrim color="scrim" opacity={progress} onPress={() => endDrag(true)} />
        <Animated.View style={[styles.sheet, isTall && styles.tall, placement]}>
          <View {...panResponder.panHandlers}>
            <View style={styles.handle} />
            <PanelHeader {...headerProps} onClose={startClosing} />
          </View>
          {children}
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  layer: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: WIDTHS.palette,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: SPACE[32] + SPACE[4],
    height: SPACE[4],
    marginTop: SPACE[8],
    borderRadius: RADIUS.full,
    backgroundColor: colors.line,
  },
}));
