import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { FONT_FILES } from "../../ui/fonts.native";

/** The app's own fonts as CSS. The print renderer can't read files, so they are data URLs. */
export async function readFontRules(): Promise<string> {
  const rules = Object.entries(FONT_FILES).map(async ([name, moduleId]) => {
    const [font, variant] = name.split("-");
    const family = font === "sans" ? "Inter" : "Newsreader";
    const descriptor = variant === "italic" ? "font-style" : "font-weight";
    const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
    const url = `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
    return `@font-face { font-family: ${family}; ${descriptor}: ${variant}; src: url(${url}); }`;
  });
  return (await Promise.all(rules)).join("\n");
}
