import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { Appearance } from "react-native";
import { useTheme } from "./theme";

/** Applies the theme to what the system draws: the status bar, keyboard and window. */
export function SystemAppearance({ followsSystem }: { followsSystem: boolean }): ReactNode {
  const { name, colors } = useTheme();
  useEffect(() => {
    Appearance.setColorScheme(followsSystem ? "unspecified" : name);
    void setBackgroundColorAsync(colors.canvas);
  }, [followsSystem, name, colors]);
  return <StatusBar style={name === "dark" ? "light" : "dark"} />;
}
