import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular";
import { Newsreader_400Regular_Italic } from "@expo-google-fonts/newsreader/400Regular_Italic";
import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium";
import { Newsreader_600SemiBold } from "@expo-google-fonts/newsreader/600SemiBold";
import type { TextStyleTokens } from "@sheaf/core/tokens";
import { useFonts } from "expo-font";
import type { TextStyle } from "react-native";

// Android does not select a loaded font by weight, so each face is a family of its own.
export const FONT_FILES = {
  "sans-400": Inter_400Regular,
  "sans-500": Inter_500Medium,
  "sans-600": Inter_600SemiBold,
  "sans-italic": Inter_400Regular_Italic,
  "serif-400": Newsreader_400Regular,
  "serif-500": Newsreader_500Medium,
  "serif-600": Newsreader_600SemiBold,
  "serif-italic": Newsreader_400Regular_Italic,
};

/** Also true after a failure, when the system font is used instead. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}

export function getFontStyle(
  font: TextStyleTokens["font"],
  weight: TextStyleTokens["weight"],
  isItalic: boolean,
): TextStyle {
  const fontFamily: keyof typeof FONT_FILES = `${font}-${isItalic ? "italic" : weight}`;
  return { fontFamily };
}
