import { copyFile, mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { resolvePackageFile } from "./paths.mts";

const STYLESHEETS = [
  "@fontsource-variable/inter/wght.css",
  "@fontsource-variable/inter/wght-italic.css",
  "@fontsource-variable/newsreader/wght.css",
  "@fontsource-variable/newsreader/wght-italic.css",
];

export interface FontFace {
  /** A woff2 file with one Unicode subset of one family and style. */
  filePath: string;
  formatRule(url: string): string;
}

/** Reads Fontsource's @font-face rules, naming the families "Inter" and "Newsreader". */
export async function readFontFaces(stylesheets = STYLESHEETS): Promise<FontFace[]> {
  const faces: FontFace[] = [];
  for (const stylesheetPath of stylesheets.map(resolvePackageFile)) {
    const css = await readFile(stylesheetPath, "utf8");
    for (const [rule, relativePath = ""] of css.matchAll(/@font-face {[^}]*url\((.+?)\)[^}]*}/g)) {
      faces.push({
        filePath: path.join(path.dirname(stylesheetPath), relativePath),
        formatRule: (url) => rule.replace(" Variable", "").replace(relativePath, url),
      });
    }
  }
  return faces;
}

/** Writes fonts/fonts.css, which index.html links, and the files that it names. */
export async function writeWebFonts(outputDirectory: string): Promise<void> {
  const fontDirectory = path.join(outputDirectory, "fonts");
  await mkdir(fontDirectory, { recursive: true });
  const rules: string[] = [];
  for (const face of await readFontFaces()) {
    const fileName = path.basename(face.filePath);
    await copyFile(face.filePath, path.join(fontDirectory, fileName));
    rules.push(face.formatRule(fileName));
  }
  await writeFile(path.join(fontDirectory, "fonts.css"), rules.join("\n"));
}
