import { DESKTOP_MIN_WIDTH, type ThemeName } from "@sheaf/core/tokens";
import { useMemo, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { ReducedMotionContext, useSystemReducedMotion } from "./motion";
import { SystemAppearance } from "./system-appearance";
import { createTheme, ThemeContext } from "./theme";

export type ThemePreference = ThemeName | "system";

/** A phone held sideways is wide enough for the sidebar, but too low for it. */
const DESKTOP_MIN_HEIGHT = 480;

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemName = useColorScheme() === "dark" ? "dark" : "light";
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useSystemReducedMotion();
  const name = preference === "system" ? systemName : preference;
  const layout = width >= DESKTOP_MIN_WIDTH && height >= DESKTOP_MIN_HEIGHT ? "desktop" : "phone";
  const theme = useMemo(() => createTheme(name, layout), [name, layout]);
  return (
    <ThemeContext value={theme}>
      <SystemAppearance followsSystem={preference === "system"} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
