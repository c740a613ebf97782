import type { TextStyleTokens } from "@sheaf/core/tokens";
import type { TextStyle } from "react-native";

const FONT_FAMILIES = {
  sans: "Inter, system-ui, sans-serif",
  serif: "Newsreader, Georgia, serif",
};

/** The page's `@font-face` rules load the fonts, so rendering does not wait for them. */
export function useFontsReady(): boolean {
  return true;
}

export function getFontStyle(
  font: TextStyleTokens["font"],
  weight: TextStyleTokens["weight"],
  isItalic: boolean,
): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[font],
    fontWeight: weight,
    fontStyle: isItalic ? "italic" : "normal",
  };
}
