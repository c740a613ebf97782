import {
  COLORS,
  SHADOWS,
  SIZES,
  type ColorName,
  type LayoutName,
  type Sizes,
  type ThemeName,
} from "@sheaf/core/tokens";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";

export interface Theme {
  name: ThemeName;
  layout: LayoutName;
  isPhone: boolean;
  colors: Record<ColorName, string>;
  sizes: Sizes;
  /** Values for the `boxShadow` style. */
  shadows: (typeof SHADOWS)[ThemeName];
}

export function createTheme(name: ThemeName, layout: LayoutName): Theme {
  return {
    name,
    layout,
    isPhone: layout === "phone",
    colors: COLORS[name],
    sizes: SIZES[layout],
    shadows: SHADOWS[name],
  };
}

export const ThemeContext = createContext(createTheme("light", "phone"));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
