import { MAX_ZOOM, MIN_ZOOM } from "@sheaf/core/editor-messages";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Dialog } from "../../ui/dialog";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { setTooltip } from "../../ui/tooltip";
import { Touchable } from "../../ui/touchable";
import { useEditor, useEditorState } from "../editor/editor-context";
import { ToolbarButton } from "./toolbar-button";
import { useIsToolbarCompact } from "./use-is-toolbar-compact";

/** A stepper in the toolbar. A compact toolbar's overflow menu opens it in a dialog. */
export function ZoomControl(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useIsToolbarCompact()) return <ZoomStepper />;
  const action = { id: "zoom", label: "Zoom…", icon: ZoomIn, run: () => setIsSheetOpen(true) };
  return (
    <>
      <ToolbarButton isSecondary action={action} />
      {isSheetOpen && (
        <Dialog
          title="Zoom"
          subtitle="You can also pinch the page."
          onClose={() => setIsSheetOpen(false)}
        >
          <ZoomStepper />
        </Dialog>
      )}
    </>
  );
}

const ZoomStepper = memo(function ZoomStepper(): ReactNode {
  const editor = useEditor();
  const { zoomPercent } = useEditorState();
  const { isPhone } = useTheme();
  const styles = useStyles();
  return (
    <View role="group" aria-label="Zoom" style={styles.stepper}>
      <IconButton
        icon={Minus}
        label="Zoom out"
        isCompact={!isPhone}
        disabled={zoomPercent <= MIN_ZOOM}
        onPress={() => editor.runAction("zoomOut")}
      />
      <Touchable
        ref={(view) => setTooltip(view, "Reset zoom")}
        aria-label={`Reset zoom from ${zoomPercent}%`}
        onPress={() => editor.runAction("resetZoom")}
        style={styles.value}
      >
        <Text variant={isPhone ? "panelTitle" : "small"} color={isPhone ? "ink" : "ink2"}>
          {zoomPercent}%
        </Text>
      </Touchable>
      <IconButton
        icon={Plus}
        label="Zoom in"
        isCompact={!isPhone}
        disabled={zoomPercent >= MAX_ZOOM}
        onPress={() => editor.runAction("zoomIn")}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    ...(isPhone
      ? { padding: SPACE[4], borderRadius: RADIUS.card, backgroundColor: colors.fill }
      : { marginHorizontal: SPACE[4] }),
  },
  value: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: SPACE[44],
    height: isPhone ? sizes.iconTarget : SPACE[24],
    borderRadius: RADIUS.small,
  },
}));
