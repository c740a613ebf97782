// Copies the PDF engine and its fonts beside the web bundle. Their names hold a hash of their
// content, so a device keeps its cached copies across updates of the app.
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import type { PdfFont, PdfManifest } from "../src/features/export/pdf-protocol.ts";
import { readFontFaces } from "./fonts.mts";
import { resolvePackageFile } from "./paths.mts";

export const PDF_DIRECTORY = "pdf";

/** Whole fonts, since the subsets that the app shows lack arrows and many other symbols. */
const PAGE_FAMILIES = ["Inter", "Newsreader"];
const PAGE_FACES = [
  "400Regular",
  "400Regular_Italic",
  "500Medium",
  "600SemiBold",
  "600SemiBold_Italic",
];

/** For code, and for the scripts that the page's own fonts lack. */
const FALLBACK_STYLESHEETS = [
  "@fontsource/noto-sans-mono/400.css",
  "@fontsource/noto-sans-arabic/400.css",
  "@fontsource/noto-sans-arabic/600.css",
  "@fontsource/noto-sans-hebrew/400.css",
  "@fontsource/noto-sans-hebrew/600.css",
  "@fontsource/noto-sans-sc/400.css",
  "@fontsource/noto-sans-jp/400.css",
  "@fontsource/noto-sans-kr/400.css",
];

function parseFontRule(rule: string, url: string): PdfFont {
  const getValue = (property: string) =>
    new RegExp(`${property}: '?([^;']+)`).exec(rule)?.[1] ?? "";
  return {
    url,
    family: getValue("font-family"),
    style: getValue("font-style") === "italic" ? "italic" : "normal",
    weight: Number(getValue("font-weight")) || undefined,
    ranges: Array.from(
      getValue("unicode-range").matchAll(/U\+(\w+)(?:-(\w+))?/g),
      ([, first = "", last = first]) => [parseInt(first, 16), parseInt(last, 16)],
    ),
  };
}

export async function writePdfFiles(outputDirectory: string): Promise<void> {
  async function publishFile(filePath: string): Promise<string> {
    const content = await readFile(filePath);
    const hash = createHash("sha256").update(content).digest("hex").slice(0, 8);
    const url = `/${PDF_DIRECTORY}/${hash}-${path.basename(filePath)}`;
    await writeFile(path.join(outputDirectory, url), content);
    return url;
  }

  for (const name of [PDF_DIRECTORY, "workers"]) {
    await mkdir(path.join(outputDirectory, name), { recursive: true });
  }
  const emojiUrl = await publishFile(resolvePackageFile("twemoji-colr-font/twemoji.woff2"));
  const manifest: PdfManifest = {
    engineUrl: await publishFile(resolvePackageFile("takumi-pdf/takumi_pdf_wasm_bg.wasm")),
    fonts: [{ url: emojiUrl, family: "Twemoji", style: "normal" }],
  };
  for (const family of PAGE_FAMILIES) {
    for (const face of PAGE_FACES) {
      const specifier = `@expo-google-fonts/${family.toLowerCase()}/${face}/${family}_${face}.ttf`;
      const url = await publishFile(resolvePackageFile(specifier));
      const style = face.endsWith("Italic") ? "italic" : "normal";
      manifest.fonts.push({ url, family, style, weight: parseInt(face, 10) });
    }
  }
  for (const face of await readFontFaces(FALLBACK_STYLESHEETS)) {
    const url = await publishFile(face.filePath);
    manifest.fonts.push(parseFontRule(face.formatRule(url), url));
  }
  await writeFile(
    path.join(outputDirectory, "workers/pdf-manifest.json"),
    JSON.stringify(manifest),
  );
}
