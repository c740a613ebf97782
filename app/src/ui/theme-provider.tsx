import { DESKTOP_MIN_WIDTH, type ThemeName } from "@sheaf/core/tokens";
import { useMemo, type ReactNode } from "react";
import { Dimensions, useColorScheme, useWindowDimensions } from "react-native";
import { ReducedMotionContext, useSystemReducedMotion } from "./motion";
import { SystemAppearance } from "./system-appearance";
import { createTheme, ThemeContext } from "./theme";

export type ThemePreference = ThemeName | "system";

const TABLET_MIN_SIDE = 480;

/**
 * A phone held sideways is wide enough for the sidebar, but too low for it. The window's height
 * cannot tell, because an on-screen keyboard changes it.
 */
function hasPhoneScreen(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) < TABLET_MIN_SIDE;
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemName = useColorScheme() === "dark" ? "dark" : "light";
  const { width } = useWindowDimensions();
  const isMotionReduced = useSystemReducedMotion();
  const name = preference === "system" ? systemName : preference;
  const layout = width >= DESKTOP_MIN_WIDTH && !hasPhoneScreen() ? "desktop" : "phone";
  const theme = useMemo(() => createTheme(name, layout), [name, layout]);
  return (
    <ThemeContext value={theme}>
      <SystemAppearance followsSystem={preference === "system"} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
