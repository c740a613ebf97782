import { MOTION, RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Animated, ScrollView, View } from "react-native";
import { ModalLayer } from "./modal-layer";
import { useTransition } from "./motion";
import { PanelHeader } from "./panel-header";
import { Scrim } from "./scrim";
import { Sheet, type SheetProps } from "./sheet";
import { createStyles, useTheme } from "./theme";

const TALL_DIALOG_HEIGHT = 560;

interface PanelBodyProps {
  /** Buttons that stay in view below the content. The main one goes last. */
  footer?: ReactNode;
  /** The children bring their own scrolling and padding, as a virtualised list does. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

export function PanelBody({ footer, hasOwnScrolling, children }: PanelBodyProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {hasOwnScrolling ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

export interface DialogProps extends SheetProps, PanelBodyProps {
  /** The width on the desktop. */
  width?: number;
  /** The height on the desktop if `isTall`. */
  height?: number;
}

/** A dialog on the desktop and a bottom sheet on the phone. It is open while mounted. */
export function Dialog(props: DialogProps): ReactNode {
  const { footer, hasOwnScrolling, children, width = WIDTHS.dialog, ...frameProps } = props;
  const { isPhone } = useTheme();
  const body = (
    <PanelBody footer={footer} hasOwnScrolling={hasOwnScrolling}>
      {children}
    </PanelBody>
  );
  if (isPhone) return <Sheet {...frameProps}>{body}</Sheet>;
  return (
    <CenteredDialog {...frameProps} width={width}>
      {body}
    </CenteredDialog>
  );
}

function CenteredDialog(props: SheetProps & { width: number; height?: number }): ReactNode {
  const {
    width,
    height = TALL_DIALOG_HEIGHT,
    isTall,
    hasUnsavedInput,
    children,
    ...headerProps
  } = props;
  const styles = useStyles();
  const { progress, getOffset } = useTransition(true, { from: 0, duration: MOTION.menu });
  const entrance = { opacity: progress, transform: [{ translateY: getOffset(SPACE[6]) }] };
  function handleScrimPress(): void {
    if (!hasUnsavedInput) props.onClose();
  }
  return (
    <ModalLayer label={props.title} onRequestClose={props.onClose}>
      <View
        tabIndex={-1}
        dataSet={{ noOutline: true }}
        style={[styles.layer, isTall && styles.centered]}
      >
        <Scrim color="scrim" opacity={progress} onPress={handleScrimPress} />
        {!isTall && <View style={styles.topGap} />}
        <Animated.View style={[styles.dialog, isTall && { height }, { width }, entrance]}>
          <PanelHeader {...headerProps} />
          {children}
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => {
  const padding = isPhone ? SPACE[20] : SPACE[16];
  return {
    layer: { flex: 1, alignItems: "center", padding: SPACE[32] },
    centered: { justifyContent: "center" },
    // A fixed top edge keeps the controls under the pointer while the content grows.
    topGap: { flexGrow: 1, maxHeight: "18%", pointerEvents: "none" },
    dialog: {
      flexShrink: 1,
      maxWidth: "100%",
      padding: SPACE[4],
      borderRadius: RADIUS.page,
      backgroundColor: colors.raised,
      boxShadow: shadows.float,
    },
    content: { gap: SPACE[16], padding, paddingTop: SPACE[4] },
    footer: {
      flexDirection: isPhone ? "column-reverse" : "row",
      justifyContent: "flex-end",
      gap: SPACE[8],
      padding,
      paddingTop: SPACE[4],
    },
  };
});
