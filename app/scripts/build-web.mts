import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { generateSW } from "workbox-build";
import { runExpoExport } from "./expo-export.mts";
import { writeWebFonts } from "./fonts.mts";
import { WEB_BUILD_DIRECTORY } from "./paths.mts";
import { PDF_DIRECTORY, writePdfFiles } from "./pdf-files.mts";
import { checkSizeBudget } from "./size-budget.mts";
import { copyWasmFiles, getWorkerBuildOptions } from "./workers.mts";

/** Addresses that the server answers itself. Every other navigation opens the app. */
const SERVER_PATHS = /^\/(account|assets|auth|billing|dev|healthz|metrics|p|sync)([/?]|$)/;

/** Metro puts what lazy bundles share in one script. `loadSharedChunk` loads it after sign-in. */
const SHARED_CHUNK_SCRIPT = /<script src="([^"]+\/__common-[^"]+)" defer><\/script>/;

async function rewriteIndexPage(buildNumber: number): Promise<void> {
  const indexPath = path.join(WEB_BUILD_DIRECTORY, "index.html");
  const html = (await readFile(indexPath, "utf8"))
    .replace(/(?<="build-number" content=")0/, String(buildNumber))
    .replace(SHARED_CHUNK_SCRIPT, '<meta name="shared-chunk" content="$1" />');
  await writeFile(indexPath, html);
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: WEB_BUILD_DIRECTORY,
    globPatterns: ["**/*"],
    // The default would skip the images of packages, which Metro puts in assets/**/node_modules.
    // The PDF worker caches its own files.
    globIgnores: ["metadata.json", `${PDF_DIRECTORY}/*`],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /^_expo\/static\//,
    swDest: path.join(WEB_BUILD_DIRECTORY, "sw.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [SERVER_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means that a file was left out, so the app would not work offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

const buildNumber = Date.now();
runExpoExport(["--platform", "web", "--output-dir", WEB_BUILD_DIRECTORY]);
await Promise.all([
  build({ ...getWorkerBuildOptions(WEB_BUILD_DIRECTORY, buildNumber), minify: true }),
  copyWasmFiles(WEB_BUILD_DIRECTORY),
  writeWebFonts(WEB_BUILD_DIRECTORY),
  writePdfFiles(WEB_BUILD_DIRECTORY),
  rewriteIndexPage(buildNumber),
]);
await writeServiceWorker();
checkSizeBudget(WEB_BUILD_DIRECTORY);
