import { WIDE_DESKTOP_MIN_WIDTH } from "@sheaf/core/tokens";
import { useWindowDimensions } from "react-native";
import { useTheme } from "../../ui/theme";

/** Whether the toolbar's secondary buttons are in its overflow menu. */
export function useIsToolbarCompact(): boolean {
  const { width } = useWindowDimensions();
  return useTheme().isPhone || width < WIDE_DESKTOP_MIN_WIDTH;
}
