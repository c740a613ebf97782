// Writes the stylesheet that embeds the fonts in the phone's editor page. Metro does not bundle
// the files that a CSS url() names. Other scripts than Latin use the phone's own fonts.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { readFontFaces } from "./fonts.mts";
import { APP_DIRECTORY } from "./paths.mts";

const rules = (await readFontFaces())
  .filter((face) => path.basename(face.filePath).includes("-latin-"))
  .map((face) =>
    face.formatRule(`data:font/woff2;base64,${readFileSync(face.filePath, "base64")}`),
  );

const outputDirectory = path.join(APP_DIRECTORY, "generated");
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, "editor-fonts.css"), rules.join("\n"));
