import { MOTION, SPACE, WIDTHS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Animated } from "react-native";
import { Dialog, PanelBody, type DialogProps } from "./dialog";
import { useTransition } from "./motion";
import { PanelHeader } from "./panel-header";
import { createStyles, useTheme } from "./theme";

type SidePanelProps = Omit<DialogProps, "width" | "isTall">;

/** A column at the end of a row on the desktop, and a sheet on the phone. Open while mounted. */
export function SidePanel(props: SidePanelProps): ReactNode {
  return useTheme().isPhone ? <Dialog isTall {...props} /> : <DockedPanel {...props} />;
}

function DockedPanel(props: SidePanelProps): ReactNode {
  const styles = useStyles();
  const { progress, getOffset } = useTransition(true, { from: 0, duration: MOTION.panel });
  const entrance = { opacity: progress, transform: [{ translateX: getOffset(SPACE[32]) }] };
  return (
    <Animated.View
      role="complementary"
      aria-label={props.title}
      onKeyDown={(event) => {
        // Events of a menu or dialog that the panel renders bubble here through their portal.
        const isFromPanel = event.currentTarget.contains(event.target as Node);
        if (event.key === "Escape" && isFromPanel) props.onClose();
      }}
      style={[styles.panel, entrance]}
    >
      <PanelHeader {...props} />
      <PanelBody {...props} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: WIDTHS.sidePanel,
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
